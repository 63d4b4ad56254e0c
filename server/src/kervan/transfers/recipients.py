"""Who a user can send to: recent recipients, and the holder behind an IBAN."""

from sqlalchemy import bindparam, select

from kervan.accounts.service import can_take_payments, find_account_by_iban
from kervan.auth.actor import Actor
from kervan.auth.models import Customer
from kervan.auth.policy import list_account_access
from kervan.common.database.paging import force_index
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.common.text import mask_name
from kervan.transfers.banks import get_bank_name, is_own_bank
from kervan.transfers.holder_names import count_name_lookup
from kervan.transfers.models import Transfer, TransferStatus
from kervan.transfers.schemas import IbanLookupResponse, RecipientResponse

SCANNED_TRANSFER_COUNT = 200
MAX_RECIPIENT_COUNT = 20

SELECT_RECENT_TRANSFERS = (
    force_index(select(Transfer), Transfer, "ix_transfers_customer_id")
    .where(
        Transfer.customer_id == bindparam("customer_id"),
        Transfer.from_account_id.in_(bindparam("account_ids", expanding=True)),
        Transfer.status.in_([TransferStatus.SENT, TransferStatus.QUEUED]),
        ~Transfer.is_own_account,
    )
    .order_by(Transfer.id.desc())
    .limit(SCANNED_TRANSFER_COUNT)
)


def list_recent_recipients(transaction: Transaction, actor: Actor) -> Page[RecipientResponse]:
    transfers = transaction.fetch_all(
        SELECT_RECENT_TRANSFERS,
        customer_id=actor.customer_id,
        account_ids=[access.account.id for access in list_account_access(transaction, actor)],
    )
    latest_transfers: dict[str, Transfer] = {}
    for transfer in transfers:
        latest_transfers.setdefault(transfer.to_iban, transfer)
    items = [
        RecipientResponse(
            iban=transfer.to_iban,
            name=transfer.to_name,
            bank_name=get_bank_name(transaction.settings, transfer.to_iban),
            currency=transfer.currency,
            easy_address=transfer.easy_address,
        )
        for transfer in latest_transfers.values()
    ]
    return Page[RecipientResponse](items=items[:MAX_RECIPIENT_COUNT])


def look_up_iban(transaction: Transaction, actor: Actor, iban: str) -> IbanLookupResponse:
    """An unknown Kervan IBAN is an answer and not an error, so that its look-up is counted too."""
    bank_name = get_bank_name(transaction.settings, iban)
    if not is_own_bank(transaction.settings, iban):
        return IbanLookupResponse(bank_name=bank_name, is_own_bank=False, masked_name=None)
    count_name_lookup(transaction, actor)
    account = find_account_by_iban(transaction, iban)
    masked_name = None
    if account is not None and can_take_payments(account):
        masked_name = mask_name(transaction.get_record(Customer, account.customer_id).name)
    return IbanLookupResponse(bank_name=bank_name, is_own_bank=True, masked_name=masked_name)
