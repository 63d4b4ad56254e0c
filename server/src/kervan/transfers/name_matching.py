"""Compares a typed recipient name with an account holder's. No I/O."""

import re

from kervan.common.text import fold_for_search

# TR Karekod truncates a name to 25 or 26 characters. Trimming a trailing space can leave 24.
TRUNCATED_NAME_LENGTHS = range(24, 27)
# This minimum prevents a short prefix padded with punctuation from matching as a truncated name.
MIN_TRUNCATED_LETTER_COUNT = 14
# Matches a company name's legal suffix, such as "San. ve Tic. Ltd. Şti.", after `fold_for_search`.
COMPANY_SUFFIX = re.compile(
    "( (a s|as|anonim|ltd|limited|sti|ltdsti|sirketi|san|sanayi|tic|ticaret|ve))+$"
)


def is_holder_name(typed_name: str, holder_name: str, *, is_company: bool) -> bool:
    """Returns whether the names match, ignoring case, diacritics, punctuation and spacing."""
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
    """Returns whether `typed` has the surname and at least one full given name.

    Each other given name can be omitted or shortened to its initial.
    """
    given_names, surname = holder_words[:-1], holder_words[-1:]
    optional_names = [f"(?:{name}|{name[0]})?" for name in given_names]
    patterns = (
        "".join([*optional_names[:index], name, *optional_names[index + 1 :], *surname])
        for index, name in enumerate(given_names)
    )
    return any(re.fullmatch(pattern, typed) for pattern in patterns)
