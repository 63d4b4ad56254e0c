"""Seeds contact details, one answered support case and one open support case."""

from collections.abc import Iterator
from datetime import timedelta

from sqlalchemy import select

from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Customer, User
from kervan.common.database.transaction import Transaction
from kervan.staff.models import StaffUser
from kervan.support_cases.answers import answer_case
from kervan.support_cases.models import CaseTopic, SupportCase
from kervan.support_cases.service import open_case

QUESTION = "Yurt dışına çıkacağım. Kartımı orada kullanmak için ne yapmalıyım?"
ANSWER = "Kartlarım'dan yurt dışı kullanımını açmanız yeterli. İyi yolculuklar dileriz."
COMPLAINT = "Kadıköy şubesindeki ATM iki gündür para yatırma işlemi yapmıyor."


def set_contact_details(transaction: Transaction, context: SeedContext) -> None:
    transaction.update_record(
        Customer,
        context.individual.customer,
        address="Caferağa Mah. Moda Cad. No: 12 D: 4, Kadıköy, İstanbul",
        email="musteri@example.com",
    )
    transaction.update_record(
        Customer,
        context.company.customer,
        address="Organize Sanayi Bölgesi 4. Cad. No: 18, Nilüfer, Bursa",
        email="muhasebe@example.com",
        tax_number="4540536920",
    )


def submit_case(transaction: Transaction, user: User, topic: CaseTopic, message: str) -> None:
    open_case(transaction, load_actor(transaction, user.id), topic=topic, message=message)


def answer_question(transaction: Transaction) -> None:
    [case] = transaction.fetch_all(
        select(SupportCase).where(SupportCase.topic == CaseTopic.QUESTION)
    )
    answer_case(transaction, case, transaction.fetch_all(select(StaffUser))[0].id, ANSWER)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    asked_at = context.end_time - timedelta(days=40)
    individual, relative = context.individual.user, context.relative.user
    yield context.create_event(context.start_time, set_contact_details, context)
    yield context.create_event(asked_at, submit_case, individual, CaseTopic.QUESTION, QUESTION)
    yield context.create_event(asked_at + timedelta(hours=2), answer_question)
    yield context.create_event(
        context.end_time - timedelta(hours=5), submit_case, relative, CaseTopic.COMPLAINT, COMPLAINT
    )
