from dev.settings_page import PAGE_PATH, list_setting_rows, render_page
from kervan.common.settings import Settings
from kervan.common.settings.runtime import GatewaySettings


def test_settings_page_is_current():
    assert PAGE_PATH.read_text("utf-8") == render_page(), "run `python -m dev.settings_page`"


def test_every_setting_has_a_description():
    names = [*Settings.model_fields, *GatewaySettings.model_fields]

    described = [variable for variable, _, meaning in list_setting_rows() if meaning]

    assert sorted(described) == sorted(f"`{name.upper()}`" for name in names)
