"""Sets a participation account's maturity instruction, which can change until the maturity date."""

from kervan.auth.actor import Actor, record_user_action
from kervan.common.database.transaction import Transaction
from kervan.participation.models import MaturityInstruction, Participation
from kervan.participation.payouts import lock_payout_account, require_payout_permission
from kervan.participation.queries import build_participation_response, get_account_participation
from kervan.participation.schemas import MaturityInstructionRequest, ParticipationResponse
from kervan.participation.withdrawal import get_running_term


def set_instruction(
    transaction: Transaction, actor: Actor, account_id: str, request: MaturityInstructionRequest
) -> ParticipationResponse:
    participation = get_account_participation(transaction, actor, account_id, lock=True)
    require_payout_permission(transaction, actor, account_id)
    get_running_term(transaction, participation)
    payout_account_id = None
    if request.instruction is not MaturityInstruction.RENEW_ALL:
        payout_account_id = request.to_account_id or participation.from_account_id
        lock_payout_account(transaction, actor, participation, payout_account_id)
    participation = transaction.update_record(
        Participation,
        participation,
        maturity_instruction=request.instruction,
        payout_account_id=payout_account_id,
    )
    record_user_action(
        transaction,
        actor,
        "participation.instructed",
        participation.id,
        instruction=request.instruction,
    )
    return build_participation_response(transaction, participation)
