"""Re-encodes images and stores files encrypted. Callers must check read permission."""

import base64
import hashlib
import io
from datetime import datetime

from cryptography.fernet import Fernet
from PIL import Image, ImageOps
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError
from kervan.common.settings import Settings

MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024
# This is large enough for MAX_IMAGE_BYTE_COUNT in base64.
MAX_IMAGE_UPLOAD_BYTE_COUNT = 7 * 1024 * 1024
MAX_IMAGE_PIXEL_COUNT = 25_000_000
JPEG_QUALITY = 85


class ImageTooLargeError(InvalidRequestError):
    code = "image_too_large"


class ImageUnreadableError(InvalidRequestError):
    code = "image_unreadable"


class StoredFile(Entity, kw_only=True):
    __tablename__ = "stored_files"

    encrypted_content: Mapped[bytes] = mapped_column(MEDIUMBLOB)
    created_at: Mapped[datetime]


def reencode_image(content: bytes, max_side: int, *, square: bool = False) -> bytes:
    """Return an upright JPEG with no metadata. Call it through `Services.image_pool`."""
    if len(content) > MAX_IMAGE_BYTE_COUNT:
        raise ImageTooLargeError(f"byte_count={len(content)} exceeds {MAX_IMAGE_BYTE_COUNT}")
    try:
        original = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if original.width * original.height > MAX_IMAGE_PIXEL_COUNT:
            raise ImageTooLargeError(f"size={original.size} exceeds {MAX_IMAGE_PIXEL_COUNT} pixels")
        # `draft` decodes a JPEG at the smallest scale that is still at least `max_side`.
        original.draft("RGB", (max_side, max_side))
        ImageOps.exif_transpose(original, in_place=True)
        image = _convert_to_rgb(original)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"the image exceeds {MAX_IMAGE_PIXEL_COUNT} pixels") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise ImageUnreadableError("content is not a complete JPEG, PNG or WebP image") from error

    if square:
        side = min(max_side, *image.size)
        image = ImageOps.fit(image, (side, side))
    image.thumbnail((max_side, max_side))
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Convert `image` to RGB. Transparent pixels become white, as JPEG has no alpha channel."""
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    result = Image.new("RGB", image.size, "white")
    result.paste(foreground, mask=foreground)
    return result


def create_cipher(settings: Settings) -> Fernet:
    key = hashlib.sha256(settings.encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


def store_file(transaction: Transaction, content: bytes) -> str:
    """Encrypt and store `content`, and return the file's id."""
    encrypted_content = create_cipher(transaction.settings).encrypt(content)
    file = StoredFile(encrypted_content=encrypted_content, created_at=transaction.now)
    return transaction.insert_record(file).id


def read_file(transaction: Transaction, file_id: str) -> bytes:
    file = transaction.get_record(StoredFile, file_id)
    return create_cipher(transaction.settings).decrypt(file.encrypted_content)


def delete_file(transaction: Transaction, file_id: str) -> None:
    transaction.execute(delete(StoredFile).where(StoredFile.id == file_id))
