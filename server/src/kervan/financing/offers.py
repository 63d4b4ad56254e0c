"""Accepting an approved application, which pays the seller and opens the loan."""

from datetime import datetime

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import require_no_security_period
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.references import derive_reference
from kervan.common.text import LocalizedText
from kervan.financing import service
from kervan.financing.contracts import find_contract, get_or_create_contract
from kervan.financing.errors import OfferExpiredError
from kervan.financing.models import FinancingApplication, FinancingContract, FinancingStatus
from kervan.financing.schemas import (
    CollectionChoice,
    FinancingApplicationDetailResponse,
    OfferAcceptanceRequest,
)
from kervan.financing.seller_payments import pay_seller
from kervan.loans.collection_accounts import find_default_account_id, set_collection_account
from kervan.loans.lifecycle import open_loan
from kervan.loans.models import Loan

CHALLENGE_PURPOSE = "financing_offer"
CHALLENGE_ACTION = LocalizedText(
    tr="{name} (···{iban}) adlı satıcıya ödenecek {amount} finansmanın kabulü",
    en="accept financing of {amount}, paid to {name} (···{iban}),",
)


def send_offer_challenge(
    transaction: Transaction, actor: Actor, application_id: str
) -> ChallengeResponse:
    offer = _lock_open_offer(transaction, actor, application_id)
    action = CHALLENGE_ACTION.fill_template(
        name=offer.seller_name,
        iban=offer.seller_iban[-4:],
        amount=localize_money(offer.principal, Currency.TRY),
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(offer, get_or_create_contract(transaction, offer)),
        action=action,
    )


def accept_offer(
    transaction: Transaction, actor: Actor, application_id: str, request: OfferAcceptanceRequest
) -> FinancingApplicationDetailResponse:
    offer = _lock_open_offer(transaction, actor, application_id)
    subject = _build_subject(offer, find_contract(transaction, offer.id))
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=subject
    )
    accepted = execute_offer(transaction, actor, offer, request)
    return service.build_application_response(transaction, accepted)


def execute_offer(
    transaction: Transaction,
    actor: Actor,
    offer: FinancingApplication,
    collection: CollectionChoice,
) -> FinancingApplication:
    """Opens the loan and pays the seller. The caller has locked `offer` and verified the code."""
    # The reference is derived from the offer, so that accepting it again after a database restore
    # does not pay the seller twice.
    reference = derive_reference(get_local_date(offer.created_at), offer.id)
    loan = open_loan(transaction, offer, get_or_create_contract(transaction, offer).id, reference)
    _apply_collection_choice(transaction, actor, loan, collection)
    transfer = pay_seller(transaction, actor, loan, offer.seller_iban)
    accepted = transaction.update_record(
        FinancingApplication,
        offer,
        status=FinancingStatus.ACCEPTED,
        accepted_at=transaction.now,
        loan_id=loan.id,
        transfer_id=transfer.id,
    )
    service.record_application_action(transaction, actor, accepted)
    return accepted


def _build_subject(offer: FinancingApplication, contract: FinancingContract | None) -> str:
    """Returns the challenge subject, which includes the contract's hash.

    If `contract` is None, the subject matches no challenge.
    """
    return f"{offer.id}/{contract.content_hash if contract else ''}"


def _apply_collection_choice(
    transaction: Transaction, actor: Actor, loan: Loan, choice: CollectionChoice
) -> None:
    """Sets the loan's collection account from `choice`.

    Collection stays undecided if `choice` names no account and `actor` has none from which they can
    pay an installment without approval.
    """
    if not choice.collect_automatically:
        set_collection_account(transaction, actor, loan, None)
    elif account_id := choice.collection_account_id or find_default_account_id(
        transaction, actor, loan
    ):
        set_collection_account(transaction, actor, loan, account_id)


def _lock_open_offer(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplication:
    offer = service.lock_own_application(transaction, actor, application_id)
    service.require_status(offer, FinancingStatus.APPROVED, FinancingStatus.EXPIRED)
    if _has_expired(offer, transaction.now):
        raise OfferExpiredError(f"the offer expired at offer_expires_at={offer.offer_expires_at}")
    # The bank pays the seller, so the security period's limit would not apply to this payment.
    require_no_security_period(transaction, actor)
    return offer


def _has_expired(offer: FinancingApplication, now: datetime) -> bool:
    """Returns whether `offer` has expired, even before the worker has stored that status."""
    is_past_deadline = offer.offer_expires_at is not None and offer.offer_expires_at <= now
    return is_past_deadline or offer.status is FinancingStatus.EXPIRED
