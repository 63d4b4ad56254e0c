def scan_code(client, payload):
    return client.post("/qr/sessions", {"payload": payload})


def start_session(client, payload):
    response = scan_code(client, payload)
    assert response.status_code == 200, response.text
    return response.json()


def get_status(client, session):
    return client.get(f"/qr/sessions/{session['id']}").json()["status"]


def pay_merchant(client, session, card, idempotency_key=None, **fields):
    path = f"/qr/sessions/{session['id']}/payment"
    return client.post(path, {"cardId": card.id, **fields}, idempotency_key=idempotency_key)


def confirm_cash(client, session, account, amount, kind="atm_withdraw"):
    body = {"kind": kind, "accountId": account.id, "amount": amount}
    return client.post(f"/qr/sessions/{session['id']}/cash", body)


def report_completion(bank, session, amount):
    path = f"/core/atm-sessions/{session['reference']}/completed"
    return bank.send_callback(path, {"amount": amount})


def report_cancellation(bank, session):
    return bank.send_callback(f"/core/atm-sessions/{session['reference']}/cancelled", {})
