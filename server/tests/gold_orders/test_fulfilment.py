import pytest

from tests.support.bank import get_error, get_wrong_code, run_in_parallel
from tests.support.markets import place_gold_order
from tests.support.staff import get_page_text, sign_in_staff


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def order(client, gold):
    return place_gold_order(client, gold, address="<b>Moda</b> Cad. No: 12")


@pytest.fixture
def ready_order(client, staff, order):
    advance_order(staff, order, "preparing")
    advance_order(staff, order, "ready")
    return get_order(client, order)


def advance_order(staff, order, status, **fields):
    return staff.post(f"/staff/gold-orders/{order['id']}", status=status, **fields)


def get_order(client, order):
    return client.get(f"/gold-orders/{order['id']}").json()


def test_open_order_is_listed(staff, order):
    assert order["reference"] in get_page_text(staff.get("/staff/gold-orders"))


def test_reference_search_ignores_status_case_and_spaces(client, staff, order):
    client.post(f"/gold-orders/{order['id']}/cancel")

    response = staff.get("/staff/gold-orders", reference=f" {order['reference'].lower()} ")

    assert "Cancelled" in get_page_text(response)


def test_address_is_html_escaped(staff, order):
    assert "&lt;b&gt;Moda" in staff.get(f"/staff/gold-orders/{order['id']}").text


def test_delivery_code_is_withheld_until_the_order_is_ready(client, order):
    assert get_order(client, order)["deliveryCode"] is None


def test_staff_never_see_the_delivery_code(staff, ready_order):
    response = staff.get(f"/staff/gold-orders/{ready_order['id']}")

    assert ready_order["deliveryCode"] not in get_page_text(response).split()


def test_delivery_code_with_a_space_delivers_the_order(client, staff, ready_order):
    code = ready_order["deliveryCode"]

    advance_order(staff, ready_order, "delivered", delivery_code=f"{code[:3]} {code[3:]}")

    assert get_order(client, ready_order)["status"] == "delivered"


def test_order_is_not_delivered_without_a_code(client, staff, ready_order):
    response = advance_order(staff, ready_order, "delivered")

    assert "The delivery code is wrong" in get_page_text(response)
    assert get_order(client, ready_order)["status"] == "ready"


def test_correct_code_after_five_wrong_ones_returns_429(staff, ready_order):
    code = ready_order["deliveryCode"]
    for _ in range(5):
        advance_order(staff, ready_order, "delivered", delivery_code=get_wrong_code(code))

    assert advance_order(staff, ready_order, "delivered", delivery_code=code).status_code == 429


@pytest.mark.parametrize("status", ["ready", "delivered", "cancelled", "placed"])
def test_step_cannot_be_skipped(staff, order, status):
    assert advance_order(staff, order, status).status_code == 409


def test_each_step_notifies_the_customer(bank, client, ready_order):
    titles = {item.title["en"] for item in bank.list_notifications(client.user)}

    assert titles == {"Your order is being prepared", "Your order is ready"}


def test_order_in_preparation_cannot_be_cancelled(client, staff, order):
    advance_order(staff, order, "preparing")

    response = client.post(f"/gold-orders/{order['id']}/cancel")

    assert get_error(response) == (409, "gold_order_status_changed")


def test_parallel_cancellation_and_preparation_apply_only_one(bank, client, staff, order, gold):
    actions = [
        lambda: client.post(f"/gold-orders/{order['id']}/cancel"),
        lambda: advance_order(staff, order, "preparing"),
    ]

    run_in_parallel(lambda action: action(), actions)

    outcome = (get_order(client, order)["status"], bank.get_balance(gold))
    assert outcome in {("cancelled", "25.00"), ("preparing", "15.00")}


def cancel_as_staff(staff, order):
    return staff.post(f"/staff/gold-orders/{order['id']}/cancel", reason="Not collected")


@pytest.mark.parametrize("steps", [[], ["preparing"], ["preparing", "ready"]])
def test_staff_refund_an_order_at_any_step_before_delivery(bank, client, staff, order, gold, steps):
    for status in steps:
        advance_order(staff, order, status)

    run_in_parallel(lambda _: cancel_as_staff(staff, order), range(2))

    assert (get_order(client, order)["status"], bank.get_balance(gold)) == ("cancelled", "25.00")


def test_delivered_order_is_not_refunded(staff, ready_order):
    advance_order(staff, ready_order, "delivered", delivery_code=ready_order["deliveryCode"])

    assert cancel_as_staff(staff, ready_order).status_code == 409
