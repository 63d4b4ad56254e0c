"""A company with a record of every kind, and a client for each Caller."""

from decimal import Decimal
from uuid import uuid4

from sqlalchemy import delete

from dev.factories import generate_national_id, generate_phone, grant_role_permissions
from dev.services import UNLIMITED
from kervan.auth.models import Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.ledger.models import Account
from kervan.participation.jobs import import_unit_values
from tests.permissions.access import Caller
from tests.support import accounts, cards, financing, markets, transfers
from tests.support.bank import UserClient
from tests.support.bulk_payments import build_payroll, submit_file
from tests.support.corporate import CompanyClients
from tests.support.profiles import restore_user_access

MAKER_LIMIT = "10000.00"
ABOVE_MAKER_LIMIT = "15000.00"
# The clock is frozen, so these limits would otherwise be reached by the preceding requests.
RELAXED_SETTINGS = {
    "otp_resend_cooldown_seconds": 0,
    "bill_lookups_per_hour": UNLIMITED,
    "daily_support_message_limit": UNLIMITED,
    "daily_wrong_otp_limit": UNLIMITED,
    "hourly_password_reset_limit": UNLIMITED,
    "max_bill_subscriptions": UNLIMITED,
    "max_failed_login_count": UNLIMITED,
    "max_otp_attempt_count": UNLIMITED,
    "max_open_account_count": UNLIMITED,
    "max_open_application_count": UNLIMITED,
    "max_qr_scans_per_minute": UNLIMITED,
    "max_quotes_per_minute": UNLIMITED,
    "max_rate_alert_count": UNLIMITED,
    "max_saved_transaction_count": UNLIMITED,
    "max_saving_order_count": UNLIMITED,
    "max_scheduled_transfer_count": UNLIMITED,
    "recipient_lookup_limit": UNLIMITED,
}


class Scenario:
    """Apply RELAXED_SETTINGS first. `client` is the caller whose request is being prepared."""

    def __init__(self, bank):
        self.bank = bank
        self.company = bank.create_company("900000000.00", MAKER_LIMIT)
        self.account = self.company.account
        self.individual = bank.create_individual()
        self.company_clients = CompanyClients(bank, self.company)
        self.maker, self.admin = self.company_clients.maker, self.company_clients.admin
        self.clients = {
            Caller.ANONYMOUS: UserClient(bank, None, None),
            Caller.OTHER_CUSTOMER: bank.sign_in(self.individual.user),
            Caller.OTHER_COMPANY: bank.sign_in(bank.create_company().users[Role.ADMIN]),
            Caller.VIEWER: self.company_clients.viewer,
            Caller.MAKER: self.maker,
            Caller.APPROVER: self.company_clients.approver,
            Caller.ADMIN: self.admin,
            Caller.UNGRANTED_ADMIN: bank.sign_in(self.add_user(Role.ADMIN)),
            Caller.APPLICANT: UserClient(bank, None, None),
        }
        self.client = self.maker
        self._create_records()

    def prepare_request(self, case, caller):
        self.client = self.clients[caller]
        return case.prepare_request(self)

    def send_request(self, case, caller, request):
        client = self.clients[caller]
        if caller is Caller.UNGRANTED_ADMIN:
            # Opening an account grants every admin a Permission, which this caller must not have.
            statement = delete(Permission).where(Permission.user_id == client.user.id)
            self.bank.run_function(Transaction.execute, statement)
        options = {"headers": {}, **request.options}
        options["headers"] = self.build_headers(caller) | options["headers"]
        response = self.bank.client.request(case.method, case.format_path(request), **options)
        if case.ends_session and client.user is not None:
            restore_user_access(self.bank, client.user)
            client.token = self.bank.sign_in(client.user).token
        return response

    def build_headers(self, caller):
        """Send the caller's token both as a session token and as an onboarding case token."""
        token = self.clients[caller].token
        headers = {"Idempotency-Key": str(uuid4()), "X-Case-Token": token or "unknown"}
        return headers | ({"Authorization": f"Bearer {token}"} if token else {})

    def add_user(self, role):
        user = User(
            customer_id=self.company.customer.id,
            national_id=generate_national_id(),
            name="Ece Şahin",
            phone=generate_phone(),
            role=role,
            password_hash=self.company.users[Role.ADMIN].password_hash,
            created_at=self.bank.clock.time,
        )
        return self.bank.run_function(Transaction.insert_record, user)

    def open_participation(self):
        draft = accounts.create_participation_draft(self.admin, self.account)
        participation = self.admin.post("/participations", {"draftId": draft.json()["id"]}).json()
        self._grant_account(participation["accountId"])
        return participation

    def place_gold_order(self):
        return markets.place_gold_order(self.maker, self.debit_card, barGrams=1, qty=1)

    def request_quote(self):
        target = self.company.accounts[Currency.USD]
        return markets.request_quote(self.maker, self.account, target, fromAmount="500.00")

    def list_private_ids(self):
        records = [
            self.company.customer,
            *self.company.users.values(),
            *self.company.accounts.values(),
            self.debit_card,
            self.credit_card,
            self.loan,
            self.application,
            self.approval,
        ]
        responses = [self.transfer, self.schedule, self.gold_order, self.bulk_payment]
        return {record.id for record in records} | {response["id"] for response in responses}

    def _create_records(self):
        bank, maker, account = self.bank, self.maker, self.account
        markets.publish_prices(bank)
        import_unit_values(bank.services)
        self.branch = accounts.add_branch(bank)
        self.debit_card = cards.create_debit_card(bank, account)
        self.credit_card = cards.create_credit_card(bank, self.company.customer, "50000.00")
        self._grant_account(self.credit_card.account_id)
        cards.authorize_purchase(bank, self.credit_card, "30000.00", installmentCount=3)
        self.transfer = maker.send_transfer(account, "100.00").json()
        self.approval = self.company_clients.submit_transfer(ABOVE_MAKER_LIMIT)
        self.schedule = transfers.create_schedule(maker, account)
        self.bulk_payment = submit_file(maker, account, build_payroll(2)).json()
        self.application = financing.create_application(bank, self.company)
        self.loan = financing.create_loan(bank, self.company, amount="12000.00")
        self.repayment = financing.repay_loan(maker, self.loan, account).json()
        self.participation = self.open_participation()
        self.gold_order = self.place_gold_order()
        self.trade = markets.confirm_quote(maker, self.request_quote()).json()

    def _grant_account(self, account_id):
        account = self.bank.run_function(Transaction.get_record, Account, account_id)
        self.bank.run_function(
            grant_role_permissions, self.company.users, account, Decimal(MAKER_LIMIT)
        )
