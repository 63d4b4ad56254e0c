from sqlalchemy import select

from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import mask_phone
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users

TITLE = LocalizedText(tr="Şirket kullanıcılarında değişiklik", en="A company user was changed")
BANK_NAME = "Kervan"
ADDED_BODY = LocalizedText(
    tr="{editor}, {name} adlı kullanıcıyı ekledi.", en="{editor} added the user {name}."
)
UPDATED_BODY = LocalizedText(
    tr="{editor}, {name} adlı kullanıcının bilgilerini veya yetkilerini güncelledi.",
    en="{editor} changed the details or permissions of {name}.",
)
DEACTIVATED_BODY = LocalizedText(
    tr="{editor}, {name} adlı kullanıcının erişimini kapattı.", en="{editor} deactivated {name}."
)
REACTIVATED_BODY = LocalizedText(
    tr="{editor}, {name} adlı kullanıcının erişimini yeniden açtı.",
    en="{editor} reactivated {name}.",
)
PHONE_CHANGED_SMS = LocalizedText(
    tr="Kervan: {company} kullanıcınızın telefonu {phone} olarak değiştirildi. "
    "Bilginiz yoksa hemen bankanızı arayın.",
    en="Kervan: the phone of your {company} user was changed to {phone}. "
    "If you did not expect this, call your bank now.",
)
DEACTIVATED_SMS = LocalizedText(
    tr="Kervan: {company} hesaplarına erişiminiz kapatıldı.",
    en="Kervan: your access to the accounts of {company} was closed.",
)


def notify_user_change(
    transaction: Transaction,
    user: User,
    template: LocalizedText,
    editor_name: str = BANK_NAME,
    editor_id: str | None = None,
) -> None:
    """Notify `user` and every active admin but the editor."""
    admin_ids = transaction.execute(
        select(User.id).where(
            User.customer_id == user.customer_id,
            User.role == Role.ADMIN,
            User.is_active,
            User.id != editor_id,
            User.id != user.id,
        )
    ).scalars()
    body = template.fill_template(editor=editor_name, name=user.name)
    notice = Notice(TITLE, body, NotificationTarget.COMPANY_USER, user.id)
    notify_users(transaction, admin_ids.all(), notice)
    # No target: only an admin can open a user's page.
    notify_users(transaction, [user.id], Notice(TITLE, body))


def notify_old_phone(transaction: Transaction, user: User, company: str, new_phone: str) -> None:
    text = PHONE_CHANGED_SMS.fill_template(company=company, phone=mask_phone(new_phone))
    enqueue_sms(transaction, user.phone, text.get_text(user.language))


def notify_deactivation(transaction: Transaction, user: User, company: str) -> None:
    """Use SMS, since the user can no longer read notifications in the app."""
    text = DEACTIVATED_SMS.fill_template(company=company)
    enqueue_sms(transaction, user.phone, text.get_text(user.language))
