from fastapi import APIRouter, Response, UploadFile

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse, UserResponse
from kervan.common.files.storage import MAX_IMAGE_UPLOAD_BYTE_COUNT
from kervan.common.http.admission import accept_upload
from kervan.profiles import contact_details, phone_change, service
from kervan.profiles.schemas import (
    ContactDetails,
    ContactDetailsChangeRequest,
    ContactDetailsResponse,
    NewPhone,
    NewPhoneCodeRequest,
    PhoneChangeRequest,
    ProfileUpdateRequest,
)

router = APIRouter(prefix="/profile", tags=["profile"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.patch("")
async def update_profile(body: ProfileUpdateRequest, caller: SignedInCaller) -> UserResponse:
    return await caller.run_action(Capability.MANAGE_PROFILE, service.update_profile, body)


@router.post("/photo")
@accept_upload(MAX_IMAGE_UPLOAD_BYTE_COUNT)
async def upload_profile_photo(photo: UploadFile, caller: SignedInCaller) -> UserResponse:
    """Take a JPEG, PNG or WebP image of at most 5 MB, and store it as a square JPEG."""
    return await service.upload_photo(caller, photo)


@router.get("/photo", response_class=JpegResponse)
async def get_profile_photo(caller: SignedInCaller) -> JpegResponse:
    jpeg = await caller.run_action(Capability.MANAGE_PROFILE, service.read_photo)
    return JpegResponse(jpeg, headers={"Cache-Control": "no-store"})


@router.delete("/photo")
async def delete_profile_photo(caller: SignedInCaller) -> UserResponse:
    return await caller.run_action(Capability.MANAGE_PROFILE, service.replace_photo, None)


@router.get("/contact")
async def get_contact_details(caller: SignedInCaller) -> ContactDetailsResponse:
    return await caller.run_action(Capability.MANAGE_ACCOUNTS, contact_details.get_contact_details)


@router.post("/contact/challenge")
async def send_contact_challenge(body: ContactDetails, caller: SignedInCaller) -> ChallengeResponse:
    return await caller.run_action(
        Capability.MANAGE_ACCOUNTS, contact_details.send_contact_challenge, body
    )


@router.put("/contact")
async def change_contact_details(
    body: ContactDetailsChangeRequest, caller: SignedInCaller
) -> ContactDetailsResponse:
    return await caller.run_action(
        Capability.MANAGE_ACCOUNTS, contact_details.change_contact_details, body
    )


@router.post("/phone/challenge")
async def send_phone_change_challenge(body: NewPhone, caller: SignedInCaller) -> ChallengeResponse:
    """Request confirmation of the change from the active phone, or else the current number."""
    return await caller.run_action(
        Capability.MANAGE_PROFILE, phone_change.send_change_challenge, body.phone
    )


@router.post("/phone/verification")
async def send_new_phone_code(
    body: NewPhoneCodeRequest, caller: SignedInCaller
) -> ChallengeResponse:
    """Send a code to the new number."""
    return await caller.run_action(
        Capability.MANAGE_PROFILE, phone_change.send_new_phone_code, body
    )


@router.put("/phone")
async def change_own_phone(body: PhoneChangeRequest, caller: SignedInCaller) -> UserResponse:
    return await caller.run_action(
        Capability.MANAGE_PROFILE, phone_change.complete_phone_change, body
    )


@router.post("/access/closure", status_code=204)
async def close_mobile_access(caller: SignedInCaller) -> None:
    """End the session and deny sign-in until staff reopen access at the user's request."""
    await caller.run_action(Capability.MANAGE_PROFILE, service.close_access)
