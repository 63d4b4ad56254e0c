from tests.staff.role_cases import AUDITOR, SUPPORT

ROLE_CASES = {
    "GET /staff/support-cases": SUPPORT | AUDITOR,
    "GET /staff/support-cases/{id}": SUPPORT | AUDITOR,
    "POST /staff/support-cases/{id}/reply": SUPPORT,
}
