from fastapi import UploadFile

from kervan.auth.access_blocks import BlockOrigin
from kervan.auth.actor import Actor
from kervan.auth.blocking import block_access
from kervan.auth.caller import Caller
from kervan.auth.models import User
from kervan.auth.policy import Capability
from kervan.auth.schemas import UserResponse
from kervan.auth.users import build_user_response
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.files.storage import (
    MAX_IMAGE_BYTE_COUNT,
    delete_file,
    read_file,
    reencode_image,
    store_file,
)
from kervan.common.text import LocalizedText
from kervan.notifications.sending import enqueue_sms
from kervan.profiles.schemas import ProfileUpdateRequest

PHOTO_SIZE_PIXELS = 512
ACCESS_CLOSED_SMS = LocalizedText(
    tr="Kervan: Mobil erişiminiz isteğiniz üzerine kapatıldı. Yeniden açtırmak için bize ulaşın.",
    en="Kervan: your mobile access was closed at your request. Contact us to reopen it.",
)


def update_profile(
    transaction: Transaction, actor: Actor, request: ProfileUpdateRequest
) -> UserResponse:
    user = transaction.get_record(User, actor.user_id)
    transaction.update_record(User, user, language=request.language)
    return build_user_response(transaction, user.id)


async def upload_photo(caller: Caller, photo: UploadFile) -> UserResponse:
    # Decoding is expensive, so the caller is authorised before decoding and again when the photo is
    # stored.
    await caller.run_action(Capability.MANAGE_PROFILE, lambda _transaction, _actor: None)
    content = await photo.read(MAX_IMAGE_BYTE_COUNT + 1)
    jpeg = await caller.services.image_pool.run_function(
        reencode_image, content, PHOTO_SIZE_PIXELS, square=True
    )
    return await caller.run_action(Capability.MANAGE_PROFILE, replace_photo, jpeg)


def replace_photo(transaction: Transaction, actor: Actor, jpeg: bytes | None) -> UserResponse:
    """Replace the user's photo with `jpeg`, or remove it if `jpeg` is None."""
    user = transaction.get_record(User, actor.user_id, lock=True)
    file_id = None if jpeg is None else store_file(transaction, jpeg)
    transaction.update_record(User, user, photo_file_id=file_id)
    if user.photo_file_id is not None:
        delete_file(transaction, user.photo_file_id)
    return build_user_response(transaction, user.id)


def close_access(transaction: Transaction, actor: Actor) -> None:
    """Block the user's own access. It needs no code, as a fraud victim may have lost the phone."""
    user = transaction.get_record(User, actor.user_id)
    if block_access(transaction, user, BlockOrigin.CUSTOMER, actor_id=user.id):
        enqueue_sms(transaction, user.phone, ACCESS_CLOSED_SMS.get_text(user.language))


def read_photo(transaction: Transaction, actor: Actor) -> bytes:
    file_id = transaction.get_record(User, actor.user_id).photo_file_id
    if file_id is None:
        raise NotFoundError("Photo of user", actor.user_id)
    return read_file(transaction, file_id)
