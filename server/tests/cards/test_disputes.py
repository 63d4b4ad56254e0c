import pytest

from tests.support import cards
from tests.support.bank import get_error
from tests.support.staff import decide_as_second_employee, sign_in_staff


@pytest.fixture
def open_dispute(bank, holder, sign_in):
    cards.authorize_purchase(bank, holder.debit_card, "300.00", reference="P1")
    [purchase] = cards.list_transactions(sign_in(), holder.debit_card)
    path = f"/card-transactions/{purchase['id']}/dispute"
    return lambda: sign_in().post(path, {"message": "Ürün gelmedi."})


def decide_dispute(bank, case, action):
    path = f"/staff/support-cases/{case.json()['id']}/reply"
    sign_in_staff(bank).post(path, intent=action, message="İncelendi.", message_count="1")


def test_dispute_case_is_due_in_twenty_days(open_dispute):
    assert open_dispute().json()["dueAt"].startswith("2027-02-21")


def test_purchase_is_disputed_once(open_dispute):
    open_dispute()

    assert get_error(open_dispute()) == (409, "purchase_not_disputable")


def test_old_purchase_cannot_be_disputed(bank, open_dispute):
    bank.clock.advance_time(days=121)

    assert get_error(open_dispute()) == (409, "purchase_not_disputable")


def test_upheld_dispute_refunds_the_unrefunded_amount(bank, holder, open_dispute):
    decide_dispute(bank, open_dispute(), "uphold")
    cards.send_refund(bank, "P1", "100.00")

    decide_as_second_employee(bank)

    assert bank.get_balance(holder.account) == "1000.00"


def test_merchant_refund_after_an_upheld_dispute_pays_nothing(bank, holder, open_dispute):
    decide_dispute(bank, open_dispute(), "uphold")
    decide_as_second_employee(bank)

    cards.send_refund(bank, "P1", "300.00")

    assert bank.get_balance(holder.account) == "1000.00"


def test_declined_dispute_shows_on_the_purchase(bank, holder, sign_in, open_dispute):
    decide_dispute(bank, open_dispute(), "decline")

    assert cards.list_transactions(sign_in(), holder.debit_card)[0]["disputeStatus"] == "declined"
