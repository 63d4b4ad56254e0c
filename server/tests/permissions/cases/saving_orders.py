"""Standing orders that buy gold or currency."""

from kervan.common.money import Currency
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support.saving_orders import build_order_body, create_saving_order


def prepare_body(scenario):
    return build_request(json=build_order_body(scenario.company, Currency.USD))


def prepare_order(**options):
    def create_order(scenario):
        order = create_saving_order(scenario.maker, scenario.company, Currency.USD)
        return build_request(order["id"], **options)

    return create_order


CASES = [
    RouteCase("GET /saving-orders", access.SIGNED_IN),
    RouteCase("GET /saving-orders/ended", access.SIGNED_IN),
    RouteCase("POST /saving-orders/preview", access.ACCOUNT_PAYERS, prepare_body),
    RouteCase("POST /saving-orders", access.ACCOUNT_PAYERS, prepare_body),
    RouteCase("GET /saving-orders/{id}", access.ACCOUNT_READERS, prepare_order()),
    RouteCase(
        "PUT /saving-orders/{id}", access.MAKER_CANCELS, prepare_order(json={"amount": "500.00"})
    ),
    RouteCase(
        "POST /saving-orders/{id}/skip",
        access.MAKER_OR_APPROVERS,
        prepare_order(json={"dueDate": "2027-02-03"}),
    ),
    RouteCase("POST /saving-orders/{id}/cancel", access.MAKER_OR_APPROVERS, prepare_order()),
]
