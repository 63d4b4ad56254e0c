from kervan.transfers import recipients
from tests.support.bank import OTHER_BANK_IBAN, get_error


def keep_recipient(client, **fields):
    return client.put("/recipients", {"iban": OTHER_BANK_IBAN, "name": "Mehmet Işık", **fields})


def remove_recipient(client):
    return client.post("/recipients/removal", {"iban": OTHER_BANK_IBAN})


def list_recipients(client):
    return [(item["label"], item["isKept"]) for item in client.get("/recipients").json()["items"]]


def test_kept_recipient_replaces_its_recent_entry(sender, client):
    client.send_transfer(sender.account, "1.00")

    keep_recipient(client, label="Ev sahibi")

    assert list_recipients(client) == [("Ev sahibi", True)]


def test_saving_the_same_iban_again_replaces_its_label(client):
    keep_recipient(client, label="Ev sahibi")

    keep_recipient(client, label="Mehmet Bey")

    assert list_recipients(client) == [("Mehmet Bey", True)]


def test_removed_recipient_is_not_listed_as_recent(sender, client):
    client.send_transfer(sender.account, "1.00")
    keep_recipient(client)

    remove_recipient(client)

    assert list_recipients(client) == []


def test_removed_recipient_is_listed_again_after_a_new_transfer(bank, sender, client):
    client.send_transfer(sender.account, "1.00")
    remove_recipient(client)
    assert list_recipients(client) == []
    bank.clock.advance_time(seconds=1)

    client.send_transfer(sender.account, "1.00")

    assert list_recipients(client) == [(None, False)]


def test_kept_recipient_is_not_listed_for_another_user(bank, client):
    keep_recipient(client)

    assert list_recipients(bank.sign_in(bank.create_individual().user)) == []


def test_kept_count_is_limited(sender, client, monkeypatch):
    monkeypatch.setattr(recipients, "MAX_KEPT_COUNT", 1)
    keep_recipient(client)

    response = keep_recipient(client, iban=sender.account.iban)

    assert get_error(response) == (409, "too_many_recipients")
