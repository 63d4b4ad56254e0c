"""Creates applications and loans. An `owner` is an Individual or a Company."""

from datetime import UTC, datetime
from decimal import Decimal
from functools import partial

from dev import financing_factories as factories
from dev.factories import Company
from kervan.auth.models import Role
from kervan.common.calendar import ISTANBUL
from kervan.ledger.models import Posting

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def get_signatory(owner):
    return owner.users[Role.ADMIN] if isinstance(owner, Company) else owner.user


def create_application(bank, owner, **terms):
    return _run_factory(bank, factories.create_application, owner, **terms)


def create_offer(bank, owner, **terms):
    return _run_factory(bank, factories.create_offer, owner, **terms)


def create_loan(bank, owner, has_collection=True, **terms):
    factory = partial(factories.create_loan, has_collection=has_collection)
    return _run_factory(bank, factory, owner, **terms)


def set_local_time(bank, text):
    """Move the clock to `text`, such as `2027-03-01 10:00`, in Istanbul."""
    bank.clock.time = datetime.fromisoformat(text).replace(tzinfo=ISTANBUL).astimezone(UTC)


def run_worker_at(bank, text):
    set_local_time(bank, text)
    bank.run_worker()


def read_loan(bank, owner, loan):
    return bank.sign_in(get_signatory(owner)).get(f"/loans/{loan.id}").json()


def list_loan_notices(bank, user):
    """Return the English title and body of each notification about a loan, oldest first."""
    notifications = sorted(bank.list_notifications(user), key=lambda item: item.id)
    return [(item.title["en"], item.body["en"]) for item in notifications if item.target == "loan"]


def build_application_body(**fields):
    return {
        "product": "general_goods",
        "price": "120000.00",
        "sellerIban": factories.SELLER_IBAN,
        "sellerName": factories.SELLER_NAME,
        "amount": "100000.00",
        "termMonths": 12,
        "income": "60000.00",
        **fields,
    }


def attach_document(client, application, content=PDF_CONTENT, kind="invoice"):
    return client.post(
        f"/financing/{application.id}/documents",
        data={"kind": kind, "fileName": "Fatura ğ.pdf"},
        files={"file": ("upload", content)},
    )


def accept_offer(client, offer, **fields):
    proof = client.request_proof(f"/financing/{offer.id}/challenge")
    return client.post(f"/financing/{offer.id}/accept", proof | fields)


def create_repayment_draft(client, loan, account, installment_count=1, **fields):
    body = {"loanId": loan.id, "accountId": account.id, "installmentCount": installment_count}
    return client.post("/loan-repayments/drafts", body | fields)


def prepare_repayment(client, loan, account, installment_count=1, **fields):
    """Return the body of POST /loan-repayments for a new draft."""
    draft = create_repayment_draft(client, loan, account, installment_count, **fields)
    assert draft.status_code == 200, draft.text
    return {"draftId": draft.json()["id"]}


def repay_loan(client, loan, account, installment_count=1, **fields):
    body = prepare_repayment(client, loan, account, installment_count, **fields)
    return client.post("/loan-repayments", body)


def sum_postings(bank, bank_account):
    postings = bank.list_records(Posting, Posting.bank_account == bank_account)
    return str(sum((posting.amount for posting in postings), Decimal("0.00")))


def _run_factory(bank, factory, owner, amount="100000.00", term_months=12, **terms):
    request = factories.build_request(Decimal(amount), term_months, **terms)
    return bank.run_function(factory, get_signatory(owner).id, request)
