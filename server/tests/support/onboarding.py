"""An applicant, who holds a case token instead of a session."""

from dataclasses import dataclass

from dev.onboarding import create_case
from kervan.onboarding.models import OnboardingPurpose
from kervan.onboarding.schemas import OnboardingStep


@dataclass
class ApplicantClient:
    bank: object
    case: object

    @property
    def console_path(self):
        return f"/staff/onboarding/{self.case.id}"

    def send_request(self, method, path="", json=None):
        headers = {"X-Case-Token": self.case.token}
        return self.bank.client.request(
            method, f"/onboarding/case{path}", headers=headers, json=json
        )

    def get_case(self):
        return self.send_request("GET").json()

    def verify_phone(self):
        challenge = self.send_request("POST", "/phone/challenge")
        proof = self.bank.build_proof(challenge, self.case.details.phone)
        return self.send_request("POST", "/phone", proof)

    def list_sms(self):
        return self.bank.list_sms(self.case.details.phone)


def create_applicant(bank, step, details=None, staff=None, purpose="new_customer"):
    """Create a case at `step`. `staff` is its agent, for the steps that have one."""
    agent_id = staff and staff.user.id
    return ApplicantClient(
        bank,
        create_case(
            bank.services,
            OnboardingStep(step),
            details,
            agent_id,
            purpose=OnboardingPurpose(purpose),
        ),
    )


def override_settings(monkeypatch, bank, **values):
    monkeypatch.setattr(bank.services, "settings", bank.services.settings.model_copy(update=values))
