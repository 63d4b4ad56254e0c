from datetime import date

from kervan.auth.actor import Actor
from kervan.cards.access import list_card_access
from kervan.cards.arrears import get_latest_statements, get_remaining_debt, get_remaining_minimum
from kervan.cards.automatic_payments import get_instructed_amount, get_instructions
from kervan.cards.debt_payments import get_card_label
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    """Returns a payment for each card's latest statement that is due by `end_date`.

    Without a payment instruction, a statement past its due date lists only its unpaid minimum.
    """
    cards = {access.card.id: access.card for access in list_card_access(transaction, actor)}
    instructions = get_instructions(transaction, list(cards))
    today = get_local_date(transaction.now)
    payments = []
    for card_id, statement in get_latest_statements(transaction, cards).items():
        instruction = instructions.get(card_id)
        if instruction is not None:
            amount = get_instructed_amount(instruction, statement)
        elif statement.due_date < today:
            amount = get_remaining_minimum(statement)
        else:
            amount = get_remaining_debt(statement)
        if amount and statement.due_date <= end_date:
            payments.append(
                UpcomingPayment(
                    kind=UpcomingPaymentKind.CARD_STATEMENT,
                    subject_id=card_id,
                    counterparty=get_card_label(cards[card_id]),
                    due_date=statement.due_date,
                    amount=amount,
                    currency=Currency.TRY,
                    account_id=instruction.account_id if instruction else None,
                    is_automatic=instruction is not None,
                )
            )
    return payments
