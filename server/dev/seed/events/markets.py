from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from dev.gateways.rates import simulate_rates
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.gold_orders.delivery_codes import derive_delivery_code
from kervan.gold_orders.drafts import create_draft
from kervan.gold_orders.fulfilment import PREVIOUS_STATUSES, advance_order
from kervan.gold_orders.models import GoldDelivery, GoldOrder, GoldOrderSource, GoldOrderStatus
from kervan.gold_orders.schemas import GoldOrderDraftRequest
from kervan.gold_orders.service import place_order
from kervan.ledger.models import Account
from kervan.locations.branches import list_branches
from kervan.trading.quotes import create_quote
from kervan.trading.schemas import FxTradeRequest, QuoteRequest
from kervan.trading.service import submit_trade


def execute_trade(
    transaction: Transaction, user: User, source: Account, target: Account, from_amount: int
) -> None:
    actor = load_actor(transaction, user.id)
    request = QuoteRequest(
        from_account_id=source.id, to_account_id=target.id, from_amount=Decimal(from_amount)
    )
    quote = create_quote(transaction, actor, request, simulate_rates(transaction.now))
    submit_trade(transaction, actor, FxTradeRequest(quote_id=quote.quote_id))


def order_gold_bar(transaction: Transaction, user: User, account: Account) -> None:
    actor = load_actor(transaction, user.id)
    branches = list_branches(transaction).items
    request = GoldOrderDraftRequest(
        source=GoldOrderSource.ACCOUNT,
        source_id=account.id,
        bar_grams=10,
        quantity=1,
        delivery=GoldDelivery.BRANCH,
        branch_id=next(branch.id for branch in branches if branch.city == "İstanbul"),
    )
    draft_id = create_draft(transaction, actor, request, rates=[]).id
    place_order(transaction, actor, transaction.get_record(GoldOrder, draft_id))


def advance_gold_orders(transaction: Transaction, status: GoldOrderStatus) -> None:
    for order in transaction.fetch_all(select(GoldOrder)):
        delivery_code = derive_delivery_code(transaction.settings, order)
        advance_order(transaction, None, order.id, status, delivery_code)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    user, accounts = context.individual.user, context.individual.accounts
    lira, dollars, gold = (accounts[item] for item in (Currency.TRY, Currency.USD, Currency.XAU))
    for time in context.list_monthly_times(day=2, hour=12, minute=40):
        yield context.create_event(time, execute_trade, user, lira, gold, 22_000)
    for time in context.list_monthly_times(day=4, hour=15, minute=10):
        yield context.create_event(time, execute_trade, user, lira, dollars, 12_000)
    arbitrage_time = context.start_time + timedelta(days=200)
    yield context.create_event(arbitrage_time, execute_trade, user, dollars, gold, 400)

    company = context.company
    admin, euros = company.users[Role.ADMIN], company.accounts[Currency.EUR]
    for time in context.list_monthly_times(day=10, hour=14, minute=25):
        yield context.create_event(time, execute_trade, admin, company.account, euros, 40_000)

    order_time = context.end_time - timedelta(days=75)
    yield context.create_event(order_time, order_gold_bar, user, gold)
    for step_number, status in enumerate(PREVIOUS_STATUSES, start=1):
        step_time = order_time + step_number * timedelta(hours=23, minutes=20)
        yield context.create_event(step_time, advance_gold_orders, status)
