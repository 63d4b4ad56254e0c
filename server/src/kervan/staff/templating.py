"""One Jinja environment per language, with the filters that format values for it."""

from collections.abc import Callable
from datetime import date, datetime
from decimal import Decimal
from functools import cache, partial
from pathlib import Path
from textwrap import wrap
from typing import Any

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from kervan.common.calendar import ISTANBUL
from kervan.common.database.models import generate_id
from kervan.common.money import Currency, format_money
from kervan.common.text import Language, LocalizedText

TEMPLATES_DIRECTORY = Path(__file__).parent / "templates"


def format_date(day: date, language: Language) -> str:
    local_day = day.astimezone(ISTANBUL) if isinstance(day, datetime) else day
    return local_day.strftime("%d.%m.%Y" if language is Language.TR else "%d/%m/%Y")


def format_time(timestamp: datetime) -> str:
    return timestamp.astimezone(ISTANBUL).strftime("%H:%M")


def format_datetime(timestamp: datetime, language: Language) -> str:
    return f"{format_date(timestamp, language)} {format_time(timestamp)}"


def format_iban(iban: str) -> str:
    return " ".join(wrap(iban, 4))


def format_phone(phone: str) -> str:
    return f"0{phone[:3]} {phone[3:6]} {phone[6:8]} {phone[8:]}"


@cache
def get_environment(language: Language) -> Environment:
    def format_console_money(amount: Decimal, currency: Currency) -> str:
        return format_money(amount, currency, language).replace("-", "\N{MINUS SIGN}")

    def localize_value(value: object) -> object:
        return value.get_text(language) if isinstance(value, LocalizedText) else value

    environment = Environment(
        loader=FileSystemLoader(TEMPLATES_DIRECTORY),
        autoescape=True,
        undefined=StrictUndefined,
        finalize=localize_value,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    filters: dict[str, Callable[..., Any]] = {
        "money": format_console_money,
        "number": lambda amount: format_money(amount, Currency.TRY, language).split()[0],
        "decimal": Decimal,
        "date": partial(format_date, language=language),
        "time": format_time,
        "datetime": partial(format_datetime, language=language),
        "iban": format_iban,
        "phone": format_phone,
    }
    environment.filters.update(filters)
    environment.globals.update(
        language=language,
        generate_id=generate_id,
        t=lambda tr, en: LocalizedText(tr, en).get_text(language),
    )
    return environment
