from tests.staff.role_cases import AUDITOR, CREDIT

ROLE_CASES = {
    "GET /staff/financing": CREDIT | AUDITOR,
    "GET /staff/financing/arrears": CREDIT | AUDITOR,
    "GET /staff/financing/documents/{id}": CREDIT | AUDITOR,
    "POST /staff/financing/{id}/request-document": CREDIT,
    "GET /staff/financing/{id}": CREDIT | AUDITOR,
    "POST /staff/financing/{id}/review": CREDIT,
    "POST /staff/financing/{id}/approve": CREDIT,
    "POST /staff/financing/{id}/reject": CREDIT,
}
