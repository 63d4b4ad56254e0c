"""Collection, contracts, closure letters and an application's documents."""

from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support import financing


def prepare_closure_letter(scenario):
    loan = financing.create_loan(scenario.bank, scenario.company, amount="1000.00")
    financing.repay_loan(scenario.admin, loan, scenario.account, loan.term_months)
    return build_request(loan.id)


def prepare_attachment(scenario):
    return build_request(
        scenario.application.id,
        data={"kind": "invoice"},
        files={"file": ("fatura.pdf", financing.PDF_CONTENT)},
    )


def prepare_removal(scenario):
    documents = financing.attach_document(scenario.maker, scenario.application).json()["documents"]
    return build_request(scenario.application.id, documents[0]["id"])


CASES = [
    RouteCase("POST /financing/{id}/documents", access.COMPANY_APPLICANTS, prepare_attachment),
    RouteCase(
        "DELETE /financing/{id}/documents/{documentId}", access.COMPANY_APPLICANTS, prepare_removal
    ),
    RouteCase(
        "GET /financing/{id}/contract",
        access.COMPANY_READERS,
        lambda scenario: build_request(scenario.loan.contract_id),
    ),
    RouteCase(
        "PUT /loans/{id}/collection",
        access.COMPANY_SIGNATORIES,
        lambda scenario: build_request(scenario.loan.id, json={"accountId": None}),
    ),
    RouteCase("GET /loans/{id}/closure-letter", access.COMPANY_READERS, prepare_closure_letter),
]
