from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, time
from functools import partial
from typing import Concatenate, ParamSpec

from dateutil.rrule import MONTHLY, rrule

from dev.factories import Company, Individual
from dev.services import DevServices
from kervan.common.calendar import ISTANBUL, get_local_date
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction

P = ParamSpec("P")


@dataclass(frozen=True, slots=True)
class SeedEvent:
    time: datetime
    action: Callable[[], object]


@dataclass(frozen=True, slots=True)
class SeedContext:
    services: DevServices
    individual: Individual
    relative: Individual
    company: Company
    logins: JsonObject
    start_time: datetime
    end_time: datetime

    def create_event(
        self,
        event_time: datetime,
        function: Callable[Concatenate[Transaction, P], object],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> SeedEvent:
        """Returns an event that runs `function` in a transaction at `event_time`."""
        run = self.services.run_in_transaction_sync
        return SeedEvent(event_time, partial(run, function, *args, **kwargs))

    def list_monthly_times(self, day: int, hour: int, minute: int = 0) -> Iterator[datetime]:
        """Yields `day` at `hour`:`minute`, Istanbul time, for each month of the seeded period."""
        first = datetime.combine(get_local_date(self.start_time), time(hour, minute), ISTANBUL)
        for moment in rrule(MONTHLY, dtstart=first, until=self.end_time, bymonthday=day):
            if moment > self.start_time:
                yield moment.astimezone(UTC)
