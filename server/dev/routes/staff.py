from fastapi import APIRouter, Request

from dev import staff
from dev.routes import DevAppServices
from kervan.common.schemas import Name, Schema
from kervan.staff.models import StaffRole

router = APIRouter()


class StaffUserRequest(Schema):
    name: Name = staff.STAFF_NAME
    roles: tuple[StaffRole, ...] = tuple(StaffRole)


class StaffUserResponse(Schema):
    username: str
    password: str
    phone: str
    console_url: str


@router.post("/staff-users")
def create_staff_user(
    request: Request, services: DevAppServices, body: StaffUserRequest | None = None
) -> StaffUserResponse:
    body = body or StaffUserRequest()
    user = staff.create_staff_user(services, staff.build_staff_profile(body.roles, body.name))
    return StaffUserResponse(
        username=user.username,
        password=staff.STAFF_PASSWORD,
        phone=user.phone,
        console_url=f"{request.app.state.internal_url}/staff",
    )
