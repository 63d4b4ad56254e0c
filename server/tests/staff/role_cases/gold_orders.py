from tests.staff.role_cases import AUDITOR, OPERATIONS, SUPPORT

ROLE_CASES = {
    "GET /staff/gold-orders": OPERATIONS | SUPPORT | AUDITOR,
    "GET /staff/gold-orders/{id}": OPERATIONS | SUPPORT | AUDITOR,
    "POST /staff/gold-orders/{id}": OPERATIONS | SUPPORT,
    "POST /staff/gold-orders/{id}/cancel": OPERATIONS | SUPPORT,
}
