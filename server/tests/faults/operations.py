"""The clients' operations. Each function records in the history what the server acknowledged."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import partial
from itertools import count

from sqlalchemy import select

from dev.merchants import MERCHANTS, build_authorization
from dev.qr_codes import ATM_CODE, encode_sale_code
from kervan.auth.models import Customer, Role
from kervan.common.calendar import get_local_date
from kervan.common.database.models import generate_id
from kervan.common.money import Currency
from kervan.ledger.models import Account
from kervan.payment_controls.models import ApprovalRequest
from tests.faults.bills import pay_bill
from tests.faults.card_operations import race_capture_and_reversal
from tests.faults.card_statements import pay_card_statement
from tests.faults.client import BusinessError
from tests.faults.company_operations import race_trade_approval
from tests.faults.corrections import correct_transfer
from tests.faults.fake_core import REJECTED_IBAN, RETURNED_IBAN
from tests.faults.loans import repay_loan
from tests.faults.saving_orders import create_saving_order
from tests.support.bank import OTHER_BANK_IBAN

SCHEDULE_RUN_COUNT = 3
_marker_numbers = count()


async def send_havale(client):
    sender, recipient = client.random.sample(client.customers.individuals, 2)
    recipient = client.random.choice([recipient, recipient, client.customers.company]).account
    transfer = await _submit_transfer(client, sender.user, sender.account, recipient.iban)
    client.history.record_sent_transfer(transfer, recipient)


async def send_fast(client):
    sender = _choose_individual(client)
    [iban] = client.random.choices([OTHER_BANK_IBAN, REJECTED_IBAN, RETURNED_IBAN], [8, 1, 1])
    transfer = await _submit_transfer(client, sender.user, sender.account, iban)
    client.history.record_sent_transfer(transfer)


async def correct_fast(client):
    sender = _choose_individual(client)
    iban = client.random.choice([OTHER_BANK_IBAN, RETURNED_IBAN])
    transfer = await _submit_transfer(client, sender.user, sender.account, iban)
    client.history.record_sent_transfer(transfer)
    await correct_transfer(client, transfer)


async def queue_and_cancel_eft(client):
    """One EFT in ten stays queued, so that the run ends with active holds."""
    sender = _choose_individual(client)
    transfer = await _submit_transfer(
        client, sender.user, sender.account, OTHER_BANK_IBAN, type="eft"
    )
    if client.random.random() < 0.1:
        total = Decimal(transfer["amount"]) + Decimal(transfer["fee"])
        client.history.holds[sender.account.id] += total
    else:
        path = f"/transfers/{transfer['id']}/cancel"
        await asyncio.gather(client.post(sender.user, path), client.post(sender.user, path))


async def race_approval(client):
    """The approver races a second approver or the maker's cancellation. At most one succeeds."""
    company, recipient = client.customers.company, _choose_individual(client).account
    maker = company.users[Role.MAKER]
    transfer = await _submit_transfer(client, maker, company.account, recipient.iban)
    select_id = select(ApprovalRequest.id).where(ApprovalRequest.subject_id == transfer["id"])
    [(approval_id,)] = await client.cluster.fetch_rows(select_id)
    path = f"/approvals/{approval_id}"
    decision, successes = {"decision": "approve"}, []

    async def prepare_approval(role):
        user = company.users[role]
        marker = transfer["amount"].replace(".", ",")
        proof = await client.request_proof(user, f"{path}/challenge", marker, decision)
        return user, decision | proof

    async def approve_transfer(user, body):
        with suppress(BusinessError):
            successes.append(await client.post_idempotent(user, f"{path}/decision", body))
            client.history.record_sent_transfer(transfer, recipient)

    async def cancel_transfer():
        with suppress(BusinessError):
            successes.append(await client.post(maker, f"/transfers/{transfer['id']}/cancel"))

    approval = await prepare_approval(Role.APPROVER)
    is_cancelled = client.random.random() < 0.5
    competing_request = (
        cancel_transfer() if is_cancelled else approve_transfer(*await prepare_approval(Role.ADMIN))
    )
    await asyncio.gather(approve_transfer(*approval), competing_request)
    if len(successes) > 1:
        client.history.violations.append(f"transfer_id={transfer['id']} was decided twice")


async def trade_currency(client):
    owner = _choose_individual(client)
    other_account = owner.accounts[client.random.choice([Currency.USD, Currency.XAU])]
    # The added 100 TRY buys at least 0.01 g of gold.
    amount = _choose_amount(client) + 100
    if client.random.random() < 0.55:
        source, target, size = owner.account, other_account, {"fromAmount": amount}
    else:
        source, target, size = other_account, owner.account, {"toAmount": amount}
    body = {"fromAccountId": source.id, "toAccountId": target.id, **size}
    quote = await client.post(owner.user, "/quotes", body)
    trade = await client.post_idempotent(owner.user, "/fx-trades", {"quoteId": quote["quoteId"]})
    client.history.record_change(trade["id"], source.id, -Decimal(quote["total"]))
    client.history.record_change(trade["id"], target.id, quote["toAmount"])


async def purchase_by_card(client):
    owner, amount = _choose_individual(client), _choose_amount(client)
    body = build_authorization(owner.debit_card.card_token, MERCHANTS["fuel"], amount)
    result = await client.post_callback("/core/card-authorizations", body)
    if result["status"] == "declined":
        raise BusinessError(result["declineReason"])
    client.history.record_change(body["reference"], owner.account.id, -amount)
    if client.random.random() < 0.1:
        refund = {"reference": generate_id(), "purchaseReference": body["reference"]}
        await client.post_callback("/core/card-refunds", refund | {"amount": amount})
        client.history.record_change(refund["reference"], owner.account.id, amount)


async def receive_payment(client):
    """Credit slightly less on average than the other operations spend, so that funds run out."""
    account, amount = _choose_individual(client).account, _choose_amount(client, 500)
    body = {"reference": generate_id(), "type": "fast", "toIban": account.iban, "amount": amount}
    sender = {"fromIban": OTHER_BANK_IBAN, "fromName": "Mehmet Işık"}
    await client.post_callback("/core/payments/incoming", body | sender)
    client.history.record_change(body["reference"], account.id, amount)


async def pay_by_qr(client):
    owner, amount = _choose_individual(client), _choose_amount(client)
    session = await client.post(owner.user, "/qr/sessions", {"payload": encode_sale_code(amount)})
    path = f"/qr/sessions/{session['id']}/payment"
    await client.post_idempotent(owner.user, path, {"cardId": owner.debit_card.id})
    client.history.merchant_payments[session["reference"]] = (owner.account.id, -amount)


async def use_atm(client):
    owner, amount = _choose_individual(client), Decimal(client.random.randrange(10, 200, 10))
    kind, change = client.random.choice([("atm_withdraw", -amount), ("atm_deposit", amount)])
    session = await client.post(owner.user, "/qr/sessions", {"payload": ATM_CODE})
    path = f"/qr/sessions/{session['id']}"
    body = {"kind": kind, "accountId": owner.account.id, "amount": amount}
    await client.post_idempotent(owner.user, f"{path}/cash", body)
    client.history.atm_sessions[session["reference"]] = (owner.account.id, change)
    if client.random.random() < 0.3:
        await client.post(owner.user, f"{path}/cancel")


async def schedule_transfer(client):
    sender = _choose_individual(client)
    start_date = get_local_date(datetime.now(UTC)) + timedelta(weeks=1)
    end_date = start_date + timedelta(weeks=SCHEDULE_RUN_COUNT - 1)
    dates = {"frequency": "weekly", "startDate": start_date, "endDate": end_date}
    schedule = await _submit_draft(
        client, "/scheduled-transfers", sender.user, sender.account, OTHER_BANK_IBAN, dates
    )
    client.history.schedule_ids.append(schedule["id"])


OPERATION_WEIGHTS = {
    send_havale: 10,
    send_fast: 6,
    correct_fast: 2,
    queue_and_cancel_eft: 3,
    race_approval: 3,
    race_trade_approval: 2,
    trade_currency: 10,
    purchase_by_card: 39,
    race_capture_and_reversal: 4,
    receive_payment: 18,
    pay_by_qr: 4,
    use_atm: 4,
    schedule_transfer: 1,
    create_saving_order: 2,
    repay_loan: 3,
    pay_card_statement: 3,
    pay_bill: 3,
}


async def _submit_transfer(client, user, account, iban, **fields):
    return await _submit_draft(client, "/transfers", user, account, iban, fields)


async def _submit_draft(client, path, user, account, iban, fields):
    submit_draft = await prepare_draft(client, path, user, account, iban, fields)
    return await submit_draft()


async def prepare_draft(client, path, user, account, iban, fields):
    """Create a draft and get its code. Return the function that submits it."""
    # The prime step gives 19,800 consecutive drafts different amounts from 2.00 to 199.99.
    amount = Decimal(200 + next(_marker_numbers) * 7919 % 19_800).scaleb(-2)
    select_name = select(Customer.name).join(Account).where(Account.iban == iban)
    [(name,)] = await client.cluster.fetch_rows(select_name) or [("Mehmet Işık",)]
    body = {"fromAccountId": account.id, "toIban": iban, "toName": name, **fields}
    draft = await client.post(user, f"{path}/drafts", body | {"amount": amount})
    marker = draft["amount"].replace(".", ",")
    proof = await client.request_proof(user, f"{path}/drafts/{draft['id']}/challenge", marker)
    return partial(client.post_idempotent, user, path, {"draftId": draft["id"], **proof})


def _choose_individual(client):
    return client.random.choice(client.customers.individuals)


def _choose_amount(client, maximum=200):
    return Decimal(client.random.randrange(200, maximum * 100)).scaleb(-2)
