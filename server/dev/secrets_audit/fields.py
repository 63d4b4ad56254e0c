"""Which values are secret, and how they are recognised in a text."""

import re

from sqlalchemy import select

from dev.store import StandInStore, records

SECRET_FIELD_NAMES = {
    "cardLastSixDigits",
    "caseToken",
    "currentPassword",
    "idCardSerial",
    "newPassword",
    "otpCode",
    "password",
    "pin",
    "resetToken",
    "token",
}
NATIONAL_ID_FIELD_NAMES = {"nationalId", "identifier"}
JSON_STRING_FIELD = re.compile(r'"(\w+)": ?"([^"]+)"')
# Whole words are compared, so that digits inside an id or an amount are not taken for a code.
WORD = re.compile(r"[\w!-]+(?:[.,][0-9]+)*")


def list_sms_codes(store: StandInStore) -> list[str]:
    """One-time codes and temporary passwords."""
    statement = select(records.c.value).where(records.c.collection.startswith("sms/"))
    with store.engine.connect() as connection:
        return [sms["otpCode"] for sms in connection.scalars(statement) if sms["otpCode"]]
