"""How a route runs a function on the case whose token the request carries."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Header

from kervan.common.database.transaction import Transaction
from kervan.common.http.app import AppServices
from kervan.common.services import Services
from kervan.onboarding.cases import lock_case_by_token
from kervan.onboarding.models import OnboardingCase
from kervan.onboarding.responses import describe_case
from kervan.onboarding.schemas import OnboardingCaseResponse

P = ParamSpec("P")
ResultT = TypeVar("ResultT")
CaseFunction = Callable[Concatenate[Transaction, OnboardingCase, P], ResultT]


@dataclass(frozen=True, slots=True)
class Applicant:
    services: Services
    case_token: str

    async def run_action(
        self, function: CaseFunction[P, ResultT], /, *args: P.args, **kwargs: P.kwargs
    ) -> ResultT:
        def run_on_case(transaction: Transaction) -> ResultT:
            case = lock_case_by_token(transaction, self.case_token)
            return function(transaction, case, *args, **kwargs)

        return await self.services.run_in_transaction(run_on_case)

    async def change_case(
        self, function: CaseFunction[P, OnboardingCase], /, *args: P.args, **kwargs: P.kwargs
    ) -> OnboardingCaseResponse:
        """`run_action` for a function that returns the changed case."""

        def describe_change(
            transaction: Transaction, case: OnboardingCase
        ) -> OnboardingCaseResponse:
            return describe_case(transaction, function(transaction, case, *args, **kwargs))

        return await self.run_action(describe_change)


async def get_applicant(
    services: AppServices, case_token: Annotated[str, Header(alias="X-Case-Token", max_length=128)]
) -> Applicant:
    return Applicant(services, case_token)


CaseApplicant = Annotated[Applicant, Depends(get_applicant)]
