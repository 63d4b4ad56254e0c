import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from kervan.common.schemas import Name, normalize_line


@given(st.text() | st.text("e\u0301\u200b\x00 \n"))
def test_normalize_line_is_idempotent(text):
    assert normalize_line(normalize_line(text)) == normalize_line(text)


def test_length_limit_applies_to_the_normalised_text():
    with pytest.raises(ValidationError, match="at most 100"):
        TypeAdapter(Name).validate_python("\ufb2c" * 34)
