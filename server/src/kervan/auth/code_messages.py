"""The SMS that carries a one-time code."""

import re
from datetime import datetime, timedelta

from sqlalchemy import bindparam, func, or_, select

from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.text import Language, LocalizedText
from kervan.gateways.sms_encoding import SEPTETS_PER_PART, count_septets

CODE_TEMPLATE = LocalizedText(
    tr="Kervan: {action} için onay kodunuz {code}.", en="Kervan: your code to {action} is {code}."
)
WARNING = LocalizedText(tr=" Bu kodu kimseyle paylaşmayın.", en=" Never share it.")
ELLIPSIS = ".."
MIN_SEGMENT_LENGTH = 8
NUMBER_WORD = re.compile(r"( ?\S*[0-9]\S*)")

SELECT_PHONE_CONFIRMATION_TIME = select(
    func.coalesce(User.phone_confirmed_at, User.created_at)
).where(
    User.id == bindparam("user_id"),
    or_(User.phone == bindparam("phone"), User.recovery_phone == bindparam("phone")),
)


def build_code_text(action: LocalizedText, code: str, language: Language) -> str:
    """Build a text that fits one SMS part: omit WARNING first, then truncate `action`."""
    action_text = action.get_text(language)
    template = CODE_TEMPLATE.get_text(language)
    text = template.format(action=action_text, code=code)
    if count_septets(text + WARNING.get_text(language)) <= SEPTETS_PER_PART:
        return text + WARNING.get_text(language)
    available_count = SEPTETS_PER_PART - count_septets(template.format(action="", code=code))
    return template.format(action=_shorten_action(action_text, available_count), code=code)


def get_sim_check_start(transaction: Transaction, owner_id: str, phone: str) -> datetime | None:
    """Return the time from which the SMS gateway checks `phone` for a SIM change.

    Return None, which skips the check, if `phone` is not a number of the user `owner_id`.
    """
    confirmed_at: datetime | None = transaction.execute(
        SELECT_PHONE_CONFIRMATION_TIME, user_id=owner_id, phone=phone
    ).scalar()
    earliest_start = transaction.now - timedelta(days=transaction.settings.sim_distrust_days)
    return confirmed_at and max(confirmed_at, earliest_start)


def _shorten_action(action: str, septet_count: int) -> str:
    """Truncate `action` to `septet_count`, keeping amounts intact where possible.

    It shortens the longest segment between two numbers, which is normally a name.
    """
    segments = NUMBER_WORD.split(action)
    while count_septets("".join(segments)) > septet_count:
        index = max(range(0, len(segments), 2), key=lambda index: len(segments[index]))
        if len(segments[index]) <= MIN_SEGMENT_LENGTH:
            segments = ["".join(segments)]
            index = 0
        segments[index] = segments[index].removesuffix(ELLIPSIS)[:-1] + ELLIPSIS
    return "".join(segments)
