"""An HTTP client for the staff console."""

import re
from dataclasses import dataclass, field
from html import unescape
from http.cookies import SimpleCookie

from dev.staff import SECOND_STAFF_NAME, STAFF_NAME, build_staff_profile, create_staff_user
from kervan.common.crypto import hash_with_key
from kervan.ledger.models import Posting
from kervan.staff.console import LANGUAGE_COOKIE, SESSION_COOKIE
from kervan.staff.sessions import start_staff_session
from kervan.staff_approvals.models import StaffApproval, StaffApprovalStatus


@dataclass
class StaffClient:
    """Has its own cookies, so that several staff users can act at once. Follows no redirects."""

    bank: object
    user: object = None
    cookies: dict = field(default_factory=lambda: {LANGUAGE_COOKIE: "en"})

    @property
    def csrf_token(self):
        session_token = self.cookies.get(SESSION_COOKIE, "")
        return hash_with_key(self.bank.services.settings, "staff_csrf", session_token)

    def send_request(self, method, path, headers=None, **options):
        cookie_header = "; ".join(f"{name}={value}" for name, value in self.cookies.items())
        response = self.bank.internal_client.request(
            method,
            path,
            headers={"Cookie": cookie_header, **(headers or {})},
            follow_redirects=False,
            **options,
        )
        for header in response.headers.get_list("set-cookie"):
            self.cookies.update({name: item.value for name, item in SimpleCookie(header).items()})
        return response

    def get(self, path, /, **params):
        return self.send_request("GET", path, params=params or None)

    def post(self, path, /, **fields):
        return self.send_request("POST", path, data={"csrf_token": self.csrf_token, **fields})

    def follow_redirect(self, response):
        assert response.status_code == 303, get_page_text(response)
        return self.get(response.headers["location"])


def sign_in_staff(bank, *roles, name=STAFF_NAME):
    """Return an English-language client of a new staff user, with every role by default.

    It is signed in for 30 minutes.
    """
    user = create_staff_user(bank.services, build_staff_profile(roles, name))
    client = StaffClient(bank, user)
    client.cookies[SESSION_COOKIE] = bank.run_function(start_staff_session, user)
    return client


def get_pending_approval_path(bank):
    """Return the console path of the newest pending approval request."""
    approvals = bank.list_records(
        StaffApproval, StaffApproval.status == StaffApprovalStatus.PENDING
    )
    return f"/staff/approvals/{max(approval.id for approval in approvals)}"


def decide_as_second_employee(bank, action="approve", **fields):
    """Approve or reject the newest pending request as a new staff user. 303 means success."""
    second_employee = sign_in_staff(bank, name=SECOND_STAFF_NAME)
    return second_employee.post(f"{get_pending_approval_path(bank)}/{action}", **fields)


def correct_entry_of(bank, subject_id):
    """Reverse the only journal entry of `subject_id`, with a second employee's approval."""
    postings = bank.list_records(Posting, Posting.subject_id == subject_id)
    [entry_id] = {posting.entry_id for posting in postings}
    sign_in_staff(bank).post(f"/staff/entries/{entry_id}/correction", reason="Fraud")
    assert decide_as_second_employee(bank).status_code == 303


def get_page_text(response):
    return " ".join(unescape(re.sub("<[^>]+>", " ", response.text)).split())


def get_field_value(response, name):
    return unescape(re.search(f'name="{name}"[^>]* value="([^"]*)"', response.text)[1])
