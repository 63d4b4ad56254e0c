import pytest

from kervan.common.money import Currency
from tests.support.bank import get_error, run_in_parallel
from tests.support.corporate import prepare_batch, send_decision, sign_in_company

PATH = "/approvals/batch-decision"


def list_outcomes(response):
    return [
        (result["approval"]["status"], result["problem"] and result["problem"]["errorCode"])
        for result in response.json()["results"]
    ]


def test_selected_items_are_read_together_oldest_first(company):
    oldest, _, newest = (company.submit_transfer() for _ in range(3))

    response = company.approver.get("/approvals/batch", approvalIds=[newest.id, oldest.id])

    assert [item["id"] for item in response.json()["items"]] == [oldest.id, newest.id]


def test_one_code_approves_several_items(bank, company):
    requests = [company.submit_transfer(amount) for amount in ("15000.00", "20000.00")]

    response = company.approver.post(PATH, prepare_batch(company.approver, requests))

    assert list_outcomes(response) == [("approved", None), ("approved", None)]
    assert bank.get_balance(company.account) == "64966.48"


def test_one_code_rejects_several_items(company):
    requests = [company.submit_transfer() for _ in range(2)]
    body = prepare_batch(company.approver, requests, "reject", reason="Mükerrer")

    response = company.approver.post(PATH, body)

    assert list_outcomes(response) == [("rejected", None), ("rejected", None)]


def test_code_names_the_count_and_the_total_of_each_currency(bank, company):
    dollar_account = company.company.accounts[Currency.USD]
    bank.deposit_cash(dollar_account, "50000.00")
    dollar_iban = bank.create_individual().accounts[Currency.USD].iban
    requests = [
        company.submit_transfer("15000.00"),
        company.submit_transfer("20000.50"),
        company.submit_transfer("12000.00", account=dollar_account, to_iban=dollar_iban),
    ]

    prepare_batch(company.approver, requests)

    text = bank.list_sms(company.approver.user.phone)[0].text
    assert "Toplam 35.000,50 TL + 12.000,00 USD tutarındaki 3 ödemeyi onaylamak" in text


def test_item_without_funds_fails_alone(company):
    requests = [company.submit_transfer(amount) for amount in ("60000", "50000", "20000")]

    response = company.approver.post(PATH, prepare_batch(company.approver, requests))

    assert list_outcomes(response) == [
        ("approved", None),
        ("pending", "insufficient_funds"),
        ("approved", None),
    ]


def test_failed_item_is_rolled_back(company):
    requests = [company.submit_transfer(amount) for amount in ("60000", "50000")]

    company.approver.post(PATH, prepare_batch(company.approver, requests))

    assert company.get_transfer(requests[1])["approverId"] is None


def test_item_decided_by_someone_else_meanwhile_fails_alone(company):
    requests = [company.submit_transfer() for _ in range(2)]
    body = prepare_batch(company.approver, requests)
    send_decision(company.admin, requests[0], "reject", reason="Mükerrer")

    response = company.approver.post(PATH, body)

    assert list_outcomes(response) == [("rejected", "approval_not_pending"), ("approved", None)]


def test_code_does_not_cover_an_added_item(company):
    body = prepare_batch(company.approver, [company.submit_transfer()])
    body["approvalIds"].append(company.submit_transfer().id)

    assert get_error(company.approver.post(PATH, body)) == (422, "otp_expired")


def test_repeated_id_is_paid_once(bank, company):
    request = company.submit_transfer("15000.00")

    company.approver.post(PATH, prepare_batch(company.approver, [request, request]))

    assert bank.get_balance(company.account) == "84983.24"


def test_two_batches_at_once_pay_each_item_once(bank, company):
    requests = [company.submit_transfer(amount) for amount in ("15000.00", "20000.00")]
    attempts = [
        (company.approver, prepare_batch(company.approver, requests)),
        (company.admin, prepare_batch(company.admin, requests[::-1])),
    ]

    run_in_parallel(lambda attempt: attempt[0].post(PATH, attempt[1]), attempts)

    assert bank.get_balance(company.account) == "64966.48"


def test_item_of_another_company_refuses_the_whole_batch(bank, company):
    approval_ids = [company.submit_transfer().id, sign_in_company(bank).submit_transfer().id]
    body = {"decision": "approve", "approvalIds": approval_ids}

    response = company.approver.post("/approvals/batch-challenge", body)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("item_count", [0, 51])
def test_batch_size_is_bounded(company, item_count):
    body = {"decision": "approve", "approvalIds": [str(index) for index in range(item_count)]}

    response = company.approver.post("/approvals/batch-challenge", body)

    assert get_error(response) == (422, "invalid_request")
