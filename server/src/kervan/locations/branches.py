from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page, Schema
from kervan.locations.models import Location, LocationKind

SELECT_BRANCHES = select(Location).where(Location.kind == LocationKind.BRANCH, Location.is_active)


class BranchResponse(Schema):
    id: str
    name: str
    city: str
    address: str


def list_branches(transaction: Transaction) -> Page[BranchResponse]:
    branches = transaction.fetch_all(SELECT_BRANCHES.order_by(Location.code))
    return Page[BranchResponse](items=[BranchResponse.model_validate(item) for item in branches])


def get_branch(transaction: Transaction, branch_id: str) -> Location:
    branch = transaction.fetch_one(SELECT_BRANCHES.where(Location.id == branch_id))
    if branch is None:
        raise NotFoundError("Branch", branch_id)
    return branch
