"""The invoice and the proof of income that a customer attaches to an application."""

import hashlib
from dataclasses import dataclass

from fastapi import UploadFile
from sqlalchemy import delete

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.common.database.transaction import Transaction
from kervan.common.files import storage
from kervan.common.schemas import normalize_line
from kervan.financing import errors, service
from kervan.financing.models import (
    OPEN_STATUSES,
    UNDECIDED_STATUSES,
    DocumentKind,
    FinancingApplication,
    FinancingDocument,
    FinancingStatus,
)
from kervan.financing.schemas import FinancingApplicationDetailResponse

MAX_DOCUMENT_BYTE_COUNT = storage.MAX_IMAGE_BYTE_COUNT
MAX_FILE_NAME_LENGTH = 100
# A4 at 200 dots an inch.
MAX_PHOTO_SIDE = 2340
PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True, slots=True)
class Attachment:
    kind: DocumentKind
    file_name: str
    content: bytes


async def upload_document(
    caller: Caller, application_id: str, kind: DocumentKind, file_name: str, file: UploadFile
) -> FinancingApplicationDetailResponse:
    # Decoding an image is expensive, so access is checked before it as well as when storing.
    await caller.run_action(
        Capability.APPLY_FOR_FINANCING, _lock_attachable_application, application_id
    )
    content = await file.read(MAX_DOCUMENT_BYTE_COUNT + 1)
    content = await caller.services.image_pool.run_function(_prepare_content, content)
    attachment = Attachment(kind, normalize_line(file_name)[:MAX_FILE_NAME_LENGTH], content)
    return await caller.run_action(
        Capability.APPLY_FOR_FINANCING, attach_document, application_id, attachment
    )


def attach_document(
    transaction: Transaction, actor: Actor, application_id: str, attachment: Attachment
) -> FinancingApplicationDetailResponse:
    """Stores the attachment. A repeat with the same `kind` and content stores nothing."""
    application = _lock_attachable_application(transaction, actor, application_id)
    documents = transaction.fetch_all(service.SELECT_DOCUMENTS, application_id=application.id)
    content_hash = hashlib.sha256(attachment.content).hexdigest()
    if (attachment.kind, content_hash) in {(item.kind, item.content_hash) for item in documents}:
        return service.build_application_response(transaction, application)
    if len(documents) >= transaction.settings.max_financing_document_count:
        raise errors.TooManyDocumentsError(f"the application has document_count={len(documents)}")

    transaction.insert_record(
        FinancingDocument(
            application_id=application.id,
            kind=attachment.kind,
            file_id=storage.store_file(transaction, attachment.content),
            file_name=attachment.file_name,
            is_pdf=attachment.content.startswith(PDF_SIGNATURE),
            content_hash=content_hash,
            created_at=transaction.now,
        )
    )
    if application.requested_document_kind is attachment.kind:
        application = transaction.update_record(
            FinancingApplication, application, requested_document_kind=None
        )
    return service.build_application_response(transaction, application)


def remove_document(
    transaction: Transaction, actor: Actor, application_id: str, document_id: str
) -> FinancingApplicationDetailResponse:
    """Deletes a document of an undecided application. Does nothing for an unknown `document_id`."""
    application = service.lock_own_application(transaction, actor, application_id)
    service.require_status(application, *UNDECIDED_STATUSES)
    for document in transaction.fetch_all(service.SELECT_DOCUMENTS, application_id=application.id):
        if document.id == document_id:
            transaction.execute(
                delete(FinancingDocument).where(FinancingDocument.id == document.id)
            )
            storage.delete_file(transaction, document.file_id)
    return service.build_application_response(transaction, application)


def _lock_attachable_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplication:
    """Locks an application that is open or accepted.

    A seller often issues the invoice only after the payment, which follows the acceptance.
    """
    application = service.lock_own_application(transaction, actor, application_id)
    service.require_status(application, *OPEN_STATUSES, FinancingStatus.ACCEPTED)
    return application


def _prepare_content(content: bytes) -> bytes:
    """Returns a PDF unchanged, and an image re-encoded as a JPEG without metadata."""
    if len(content) > MAX_DOCUMENT_BYTE_COUNT:
        raise errors.DocumentTooLargeError(f"the file exceeds {MAX_DOCUMENT_BYTE_COUNT} bytes")
    if content.startswith(PDF_SIGNATURE):
        return content
    try:
        return storage.reencode_image(content, MAX_PHOTO_SIDE)
    except storage.ImageUnreadableError as error:
        raise errors.DocumentUnreadableError("the file is not a PDF, JPEG, PNG or WebP") from error
