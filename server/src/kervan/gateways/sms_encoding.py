"""The GSM 7-bit alphabet with the Turkish single shift table (3GPP TS 23.038)."""

import unicodedata

ENCODING = "gsm7-tr"
# The header that selects the Turkish shift table takes 5 of an SMS part's 160 septets.
SEPTETS_PER_PART = 155
BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
# Each of these characters takes two septets.
SHIFTED_CHARACTERS = frozenset("^{}\\[~]|ĞİŞç€ğış")
ALPHABET = BASIC_CHARACTERS | SHIFTED_CHARACTERS
REPLACEMENTS = {
    "·": ".",
    "₺": "TL",
    "\N{MULTIPLICATION SIGN}": "x",
    "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    "\N{EN DASH}": "-",
}


def convert_to_gsm_alphabet(text: str) -> str:
    """Replace the characters outside the alphabet, any of which would force UCS-2 encoding."""
    return "".join(map(_convert_character, text))


def count_septets(text: str) -> int:
    converted = convert_to_gsm_alphabet(text)
    return len(converted) + sum(character in SHIFTED_CHARACTERS for character in converted)


def _convert_character(character: str) -> str:
    if character in ALPHABET:
        return character
    parts = REPLACEMENTS.get(character) or unicodedata.normalize("NFKD", character)
    return "".join(part for part in parts if part in ALPHABET) or "?"
