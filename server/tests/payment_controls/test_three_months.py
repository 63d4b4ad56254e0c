"""Tests a customer whose five automatic payments all fall due on the 12th of each month."""

from datetime import date, timedelta
from decimal import Decimal

import pytest

from kervan.cards.models import Card
from kervan.common.calendar import get_local_date
from kervan.common.money import Currency
from kervan.ledger.models import Posting, SubjectType
from kervan.loans.models import LoanInstallment
from tests.support import bills, cards
from tests.support.financing import create_loan, run_worker_at, set_local_time
from tests.support.markets import publish_prices
from tests.support.saving_orders import create_saving_order
from tests.support.transfers import create_schedule

# The kinds of automatic payment, in the order in which the worker pays them.
KINDS = {
    SubjectType.LOAN_REPAYMENT: "financing",
    SubjectType.CARD_TRANSACTION: "card",
    SubjectType.BILL_PAYMENT: "bill",
    SubjectType.TRANSFER: "rent",
    SubjectType.FX_TRADE: "gold",
}
ALL_KINDS = list(KINDS.values())
MARCH, APRIL, MAY = (date(2027, month, 12) for month in (3, 4, 5))


class Household:
    """A customer with an empty account. Each payment is smaller than the one paid before it."""

    def __init__(self, bank):
        set_local_time(bank, "2027-02-12 10:00")
        publish_prices(bank, XAU=("4900", "5000"))
        self.bank, self.owner = bank, bank.create_individual("0.00")
        self.landlord = bank.create_individual("0.00")
        client, account = bank.sign_in(self.owner.user), self.owner.account
        monthly = {"frequency": "monthly", "startDate": str(MARCH)}

        # Created in reverse order, so that the test fails if payments run in creation order.
        create_saving_order(client, self.owner, quantity="0.10", **monthly)
        rent = create_schedule(
            client, account, toIban=self.landlord.account.iban, amount="700", **monthly
        )
        bills.create_subscription(bank, self.owner.user, account)
        card = cards.create_credit_card(bank, self.owner.customer)
        self.card = bank.update_record(
            Card, card, cut_off_day=2, next_cut_off_date=date(2027, 3, 2)
        )
        instruction = {"mode": "full", "accountId": account.id}
        client.put(f"/cards/{card.id}/automatic-payment", instruction).raise_for_status()
        create_loan(bank, self.owner, amount="12000.00")

        [installment] = bank.list_records(LoanInstallment, LoanInstallment.number == 1)
        amounts = [installment.amount, 1000, 800, 700 + Decimal(rent["estimatedFee"]), 501]
        self.costs = dict(zip(ALL_KINDS, amounts, strict=True))

    def deposit_costs(self, kinds):
        self.bank.deposit_cash(self.owner.account, sum(self.costs[kind] for kind in kinds))

    def incur_charges(self, due_date):
        cards.authorize_purchase(self.bank, self.card, "1000.00")
        bills.create_bill(self.bank, "800.00", due_date)

    def run_three_months(self, deposits):
        """Runs the worker twice a day.

        `deposits` maps a date to the kinds that are funded on it.
        """
        day = date(2027, 2, 13)
        while day < MAY + timedelta(days=5):
            set_local_time(self.bank, f"{day} 08:00")
            if day.day == 20:
                self.incur_charges(day.replace(month=day.month + 1, day=12))
            if day in deposits:
                self.deposit_costs(deposits[day])
            run_worker_at(self.bank, f"{day} 09:00")
            run_worker_at(self.bank, f"{day} 21:00")
            day += timedelta(days=1)

    def list_payments(self):
        """Returns the date and kind of each payment, in the order of the account's statement."""
        debits = self.bank.list_records(
            Posting, Posting.account_id == self.owner.account.id, Posting.amount < 0
        )
        entries = {item.entry_id: item for item in sorted(debits, key=lambda item: item.posted_at)}
        return [
            (get_local_date(item.posted_at), KINDS[item.subject_type]) for item in entries.values()
        ]

    def get_balances(self):
        """Returns the balances of the owner's TRY account, the landlord and the gold account."""
        accounts = [self.owner.account, self.landlord.account, self.owner.accounts[Currency.XAU]]
        return [self.bank.get_balance(account) for account in accounts]


@pytest.fixture
def household(bank):
    return Household(bank)


def test_each_item_is_paid_once_a_month(household):
    household.run_three_months(dict.fromkeys([MARCH, APRIL, MAY], ALL_KINDS))

    expected = [(day, kind) for day in (MARCH, APRIL, MAY) for kind in ALL_KINDS]
    assert household.list_payments() == expected
    assert household.get_balances() == ["0.00", "2100.00", "0.30"]


def test_debts_are_paid_once_when_money_arrives_late(household):
    """April's rent and gold order fail on their due date, and are not retried."""
    payday = date(2027, 4, 15)
    deposits = {MARCH: ALL_KINDS, APRIL: ["financing"], payday: ["card", "bill"], MAY: ALL_KINDS}

    household.run_three_months(deposits)

    assert household.list_payments() == [(day, kind) for day in deposits for kind in deposits[day]]
    assert household.get_balances() == ["0.00", "1400.00", "0.20"]


@pytest.mark.parametrize(
    "kinds",
    [
        pytest.param(["financing", "card"], id="debts-before-bill"),
        pytest.param(["financing", "card", "bill"], id="bill-before-rent"),
        pytest.param(["financing", "card", "bill", "rent"], id="rent-before-gold"),
        pytest.param(["card"], id="financing-blocks-nothing"),
        pytest.param(["financing", "bill"], id="card-is-not-partly-paid"),
        pytest.param(["gold"], id="only-the-last-fits"),
    ],
)
def test_underfunded_account_pays_in_order_the_items_it_can_cover(bank, household, kinds):
    household.incur_charges(MARCH)
    run_worker_at(bank, "2027-03-03 09:00")
    household.deposit_costs(kinds)

    run_worker_at(bank, f"{MARCH} 09:00")

    assert household.list_payments() == [(MARCH, kind) for kind in kinds]
