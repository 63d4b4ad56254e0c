from datetime import date

import pytest

from kervan.auth.actor import load_actor
from kervan.common.money import Currency
from kervan.saving_orders.upcoming import list_upcoming_payments
from tests.support.bank import get_error
from tests.support.financing import run_worker_at
from tests.support.saving_orders import build_order_body, create_saving_order


def test_preview_estimates_the_run_that_reaches_the_goal(client, saver):
    body = build_order_body(saver, goalQuantity="2.50")

    plan = client.post("/saving-orders/preview", body).json()

    assert (plan["estimate"]["total"], plan["estimatedGoalDate"]) == ("5010.00", "2027-02-17")


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"startDate": "2027-02-01"}, "saving_date_invalid"),
        ({"startDate": "9999-12-31"}, "saving_date_invalid"),
        ({"amount": "50.09"}, "trade_too_small"),
        ({"amount": "0.01"}, "trade_too_small"),
        ({"quantity": "999999999999999"}, "trade_too_large"),
    ],
)
def test_invalid_order_is_rejected(client, saver, fields, error_code):
    response = client.post("/saving-orders", build_order_body(saver, **fields))

    assert get_error(response) == (422, error_code)


def test_amount_and_quantity_are_mutually_exclusive(client, saver):
    body = build_order_body(saver, amount="100.00", quantity="1.00")

    assert client.post("/saving-orders", body).status_code == 422


def test_order_is_paid_only_from_try(client, saver):
    body = build_order_body(saver, fromAccountId=saver.accounts[Currency.USD].id)

    assert get_error(client.post("/saving-orders", body))[1] == "account_not_usable"


def test_repeated_request_creates_one_order(client, saver):
    for _ in range(2):
        client.post("/saving-orders", build_order_body(saver), idempotency_key="key")

    assert len(client.get("/saving-orders").json()["items"]) == 1


def test_changed_terms_apply_to_the_next_run(bank, client, saver, gold):
    order = create_saving_order(client, saver, maxPrice="100")

    client.put(f"/saving-orders/{order['id']}", {"amount": "10020.00"})

    run_worker_at(bank, "2027-02-03 09:00")
    assert bank.get_balance(gold) == "2.00"


def test_goal_cannot_be_lowered_to_what_is_saved(bank, client, saver):
    order = create_saving_order(client, saver)
    run_worker_at(bank, "2027-02-03 09:00")

    terms = {"quantity": "1.00", "goalQuantity": "1.00"}
    response = bank.sign_in(saver.user).put(f"/saving-orders/{order['id']}", terms)

    assert get_error(response) == (422, "saving_goal_reached")


def test_repeated_skip_does_not_skip_a_second_run(client, saver):
    path = f"/saving-orders/{create_saving_order(client, saver)['id']}"

    for _ in range(2):
        client.post(f"{path}/skip", {"dueDate": "2027-02-03"})

    assert client.get(path).json()["nextDate"] == "2027-02-10"


def test_cancelled_order_buys_nothing(bank, client, saver, gold):
    client.post(f"/saving-orders/{create_saving_order(client, saver)['id']}/cancel")

    run_worker_at(bank, "2027-02-03 09:00")

    assert bank.get_balance(gold) == "0.00"


def test_cancelled_order_is_listed_as_ended(client, saver):
    order_id = create_saving_order(client, saver)["id"]

    client.post(f"/saving-orders/{order_id}/cancel")

    assert [item["id"] for item in client.get("/saving-orders/ended").json()["items"]] == [order_id]


def test_account_that_an_order_pays_into_cannot_close(client, saver, gold):
    create_saving_order(client, saver)

    assert get_error(client.post(f"/accounts/{gold.id}/close"))[1] == "account_has_pending_item"


def test_upcoming_payments_stop_at_the_goal(bank, client, saver):
    create_saving_order(client, saver, goalQuantity="2")
    actor = bank.run_function(load_actor, saver.user.id)

    payments = bank.run_function(list_upcoming_payments, actor, date(2027, 3, 18))

    assert [(str(item.due_date), str(item.amount)) for item in payments] == [
        ("2027-02-03", "5010.00"),
        ("2027-02-10", "5010.00"),
    ]
