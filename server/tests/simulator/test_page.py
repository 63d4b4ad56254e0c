import pytest

from dev.routes.simulator import panels
from tests.support.simulator import submit_simulator_form


@pytest.mark.parametrize("panel_name", panels)
def test_panel_renders_for_an_empty_bank(bank, panel_name):
    response = bank.client.get("/dev/simulator", params={"panel": panel_name})

    assert f"<h1>{panels[panel_name].title}</h1>" in response.text.replace("&amp;", "&")


def test_message_is_escaped(bank):
    response = bank.client.get("/dev/simulator", params={"message": "<b>A&B</b>"})

    assert "&lt;b&gt;A&amp;B&lt;/b&gt;" in response.text


def test_clock_form_stores_the_offset(bank):
    submit_simulator_form(bank, "clock/advance", minutes=60)

    assert bank.services.store.find_value("clock", "offset") == {"seconds": 3600}


def test_invalid_form_shows_its_cause_on_the_panel(bank):
    page = submit_simulator_form(bank, "clock/advance", minutes=-1)

    assert 'role="alert">minutes: ' in page.text
