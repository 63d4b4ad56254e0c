"""The server under test, with shortcuts for arranging data and acting as a user."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev import factories
from dev.apps import create_dev_api
from dev.callbacks import post_signed_callback
from dev.clocks import FrozenClock
from dev.databases import create_databases, get_stand_in_url
from dev.gateways.sms import list_sent_sms
from dev.services import DevServices
from dev.store import StandInStore
from kervan.auth.models import Customer
from kervan.auth.sessions import start_session
from kervan.common.database.migrations import migrate_database
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.internal_api import create_internal_api
from kervan.ledger.models import Account
from kervan.notifications.models import Notification
from kervan.worker import Worker

OTHER_BANK_IBAN = build_iban("00062", "4710062988")


@dataclass
class Bank:
    services: object
    clock: object
    client: object
    internal_client: object

    def create_individual(self, balance="1000.00", **options):
        return factories.create_individual(self.services, Decimal(balance), **options)

    def create_company(self, balance="100000.00", maker_limit="10000.00"):
        return factories.create_company(self.services, Decimal(balance), Decimal(maker_limit))

    def sign_in(self, user):
        """Start a session without a password. It expires after five idle minutes of `clock`."""
        return UserClient(self, user, self.run_function(start_session, user.id))

    def run_function(self, function, *args, **kwargs):
        return self.services.run_in_transaction_sync(function, *args, **kwargs)

    def run_worker(self):
        """Run every timed job once, then empty the outbox."""
        worker = Worker(self.services)
        worker.run_each_job_once()
        while worker.deliver_messages():
            pass

    def send_callback(self, path, payload):
        return post_signed_callback(self.services, self.internal_client, path, payload)

    def deposit_cash(self, account, amount):
        self.run_function(factories.deposit_cash, account, Decimal(amount))

    def update_record(self, model, record, **values):
        return self.run_function(Transaction.update_record, model, record, **values)

    def list_records(self, model, *conditions):
        return self.run_function(Transaction.fetch_all, select(model).where(*conditions))

    def get_account(self, account):
        return self.run_function(Transaction.get_record, Account, account.id)

    def get_holder_name(self, iban):
        names = select(Customer.name).join(Account).where(Account.iban == iban)
        row = self.run_function(Transaction.fetch_one, names)
        return row.name if row else "Mehmet Işık"

    def get_balance(self, account):
        return str(self.get_account(account).balance)

    def list_sms(self, phone):
        return list_sent_sms(self.services.store, phone)

    def list_notifications(self, user):
        return self.list_records(Notification, Notification.user_id == user.id)

    def build_proof(self, challenge_response, phone):
        """Return the `challengeId` of `challenge_response` and the latest code sent to `phone`."""
        assert challenge_response.status_code == 200, challenge_response.text
        challenge_id = challenge_response.json()["challengeId"]
        return {"challengeId": challenge_id, "otpCode": self.list_sms(phone)[0].otp_code}


@dataclass
class UserClient:
    bank: Bank
    user: object
    token: str

    def send_request(self, method, path, idempotency_key=None, **options):
        headers = {
            "Authorization": f"Bearer {self.token}",
            "Idempotency-Key": idempotency_key or str(uuid4()),
        }
        return self.bank.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.send_request("GET", path, params=params or None)

    def post(self, path, json=None, **options):
        return self.send_request("POST", path, json=json, **options)

    def put(self, path, json=None):
        return self.send_request("PUT", path, json=json)

    def patch(self, path, json=None):
        return self.send_request("PATCH", path, json=json)

    def delete(self, path):
        return self.send_request("DELETE", path)

    def request_proof(self, challenge_path, json=None):
        return self.bank.build_proof(self.post(challenge_path, json), self.user.phone)

    def create_draft(self, account, amount, to_iban=OTHER_BANK_IBAN, **fields):
        body = {
            "fromAccountId": account.id,
            "toIban": to_iban,
            "toName": self.bank.get_holder_name(to_iban),
        }
        return self.post("/transfers/drafts", {**body, "amount": amount, **fields})

    def prepare_transfer(self, account, amount, to_iban=OTHER_BANK_IBAN, **fields):
        """Return the body of POST /transfers for a new draft."""
        draft = self.create_draft(account, amount, to_iban, **fields)
        assert draft.status_code == 200, draft.text
        draft_id = draft.json()["id"]
        return {
            "draftId": draft_id,
            **self.request_proof(f"/transfers/drafts/{draft_id}/challenge"),
        }

    def send_transfer(self, account, amount, to_iban=OTHER_BANK_IBAN, **fields):
        return self.post("/transfers", self.prepare_transfer(account, amount, to_iban, **fields))


@contextmanager
def run_bank(url, start_time):
    """Yield a Bank on a new database at `url`."""
    create_databases(url, drop_existing=True)
    store = StandInStore(get_stand_in_url(url))
    clock = FrozenClock(start_time)
    services = DevServices(url, store, clock)
    migrate_database(services.engine)
    with (
        TestClient(create_dev_api(services, "http://testserver")) as client,
        TestClient(create_internal_api(services)) as internal_client,
    ):
        # A thread limiter belongs to one event loop, so both apps run on the same one.
        internal_client.portal = client.portal
        yield Bank(services, clock, client, internal_client)


def get_error(response):
    return response.status_code, response.json().get("errorCode")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def run_in_parallel(function, arguments):
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
