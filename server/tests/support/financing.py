"""Arranges applications and loans. An `owner` is an Individual or a Company."""

from decimal import Decimal

from dev import financing_factories as factories
from dev.factories import Company
from kervan.auth.models import Role
from kervan.ledger.models import Posting


def get_signatory(owner):
    return owner.users[Role.ADMIN] if isinstance(owner, Company) else owner.user


def create_application(bank, owner, **terms):
    return _run_factory(bank, factories.create_application, owner, **terms)


def create_offer(bank, owner, **terms):
    return _run_factory(bank, factories.create_offer, owner, **terms)


def create_loan(bank, owner, **terms):
    return _run_factory(bank, factories.create_loan, owner, **terms)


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


def accept_offer(client, offer):
    proof = client.request_proof(f"/financing/{offer.id}/challenge")
    return client.post(f"/financing/{offer.id}/accept", proof)


def create_repayment_draft(client, loan, account, installment_count=1):
    body = {"loanId": loan.id, "accountId": account.id, "installmentCount": installment_count}
    return client.post("/loan-repayments/drafts", body)


def prepare_repayment(client, loan, account, installment_count=1):
    """Return the body of POST /loan-repayments for a new draft."""
    draft = create_repayment_draft(client, loan, account, installment_count)
    assert draft.status_code == 200, draft.text
    return {"draftId": draft.json()["id"]}


def repay_loan(client, loan, account, installment_count=1):
    body = prepare_repayment(client, loan, account, installment_count)
    return client.post("/loan-repayments", body)


def sum_postings(bank, bank_account):
    postings = bank.list_records(Posting, Posting.bank_account == bank_account)
    return str(sum((posting.amount for posting in postings), Decimal("0.00")))


def _run_factory(bank, factory, owner, amount="100000.00", term_months=12, **terms):
    request = factories.build_request(Decimal(amount), term_months, **terms)
    return bank.run_function(factory, get_signatory(owner).id, request)
