from collections import Counter

import pytest

from kervan.ledger.models import Account, AccountStatus
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import authorize_purchase, get_card, list_installments


def test_debit_purchase_debits_the_account(bank, holder):
    answer = authorize_purchase(bank, holder.debit_card, "120.50").json()

    assert answer == {"status": "approved", "declineReason": None}
    assert bank.get_balance(holder.account) == "879.50"


def test_credit_purchase_uses_the_limit(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "1200.00")

    card = get_card(client, credit_card)
    assert (card["limit"], card["available"], card["debt"]) == ("5000.00", "3800.00", "1200.00")


@pytest.mark.parametrize(
    ("controls", "purchase", "expected_reason"),
    [
        ({"frozen": True}, {}, "card_frozen"),
        ({"onlineOn": False}, {"channel": "online"}, "online_disabled"),
        ({"contactlessOn": False}, {"channel": "contactless"}, "contactless_disabled"),
        ({"abroadOn": False}, {"countryCode": "DE"}, "abroad_disabled"),
        ({"abroadOn": True}, {"countryCode": "DE"}, None),
        ({"onlineOn": False, "contactlessOn": False}, {"channel": "chip"}, None),
        ({}, {"installmentCount": 13}, "installments_unavailable"),
    ],
)
def test_card_controls_determine_the_authorization_result(
    bank, client, credit_card, controls, purchase, expected_reason
):
    client.patch(f"/cards/{credit_card.id}", controls)

    answer = authorize_purchase(bank, credit_card, "100.00", **purchase).json()

    assert answer["declineReason"] == expected_reason
    assert get_card(client, credit_card)["debt"] == ("0.00" if expected_reason else "100.00")


def test_purchase_above_the_available_limit_is_declined(bank, credit_card):
    answer = authorize_purchase(bank, credit_card, "5000.01").json()

    assert answer == {"status": "declined", "declineReason": "insufficient_funds"}


def test_debit_card_has_no_installments(bank, holder):
    answer = authorize_purchase(bank, holder.debit_card, "90.00", installmentCount=3).json()

    assert answer["declineReason"] == "installments_unavailable"


def test_card_of_a_closed_account_is_declined(bank, holder):
    bank.update_record(Account, holder.account, status=AccountStatus.CLOSED)

    answer = authorize_purchase(bank, holder.debit_card, "1.00").json()

    assert answer["declineReason"] == "account_closed"


def test_last_installment_includes_the_rounding_remainder(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "1000.00", installmentCount=3)

    expected = [("2027-03-01", "333.33"), ("2027-04-01", "333.34")]
    assert list_installments(client, credit_card) == expected


def test_only_the_first_installment_is_due_at_once(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "900.00", installmentCount=3)

    card = get_card(client, credit_card)
    assert (card["debt"], card["dueDebt"]) == ("900.00", "300.00")


def test_installment_of_the_31st_falls_on_the_last_day_of_a_short_month(bank, holder, credit_card):
    bank.clock.advance_time(days=58)

    authorize_purchase(bank, credit_card, "300.00", installmentCount=3)

    expected = [("2027-04-30", "100.00"), ("2027-05-31", "100.00")]
    assert list_installments(bank.sign_in(holder.user), credit_card) == expected


def test_credit_purchase_earns_reward_points(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "1000.00")

    assert get_card(client, credit_card)["rewardPoints"] == "2.50"


def test_gold_earns_no_reward_points(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "1000.00", merchantCategoryCode="5944")

    assert get_card(client, credit_card)["rewardPoints"] == "0.00"


def test_parallel_repeats_debit_once(bank, holder):
    responses = run_in_parallel(
        lambda _: authorize_purchase(bank, holder.debit_card, "100.00", reference="P1"), range(6)
    )

    assert {response.json()["status"] for response in responses} == {"approved"}
    assert bank.get_balance(holder.account) == "900.00"


def test_repeat_of_a_declined_purchase_stays_declined(bank, holder):
    authorize_purchase(bank, holder.debit_card, "1500.00", reference="P1")
    bank.deposit_cash(holder.account, "1000.00")

    answer = authorize_purchase(bank, holder.debit_card, "1500.00", reference="P1").json()

    assert answer["status"] == "declined"


def test_reference_reused_with_another_amount_is_a_conflict(bank, holder):
    authorize_purchase(bank, holder.debit_card, "10.00", reference="P1")

    response = authorize_purchase(bank, holder.debit_card, "20.00", reference="P1")

    assert get_error(response) == (409, "conflict")


def test_parallel_purchases_stay_within_the_limit(bank, credit_card):
    responses = run_in_parallel(
        lambda _: authorize_purchase(bank, credit_card, "2000.00"), range(6)
    )

    assert Counter(item.json()["status"] for item in responses) == {"approved": 2, "declined": 4}


def test_purchase_notifies_the_holder(bank, holder):
    authorize_purchase(bank, holder.debit_card, "120.50")

    [notification] = bank.list_notifications(holder.user)
    assert notification.body["tr"] == "Bereket Market: 120,50 TL, 4821 ile biten kart."


def test_unknown_card_token_is_not_found(bank, holder):
    response = authorize_purchase(bank, holder.debit_card, "1.00", cardToken="unknown")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/core/card-authorizations", "/core/card-refunds"])
def test_unsigned_callback_is_refused(bank, path):
    assert bank.internal_client.post(path, json={}).status_code == 401
