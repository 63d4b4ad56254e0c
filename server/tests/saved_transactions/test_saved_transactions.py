import pytest

from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.support.bank import OTHER_BANK_IBAN, get_error, run_in_parallel
from tests.support.financing import create_loan
from tests.support.transfers import mark_account_closed, update_permission

PATH = "/saved-transactions"


@pytest.fixture
def owner(bank):
    return bank.create_individual("500.00")


@pytest.fixture
def client(bank, owner):
    return bank.sign_in(owner.user)


def save_transfer(client, account, name="Kira", amount="200.00"):
    payload = {
        "fromAccountId": account.id,
        "toIban": OTHER_BANK_IBAN,
        "toName": "Mehmet Işık",
        "amount": amount,
    }
    return client.post(PATH, {"name": name, "kind": "transfer", "payload": payload})


def save_trade(client, owner, **amounts):
    payload = {"fromAccountId": owner.account.id, "toAccountId": owner.accounts[Currency.XAU].id}
    return client.post(PATH, {"name": "Altın", "kind": "fx", "payload": {**payload, **amounts}})


def list_saved(client):
    return client.get(PATH).json()["items"]


def test_saved_transfer_creates_a_draft_with_the_current_fee(bank, owner, client, monkeypatch):
    save_transfer(client, owner.account)
    settings = bank.services.settings
    monkeypatch.setattr(settings, "transfer_fee_tiers", settings.transfer_fee_tiers[1:])

    draft = client.post("/transfers/drafts", list_saved(client)[0]["payload"]).json()

    assert (draft["amount"], draft["fee"]) == ("200.00", "16.76")


def test_saved_transfer_above_the_limit_is_pending_approval(bank):
    company = bank.create_company(maker_limit="10000.00")
    maker = bank.sign_in(company.users[Role.MAKER])
    payload = save_transfer(maker, company.account, amount="15000.00").json()["payload"]

    response = maker.send_transfer(company.account, **payload)

    assert response.json()["status"] == "pending_approval"


def test_saved_trade_has_both_currencies(owner, client):
    saved = save_trade(client, owner, toAmount="1").json()

    assert (saved["currency"], saved["toCurrency"]) == ("TRY", "XAU")


@pytest.mark.parametrize("amounts", [{}, {"fromAmount": "1.00", "toAmount": "1.00"}])
def test_saved_trade_needs_exactly_one_amount(owner, client, amounts):
    assert get_error(save_trade(client, owner, **amounts)) == (422, "invalid_request")


def test_payload_of_another_kind_is_rejected(owner, client):
    payload = save_transfer(client, owner.account).json()["payload"]

    response = client.post(PATH, {"name": "Taksit", "kind": "loan_repay", "payload": payload})

    assert get_error(response) == (422, "invalid_request")


def test_saved_repayment_keeps_its_payload(bank, owner, client):
    loan = create_loan(bank, owner)
    payload = {"loanId": loan.id, "accountId": owner.account.id, "installmentCount": 2}

    client.post(PATH, {"name": "Taksit", "kind": "loan_repay", "payload": payload})

    assert list_saved(client)[0]["payload"] == payload


def test_repayment_of_an_unknown_loan_is_not_saved(owner, client):
    payload = {"loanId": "missing", "accountId": owner.account.id, "installmentCount": 1}

    response = client.post(PATH, {"name": "Taksit", "kind": "loan_repay", "payload": payload})

    assert get_error(response) == (404, "not_found")


def test_another_customers_account_is_not_saved(bank, client):
    assert get_error(save_transfer(client, bank.create_individual().account)) == (404, "not_found")


def test_parallel_repeats_save_once(owner, client):
    run_in_parallel(lambda _: save_transfer(client, owner.account), range(4))

    assert len(list_saved(client)) == 1


def test_name_of_another_saved_transaction_is_rejected(owner, client):
    save_transfer(client, owner.account)

    response = save_transfer(client, owner.account, amount="1.00")

    assert get_error(response) == (422, "saved_name_taken")


def test_saving_above_the_maximum_count_is_rejected(bank, owner, client, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_saved_transaction_count", 1)
    save_transfer(client, owner.account)

    response = save_transfer(client, owner.account, name="Aidat")

    assert get_error(response) == (409, "too_many_saved_transactions")


def test_rename_changes_the_list(owner, client):
    saved_id = save_transfer(client, owner.account).json()["id"]

    client.patch(f"{PATH}/{saved_id}", {"name": "  Ev  kirası "})

    assert list_saved(client)[0]["name"] == "Ev kirası"


def test_delete_empties_the_list(owner, client):
    saved_id = save_transfer(client, owner.account).json()["id"]

    client.delete(f"{PATH}/{saved_id}")

    assert list_saved(client) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_user_cannot_rename_or_delete_a_saved_transaction(bank, owner, client, method):
    saved_id = save_transfer(client, owner.account).json()["id"]
    stranger = bank.sign_in(bank.create_individual().user)

    response = stranger.send_request(method, f"{PATH}/{saved_id}", json={"name": "Kira"})

    assert get_error(response) == (404, "not_found")


def test_closed_source_account_is_reported(bank, owner, client):
    save_transfer(client, owner.account)

    mark_account_closed(bank, owner.account)

    assert list_saved(client)[0]["availability"] == "account_closed"


def test_revoked_permission_is_reported(bank):
    company = bank.create_company()
    maker = bank.sign_in(company.users[Role.MAKER])
    save_transfer(maker, company.account)

    update_permission(bank, maker.user, can_initiate=False)

    assert list_saved(maker)[0]["availability"] == "no_permission"
