"""Manual card payments that race the closing of a period and the automatic payment."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.mysql import insert

from dev.factories import generate_issued_card
from dev.time_skips import close_periods_on_time
from kervan.cards.automatic_payments import CARD_STATEMENTS
from kervan.cards.categories import SpendingCategory
from kervan.cards.issuing import create_credit_card
from kervan.cards.models import Card, CardKind, DebtPayment, DebtPaymentStatus
from kervan.cards.purchases import Charge, insert_card_transaction, post_purchase
from kervan.cards.statement_models import (
    AutomaticPaymentMode,
    CardPaymentInstruction,
    CardStatement,
)
from kervan.common.calendar import get_local_date
from kervan.common.database.models import generate_id
from kervan.ledger.models import Account

# Card payments have no ledger reference, so the history uses this key for each account's total.
CARD_PAYMENTS = "card_payments"
CARDS_PER_CUSTOMER = 5
# Each card has one purchase of this amount on an overdue statement, and one in its open period.
PURCHASE_AMOUNT = Decimal("100.00")
MANUAL_AMOUNT = Decimal("3.00")
TODAY = get_local_date(datetime.now(UTC))
SECOND_CUT_OFF_DATE = TODAY - timedelta(days=3)
IS_PERIOD_ENDED = Card.next_cut_off_date == SECOND_CUT_OFF_DATE
HAS_CARD_WORK = exists().where(IS_PERIOD_ENDED) | CARD_STATEMENTS.select_account_ids(TODAY).exists()


def create_overdue_cards(services, customers, history):
    for owner in customers.individuals * CARDS_PER_CUSTOMER:
        services.run_in_transaction_sync(_create_overdue_card, owner.customer, history)


async def pay_card_statement(client):
    """Pay manually, after ending the period and enabling automatic payment for the workers."""
    owner = client.random.choice(client.customers.individuals)
    is_own = (Card.customer_id == owner.customer.id) & (Card.kind == CardKind.CREDIT)
    card_id, card_account_id = client.random.choice(
        await client.cluster.fetch_rows(select(Card.id, Card.account_id).where(is_own))
    )
    await client.cluster.execute_statement(
        update(Card)
        .where(Card.id == card_id, Card.period_start_date < SECOND_CUT_OFF_DATE)
        .values(next_cut_off_date=SECOND_CUT_OFF_DATE)
    )
    await client.cluster.execute_statement(
        insert(CardPaymentInstruction)
        .values(id=card_id, user_id=owner.user.id, account_id=owner.account.id)
        .values(mode=AutomaticPaymentMode.FULL)
        .on_duplicate_key_update(id=card_id)
    )
    body = {"cardId": card_id, "fromAccountId": owner.account.id, "amount": MANUAL_AMOUNT}
    draft = await client.post(owner.user, "/card-payments/drafts", body)
    await client.post_idempotent(owner.user, "/card-payments", {"draftId": draft["id"]})
    _record_payment(client.history, owner.account.id, card_account_id, MANUAL_AMOUNT)


async def stop_automatic_payments(cluster):
    await cluster.execute_statement(delete(CardPaymentInstruction))


def record_automatic_payments(connection, history):
    """Record the automatic payments, and a violation for each card with inconsistent statements."""
    cards = select(Card.id, Card.account_id, Card.period_start_date, Account.balance).join(Account)
    for card in connection.execute(cards.where(Card.kind == CardKind.CREDIT)).all():
        # An automatic payment is 100 minus a multiple of 3, so it never equals MANUAL_AMOUNT.
        automatic_payments = connection.execute(
            select(DebtPayment).where(
                DebtPayment.card_id == card.id,
                DebtPayment.status == DebtPaymentStatus.COMPLETED,
                DebtPayment.amount != MANUAL_AMOUNT,
            )
        ).all()
        for payment in automatic_payments:
            _record_payment(history, payment.from_account_id, card.account_id, payment.amount)
        if len(automatic_payments) > 1:
            history.violations.append(f"card_id={card.id} was paid automatically more than once")
        _check_statements(connection, history, card)


def _check_statements(connection, history, card):
    statements = connection.execute(
        select(CardStatement)
        .where(CardStatement.card_id == card.id)
        .order_by(CardStatement.cut_off_date)
    ).all()
    period_count = 2 if card.period_start_date > SECOND_CUT_OFF_DATE else 1
    expected = (
        [PURCHASE_AMOUNT, 2 * PURCHASE_AMOUNT][:period_count],
        2 * PURCHASE_AMOUNT + card.balance,
    )
    actual = ([item.closing_debt for item in statements], statements[-1].paid_amount)
    if actual != expected:
        history.violations.append(f"card_id={card.id} has {actual=}, {expected=}")


def _create_overdue_card(transaction, customer, history):
    past = replace(transaction, now=transaction.now - timedelta(days=70))
    issued = generate_issued_card("119034")
    card = create_credit_card(past, customer.id, Decimal(5000), customer.name, issued)
    _post_purchase(past, card, history)
    past.now += timedelta(days=35)
    close_periods_on_time(past, card.id, past.now)
    _post_purchase(past, card, history)
    # The open period lasts until `pay_card_statement` ends it.
    past.update_record(Card, card, next_cut_off_date=TODAY + timedelta(days=7))


def _post_purchase(transaction, card, history):
    charge = Charge(
        PURCHASE_AMOUNT, "Bereket Market", SpendingCategory.GROCERIES, core_reference=generate_id()
    )
    post_purchase(transaction, card, insert_card_transaction(transaction, card, charge), charge)
    history.record_change(charge.core_reference, card.account_id, -PURCHASE_AMOUNT)


def _record_payment(history, from_account_id, card_account_id, amount):
    history.record_change(CARD_PAYMENTS, from_account_id, -amount)
    history.record_change(CARD_PAYMENTS, card_account_id, amount)
