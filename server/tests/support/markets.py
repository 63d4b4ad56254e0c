from dev.gateways.rates import pin_prices
from kervan.accounts.service import create_account
from kervan.rates.jobs import refresh_rates


def publish_prices(bank, **prices):
    """Pin each named currency at its (buy, sell) price, and run the worker's rate refresh."""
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


def create_gold_draft(client, payer, **fields):
    """Create a draft paid by an account or card, by default for two 5 g bars to an address."""
    body = {
        "source": "card" if hasattr(payer, "card_token") else "account",
        "sourceId": payer.id,
        "barGrams": 5,
        "qty": 2,
        "delivery": "address",
        "city": "İstanbul",
        "address": "Moda Cad. No: 12 D: 4, Kadıköy",
    }
    return client.post("/gold-orders/drafts", body | fields)


def prepare_gold_order(client, payer, **fields):
    """Return the body of POST /gold-orders for a new draft."""
    draft = create_gold_draft(client, payer, **fields)
    assert draft.status_code == 200, draft.text
    draft_id = draft.json()["id"]
    return {
        "draftId": draft_id,
        **client.request_proof(f"/gold-orders/drafts/{draft_id}/challenge"),
    }


def place_gold_order(client, payer, **fields):
    response = client.post("/gold-orders", prepare_gold_order(client, payer, **fields))
    assert response.status_code == 200, response.text
    return response.json()
