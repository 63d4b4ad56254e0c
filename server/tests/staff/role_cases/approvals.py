from tests.staff.role_cases import EVERYONE, WORKING

ROLE_CASES = {
    "GET /staff/approvals": EVERYONE,
    "GET /staff/approvals/{id}": EVERYONE,
    "POST /staff/approvals/{id}/approve": WORKING,
    "POST /staff/approvals/{id}/reject": WORKING,
    "POST /staff/approvals/{id}/withdraw": WORKING,
}
