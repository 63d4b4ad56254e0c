import pytest
from sqlalchemy import update

from kervan.common.database.transaction import Transaction
from kervan.ledger.jobs import check_ledger_daily
from kervan.ledger.models import Account, LedgerCheck, Posting
from kervan.ledger.verification import find_ledger_violations


@pytest.fixture
def account(bank):
    """An account with two deposits that a daily check has already verified."""
    account = bank.create_individual("100.00").account
    bank.deposit_cash(account, "20.00")
    run_next_check(bank)
    return account


def run_next_check(bank):
    bank.clock.advance_time(days=1)
    check_ledger_daily(bank.services)
    return max(bank.list_records(LedgerCheck), key=lambda check: check.id).violation_count


@pytest.fixture
def corrupt_postings(bank):
    """Yield a function that adds 1 to a column of the matching postings until the test ends."""
    undo_statements = []

    def corrupt_column(column, condition):
        posting_ids = [posting.id for posting in bank.list_records(Posting, condition)]
        statement = update(Posting).where(Posting.id.in_(posting_ids))
        bank.run_function(Transaction.execute, statement.values({column: column + 1}))
        undo_statements.append(statement.values({column: column - 1}))

    yield corrupt_column
    for statement in undo_statements:
        bank.run_function(Transaction.execute, statement)


def test_new_postings_continue_from_the_checked_balance(bank, account):
    bank.deposit_cash(account, "3.00")

    assert run_next_check(bank) == 0


def test_new_unbalanced_entry_is_found(bank, account, corrupt_postings):
    bank.deposit_cash(account, "3.00")
    corrupt_postings(Posting.amount, Posting.amount == -3)

    assert run_next_check(bank) == 1


def test_violation_is_reported_until_it_is_corrected(bank, account, corrupt_postings):
    bank.deposit_cash(account, "3.00")
    corrupt_postings(Posting.amount, Posting.amount == -3)
    run_next_check(bank)

    assert run_next_check(bank) == 1


def test_changed_balance_of_a_dormant_account_is_found(bank, account):
    bank.update_record(Account, account, balance=121)

    violation_count = run_next_check(bank)

    bank.update_record(Account, account, balance=120)
    assert violation_count == 1


def test_only_the_full_check_reads_checked_postings(bank, account, corrupt_postings):
    corrupt_postings(Posting.balance_after, Posting.amount == 100)

    assert run_next_check(bank) == 0
    assert bank.run_function(lambda transaction: find_ledger_violations(transaction.connection))
