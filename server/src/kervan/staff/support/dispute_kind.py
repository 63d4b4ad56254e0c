from collections.abc import Callable
from dataclasses import dataclass

from kervan.common.database.transaction import Transaction
from kervan.staff.approvals.kinds import DetailRows
from kervan.support_cases.models import CaseTopic, SupportCase


@dataclass(frozen=True, slots=True, kw_only=True)
class DisputeKind:
    """A support case topic that staff uphold or decline.

    Each function loads the disputed record by `case.subject_id`.
    """

    topic: CaseTopic
    list_rows: Callable[[Transaction, SupportCase], DetailRows]
    # Runs once, when a second employee approves. An ApiError leaves the request pending.
    uphold: Callable[[Transaction, SupportCase], None]
    decline: Callable[[Transaction, SupportCase], None]
