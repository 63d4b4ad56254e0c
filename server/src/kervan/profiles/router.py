from fastapi import APIRouter, Response, UploadFile

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import UserResponse
from kervan.common.files.storage import MAX_IMAGE_UPLOAD_BYTE_COUNT
from kervan.common.http.admission import accept_upload
from kervan.profiles import service
from kervan.profiles.schemas import ProfileUpdateRequest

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
