"""One Jinja environment per language, with the filters that format values for it."""

from collections.abc import Callable
from datetime import date, datetime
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


@cache
def get_environment(language: Language) -> Environment:
    date_format = "%d.%m.%Y" if language is Language.TR else "%d/%m/%Y"

    def format_date(day: date) -> str:
        return (day.astimezone(ISTANBUL) if isinstance(day, datetime) else day).strftime(
            date_format
        )

    def format_time(moment: datetime) -> str:
        return moment.astimezone(ISTANBUL).strftime("%H:%M")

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
        "money": partial(format_money, language=language),
        "number": lambda amount: format_money(amount, Currency.TRY, language).split()[0],
        "date": format_date,
        "time": format_time,
        "datetime": lambda moment: f"{format_date(moment)} {format_time(moment)}",
        "iban": lambda iban: " ".join(wrap(iban, 4)),
        "phone": lambda phone: f"0{phone[:3]} {phone[3:6]} {phone[6:8]} {phone[8:]}",
    }
    environment.filters.update(filters)
    environment.globals.update(
        language=language,
        generate_id=generate_id,
        t=lambda tr, en: LocalizedText(tr, en).get_text(language),
    )
    return environment
