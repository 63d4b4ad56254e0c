from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from dev.factories import generate_issued_card
from dev.merchants import MERCHANTS, build_authorization
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role
from kervan.cards import authorizations, debt_payments, settlement
from kervan.cards.arrears import find_latest_statement, get_remaining_debt
from kervan.cards.issuing import build_card, create_credit_card, create_debit_card
from kervan.cards.messages import CardAuthorizationRequest, CardRefundRequest
from kervan.cards.models import Card
from kervan.cards.periods import MAX_CUT_OFF_DAY
from kervan.cards.schemas import DebtPaymentDraftRequest, DebtPaymentSubmitRequest
from kervan.cards.statement_cycle import close_ended_periods
from kervan.cards.statement_schemas import CutOffDayRequest
from kervan.cards.statements import set_cut_off_day
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.gateways.cards import CardIssueRequest
from kervan.ledger.models import Account

CREDIT_LIMIT = Decimal(150_000)
# A due date is 10 days after the cut-off, or up to 19 if the longest holiday postpones it.
DUE_DAY_COUNTS = range(10, 20)
# Each tuple is (merchant, days of the month, minimum amount, maximum amount).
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
# Each tuple is (days before `SeedContext.end_time`, merchant, amount, installment count).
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
    yield from _list_trip_purchases(context, credit_card)
    yield from _list_statement_events(context, credit_card)
    virtual_card_time = context.end_time - timedelta(days=20)
    yield context.create_event(virtual_card_time, _add_virtual_card, context, credit_card)


def _list_statement_events(context: SeedContext, card: Card) -> Iterator[SeedEvent]:
    """Yields monthly cut-offs and payments, with the latest cut-off a few days before today."""
    cut_off_day = min(get_local_date(context.end_time - timedelta(days=4)).day, MAX_CUT_OFF_DAY)
    actor = context.services.run_in_transaction_sync(load_actor, context.individual.user.id)
    request = CutOffDayRequest(cut_off_day=cut_off_day)
    yield context.create_event(context.start_time, set_cut_off_day, actor, card.id, request)
    for time in context.list_monthly_times(cut_off_day, hour=9, minute=5):
        yield context.create_event(time + timedelta(days=1), close_ended_periods, card.id)
        for day_count in DUE_DAY_COUNTS:
            payment_time = time + timedelta(days=day_count)
            yield context.create_event(payment_time, _pay_statement, context, card)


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
    yield context.create_event(refund_time, settlement.apply_refund, refund)


def _build_request(
    card: Card, merchant: str, amount: Decimal, installment_count: int = 1
) -> CardAuthorizationRequest:
    payload = build_authorization(card.card_token, MERCHANTS[merchant], amount, installment_count)
    return CardAuthorizationRequest.model_validate(payload)


def _create_purchase_event(
    context: SeedContext, time: datetime, request: CardAuthorizationRequest
) -> SeedEvent:
    return context.create_event(time, authorizations.authorize_purchase, request)


def _list_trip_purchases(context: SeedContext, card: Card) -> Iterator[SeedEvent]:
    """Yields a foreign-currency purchase and a hotel pre-authorisation that is still pending."""
    abroad_time = context.end_time - timedelta(days=35)
    yield context.create_event(abroad_time - timedelta(days=1), _allow_use_abroad, card)
    yield _create_purchase_event(
        context, abroad_time, _build_request(card, "hotel_abroad", Decimal("6816.00"))
    )
    hold = _build_request(card, "hotel", Decimal("4500.00"))
    hold.is_pre_authorization = True
    yield _create_purchase_event(context, context.end_time - timedelta(days=1), hold)


def _allow_use_abroad(transaction: Transaction, card: Card) -> None:
    transaction.update_record(Card, card, is_abroad_enabled=True)


def _add_virtual_card(transaction: Transaction, context: SeedContext, primary: Card) -> None:
    request = CardIssueRequest(
        reference=f"seed-{primary.id}",
        kind=primary.kind,
        holder_name=primary.holder_name,
        is_virtual=True,
    )
    issued = context.services.gateways.cards.issue_card(request)
    account = transaction.get_record(Account, primary.account_id)
    card = build_card(transaction, account, primary.holder_name, issued, primary_card_id=primary.id)
    card.name, card.monthly_spending_limit = "Abonelikler", Decimal(2_500)
    transaction.insert_record(card)


def _pay_statement(transaction: Transaction, context: SeedContext, card: Card) -> None:
    """Pays the latest statement if it is due today, so the newest one usually stays unpaid."""
    statement = find_latest_statement(transaction, card.id)
    today = get_local_date(transaction.now)
    if statement is None or statement.due_date != today or not get_remaining_debt(statement):
        return
    actor = load_actor(transaction, context.individual.user.id)
    request = DebtPaymentDraftRequest(
        card_id=card.id,
        from_account_id=context.individual.account.id,
        amount=get_remaining_debt(statement),
    )
    draft = debt_payments.create_payment_draft(transaction, actor, request)
    debt_payments.submit_payment(transaction, actor, DebtPaymentSubmitRequest(draft_id=draft.id))
