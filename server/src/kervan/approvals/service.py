"""Decides one approval request or a batch of them, confirmed by one challenge."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from kervan.approvals.decisions import (
    approve_request,
    reject_request,
    require_no_obstacle,
    require_pending,
)
from kervan.approvals.queries import get_approvals, lock_requests
from kervan.approvals.responses import build_approval_responses
from kervan.approvals.schemas import (
    ApprovalDecision,
    ApprovalResponse,
    BatchDecisionRequest,
    BatchDecisionResponse,
    BatchItemResult,
    Decision,
    DecisionRequest,
)
from kervan.approvals.signatures import list_signed_ids, load_rules
from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, NotFoundError
from kervan.common.http.problems import Problem, build_problem
from kervan.common.money import Currency, format_money, localize_money
from kervan.common.text import LocalizedText, localize_text
from kervan.gateways.rates import FeedRate
from kervan.payment_controls.models import ApprovalKind, ApprovalRequest
from kervan.rates.live import consume_quote_limit
from kervan.trading.approval import create_approver_quote
from kervan.trading.models import FxTrade
from kervan.trading.schemas import QuoteResponse

CHALLENGE_PURPOSE = "approval"
SINGLE_ITEM = LocalizedText(
    tr="{counterparty} adına {total} tutarındaki ödemeyi", en="{total} for {counterparty}"
)
# `total` is the amount that the maker fixed. The other amount depends on the approver's quote.
SINGLE_TRADE = LocalizedText(
    tr="{total} tutarındaki {pair} işlemini", en="the {pair} trade of {total}"
)
SEVERAL_ITEMS = LocalizedText(
    tr="Toplam {total} tutarındaki {count} ödemeyi", en="{count} payments totalling {total}"
)
ACTIONS = {
    ApprovalDecision.APPROVE: LocalizedText(tr="{items} onaylamak", en="approve {items}"),
    ApprovalDecision.REJECT: LocalizedText(tr="{items} reddetmek", en="reject {items}"),
}


def send_decision_challenge(
    transaction: Transaction, actor: Actor, approval_ids: Sequence[str], decision: ApprovalDecision
) -> ChallengeResponse:
    requests = lock_requests(transaction, actor, approval_ids)
    for request in requests:
        require_pending(transaction, request)
    if decision is ApprovalDecision.APPROVE and len(requests) == 1:
        # A batch skips this check: there, an obstacle fails only its own request, in
        # `decide_batch`.
        rules = load_rules(transaction, requests[0])
        require_no_obstacle(rules, actor, list_signed_ids(transaction, requests[0]))
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(requests, decision),
        action=ACTIONS[decision].fill_template(items=_build_items_text(transaction, requests)),
    )


def decide_approval(
    transaction: Transaction, actor: Actor, approval_id: str, body: DecisionRequest
) -> ApprovalResponse:
    (request,) = lock_requests(transaction, actor, [approval_id])
    require_pending(transaction, request)
    _consume_decision_challenge(transaction, actor, [request], body)
    decided = _apply_decision(transaction, actor, request, body, body.quote_id)
    return build_approval_responses(transaction, actor, [decided])[0]


def authorize_quote(transaction: Transaction, actor: Actor, approval_id: str) -> None:
    _lock_pending_trade(transaction, actor, approval_id)
    consume_quote_limit(transaction, actor)


def create_quote(
    transaction: Transaction, actor: Actor, approval_id: str, rates: Sequence[FeedRate]
) -> QuoteResponse:
    request = _lock_pending_trade(transaction, actor, approval_id)
    return create_approver_quote(transaction, actor, request.subject_id, rates)


def decide_batch(
    transaction: Transaction, actor: Actor, body: BatchDecisionRequest
) -> BatchDecisionResponse:
    """Decides each request in its own savepoint, so that one ApiError does not undo the others."""
    requests = lock_requests(transaction, actor, body.approval_ids)
    _consume_decision_challenge(transaction, actor, requests, body)
    problems: dict[str, Problem] = {}
    for request in requests:
        try:
            with roll_back_on_api_error(transaction):
                require_pending(transaction, request)
                _apply_decision(transaction, actor, request, body)
        except ApiError as error:
            problems[request.id] = build_problem(error)

    approvals = get_approvals(transaction, actor, body.approval_ids).items
    results = [BatchItemResult(approval=item, problem=problems.get(item.id)) for item in approvals]
    return BatchDecisionResponse(results=results)


def _lock_pending_trade(
    transaction: Transaction, actor: Actor, approval_id: str
) -> ApprovalRequest:
    (request,) = lock_requests(transaction, actor, [approval_id])
    if request.kind is not ApprovalKind.TRADE:
        raise NotFoundError("FxTrade", request.subject_id)
    require_pending(transaction, request)
    return request


def _apply_decision(
    transaction: Transaction,
    actor: Actor,
    request: ApprovalRequest,
    body: Decision,
    quote_id: str | None = None,
) -> ApprovalRequest:
    if body.decision is ApprovalDecision.APPROVE:
        return approve_request(transaction, actor, request, quote_id)
    return reject_request(transaction, actor, request, body.reason or "")


def _consume_decision_challenge(
    transaction: Transaction,
    actor: Actor,
    requests: Sequence[ApprovalRequest],
    body: Decision,
) -> None:
    consume_challenge(
        transaction,
        body,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(requests, body.decision),
    )


def _build_subject(requests: Sequence[ApprovalRequest], decision: ApprovalDecision) -> str:
    return ",".join([decision, *(request.id for request in requests)])


def _build_items_text(
    transaction: Transaction, requests: Sequence[ApprovalRequest]
) -> LocalizedText:
    if len(requests) == 1 and requests[0].kind is ApprovalKind.TRADE:
        trade = transaction.get_record(FxTrade, requests[0].subject_id)
        amount, currency = (
            (trade.to_amount, trade.to_currency)
            if trade.is_to_amount_fixed
            else (trade.from_amount, trade.from_currency)
        )
        return SINGLE_TRADE.fill_template(
            total=localize_money(amount, currency), pair=requests[0].counterparty
        )
    totals: dict[Currency, Decimal] = defaultdict(Decimal)
    for request in requests:
        totals[request.currency] += request.amount
    total = localize_text(
        lambda language: " + ".join(
            format_money(amount, currency, language) for currency, amount in totals.items()
        )
    )
    if len(requests) == 1:
        return SINGLE_ITEM.fill_template(total=total, counterparty=requests[0].counterparty)
    return SEVERAL_ITEMS.fill_template(total=total, count=str(len(requests)))
