from datetime import date
from decimal import Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.errors import InsufficientFundsError
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.payment_controls.errors import NoEligibleApproverError
from kervan.rates.prices import get_price_decimal_places
from kervan.saving_orders.estimates import format_counterparty
from kervan.saving_orders.models import SavingOrder
from kervan.scheduled_transfers.notices import CAUSES as SCHEDULE_CAUSES
from kervan.scheduled_transfers.notices import NO_PERMISSION, UNKNOWN_CAUSE
from kervan.trading.errors import TradeTooSmallError
from kervan.trading.models import FxTrade

PURCHASE_TITLE = LocalizedText(tr="Düzenli alımınız yapıldı", en="Your regular purchase was made")
PURCHASE_BODY = LocalizedText(
    tr="{name}: {total} karşılığında {quantity} alındı.", en="{name}: {total} bought {quantity}."
)
GOAL_TITLE = LocalizedText(tr="Birikim hedefinize ulaştınız", en="You reached your saving goal")
GOAL_BODY = LocalizedText(
    tr="{name}: hedefiniz olan {goal} birikti. Talimat sona erdi.",
    en="{name}: you have saved your {goal}. The order has ended.",
)
MISSED_TITLE = LocalizedText(tr="Düzenli alımınız yapılmadı", en="A regular purchase was not made")
FAILED_BODY = LocalizedText(tr="{name}: {cause}", en="{name}: {cause}")
PRICE_BODY = LocalizedText(
    tr="{name}: fiyat {price} ile belirlediğiniz {max_price} sınırının üzerindeydi.",
    en="{name}: the price was {price}, above your highest price of {max_price}.",
)
OVERDUE_BODY = LocalizedText(
    tr="{name}: {date} tarihli alım üç günden fazla geciktiği için atlandı.",
    en="{name}: the purchase due on {date} was over three days late, so it was skipped.",
)
SEVERAL_OVERDUE_BODY = LocalizedText(
    tr="{name}: {date} tarihinden bu yana {count} alım üç günden fazla geciktiği için atlandı.",
    en="{name}: {count} purchases since {date} were over three days late, so they were skipped.",
)
CAUSES = {
    InsufficientFundsError.code: SCHEDULE_CAUSES[InsufficientFundsError.code],
    TradeTooSmallError.code: LocalizedText(
        tr="Tutar, alınabilecek en küçük miktara yetmiyor.",
        en="The amount no longer buys the smallest quantity.",
    ),
    NoEligibleApproverError.code: LocalizedText(
        tr="Alımı onaylayabilecek bir kullanıcı yok.", en="No user can approve the purchase."
    ),
    ForbiddenError.code: NO_PERMISSION,
    NotFoundError.code: NO_PERMISSION,
}


def notify_purchase_completed(transaction: Transaction, order: SavingOrder, trade: FxTrade) -> None:
    total = localize_money(trade.from_amount + trade.tax, Currency.TRY)
    quantity = localize_money(trade.to_amount, order.currency)
    _notify_users(transaction, order, PURCHASE_TITLE, PURCHASE_BODY, total=total, quantity=quantity)


def notify_goal_reached(transaction: Transaction, order: SavingOrder, goal: Decimal) -> None:
    goal_text = localize_money(goal, order.currency)
    _notify_users(transaction, order, GOAL_TITLE, GOAL_BODY, goal=goal_text)


def notify_run_failed(transaction: Transaction, order: SavingOrder, error_code: str) -> None:
    cause = CAUSES.get(error_code, UNKNOWN_CAUSE)
    _notify_users(transaction, order, MISSED_TITLE, FAILED_BODY, cause=cause)


def notify_price_too_high(
    transaction: Transaction, order: SavingOrder, price: Decimal, max_price: Decimal
) -> None:
    decimal_places = get_price_decimal_places(order.currency)
    _notify_users(
        transaction,
        order,
        MISSED_TITLE,
        PRICE_BODY,
        price=localize_money(price, Currency.TRY, decimal_places),
        max_price=localize_money(max_price, Currency.TRY, decimal_places),
    )


def notify_runs_overdue(
    transaction: Transaction, order: SavingOrder, first_date: date, run_count: int
) -> None:
    body = OVERDUE_BODY if run_count == 1 else SEVERAL_OVERDUE_BODY
    _notify_users(
        transaction, order, MISSED_TITLE, body, date=f"{first_date:%d.%m.%Y}", count=str(run_count)
    )


def _notify_users(
    transaction: Transaction,
    order: SavingOrder,
    title: LocalizedText,
    template: LocalizedText,
    **values: str | LocalizedText,
) -> None:
    body = template.fill_template(name=format_counterparty(order), **values)
    notice = Notice(title, body, NotificationTarget.SAVING_ORDER, order.id)
    notify_account_users(transaction, order.from_account_id, notice)
