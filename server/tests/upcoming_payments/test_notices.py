from kervan.notifications.models import NotificationTarget
from kervan.upcoming_payments.jobs import select_users_to_check
from tests.support.bank import run_in_parallel
from tests.support.cards import authorize_purchase
from tests.support.financing import run_worker_at


def list_notices(bank, owner):
    return [
        notification.body["en"]
        for notification in bank.list_notifications(owner.user)
        if notification.target is NotificationTarget.UPCOMING_PAYMENTS
    ]


def list_users_to_check(bank):
    return bank.run_function(
        lambda transaction: transaction.execute(select_users_to_check(transaction)).all()
    )


def test_notice_with_the_shortfall_is_sent_two_days_before(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-10")

    run_worker_at(bank, "2027-02-08T09:00")

    digits = owner.account.iban[-4:]
    expected = f"Your account ···· {digits} is 500.00 TRY short for its payments up to 10/02/2027."
    assert list_notices(bank, owner) == [expected]


def test_no_notice_is_sent_before_collection_time_two_days_ahead(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-10")

    run_worker_at(bank, "2027-02-08T08:59")

    assert list_notices(bank, owner) == []


def test_notice_is_sent_once(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-10")
    schedule_transfer("1200.00", "2027-02-10")
    run_worker_at(bank, "2027-02-08T09:00")
    bank.deposit_cash(owner.account, "1.00")

    for time in ("2027-02-08T12:00", "2027-02-09T09:00", "2027-02-10T08:00", "2027-02-10T09:00"):
        run_worker_at(bank, time)

    assert len(list_notices(bank, owner)) == 1


def test_parallel_workers_send_one_notice(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-03")

    run_in_parallel(lambda _: bank.run_worker(), range(3))

    assert len(list_notices(bank, owner)) == 1


def test_payment_with_sufficient_funds_is_not_announced(bank, owner, schedule_transfer):
    schedule_transfer("1000.00", "2027-02-10")

    run_worker_at(bank, "2027-02-08T09:00")

    assert list_notices(bank, owner) == []


def test_shortfall_from_later_spending_is_announced_that_day(bank, owner, schedule_transfer):
    schedule_transfer("1000.00", "2027-02-10")
    run_worker_at(bank, "2027-02-08T09:00")
    authorize_purchase(bank, owner.debit_card, "50.00")

    run_worker_at(bank, "2027-02-08T09:15")

    assert len(list_notices(bank, owner)) == 1


def test_schedule_added_after_the_morning_check_is_announced(bank, owner, schedule_transfer):
    schedule_transfer("100.00", "2027-02-10")
    run_worker_at(bank, "2027-02-08T09:00")
    schedule_transfer("1500.00", "2027-02-09")

    run_worker_at(bank, "2027-02-08T13:15")

    assert len(list_notices(bank, owner)) == 1


def test_each_month_has_its_own_notice(bank, owner, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-10", frequency="monthly")

    for time in ("2027-02-08T09:00", "2027-02-10T09:00", "2027-03-08T09:00"):
        run_worker_at(bank, time)

    assert len(list_notices(bank, owner)) == 2


def test_job_skips_a_customer_with_nothing_due_soon(bank, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-04")

    assert list_users_to_check(bank) == []


def test_job_skips_a_user_who_was_just_checked(bank, schedule_transfer):
    schedule_transfer("1500.00", "2027-02-10")

    run_worker_at(bank, "2027-02-08T09:00")

    assert list_users_to_check(bank) == []
