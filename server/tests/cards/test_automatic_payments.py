from datetime import date
from decimal import Decimal

import pytest

from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.cards.upcoming import list_upcoming_payments
from tests.support import cards
from tests.support.cards import get_card, list_notice_titles, pay_card, run_worker_on

DUE_DATE = "2027-03-12"


@pytest.fixture
def save_instruction(holder, sign_in, billed_card):
    def put_instruction(mode):
        body = {"mode": mode, "accountId": holder.account.id}
        sign_in().put(f"/cards/{billed_card.id}/automatic-payment", body).raise_for_status()

    return put_instruction


@pytest.mark.parametrize(("mode", "expected"), [("minimum", "800.00"), ("full", "0.00")])
def test_instructed_amount_is_debited_once_on_the_due_date(
    bank, holder, save_instruction, mode, expected
):
    save_instruction(mode)

    run_worker_on(bank, DUE_DATE)
    bank.run_worker()

    assert bank.get_balance(holder.account) == expected


def test_nothing_is_debited_before_the_due_date(bank, holder, save_instruction):
    save_instruction("full")

    run_worker_on(bank, "2027-03-11")

    assert bank.get_balance(holder.account) == "1000.00"


def test_manually_paid_amount_is_not_debited_again(
    bank, holder, sign_in, billed_card, save_instruction
):
    save_instruction("minimum")
    pay_card(sign_in(), billed_card, holder.account, "150.00")

    run_worker_on(bank, DUE_DATE)

    assert bank.get_balance(holder.account) == "800.00"


@pytest.mark.parametrize("day", [DUE_DATE, "2027-04-02"])
def test_statement_above_the_balance_is_not_partly_paid(bank, holder, save_instruction, day):
    save_instruction("full")
    cards.authorize_purchase(bank, holder.debit_card, "0.01")

    run_worker_on(bank, day)
    bank.run_worker()

    assert bank.get_balance(holder.account) == "999.99"


def test_overdue_statement_is_paid_in_full_after_the_next_cut_off(
    bank, holder, billed_card, save_instruction
):
    save_instruction("full")
    cards.authorize_purchase(bank, holder.debit_card, "700.00")
    cards.authorize_purchase(bank, billed_card, "40.00")
    run_worker_on(bank, "2027-04-02")

    bank.deposit_cash(holder.account, "750.00")
    bank.run_worker()

    assert bank.get_balance(holder.account) == "50.00"


def test_statement_is_paid_when_money_arrives(bank, holder, sign_in, billed_card, save_instruction):
    save_instruction("full")
    cards.authorize_purchase(bank, holder.debit_card, "700.00")
    run_worker_on(bank, DUE_DATE)

    bank.deposit_cash(holder.account, "750.00")
    run_worker_on(bank, "2027-03-16")

    debt = get_card(sign_in(), billed_card)["debt"]
    assert (debt, bank.get_balance(holder.account)) == ("0.00", "50.00")


def test_insufficient_funds_are_notified_once(bank, holder, save_instruction):
    save_instruction("full")
    cards.authorize_purchase(bank, holder.debit_card, "1000.00")

    run_worker_on(bank, DUE_DATE)
    bank.deposit_cash(holder.account, "1.00")
    bank.run_worker()

    assert list_notice_titles(bank, holder.user).count("Automatic card payment not made") == 1


def test_cancelled_instruction_debits_nothing(bank, holder, sign_in, billed_card, save_instruction):
    save_instruction("full")
    sign_in().delete(f"/cards/{billed_card.id}/automatic-payment")

    run_worker_on(bank, DUE_DATE)

    assert bank.get_balance(holder.account) == "1000.00"


def test_instruction_of_a_removed_admin_debits_nothing(bank):
    company = bank.create_company("5000.00")
    admin = company.users[Role.ADMIN]
    card = cards.create_credit_card(bank, company.customer)
    cards.authorize_purchase(bank, card, "1000.00")
    body = {"mode": "full", "accountId": company.account.id}
    bank.sign_in(admin).put(f"/cards/{card.id}/automatic-payment", body).raise_for_status()
    run_worker_on(bank, "2027-03-02")
    bank.update_record(User, admin, is_active=False)

    run_worker_on(bank, DUE_DATE)

    assert bank.get_balance(company.account) == "5000.00"


def test_statement_is_an_upcoming_payment(bank, holder, save_instruction):
    save_instruction("minimum")
    actor = bank.run_function(load_actor, holder.user.id)

    [payment] = bank.run_function(list_upcoming_payments, actor, date(2027, 3, 31))

    expected = (date.fromisoformat(DUE_DATE), Decimal(200), True)
    assert (payment.due_date, payment.amount, payment.is_automatic) == expected
