from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Protocol

from pydantic import Field

from kervan.gateways.http import GatewayMessage, HttpService


class PoolUnitValue(GatewayMessage):
    currency: str
    term_months: int
    unit_value: Decimal = Field(gt=0, decimal_places=6)


class PoolUnitValues(GatewayMessage):
    items: list[PoolUnitValue]


class PoolGateway(Protocol):
    def fetch_unit_values(self, day: date) -> list[PoolUnitValue]:
        """Return the unit values of `day`, net of the bank's share, or [] if unpublished."""


@dataclass(frozen=True, slots=True)
class HttpPoolGateway:
    service: HttpService

    def fetch_unit_values(self, day: date) -> list[PoolUnitValue]:
        return self.service.fetch_message(PoolUnitValues, "GET", f"/unit-values/{day}").items
