import pytest

from dev.qr_codes import encode_sale_code
from tests.support import qr
from tests.support.bank import get_error
from tests.support.cards import (
    authorize_purchase,
    get_decline_reason,
    list_notice_titles,
    list_statements,
    pay_card,
    run_worker_on,
    send_refund,
    set_date,
    skip_to_date,
)
from tests.support.staff import get_page_text, sign_in_staff


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-03-14", None), ("2027-03-15", "payment_overdue")]
)
def test_purchase_is_declined_when_the_minimum_is_three_days_overdue(
    bank, billed_card, day, expected
):
    set_date(bank, day)

    assert get_decline_reason(bank, billed_card) == expected


@pytest.mark.parametrize(("amount", "expected"), [("199.99", "payment_overdue"), ("200.00", None)])
def test_purchase_is_approved_after_the_overdue_minimum_is_paid(
    bank, holder, sign_in, billed_card, amount, expected
):
    set_date(bank, "2027-03-20")

    pay_card(sign_in(), billed_card, holder.account, amount)

    assert get_decline_reason(bank, billed_card) == expected


def test_refund_of_a_billed_purchase_pays_the_minimum(bank, billed_card):
    send_refund(bank, "P1", "200.00")

    run_worker_on(bank, "2027-04-02")

    assert get_decline_reason(bank, billed_card) is None


@pytest.mark.parametrize("day", ["2027-03-20", "2027-04-02"])
def test_refund_of_a_later_purchase_does_not_pay_the_minimum(bank, billed_card, day):
    authorize_purchase(bank, billed_card, "900.00", reference="P2")
    send_refund(bank, "P2", "900.00")

    run_worker_on(bank, day)

    assert get_decline_reason(bank, billed_card) == "payment_overdue"


def test_overdue_card_stays_declined_after_a_new_statement(bank, billed_card):
    run_worker_on(bank, "2027-04-02")

    assert get_decline_reason(bank, billed_card) == "payment_overdue"


def test_overdue_card_cannot_pay_by_qr(bank, sign_in, billed_card):
    set_date(bank, "2027-03-20")
    client = sign_in()

    response = qr.pay_merchant(client, qr.start_session(client, encode_sale_code()), billed_card)

    assert get_error(response) == (409, "card_payment_overdue")


@pytest.mark.parametrize(("amount", "expected"), [("999.99", "card_suspended"), ("1000.00", None)])
def test_three_missed_minimums_suspend_the_card_until_all_is_paid(
    bank, holder, sign_in, billed_card, amount, expected
):
    skip_to_date(bank, "2027-05-20")

    pay_card(sign_in(), billed_card, holder.account, amount)

    assert get_decline_reason(bank, billed_card) == expected


def test_card_stays_suspended_after_a_minimum_is_paid_on_time(bank, holder, sign_in, billed_card):
    skip_to_date(bank, "2027-06-02")
    pay_card(sign_in(), billed_card, holder.account, "500.00")

    run_worker_on(bank, "2027-07-02")

    assert get_decline_reason(bank, billed_card) == "card_suspended"


def test_minimum_paid_on_time_resets_the_missed_count(bank, holder, sign_in, billed_card):
    skip_to_date(bank, "2027-05-02")
    pay_card(sign_in(), billed_card, holder.account, "200.00")

    skip_to_date(bank, "2027-06-20")

    assert get_decline_reason(bank, billed_card) == "payment_overdue"


def test_limit_increase_for_a_suspended_card_is_rejected(bank, sign_in, billed_card):
    skip_to_date(bank, "2027-05-20")
    body = {"cardId": billed_card.id, "requestedLimit": "9000.00", "monthlyIncome": "50000.00"}

    assert get_error(sign_in().post("/card-applications", body)) == (409, "card_suspended")


def test_each_reminder_is_sent_once(bank, holder, billed_card):
    for day in (8, 9, 10, 12, 13, 14):
        run_worker_on(bank, f"2027-03-{day:02}")

    assert sorted(list_notice_titles(bank, holder.user)) == [
        "Card purchase",
        "Your card payment is due soon",
        "Your card payment is overdue",
        "Your card statement is ready",
    ]


def test_paid_statement_gets_no_reminder(bank, holder, sign_in, billed_card):
    pay_card(sign_in(), billed_card, holder.account, "1000.00")

    run_worker_on(bank, "2027-03-09")
    run_worker_on(bank, "2027-03-13")

    assert len(bank.list_notifications(holder.user)) == 2


def test_statement_shows_the_overdue_amount(bank, sign_in, billed_card):
    set_date(bank, "2027-03-13")

    [statement] = list_statements(sign_in(), billed_card)

    assert (statement["status"], statement["overdueAmount"]) == ("overdue", "200.00")


def test_staff_see_arrears(bank, billed_card):
    set_date(bank, "2027-03-20")

    page_text = get_page_text(sign_in_staff(bank).get("/staff/cards/arrears"))

    assert "9034 200.00 TRY 1,000.00 TRY 8 Overdue" in page_text
