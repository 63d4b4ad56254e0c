from fastapi import APIRouter

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.schemas import Page, PathId
from kervan.devices import service
from kervan.devices.schemas import DeviceActivationRequest, DeviceResponse, NewDevice

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
async def list_devices(caller: SignedInCaller) -> Page[DeviceResponse]:
    return await caller.run_action(Capability.MANAGE_PROFILE, service.list_devices)


@router.post("/challenge")
async def send_device_challenge(body: NewDevice, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(
        Capability.MANAGE_PROFILE, service.send_activation_challenge, body
    )


@router.post("")
async def activate_device(body: DeviceActivationRequest, caller: SignedInCaller) -> DeviceResponse:
    """Register this phone as the user's active phone, replacing any other."""
    return await caller.run_action(Capability.MANAGE_PROFILE, service.activate_device, body)


@router.delete("/{id}", status_code=204)
async def remove_device(device_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_PROFILE, service.remove_device, device_id)
