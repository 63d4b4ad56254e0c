import pytest

from kervan.auth.models import Customer, Role
from kervan.transfers.models import Transfer
from kervan.transfers.name_matching import is_holder_name
from tests.support.bank import get_error
from tests.support.bulk_payments import HEADER, upload_file
from tests.support.financing import build_application_body
from tests.support.transfers import create_schedule, create_schedule_draft, set_local_time

MISMATCH = (422, "recipient_name_mismatch")
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def recipient(bank):
    return bank.create_individual("0", name="Burak Şahin")


@pytest.fixture
def limit(bank):
    return bank.services.settings.recipient_lookup_limit


@pytest.fixture
def create_draft(sender, client, recipient):
    return lambda name: client.create_draft(
        sender.account, "1.00", recipient.account.iban, toName=name
    )


def look_up_iban(client, account):
    return client.post("/recipients/iban-lookup", {"iban": account.iban})


@pytest.mark.parametrize(
    ("typed_name", "holder_name"),
    [
        ("BURAK ŞAHİN", "Burak Şahin"),
        ("burak sahin", "Burak Şahin"),
        ("ISIL CAGLAYAN", "Işıl Çağlayan"),
        ("Ayşe Yıldız", "Ayşe Nur Yıldız"),
        ("Nur Yıldız", "Ayşe Nur Yıldız"),
        ("Ayşenur Yıldız", "Ayşe Nur Yıldız"),
        ("Ayşe Nur Yıldız", "Ayşenur Yıldız"),
        ("Ayşe N. Yıldız", "Ayşe Nur Yıldız"),
        ("Muhammed Abdurrahman Kara", "Muhammed Abdurrahman Karaosmanoğlu"),
    ],
)
def test_persons_name_matches_as_typed(typed_name, holder_name):
    assert is_holder_name(typed_name, holder_name, is_company=False)


@pytest.mark.parametrize(
    "typed_name", ["Zeynep Kaya", "Yıldız", "Ayşe Nur", "A. N. Yıldız", "Ayşe Yıl", "AY****", "..."]
)
def test_other_or_partial_name_does_not_match(typed_name):
    assert not is_holder_name(typed_name, "Ayşe Nur Yıldız", is_company=False)


def test_prefix_padded_to_the_truncated_length_does_not_match():
    assert not is_holder_name("Ay".ljust(25, "."), "Ayşe Nur Yıldız", is_company=False)


@pytest.mark.parametrize(
    ("typed_name", "is_match"),
    [
        ("Anadolu Tekstil", True),
        ("ANADOLU TEKSTIL AS", True),
        ("Anadolu Tekstil Sanayi ve Ticaret Anonim Şirketi", True),
        ("Anadolu", False),
        ("Anadolu Gıda A.Ş.", False),
        ("A.Ş.", False),
    ],
)
def test_company_matches_without_its_legal_form(typed_name, is_match):
    holder_name = "Anadolu Tekstil San. ve Tic. A.Ş."

    assert is_holder_name(typed_name, holder_name, is_company=True) is is_match


def test_havale_to_another_name_is_rejected_and_stores_nothing(bank, create_draft):
    assert get_error(create_draft("Zeynep Kaya")) == MISMATCH
    assert bank.list_records(Transfer) == []


def test_mismatch_error_does_not_reveal_the_holder(create_draft):
    assert "burak" not in create_draft("Zeynep Kaya").text.lower()


def test_matches_do_not_count_as_lookups(client, recipient, create_draft, limit):
    for _ in range(limit):
        create_draft("Burak Şahin")

    assert look_up_iban(client, recipient.account).status_code == 200


def test_mismatches_count_as_lookups(client, recipient, create_draft, limit):
    for _ in range(limit):
        create_draft("Zeynep Kaya")

    assert get_error(look_up_iban(client, recipient.account)) == RATE_LIMITED


def test_correct_name_is_rate_limited_after_too_many_mismatches(create_draft, limit):
    for _ in range(limit):
        create_draft("Zeynep Kaya")

    assert get_error(create_draft("Burak Şahin")) == RATE_LIMITED


def test_lookups_alone_do_not_block_a_payment(client, recipient, create_draft, limit):
    for _ in range(limit):
        look_up_iban(client, recipient.account)

    assert create_draft("Burak Şahin").status_code == 200


def test_new_schedule_to_another_name_is_rejected(sender, client, recipient):
    response = create_schedule_draft(
        client, sender.account, toIban=recipient.account.iban, toName="Zeynep Kaya"
    )

    assert get_error(response) == MISMATCH


def test_authorised_schedule_is_not_checked_again(bank, sender, client, recipient):
    create_schedule(client, sender.account, toIban=recipient.account.iban)
    bank.update_record(Customer, recipient.customer, name="Burak Kaya")
    set_local_time(bank, "2027-02-03T09:00")

    bank.run_worker()

    assert bank.get_balance(recipient.account) == "100.00"


def test_financing_seller_with_another_name_is_rejected(client, recipient):
    body = build_application_body(sellerIban=recipient.account.iban, sellerName="Zeynep Kaya")

    assert get_error(client.post("/financing", body)) == MISMATCH


def test_file_marks_each_mismatch_and_counts_once(bank, recipient, limit):
    company = bank.create_company()
    admin = bank.sign_in(company.users[Role.ADMIN])
    names = ["burak sahin", *[f"Zeynep Kaya {index}" for index in range(limit + 1)]]
    rows = "".join(f"{name},{recipient.account.iban},5,\n" for name in names)

    preview = upload_file(admin, company.account, (HEADER + rows).encode()).json()

    assert (preview["paymentCount"], preview["invalidCount"]) == (1, limit + 1)
    assert look_up_iban(admin, recipient.account).status_code == 200
