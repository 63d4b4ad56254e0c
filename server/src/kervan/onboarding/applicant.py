"""The route dependency that runs a function on the case identified by `X-Case-Token`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Header

from kervan.common.database.transaction import Transaction
from kervan.common.http.app import AppServices
from kervan.common.services import Services
from kervan.onboarding.cases import lock_case_by_token
from kervan.onboarding.models import OnboardingCase
from kervan.onboarding.responses import build_onboarding_response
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
        """Run `function`, which returns the changed case, and build that case's response."""

        def change_and_build_response(
            transaction: Transaction, case: OnboardingCase
        ) -> OnboardingCaseResponse:
            return build_onboarding_response(
                transaction, function(transaction, case, *args, **kwargs)
            )

        return await self.run_action(change_and_build_response)


async def get_applicant(
    services: AppServices, case_token: Annotated[str, Header(alias="X-Case-Token", max_length=128)]
) -> Applicant:
    return Applicant(services, case_token)


CaseApplicant = Annotated[Applicant, Depends(get_applicant)]
