from collections import Counter
from datetime import datetime

import pytest

from kervan.auth.models import Role
from kervan.common.calendar import ISTANBUL
from kervan.common.identifiers import build_iban
from kervan.gateways.http import GatewayError
from kervan.transfers.models import Transfer
from tests.support.bank import OTHER_BANK_IBAN, get_error, get_wrong_code, run_in_parallel


def list_core_references(bank):
    return [payment["reference"] for payment in bank.services.store.list_values("payments")]


def test_fast_debits_the_amount_and_the_fee(bank, sender, client):
    transfer = client.send_transfer(sender.account, "200").json()

    assert (transfer["type"], transfer["status"], transfer["total"]) == ("fast", "sent", "208.37")
    assert bank.get_balance(sender.account) == "291.63"


def test_havale_credits_the_recipient(bank, sender, client):
    recipient = bank.create_individual("0")

    client.send_transfer(sender.account, "200.00", recipient.account.iban)

    assert bank.get_balance(recipient.account) == "200.00"


def test_fast_reaches_the_core_service_through_the_worker(bank, sender, client):
    transfer = client.send_transfer(sender.account, "200.00").json()

    bank.run_worker()

    assert list_core_references(bank) == [transfer["reference"]]


def test_gateway_timeout_is_retried_with_the_same_reference(bank, sender, client, monkeypatch):
    def raise_timeout(payment):
        raise GatewayError("timeout")

    transfer = client.send_transfer(sender.account, "200.00").json()
    with monkeypatch.context() as patch:
        patch.setattr(bank.services.gateways.payments, "submit_payment", raise_timeout)
        bank.run_worker()
    bank.clock.advance_time(seconds=1)

    bank.run_worker()

    assert list_core_references(bank) == [transfer["reference"]]


def test_rejected_payment_returns_the_amount_and_the_fee(bank, sender, client):
    client.send_transfer(sender.account, "200.00", build_iban("00062", "1000000"))

    bank.run_worker()

    assert bank.list_records(Transfer)[0].status == "failed"
    assert bank.get_balance(sender.account) == "500.00"


def test_amount_plus_fee_above_the_balance_is_rejected(sender, client):
    response = client.create_draft(sender.account, "495.00")

    assert get_error(response) == (422, "insufficient_funds")
    assert response.json()["values"]["shortfall"] == "3.37"


@pytest.mark.parametrize("amount", [0.005, 5, "0.005", "1e3", "-5", "0", "NaN", "١٢", "5\n", ""])
def test_malformed_amount_is_rejected(sender, client, amount):
    assert get_error(client.create_draft(sender.account, amount)) == (422, "invalid_request")


def test_sms_contains_the_amount_and_the_recipient(bank, sender, client):
    client.prepare_transfer(sender.account, "200.00")

    assert (
        "Mehmet Işık (···2988) adlı alıcıya 200,00 TL" in bank.list_sms(sender.user.phone)[0].text
    )


def test_wrong_code_moves_no_money(bank, sender, client):
    body = client.prepare_transfer(sender.account, "200.00")

    response = client.post("/transfers", {**body, "otpCode": get_wrong_code(body["otpCode"])})

    assert get_error(response) == (422, "otp_invalid")
    assert bank.get_balance(sender.account) == "500.00"


def test_code_of_one_draft_does_not_submit_another(sender, client):
    small = client.prepare_transfer(sender.account, "1.00")
    large = client.prepare_transfer(sender.account, "400.00")

    response = client.post("/transfers", {**small, "draftId": large["draftId"]})

    assert get_error(response) == (422, "otp_expired")


def test_repeated_idempotency_key_debits_once(bank, sender, client):
    body = client.prepare_transfer(sender.account, "200.00")

    responses = run_in_parallel(
        lambda _: client.post("/transfers", body, idempotency_key="key-1"), range(8)
    )

    assert {(item.status_code, item.text) for item in responses} == {(200, responses[0].text)}
    assert bank.get_balance(sender.account) == "291.63"


def test_idempotency_key_with_another_body_is_rejected(bank, sender, client):
    first = client.prepare_transfer(sender.account, "100.00")
    second = client.prepare_transfer(sender.account, "200.00")
    client.post("/transfers", first, idempotency_key="key-1")

    response = client.post("/transfers", second, idempotency_key="key-1")

    assert get_error(response) == (422, "idempotency_key_reused")
    assert bank.get_balance(sender.account) == "391.63"


def test_draft_executes_once_under_any_key(sender, client):
    body = client.prepare_transfer(sender.account, "200.00")
    client.post("/transfers", body)

    assert get_error(client.post("/transfers", body)) == (409, "transfer_already_processed")


def test_draft_expires_after_ten_minutes(bank, sender, client):
    draft = client.create_draft(sender.account, "200.00").json()
    bank.clock.advance_time(minutes=10)

    response = bank.sign_in(sender.user).post(f"/transfers/drafts/{draft['id']}/challenge")

    assert get_error(response) == (409, "draft_expired")


def test_draft_whose_date_changed_is_rejected(bank, sender):
    bank.clock.time = datetime(2027, 2, 1, 16, 59, tzinfo=ISTANBUL)
    client = bank.sign_in(sender.user)
    body = client.prepare_transfer(sender.account, "200.00", type="eft")
    bank.clock.advance_time(minutes=1)

    assert get_error(client.post("/transfers", body)) == (409, "draft_changed")


def test_50_parallel_transfers_never_overdraw(bank, sender, client):
    bodies = [client.prepare_transfer(sender.account, "41.63") for _ in range(50)]

    responses = run_in_parallel(lambda body: client.post("/transfers", body), bodies)

    assert Counter(response.status_code for response in responses) == {200: 10, 422: 40}
    assert bank.get_balance(sender.account) == "0.00"


def test_transfer_above_limit_returns_pending_approval(bank):
    company = bank.create_company(maker_limit="10000.00")

    response = bank.sign_in(company.users[Role.MAKER]).send_transfer(company.account, "15000.00")

    assert response.json()["status"] == "pending_approval"


def test_viewer_cannot_create_a_draft(bank):
    company = bank.create_company()

    response = bank.sign_in(company.users[Role.VIEWER]).create_draft(company.account, "1.00")

    assert get_error(response) == (403, "forbidden")


def test_bare_nan_amount_is_rejected(bank, sender, client):
    body = f'{{"fromAccountId": "{sender.account.id}", "amount": NaN}}'
    headers = {"Authorization": f"Bearer {client.token}", "Content-Type": "application/json"}

    response = bank.client.post("/transfers/drafts", content=body, headers=headers)

    assert "amount" in [error["field"] for error in response.json()["fieldErrors"]]


@pytest.mark.parametrize(
    "text",
    [
        OTHER_BANK_IBAN.lower(),
        "\u00a0".join(OTHER_BANK_IBAN[index : index + 4] for index in range(0, 26, 4)),
        f"IBAN: {OTHER_BANK_IBAN}",
        OTHER_BANK_IBAN[2:],
    ],
)
def test_pasted_iban_is_accepted(sender, client, text):
    assert client.create_draft(sender.account, "1.00", text).json()["toIban"] == OTHER_BANK_IBAN


def test_lost_response_is_recovered_by_reading_the_draft(sender, client):
    body = client.prepare_transfer(sender.account, "200.00")
    original = client.post("/transfers", body).json()

    recovered = client.get(f"/transfers/{body['draftId']}").json()

    assert recovered == original


def test_draft_above_limit_sets_will_need_approval(bank):
    company = bank.create_company(maker_limit="10000.00")

    draft = bank.sign_in(company.users[Role.MAKER]).create_draft(company.account, "10000.01")

    assert draft.json()["willNeedApproval"] is True


def test_worker_deletes_only_old_drafts(bank, sender, client):
    client.create_draft(sender.account, "1.00")
    client.send_transfer(sender.account, "2.00")
    bank.clock.advance_time(days=31)
    bank.sign_in(sender.user).create_draft(sender.account, "3.00")

    bank.run_worker()

    assert sorted(str(item.amount) for item in bank.list_records(Transfer)) == ["2.00", "3.00"]
