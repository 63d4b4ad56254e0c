from dev.factories import ID_CARD_SERIAL, PASSWORD
from kervan.auth.passwords import TemporaryPassword, hash_password_sync, issue_temporary_password

WRONG_PASSWORD = "902817"
NEW_PASSWORD = "583920"
TEMPORARY_PASSWORD = "380417"
RESET_PATH = "/auth/password/reset"


def post_login(bank, identifier, password=PASSWORD, **fields):
    return bank.client.post(
        "/auth/login", json={"identifier": identifier, "password": password, **fields}
    )


def request_login_proof(bank, individual, password=PASSWORD):
    response = post_login(bank, individual.customer.customer_number, password)
    return bank.build_proof(response, individual.user.phone)


def complete_login(bank, individual, password=PASSWORD):
    return bank.client.post("/auth/otp", json=request_login_proof(bank, individual, password))


def lock_identifier(bank, identifier):
    return [post_login(bank, identifier, WRONG_PASSWORD) for _ in range(3)]


def assign_temporary_password(bank, individual):
    password_hash = hash_password_sync(bank.services.settings, TEMPORARY_PASSWORD)
    temporary = TemporaryPassword(TEMPORARY_PASSWORD, password_hash)
    number = individual.customer.customer_number
    bank.run_function(issue_temporary_password, individual.user, number, temporary)


def start_reset(bank, identifier, **fields):
    return bank.client.post(RESET_PATH, json={"identifier": identifier, **fields})


def request_reset_token(bank, user, **fields):
    proof = bank.build_proof(start_reset(bank, user.national_id, **fields), user.phone)
    return bank.client.post(f"{RESET_PATH}/otp", json=proof).json()["resetToken"]


def answer_identity_question(bank, reset_token, **answer):
    return bank.client.post(f"{RESET_PATH}/identity", json={"resetToken": reset_token, **answer})


def request_verified_token(bank, user, **fields):
    reset_token = request_reset_token(bank, user, **fields)
    response = answer_identity_question(bank, reset_token, idCardSerial=ID_CARD_SERIAL)
    assert response.status_code == 204, response.text
    return reset_token


def complete_reset(bank, reset_token, password=NEW_PASSWORD):
    body = {"resetToken": reset_token, "newPassword": password}
    return bank.client.post(f"{RESET_PATH}/completion", json=body)


def reset_password(bank, user, **fields):
    return complete_reset(bank, request_verified_token(bank, user, **fields))
