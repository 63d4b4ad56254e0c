"""A correction reverses one entry, once a second employee approves."""

from dataclasses import dataclass
from decimal import Decimal

from pydantic import BaseModel

from kervan.accounts.closing import reopen_account
from kervan.accounts.service import PAYABLE_TYPES
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, localize_money
from kervan.common.text import LocalizedText, localize_text
from kervan.ledger.corrections import post_correction
from kervan.ledger.errors import InsufficientFundsError
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.payment_controls.limits import release_daily_limits
from kervan.saving_orders.progress import remove_corrected_trade
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.audit import record_staff_action
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support.entries import Entry, find_payment, load_entry
from kervan.staff.templating import format_date
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import find_pending_approval
from kervan.transfers.execution import get_limit_usage
from kervan.transfers.models import IncomingPayment, Transfer

# Reversing any other entry would make its subject, such as a loan or card statement, inconsistent.
CORRECTABLE_SUBJECT_TYPES = frozenset(
    {
        SubjectType.TRANSFER,
        SubjectType.INCOMING_PAYMENT,
        SubjectType.QR_SESSION,
        SubjectType.FX_TRADE,
        SubjectType.BRANCH_DEPOSIT,
        SubjectType.BRANCH_CASH,
    }
)
ALREADY_REVERSED = LocalizedText(
    "Bu işlem zaten düzeltilmiş veya iade edilmiş.", "This entry was already corrected or returned."
)
NOT_CORRECTABLE = LocalizedText(
    "Bu kayıt ters kayıtla düzeltilemez. Kart, finansman, katılma ve altın işlemleri kendi "
    "adımlarıyla iade edilir; bir iade ise yeniden geri alınamaz.",
    "This entry cannot be reversed here. Card, financing, participation and gold transactions are "
    "refunded by their own steps, and a reversal is final.",
)
NOTICE_TITLE = LocalizedText("Hesabınızda düzeltme yapıldı", "We corrected your account")
CREDIT_BODY = LocalizedText(
    "Bir işlemi geri aldık; ···{iban} hesabınıza {amount} iade edildi.",
    "We reversed a transaction and returned {amount} to your account ···{iban}.",
)
DEBIT_BODY = LocalizedText(
    "Bir işlemi geri aldık; ···{iban} hesabınızdan {amount} düşüldü.",
    "We reversed a transaction and took {amount} from your account ···{iban}.",
)
SIGNED_AMOUNT = LocalizedText("{sign}{amount}", "{sign}{amount}")


class CorrectionForm(ReasonForm):
    is_borne_by_bank: bool = False


class Correction(BaseModel):
    entry_id: str
    # The customer accounts whose postings are not reversed. The bank bears those amounts.
    spared_account_ids: list[str]


@dataclass(frozen=True, slots=True)
class EntryOverview:
    entry: Entry
    payment: Transfer | IncomingPayment | None
    ineligibility_reason: LocalizedText | None
    pending_correction: StaffApproval | None


def view_entry(transaction: Transaction, staff_user: StaffUser, entry_id: str) -> EntryOverview:
    entry = load_entry(transaction, entry_id)
    for customer_id in entry.customers:
        record_staff_action(
            transaction, staff_user, "staff.entry_viewed", entry_id, customer_id=customer_id
        )
    return EntryOverview(
        entry=entry,
        payment=find_payment(transaction, entry),
        ineligibility_reason=_find_ineligibility_reason(entry),
        pending_correction=find_pending_approval(transaction, CORRECTION.name, entry_id),
    )


def request_correction(
    transaction: Transaction, staff_user: StaffUser, entry_id: str, form: CorrectionForm
) -> StaffApproval:
    entry = _lock_correctable_entry(transaction, entry_id)
    payer_id = entry.accounts[str(entry.main_posting.account_id)].customer_id
    recipient_ids = [item.id for item in entry.accounts.values() if item.customer_id != payer_id]
    return CORRECTION.request_approval(
        transaction,
        staff_user,
        Correction(
            entry_id=entry_id, spared_account_ids=recipient_ids if form.is_borne_by_bank else []
        ),
        subject_id=entry_id,
        customer_id=payer_id,
        reason=form.reason,
    )


def _lock_correctable_entry(transaction: Transaction, entry_id: str) -> Entry:
    entry = load_entry(transaction, entry_id, lock=True)
    if ineligibility_reason := _find_ineligibility_reason(entry):
        raise ActionConflictError(f"entry_id={entry_id} is not correctable", ineligibility_reason)
    return entry


def _find_ineligibility_reason(entry: Entry) -> LocalizedText | None:
    posting = entry.main_posting
    is_correctable = (
        posting.subject_type in CORRECTABLE_SUBJECT_TYPES
        and posting.kind is not PostingKind.REVERSAL
        and all(item.bank_account is not BankAccount.PAYROLL for item in entry.postings)
        and all(account.type in PAYABLE_TYPES for account in entry.accounts.values())
    )
    if not is_correctable:
        return NOT_CORRECTABLE
    return ALREADY_REVERSED if entry.reversal_id else None


def _calculate_changes(entry: Entry, payload: Correction) -> dict[str, Decimal]:
    """Return the balance change of each customer account, by account id."""
    return {
        account_id: -sum(
            (item.amount for item in entry.postings if item.account_id == account_id), ZERO
        )
        for account_id in entry.accounts
        if account_id not in payload.spared_account_ids
    }


def _list_correction_rows(transaction: Transaction, payload: Correction) -> DetailRows:
    entry = load_entry(transaction, payload.entry_id)
    posting, payment = entry.main_posting, find_payment(transaction, entry)
    posting_day = localize_text(lambda language: format_date(posting.posted_at, language))
    rows: list[tuple[LocalizedText, str | LocalizedText]] = [
        (LocalizedText("İşlem tarihi", "Date of the entry"), posting_day),
        (LocalizedText("Referans", "Reference"), payment.reference if payment else entry.id),
        (LocalizedText("Karşı taraf", "Counterparty"), posting.counterparty or "–"),
    ]
    for account_id, change in _calculate_changes(entry, payload).items():
        account = entry.accounts[account_id]
        label = f"{entry.customers[account.customer_id].name} ···{account.iban[-4:]}"
        amount = localize_money(abs(change), account.currency)
        value = SIGNED_AMOUNT.fill_template(
            sign="\N{MINUS SIGN}" if change < 0 else "+", amount=amount
        )
        rows.append((LocalizedText(label, label), value))
    if payload.spared_account_ids:
        cost_bearer = LocalizedText(
            "Banka; alıcıdan geri alınmaz", "The bank; the recipient keeps it"
        )
        rows.append((LocalizedText("Tutarı karşılayan", "Paid by"), cost_bearer))
    return rows


def _apply_correction(transaction: Transaction, decision: Decision[Correction]) -> None:
    payload = decision.payload
    entry = _lock_correctable_entry(transaction, payload.entry_id)
    changes = _calculate_changes(entry, payload)
    for account_id in changes:
        reopen_account(transaction, account_id)
    correction_id = post_correction(transaction, entry.postings, payload.spared_account_ids)
    _remove_from_totals(transaction, entry)

    for account_id, change in changes.items():
        account = entry.accounts[account_id]
        record_staff_action(
            transaction,
            decision.decider,
            "account.corrected",
            correction_id,
            customer_id=account.customer_id,
            details={
                "amount": str(abs(change)),
                "currency": account.currency,
                "staff_reason": decision.approval.reason,
            },
        )
        body = (CREDIT_BODY if change > 0 else DEBIT_BODY).fill_template(
            iban=account.iban[-4:], amount=localize_money(abs(change), account.currency)
        )
        notice = Notice(NOTICE_TITLE, body, NotificationTarget.ACCOUNT, account_id)
        notify_account_users(transaction, account_id, notice)


def _remove_from_totals(transaction: Transaction, entry: Entry) -> None:
    """Remove the corrected payment from its payer's daily limits and from its saving order."""
    posting = entry.main_posting
    if posting.subject_type is SubjectType.TRANSFER:
        transfer = transaction.get_record(Transfer, posting.subject_id)
        release_daily_limits(transaction, *get_limit_usage(transfer))
    else:
        release_daily_limits(transaction, posting.subject_id)
    if posting.subject_type is SubjectType.FX_TRADE:
        remove_corrected_trade(transaction, posting.subject_id)


CORRECTION = ApprovalKind(
    name="correction",
    title=LocalizedText("Düzeltme kaydı", "Correction"),
    role=StaffRole.SUPPORT,
    payload_type=Correction,
    list_rows=_list_correction_rows,
    apply=_apply_correction,
    error_texts={
        InsufficientFundsError.code: LocalizedText(
            "Tutarın geri alınacağı hesapta yeterli kullanılabilir bakiye yok. Varsa personel "
            "blokesini kaldırın, yoksa talebi reddedin.",
            "The account to be debited has too little available. Release a staff hold on it if "
            "there is one, or reject the request.",
        )
    },
)
