from dev.gateways.rates import pin_prices
from kervan.accounts.service import create_account
from kervan.rates.jobs import refresh_rates


def publish_prices(bank, **prices):
    """Hold each named currency at its (buy, sell) price, and record the feed as the worker does."""
    pin_prices(bank.services.store, prices)
    refresh_rates(bank.services)


def open_account(bank, customer, currency, balance="0"):
    account = bank.run_function(create_account, customer.id, currency)
    bank.deposit_cash(account, balance)
    return account


def request_quote(client, from_account, to_account, **amount):
    body = {"fromAccountId": from_account.id, "toAccountId": to_account.id}
    return client.post("/quotes", body | amount)


def confirm_quote(client, quote_response, **options):
    assert quote_response.status_code == 200, quote_response.text
    return client.post("/fx-trades", {"quoteId": quote_response.json()["quoteId"]}, **options)
