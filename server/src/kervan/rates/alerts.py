"""Rate alerts, which notify a user once when the mid price reaches their target."""

from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal

from sqlalchemy import ColumnElement, and_, bindparam, delete, or_, select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency, localize_money, round_amount
from kervan.common.schemas import Page
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, build_notification
from kervan.rates.current import get_current_rates
from kervan.rates.errors import RateAlertLimitError, RateAlertReachedError, RatesUnavailableError
from kervan.rates.models import RateAlert, RateAlertDirection
from kervan.rates.prices import calculate_mid, round_price
from kervan.rates.schemas import RateAlertRequest, RateAlertResponse

BATCH_SIZE = 200
TITLE = LocalizedText(tr="Kur alarmı", en="Rate alert")
BODIES = {
    RateAlertDirection.ABOVE: LocalizedText(
        tr="{name} hedefinize yükseldi: {target}. Güncel kur {price}.",
        en="{name} rose to your target of {target}, and is now {price}.",
    ),
    RateAlertDirection.BELOW: LocalizedText(
        tr="{name} hedefinize düştü: {target}. Güncel kur {price}.",
        en="{name} fell to your target of {target}, and is now {price}.",
    ),
}
CURRENCY_NAMES = {
    Currency.USD: LocalizedText(tr="Dolar", en="The dollar"),
    Currency.EUR: LocalizedText(tr="Avro", en="The euro"),
    Currency.XAU: LocalizedText(tr="Gram altın", en="Gold"),
    Currency.XAG: LocalizedText(tr="Gram gümüş", en="Silver"),
}

SELECT_USER_ALERTS = (
    select(RateAlert).where(RateAlert.user_id == bindparam("user_id")).order_by(RateAlert.id.desc())
)
DELETE_ALERTS = delete(RateAlert).where(RateAlert.id.in_(bindparam("alert_ids", expanding=True)))


def list_alerts(transaction: Transaction, actor: Actor) -> Page[RateAlertResponse]:
    alerts = transaction.fetch_all(SELECT_USER_ALERTS, user_id=actor.user_id)
    return Page[RateAlertResponse](items=[_build_alert_response(item) for item in alerts])


def create_alert(
    transaction: Transaction, actor: Actor, request: RateAlertRequest
) -> RateAlertResponse:
    # The lock stops parallel requests from exceeding `max_rate_alert_count` or creating duplicates.
    transaction.get_record(User, actor.user_id, lock=True)
    alerts = transaction.fetch_all(SELECT_USER_ALERTS, user_id=actor.user_id)
    requested_values = (request.currency, request.direction, request.price)
    for alert in alerts:
        if (alert.currency, alert.direction, alert.price) == requested_values:
            return _build_alert_response(alert)
    if len(alerts) >= transaction.settings.max_rate_alert_count:
        raise RateAlertLimitError(f"user_id={actor.user_id} has alert_count={len(alerts)}")
    _require_unreached_price(transaction, request)
    alert = RateAlert(user_id=actor.user_id, created_at=transaction.now, **dict(request))
    return _build_alert_response(transaction.insert_record(alert))


def delete_alert(transaction: Transaction, actor: Actor, alert_id: str) -> None:
    if transaction.get_record(RateAlert, alert_id).user_id != actor.user_id:
        raise NotFoundError("RateAlert", alert_id)
    transaction.execute(DELETE_ALERTS, alert_ids=[alert_id])


def send_due_alerts(transaction: Transaction) -> int:
    """Notify and delete one batch of alerts whose price is reached, and return its size."""
    mids = {
        currency: calculate_mid(rate.buy, rate.sell, rate.currency)
        for currency, rate in get_current_rates(transaction).items()
    }
    if not mids:
        return 0
    alerts = transaction.fetch_all(
        select(RateAlert)
        .where(or_(*(_build_reached_condition(currency, mid) for currency, mid in mids.items())))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notifications = []
    for alert in alerts:
        body = BODIES[alert.direction].fill_template(
            name=CURRENCY_NAMES[alert.currency],
            target=_localize_price(_round_target(alert)),
            price=_localize_price(mids[alert.currency]),
        )
        notice = Notice(TITLE, body, NotificationTarget.RATE, alert.currency)
        notifications.append(build_notification(transaction, alert.user_id, notice))
    if alerts:
        transaction.insert_records(notifications)
        transaction.execute(DELETE_ALERTS, alert_ids=[alert.id for alert in alerts])
    return len(alerts)


def _build_alert_response(alert: RateAlert) -> RateAlertResponse:
    response = RateAlertResponse.model_validate(alert)
    response.price = _round_target(alert)
    return response


def _round_target(alert: RateAlert) -> Decimal:
    """Return the first mid price that reaches `alert.price`, which can have more decimals."""
    is_above = alert.direction is RateAlertDirection.ABOVE
    return round_price(alert.price, alert.currency, ROUND_CEILING if is_above else ROUND_FLOOR)


def _localize_price(price: Decimal) -> LocalizedText:
    decimal_places = 2 if round_amount(price) == price else 4
    return localize_money(price, Currency.TRY, decimal_places)


def _build_reached_condition(currency: Currency, mid: Decimal) -> ColumnElement[bool]:
    return and_(
        RateAlert.currency == currency,
        or_(
            and_(RateAlert.direction == RateAlertDirection.ABOVE, RateAlert.price <= mid),
            and_(RateAlert.direction == RateAlertDirection.BELOW, RateAlert.price >= mid),
        ),
    )


def _require_unreached_price(transaction: Transaction, request: RateAlertRequest) -> None:
    rate = get_current_rates(transaction).get(request.currency)
    if rate is None:
        raise RatesUnavailableError(f"currency={request.currency} has no rate")
    mid = calculate_mid(rate.buy, rate.sell, rate.currency)
    is_above = request.direction is RateAlertDirection.ABOVE
    if request.price <= mid if is_above else request.price >= mid:
        raise RateAlertReachedError(f"mid={mid} has reached price={request.price}", field="price")
