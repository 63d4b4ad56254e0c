from fastapi import APIRouter

from dev import onboarding
from dev.routes import DevAppServices
from kervan.common.schemas import Name, Schema
from kervan.common.text import Language
from kervan.onboarding.schemas import ApplicantDetails, OnboardingStep

router = APIRouter()


class SampleCaseRequest(Schema):
    step: OnboardingStep
    name: Name = "Mert Aydın"
    language: Language = Language.TR


class SampleCaseResponse(ApplicantDetails):
    id: str
    case_token: str


@router.post("/applicants")
def generate_applicant() -> ApplicantDetails:
    """Return the details of a person who is not a customer. Nothing is stored."""
    return onboarding.generate_details()


@router.post("/onboarding-cases")
def create_onboarding_case(body: SampleCaseRequest, services: DevAppServices) -> SampleCaseResponse:
    details = onboarding.generate_details(body.name)
    case = onboarding.create_case(services, body.step, details, language=body.language)
    return SampleCaseResponse(id=case.id, case_token=case.token, **dict(details))
