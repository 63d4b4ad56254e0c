from fastapi import APIRouter, Request

from dev import staff
from dev.routes import DevAppServices
from kervan.common.schemas import Schema

router = APIRouter()


class StaffUserResponse(Schema):
    username: str
    password: str
    phone: str
    console_url: str


@router.post("/staff-users")
def create_staff_user(request: Request, services: DevAppServices) -> StaffUserResponse:
    user = staff.create_staff_user(services)
    return StaffUserResponse(
        username=user.username,
        password=staff.STAFF_PASSWORD,
        phone=user.phone,
        console_url=f"{request.app.state.internal_url}/staff",
    )
