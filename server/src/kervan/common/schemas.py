"""The base of every request and response model, and the field types they share."""

import unicodedata
from typing import Annotated, Generic, TypeVar

from fastapi import Path
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")
ID_PATTERN = "^[0-9A-Za-z_-]{1,64}$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def normalize_line(text: str) -> str:
    """Reduce typed or pasted `text` to one printable line with single spaces."""
    printable = "".join(filter(str.isprintable, " ".join(text.split())))
    return " ".join(unicodedata.normalize("NFC", printable).split())


def _require_text(text: str) -> str:
    if not text:
        raise ValueError("text must not be blank")
    return text


Id = Annotated[str, StringConstraints(pattern=ID_PATTERN)]
# The `{id}` of a route path.
PathId = Annotated[str, Path(alias="id", pattern=ID_PATTERN)]
# Apply `max_length` to this type and not to `str`, because normalisation can lengthen the text.
NormalizedLine = Annotated[str, AfterValidator(normalize_line)]
Name = Annotated[NormalizedLine, Field(max_length=100), AfterValidator(_require_text)]
Description = Annotated[NormalizedLine, Field(max_length=200)]
