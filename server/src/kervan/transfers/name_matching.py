"""Compares a typed recipient name with an account holder's. No I/O."""

import re

from kervan.common.text import fold_for_search

# TR Karekod cuts a name to 25 or 26 characters, and the last of them can be a dropped space.
TRUNCATED_NAME_LENGTHS = range(24, 27)
# Without it, a short prefix padded with punctuation would pass as a truncated name.
MIN_TRUNCATED_LETTER_COUNT = 14
# Folded words that end a company's name, as in "San. ve Tic. Ltd. Şti." and "A.Ş.".
COMPANY_SUFFIX = re.compile(
    "( (a s|as|anonim|ltd|limited|sti|ltdsti|sirketi|san|sanayi|tic|ticaret|ve))+$"
)


def is_holder_name(typed_name: str, holder_name: str, *, is_company: bool) -> bool:
    """Case, diacritics, punctuation and spacing are ignored."""
    typed_words, holder_words = split_name(typed_name), split_name(holder_name)
    typed, holder = "".join(typed_words), "".join(holder_words)
    if not typed:
        return False
    is_truncated = (
        len(typed_name) in TRUNCATED_NAME_LENGTHS and len(typed) >= MIN_TRUNCATED_LETTER_COUNT
    )
    if typed == holder or (is_truncated and holder.startswith(typed)):
        return True
    if is_company:
        return _remove_company_suffix(typed_words) == _remove_company_suffix(holder_words)
    return _is_shortened_name(typed, holder_words)


def split_name(name: str) -> list[str]:
    return re.findall(r"[^\W_]+", fold_for_search(name))


def _remove_company_suffix(words: list[str]) -> str:
    return COMPANY_SUFFIX.sub("", " ".join(words)).replace(" ", "")


def _is_shortened_name(typed: str, holder_words: list[str]) -> bool:
    """The surname and one given name are required. Another can be left out or be an initial."""
    given_names, surname = holder_words[:-1], holder_words[-1:]
    optional_names = [f"(?:{name}|{name[0]})?" for name in given_names]
    patterns = (
        "".join([*optional_names[:index], name, *optional_names[index + 1 :], *surname])
        for index, name in enumerate(given_names)
    )
    return any(re.fullmatch(pattern, typed) for pattern in patterns)
