from decimal import Decimal

import pytest

from kervan.common.money import Currency
from tests.support import markets
from tests.support.bank import get_error
from tests.support.corporate import change_user, prepare_decision, send_decision


@pytest.fixture(autouse=True)
def publish_prices(bank):
    markets.publish_prices(bank)


@pytest.fixture
def dollars(company):
    return company.company.accounts[Currency.USD]


@pytest.fixture
def pending_trade(company, dollars):
    """The ApprovalRequest of a purchase of 500 dollars."""
    quote = markets.request_quote(company.maker, company.account, dollars, toAmount="500")
    return company.find_request(markets.confirm_quote(company.maker, quote).json()["id"])


def request_quote(client, request):
    return client.post(f"/approvals/{request.id}/quote").json()


def get_trade(company, request):
    return company.maker.get(f"/fx-trades/{request.subject_id}").json()


def test_trade_above_the_limit_is_pending_and_moves_no_money(bank, company, pending_trade):
    assert get_trade(company, pending_trade)["status"] == "pending_approval"
    assert bank.get_balance(company.account) == "100000.00"


def test_approver_trades_at_their_fresh_quote(bank, company, dollars, pending_trade):
    markets.publish_prices(bank, USD=("59.00", "60.00"))
    quote = request_quote(company.approver, pending_trade)

    item = send_decision(company.approver, pending_trade, quoteId=quote["quoteId"]).json()

    assert (item["amount"], bank.get_balance(dollars)) == ("30000.00", "500.00")
    assert Decimal(bank.get_balance(company.account)) == 100_000 - Decimal(quote["total"])


def test_fresh_quote_keeps_the_amount_to_pay_if_the_maker_chose_that(bank, company, dollars):
    quote = markets.request_quote(company.maker, company.account, dollars, fromAmount="30000")
    request = company.find_request(markets.confirm_quote(company.maker, quote).json()["id"])
    markets.publish_prices(bank, USD=("59.00", "60.00"))

    paid = Decimal(request_quote(company.approver, request)["fromAmount"])

    assert request.amount - Decimal("0.60") < paid <= request.amount


def test_makers_price_is_never_used(company, pending_trade):
    assert get_error(send_decision(company.approver, pending_trade)) == (410, "quote_expired")


def test_expired_quote_leaves_the_code_usable(bank, company, pending_trade):
    path = f"/approvals/{pending_trade.id}/decision"
    body = prepare_decision(company.approver, pending_trade)
    old_quote = request_quote(company.approver, pending_trade)
    bank.clock.advance_time(seconds=31)
    markets.publish_prices(bank)

    refused = company.approver.post(path, body | {"quoteId": old_quote["quoteId"]})
    new_quote = request_quote(company.approver, pending_trade)
    accepted = company.approver.post(path, body | {"quoteId": new_quote["quoteId"]})

    assert (refused.status_code, accepted.status_code) == (410, 200)


def test_approval_limit_applies_to_the_fresh_price(bank, company, pending_trade):
    company.update_permission(company.approver, approval_limit=pending_trade.amount)
    markets.publish_prices(bank, USD=("59.00", "60.00"))
    quote = request_quote(company.approver, pending_trade)

    response = send_decision(company.approver, pending_trade, quoteId=quote["quoteId"])

    assert get_error(response) == (403, "approval_limit_exceeded")


def test_quote_for_another_trade_is_refused(company, dollars, pending_trade):
    own_quote = markets.request_quote(company.admin, company.account, dollars, toAmount="1").json()

    response = send_decision(company.admin, pending_trade, quoteId=own_quote["quoteId"])

    assert get_error(response) == (409, "quote_used")


def test_approvers_quote_cannot_confirm_a_separate_trade(company, pending_trade):
    quote = request_quote(company.admin, pending_trade)

    response = company.admin.post("/fx-trades", {"quoteId": quote["quoteId"]})

    assert get_error(response) == (409, "quote_used")


def test_rejected_trade_shows_the_reason(company, pending_trade):
    send_decision(company.approver, pending_trade, "reject", reason="Kur yüksek")

    trade = get_trade(company, pending_trade)

    assert (trade["status"], trade["rejectReason"]) == ("rejected", "Kur yüksek")


def test_maker_withdraws_a_pending_trade(company, pending_trade):
    company.maker.post(f"/fx-trades/{pending_trade.subject_id}/cancel")

    assert company.approver.get(f"/approvals/{pending_trade.id}").json()["status"] == "cancelled"


def test_taken_over_trade_runs_in_the_admins_name(company, pending_trade):
    change_user(
        company.admin, company.maker.user.id, isActive=False, takeOverIds=[pending_trade.id]
    )
    quote = request_quote(company.approver, pending_trade)

    item = send_decision(company.approver, pending_trade, quoteId=quote["quoteId"]).json()

    assert item["status"] == "approved"


def test_code_names_the_amount_that_the_fresh_quote_keeps(bank, company, pending_trade):
    prepare_decision(company.approver, pending_trade)

    assert "500,00 USD tutarındaki USD/TRY" in bank.list_sms(company.approver.user.phone)[0].text
