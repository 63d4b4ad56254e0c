"""Reading, editing and repeating payment files, and the statement export."""

from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.bulk_payments import build_payroll, upload_file

ROW = {"name": "Şükrü Işık", "iban": OTHER_BANK_IBAN, "amount": "10.00"}


def prepare_edit(*path_values, **options):
    def prepare_request(scenario):
        draft = upload_file(scenario.maker, scenario.account, build_payroll(2)).json()
        return build_request(draft["id"], *path_values, **options)

    return prepare_request


CASES = [
    RouteCase(
        "POST /bulk-payments/layouts",
        access.ACCOUNT_BULK_PAYERS,
        lambda scenario: build_request(
            data={"accountId": scenario.account.id}, files={"file": ("a.csv", build_payroll(2))}
        ),
    ),
    RouteCase(
        "PUT /bulk-payments/{id}/rows/{number}", access.MAKER_CHANGES, prepare_edit(2, json=ROW)
    ),
    RouteCase("DELETE /bulk-payments/{id}/rows/{number}", access.MAKER_CHANGES, prepare_edit(2)),
    RouteCase(
        "PUT /bulk-payments/{id}/options",
        access.MAKER_CHANGES,
        prepare_edit(json={"isPayroll": True, "paymentDate": None}),
    ),
    RouteCase(
        "POST /bulk-payments/{id}/repeat",
        access.ACCOUNT_PAYERS,
        lambda scenario: build_request(scenario.bulk_payment["id"]),
    ),
    RouteCase(
        "GET /statement-export",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(params={"format": "csv", "accountId": scenario.account.id}),
    ),
]
