from decimal import Decimal

import pytest

from kervan.auth.models import Role, User
from kervan.transfers.models import Transfer
from tests.support.bank import get_error, get_wrong_code, run_in_parallel
from tests.support.corporate import list_approval_ids, prepare_decision, send_decision
from tests.support.staff import decide_as_second_employee, sign_in_staff

UNUSED_PROOF = {"decision": "approve", "challengeId": "0", "otpCode": "000000"}


def test_pending_item_holds_no_funds(bank, company):
    company.submit_transfer()

    account = bank.get_account(company.account)

    assert (account.balance, account.blocked) == (100000, 0)


def test_approval_sends_the_transfer(bank, company):
    request = company.submit_transfer("15000.00")

    item = send_decision(company.approver, request).json()

    assert (item["status"], item["approverName"]) == ("approved", "Murat Demir")
    assert company.get_transfer(request)["status"] == "sent"
    assert bank.get_balance(company.account) == "84983.24"


def test_code_names_the_amount_and_the_recipient(bank, company):
    prepare_decision(company.approver, company.submit_transfer("15000.00"))

    text = bank.list_sms(company.approver.user.phone)[0].text

    assert "Mehmet Işık adına 15.000,00 TL tutarındaki ödemeyi onaylamak için" in text


def test_rejection_moves_no_money(bank, company):
    request = company.submit_transfer()

    send_decision(company.approver, request, "reject", reason="Fatura eksik")

    assert company.get_transfer(request)["status"] == "rejected"
    assert bank.get_balance(company.account) == "100000.00"


def test_rejection_notifies_the_maker_with_the_reason(bank, company):
    request = company.submit_transfer()

    send_decision(company.approver, request, "reject", reason="Fatura {eksik}")

    (notification,) = bank.list_notifications(company.maker.user)
    assert notification.body["tr"].endswith("Gerekçe: Fatura {eksik}")
    assert notification.target_id == request.subject_id


@pytest.mark.parametrize("reason", [None, "", "  \n"])
def test_rejection_needs_a_reason(company, reason):
    response = send_decision(company.approver, company.submit_transfer(), "reject", reason=reason)

    assert get_error(response) == (422, "invalid_request")


def test_wrong_code_leaves_the_item_pending(company):
    request = company.submit_transfer()
    body = prepare_decision(company.approver, request)
    body["otpCode"] = get_wrong_code(body["otpCode"])

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (422, "otp_invalid")
    assert list_approval_ids(company.approver) == [request.id]


def test_code_for_a_rejection_cannot_approve(company):
    request = company.submit_transfer()
    body = {**prepare_decision(company.approver, request, "reject"), "decision": "approve"}

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (422, "otp_expired")


def test_code_for_one_item_cannot_approve_another(company):
    body = prepare_decision(company.approver, company.submit_transfer())

    response = company.approver.post(f"/approvals/{company.submit_transfer().id}/decision", body)

    assert get_error(response) == (422, "otp_expired")


@pytest.mark.parametrize("role", [Role.APPROVER, Role.ADMIN])
@pytest.mark.parametrize("step", ["challenge", "decision"])
def test_self_approval_is_refused(company, role, step):
    client = getattr(company, role)
    company.update_permission(client, can_initiate=True, transaction_limit=Decimal(0))
    request = company.submit_transfer(client=client)

    response = client.post(f"/approvals/{request.id}/{step}", UNUSED_PROOF)

    assert get_error(response) == (403, "self_approval")


def test_viewer_with_can_approve_cannot_approve(company):
    company.update_permission(company.viewer, can_approve=True)
    request = company.submit_transfer()

    response = company.viewer.post(f"/approvals/{request.id}/decision", UNUSED_PROOF)

    assert get_error(response) == (403, "forbidden")


def test_two_approvers_at_once_debit_once(bank, company):
    request = company.submit_transfer("15000.00")
    attempts = [
        (user, prepare_decision(user, request)) for user in (company.approver, company.admin)
    ]

    responses = run_in_parallel(
        lambda attempt: attempt[0].post(f"/approvals/{request.id}/decision", attempt[1]), attempts
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "approval_not_pending")]
    assert bank.get_balance(company.account) == "84983.24"


def test_only_one_of_concurrent_cancellation_and_approval_succeeds(bank, company):
    request = company.submit_transfer("15000.00")
    body = prepare_decision(company.approver, request)
    attempts = [
        (company.approver, f"/approvals/{request.id}/decision", body),
        (company.maker, f"/transfers/{request.subject_id}/cancel", None),
    ]

    responses = run_in_parallel(lambda attempt: attempt[0].post(*attempt[1:]), attempts)

    outcome = (company.get_transfer(request)["status"], bank.get_balance(company.account))
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert outcome in [("sent", "84983.24"), ("cancelled", "100000.00")]


def test_repeated_request_replays_the_decision(bank, company):
    request = company.submit_transfer("15000.00")
    path, body = f"/approvals/{request.id}/decision", prepare_decision(company.approver, request)

    first, second = (company.approver.post(path, body, idempotency_key="key") for _ in range(2))

    assert second.json() == first.json()
    assert bank.get_balance(company.account) == "84983.24"


def test_approval_fails_if_the_funds_were_spent_while_pending(company):
    request = company.submit_transfer("15000.00")
    company.admin.send_transfer(company.account, "90000.00")

    response = send_decision(company.approver, request)

    assert get_error(response) == (422, "insufficient_funds")
    assert list_approval_ids(company.approver) == [request.id]


def test_approval_fails_if_the_makers_permission_was_revoked(company):
    request = company.submit_transfer()
    body = prepare_decision(company.approver, request)
    company.update_permission(company.maker, can_initiate=False)

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (409, "maker_not_permitted")


@pytest.mark.parametrize("values", [{"is_active": False}, {"role": Role.VIEWER}])
def test_approval_fails_if_the_maker_was_deactivated_or_demoted(bank, company, values):
    request = company.submit_transfer()
    body = prepare_decision(company.approver, request)
    bank.update_record(User, company.maker.user, **values)

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (409, "maker_not_permitted")


def test_item_of_a_deactivated_maker_can_be_rejected(bank, company):
    request = company.submit_transfer()
    bank.update_record(User, company.maker.user, is_active=False)

    response = send_decision(company.approver, request, "reject", reason="Ayrıldı")

    assert response.json()["status"] == "rejected"


def test_approver_permission_revoked_after_the_code_was_sent_stops_the_decision(company):
    request = company.submit_transfer()
    body = prepare_decision(company.approver, request)
    company.update_permission(company.approver, can_approve=False)

    response = company.approver.post(f"/approvals/{request.id}/decision", body)

    assert get_error(response) == (403, "forbidden")


def test_approved_transfer_that_staff_reversed_has_a_correction_time(bank, company):
    request = company.submit_transfer()
    send_decision(company.approver, request)
    bank.run_worker()
    [transfer] = bank.list_records(Transfer)

    sign_in_staff(bank).post(f"/staff/entries/{transfer.entry_id}/correction", reason="Fraud")
    decide_as_second_employee(bank)

    item = company.approver.get(f"/approvals/{request.id}").json()
    assert item["transfer"]["correctedAt"] is not None


def test_eft_approved_after_hours_is_queued(bank, company):
    request = company.submit_transfer(type="eft")
    bank.clock.advance_time(hours=9)
    company.sign_in_all()

    item = send_decision(company.approver, request).json()

    assert item["transfer"]["status"] == "queued"
