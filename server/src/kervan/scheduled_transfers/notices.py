from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.errors import AccountClosedError, InsufficientFundsError
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.scheduled_transfers.models import ScheduledTransfer
from kervan.transfers.errors import DailyTransferLimitError, RecipientNotFoundError

FAILED_TITLE = LocalizedText(
    tr="Transfer talimatınız gerçekleşmedi", en="A scheduled transfer was not sent"
)
FAILED_BODY = LocalizedText(
    tr="{name} adlı alıcıya {amount} gönderilemedi. {cause}",
    en="{amount} could not be sent to {name}. {cause}",
)
NO_PERMISSION = LocalizedText(
    tr="Talimatı veren kullanıcının yetkisi yok.", en="The user who set it up has no permission."
)
UNKNOWN_CAUSE = LocalizedText(tr="Ayrıntılar için talimatı açın.", en="Open it for the details.")
CAUSES = {
    InsufficientFundsError.code: LocalizedText(
        tr="Bakiye yetersiz.", en="There was not enough money in the account."
    ),
    DailyTransferLimitError.code: LocalizedText(
        tr="Günlük transfer limitiniz aşılıyordu.", en="It was above your daily transfer limit."
    ),
    AccountClosedError.code: LocalizedText(tr="Hesap kapalı.", en="The account is closed."),
    RecipientNotFoundError.code: LocalizedText(
        tr="Alıcı hesap kapalı.", en="The recipient's account is closed."
    ),
    ForbiddenError.code: NO_PERMISSION,
    NotFoundError.code: NO_PERMISSION,
}


def notify_run_failed(
    transaction: Transaction, schedule: ScheduledTransfer, error_code: str
) -> None:
    """Everyone who sees the account is told, since the maker may have left the company."""
    body = FAILED_BODY.fill_template(
        name=schedule.to_name,
        amount=localize_money(schedule.amount, schedule.currency),
        cause=CAUSES.get(error_code, UNKNOWN_CAUSE),
    )
    notice = Notice(FAILED_TITLE, body, NotificationTarget.SCHEDULED_TRANSFER, schedule.id)
    notify_account_users(transaction, schedule.from_account_id, notice)
