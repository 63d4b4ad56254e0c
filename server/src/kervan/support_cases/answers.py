"""Staff actions on a support case. The caller must hold the case's row lock."""

from kervan.auth.access_blocks import list_access_blocks
from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users
from kervan.support_cases.models import CaseStatus, DisputeOutcome, SupportCase, SupportMessage

TITLE = LocalizedText(tr="Talebinize yanıt geldi", en="We replied to your case")
BODY = LocalizedText(
    tr="{reference} numaralı talebinizdeki yanıtımızı okuyabilirsiniz.",
    en="Read our reply in your case {reference}.",
)
BLOCKED_USER_SMS = LocalizedText(
    tr="Kervan: {reference} numaralı talebinizi yanıtladık. Mobil erişiminiz kapalı olduğu için "
    "yanıtı uygulamada Yardım'daki numarayı arayarak öğrenebilirsiniz.",
    en="Kervan: we replied to your case {reference}. Your mobile access is closed, so call the "
    "number under Help in the app to hear the reply.",
)


def send_reply(transaction: Transaction, case: SupportCase, staff_user_id: str, text: str) -> None:
    """Add a staff message and notify the user, without changing the case's status."""
    transaction.insert_record(
        SupportMessage(
            case_id=case.id, staff_user_id=staff_user_id, text=text, created_at=transaction.now
        )
    )
    body = BODY.fill_template(reference=case.reference)
    notice = Notice(TITLE, body, NotificationTarget.SUPPORT_CASE, case.id)
    notify_users(transaction, [case.user_id], notice)
    if list_access_blocks(transaction, [case.user_id]):
        user = transaction.get_record(User, case.user_id)
        sms = BLOCKED_USER_SMS.fill_template(reference=case.reference)
        enqueue_sms(transaction, user.phone, sms.get_text(user.language))


def answer_case(
    transaction: Transaction,
    case: SupportCase,
    staff_user_id: str,
    text: str,
    outcome: DisputeOutcome | None = None,
) -> None:
    """Add a staff message, notify the user and set the case's status to `answered`."""
    send_reply(transaction, case, staff_user_id, text)
    transaction.update_record(
        SupportCase,
        case,
        status=CaseStatus.ANSWERED,
        outcome=outcome or case.outcome,
        answered_at=transaction.now,
    )
