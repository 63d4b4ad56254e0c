from tests.staff.role_cases import EVERYONE, WRITERS

ROLE_CASES = {
    "GET /staff/approvals": EVERYONE,
    "GET /staff/approvals/{id}": EVERYONE,
    "POST /staff/approvals/{id}/approve": WRITERS,
    "POST /staff/approvals/{id}/reject": WRITERS,
    "POST /staff/approvals/{id}/withdraw": WRITERS,
}
