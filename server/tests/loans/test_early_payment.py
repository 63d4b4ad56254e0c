from datetime import timedelta
from decimal import Decimal

import pytest

from kervan.auth.models import Role
from kervan.ledger.models import BankAccount
from kervan.loans.models import Loan
from kervan.payment_controls.models import ApprovalRequest
from tests.support.corporate import send_decision
from tests.support.financing import (
    create_loan,
    create_repayment_draft,
    read_loan,
    repay_loan,
    run_worker_at,
    set_local_time,
    sum_postings,
)


@pytest.fixture
def customer(bank):
    return bank.create_individual("300000.00")


@pytest.fixture
def loan(bank, customer):
    """Twelve installments of 11,401.85, on day 15 of a first period of 30 days."""
    set_local_time(bank, "2027-06-01 10:00")
    loan = create_loan(bank, customer)
    set_local_time(bank, "2027-06-16 10:00")
    return loan


@pytest.fixture
def client(bank, customer, loan):
    return bank.sign_in(customer.user)


def test_payoff_on_the_first_day_is_the_principal(bank, customer):
    loan = create_loan(bank, customer, amount="120000.00", term_months=36)

    payoff = repay_loan(bank.sign_in(customer.user), loan, customer.account, 36).json()

    assert (payoff["kind"], payoff["amount"], payoff["rebate"]) == (
        "payoff",
        "120000.00",
        "147379.03",
    )


def test_payoff_adds_the_profit_and_taxes_of_the_elapsed_days(customer, loan, client):
    payoff = repay_loan(client, loan, customer.account, 12).json()

    assert (payoff["amount"], payoff["profit"], payoff["tax"]) == ("102593.50", "1995.00", "598.50")


def test_draft_includes_the_rebate_calculation(customer, loan, client):
    draft = create_repayment_draft(client, loan, customer.account, 12).json()

    assert (draft["elapsedDayCount"], draft["periodDayCount"]) == (15, 30)


def test_payoff_includes_the_arrears_without_a_late_fee(bank, customer, loan):
    set_local_time(bank, "2027-07-17 10:00")

    # The payoff is 11,401.85 overdue + 93,785.15 of principal + 1,871.01 of profit for 16 of the
    # period's 32 days + 561.30 of taxes on that profit.
    assert read_loan(bank, customer, loan)["payoffAmount"] == "107619.31"


def test_installments_paid_ahead_are_discounted(customer, loan, client):
    repayment = repay_loan(client, loan, customer.account, 2).json()

    # The two installments cost 11,401.85 × 1.025935 ÷ 1.05187 = 11,120.72 and 11,401.85 × 1.025935
    # ÷ 1.05187² = 10,572.34.
    assert (repayment["amount"], repayment["rebate"]) == ("21693.06", "1110.64")


def test_prepayment_and_payoff_on_one_day_cost_the_same_as_the_payoff(bank, customer, loan, client):
    repay_loan(client, loan, customer.account, 5)
    repay_loan(client, loan, customer.account, 7)

    assert bank.get_balance(customer.account) == "197406.50"


def test_payoff_after_a_prepayment_is_the_sum_of_the_discounted_installments(
    bank, customer, loan, client
):
    repay_loan(client, loan, customer.account, 3)
    set_local_time(bank, "2027-07-20 10:00")

    detail = read_loan(bank, customer, loan)

    expected = sum(Decimal(row["amountToday"]) for row in detail["schedule"][3:])
    assert Decimal(detail["payoffAmount"]) == expected


def test_payoff_refunds_the_profit_of_installments_once_paid_ahead_in_full(bank, customer, loan):
    bank.update_record(
        Loan, loan, paid_installment_count=1, remaining_principal=Decimal("93785.15")
    )

    draft = create_repayment_draft(bank.sign_in(customer.user), loan, customer.account, 11).json()

    assert Decimal(draft["amount"]) < Decimal(draft["principal"]) == Decimal("93785.15")


def test_payoff_clears_the_receivable(bank, customer, loan, client):
    repay_loan(client, loan, customer.account, 12)

    assert sum_postings(bank, BankAccount.FINANCING_RECEIVABLE) == "0.00"


class TestPendingPayoff:
    """A loan of 100,000 at 3.45% with 5% BSMV accrues 129.37 on day 1 of a 28-day period."""

    @pytest.fixture
    def company(self, bank):
        return bank.create_company("200000.00")

    @pytest.fixture
    def approval(self, bank, company):
        loan = create_loan(bank, company)
        repay_loan(bank.sign_in(company.users[Role.MAKER]), loan, company.account, 12)
        return bank.list_records(ApprovalRequest)[0]

    def approve_next_day(self, bank, company, approval):
        bank.clock.time += timedelta(days=1)
        return send_decision(bank.sign_in(company.users[Role.APPROVER]), approval)

    def test_approval_pays_the_price_of_its_day(self, bank, company, approval):
        self.approve_next_day(bank, company, approval)

        assert bank.get_balance(company.account) == "99870.63"

    def test_approval_records_the_amount_that_was_paid(self, bank, company, approval):
        assert self.approve_next_day(bank, company, approval).json()["amount"] == "100129.37"

    def test_approver_sees_todays_price(self, bank, company, approval):
        run_worker_at(bank, "2027-02-02 10:00")

        approver = bank.sign_in(company.users[Role.APPROVER])
        assert approver.get(f"/approvals/{approval.id}").json()["amount"] == "100129.37"
