from benchmarks.operations import list_route_operations
from benchmarks.row_copies import copy_history
from benchmarks.statement_profiles import profile_statements
from tests.support.cards import create_debit_card

READ_OPERATIONS = [operation for operation in list_route_operations() if operation.is_read]
WRITE_OPERATIONS = [operation for operation in list_route_operations() if not operation.is_read]


def count_statements_by_route(scenario):
    counts = {}
    for operation in READ_OPERATIONS:
        send_request = operation.prepare_call(scenario)
        with profile_statements(scenario.bank.services) as profile:
            send_request()
        counts[operation.name] = profile.statement_count
    return counts


def add_rows_to_lists(scenario):
    """Add accounts, users and open records through the write routes, and copy finished records."""
    for operation in WRITE_OPERATIONS:
        operation.prepare_call(scenario)()
    create_debit_card(scenario.bank, scenario.account)
    copy_history(scenario.bank.services.engine, copy_count=5)


def test_statement_count_of_each_read_route_does_not_change_with_row_count(scenario):
    counts_before = count_statements_by_route(scenario)

    add_rows_to_lists(scenario)

    assert count_statements_by_route(scenario) == counts_before
