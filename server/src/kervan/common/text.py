"""Text that customers read, and Turkish-aware text functions."""

import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    TR = "tr"
    EN = "en"


@dataclass(frozen=True, slots=True)
class LocalizedText:
    tr: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.tr if language is Language.TR else self.en

    def fill_template(self, **values: "str | LocalizedText") -> "LocalizedText":
        """Replace each `{name}` with its value, in both languages."""

        def render_template(language: Language) -> str:
            texts = {
                name: value.get_text(language) if isinstance(value, LocalizedText) else value
                for name, value in values.items()
            }
            return self.get_text(language).format(**texts)

        return localize_text(render_template)


def localize_text(render: Callable[[Language], str]) -> LocalizedText:
    return LocalizedText(tr=render(Language.TR), en=render(Language.EN))


def fold_for_search(text: str) -> str:
    """Drop case and diacritics, so that `igdir` equals `Iğdır`."""
    decomposed = unicodedata.normalize("NFD", text.lower().replace("ı", "i"))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def convert_to_upper_case(text: str) -> str:
    return text.replace("i", "İ").upper()


def mask_name(name: str) -> str:
    return " ".join(f"{word[:2]}****" for word in convert_to_upper_case(name).split())
