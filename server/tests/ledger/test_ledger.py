from decimal import Decimal

import pytest
from typer.testing import CliRunner

from kervan.cli import cli
from kervan.common.money import Currency
from kervan.ledger.errors import InsufficientFundsError, LedgerInvariantError
from kervan.ledger.holds import capture_hold, place_hold, release_hold
from kervan.ledger.journal import Line, post_journal_entry, reverse_journal_entry
from kervan.ledger.models import Account, BankAccount, Posting, PostingKind, SubjectType


@pytest.fixture
def account(bank):
    return bank.create_individual("100.00").account


def build_withdrawal(account, debit, credit=None):
    kind = PostingKind.CASH_WITHDRAWAL
    return [
        Line(account.id, -Decimal(debit), Currency.TRY, kind),
        Line(BankAccount.CASH, Decimal(credit or debit), Currency.TRY, kind),
    ]


def post_lines(bank, lines):
    return bank.run_function(post_journal_entry, SubjectType.QR_SESSION, "1", lines)


def hold_amount(bank, account, amount):
    return bank.run_function(
        place_hold, SubjectType.QR_SESSION, "1", account.id, Decimal(amount), "ATM"
    )


def invoke_verify_ledger(bank):
    environment = {"DATABASE_URL": bank.services.settings.database_url.get_secret_value()}
    return CliRunner().invoke(cli, ["verify-ledger"], env=environment)


def test_unbalanced_entry_is_rejected(bank, account):
    with pytest.raises(LedgerInvariantError):
        post_lines(bank, build_withdrawal(account, "10.00", "9.99"))


def test_fraction_of_a_minor_unit_is_rejected(bank, account):
    with pytest.raises(Exception, match="decimal places"):
        post_lines(bank, build_withdrawal(account, "0.005"))


def test_held_funds_cannot_be_spent(bank, account):
    hold_amount(bank, account, "60.00")

    with pytest.raises(InsufficientFundsError):
        post_lines(bank, build_withdrawal(account, "40.01"))


def test_capture_turns_a_hold_into_a_debit(bank, account):
    hold_id = hold_amount(bank, account, "100.00")

    bank.run_function(capture_hold, hold_id, build_withdrawal(account, "100.00"))

    assert (bank.get_account(account).balance, bank.get_account(account).blocked) == (0, 0)


def test_hold_closes_only_once(bank, account):
    hold_id = hold_amount(bank, account, "60.00")
    bank.run_function(release_hold, hold_id)

    with pytest.raises(LedgerInvariantError):
        bank.run_function(capture_hold, hold_id, build_withdrawal(account, "60.00"))


def test_reversal_restores_the_balance(bank, account):
    entry_id = post_lines(bank, build_withdrawal(account, "30.00"))

    bank.run_function(reverse_journal_entry, entry_id)

    assert bank.get_balance(account) == "100.00"


def test_verify_ledger_passes_on_a_balanced_ledger(bank, account):
    assert invoke_verify_ledger(bank).exit_code == 0


@pytest.mark.parametrize(
    ("model", "column", "expected_text"),
    [
        (Account, "balance", "its postings sum to"),
        (Account, "blocked", "its active holds sum to"),
        (Posting, "amount", "in currency=TRY sums to"),
    ],
)
def test_verify_ledger_fails_on_a_changed_row(bank, account, model, column, expected_text):
    def add_to_column(transaction, change):
        statement = model.__table__.update().values({column: getattr(model, column) + change})
        transaction.execute(statement.where(model.currency == Currency.TRY))

    bank.run_function(add_to_column, Decimal("0.01"))
    result = invoke_verify_ledger(bank)
    bank.run_function(add_to_column, Decimal("-0.01"))

    assert result.exit_code == 1
    assert expected_text in result.output
