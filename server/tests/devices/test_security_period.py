from collections import Counter
from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from kervan.accounts.service import create_account
from kervan.auth.models import Role, User
from kervan.common.money import Currency
from kervan.payment_controls.limits import release_daily_limits, release_limit
from kervan.payment_controls.personal_limits import (
    CashLimitError,
    SecurityPeriodLimitError,
    reserve_card_cash,
)
from tests.support.bank import get_error, run_in_parallel
from tests.support.devices import activate_phone, sign_in_with_phone, sign_in_with_sms
from tests.support.identity import reset_password
from tests.support.staff import correct_entry_of

LIMIT_EXCEEDED = (422, "security_period_limit_exceeded")


@pytest.fixture
def owner(bank):
    return bank.create_individual("100000.00")


def sign_in_after_reset(bank, user, **fields):
    bank.clock.advance_time(minutes=1)
    reset_password(bank, user, **fields)
    return bank.sign_in(user)


def create_large_draft(client, owner):
    return client.create_draft(owner.account, "10000.01")


def withdraw_cash(bank, owner, subject_id, amount):
    bank.run_function(reserve_card_cash, owner.customer.id, subject_id, Decimal(amount))


def test_limit_error_has_reason_end_time_and_remaining_amount(bank, owner):
    client = sign_in_after_reset(bank, owner.user)
    client.send_transfer(owner.account, "6000.00")

    problem = client.create_draft(owner.account, "4000.01").json()

    assert (problem["values"], datetime.fromisoformat(problem["lockedUntil"])) == (
        {"remaining": "4000.00", "currency": "TRY", "securityReason": "password_reset"},
        bank.clock.get_time() + timedelta(hours=24),
    )


def test_period_ends_after_24_hours(bank, owner):
    reset_password(bank, owner.user)
    bank.clock.advance_time(hours=24)

    assert create_large_draft(bank.sign_in(owner.user), owner).status_code == 200


def test_parallel_transfers_stay_within_the_limit(bank, owner):
    client = sign_in_after_reset(bank, owner.user)
    bodies = [client.prepare_transfer(owner.account, "4000.00") for _ in range(5)]

    responses = run_in_parallel(lambda body: client.post("/transfers", body), bodies)

    assert Counter(response.status_code for response in responses) == {200: 2, 422: 3}


def test_recipient_paid_before_the_period_is_exempt(bank, owner):
    bank.sign_in(owner.user).send_transfer(owner.account, "1.00")
    client = sign_in_after_reset(bank, owner.user)

    assert client.send_transfer(owner.account, "50000.00").json()["status"] == "sent"


def test_recipient_paid_during_the_period_is_not_exempt_after_an_extension(bank, owner):
    activate_phone(bank.sign_in(owner.user))
    sign_in_with_sms(bank, owner.user).send_transfer(owner.account, "1.00")
    bank.clock.advance_time(minutes=1)

    response = create_large_draft(sign_in_with_sms(bank, owner.user), owner)

    assert get_error(response) == LIMIT_EXCEEDED


def test_corrected_transfer_still_counts_in_the_period(bank, owner):
    client = sign_in_after_reset(bank, owner.user)
    transfer = client.send_transfer(owner.account, "6000.00").json()

    correct_entry_of(bank, transfer["id"])

    assert get_error(client.create_draft(owner.account, "4000.01")) == LIMIT_EXCEEDED


def test_own_account_is_exempt(bank, owner):
    iban = bank.run_function(create_account, owner.customer.id, Currency.TRY).iban
    client = sign_in_after_reset(bank, owner.user)

    assert client.send_transfer(owner.account, "50000.00", iban).json()["status"] == "sent"


def test_replacing_the_active_phone_starts_a_period(bank, owner):
    client = bank.sign_in(owner.user)
    activate_phone(client)
    activate_phone(client)

    assert get_error(create_large_draft(client, owner)) == LIMIT_EXCEEDED


def test_first_activation_and_its_sign_in_start_no_period(bank, owner):
    client = sign_in_with_phone(bank, owner.user, activate_phone(bank.sign_in(owner.user)))

    assert create_large_draft(client, owner).status_code == 200


def test_first_password_starts_no_period(bank, owner):
    bank.update_record(User, owner.user, password_hash=None)

    assert create_large_draft(sign_in_after_reset(bank, owner.user), owner).status_code == 200


def test_company_transfer_above_the_period_limit_is_pending_approval(bank):
    company = bank.create_company(maker_limit="50000.00")
    number = company.customer.customer_number
    maker = sign_in_after_reset(bank, company.users[Role.MAKER], companyNo=number)

    assert maker.send_transfer(company.account, "10000.01").json()["status"] == "pending_approval"


def test_card_cash_counts_in_the_period(bank, owner):
    sign_in_after_reset(bank, owner.user).send_transfer(owner.account, "6000.00")

    with pytest.raises(SecurityPeriodLimitError):
        withdraw_cash(bank, owner, "first", "4010.00")


def test_cash_above_the_daily_limit_is_rejected(bank, owner):
    withdraw_cash(bank, owner, "first", "25000.00")

    with pytest.raises(CashLimitError):
        withdraw_cash(bank, owner, "second", "10.00")


def test_undispensed_cash_is_released_from_the_daily_limit(bank, owner):
    withdraw_cash(bank, owner, "first", "25000.00")
    bank.run_function(release_limit, "first", Decimal("100.00"))

    with pytest.raises(CashLimitError, match=r"remaining=100\.00"):
        withdraw_cash(bank, owner, "second", "110.00")


def test_corrected_cash_is_released_from_the_daily_limit(bank, owner):
    withdraw_cash(bank, owner, "first", "25000.00")
    bank.run_function(release_daily_limits, "first")

    with pytest.raises(CashLimitError, match=r"remaining=25000"):
        withdraw_cash(bank, owner, "second", "25010.00")
