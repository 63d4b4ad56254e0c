from pydantic import Field

from kervan.common.schemas import Schema
from kervan.common.text import Language


class ProfileUpdateRequest(Schema):
    language: Language = Field(alias="lang")
