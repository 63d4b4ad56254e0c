import pytest

from tests.permissions.scenario import RELAXED_SETTINGS, Scenario
from tests.support.onboarding import override_settings


@pytest.fixture
def scenario(bank, monkeypatch):
    override_settings(monkeypatch, bank, **RELAXED_SETTINGS)
    return Scenario(bank)
