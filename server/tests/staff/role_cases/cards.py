from tests.staff.role_cases import AUDITOR, CREDIT

ROLE_CASES = {
    "GET /staff/cards": CREDIT | AUDITOR,
    "GET /staff/cards/arrears": CREDIT | AUDITOR,
    "GET /staff/cards/new": CREDIT | AUDITOR,
    "POST /staff/cards/new": CREDIT,
    "GET /staff/cards/{id}": CREDIT | AUDITOR,
    "POST /staff/cards/{id}/approve": CREDIT,
    "POST /staff/cards/{id}/reject": CREDIT,
}
