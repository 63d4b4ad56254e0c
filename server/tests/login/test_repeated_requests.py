from dev.factories import PASSWORD
from tests.support import identity
from tests.support.bank import get_error
from tests.support.identity import NEW_PASSWORD, WRONG_PASSWORD


def test_repeated_password_change_succeeds_without_a_lockout(bank):
    client = bank.sign_in(bank.create_individual().user)
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    statuses = [client.post("/auth/password", body).status_code for _ in range(5)]

    assert statuses == [204] * 5


def test_repeated_change_of_a_temporary_password_succeeds(bank):
    individual = bank.create_individual()
    identity.assign_temporary_password(bank, individual)
    client = bank.sign_in(individual.user)
    client.post("/auth/password", {"newPassword": NEW_PASSWORD})

    assert client.post("/auth/password", {"newPassword": NEW_PASSWORD}).status_code == 204


def test_wrong_current_password_is_not_treated_as_a_retry(bank):
    client = bank.sign_in(bank.create_individual().user)
    body = {"currentPassword": WRONG_PASSWORD, "newPassword": PASSWORD}

    assert get_error(client.post("/auth/password", body)) == (422, "current_password_wrong")


def test_guesses_without_a_current_password_lock_sign_in(bank):
    client = bank.sign_in(bank.create_individual().user)

    responses = [client.post("/auth/password", {"newPassword": NEW_PASSWORD}) for _ in range(3)]

    assert get_error(responses[-1]) == (423, "login_locked")


def test_repeated_reset_completion_succeeds(bank):
    token = identity.request_verified_token(bank, bank.create_individual().user)
    identity.complete_reset(bank, token)

    assert identity.complete_reset(bank, token).status_code == 204
