from dev.qr_codes import BAKERY_CODE
from kervan.auth.models import Role
from kervan.cards.models import DebtPayment
from kervan.loans.models import LoanRepayment
from kervan.payment_controls.models import DailyUsage
from kervan.qr.models import QrSession
from tests.support import cards, financing, qr


def list_ids(bank, model):
    return {record.id for record in bank.list_records(model)}


def test_worker_deletes_only_old_repayment_drafts(bank):
    owner = bank.create_individual("50000.00")
    loan = financing.create_loan(bank, owner)
    client = bank.sign_in(owner.user)
    paid = financing.repay_loan(client, loan, owner.account).json()
    financing.create_repayment_draft(client, loan, owner.account).raise_for_status()
    bank.clock.advance_time(days=31)
    recent = financing.create_repayment_draft(bank.sign_in(owner.user), loan, owner.account).json()

    bank.run_worker()

    assert list_ids(bank, LoanRepayment) == {paid["id"], recent["id"]}


def test_worker_deletes_only_old_card_payment_drafts(bank):
    owner = bank.create_individual()
    card = cards.create_credit_card(bank, owner.customer)
    cards.authorize_purchase(bank, card, "500.00")
    body = {"cardId": card.id, "fromAccountId": owner.account.id, "amount": "10.00"}
    client = bank.sign_in(owner.user)
    paid = client.post("/card-payments/drafts", body).json()
    client.post("/card-payments", {"draftId": paid["id"]})
    client.post("/card-payments/drafts", body).raise_for_status()
    bank.clock.advance_time(days=31)
    recent = bank.sign_in(owner.user).post("/card-payments/drafts", body).json()

    bank.run_worker()

    assert list_ids(bank, DebtPayment) == {paid["id"], recent["id"]}


def test_worker_deletes_only_old_unconfirmed_qr_sessions(bank):
    owner = bank.create_individual()
    client = bank.sign_in(owner.user)
    paid = qr.start_session(client, BAKERY_CODE)
    qr.pay_merchant(client, paid, owner.debit_card, amount="45.00")
    qr.start_session(client, BAKERY_CODE)
    bank.clock.advance_time(days=31)
    recent = qr.start_session(bank.sign_in(owner.user), BAKERY_CODE)

    bank.run_worker()

    assert list_ids(bank, QrSession) == {paid["id"], recent["id"]}


def test_worker_deletes_daily_usages_before_yesterday(bank):
    company = bank.create_company()
    for amount in ("1.00", "2.00", "3.00"):
        bank.clock.advance_time(days=1)
        bank.sign_in(company.users[Role.MAKER]).send_transfer(company.account, amount)

    bank.run_worker()

    assert sorted(str(usage.amount) for usage in bank.list_records(DailyUsage)) == ["2.00", "3.00"]
