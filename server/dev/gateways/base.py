from dataclasses import dataclass

from dev.store import StandInStore
from kervan.common.clock import Clock


@dataclass(slots=True)
class StandIn:
    store: StandInStore
    clock: Clock
