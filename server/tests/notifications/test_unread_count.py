from kervan.common.text import LocalizedText
from kervan.notifications.sending import Notice, notify_users


def test_unread_count_stops_at_one_hundred(bank):
    user = bank.create_individual().user
    text = LocalizedText(tr="Duyuru", en="Notice")
    bank.run_function(notify_users, [user.id] * 101, Notice(text, text))

    summary = bank.sign_in(user).get("/notifications/unread").json()

    assert summary["unreadCount"] == 100
