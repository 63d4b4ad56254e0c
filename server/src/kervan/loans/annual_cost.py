"""The annual cost rate that an offer must state. No I/O."""

from collections.abc import Sequence
from decimal import Decimal

RATE_QUANTUM = Decimal("0.000001")
TOLERANCE = Decimal("1e-12")


def calculate_annual_cost_rate(
    net_principal: Decimal, installments: Sequence[Decimal], estimated_monthly_rate: Decimal
) -> Decimal:
    """Returns (1 + m)^12 − 1, where m is the monthly internal rate of return of `installments`.

    Newton's method finds the discount factor 1 ÷ (1 + m). The present value is convex in it, so
    any positive start converges.
    """
    factor = 1 / (1 + estimated_monthly_rate)
    step = Decimal(1)
    while abs(step) > TOLERANCE:
        value = slope = Decimal(0)
        # Horner's rule gives the polynomial and its derivative together.
        for coefficient in [*reversed(installments), -net_principal]:
            slope = slope * factor + value
            value = value * factor + coefficient
        step = value / slope
        # The installments sum to at least `net_principal`, so the root is at most 1.
        factor = min(factor - step, Decimal(1))
    return (factor**-12 - 1).quantize(RATE_QUANTUM)
