from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.errors import ServiceUnavailableError
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.gateways.http import GatewayError
from kervan.staff import parked_work
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/parked"
PAGE_SIZE = 25

RETRIED = LocalizedText(
    "Yeniden kuyruğa alındı. Yine başarısız olan iş buraya döner.",
    "Queued again. An item that fails again returns here.",
)
DISCARDED = LocalizedText("Mesaj gönderilmeden silindi.", "The message was discarded unsent.")
REFUNDED = LocalizedText(
    "Ana sistem ödemediğini doğruladı. Tutar iade edildi ve müşteriye bildirildi.",
    "The core service confirmed that it never paid. The customer was refunded and notified.",
)
ALREADY_PAID = LocalizedText(
    "Ana sistem bu ödemeyi yapmış; iade edilmedi. Müşteriye tamamlandığı bildirildi.",
    "The core service had made this payment, so it was not refunded. The customer was told.",
)
ERROR_TEXTS = {
    "service_unavailable": LocalizedText(
        "Ana sistem yanıt vermediği için iade yapılmadı. Daha sonra yeniden deneyin.",
        "The core service did not answer, so nothing was refunded. Try again later.",
    )
}

router = create_page_router(PATH, StaffRole.OPERATIONS)
PAGE = StaffPage(LocalizedText("Takılan işler", "Parked work"), router)


@router.get("")
async def show_parked_work(staff: SignedInStaff, cursor: Id | None = None) -> Response:
    page = await staff.services.run_in_transaction(
        parked_work.list_parked_items, PageRequest(cursor=cursor, limit=PAGE_SIZE)
    )
    return staff.render_page("operations/parked_work.html", page=page)


@router.post("/retry-all")
async def retry_all_items(staff: SignedInStaff) -> Response:
    await staff.run_action(parked_work.retry_all_items)
    return staff.redirect_to(PATH, RETRIED)


@router.post("/{id}/retry")
async def retry_item(message_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        await staff.run_action(parked_work.retry_item, message_id)
        return staff.redirect_to(PATH, RETRIED)
    return await show_parked_work(staff)


@router.post("/{id}/discard")
async def discard_item(message_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        await staff.run_action(parked_work.discard_item, message_id)
        return staff.redirect_to(PATH, DISCARDED)
    return await show_parked_work(staff)


@router.post("/{id}/refund")
async def refund_item(message_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        try:
            is_refunded = await parked_work.refund_item(staff.services, staff.user, message_id)
        except GatewayError as error:
            raise ServiceUnavailableError(str(error)) from error
        return staff.redirect_to(PATH, REFUNDED if is_refunded else ALREADY_PAID)
    return await show_parked_work(staff)
