"""The active phone, and changes of contact details."""

from dev.factories import generate_phone
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support import profiles
from tests.support.devices import Phone, activate_phone, prepare_activation


def build_json_request(prepare_body):
    return lambda scenario: build_request(json=prepare_body(scenario.client))


def prepare_phone_removal(scenario):
    return build_request(activate_phone(scenario.maker).id)


CASES = [
    RouteCase("GET /devices", access.SIGNED_IN),
    RouteCase(
        "POST /devices/challenge",
        access.SIGNED_IN,
        lambda _: build_request(json=Phone().registration),
    ),
    RouteCase(
        "POST /devices",
        access.SIGNED_IN,
        build_json_request(lambda client: prepare_activation(client, Phone())),
        ends_session=True,
    ),
    RouteCase("DELETE /devices/{id}", access.MAKER_READS, prepare_phone_removal),
    RouteCase("GET /profile/contact", access.OPENING_ROLES),
    RouteCase(
        "POST /profile/contact/challenge",
        access.OPENING_ROLES,
        lambda _: build_request(json=profiles.CONTACT_DETAILS),
    ),
    RouteCase(
        "PUT /profile/contact",
        access.OPENING_ROLES,
        build_json_request(profiles.prepare_contact_change),
    ),
    RouteCase(
        "POST /profile/phone/challenge",
        access.INDIVIDUALS,
        lambda _: build_request(json={"phone": generate_phone()}),
    ),
    RouteCase(
        "POST /profile/phone/verification",
        access.INDIVIDUALS,
        build_json_request(profiles.prepare_new_phone_code),
    ),
    RouteCase(
        "PUT /profile/phone",
        access.INDIVIDUALS,
        build_json_request(profiles.prepare_phone_change),
        ends_session=True,
    ),
    RouteCase("POST /profile/access/closure", access.SIGNED_IN, ends_session=True),
]
