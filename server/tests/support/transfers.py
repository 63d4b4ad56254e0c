from datetime import UTC, datetime

from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import text, update

from kervan.auth.models import Permission
from kervan.common.calendar import ISTANBUL
from kervan.common.crypto import hash_token
from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH
from kervan.common.database.transaction import Transaction
from kervan.gateways.http import GatewayError
from kervan.ledger.models import Account, AccountStatus
from tests.support.bank import OTHER_BANK_IBAN


def set_local_time(bank, iso_time):
    """Set the clock to `iso_time` in Istanbul."""
    bank.clock.time = datetime.fromisoformat(iso_time).replace(tzinfo=ISTANBUL).astimezone(UTC)


def mark_account_closed(bank, account):
    bank.update_record(Account, account, status=AccountStatus.CLOSED)


def update_permission(bank, user, **values):
    statement = update(Permission).where(Permission.user_id == user.id).values(**values)
    bank.run_function(Transaction.execute, statement)


def preview_transfer(client, account, amount, to_iban=OTHER_BANK_IBAN, **fields):
    body = {"fromAccountId": account.id, "toIban": to_iban, "amount": amount, **fields}
    return client.post("/transfers/preview", body)


def list_notification_titles(bank, user):
    return [notification.title["en"] for notification in bank.list_notifications(user)]


def list_core_payments(bank):
    return bank.services.store.list_values("payments")


def create_schedule_draft(client, account, **fields):
    body = {
        "fromAccountId": account.id,
        "toIban": OTHER_BANK_IBAN,
        "toName": client.bank.get_holder_name(fields.get("toIban", OTHER_BANK_IBAN)),
        "amount": "100.00",
        "frequency": "once",
        "startDate": "2027-02-03",
    }
    return client.post("/scheduled-transfers/drafts", {**body, **fields})


def prepare_schedule(client, account, **fields):
    """Return the body of POST /scheduled-transfers for a new draft."""
    draft = create_schedule_draft(client, account, **fields)
    assert draft.status_code == 200, draft.text
    draft_id = draft.json()["id"]
    proof = client.request_proof(f"/scheduled-transfers/drafts/{draft_id}/challenge")
    return {"draftId": draft_id, **proof}


def create_schedule(client, account, **fields):
    return client.post("/scheduled-transfers", prepare_schedule(client, account, **fields)).json()


def prepare_schedule_change(client, schedule, **change):
    path = f"/scheduled-transfers/{schedule['id']}/changes/challenge"
    return {**change, **client.request_proof(path, change)}


def change_schedule(client, schedule, **change):
    body = prepare_schedule_change(client, schedule, **change)
    return client.post(f"/scheduled-transfers/{schedule['id']}/changes", body)


def set_easy_address(bank, address, iban, holder_name=""):
    """Overwrite the directory's entry, whichever bank holds it. `iban=None` removes it."""
    entry = {"address": address, "iban": iban, "holderName": holder_name} if iban else {}
    bank.services.store.save_value("easy_addresses", hash_token(address), entry)


def raise_outage(*_):
    raise GatewayError("the core service is unreachable")


def run_migration_statement(bank, constant_name):
    """Run the SQL that a revision defines as `constant_name` against the current schema."""
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    [module] = [script.module for script in scripts if hasattr(script.module, constant_name)]
    bank.run_function(Transaction.execute, text(getattr(module, constant_name)))
