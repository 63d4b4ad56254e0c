import pytest

from benchmarks.scenario_records import add_missing_records
from tests.permissions.scenario import RELAXED_SETTINGS, Scenario
from tests.support.onboarding import override_settings


@pytest.fixture
def scenario(bank, monkeypatch):
    override_settings(monkeypatch, bank, **RELAXED_SETTINGS)
    scenario = Scenario(bank)
    add_missing_records(scenario)
    return scenario
