from collections import Counter

from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.ledger.models import Account, AccountStatus, Posting
from tests.support.bank import get_error, run_in_parallel
from tests.support.markets import confirm_quote, publish_prices, request_quote
from tests.support.staff import correct_entry_of


def test_trade_moves_both_legs(bank, client, lira, gold):
    trade = confirm_quote(client, request_quote(client, lira, gold, toAmount="2")).json()

    assert trade["status"] == "completed"
    assert (bank.get_balance(lira), bank.get_balance(gold)) == ("7953.15", "2.00")


def test_tax_is_its_own_statement_line(bank, client, lira, gold):
    trade = confirm_quote(client, request_quote(client, lira, gold, toAmount="2")).json()

    lines = bank.list_records(
        Posting, Posting.subject_id == trade["id"], Posting.account_id == lira.id
    )

    assert {line.kind: str(line.amount) for line in lines} == {
        "fx_trade": "-12022.80",
        "tax": "-24.05",
    }


def test_arbitrage_leaves_the_lira_account_untouched(bank, client, lira, dollars, gold):
    bank.deposit_cash(dollars, "200")

    confirm_quote(client, request_quote(client, dollars, gold, toAmount="1"))

    balances = [bank.get_balance(account) for account in (lira, dollars, gold)]
    assert balances == ["20000.00", "49.71", "1.00"]


def test_quoted_price_is_valid_after_29_seconds(bank, client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")
    bank.clock.advance_time(seconds=29)
    publish_prices(bank, USD=("50", "51"))

    assert confirm_quote(client, quote).json()["fromAmount"] == "410.00"


def test_expired_quote_returns_410(bank, client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")
    bank.clock.advance_time(seconds=31)

    assert get_error(confirm_quote(client, quote)) == (410, "quote_expired")


def test_quote_used_in_parallel_trades_once(bank, client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")

    responses = run_in_parallel(lambda _: confirm_quote(client, quote), range(6))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "quote_used"): 5}
    assert bank.get_balance(dollars) == "10.00"


def test_parallel_trades_cannot_overdraw(bank, client, lira, dollars):
    quotes = [request_quote(client, lira, dollars, toAmount="300") for _ in range(4)]

    responses = run_in_parallel(lambda quote: confirm_quote(client, quote), quotes)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (422, "insufficient_funds"): 3}


def test_repeated_key_replays_the_trade_after_the_quote_expires(bank, client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")
    first = confirm_quote(client, quote, idempotency_key="key")
    bank.clock.advance_time(seconds=60)

    assert confirm_quote(client, quote, idempotency_key="key").json() == first.json()


def test_outcome_can_be_read_by_the_quote_id(client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")
    path = f"/fx-trades/{quote.json()['quoteId']}"
    status_before = client.get(path).json()["status"]

    confirm_quote(client, quote)

    assert (status_before, client.get(path).json()["status"]) == ("quoted", "completed")


def test_closed_target_account_leaves_the_source_untouched(bank, client, lira, dollars):
    quote = request_quote(client, lira, dollars, toAmount="10")
    bank.update_record(Account, dollars, status=AccountStatus.CLOSED)

    assert get_error(confirm_quote(client, quote)) == (409, "account_closed")
    assert bank.get_balance(lira) == "20000.00"


def test_another_customer_cannot_read_a_trade(bank, client, lira, dollars):
    trade = confirm_quote(client, request_quote(client, lira, dollars, toAmount="10")).json()
    other_client = bank.sign_in(bank.create_individual().user)

    assert other_client.get(f"/fx-trades/{trade['id']}").status_code == 404


def test_colleague_cannot_use_a_quote(bank):
    company = bank.create_company()
    maker, admin = (bank.sign_in(company.users[role]) for role in (Role.MAKER, Role.ADMIN))
    quote = request_quote(maker, company.account, company.accounts[Currency.USD], toAmount="1")

    assert confirm_quote(admin, quote).status_code == 404


def test_only_the_trade_that_staff_reversed_has_a_correction_time(bank, client, lira, gold):
    corrected = confirm_quote(client, request_quote(client, lira, gold, toAmount="1")).json()
    other = confirm_quote(client, request_quote(client, lira, gold, toAmount="1")).json()

    correct_entry_of(bank, corrected["id"])

    trades = [client.get(f"/fx-trades/{trade['id']}").json() for trade in (corrected, other)]
    assert [trade["correctedAt"] is not None for trade in trades] == [True, False]
