from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users


def notify_by_app_and_sms(
    transaction: Transaction, user: User, title: LocalizedText, body: LocalizedText
) -> None:
    """Notify `user` in the app and by SMS, since an access change can prevent them signing in."""
    notify_users(transaction, [user.id], Notice(title, body, NotificationTarget.HELP, user.id))
    enqueue_sms(transaction, user.phone, f"Kervan: {body.get_text(user.language)}")
