"""Sign-in, passwords, the profile, notifications and onboarding."""

import base64
import io
from itertools import count

from PIL import Image

from dev.factories import ID_CARD_SERIAL, PASSWORD
from dev.onboarding import generate_details
from kervan.auth.models import User
from kervan.common.text import LocalizedText
from kervan.notifications.sending import Notice, notify_users
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support import identity
from tests.support.onboarding import create_applicant

new_passwords = map(str, count(int(identity.NEW_PASSWORD)))


def create_png():
    output = io.BytesIO()
    Image.new("RGB", (64, 40), "teal").save(output, "PNG")
    return output.getvalue()


def prepare_login(scenario):
    identifier = scenario.bank.create_individual().user.national_id
    return build_request(json={"identifier": identifier, "password": PASSWORD})


def prepare_login_code(scenario):
    individual = scenario.bank.create_individual()
    return build_request(json=identity.request_login_proof(scenario.bank, individual))


def prepare_password_change(scenario):
    user = scenario.client.user
    scenario.bank.update_record(User, user, password_hash=user.password_hash)
    return build_request(json={"currentPassword": PASSWORD, "newPassword": next(new_passwords)})


def prepare_reset(scenario):
    return build_request(json={"identifier": scenario.bank.create_individual().user.national_id})


def prepare_reset_code(scenario):
    bank = scenario.bank
    user = bank.create_individual().user
    return build_request(
        json=bank.build_proof(identity.start_reset(bank, user.national_id), user.phone)
    )


def prepare_identity_answer(scenario):
    token = identity.request_reset_token(scenario.bank, scenario.bank.create_individual().user)
    return build_request(json={"resetToken": token, "idCardSerial": ID_CARD_SERIAL})


def prepare_reset_completion(scenario):
    token = identity.request_verified_token(scenario.bank, scenario.bank.create_individual().user)
    return build_request(json={"resetToken": token, "newPassword": identity.NEW_PASSWORD})


def prepare_photo_upload(_scenario):
    return build_request(files={"photo": ("photo.png", create_png())})


def prepare_photo(scenario):
    scenario.client.post("/profile/photo", files={"photo": ("photo.png", create_png())})
    return build_request()


def prepare_notification(scenario):
    bank, user = scenario.bank, scenario.maker.user
    text = LocalizedText(tr="Duyuru", en="Notice")
    bank.run_function(notify_users, [user.id], Notice(text, text))
    return build_request(bank.list_notifications(user)[0].id)


def prepare_device(_scenario):
    return build_request(json={"platform": "ios", "deviceToken": "device-token"})


def start_case(scenario, step):
    """Give the applicant's client the token of a new case at `step`."""
    applicant = create_applicant(scenario.bank, step)
    scenario.client.token = applicant.case.token
    return applicant


def build_case_preparer(step, prepare_request=lambda _: build_request()):
    def prepare_case_request(scenario):
        start_case(scenario, step)
        return prepare_request(scenario)

    return prepare_case_request


def prepare_id_image(_scenario):
    return build_request("front", json={"imageBase64": base64.b64encode(create_png()).decode()})


def prepare_details(_scenario):
    return build_request(json=generate_details().model_dump(mode="json"))


def prepare_phone_code(scenario):
    applicant = start_case(scenario, "phone")
    challenge = applicant.send_request("POST", "/phone/challenge")
    return build_request(json=scenario.bank.build_proof(challenge, applicant.case.details.phone))


def prepare_booking(scenario):
    slots = scenario.bank.client.get("/onboarding/availability").json()["slots"]
    return build_request(
        json={"startsAt": next(slot["startsAt"] for slot in slots if slot["isAvailable"])}
    )


CASES = [
    RouteCase("GET /health", access.PUBLIC),
    RouteCase("GET /ready", access.PUBLIC),
    RouteCase("GET /configuration", access.PUBLIC),
    RouteCase("POST /auth/login", access.PUBLIC, prepare_login),
    RouteCase("POST /auth/otp", access.PUBLIC, prepare_login_code),
    RouteCase("GET /auth/user", access.SIGNED_IN),
    RouteCase("GET /auth/sign-ins", access.SIGNED_IN),
    RouteCase("POST /auth/session/renew", access.SIGNED_IN),
    RouteCase("POST /auth/logout", access.SIGNED_IN, ends_session=True),
    RouteCase("POST /auth/password", access.SIGNED_IN, prepare_password_change),
    RouteCase("POST /auth/password/reset", access.PUBLIC, prepare_reset),
    RouteCase("POST /auth/password/reset/otp", access.PUBLIC, prepare_reset_code),
    RouteCase("POST /auth/password/reset/identity", access.PUBLIC, prepare_identity_answer),
    RouteCase("POST /auth/password/reset/completion", access.PUBLIC, prepare_reset_completion),
    RouteCase("PATCH /profile", access.SIGNED_IN, lambda _: build_request(json={"lang": "en"})),
    RouteCase("POST /profile/photo", access.SIGNED_IN, prepare_photo_upload),
    RouteCase("GET /profile/photo", access.SIGNED_IN, prepare_photo),
    RouteCase("DELETE /profile/photo", access.SIGNED_IN, prepare_photo),
    RouteCase("GET /notifications", access.SIGNED_IN),
    RouteCase("GET /notifications/unread", access.SIGNED_IN),
    RouteCase("POST /notifications/read", access.SIGNED_IN),
    RouteCase("POST /notifications/{id}/read", access.MAKER_READS, prepare_notification),
    RouteCase("PUT /notifications/device", access.SIGNED_IN, prepare_device),
    RouteCase("GET /onboarding/availability", access.PUBLIC),
    RouteCase(
        "POST /onboarding", access.PUBLIC, lambda _: build_request(json={"hasConsented": True})
    ),
    RouteCase("GET /onboarding/case", access.CASE_HOLDER, build_case_preparer("phone")),
    RouteCase("DELETE /onboarding/case", access.CASE_HOLDER, build_case_preparer("phone")),
    RouteCase(
        "PUT /onboarding/case/id-images/{side}",
        access.CASE_HOLDER,
        build_case_preparer("id_front", prepare_id_image),
    ),
    RouteCase(
        "PUT /onboarding/case/details",
        access.CASE_HOLDER,
        build_case_preparer("details", prepare_details),
    ),
    RouteCase(
        "POST /onboarding/case/phone/challenge", access.CASE_HOLDER, build_case_preparer("phone")
    ),
    RouteCase("POST /onboarding/case/phone", access.CASE_HOLDER, prepare_phone_code),
    RouteCase(
        "PUT /onboarding/case/device",
        access.CASE_HOLDER,
        build_case_preparer("id_front", prepare_device),
    ),
    RouteCase(
        "PUT /onboarding/case/booking",
        access.CASE_HOLDER,
        build_case_preparer("schedule", prepare_booking),
    ),
    RouteCase("DELETE /onboarding/case/booking", access.CASE_HOLDER, build_case_preparer("booked")),
    RouteCase("POST /onboarding/case/queue", access.CASE_HOLDER, build_case_preparer("schedule")),
    RouteCase(
        "POST /onboarding/case/call-link", access.CASE_HOLDER, build_case_preparer("call_ready")
    ),
]
