"""The callers of the permission table, and the status that each gets from a kind of route."""

from enum import StrEnum


class Caller(StrEnum):
    ANONYMOUS = "anonymous"
    OTHER_CUSTOMER = "other_customer"
    # The admin of another company.
    OTHER_COMPANY = "other_company"
    VIEWER = "viewer"
    MAKER = "maker"
    # May approve on the company's accounts, but not initiate.
    APPROVER = "approver"
    ADMIN = "admin"
    # An admin of the company who has no Permission on any account.
    UNGRANTED_ADMIN = "ungranted_admin"
    # Holds an onboarding case token and no session.
    APPLICANT = "applicant"


OUTSIDERS = (Caller.ANONYMOUS, Caller.OTHER_CUSTOMER, Caller.OTHER_COMPANY)
# OK represents both 200 and 204.
OK = 200


def build_row(*statuses):
    columns = [caller for caller in Caller if caller is not Caller.APPLICANT]
    return dict(zip(columns, statuses, strict=True))


# Routes whose request identifies no record.
PUBLIC = build_row(OK, OK, OK, OK, OK, OK, OK, OK)
SIGNED_IN = build_row(401, OK, OK, OK, OK, OK, OK, OK)
PAYING_ROLES = build_row(401, OK, OK, 403, OK, OK, OK, OK)
APPLYING_ROLES = build_row(401, OK, OK, 403, OK, 403, OK, OK)
APPROVING_ROLES = build_row(401, 403, OK, 403, 403, OK, OK, OK)
OPENING_ROLES = build_row(401, OK, OK, 403, 403, 403, OK, OK)
ADMIN_ROLE = build_row(401, 403, OK, 403, 403, 403, OK, OK)
INDIVIDUALS = build_row(401, OK, 403, 403, 403, 403, 403, 403)
# Routes for a record that belongs to the company as a whole.
COMPANY_READERS = build_row(401, 404, 404, OK, OK, OK, OK, OK)
COMPANY_PAYERS = build_row(401, 404, 404, 403, OK, OK, OK, OK)
COMPANY_APPLICANTS = build_row(401, 404, 404, 403, OK, 403, OK, OK)
COMPANY_SIGNATORIES = build_row(401, 404, 404, 403, 403, 403, OK, OK)
COMPANY_ADMINS = build_row(401, 403, 404, 403, 403, 403, OK, OK)
# Routes for one of the company's accounts, or for a record of that account.
ACCOUNT_READERS = build_row(401, 404, 404, OK, OK, OK, OK, 404)
ACCOUNT_PAYERS = build_row(401, 404, 404, 403, OK, 403, OK, 404)
ACCOUNT_BULK_PAYERS = build_row(401, 403, 404, 403, OK, 403, OK, 404)
ACCOUNT_APPROVERS = build_row(401, 403, 404, 403, 403, OK, OK, 404)
ACCOUNT_MANAGERS = build_row(401, 404, 404, 403, 403, 403, OK, 404)
ACCOUNT_GRANTORS = build_row(401, 403, 404, 403, 403, 403, OK, 404)
# Routes for a record that the maker created.
MAKER_READS = build_row(401, 404, 404, 404, OK, 404, 404, 404)
MAKER_CHANGES = build_row(401, 404, 404, 403, OK, 404, 404, 404)
MAKER_CANCELS = build_row(401, 404, 404, 403, OK, 403, 403, 404)
MAKER_OR_ADMIN = build_row(401, 404, 404, 403, OK, 403, OK, 404)
MAKER_OR_APPROVERS = build_row(401, 404, 404, 403, OK, OK, OK, 404)
# Routes that identify an onboarding case by its token.
CASE_HOLDER = build_row(404, 404, 404, 404, 404, 404, 404, 404) | {Caller.APPLICANT: OK}
# fmt: on
