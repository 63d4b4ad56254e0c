from sqlalchemy import or_, select

from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users

# The title and the body for each status that the customer did not cause.
STATUS_TEXTS = {
    FinancingStatus.REVIEWING: (
        LocalizedText(tr="Başvurunuz inceleniyor", en="Your application is being reviewed"),
        LocalizedText(
            tr="{amount} tutarındaki finansman başvurunuzu incelemeye başladık.",
            en="We have started to review your application for {amount}.",
        ),
    ),
    FinancingStatus.APPROVED: (
        LocalizedText(tr="Finansman teklifiniz hazır", en="Your financing offer is ready"),
        LocalizedText(
            tr="{amount} tutarındaki başvurunuz onaylandı. Teklifi inceleyip kabul edebilirsiniz.",
            en="Your application for {amount} was approved. You can now accept the offer.",
        ),
    ),
    FinancingStatus.REJECTED: (
        LocalizedText(tr="Başvurunuz sonuçlandı", en="Your application has been decided"),
        LocalizedText(
            tr="{amount} tutarındaki finansman başvurunuz onaylanmadı: {reason}",
            en="Your application for {amount} was not approved: {reason}",
        ),
    ),
    FinancingStatus.EXPIRED: (
        LocalizedText(tr="Finansman teklifinizin süresi doldu", en="Your offer has expired"),
        LocalizedText(
            tr="{amount} tutarındaki teklif artık geçerli değil. Yeniden başvurabilirsiniz.",
            en="The offer of {amount} is no longer valid. You can apply again.",
        ),
    ),
    FinancingStatus.PAYMENT_FAILED: (
        LocalizedText(tr="Satıcıya ödeme yapılamadı", en="The seller could not be paid"),
        LocalizedText(
            tr="{amount} satıcının bankasından geri döndü. Finansman iptal edildi; "
            "ödediğiniz taksit varsa hesabınıza iade edildi.",
            en="The seller's bank returned {amount}. The financing is cancelled, "
            "and any installments you paid are back in your account.",
        ),
    ),
}


def notify_status_change(transaction: Transaction, application: FinancingApplication) -> None:
    """Notify the applicant and, in a company, the admins, who alone can accept an offer."""
    user_ids = transaction.execute(
        select(User.id).where(
            User.customer_id == application.customer_id,
            User.is_active,
            or_(User.id == application.applicant_id, User.role == Role.ADMIN),
        )
    )
    title, template = STATUS_TEXTS[application.status]
    body = template.fill_template(
        amount=localize_money(application.principal, Currency.TRY),
        reason=application.reject_reason or "",
    )
    notice = Notice(title, body, NotificationTarget.FINANCING, application.id)
    notify_users(transaction, user_ids.scalars().all(), notice)
