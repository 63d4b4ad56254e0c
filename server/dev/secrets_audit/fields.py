"""Defines the secret JSON fields and the pattern that finds their values in text."""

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


def list_sms_codes(store: StandInStore) -> list[str]:
    """Returns the one-time codes and temporary passwords of all sent SMS messages."""
    statement = select(records.c.value).where(records.c.collection.startswith("sms/"))
    with store.engine.connect() as connection:
        return [sms["otpCode"] for sms in connection.scalars(statement) if sms["otpCode"]]
