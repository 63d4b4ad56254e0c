from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from functools import partial

from dev.factories import create_individual
from dev.onboarding import create_case, generate_details
from dev.seed.context import SeedContext, SeedEvent
from kervan.common.services import Services
from kervan.onboarding.models import OnboardingPurpose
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
    yield SeedEvent(
        context.end_time - timedelta(hours=1), partial(_book_recovery, context.services)
    )


def _book_recovery(services: Services) -> None:
    user = create_individual(services, Decimal("8400.00"), name="Hande Yücel").user
    details = generate_details(user.name).model_copy(update={"national_id": user.national_id})
    create_case(services, OnboardingStep.BOOKED, details, purpose=OnboardingPurpose.RECOVERY)
