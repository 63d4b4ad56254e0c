from collections.abc import Iterator
from decimal import Decimal
from random import Random

from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.auth.policy import get_payment_access
from kervan.common.database import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.models import generate_id
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, PostingKind, SubjectType
from kervan.transfers.drafts import insert_draft
from kervan.transfers.execution import dispatch_transfer
from kervan.transfers.models import Transfer, TransferPurpose
from kervan.transfers.schemas import TransferDraftRequest

LANDLORD_IBAN = build_iban("00062", "4710062988")
BUILDING_IBAN = build_iban("00205", "9315520417")
SUPPLIER_IBAN = build_iban("00064", "1120348876")


def send_transfer(transaction: Transaction, user: User, request: TransferDraftRequest) -> Transfer:
    actor = load_actor(transaction, user.id)
    access = get_payment_access(transaction, actor, request.from_account_id)
    draft = insert_draft(transaction, actor, access.account, request)
    return dispatch_transfer(transaction, actor, access, draft)


def receive_payment(
    transaction: Transaction, account: Account, amount: Decimal, sender: str, description: str
) -> None:
    lines = [
        Line(account.id, amount, account.currency, PostingKind.EFT, sender, description),
        Line(BankAccount.CLEARING, -amount, account.currency, PostingKind.EFT),
    ]
    post_journal_entry(transaction, SubjectType.INCOMING_PAYMENT, generate_id(), lines)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    random = Random(1)
    individual, company = context.individual, context.company
    for time in context.list_monthly_times(day=1, hour=9, minute=5):
        salary = Decimal("94250.00")
        yield context.create_event(
            time, receive_payment, individual.account, salary, "Marmara Yazılım A.Ş.", "Maaş"
        )
    for time in context.list_monthly_times(day=8, hour=11, minute=20):
        sales = Decimal(random.randrange(38_000_000, 52_000_000)) / 100
        yield context.create_event(
            time, receive_payment, company.account, sales, "Boğaziçi Mağazacılık A.Ş.", "Fatura"
        )

    person = (individual.user, individual.account)
    admin = (company.users[Role.ADMIN], company.account)
    relative_iban = context.relative.account.iban
    monthly_payments = [
        (person, 3, LANDLORD_IBAN, "Mehmet Işık", 27_500, TransferPurpose.HOME_RENT, "Kira"),
        (person, 6, BUILDING_IBAN, "Çınar Sitesi Yönetimi", 2_400, TransferPurpose.DUES, "Aidat"),
        (person, 16, relative_iban, "Ayşe Yıldız", 5_000, TransferPurpose.PERSONAL, ""),
        (admin, 12, SUPPLIER_IBAN, "Ege Ambalaj Ltd. Şti.", 86_400, None, "Ambalaj faturası"),
    ]
    for (user, account), day, iban, name, amount, purpose, description in monthly_payments:
        request = TransferDraftRequest(
            from_account_id=account.id,
            to_iban=iban,
            to_name=name,
            amount=Decimal(amount),
            purpose=purpose,
            description=description,
        )
        for time in context.list_monthly_times(day, hour=10, minute=random.randrange(60)):
            yield context.create_event(time, send_transfer, user, request)
