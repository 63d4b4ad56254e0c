from contextlib import contextmanager

from benchmarks.statement_profiles import listen_to_engines


@contextmanager
def record_statements(bank):
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    with listen_to_engines(bank.services, "before_cursor_execute", append_statement):
        yield statements
