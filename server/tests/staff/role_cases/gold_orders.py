from tests.staff.role_cases import AUDITOR, OPERATIONS

ROLE_CASES = {
    "GET /staff/gold-orders": OPERATIONS | AUDITOR,
    "GET /staff/gold-orders/{id}": OPERATIONS | AUDITOR,
    "POST /staff/gold-orders/{id}": OPERATIONS,
}
