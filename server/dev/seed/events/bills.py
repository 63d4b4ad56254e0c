"""Seeds bill subscriptions, each with three paid bills and one open bill."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from functools import partial
from random import Random

from sqlalchemy import delete, select

from dev import bill_factories
from dev.gateways.billers import get_biller
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.bills.billers import FoundSubscriber
from kervan.bills.drafts import create_draft, get_source_access
from kervan.bills.execution import accept_payment, dispatch_payment
from kervan.bills.models import BillPayment, BillSubscription
from kervan.bills.schemas import BillInstructionRequest, BillPaymentDraftRequest
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import OutboxMessage
from kervan.gateways.billers import OpenBill
from kervan.ledger.models import Account

PAID_MONTH_COUNT = 3
MONTH = timedelta(days=30)


@dataclass(frozen=True, slots=True)
class SeededBill:
    biller_id: str
    number: str
    name: str
    typical_amount: int
    # The open bill is due this many days after `SeedContext.end_time`.
    due_day_count: int
    cap: int | None = None


INDIVIDUAL_BILLS = [
    SeededBill("lodos-elektrik", "4002183765", "Ev elektrik", 780, 6, cap=1500),
    SeededBill("ocakbasi-gaz", "310457728", "Doğalgaz", 1650, 11, cap=3000),
    SeededBill("sarnic-su", "52817346", "Su", 340, 4),
    SeededBill("ulak-fiber", "7015529043", "Ev interneti", 590, 16, cap=800),
]
COMPANY_BILLS = [
    SeededBill("poyraz-enerji", "8830417256", "Fabrika elektrik", 64_000, 8, cap=90_000),
    SeededBill("ulak-fiber", "7019904418", "Ofis interneti", 2400, 13, cap=3000),
    SeededBill("ahi-prim", "21310010112345670160", "Personel primleri", 118_000, 19),
]


def pay_past_bill(
    transaction: Transaction, user: User, account: Account, seeded: SeededBill, bill: OpenBill
) -> None:
    """Pays `bill` and deletes its outbox message, so that the biller stand-in is not called."""
    actor = load_actor(transaction, user.id)
    [subscription] = transaction.fetch_all(
        select(BillSubscription).where(BillSubscription.subscriber_number == seeded.number)
    )
    biller = get_biller(seeded.biller_id)
    subscriber = FoundSubscriber(biller, seeded.number, subscription.masked_holder_name, [bill])
    request = BillPaymentDraftRequest(
        biller_id=biller.id, bill_number=bill.bill_number, account_id=account.id
    )
    draft_id = create_draft(transaction, actor, request, biller, subscriber).id
    draft = transaction.get_record(BillPayment, draft_id)
    dispatch_payment(
        transaction, actor, get_source_access(transaction, actor, account.id, None), draft
    )
    accept_payment(transaction, draft_id)
    transaction.update_record(BillPayment, draft, is_automatic=seeded.cap is not None)
    transaction.execute(delete(OutboxMessage).where(OutboxMessage.subject_id == draft_id))


def list_customer_events(
    context: SeedContext, user: User, account: Account, holder_name: str, bills: list[SeededBill]
) -> Iterator[SeedEvent]:
    random, services = Random(holder_name), context.services
    for seeded in bills:
        instruction = None
        if seeded.cap is not None:
            instruction = BillInstructionRequest(account_id=account.id, cap=Decimal(seeded.cap))
        subscriber = (seeded.biller_id, seeded.number)
        due_time = context.end_time + timedelta(days=seeded.due_day_count)
        save = partial(bill_factories.create_subscription, services, user.id, *subscriber)
        yield SeedEvent(
            due_time - MONTH * (PAID_MONTH_COUNT + 1),
            partial(save, seeded.name, instruction, holder_name),
        )
        open_amount, *paid_amounts = [
            Decimal(seeded.typical_amount * random.randrange(85, 115) + random.randrange(100)) / 100
            for _ in range(PAID_MONTH_COUNT + 1)
        ]
        for month_count, amount in enumerate(paid_amounts, start=1):
            time = due_time - MONTH * month_count
            day = get_local_date(time)
            bill = OpenBill(bill_number=f"{day:%Y%m%d}00", amount=amount, due_date=day)
            yield context.create_event(time, pay_past_bill, user, account, seeded, bill)
        issue = partial(bill_factories.issue_bill, services, *subscriber, open_amount)
        issue_time = min(due_time - timedelta(days=12), context.end_time - timedelta(hours=20))
        yield SeedEvent(issue_time, partial(issue, get_local_date(due_time)))


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    individual, company = context.individual, context.company
    yield from list_customer_events(
        context, individual.user, individual.account, individual.customer.name, INDIVIDUAL_BILLS
    )
    yield from list_customer_events(
        context, company.users[Role.ADMIN], company.account, company.customer.name, COMPANY_BILLS
    )
    save = partial(bill_factories.create_subscription, context.services, individual.user.id)
    yield SeedEvent(
        context.end_time - MONTH, partial(save, "menzil-gecis", "1094728365", "Araç geçiş etiketi")
    )
