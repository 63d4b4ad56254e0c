"""Prints a JSON report of the recorded secrets that occur in plain text in the database or log."""

import json
import re
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

import typer
from sqlalchemy import Connection, create_engine, select
from stdnum import luhn

from dev.databases import get_database_url, get_stand_in_url
from dev.secrets_audit.fields import NATIONAL_ID_FIELD_NAMES, list_sms_codes
from dev.secrets_audit.public_digits import extract_words, fetch_last_digits
from dev.secrets_audit.recording import COLLECTION
from dev.store import StandInStore
from kervan.tables import load_metadata

CARD_NUMBER = re.compile("[2-69][0-9]{15}")
# The seed has over a thousand four-digit branch and ATM codes, so one can equal a PIN.
SKIPPED_COLUMN = "locations.code"


def list_column_texts(connection: Connection) -> Iterator[tuple[str, str]]:
    for table in load_metadata().tables.values():
        for column in table.columns:
            if str(column) != SKIPPED_COLUMN:
                values = connection.scalars(select(column))
                yield str(column), " ".join(map(_format_value, values))


def _format_value(value: object) -> str:
    if isinstance(value, bytes):
        return value.decode(errors="replace")
    # Numbers and dates are skipped: they hold no secret, and their digits could equal a code.
    return str(value) if isinstance(value, str | dict | list) else ""


def find_leaks(source: str, text: str, names_by_value: dict[str, str]) -> Iterator[str]:
    for word in extract_words(text):
        if word in names_by_value:
            yield f"{source} holds {names_by_value[word]}={word}"
        elif CARD_NUMBER.fullmatch(word) and luhn.is_valid(word):
            yield f"{source} holds cardNumber={word}"


def audit_secrets(log_path: Path, database_suffix: str = "") -> None:
    url = get_database_url(database_suffix)
    store = StandInStore(get_stand_in_url(url))
    fields = [item for record in store.list_values(COLLECTION) for item in record.items()]
    fields += [("otpCode", code) for code in list_sms_codes(store)]
    log_text = log_path.read_text("utf-8")

    leaks = list(find_leaks("log", log_text, {value: name for name, value in fields}))
    with create_engine(url).connect() as connection:
        last_digits = fetch_last_digits(connection, store)
        secrets = {
            value: name
            for name, value in fields
            if name not in NATIONAL_ID_FIELD_NAMES and value not in last_digits
        }
        for source, text in list_column_texts(connection):
            leaks += find_leaks(source, text, secrets)
    report = {
        "valueCounts": Counter(name for name, _ in set(fields)),
        "logLineCount": log_text.count("\n"),
        "leaks": leaks,
    }
    print(json.dumps(report))


if __name__ == "__main__":
    typer.run(audit_secrets)
