from tests.staff.role_cases import AUDITOR, OPERATIONS

ROLE_CASES = {
    "GET /staff/parked": OPERATIONS | AUDITOR,
    "POST /staff/parked/retry-all": OPERATIONS,
    "POST /staff/parked/{id}/retry": OPERATIONS,
    "POST /staff/parked/{id}/discard": OPERATIONS,
    "POST /staff/parked/{id}/refund": OPERATIONS,
    "GET /staff/reconciliation": OPERATIONS | AUDITOR,
    "GET /staff/trial-balance": OPERATIONS | AUDITOR,
    "GET /staff/trial-balance/csv": OPERATIONS | AUDITOR,
    "GET /staff/rates": OPERATIONS | AUDITOR,
    "POST /staff/rates": OPERATIONS,
    "GET /staff/holidays": OPERATIONS | AUDITOR,
    "POST /staff/holidays": OPERATIONS,
    "POST /staff/holidays/{id}/remove": OPERATIONS,
}
