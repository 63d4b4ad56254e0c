"""Seeds the company's export income and the maker's payments that require approval."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import select

from dev.seed.context import SeedContext, SeedEvent
from dev.seed.events.transfers import receive_payment, send_transfer
from kervan.approvals.decisions import approve_request, reject_request
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus
from kervan.transfers.schemas import TransferDraftRequest
from kervan.transfers.service import record_transfer_action

EXPORT_CUSTOMERS = {Currency.USD: "Hudson Home Textiles LLC", Currency.EUR: "Rheinland Mode GmbH"}
YARN_SUPPLIER = "Çukurova İplik San. A.Ş."
CARRIER = "Marmara Lojistik Ltd. Şti."
PACKAGING_SUPPLIER = "Ege Ambalaj Ltd. Şti."
SUPPLIER_IBANS = {
    YARN_SUPPLIER: build_iban("00010", "5872204119"),
    CARRIER: build_iban("00067", "3390471256"),
    PACKAGING_SUPPLIER: build_iban("00064", "1120348876"),
}
REJECT_REASON = "Fatura tutarı sipariş formuyla uyuşmuyor."


def submit_payment(transaction: Transaction, maker: User, request: TransferDraftRequest) -> None:
    transfer = send_transfer(transaction, maker, request)
    record_transfer_action(transaction, load_actor(transaction, maker.id), transfer)


def decide_payments(
    transaction: Transaction, user: User, supplier: str, reject_reason: str | None = None
) -> None:
    approver = load_actor(transaction, user.id)
    statement = select(ApprovalRequest).where(
        ApprovalRequest.status == ApprovalStatus.PENDING, ApprovalRequest.counterparty == supplier
    )
    for request in transaction.fetch_all(statement):
        if reject_reason is None:
            approve_request(transaction, approver, request)
        else:
            reject_request(transaction, approver, request, reject_reason)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    random = Random(5)
    company, end_time = context.company, context.end_time
    maker, approver = company.users[Role.MAKER], company.users[Role.APPROVER]

    def build_request(supplier: str, amount: Decimal, description: str) -> TransferDraftRequest:
        return TransferDraftRequest(
            from_account_id=company.account.id,
            to_iban=SUPPLIER_IBANS[supplier],
            to_name=supplier,
            amount=amount,
            description=description,
        )

    for day, (currency, sender) in enumerate(EXPORT_CUSTOMERS.items(), start=18):
        account = company.accounts[currency]
        for time in context.list_monthly_times(day, hour=14, minute=35):
            amount = Decimal(random.randrange(300_000, 900_000)) / 100
            yield context.create_event(time, receive_payment, account, amount, sender, "İhracat")

    for time in context.list_monthly_times(day=21, hour=9, minute=40):
        if time < end_time - timedelta(days=4):
            amount = Decimal(random.randrange(4_000_000, 9_000_000)) / 100
            request = build_request(YARN_SUPPLIER, amount, "İplik faturası")
            yield context.create_event(time, submit_payment, maker, request)
            decision_time = time + timedelta(minutes=random.randrange(10, 200))
            yield context.create_event(decision_time, decide_payments, approver, YARN_SUPPLIER)

    recent_payments = [
        (timedelta(days=3, hours=2), CARRIER, "31400.00", "Nakliye faturası"),
        (timedelta(days=2, hours=5), CARRIER, "27640.00", "Nakliye faturası"),
        (timedelta(hours=19), YARN_SUPPLIER, "64280.50", "İplik faturası"),
        (timedelta(minutes=12), PACKAGING_SUPPLIER, "148500.00", "Ambalaj faturası"),
    ]
    for age, supplier, amount_text, description in recent_payments:
        request = build_request(supplier, Decimal(amount_text), description)
        yield context.create_event(end_time - age, submit_payment, maker, request)
    rejection_time = end_time - timedelta(days=3)
    yield context.create_event(rejection_time, decide_payments, approver, CARRIER, REJECT_REASON)
