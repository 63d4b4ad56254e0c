from decimal import Decimal
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, ExactNumeric, TextColumn


class LocationKind(StrEnum):
    BRANCH = "branch"
    ATM = "atm"


class Location(Entity, kw_only=True):
    __tablename__ = "locations"

    # The bank's identifier. An import matches existing rows by it.
    code: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[LocationKind]
    name: Mapped[TextColumn]
    city: Mapped[str]
    address: Mapped[TextColumn]
    latitude: Mapped[Decimal] = mapped_column(ExactNumeric(9, 6))
    longitude: Mapped[Decimal] = mapped_column(ExactNumeric(9, 6))
    # `24/7`, or `09:00-17:00` for business days.
    hours: Mapped[str]
    accepts_deposit: Mapped[bool]
    is_active: Mapped[bool] = mapped_column(default=True)
