from tests.staff.role_cases import AUDITOR, ONBOARDING

ROLE_CASES = {
    "GET /staff/onboarding": ONBOARDING | AUDITOR,
    "POST /staff/onboarding/take": ONBOARDING,
    "GET /staff/onboarding/{id}": ONBOARDING | AUDITOR,
    "GET /staff/onboarding/{id}/id-images/{side}": ONBOARDING | AUDITOR,
    "POST /staff/onboarding/{id}/approve": ONBOARDING,
    "POST /staff/onboarding/{id}/recover": ONBOARDING,
    "POST /staff/onboarding/{id}/reject": ONBOARDING,
    "POST /staff/onboarding/{id}/release": ONBOARDING,
    "POST /staff/onboarding/{id}/temporary-password": ONBOARDING,
    "GET /staff/onboarding/{id}/call": ONBOARDING | AUDITOR,
    "GET /staff/onboarding/{id}/call/assets/{name}": ONBOARDING | AUDITOR,
    "POST /staff/onboarding/{id}/call/join": ONBOARDING,
    "POST /staff/onboarding/{id}/call/signal": ONBOARDING,
}
