from kervan.common.identifiers import build_iban
from tests.support.bank import OTHER_BANK_IBAN, get_error

UNKNOWN_KERVAN_IBAN = build_iban("09990", "1")


def look_up_iban(client, iban):
    return client.post("/recipients/iban-lookup", {"iban": iban})


def exhaust_lookup_limit(bank, client):
    for _ in range(bank.services.settings.recipient_lookup_limit):
        look_up_iban(client, UNKNOWN_KERVAN_IBAN)


def test_kervan_iban_shows_the_masked_holder(bank, client):
    iban = bank.create_individual(name="İlkay Işık").account.iban

    assert look_up_iban(client, iban).json() == {
        "bankName": "Kervan Katılım",
        "isOwnBank": True,
        "maskedName": "İL**** IŞ****",
    }


def test_other_banks_iban_shows_only_the_bank(client):
    result = look_up_iban(client, OTHER_BANK_IBAN).json()

    assert (result["bankName"], result["maskedName"]) == ("Türkiye Garanti Bankası", None)


def test_unlisted_bank_code_has_no_bank_name(client):
    assert look_up_iban(client, build_iban("00777", "1")).json()["bankName"] is None


def test_lookups_of_unknown_accounts_count_towards_the_rate_limit(bank, sender, client):
    exhaust_lookup_limit(bank, client)

    assert get_error(look_up_iban(client, sender.account.iban)) == (429, "rate_limited")


def test_rate_limit_does_not_cover_other_banks(bank, client):
    exhaust_lookup_limit(bank, client)

    assert look_up_iban(client, OTHER_BANK_IBAN).status_code == 200


def test_recent_recipients_have_each_iban_once_with_its_latest_name(sender, client):
    client.send_transfer(sender.account, "1.00", toName="Mehmet")
    client.send_transfer(sender.account, "1.00", build_iban("00064", "7"), toName="Deniz")
    client.send_transfer(sender.account, "1.00", toName="Mehmet Işık")

    items = client.get("/recipients").json()["items"]

    assert [item["name"] for item in items] == ["Mehmet Işık", "Deniz"]


def test_draft_is_not_a_recent_recipient(sender, client):
    client.create_draft(sender.account, "1.00")

    assert client.get("/recipients").json()["items"] == []
