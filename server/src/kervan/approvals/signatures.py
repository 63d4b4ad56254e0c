"""Loads an approval request's rules and signatures.

A signature records the first approval of a request that needs two.
"""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature
from kervan.payment_controls.signers import load_signers


def load_rules(transaction: Transaction, request: ApprovalRequest) -> ApprovalRules:
    signers = load_signers(transaction, request.account_id)
    return ApprovalRules(transaction, signers, request.maker_id, request.amount)


def fetch_signatures(
    transaction: Transaction, approval_ids: Collection[str]
) -> dict[str, list[ApprovalSignature]]:
    """Returns the signatures by approval id, oldest first."""
    statement = select(ApprovalSignature).where(ApprovalSignature.approval_id.in_(approval_ids))
    signatures = defaultdict(list)
    for signature in transaction.fetch_all(statement.order_by(ApprovalSignature.signed_at)):
        signatures[signature.approval_id].append(signature)
    return signatures


def list_signed_ids(transaction: Transaction, request: ApprovalRequest) -> list[str]:
    return [item.user_id for item in fetch_signatures(transaction, [request.id])[request.id]]
