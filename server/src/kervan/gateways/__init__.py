"""Adapters for the external services. docs/gateways/ has the HTTP contract of each."""

from dataclasses import dataclass

from kervan.gateways.billers import BillerGateway, HttpBillerGateway
from kervan.gateways.cards import CardGateway, HttpCardGateway
from kervan.gateways.http import HttpService
from kervan.gateways.movements import HttpMovementGateway, MovementGateway
from kervan.gateways.payments import HttpPaymentGateway, PaymentGateway
from kervan.gateways.pools import HttpPoolGateway, PoolGateway
from kervan.gateways.push import HttpPushGateway, PushGateway
from kervan.gateways.rates import HttpRateGateway, RateGateway
from kervan.gateways.sms import HttpSmsGateway, SmsGateway
from kervan.gateways.terminals import HttpTerminalGateway, TerminalGateway


@dataclass(frozen=True, slots=True)
class Gateways:
    sms: SmsGateway
    push: PushGateway
    payments: PaymentGateway
    movements: MovementGateway
    rates: RateGateway
    pools: PoolGateway
    cards: CardGateway
    terminals: TerminalGateway
    billers: BillerGateway


def create_http_gateways(
    sms: HttpService, push: HttpService, core: HttpService, billers: HttpService
) -> Gateways:
    return Gateways(
        sms=HttpSmsGateway(sms),
        push=HttpPushGateway(push),
        payments=HttpPaymentGateway(core),
        movements=HttpMovementGateway(core),
        rates=HttpRateGateway(core),
        pools=HttpPoolGateway(core),
        cards=HttpCardGateway(core),
        terminals=HttpTerminalGateway(core),
        billers=HttpBillerGateway(billers),
    )
