"""The definition of a kind of approval request. `kervan.internal_api` lists every kind."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from typing import Any, Generic, TypeVar

from pydantic import BaseModel

from kervan.auth.passwords import TemporaryPassword, generate_temporary_password
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.policy import require_access
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import request_staff_approval

PayloadT = TypeVar("PayloadT", bound=BaseModel)
# Each row is a label and its value.
DetailRows = Sequence[tuple[LocalizedText, str | LocalizedText]]


@dataclass(frozen=True, slots=True)
class Decision(Generic[PayloadT]):
    approval: StaffApproval
    payload: PayloadT
    decider: StaffUser
    # The result of the kind's `prepare`.
    prepared: Any = None


@dataclass(frozen=True, slots=True, kw_only=True)
class ApprovalKind(Generic[PayloadT]):
    name: str
    title: LocalizedText
    # Both the requester and the approver need this role.
    role: StaffRole
    payload_type: type[PayloadT]
    # Builds the rows of the request's page. It also runs for a closed request, so it must read
    # previous values from the payload and not from the database.
    list_rows: Callable[[Transaction, PayloadT], DetailRows]
    # Validates the request again and applies the change. An ApiError leaves the request pending.
    apply: Callable[[Transaction, Decision[PayloadT]], None]
    # Runs before the transaction of `apply`, for a gateway call or a password hash. It can run
    # more than once for a request, so a gateway call takes `approval.id` as its reference.
    prepare: Callable[[Services, Decision[PayloadT]], Awaitable[object]] | None = None
    # Runs when the request is rejected or withdrawn in the console.
    discard: Callable[[Transaction, Decision[PayloadT]], None] | None = None
    # Tells the approver what to verify before approving.
    approval_hint: LocalizedText | None = None
    # Maps each error code that `apply` can raise to the text that the page shows.
    error_texts: Mapping[str, LocalizedText] = field(default_factory=dict)

    def request_approval(
        self,
        transaction: Transaction,
        staff_user: StaffUser,
        payload: PayloadT,
        *,
        subject_id: str,
        customer_id: str | None,
        reason: str = "",
    ) -> StaffApproval:
        require_access(staff_user, [self.role], is_change=True)
        return request_staff_approval(
            transaction,
            self.name,
            payload,
            subject_id=subject_id,
            customer_id=customer_id,
            staff_user_id=staff_user.id,
            reason=reason,
        )

    def parse_payload(self, approval: StaffApproval) -> PayloadT:
        return self.payload_type.model_validate(approval.payload, by_alias=False, by_name=True)


async def prepare_temporary_password(services: Services, _: Decision[Any]) -> TemporaryPassword:
    return await generate_temporary_password(services)


def set_approval_customer(
    transaction: Transaction, decision: Decision[PayloadT], customer_id: str
) -> Decision[PayloadT]:
    """Link a request to the customer that it has just created."""
    approval = transaction.update_record(StaffApproval, decision.approval, customer_id=customer_id)
    return replace(decision, approval=approval)
