from tests.staff.role_cases import EVERYONE, WORKING

ROLE_CASES = {
    "GET /staff/customers": EVERYONE,
    "GET /staff/customers/new-company": EVERYONE,
    "POST /staff/customers/new-company": WORKING,
    "GET /staff/customers/admins/{id}": EVERYONE,
    "POST /staff/customers/admins/{id}/permissions/{account_id}": WORKING,
    "GET /staff/customers/{id}": EVERYONE,
    "POST /staff/customers/{id}/credit-cards": WORKING,
}
