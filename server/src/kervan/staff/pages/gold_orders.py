from typing import Annotated

from fastapi import Query, Response
from pydantic import BaseModel, BeforeValidator

from kervan.auth.models import User
from kervan.auth.schemas import SixDigits
from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.gold_orders import fulfilment
from kervan.gold_orders.models import GoldOrderStatus
from kervan.staff.console import SignedInStaff
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/gold-orders"

ORDER_UPDATED = LocalizedText(
    "Sipariş güncellendi ve müşteriye bildirildi.", "Order updated. The customer was notified."
)
ORDER_CANCELLED = LocalizedText(
    "Sipariş iptal edildi ve ödeme iade edildi.", "Order cancelled. The payment was refunded."
)
ERROR_TEXTS = {
    "gold_order_status_changed": LocalizedText(
        "Siparişin durumu bu arada değişti.", "The order's status changed in the meantime."
    ),
    "delivery_code_invalid": LocalizedText(
        "Teslimat kodu yanlış. Altını teslim etmeyin.",
        "The delivery code is wrong. Do not hand over the gold.",
    ),
    "rate_limited": LocalizedText(
        "Çok fazla yanlış kod girildi. Bir saat sonra yeniden deneyin.",
        "Too many wrong codes. Try again in an hour.",
    ),
}


class AdvanceForm(BaseModel):
    status: GoldOrderStatus
    # The app shows the code in two groups, and staff type it that way.
    delivery_code: Annotated[SixDigits, BeforeValidator(lambda text: "".join(text.split()))] = ""


router = create_page_router(PATH, StaffRole.OPERATIONS, StaffRole.SUPPORT)
PAGE = StaffPage(LocalizedText("Altın siparişleri", "Gold orders"), router)


@router.get("")
async def show_gold_orders(
    staff: SignedInStaff,
    reference: Annotated[str, Query(max_length=64)] = "",
    cursor: Id | None = None,
) -> Response:
    reference = reference.strip().upper()
    orders, next_cursor = await staff.services.run_in_transaction(
        fulfilment.list_orders, reference, PageRequest(cursor=cursor)
    )
    return staff.render_page(
        "gold_orders/list.html", orders=orders, next_cursor=next_cursor, reference=reference
    )


@router.get("/{id}")
async def show_gold_order(order_id: PathId, staff: SignedInStaff) -> Response:
    order = await staff.services.run_in_transaction(fulfilment.get_placed_order, order_id)
    recipient = await staff.services.run_in_transaction(Transaction.get_record, User, order.user_id)
    return staff.render_page("gold_orders/detail.html", order=order, recipient=recipient)


@router.post("/{id}")
async def advance_gold_order(order_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(AdvanceForm)
        await staff.services.run_in_transaction(
            fulfilment.advance_order, staff.user.id, order_id, form.status, form.delivery_code
        )
        return staff.redirect_to(f"{PATH}/{order_id}", ORDER_UPDATED)
    return await show_gold_order(order_id, staff)


@router.post("/{id}/cancel")
async def cancel_gold_order(order_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        reason = staff.parse_form(ReasonForm).reason
        await staff.services.run_in_transaction(
            fulfilment.cancel_open_order, staff.user.id, order_id, reason
        )
        return staff.redirect_to(f"{PATH}/{order_id}", ORDER_CANCELLED)
    return await show_gold_order(order_id, staff)
