from tests.support.bank import get_error
from tests.support.corporate import list_approval_ids


def advance_time(bank, company, **duration):
    bank.clock.advance_time(**duration)
    company.sign_in_all()


def test_item_is_still_pending_just_before_seven_days(bank, company):
    request = company.submit_transfer()
    advance_time(bank, company, days=7, seconds=-1)

    bank.run_worker()

    assert list_approval_ids(company.approver) == [request.id]


def test_worker_expires_the_transfer_after_seven_days(bank, company):
    request = company.submit_transfer()
    advance_time(bank, company, days=7)

    bank.run_worker()

    assert company.get_transfer(request)["status"] == "expired"


def test_expiry_notifies_the_maker_once(bank, company):
    company.submit_transfer()
    advance_time(bank, company, days=7)

    bank.run_worker()
    bank.run_worker()

    titles = [item.title["tr"] for item in bank.list_notifications(company.maker.user)]
    assert titles == ["Onay süresi doldu"]


def test_overdue_item_cannot_be_approved_before_the_worker_runs(bank, company):
    request = company.submit_transfer()
    advance_time(bank, company, days=7)

    response = company.approver.post(f"/approvals/{request.id}/challenge", {"decision": "approve"})

    assert get_error(response) == (409, "approval_not_pending")


def test_overdue_item_is_in_the_history_before_the_worker_runs(bank, company):
    company.submit_transfer()
    advance_time(bank, company, days=7)

    (item,) = company.approver.get("/approvals", view="history").json()["items"]

    assert item["status"] == "expired"
