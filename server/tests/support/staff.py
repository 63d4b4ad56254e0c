"""A browser on the staff console."""

import re
from dataclasses import dataclass, field
from html import unescape
from http.cookies import SimpleCookie

from dev.staff import create_staff_user
from kervan.common.crypto import hash_with_key
from kervan.staff.console import LANGUAGE_COOKIE, SESSION_COOKIE
from kervan.staff.sessions import start_staff_session


@dataclass
class StaffClient:
    """Keeps its own cookies, so that several staff users can act at once. Follows no redirect."""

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


def sign_in_staff(bank):
    """Return an English-language client of a new staff user. It is signed in for 30 minutes."""
    user = create_staff_user(bank.services)
    client = StaffClient(bank, user)
    client.cookies[SESSION_COOKIE] = bank.run_function(start_staff_session, user)
    return client


def get_page_text(response):
    return " ".join(unescape(re.sub("<[^>]+>", " ", response.text)).split())


def get_field_value(response, name):
    return unescape(re.search(f'name="{name}"[^>]* value="([^"]*)"', response.text)[1])
