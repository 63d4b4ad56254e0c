from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from dev.factories import generate_issued_card
from dev.merchants import MERCHANTS, build_authorization
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role
from kervan.cards import authorizations, debt_payments
from kervan.cards.authorizations import CardAuthorizationRequest, CardRefundRequest
from kervan.cards.issuing import create_credit_card, create_debit_card
from kervan.cards.models import Card
from kervan.cards.schemas import DebtPaymentDraftRequest, DebtPaymentSubmitRequest
from kervan.cards.service import list_cards
from kervan.common.database.transaction import Transaction

CREDIT_LIMIT = Decimal(150_000)
# Merchant, days of the month, and the smallest and largest amount.
MonthlyPurchases = list[tuple[str, tuple[int, ...], int, int]]
CREDIT_PURCHASES: MonthlyPurchases = [
    ("market", (1, 7, 14, 21, 27), 1_600, 3_400),
    ("fuel", (2, 17), 2_100, 2_900),
    ("restaurant", (6, 20), 1_200, 2_600),
    ("cafe", (1, 12), 160, 420),
    ("phone", (4,), 780, 860),
    ("energy", (15,), 1_500, 2_800),
    ("clothes", (23,), 1_900, 5_200),
    ("pharmacy", (9,), 300, 1_100),
    ("books", (25,), 400, 1_200),
]
DEBIT_PURCHASES: MonthlyPurchases = [("transit", (1,), 400, 700), ("greengrocer", (5,), 300, 900)]
COMPANY_PURCHASES: MonthlyPurchases = [
    ("fuel", (1,), 3_000, 4_500),
    ("stationery", (9,), 900, 6_000),
]
# Days before the end of the history, merchant, amount and installment count.
INSTALLMENT_PURCHASES = [
    (250, "airline", "14460.00", 3),
    (128, "furniture", "38900.00", 9),
    (47, "electronics", "24999.00", 6),
    (18, "airline", "9840.00", 3),
]


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    individual, company = context.individual, context.company
    run = context.services.run_in_transaction_sync
    credit_card = run(
        create_credit_card,
        individual.customer.id,
        CREDIT_LIMIT,
        individual.user.name,
        generate_issued_card("119034"),
    )
    holder_name = company.users[Role.ADMIN].name
    company_card = run(
        create_debit_card, company.account, holder_name, generate_issued_card("307716")
    )
    yield from _list_monthly_purchases(context, credit_card, CREDIT_PURCHASES)
    yield from _list_monthly_purchases(context, individual.debit_card, DEBIT_PURCHASES)
    yield from _list_monthly_purchases(context, company_card, COMPANY_PURCHASES)

    for age_days, merchant, amount, installment_count in INSTALLMENT_PURCHASES:
        request = _build_request(credit_card, merchant, Decimal(amount), installment_count)
        yield _create_purchase_event(context, context.end_time - timedelta(days=age_days), request)
    yield from _list_returned_purchase(context, credit_card)
    for time in context.list_monthly_times(day=2, hour=8, minute=40):
        yield context.create_event(time, _pay_due_debt, context, credit_card)


def _list_monthly_purchases(
    context: SeedContext, card: Card, purchases: MonthlyPurchases
) -> Iterator[SeedEvent]:
    random = Random(card.last_four_digits)
    for merchant, days, minimum, maximum in purchases:
        for day in days:
            for time in context.list_monthly_times(day, hour=9):
                amount = Decimal(random.randrange(minimum * 10, maximum * 10)) / 10
                purchase_time = time + timedelta(minutes=random.randrange(11 * 60))
                request = _build_request(card, merchant, amount)
                yield _create_purchase_event(context, purchase_time, request)


def _list_returned_purchase(context: SeedContext, card: Card) -> Iterator[SeedEvent]:
    purchase = _build_request(card, "clothes", Decimal("2149.90"))
    refund = CardRefundRequest(
        reference=f"R{purchase.reference}",
        purchase_reference=purchase.reference,
        amount=purchase.amount,
    )
    yield _create_purchase_event(context, context.end_time - timedelta(days=6), purchase)
    refund_time = context.end_time - timedelta(days=2)
    yield context.create_event(refund_time, authorizations.apply_refund, refund)


def _build_request(
    card: Card, merchant: str, amount: Decimal, installment_count: int = 1
) -> CardAuthorizationRequest:
    payload = build_authorization(card.card_token, MERCHANTS[merchant], amount, installment_count)
    return CardAuthorizationRequest.model_validate(payload)


def _create_purchase_event(
    context: SeedContext, time: datetime, request: CardAuthorizationRequest
) -> SeedEvent:
    return context.create_event(time, authorizations.authorize_purchase, request)


def _pay_due_debt(transaction: Transaction, context: SeedContext, card: Card) -> None:
    actor = load_actor(transaction, context.individual.user.id)
    due_debt = next(
        item.due_debt for item in list_cards(transaction, actor).items if item.id == card.id
    )
    if due_debt:
        request = DebtPaymentDraftRequest(
            card_id=card.id, from_account_id=context.individual.account.id, amount=due_debt
        )
        draft = debt_payments.create_payment_draft(transaction, actor, request)
        debt_payments.submit_payment(
            transaction, actor, DebtPaymentSubmitRequest(draft_id=draft.id)
        )
