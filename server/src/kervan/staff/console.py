"""The request context of a console route: language, form, CSRF token and staff user."""

import hmac
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Annotated, Any, Concatenate, ParamSpec, TypeVar
from urllib.parse import quote, unquote

from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, ValidationError

from kervan.common.crypto import generate_token, hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, ForbiddenError, InvalidRequestError, NotFoundError
from kervan.common.services import Services
from kervan.common.text import Language, LocalizedText
from kervan.staff import texts
from kervan.staff.approvals.kinds import ApprovalKind
from kervan.staff.forms import FormState
from kervan.staff.models import StaffUser
from kervan.staff.page import StaffPage
from kervan.staff.policy import ROLE_NAMES, can_change, can_read
from kervan.staff.sessions import renew_staff_session
from kervan.staff.templating import get_environment
from kervan.staff_approvals.models import StaffApproval

P = ParamSpec("P")
ResultT = TypeVar("ResultT")
FormT = TypeVar("FormT", bound=BaseModel)

ROOT_PATH = "/staff"
CUSTOMERS_PATH = f"{ROOT_PATH}/customers"
APPROVALS_PATH = f"{ROOT_PATH}/approvals"
SESSION_COOKIE = "staff_session"
LANGUAGE_COOKIE = "staff_language"
NOTICE_COOKIE = "staff_notice"
CSRF_FIELD = "csrf_token"
CSRF_HEADER = "x-csrf-token"
MAX_FIELD_COUNT = 200


def set_cookie(response: Response, name: str, value: str, max_age: int | None = None) -> None:
    response.set_cookie(
        name, value, max_age, path=ROOT_PATH, secure=True, httponly=True, samesite="strict"
    )


class ConsoleRequest:
    """A request from a browser that may not be signed in."""

    def __init__(self, request: Request) -> None:
        self.request = request
        self.services: Services = request.app.state.services
        is_english = request.cookies.get(LANGUAGE_COOKIE) == Language.EN
        self.language = Language.EN if is_english else Language.TR
        # Before sign-in the cookie is a random value whose only use is to bind the CSRF token.
        self.session_token = request.cookies.get(SESSION_COOKIE) or generate_token()
        self.csrf_token = hash_with_key(self.services.settings, "staff_csrf", self.session_token)
        self.form = FormState()

    async def read_form(self) -> None:
        """Read the form and verify its CSRF token, unless the method is GET."""
        if self.request.method == "GET":
            return
        data = await self.request.form(max_files=0, max_fields=MAX_FIELD_COUNT)
        values = {name: value for name, value in data.items() if isinstance(value, str)}
        token = values.pop(CSRF_FIELD, None) or self.request.headers.get(CSRF_HEADER, "")
        if not hmac.compare_digest(token.encode(), self.csrf_token.encode()):
            raise ForbiddenError(f"{CSRF_FIELD} is missing or belongs to another session")
        self.form = FormState(self.request.url.path, values)

    def parse_form(self, form_type: type[FormT]) -> FormT:
        """Validate the form. A blank field counts as missing."""
        values = {name: value for name, value in self.form.values.items() if value.strip()}
        try:
            return form_type.model_validate(values, by_alias=False, by_name=True)
        except ValidationError as error:
            for item in error.errors():
                name = ".".join(map(str, item["loc"]))
                invalid_text = texts.INVALID_FIELD_TEXTS.get(name, texts.INVALID_FIELD)
                is_missing = item["type"] == "missing"
                self.form.field_errors[name] = texts.REQUIRED_FIELD if is_missing else invalid_text
            raise InvalidRequestError(f"the form does not match {form_type.__name__}") from error

    @contextmanager
    def capture_errors(self, error_texts: Mapping[str, LocalizedText] = {}) -> Iterator[None]:
        """Suppress an ApiError and store it in `form`, so that the caller can render it.

        NotFoundError is re-raised.
        """
        try:
            yield
        except NotFoundError:
            raise
        except ApiError as error:
            text = texts.get_error_text(error, error_texts)
            self.form.error = texts.INVALID_FORM if self.form.field_errors else text
            self.form.status = error.status

    def render_page(self, template_name: str, **context: object) -> Response:
        notice = unquote(self.request.cookies.get(NOTICE_COOKIE, ""))
        html = (
            get_environment(self.language)
            .get_template(template_name)
            .render(
                path=self.request.url.path,
                csrf_token=self.csrf_token,
                submitted_form=self.form,
                empty_form=FormState(),
                notice=notice,
                **context,
            )
        )
        response = HTMLResponse(html, self.form.status)
        if SESSION_COOKIE not in self.request.cookies:
            set_cookie(response, SESSION_COOKIE, self.session_token)
        if notice:
            set_cookie(response, NOTICE_COOKIE, "", max_age=0)
        return response

    def redirect_to(self, path: str, notice: LocalizedText | None = None) -> Response:
        """Return a 303 redirect to `path`. The next page shows `notice` once."""
        response = RedirectResponse(path, 303)
        if notice is not None:
            set_cookie(response, NOTICE_COOKIE, quote(notice.get_text(self.language)))
        return response


class StaffRequest(ConsoleRequest):
    user: StaffUser
    # Maps a page's path to the count that its menu entry shows.
    pending_counts: dict[str, int]

    def load_session(self, transaction: Transaction) -> None:
        self.user = renew_staff_session(transaction, self.session_token)
        kinds = self.get_approval_kinds().values()
        kind_names = [kind.name for kind in kinds if can_change(self.user, [kind.role])]
        self.pending_counts = {
            page.path: page.count_pending(transaction, self.user, kind_names)
            for page in self.list_pages()
            if page.count_pending
        }

    def list_pages(self) -> list[StaffPage]:
        pages: list[StaffPage] = self.request.app.state.staff_pages
        return [page for page in pages if can_read(self.user, page.router.roles)]

    def get_approval_kinds(self) -> dict[str, ApprovalKind[Any]]:
        return {kind.name: kind for kind in self.request.app.state.approval_kinds}

    def redirect_to_approval(self, approval: StaffApproval) -> Response:
        return self.redirect_to(f"{APPROVALS_PATH}/{approval.id}", texts.APPROVAL_REQUESTED)

    async def run_action(
        self,
        function: Callable[Concatenate[Transaction, StaffUser, P], ResultT],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> ResultT:
        return await self.services.run_in_transaction(function, self.user, *args, **kwargs)

    def render_page(self, template_name: str, **context: object) -> Response:
        return super().render_page(
            template_name,
            staff_user=self.user,
            role_names=ROLE_NAMES,
            has_role=lambda *roles: can_change(self.user, roles),
            can_read=lambda *roles: can_read(self.user, roles),
            pending_counts=self.pending_counts,
            menu_items=self.list_pages(),
            **context,
        )


async def read_console_request(request: Request) -> ConsoleRequest:
    console = ConsoleRequest(request)
    await console.read_form()
    return console


async def read_staff_request(request: Request) -> StaffRequest:
    staff = StaffRequest(request)
    await staff.services.run_in_transaction(staff.load_session)
    await staff.read_form()
    return staff


AnonymousRequest = Annotated[ConsoleRequest, Depends(read_console_request)]
SignedInStaff = Annotated[StaffRequest, Depends(read_staff_request)]
