"""Errors that only the console shows. They add no error code for the app to translate."""

from kervan.common.errors import ApiError, ConflictError, ForbiddenError
from kervan.common.text import LocalizedText


class ConsoleError(ApiError):
    """An error with the localised `text` that the page shows."""

    def __init__(self, detail: str, text: LocalizedText) -> None:
        super().__init__(detail)
        self.text = text


class ActionConflictError(ConsoleError, ConflictError):
    """The record's current state does not allow the action."""


class ActionForbiddenError(ConsoleError, ForbiddenError):
    """This staff user may not take the action."""
