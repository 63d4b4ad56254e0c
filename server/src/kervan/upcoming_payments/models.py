from datetime import datetime

from sqlalchemy.orm import Mapped

from kervan.common.database.models import Entity, JsonObject


class ShortfallCheck(Entity, kw_only=True):
    """The latest shortfall check of a user. `id` is the user's id."""

    __tablename__ = "shortfall_checks"

    checked_at: Mapped[datetime]
    # Maps an account id to the future ISO dates for which a shortfall notification was sent.
    announced_dates: Mapped[JsonObject]
