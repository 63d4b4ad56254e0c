"""Matches a day's postings with the core service's list of movements, by reference."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from kervan.common.money import ZERO, Currency
from kervan.common.services import Services
from kervan.gateways.movements import MAX_SEARCH_REFERENCE_COUNT, Movement, MovementChannel
from kervan.reconciliation.ledger_movements import list_ledger_movements, search_ledger_movements


class DifferenceKind(StrEnum):
    MISSING_AT_CORE = "missing_at_core"
    MISSING_IN_LEDGER = "missing_in_ledger"
    AMOUNT_DIFFERS = "amount_differs"


@dataclass(slots=True)
class Comparison:
    """One reference's net amount on each side. None means that the side has no movement."""

    reference: str
    currency: Currency
    channel: MovementChannel
    ledger_amount: Decimal | None = None
    core_amount: Decimal | None = None

    @property
    def difference_kind(self) -> DifferenceKind | None:
        """Return None if the sides match. A reversed payment nets to zero and needs no movement."""
        if (self.ledger_amount or ZERO) == (self.core_amount or ZERO):
            return None
        if self.core_amount is None:
            return DifferenceKind.MISSING_AT_CORE
        if self.ledger_amount is None:
            return DifferenceKind.MISSING_IN_LEDGER
        return DifferenceKind.AMOUNT_DIFFERS


@dataclass(frozen=True, slots=True)
class Reconciliation:
    day: date
    # The number of references that either side has on `day`, by channel.
    reference_counts: Counter[MovementChannel]
    differences: list[Comparison]


def reconcile_day(services: Services, day: date) -> Reconciliation:
    """Compare `day` synchronously. Raises GatewayError if the core service does not respond."""
    comparisons = _compare_movements(
        services.run_in_transaction_sync(list_ledger_movements, day),
        services.gateways.movements.list_movements(day),
    )
    unmatched_references = sorted({item.reference for item in comparisons if item.difference_kind})
    return Reconciliation(
        day=day,
        reference_counts=Counter(item.channel for item in comparisons),
        differences=_find_differences_over_all_days(services, unmatched_references),
    )


def _find_differences_over_all_days(
    services: Services, references: Sequence[str]
) -> list[Comparison]:
    """Compare over all days, since the two sides can book one movement on different days."""
    differences = []
    for start in range(0, len(references), MAX_SEARCH_REFERENCE_COUNT):
        batch = references[start : start + MAX_SEARCH_REFERENCE_COUNT]
        comparisons = _compare_movements(
            services.run_in_transaction_sync(search_ledger_movements, batch),
            services.gateways.movements.search_movements(batch),
        )
        differences += [item for item in comparisons if item.difference_kind]
    return differences


def _compare_movements(
    ledger_movements: Iterable[Movement], core_movements: Iterable[Movement]
) -> list[Comparison]:
    comparisons: dict[tuple[str, str], Comparison] = {}

    def get_comparison(movement: Movement) -> Comparison:
        empty = Comparison(movement.reference, Currency(movement.currency), movement.channel)
        return comparisons.setdefault((movement.reference, movement.currency), empty)

    for movement in ledger_movements:
        comparison = get_comparison(movement)
        comparison.ledger_amount = (comparison.ledger_amount or ZERO) + movement.amount
    for movement in core_movements:
        comparison = get_comparison(movement)
        comparison.core_amount = (comparison.core_amount or ZERO) + movement.amount
    return [comparisons[key] for key in sorted(comparisons)]
