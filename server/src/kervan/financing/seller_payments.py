"""Pays the seller with an ordinary transfer, sent from the bank's own settlement account.

The money never reaches an account of the customer: not while an EFT is queued, and not when the
seller's bank returns it.
"""

from decimal import Decimal

from sqlalchemy.dialects.mysql import insert

from kervan.accounts.service import can_take_payments, find_account_by_iban
from kervan.auth.actor import Actor
from kervan.auth.models import Customer, CustomerKind
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import ZERO, Currency
from kervan.financing.errors import SellerAccountError, SellerIsApplicantError
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountType, BankAccount, PostingKind, SubjectType
from kervan.loans.models import Loan
from kervan.transfers.banks import OWN_BANK_NAME, is_own_bank
from kervan.transfers.drafts import plan_transfer
from kervan.transfers.execution import execute_transfer
from kervan.transfers.models import Transfer, TransferPurpose
from kervan.transfers.schemas import TransferPreviewRequest

BANK_CUSTOMER_ID = "bank"
# The value is not numeric, so that nobody can sign in with it.
BANK_CUSTOMER_NUMBER = "BANK"
SETTLEMENT_ACCOUNT_ID = "financing_settlement"
SETTLEMENT_ACCOUNT_NUMBER = "1"


def require_payable_seller(transaction: Transaction, customer_id: str, seller_iban: str) -> None:
    """Raises if `seller_iban` is a Kervan account that is the applicant's or cannot receive TRY.

    An IBAN at another bank cannot be checked before the payment is sent.
    """
    if not is_own_bank(transaction.settings, seller_iban):
        return
    account = find_account_by_iban(transaction, seller_iban)
    if account is not None and account.customer_id == customer_id:
        raise SellerIsApplicantError("seller_iban belongs to the applicant", field="sellerIban")
    if account is None or not can_take_payments(account) or account.currency is not Currency.TRY:
        raise SellerAccountError("seller_iban is not an open TRY account", field="sellerIban")


def pay_seller(transaction: Transaction, actor: Actor, loan: Loan, seller_iban: str) -> Transfer:
    """Transfers the loan's principal to the seller, without a fee and with the loan's reference."""
    require_payable_seller(transaction, loan.customer_id, seller_iban)
    source = _get_or_create_settlement_account(transaction)
    plan = plan_transfer(
        transaction,
        source,
        TransferPreviewRequest(
            from_account_id=source.id, to_iban=seller_iban, amount=loan.principal
        ),
    )
    _post_to_settlement_account(transaction, loan.id, loan.principal)
    transfer = Transfer(
        customer_id=BANK_CUSTOMER_ID,
        maker_id=actor.user_id,
        from_account_id=source.id,
        from_iban=source.iban,
        from_name=OWN_BANK_NAME,
        to_account_id=plan.recipient.id if plan.recipient else None,
        to_iban=seller_iban,
        to_name=loan.seller_name,
        is_own_account=False,
        amount=loan.principal,
        currency=Currency.TRY,
        fee=ZERO,
        type=plan.type,
        purpose=TransferPurpose.COMMERCIAL,
        description=actor.customer_name,
        reference=loan.reference,
        execution_date=plan.execution_date,
        created_at=transaction.now,
    )
    return execute_transfer(transaction, transaction.insert_record(transfer))


def reclaim_failed_payment(transaction: Transaction, loan_id: str, amount: Decimal) -> None:
    """Moves a failed transfer's `amount` out of the settlement account, clearing the receivable."""
    _post_to_settlement_account(transaction, loan_id, -amount)


def _post_to_settlement_account(transaction: Transaction, loan_id: str, amount: Decimal) -> None:
    lines = [
        Line(SETTLEMENT_ACCOUNT_ID, amount, Currency.TRY, PostingKind.FINANCING),
        Line(BankAccount.FINANCING_RECEIVABLE, -amount, Currency.TRY, PostingKind.FINANCING),
    ]
    post_journal_entry(transaction, SubjectType.LOAN, loan_id, lines)


def _get_or_create_settlement_account(transaction: Transaction) -> Account:
    transaction.execute(
        insert(Customer).on_duplicate_key_update(id=Customer.id),
        id=BANK_CUSTOMER_ID,
        kind=CustomerKind.CORPORATE,
        customer_number=BANK_CUSTOMER_NUMBER,
        name=OWN_BANK_NAME,
        created_at=transaction.now,
    )
    transaction.execute(
        insert(Account).on_duplicate_key_update(id=Account.id),
        id=SETTLEMENT_ACCOUNT_ID,
        customer_id=BANK_CUSTOMER_ID,
        iban=build_iban(transaction.settings.bank_code, SETTLEMENT_ACCOUNT_NUMBER),
        type=AccountType.SETTLEMENT,
        currency=Currency.TRY,
        opened_at=transaction.now,
    )
    return transaction.get_record(Account, SETTLEMENT_ACCOUNT_ID)
