"""Manages dual approval thresholds. Raising or removing one needs a second admin's approval."""

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import get_account_access
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import require_no_security_period
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.schemas import Page
from kervan.common.text import LocalizedText
from kervan.companies import changes
from kervan.companies.authority import is_looser_limit, load_admins
from kervan.companies.change_queries import get_pending_change_ids
from kervan.companies.schemas import (
    SigningRuleChange,
    SigningRuleResponse,
    SigningRuleUpdateRequest,
)
from kervan.companies.states import SigningRuleState
from kervan.companies.user_plans import list_grantable_account_ids
from kervan.ledger.accounts import require_open_account
from kervan.ledger.models import Account
from kervan.payment_controls.signers import load_signers, load_signers_by_account

CHALLENGE_PURPOSE = "signing_rule"
SET_ACTION = LocalizedText(
    tr="···{iban} hesabında {amount} üzerindeki ödemelerde çift onay istemek",
    en="require two approvers above {amount} on the account ···{iban}",
)
REMOVE_ACTION = LocalizedText(
    tr="···{iban} hesabındaki çift onay kuralını kaldırmak",
    en="remove the rule on two approvers from the account ···{iban}",
)


def list_rules(transaction: Transaction, actor: Actor) -> Page[SigningRuleResponse]:
    account_ids = sorted(list_grantable_account_ids(transaction, actor))
    return Page[SigningRuleResponse](items=_build_rule_responses(transaction, actor, account_ids))


def send_rule_challenge(
    transaction: Transaction, actor: Actor, account_id: str, change: SigningRuleChange
) -> ChallengeResponse:
    account = _authorize_change(transaction, actor, account_id, change)
    threshold = change.dual_approval_threshold
    action = REMOVE_ACTION.fill_template(iban=account.iban[-4:])
    if threshold is not None:
        amount = localize_money(threshold, account.currency)
        action = SET_ACTION.fill_template(iban=account.iban[-4:], amount=amount)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{account_id},{threshold}",
        action=action,
    )


def update_rule(
    transaction: Transaction, actor: Actor, account_id: str, request: SigningRuleUpdateRequest
) -> SigningRuleResponse:
    changes.lock_company(transaction, actor)
    _authorize_change(transaction, actor, account_id, request)
    threshold = request.dual_approval_threshold
    old_threshold = load_signers(transaction, account_id).dual_approval_threshold
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{account_id},{threshold}",
    )
    change = changes.insert_change(
        transaction,
        actor.customer_id,
        actor.user_id,
        account_id,
        SigningRuleState(dual_approval_threshold=old_threshold),
        SigningRuleState(dual_approval_threshold=threshold),
    )
    if is_looser_limit(old_threshold, threshold):
        changes.request_approval(transaction, change)
    else:
        changes.apply_change(transaction, (), change)
    return _build_rule_responses(transaction, actor, [account_id])[0]


def _authorize_change(
    transaction: Transaction, actor: Actor, account_id: str, change: SigningRuleChange
) -> Account:
    account = get_account_access(transaction, actor, account_id).account
    require_open_account(account)
    old_threshold = load_signers(transaction, account_id).dual_approval_threshold
    if is_looser_limit(old_threshold, change.dual_approval_threshold):
        require_no_security_period(transaction, actor)
    return account


def _build_rule_responses(
    transaction: Transaction, actor: Actor, account_ids: list[str]
) -> list[SigningRuleResponse]:
    admins = load_admins(transaction, actor.customer_id)
    signers_by_account = load_signers_by_account(transaction, account_ids)
    pending_change_ids = get_pending_change_ids(transaction, actor.customer_id)

    def build_response(account_id: str) -> SigningRuleResponse:
        signers = signers_by_account[account_id]
        second_admins = admins.list_rule_approvers(actor.user_id, account_id)
        return SigningRuleResponse(
            account_id=account_id,
            dual_approval_threshold=signers.dual_approval_threshold,
            approver_count=sum(
                signer.can_approve and not signer.sponsor_ids
                for signer in signers.signers_by_id.values()
            ),
            approver_names=[second_admin.name for second_admin in second_admins],
            pending_change_id=pending_change_ids.get(account_id),
        )

    return [build_response(account_id) for account_id in account_ids]
