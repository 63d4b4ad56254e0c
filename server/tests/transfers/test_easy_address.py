import pytest

from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.gateways.payments import EasyAddressEntry
from tests.support.bank import OTHER_BANK_IBAN, get_error
from tests.support.transfers import list_core_payments, set_easy_address


def register_at_other_bank(bank, address):
    entry = EasyAddressEntry(address=address, iban=OTHER_BANK_IBAN, holder_name="Mehmet Işık")
    bank.services.gateways.payments.register_easy_address(entry)


def look_up_address(client, address):
    return client.post("/recipients/easy-address-lookup", {"easyAddress": address})


def register_phone(client, account):
    return client.put("/easy-address", {"accountId": account.id})


@pytest.mark.parametrize(
    ("address", "text"),
    [
        ("5321234567", "0532 123 45 67"),
        ("5321234567", "+90 (532) 123-45-67"),
        ("isik@example.com", " İsik@Example.COM "),
        ("5321234567", "0090 532 123 45 67"),
        ("VKN1234567890", "123 456 7890"),
        ("VKN5401234565", "vkn 5401234565"),
        ("19090909018", "190 909 090 18"),
    ],
)
def test_address_as_typed_resolves_to_a_masked_name(bank, client, address, text):
    register_at_other_bank(bank, address)

    recipient = look_up_address(client, text).json()

    assert (recipient["name"], recipient["iban"]) == ("ME**** IŞ****", OTHER_BANK_IBAN)


@pytest.mark.parametrize(
    "text", ["", "isik@", "19090909019", "1234567891", "0212 123 45 67", "a" * 255]
)
def test_malformed_address_is_rejected(client, text):
    assert get_error(look_up_address(client, text)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("kind", "name"), [("tax_number", "EG**** AM****"), ("phone", "AL**** ER****")]
)
def test_kind_distinguishes_a_tax_number_from_a_phone(bank, client, kind, name):
    set_easy_address(bank, "VKN5401234565", OTHER_BANK_IBAN, "Ege Ambalaj")
    set_easy_address(bank, "5401234565", OTHER_BANK_IBAN, "Ali Er")

    body = {"easyAddress": "5401234565", "kind": kind}

    assert client.post("/recipients/easy-address-lookup", body).json()["name"] == name


def test_unregistered_address_is_not_found(client):
    assert get_error(look_up_address(client, "5321234567")) == (422, "easy_address_not_found")


def test_failed_lookups_count_towards_the_rate_limit(bank, client):
    for _ in range(bank.services.settings.recipient_lookup_limit):
        look_up_address(client, "5321234567")

    assert get_error(look_up_address(client, "5321234567")) == (429, "rate_limited")


def test_payment_to_the_core_service_includes_the_address(bank, sender, client):
    register_at_other_bank(bank, "5321234567")
    client.send_transfer(sender.account, "1.00", toName="ME**** IŞ****", easyAddress="05321234567")

    bank.run_worker()

    assert list_core_payments(bank)[0]["easyAddress"] == "5321234567"


def test_registered_phone_resolves_to_the_account(bank, sender, client):
    register_phone(client, sender.account)

    recipient = look_up_address(bank.sign_in(bank.create_individual().user), sender.user.phone)

    assert recipient.json()["iban"] == sender.account.iban


def test_registration_returns_its_account_id(sender, client):
    register_phone(client, sender.account)

    assert client.get("/easy-address").json()["accountId"] == sender.account.id


def test_deleted_registration_no_longer_resolves(sender, client):
    register_phone(client, sender.account)

    client.delete("/easy-address")

    assert get_error(look_up_address(client, sender.user.phone)) == (422, "easy_address_not_found")


def test_phone_registered_at_another_bank_is_taken(bank, sender, client):
    register_at_other_bank(bank, sender.user.phone)

    assert get_error(register_phone(client, sender.account)) == (409, "easy_address_taken")


def test_phone_cannot_be_registered_to_another_customers_account(bank, client):
    assert get_error(register_phone(client, bank.create_individual().account)) == (404, "not_found")


def test_phone_cannot_be_registered_to_a_usd_account(sender, client):
    response = register_phone(client, sender.accounts[Currency.USD])

    assert get_error(response) == (422, "interbank_requires_try")


def test_company_user_cannot_register(bank):
    company = bank.create_company()

    response = register_phone(bank.sign_in(company.users[Role.ADMIN]), company.account)

    assert get_error(response) == (403, "forbidden")
