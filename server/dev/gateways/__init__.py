from dev.gateways.billers import BillerStandIn
from dev.gateways.cards import CardStandIn
from dev.gateways.movements import MovementStandIn
from dev.gateways.payments import PaymentStandIn
from dev.gateways.pools import PoolStandIn
from dev.gateways.push import PushStandIn
from dev.gateways.rates import RateStandIn
from dev.gateways.sms import SmsStandIn
from dev.gateways.terminals import TerminalStandIn
from dev.store import StandInStore
from kervan.common.clock import Clock
from kervan.gateways import Gateways


def create_stand_in_gateways(store: StandInStore, clock: Clock) -> Gateways:
    return Gateways(
        sms=SmsStandIn(store, clock),
        push=PushStandIn(store, clock),
        payments=PaymentStandIn(store, clock),
        movements=MovementStandIn(store, clock),
        rates=RateStandIn(store, clock),
        pools=PoolStandIn(store, clock),
        cards=CardStandIn(store, clock),
        terminals=TerminalStandIn(store, clock),
        billers=BillerStandIn(store, clock),
    )
