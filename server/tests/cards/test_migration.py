"""Tests the revisions' backfills on rows whose new columns still have their default values."""

import pytest
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import update

from kervan.cards.models import Card, CardTransaction
from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH
from kervan.common.database.transaction import Transaction
from tests.support import cards

REVISION_TITLES = ("Give cards a status", "Store a card transaction's hold")


def run_backfills(transaction):
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    with Operations.context(MigrationContext.configure(transaction.connection)):
        for script in scripts:
            if script.doc.startswith(REVISION_TITLES):
                script.module.fill_new_columns()


@pytest.fixture
def first_statement(bank, holder, sign_in):
    cards.set_date(bank, "2027-02-15")
    card = cards.create_credit_card(bank, holder.customer)
    cards.authorize_purchase(bank, card, "700.00")
    cards.set_date(bank, "2027-05-20")
    cards.authorize_purchase(bank, card, "900.00", installmentCount=3)
    cards.authorize_purchase(bank, card, "50.00")
    cards.pay_card(sign_in(), card, holder.account, "100.00")
    bank.update_record(Card, card, cut_off_day=1, period_start_date=None, next_cut_off_date=None)
    unbilled = update(CardTransaction).values(billed_amount=0, billing_date=None)
    bank.run_function(Transaction.execute, unbilled)

    bank.run_function(run_backfills)
    bank.run_worker()
    cards.run_worker_on(bank, "2027-06-16")
    return cards.list_statements(sign_in(), card)[-1]


def test_cut_off_day_is_the_day_of_issue(first_statement):
    assert first_statement["cutOffDate"] == "2027-06-15"


def test_first_statement_lists_its_month_and_carries_the_rest(first_statement):
    amounts = [first_statement[name] for name in ("openingDebt", "charges", "credits", "totalDue")]

    assert amounts == ["700.00", "350.00", "100.00", "950.00"]
