from datetime import date

from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.errors import AccountClosedError, InsufficientFundsError
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.scheduled_transfers.models import AddressProblem, ScheduledTransfer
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
SKIPPED_TITLE = LocalizedText(
    tr="Transfer talimatınız atlandı", en="A scheduled transfer was skipped"
)
SKIPPED_BODY = LocalizedText(
    tr="{name} adlı alıcıya {date} tarihli {amount} üç günden fazla geciktiği için gönderilmedi.",
    en="The {amount} due to {name} on {date} was over three days late, so it was not sent.",
)
SEVERAL_SKIPPED_BODY = LocalizedText(
    tr="{name} adlı alıcıya {date} tarihinden bu yana {amount} tutarlı {count} gönderim "
    "üç günden fazla geciktiği için yapılmadı.",
    en="{count} transfers of {amount} due to {name} since {date} were over three days late, "
    "so they were not sent.",
)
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
    AddressProblem.NOT_FOUND: LocalizedText(
        tr="Kolay Adres artık tanımlı değil.", en="The Kolay Adres is no longer registered."
    ),
    AddressProblem.HOLDER_CHANGED: LocalizedText(
        tr="Kolay Adres artık başka birine ait olabilir. Talimatı açıp alıcıyı kontrol edin.",
        en="The Kolay Adres may now belong to someone else. Open it to check the recipient.",
    ),
    ForbiddenError.code: NO_PERMISSION,
    NotFoundError.code: NO_PERMISSION,
}


def notify_run_failed(
    transaction: Transaction, schedule: ScheduledTransfer, error_code: str
) -> None:
    """Notifies all users of the account, because the maker may have left the company."""
    body = FAILED_BODY.fill_template(
        name=schedule.to_name,
        amount=localize_money(schedule.amount, schedule.currency),
        cause=CAUSES.get(error_code, UNKNOWN_CAUSE),
    )
    notice = Notice(FAILED_TITLE, body, NotificationTarget.SCHEDULED_TRANSFER, schedule.id)
    notify_account_users(transaction, schedule.from_account_id, notice)


def notify_runs_skipped(
    transaction: Transaction, schedule: ScheduledTransfer, first_date: date, run_count: int
) -> None:
    body = (SKIPPED_BODY if run_count == 1 else SEVERAL_SKIPPED_BODY).fill_template(
        name=schedule.to_name,
        amount=localize_money(schedule.amount, schedule.currency),
        date=f"{first_date:%d.%m.%Y}",
        count=str(run_count),
    )
    notice = Notice(SKIPPED_TITLE, body, NotificationTarget.SCHEDULED_TRANSFER, schedule.id)
    notify_account_users(transaction, schedule.from_account_id, notice)
