"""Tests that each kind of upcoming payment is listed, and can cause a shortfall notice alone."""

from kervan.auth.models import Role
from kervan.notifications.models import NotificationTarget
from tests.support.bills import create_bill, create_subscription
from tests.support.bulk_payments import build_payroll, submit_dated_payroll
from tests.support.financing import create_loan, run_worker_at
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order


def find_first_item(bank, user):
    return bank.sign_in(user).get("/upcoming-payments").json()["items"][0]


def count_notices(bank, user):
    targets = [notification.target for notification in bank.list_notifications(user)]
    return targets.count(NotificationTarget.UPCOMING_PAYMENTS)


def test_installment_shortfall_is_announced(bank, owner):
    create_loan(bank, owner)

    run_worker_at(bank, "2027-02-28T09:00")

    item = find_first_item(bank, owner.user)
    assert (item["kind"], count_notices(bank, owner.user)) == ("financing_installment", 1)


def test_saving_order_shortfall_is_announced(bank, owner):
    publish_prices(bank, XAU=("4900", "5000"))
    create_saving_order(bank.sign_in(owner.user), owner, startDate="2027-02-03")

    bank.run_worker()

    item = find_first_item(bank, owner.user)
    assert (item["kind"], count_notices(bank, owner.user)) == ("saving_order", 1)


def test_payroll_shortfall_is_announced(bank):
    company = bank.create_company("100.00")
    maker = company.users[Role.MAKER]
    submit_dated_payroll(bank.sign_in(maker), company.account, build_payroll(3), "2027-02-03")

    bank.run_worker()

    assert (find_first_item(bank, maker)["kind"], count_notices(bank, maker)) == ("payroll", 1)


def test_bill_shortfall_is_announced(bank, owner):
    create_subscription(bank, owner.user, owner.account, cap="2000.00")
    create_bill(bank, "1500.00", "2027-02-03")

    bank.run_worker()

    item = find_first_item(bank, owner.user)
    assert (item["kind"], count_notices(bank, owner.user)) == ("bill", 1)
