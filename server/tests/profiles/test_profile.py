import io

import pytest
from PIL import ExifTags, Image

from kervan.auth.models import Role
from kervan.common.files.storage import MAX_IMAGE_BYTE_COUNT, StoredFile
from tests.support.bank import get_error
from tests.support.identity import post_login


@pytest.fixture
def client(bank):
    return bank.sign_in(bank.create_individual().user)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, content=None):
    content = content or encode_image(Image.new("RGB", (900, 600), "teal"))
    return client.post("/profile/photo", files={"photo": ("photo.jpg", content, "image/jpeg")})


def download_photo(client):
    return Image.open(io.BytesIO(client.get("/profile/photo").content))


def test_language_is_saved_on_the_user(client):
    client.patch("/profile", {"lang": "en"})

    assert client.get("/auth/user").json()["lang"] == "en"


def test_sms_uses_the_saved_language(bank, client):
    client.patch("/profile", {"lang": "en"})
    post_login(bank, client.user.national_id)

    assert "your code to sign in" in bank.list_sms(client.user.phone)[0].text


def test_photo_url_serves_a_square_jpeg(client):
    photo_url = upload_photo(client).json()["photoUrl"]

    photo = Image.open(io.BytesIO(client.get(photo_url).content))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_rotated_photo_is_stored_upright(client):
    image = Image.new("L", (100, 100), 0)
    image.paste(255, (0, 0, 50, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload_photo(client, encode_image(image, exif=exif))

    photo = download_photo(client).convert("L")

    assert photo.getpixel((90, 10)) > 200 > photo.getpixel((10, 90))


def test_photo_exif_location_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41, 0, 0)}
    upload_photo(client, encode_image(Image.new("RGB", (100, 100)), exif=exif))

    assert dict(download_photo(client).getexif()) == {}


def test_photo_over_5_mb_is_rejected(client):
    response = upload_photo(client, bytes(MAX_IMAGE_BYTE_COUNT + 1))

    assert get_error(response) == (422, "image_too_large")


def test_small_file_with_a_huge_pixel_count_is_rejected(client):
    response = upload_photo(client, encode_image(Image.new("1", (6_000, 6_000)), "PNG"))

    assert get_error(response) == (422, "image_too_large")


def test_heic_bytes_named_jpg_are_rejected(client):
    response = upload_photo(client, b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

    assert get_error(response) == (422, "image_unreadable")


def test_rejected_upload_keeps_the_photo(client):
    photo_url = upload_photo(client).json()["photoUrl"]
    upload_photo(client, b"not an image")

    assert client.get("/auth/user").json()["photoUrl"] == photo_url


def test_new_photo_deletes_the_previous_file(bank, client):
    upload_photo(client)
    upload_photo(client)

    assert len(bank.list_records(StoredFile)) == 1


def test_removed_photo_returns_404(client):
    upload_photo(client)

    assert client.delete("/profile/photo").json()["photoUrl"] is None
    assert client.get("/profile/photo").status_code == 404


def test_photo_url_returns_404_for_another_user(bank, client):
    photo_url = upload_photo(client).json()["photoUrl"]

    assert bank.sign_in(bank.create_individual().user).get(photo_url).status_code == 404


def test_viewer_sets_their_own_photo(bank):
    viewer = bank.sign_in(bank.create_company().users[Role.VIEWER])

    assert upload_photo(viewer).status_code == 200


def test_transparent_photo_gets_a_white_background(client):
    upload_photo(client, encode_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0)), "PNG"))

    assert download_photo(client).getpixel((0, 0)) == (255, 255, 255)
