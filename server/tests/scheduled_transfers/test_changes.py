from datetime import date

import pytest

from kervan.auth.actor import load_actor
from kervan.scheduled_transfers.upcoming import list_upcoming_payments
from tests.support.bank import get_error
from tests.support.corporate import sign_in_company
from tests.support.transfers import (
    change_schedule,
    create_schedule,
    create_schedule_draft,
    prepare_schedule_change,
    set_local_time,
)


@pytest.fixture
def schedule(owner, client):
    return create_schedule(client, owner.account, frequency="weekly")


def submit_change(client, schedule, body):
    return client.post(f"/scheduled-transfers/{schedule['id']}/changes", body)


def test_next_run_pays_the_new_amount(bank, owner, client, schedule):
    change_schedule(client, schedule, amount="200.00")
    set_local_time(bank, "2027-02-03T09:00")

    bank.run_worker()

    assert bank.get_balance(owner.account) == "791.63"


def test_amount_change_recalculates_the_fee_estimate(client, schedule):
    assert change_schedule(client, schedule, amount="9000.00").json()["estimatedFee"] == "16.76"


def test_code_confirms_only_its_own_amount(client, schedule):
    body = prepare_schedule_change(client, schedule, amount="200.00")

    assert submit_change(client, schedule, body | {"amount": "900.00"}).status_code == 422


def test_code_is_invalid_after_another_change(client, schedule):
    stale_body = prepare_schedule_change(client, schedule, amount="200.00")
    change_schedule(client, schedule, amount="300.00")

    assert submit_change(client, schedule, stale_body).status_code == 422


def test_cancelled_schedule_cannot_be_changed(client, schedule):
    body = prepare_schedule_change(client, schedule, amount="200.00")
    client.post(f"/scheduled-transfers/{schedule['id']}/cancel")

    assert get_error(submit_change(client, schedule, body)) == (409, "schedule_changed")


def test_amount_above_the_makers_limit_will_need_approval(bank):
    company = sign_in_company(bank)
    schedule = create_schedule(company.maker, company.account)

    changed = change_schedule(company.maker, schedule, amount="15000.00")

    assert changed.json()["willNeedApproval"] is True


@pytest.mark.parametrize(("amount", "expected"), [("100000.00", False), ("100000.01", True)])
def test_amount_above_the_fast_limit_waits_for_a_business_day(owner, client, amount, expected):
    draft = create_schedule_draft(client, owner.account, amount=amount)

    assert draft.json()["waitsForBusinessDay"] is expected


def test_upcoming_payments_list_each_run_with_its_fee(bank, owner, schedule):
    actor = bank.run_function(load_actor, owner.user.id)

    payments = bank.run_function(list_upcoming_payments, actor, date(2027, 2, 10))

    expected = [("2027-02-03", "108.37"), ("2027-02-10", "108.37")]
    assert [(str(item.due_date), str(item.amount)) for item in payments] == expected
