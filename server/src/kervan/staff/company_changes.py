"""Staff approval of a company admin's change, for a company with no second admin to approve it."""

from decimal import Decimal

from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.companies import changes
from kervan.companies.bank_changes import lock_change
from kervan.companies.change_queries import build_changed_user
from kervan.companies.differences import UNLIMITED, list_differences
from kervan.companies.errors import ChangeNotPendingError, PhoneInUseError
from kervan.companies.models import CompanyChange, CompanyChangeKind, CompanyChangeStatus
from kervan.companies.schemas import ChangedField, ChangeReference, Difference
from kervan.companies.users import list_company_accounts
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.models import StaffRole
from kervan.staff.templating import format_phone
from kervan.waiting_payments import WAITING_PAYMENTS

FIELD_NAMES = {
    ChangedField.NAME: LocalizedText("Ad soyad", "Name"),
    ChangedField.PHONE: LocalizedText("Telefon", "Phone"),
    ChangedField.ID_CARD_SERIAL: LocalizedText("Yeni kimlik kartı", "New ID card"),
    ChangedField.ROLE: LocalizedText("Rol", "Role"),
    ChangedField.IS_ACTIVE: LocalizedText("Erişimi açık", "Active"),
    ChangedField.IS_CONFIRMED: LocalizedText("Kimliği teyitli", "Identity confirmed"),
    ChangedField.CAN_VIEW: LocalizedText("Görüntüleyebilir", "Can view"),
    ChangedField.CAN_INITIATE: LocalizedText("Ödeme yapabilir", "Can make payments"),
    ChangedField.TRANSACTION_LIMIT: LocalizedText("İşlem limiti", "Limit per payment"),
    ChangedField.DAILY_LIMIT: LocalizedText("Günlük limit", "Daily limit"),
    ChangedField.CAN_VIEW_SALARIES: LocalizedText("Maaşları görebilir", "Can view salaries"),
    ChangedField.CAN_APPROVE: LocalizedText("Onay verebilir", "Can approve"),
    ChangedField.APPROVAL_LIMIT: LocalizedText("Onay limiti", "Approval limit"),
    ChangedField.DUAL_APPROVAL_THRESHOLD: LocalizedText("Tek onay sınırı", "One approver up to"),
}
VALUE_NAMES = {
    "true": LocalizedText("Evet", "Yes"),
    "false": LocalizedText("Hayır", "No"),
    UNLIMITED: LocalizedText("Sınırsız", "No limit"),
    "admin": LocalizedText("Yönetici", "Admin"),
    "approver": LocalizedText("Onaylayan", "Approver"),
    "maker": LocalizedText("Hazırlayan", "Maker"),
    "viewer": LocalizedText("İzleyici", "Viewer"),
}
USER = LocalizedText("Kullanıcı", "User")
NEW_USER = LocalizedText("Yeni kullanıcı", "New user")
NATIONAL_ID = LocalizedText("T.C. kimlik no", "National ID")
CODE_PHONE = LocalizedText("Kodların gideceği telefon", "Phone that receives codes")
APPROVAL_HINT = LocalizedText(
    "Yetkiyi imza sirküleriyle karşılaştırın. Bir kullanıcı değişikliğini onaylayarak, "
    "kullanıcının talebi açan yöneticiden ayrı bir kişi olduğunu da teyit edersiniz.",
    "Check the authority against the signature circular. By approving a change to a user, you "
    "also confirm that the user is not the admin who requested it.",
)
ACCOUNT_FIELD = LocalizedText("{field} ({account})", "{field} ({account})")
TRANSITION = LocalizedText("{before} → {after}", "{before} → {after}")


def _list_change_rows(transaction: Transaction, reference: ChangeReference) -> DetailRows:
    change = transaction.get_record(CompanyChange, reference.change_id)
    accounts = list_company_accounts(transaction, change.customer_id)
    labels = {account.id: f"{account.currency} ···{account.iban[-4:]}" for account in accounts}
    rows: list[tuple[LocalizedText, str | LocalizedText]] = []
    if change.kind is CompanyChangeKind.USER:
        user = build_changed_user(change, transaction.get_record(User, change.subject_id))
        rows += [
            (NEW_USER if user.is_new else USER, user.name),
            (NATIONAL_ID, user.national_id),
            (CODE_PHONE, format_phone(user.phone)),
        ]
    for item in list_differences(change, {account.id: account.currency for account in accounts}):
        label = FIELD_NAMES[item.field]
        if item.account_id is not None:
            label = ACCOUNT_FIELD.fill_template(field=label, account=labels[item.account_id])
        value = _format_value(item, item.after)
        if item.before is not None:
            value = TRANSITION.fill_template(before=_format_value(item, item.before), after=value)
        rows.append((label, value))
    return rows


def _format_value(difference: Difference, value: str) -> str | LocalizedText:
    if value in VALUE_NAMES and difference.field is not ChangedField.NAME:
        return VALUE_NAMES[value]
    return localize_money(Decimal(value), difference.currency) if difference.currency else value


def _approve_change(transaction: Transaction, decision: Decision[ChangeReference]) -> None:
    change = lock_change(transaction, decision.payload.change_id)
    changes.require_pending(transaction, change)
    changes.apply_change(transaction, WAITING_PAYMENTS, change, decision.decider.id)


def _reject_change(transaction: Transaction, decision: Decision[ChangeReference]) -> None:
    change = lock_change(transaction, decision.payload.change_id)
    if change.status is CompanyChangeStatus.PENDING:
        status, reason = CompanyChangeStatus.REJECTED, decision.approval.rejection_reason
        changes.close_change(transaction, change, status, decision.decider.id, reason)


COMPANY_CHANGE = ApprovalKind(
    name=changes.STAFF_APPROVAL_KIND,
    title=LocalizedText("Şirket yetki değişikliği", "Company permission change"),
    role=StaffRole.SUPPORT,
    payload_type=ChangeReference,
    list_rows=_list_change_rows,
    apply=_approve_change,
    discard=_reject_change,
    approval_hint=APPROVAL_HINT,
    error_texts={
        ChangeNotPendingError.code: LocalizedText(
            "Bu talebin süresi doldu.", "This request has expired."
        ),
        PhoneInUseError.code: LocalizedText(
            "Bu telefon artık şirketin başka bir kullanıcısında. Talebi reddedin.",
            "Another user of the company now has this phone. Reject the request.",
        ),
    },
)
