from collections.abc import Iterator
from datetime import timedelta
from functools import partial

from dev.onboarding import create_case, generate_details
from dev.seed.context import SeedContext, SeedEvent
from kervan.onboarding.schemas import OnboardingStep

# The applicant's name, their step, and the hours since they applied.
CASES = [
    ("Burak Şahin", OnboardingStep.APPROVED, 50),
    ("Gizem Koç", OnboardingStep.REJECTED, 27),
    ("İrem Güneş", OnboardingStep.BOOKED, 2),
]


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    for name, step, age_hours in CASES:
        yield SeedEvent(
            context.end_time - timedelta(hours=age_hours),
            partial(create_case, context.services, step, generate_details(name)),
        )
