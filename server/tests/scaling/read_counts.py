from benchmarks.row_copies import copy_history
from benchmarks.statement_profiles import profile_statements

COPY_COUNT = 60


def count_added_reads(bank, function, copy_rows=copy_history):
    """Return how many more rows `function` reads after `copy_rows` has multiplied the data.

    A decrease counts as 0: MySQL may scan a table of one row, and use its index once it has grown.
    """
    with profile_statements(bank.services) as before:
        function()
    copy_rows(bank.services.engine, COPY_COUNT)
    with profile_statements(bank.services) as after:
        function()
    return max(after.read_row_count - before.read_row_count, 0)


def count_added_request_reads(client, path, **params):
    return count_added_reads(client.bank, lambda: client.get(path, **params).raise_for_status())
