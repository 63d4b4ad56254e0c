from fastapi import APIRouter

from dev import onboarding
from dev.routes import DevAppServices
from kervan.common.identifiers import NationalId
from kervan.common.schemas import Name, Schema
from kervan.common.text import Language
from kervan.onboarding.models import OnboardingPurpose
from kervan.onboarding.schemas import ApplicantDetails, OnboardingStep

router = APIRouter()


class SampleCaseRequest(Schema):
    step: OnboardingStep
    name: Name = "Mert Aydın"
    language: Language = Language.TR
    purpose: OnboardingPurpose = OnboardingPurpose.NEW_CUSTOMER
    national_id: NationalId | None = None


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
    details.national_id = body.national_id or details.national_id
    case = onboarding.create_case(
        services, body.step, details, language=body.language, purpose=body.purpose
    )
    return SampleCaseResponse(id=case.id, case_token=case.token, **dict(details))
