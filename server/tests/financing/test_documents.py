import io

import pytest
from PIL import Image

from kervan.common.files.storage import StoredFile
from kervan.financing.documents import MAX_DOCUMENT_BYTE_COUNT
from tests.support.bank import get_error
from tests.support.financing import PDF_CONTENT, attach_document, create_application, create_offer
from tests.support.staff import get_page_text, sign_in_staff


@pytest.fixture
def customer(bank):
    return bank.create_individual()


@pytest.fixture
def application(bank, customer):
    return create_application(bank, customer)


@pytest.fixture
def client(bank, customer):
    return bank.sign_in(customer.user)


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


def download_document(staff, attachment_response):
    [document] = attachment_response.json()["documents"]
    return staff.get(f"/staff/financing/documents/{document['id']}")


def request_income_proof(staff, application):
    path = f"/staff/financing/{application.id}"
    staff.post(f"{path}/review")
    return staff.post(f"{path}/request-document", kind="income_proof", note="Son üç ay")


def test_staff_download_a_pdf_as_an_attachment(application, client, staff):
    response = download_document(staff, attach_document(client, application))

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_photo_is_stored_as_a_jpeg(application, client, staff):
    png = io.BytesIO()
    Image.new("RGB", (30, 40)).save(png, "PNG")

    response = download_document(staff, attach_document(client, application, png.getvalue()))

    assert Image.open(io.BytesIO(response.content)).format == "JPEG"


def test_staff_page_lists_the_documents(application, client, staff):
    attach_document(client, application)

    text = get_page_text(staff.get(f"/staff/financing/{application.id}"))

    assert "Seller's invoice Fatura ğ.pdf PDF" in text


def test_repeated_upload_is_stored_once(application, client):
    attach_document(client, application)

    assert len(attach_document(client, application).json()["documents"]) == 1


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"<html></html>", "financing_document_unreadable"),
        (b"", "financing_document_unreadable"),
        (PDF_CONTENT.ljust(MAX_DOCUMENT_BYTE_COUNT + 1), "financing_document_too_large"),
    ],
    ids=["html", "empty", "too_large"],
)
def test_unusable_file_is_refused(application, client, content, expected_code):
    assert get_error(attach_document(client, application, content)) == (422, expected_code)


def test_eleventh_document_is_refused(application, client):
    responses = [
        attach_document(client, application, PDF_CONTENT + bytes([index])) for index in range(11)
    ]

    assert get_error(responses[-1]) == (409, "too_many_financing_documents")


def test_removing_a_document_deletes_its_file(bank, application, client):
    [document] = attach_document(client, application).json()["documents"]

    client.delete(f"/financing/{application.id}/documents/{document['id']}")

    assert bank.list_records(StoredFile) == []


def test_document_of_a_decided_application_cannot_be_removed(bank, customer, client):
    offer = create_offer(bank, customer)
    [document] = attach_document(client, offer).json()["documents"]

    response = client.delete(f"/financing/{offer.id}/documents/{document['id']}")

    assert get_error(response) == (409, "financing_already_processed")


def test_customer_is_notified_of_the_requested_document(bank, customer, application, staff):
    request_income_proof(staff, application)

    bodies = [item.body["en"] for item in bank.list_notifications(customer.user)]
    assert any("Proof of income. Son üç ay" in body for body in bodies)


@pytest.mark.parametrize(
    ("kind", "expected"), [("income_proof", None), ("invoice", "income_proof")]
)
def test_only_the_requested_kind_clears_a_document_request(
    application, client, staff, kind, expected
):
    request_income_proof(staff, application)

    response = attach_document(client, application, kind=kind)

    assert response.json()["requestedDocumentKind"] == expected
