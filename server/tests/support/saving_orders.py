from kervan.common.money import Currency


def build_order_body(owner, currency=Currency.XAU, **fields):
    """Return the body of an order for an Individual or a Company, by default 1 g of gold a week."""
    return {
        "fromAccountId": owner.account.id,
        "toAccountId": owner.accounts[currency].id,
        "quantity": None if "amount" in fields else "1.00",
        "frequency": "weekly",
        "startDate": "2027-02-03",
        **fields,
    }


def create_saving_order(client, owner, currency=Currency.XAU, **fields):
    response = client.post("/saving-orders", build_order_body(owner, currency, **fields))
    assert response.status_code == 200, response.text
    return response.json()


def read_order(bank, user, order):
    return bank.sign_in(user).get(f"/saving-orders/{order['id']}").json()


def list_saving_notices(bank, user):
    """Return the English body of each notification about a saving order, oldest first."""
    notifications = sorted(bank.list_notifications(user), key=lambda item: item.id)
    return [item.body["en"] for item in notifications if item.target == "saving_order"]
