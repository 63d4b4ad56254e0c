import pytest

from dev.qr_codes import encode_sale_code
from kervan.cards.models import Card
from kervan.cards.orders import cancel_open_order
from tests.support import cards, qr
from tests.support.accounts import add_account
from tests.support.bank import get_error
from tests.support.cards import (
    activate_newest_card,
    authorize_purchase,
    get_card,
    get_decline_reason,
    get_newest_issued_card,
)


@pytest.fixture(autouse=True)
def set_holder_address(bank, holder):
    cards.set_address(bank, holder.customer)


@pytest.fixture
def shipped_card(bank, holder, client):
    account = add_account(bank, holder)
    bank.deposit_cash(account, "100.00")
    client.post("/card-orders", {"accountId": account.id}).raise_for_status()
    bank.run_worker()
    return bank.list_records(Card, Card.account_id == account.id)[0]


def report_loss(client, card):
    client.post(f"/cards/{card.id}/loss-reports", {"reason": "stolen"}).raise_for_status()


def test_ordered_card_goes_to_the_customers_address(bank, shipped_card):
    assert get_newest_issued_card(bank)["deliveryAddress"] == cards.ADDRESS


def test_card_is_declined_until_it_is_activated(bank, shipped_card):
    assert get_decline_reason(bank, shipped_card) == "card_not_activated"


def test_activated_card_is_approved(bank, client, shipped_card):
    activate_newest_card(bank, client, shipped_card.id)

    assert get_decline_reason(bank, shipped_card) is None


def test_activation_attempts_are_rate_limited(bank, client, shipped_card):
    wrong_digits = f"{(int(get_newest_issued_card(bank)['lastSixDigits']) + 1) % 10**6:06}"
    path = f"/cards/{shipped_card.id}/activate"

    responses = [client.post(path, {"lastSixDigits": wrong_digits}) for _ in range(6)]

    assert [response.status_code for response in responses] == [422] * 5 + [429]


def test_second_debit_card_for_an_account_is_refused(holder, client):
    response = client.post("/card-orders", {"accountId": holder.account.id})

    assert get_error(response) == (409, "card_already_exists")


def test_lost_card_is_declined_before_the_worker_runs(bank, client, credit_card):
    report_loss(client, credit_card)

    assert get_decline_reason(bank, credit_card) == "card_closed"


def test_lost_card_is_closed_at_the_core_service(bank, client, credit_card):
    report_loss(client, credit_card)

    bank.run_worker()

    assert bank.services.store.find_value("card_closures", credit_card.card_token) is not None


def test_loss_report_clears_the_digits_hash(bank, client, credit_card):
    report_loss(client, credit_card)

    assert bank.list_records(Card, Card.id == credit_card.id)[0].last_six_digits_hash == ""


@pytest.fixture
def replacement(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "900.00", installmentCount=3)
    report_loss(client, credit_card)
    bank.run_worker()
    return activate_newest_card(bank, client, credit_card.id)


def test_replacement_keeps_debt_installments_and_points(client, replacement):
    card = get_card(client, replacement)

    assert (card["debt"], card["dueDebt"], card["rewardPoints"]) == ("900.00", "300.00", "2.25")


def test_only_the_replacement_token_is_approved(bank, credit_card, replacement):
    reasons = [get_decline_reason(bank, card) for card in (credit_card, replacement)]

    assert reasons == ["card_closed", None]


def test_capture_on_the_lost_number_is_posted(bank, client, credit_card, replacement):
    cards.send_capture(bank, credit_card, "100.00", "H1")

    assert get_card(client, replacement)["debt"] == "1000.00"


def test_replacement_is_not_shipped_without_an_address(bank, holder, client, credit_card):
    cards.set_address(bank, holder.customer, None)
    report_loss(client, credit_card)
    bank.run_worker()
    status_without_address = get_card(client, credit_card)["order"]["status"]

    cards.set_address(bank, holder.customer)
    bank.run_worker()

    statuses = (status_without_address, get_card(client, credit_card)["order"]["status"])
    assert statuses == ("requested", "shipped")


def test_replacement_ships_after_another_waiting_order_was_cancelled(
    bank, holder, client, credit_card
):
    cards.set_address(bank, holder.customer, None)
    report_loss(client, credit_card)
    report_loss(client, holder.debit_card)
    bank.run_function(cancel_open_order, holder.debit_card)

    cards.set_address(bank, holder.customer)
    bank.run_worker()

    assert get_card(client, credit_card)["order"]["status"] == "shipped"


@pytest.fixture
def expiring_card(bank, credit_card):
    return bank.update_record(Card, credit_card, expiry_year=2027, expiry_month=3)


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-03-31", None), ("2027-04-01", "card_expired")]
)
def test_card_works_to_the_end_of_its_expiry_month(bank, expiring_card, day, expected):
    cards.set_date(bank, day)

    assert get_decline_reason(bank, expiring_card) == expected


def test_expired_card_cannot_pay_by_qr(bank, sign_in, expiring_card):
    cards.set_date(bank, "2027-04-01")
    client = sign_in()

    response = qr.pay_merchant(client, qr.start_session(client, encode_sale_code()), expiring_card)

    assert get_error(response) == (409, "card_expired")


@pytest.mark.parametrize(("day", "expected_count"), [("2027-02-13", 0), ("2027-02-14", 1)])
def test_card_is_renewed_once_45_days_before_it_expires(bank, expiring_card, day, expected_count):
    cards.run_worker_on(bank, day)
    bank.run_worker()

    assert len(bank.services.store.list_values("cards")) == expected_count


def test_old_card_is_approved_until_its_renewal_is_activated(bank, expiring_card):
    cards.run_worker_on(bank, "2027-02-20")

    assert get_decline_reason(bank, expiring_card) is None


def test_closed_card_is_declined(bank, client, credit_card):
    client.post(f"/cards/{credit_card.id}/close")

    assert get_decline_reason(bank, credit_card) == "card_closed"


def test_card_with_a_debt_cannot_close(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "1.00")

    assert get_error(client.post(f"/cards/{credit_card.id}/close")) == (409, "card_not_settled")


def test_late_capture_on_a_closed_card_is_billed(bank, client, sign_in, credit_card):
    client.post(f"/cards/{credit_card.id}/close")
    cards.send_capture(bank, credit_card, "80.00", "H1")

    cards.run_worker_on(bank, "2027-03-02")

    assert get_card(sign_in(), credit_card)["billing"]["latestStatement"]["totalDue"] == "80.00"


def test_lower_limit_applies_at_once(bank, client, credit_card):
    client.put(f"/cards/{credit_card.id}/limit", {"limit": "100.00"})

    assert get_decline_reason(bank, credit_card, "100.01") == "insufficient_funds"


@pytest.mark.parametrize("limit", ["499.99", "5000.01"])
def test_new_limit_must_be_between_the_debt_and_the_current_limit(bank, client, credit_card, limit):
    authorize_purchase(bank, credit_card, "500.00")

    response = client.put(f"/cards/{credit_card.id}/limit", {"limit": limit})

    assert get_error(response) == (422, "card_limit_out_of_range")
