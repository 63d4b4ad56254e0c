import pytest

from dev.gateways.push import UNREGISTERED_TOKEN
from kervan.auth.models import User
from kervan.common.text import LocalizedText
from kervan.gateways.push import HttpPushGateway, PushMessage
from kervan.notifications.models import PushDevice
from kervan.notifications.sending import Notice, notify_users
from tests.support.http_server import serve_json

NOTICE = Notice(
    title=LocalizedText(tr="Hesabınıza para geldi", en="You received money"),
    body=LocalizedText(tr="Ayşe, ₺50,00 gönderdi.", en="Ayşe sent you ₺50.00."),
)


@pytest.fixture
def client(bank):
    return bank.sign_in(bank.create_individual().user)


@pytest.fixture
def other_client(bank):
    return bank.sign_in(bank.create_individual().user)


def send_notification(client):
    client.bank.run_function(notify_users, [client.user.id], NOTICE)
    return client.get("/notifications").json()["items"][0]["id"]


def get_unread_count(client):
    return client.get("/notifications/unread").json()["unreadCount"]


def register_device(client, device_token="apns-1"):
    return client.put("/notifications/device", {"platform": "ios", "deviceToken": device_token})


def deliver_pushes(bank):
    bank.run_worker()
    return bank.services.store.list_values("push")


def test_inbox_is_paged_newest_first(client):
    notification_ids = [send_notification(client) for _ in range(3)]

    first_page = client.get("/notifications", limit=2).json()
    second_page = client.get("/notifications", cursor=first_page["nextCursor"]).json()

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == notification_ids[::-1]


def test_inbox_is_in_the_language_of_the_user(client):
    send_notification(client)
    client.patch("/profile", {"lang": "en"})

    assert client.get("/notifications").json()["items"][0]["body"] == NOTICE.body.en


def test_unread_summary_counts_all_and_lists_the_newest_five(client):
    for _ in range(6):
        send_notification(client)

    summary = client.get("/notifications/unread").json()

    assert (summary["unreadCount"], len(summary["newestItems"])) == (6, 5)


def test_reading_one_lowers_the_unread_count(client):
    send_notification(client)
    client.post(f"/notifications/{send_notification(client)}/read")

    assert get_unread_count(client) == 1


def test_reading_all_affects_only_the_caller(client, other_client):
    send_notification(client)
    send_notification(other_client)

    client.post("/notifications/read")

    assert (get_unread_count(client), get_unread_count(other_client)) == (0, 1)


def test_notification_of_another_user_is_not_found(client, other_client):
    assert other_client.post(f"/notifications/{send_notification(client)}/read").status_code == 404


def test_push_contains_the_title_and_no_body(bank, client):
    register_device(client)
    notification_id = send_notification(client)

    assert deliver_pushes(bank) == [
        {
            "platform": "ios",
            "deviceToken": "apns-1",
            "title": NOTICE.title.tr,
            "notificationId": notification_id,
        }
    ]


def test_push_reaches_a_signed_out_user(bank, client):
    register_device(client)
    send_notification(client)
    client.post("/auth/logout")

    assert len(deliver_pushes(bank)) == 1


def test_push_goes_to_the_latest_device(bank, client):
    register_device(client, "apns-1")
    register_device(client, "apns-2")
    send_notification(client)

    assert [push["deviceToken"] for push in deliver_pushes(bank)] == ["apns-2"]


def test_device_gets_no_push_of_its_previous_user(bank, client, other_client):
    register_device(client)
    register_device(other_client)
    send_notification(client)

    assert deliver_pushes(bank) == []


def test_deactivated_user_gets_no_push(bank, client):
    register_device(client)
    send_notification(client)
    bank.update_record(User, client.user, is_active=False)

    assert deliver_pushes(bank) == []


def test_unregistered_device_is_deleted(bank, client):
    register_device(client, UNREGISTERED_TOKEN)
    send_notification(client)
    bank.run_worker()

    assert bank.list_records(PushDevice) == []


def test_push_adapter_posts_the_message_and_returns_the_status():
    body = {"platform": "ios", "deviceToken": "t1", "title": "Merhaba", "notificationId": "n1"}

    with serve_json({"status": "unregistered"}) as (service, requests):
        result = HttpPushGateway(service).send_push(PushMessage.model_validate(body))

    assert (requests[0]["path"], requests[0]["body"]) == ("/notifications", body)
    assert result.status == "unregistered"
