from collections.abc import Iterator
from decimal import Decimal
from functools import partial
from random import Random

from dateutil.relativedelta import relativedelta

from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.auth.policy import get_payment_access
from kervan.common.calendar import get_local_date
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from kervan.gateways.payments import EasyAddressEntry
from kervan.ledger.models import Account
from kervan.saved_transactions.models import SavedKind
from kervan.saved_transactions.schemas import (
    SavedTradeInputs,
    SavedTradeRequest,
    SavedTransactionRequest,
    SavedTransferRequest,
)
from kervan.saved_transactions.service import save_transaction
from kervan.scheduled_transfers import service as schedules
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleFrequency, ScheduleStatus
from kervan.scheduled_transfers.schemas import ScheduleDraftRequest
from kervan.transfers import incoming
from kervan.transfers.approval import dispatch_transfer
from kervan.transfers.drafts import insert_draft
from kervan.transfers.models import Transfer, TransferPurpose
from kervan.transfers.recipients import keep_recipient
from kervan.transfers.schemas import (
    IncomingPaymentRequest,
    KeptRecipientRequest,
    TransferDraftRequest,
)

LANDLORD_IBAN = build_iban("00062", "4710062988")
LANDLORD_EMAIL = "mehmet@example.com"
BUILDING_IBAN = build_iban("00205", "9315520417")
SUPPLIER_IBAN = build_iban("00064", "1120348876")
SUPPLIER_TAX_ADDRESS = "VKN5401234565"
SENDER_IBANS = {"Marmara Yazılım A.Ş.": build_iban("00046", "8812047731")}
OTHER_SENDER_IBAN = build_iban("00067", "6620915408")
SAVED_NAMES = {"Mehmet Işık": "Kira", "Ayşe Yıldız": "Annem", "Ege Ambalaj Ltd. Şti.": "Ambalaj"}
SCHEDULED_IBANS = {LANDLORD_IBAN, BUILDING_IBAN}


def send_transfer(transaction: Transaction, user: User, request: TransferDraftRequest) -> Transfer:
    actor = load_actor(transaction, user.id)
    access = get_payment_access(transaction, actor, request.from_account_id)
    draft = insert_draft(transaction, actor, access.account, request)
    return dispatch_transfer(transaction, actor, access, draft)


def receive_payment(
    transaction: Transaction, account: Account, amount: Decimal, sender: str, description: str
) -> None:
    request = IncomingPaymentRequest(
        reference=generate_id(),
        type="eft",
        from_iban=SENDER_IBANS.get(sender, OTHER_SENDER_IBAN),
        from_name=sender,
        to_iban=account.iban,
        amount=amount,
        description=description,
    )
    incoming.receive_payment(transaction, request)


def add_saved_transaction(
    transaction: Transaction, user: User, request: SavedTransactionRequest
) -> None:
    save_transaction(transaction, load_actor(transaction, user.id), request)


def add_recipient(transaction: Transaction, user: User, request: KeptRecipientRequest) -> None:
    keep_recipient(transaction, load_actor(transaction, user.id), request)


def schedule_monthly_transfer(
    transaction: Transaction, user: User, request: TransferDraftRequest, day: int
) -> None:
    today = get_local_date(transaction.now)
    start_date = today + relativedelta(months=0 if today.day < day else 1, day=day)
    draft_request = ScheduleDraftRequest(
        **request.model_dump(exclude={"type"}),
        frequency=ScheduleFrequency.MONTHLY,
        start_date=start_date,
    )
    draft = schedules.create_draft(transaction, load_actor(transaction, user.id), draft_request)
    schedule = transaction.get_record(ScheduledTransfer, draft.id)
    transaction.update_record(ScheduledTransfer, schedule, status=ScheduleStatus.ACTIVE)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    yield from _list_incoming_payments(context)
    yield from _list_outgoing_payments(context)
    yield from _list_easy_addresses(context)

    accounts = context.individual.accounts
    payload = SavedTradeInputs(
        from_account_id=accounts[Currency.TRY].id,
        to_account_id=accounts[Currency.XAU].id,
        to_amount=Decimal(1),
    )
    trade = SavedTradeRequest(name="1 gr altın", kind=SavedKind.FX, payload=payload)
    yield context.create_event(
        context.end_time, add_saved_transaction, context.individual.user, trade
    )


def _list_easy_addresses(context: SeedContext) -> Iterator[SeedEvent]:
    relative = context.relative
    entries = [
        (context.logins["relative"]["phone"], relative.account.iban, relative.customer.name),
        (LANDLORD_EMAIL, LANDLORD_IBAN, "Mehmet Işık"),
        (SUPPLIER_TAX_ADDRESS, SUPPLIER_IBAN, "Ege Ambalaj Ltd. Şti."),
    ]
    register = context.services.gateways.payments.register_easy_address
    for address, iban, name in entries:
        entry = EasyAddressEntry(address=address, iban=iban, holder_name=name)
        yield SeedEvent(context.start_time, partial(register, entry))


def _list_incoming_payments(context: SeedContext) -> Iterator[SeedEvent]:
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


def _list_outgoing_payments(context: SeedContext) -> Iterator[SeedEvent]:
    random = Random(2)
    individual, company = context.individual, context.company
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
        if name in SAVED_NAMES:
            saved = SavedTransferRequest(
                name=SAVED_NAMES[name], kind=SavedKind.TRANSFER, payload=request
            )
            yield context.create_event(context.end_time, add_saved_transaction, user, saved)
        if iban == relative_iban:
            kept = KeptRecipientRequest(iban=iban, name=name, label="Annem")
            yield context.create_event(context.end_time, add_recipient, user, kept)
        if iban in SCHEDULED_IBANS:
            yield context.create_event(
                context.end_time, schedule_monthly_transfer, user, request, day
            )
