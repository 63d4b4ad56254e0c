from datetime import datetime

from sqlalchemy.orm import Mapped

from kervan.common.database.models import Entity, JsonObject


class ShortfallCheck(Entity, kw_only=True):
    """The latest search for a user's shortfalls. `id` is the user's."""

    __tablename__ = "shortfall_checks"

    checked_at: Mapped[datetime]
    # By account id, the coming ISO dates whose shortfall the user was told of.
    announced_dates: Mapped[JsonObject]
