"""Store the lowest and highest mid price of each rate sample's period."""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"

PERIOD_MINUTES = {"day": 15, "week": 120, "month": 360, "year": 1440}
# A stored period reached every price that any series recorded during it.
WIDEN_EXTREMES = sa.text(
    """
    UPDATE rate_samples sample JOIN (
        SELECT period.currency, period.period_start,
            MIN(ROUND((seen.buy + seen.sell) / 2, 6)) AS low,
            MAX(ROUND((seen.buy + seen.sell) / 2, 6)) AS high
        FROM rate_samples period JOIN rate_samples seen ON seen.currency = period.currency
            AND seen.quoted_at >= period.period_start
            AND seen.quoted_at < period.period_start + INTERVAL :minutes MINUTE
        WHERE period.chart_range = :chart_range
        GROUP BY period.currency, period.period_start
    ) extremes USING (currency, period_start)
    SET sample.low = extremes.low, sample.high = extremes.high
    WHERE sample.chart_range = :chart_range
    """
)


def upgrade() -> None:
    for name in ("low", "high"):
        column = sa.Column(name, sa.Numeric(20, 6), nullable=False, server_default="0")
        op.add_column("rate_samples", column)
    for chart_range, minutes in PERIOD_MINUTES.items():
        op.execute(WIDEN_EXTREMES.bindparams(chart_range=chart_range, minutes=minutes))
