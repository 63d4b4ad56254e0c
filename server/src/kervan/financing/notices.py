from sqlalchemy import or_, select

from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.financing.models import DocumentKind, FinancingApplication, FinancingStatus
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
CHANGED_OFFER_BODY = LocalizedText(
    tr="Başvurunuz için {amount} tutarında, {term} ay vadeli bir teklif hazırladık. "
    "Koşullar başvurunuzdan farklı; inceleyip kabul edebilirsiniz.",
    en="We can offer {amount} over {term} months. The terms differ from your application, "
    "so review them before you accept.",
)
DOCUMENT_REQUEST_TITLE = LocalizedText(tr="Bir belgeye ihtiyacımız var", en="We need a document")
DOCUMENT_REQUEST_BODY = LocalizedText(
    tr="Finansman başvurunuza şu belgeyi ekleyin: {document}. {note}",
    en="Please attach this to your financing application: {document}. {note}",
)
DOCUMENT_NAMES = {
    DocumentKind.INVOICE: LocalizedText(tr="Satıcı faturası", en="Seller's invoice"),
    DocumentKind.INCOME_PROOF: LocalizedText(tr="Gelir belgesi", en="Proof of income"),
    DocumentKind.OTHER: LocalizedText(tr="Diğer belge", en="Other document"),
}


def notify_status_change(transaction: Transaction, application: FinancingApplication) -> None:
    title, template = STATUS_TEXTS[application.status]
    if application.status is FinancingStatus.APPROVED and application.requested_principal:
        template = CHANGED_OFFER_BODY
    body = template.fill_template(
        amount=localize_money(application.principal, Currency.TRY),
        term=str(application.term_months),
        reason=application.reject_reason or "",
    )
    _notify_applicants(transaction, application, title, body)


def notify_document_request(
    transaction: Transaction, application: FinancingApplication, kind: DocumentKind
) -> None:
    body = DOCUMENT_REQUEST_BODY.fill_template(
        document=DOCUMENT_NAMES[kind], note=application.requested_document_note or ""
    )
    _notify_applicants(transaction, application, DOCUMENT_REQUEST_TITLE, body)


def _notify_applicants(
    transaction: Transaction,
    application: FinancingApplication,
    title: LocalizedText,
    body: LocalizedText,
) -> None:
    """Notifies the applicant and, in a company, the admins, since only they can accept an offer."""
    user_ids = transaction.execute(
        select(User.id).where(
            User.customer_id == application.customer_id,
            User.is_active,
            or_(User.id == application.applicant_id, User.role == Role.ADMIN),
        )
    )
    notice = Notice(title, body, NotificationTarget.FINANCING, application.id)
    notify_users(transaction, user_ids.scalars().all(), notice)
