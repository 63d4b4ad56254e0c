"""Writes docs/settings.md from the settings classes: `python -m dev.settings_page`."""

from pathlib import Path

from pydantic.fields import FieldInfo
from pydantic_core import to_json
from pydantic_settings import BaseSettings

from kervan.common.settings import Settings
from kervan.common.settings.runtime import GatewaySettings

PAGE_PATH = Path(__file__).parents[2] / "docs" / "settings.md"
HEADINGS = ["Variable", "Default", "Meaning"]
INTRODUCTION = """\
# Settings

The server reads each setting from the environment variable of its name, and does not start while
a required one is missing. A list or mapping is JSON. `PASSWORD_PEPPER`, `HASH_KEY`,
`ENCRYPTION_KEY` and `CORE_CALLBACK_SECRET` need at least 32 characters. Changing one of the first
three makes whatever was stored with it unusable.

The table is generated from `server/src/kervan/common/settings/`. After changing a setting, run
`poetry -C server run python -m dev.settings_page`.
"""


def list_setting_rows() -> list[list[str]]:
    """Returns one row per setting: the required ones first, then the rest in declaration order."""
    classes = [GatewaySettings, *Settings.__bases__]
    fields = {
        name: field
        for settings_class in classes
        if issubclass(settings_class, BaseSettings)
        for name, field in settings_class.model_fields.items()
    }
    names = sorted(fields, key=lambda name: not fields[name].is_required())
    return [
        [f"`{name.upper()}`", _format_default(fields[name]), fields[name].description or ""]
        for name in names
    ]


def render_page() -> str:
    rows = [HEADINGS, ["---"] * len(HEADINGS), *list_setting_rows()]
    table = "".join(f"| {' | '.join(row)} |\n" for row in rows)
    return f"{INTRODUCTION}\n<!-- prettier-ignore -->\n{table}"


def _format_default(field: FieldInfo) -> str:
    if field.is_required():
        return "required"
    default = sorted(field.default) if isinstance(field.default, frozenset) else field.default
    text = to_json(default).decode().strip('"')
    return f"`{text}`"


if __name__ == "__main__":
    PAGE_PATH.write_text(render_page(), "utf-8")
