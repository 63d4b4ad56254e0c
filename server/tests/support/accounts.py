from datetime import timedelta
from decimal import Decimal

from kervan.accounts.service import create_account
from kervan.common.calendar import get_local_date
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.gateways.pools import PoolUnitValue
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.locations.models import Location, LocationKind
from kervan.participation.pools import store_unit_values


def add_account(bank, owner, currency=Currency.TRY):
    return bank.run_function(create_account, owner.customer.id, currency)


def add_branch(bank, name="Kadıköy Şubesi"):
    branch = Location(
        code=generate_id(),
        kind=LocationKind.BRANCH,
        name=name,
        city="İstanbul",
        address="Söğütlüçeşme Cd. 1",
        latitude=Decimal(41),
        longitude=Decimal(29),
        hours="09:00-17:00",
        accepts_deposit=True,
    )
    return bank.run_function(Transaction.insert_record, branch)


def post_line(bank, account, amount, description="", kind=PostingKind.FAST, counterparty=""):
    lines = [
        Line(account.id, Decimal(amount), account.currency, kind, counterparty, description),
        Line(BankAccount.CLEARING, -Decimal(amount), account.currency, kind),
    ]
    bank.run_function(post_journal_entry, SubjectType.INCOMING_PAYMENT, generate_id(), lines)


def publish_unit_value(bank, value, day_offset=0, currency="TRY", term_months=1):
    """Store a pool's value for a day relative to the clock, before the worker can import one."""
    day = get_local_date(bank.clock.time) + timedelta(days=day_offset)
    item = PoolUnitValue(currency=currency, term_months=term_months, unit_value=Decimal(value))
    bank.run_function(store_unit_values, {day: [item]})


def publish_pool(bank, **pool):
    """Publish a unit value of 100 for 30 days ago and 102 for today."""
    publish_unit_value(bank, "100", day_offset=-30, **pool)
    publish_unit_value(bank, "102", **pool)


def create_participation_draft(client, account, amount="10200.00", term_months=1):
    body = {"fromAccountId": account.id, "amount": amount, "termMonths": term_months}
    return client.post("/participations/drafts", body)


def open_participation(bank, individual, amount="10200.00"):
    """Open a one-month TRY account, by default of 100 units, and return its id."""
    publish_pool(bank)
    client = bank.sign_in(individual.user)
    draft = create_participation_draft(client, individual.account, amount)
    assert draft.status_code == 200, draft.text
    return client.post("/participations", {"draftId": draft.json()["id"]}).json()["accountId"]
