"""Seeds one paid payroll of the company and one that is scheduled for a future date."""

from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal

from dev import factories
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role
from kervan.bulk_payments.drafts import DraftContent, insert_draft
from kervan.bulk_payments.execution import pay_next_rows, start_file
from kervan.bulk_payments.file_format import ParsedRow
from kervan.bulk_payments.models import BulkPayment
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban

SALARIES = {"Şükrü Işık": "32500.00", "Gülşen Çağlar": "28250.75", "Ömer Faruk Doğan": "31000.00"}


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    company, end_time = context.company, context.end_time
    next_date = get_local_date(end_time) + timedelta(days=10)
    yield context.create_event(end_time - timedelta(days=20), _submit_payroll, company, None)
    yield context.create_event(end_time - timedelta(days=1), _submit_payroll, company, next_date)


def _submit_payroll(
    transaction: Transaction, company: factories.Company, payment_date: date | None
) -> None:
    rows = [
        ParsedRow(number, name, build_iban("00062", f"58120{number}7"), "Maaş", Decimal(amount))
        for number, (name, amount) in enumerate(SALARIES.items(), start=2)
    ]
    file_name = f"bordro-{payment_date or get_local_date(transaction.now):%Y-%m}.xlsx"
    admin = load_actor(transaction, company.users[Role.ADMIN].id)
    content = DraftContent(company.account.id, file_name, rows, is_payroll=True)
    draft = transaction.get_record(BulkPayment, insert_draft(transaction, admin, content).id)
    start_file(
        transaction, transaction.update_record(BulkPayment, draft, payment_date=payment_date)
    )
    pay_next_rows(transaction, draft.id)
