import pytest

from benchmarks.operations import add_missing_records, list_route_operations
from benchmarks.row_copies import copy_history
from benchmarks.statement_profiles import profile_statements
from tests.permissions.scenario import RELAXED_SETTINGS, Scenario
from tests.support.cards import create_debit_card
from tests.support.onboarding import override_settings

READ_OPERATIONS = [operation for operation in list_route_operations() if operation.is_read]
WRITE_OPERATIONS = [operation for operation in list_route_operations() if not operation.is_read]


@pytest.fixture
def scenario(bank, monkeypatch):
    override_settings(monkeypatch, bank, **RELAXED_SETTINGS)
    scenario = Scenario(bank)
    add_missing_records(scenario)
    return scenario


def count_statements_by_route(scenario):
    counts = {}
    for operation in READ_OPERATIONS:
        send_request = operation.prepare_call(scenario)
        with profile_statements(scenario.bank.services) as profile:
            send_request()
        counts[operation.name] = profile.statement_count
    return counts


def add_rows_to_lists(scenario):
    """The write routes add accounts, users and open items, and the copies add finished ones."""
    for operation in WRITE_OPERATIONS:
        operation.prepare_call(scenario)()
    create_debit_card(scenario.bank, scenario.account)
    copy_history(scenario.bank.services.engine, copy_count=5)


def test_statement_count_of_each_read_route_does_not_change_with_row_count(scenario):
    counts_before = count_statements_by_route(scenario)

    add_rows_to_lists(scenario)

    assert count_statements_by_route(scenario) == counts_before
