from decimal import Decimal

import pytest
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH
from kervan.loans.models import Loan
from tests.support.financing import create_loan, read_loan, repay_loan, set_local_time

REVISION_TITLE = "Add a loan's remaining principal"


def fill_loan_columns(transaction):
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    (script,) = (item for item in scripts if item.doc.startswith(REVISION_TITLE))
    with Operations.context(MigrationContext.configure(transaction.connection)):
        script.module.fill_loan_columns()


@pytest.mark.parametrize("paid_count", [1, 12])
def test_stored_loan_gets_its_principal_due_date_and_closing_time(bank, paid_count):
    customer = bank.create_individual("200000.00")
    loan = create_loan(bank, customer)
    set_local_time(bank, "2027-03-01 10:00")
    repay_loan(bank.sign_in(customer.user), loan, customer.account, paid_count)
    expected = read_loan(bank, customer, loan)
    bank.update_record(
        Loan, loan, remaining_principal=Decimal(0), next_due_date=None, closed_at=None
    )

    bank.run_function(fill_loan_columns)

    assert read_loan(bank, customer, loan) == expected
