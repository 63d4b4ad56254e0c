from datetime import datetime, timedelta

import pytest

from kervan.auth.access_blocks import BlockOrigin
from kervan.auth.blocking import block_access
from kervan.auth.models import Role
from kervan.support_cases.models import SupportCase
from tests.support.bank import get_error
from tests.support.staff import get_page_text, sign_in_staff
from tests.support.support_cases import open_support_case, reply_as_staff


@pytest.fixture
def individual(bank):
    return bank.create_individual()


@pytest.fixture
def client(bank, individual):
    return bank.sign_in(individual.user)


@pytest.fixture
def case_id(client):
    return open_support_case(client).json()["id"]


def get_first_line(client, account):
    line = client.get(f"/accounts/{account.id}/statements").json()["items"][0]
    return {"accountId": account.id, "lineId": line["id"]}


def get_time_to_deadline(bank, case):
    return datetime.fromisoformat(case["dueAt"]) - bank.clock.time


@pytest.mark.parametrize(("topic", "hours"), [("fraud", 4), ("complaint", 72)])
def test_deadline_depends_on_the_topic(bank, client, topic, hours):
    assert get_time_to_deadline(bank, open_support_case(client, topic).json()) == timedelta(
        hours=hours
    )


def test_case_shows_its_transaction(client, individual):
    case = open_support_case(client, transaction=get_first_line(client, individual.account))

    assert case.json()["transaction"]["amount"] == "1000.00"


def test_another_customers_transaction_is_rejected(bank, client):
    other = bank.create_individual()
    line = get_first_line(bank.sign_in(other.user), other.account)

    assert get_error(open_support_case(client, transaction=line)) == (404, "not_found")


def test_repeated_request_opens_one_case(bank, client):
    for _ in range(2):
        client.post("/support-cases", {"topic": "fraud", "message": "x"}, idempotency_key="key")

    assert len(bank.list_records(SupportCase)) == 1


def test_pasted_message_keeps_its_paragraphs(client):
    case = open_support_case(client, message=" Bir\r\n\r\n\r\n\r\niki\x00  üç \n").json()

    assert case["messages"][0]["text"] == "Bir\n\niki üç"


@pytest.mark.parametrize("message", [" \n ", "x" * 2001])
def test_blank_or_long_message_is_rejected(client, message):
    assert get_error(open_support_case(client, message=message)) == (422, "invalid_request")


def test_messages_of_a_day_are_limited(bank, client, case_id, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "daily_support_message_limit", 1)

    assert get_error(open_support_case(client)) == (429, "rate_limited")


def test_admin_does_not_see_a_colleagues_case(bank):
    users = bank.create_company().users
    open_support_case(bank.sign_in(users[Role.VIEWER]))

    assert bank.sign_in(users[Role.ADMIN]).get("/support-cases").json()["items"] == []


def test_queue_has_the_earliest_deadline_first(bank, client):
    open_support_case(client, "question")
    open_support_case(client, "fraud")

    text = get_page_text(sign_in_staff(bank).get("/staff/support-cases"))

    assert text.index("Fraud report") < text.index("Question")


def test_queue_marks_a_missed_deadline(bank, case_id):
    bank.clock.time += timedelta(hours=5)

    assert "Overdue" in get_page_text(sign_in_staff(bank).get("/staff/support-cases"))


def test_customer_message_is_html_escaped_in_the_console(bank, client):
    case_id = open_support_case(client, message="<b>x</b>").json()["id"]

    assert "&lt;b&gt;x" in sign_in_staff(bank).get(f"/staff/support-cases/{case_id}").text


def test_customer_reads_the_answer(bank, client, case_id):
    reply_as_staff(sign_in_staff(bank), case_id)

    case = client.get(f"/support-cases/{case_id}").json()
    assert case["status"] == "answered"
    assert (case["messages"][1]["author"], case["messages"][1]["text"]) == ("bank", "İnceledik.")


def test_answer_notifies_the_customer(bank, individual, case_id):
    reply_as_staff(sign_in_staff(bank), case_id)

    assert [item.target_id for item in bank.list_notifications(individual.user)] == [case_id]


def test_answer_sends_an_sms_to_a_blocked_customer(bank, individual, case_id):
    staff = sign_in_staff(bank)
    bank.run_function(block_access, individual.user, BlockOrigin.STAFF, actor_id=staff.user.id)

    reply_as_staff(staff, case_id)
    bank.run_worker()

    assert "talebinizi yanıtladık" in bank.list_sms(individual.user.phone)[0].text


def test_update_leaves_the_case_open(bank, case_id):
    reply_as_staff(sign_in_staff(bank), case_id, "update")

    assert bank.list_records(SupportCase)[0].status == "open"


def test_answer_from_a_stale_page_returns_409_and_keeps_the_text(bank, client, case_id):
    client.post(f"/support-cases/{case_id}/messages", {"message": "Bir tane daha var."})

    response = reply_as_staff(sign_in_staff(bank), case_id)

    assert response.status_code == 409
    assert "İnceledik.</textarea>" in response.text


def test_reply_reopens_an_answered_case_with_a_new_deadline(bank, individual, case_id):
    reply_as_staff(sign_in_staff(bank), case_id)
    bank.clock.time += timedelta(days=1)

    path = f"/support-cases/{case_id}/messages"
    case = bank.sign_in(individual.user).post(path, {"message": "Çözülmedi."}).json()

    assert (case["status"], get_time_to_deadline(bank, case)) == ("open", timedelta(hours=4))


def test_menu_counts_the_open_cases(bank, case_id):
    assert "Support cases 1 waiting" in get_page_text(sign_in_staff(bank).get("/staff/customers"))


def test_missed_deadline_appears_in_the_metrics(bank, case_id):
    bank.clock.time += timedelta(hours=5)

    assert "kervan_support_cases_overdue 1.0" in bank.internal_client.get("/metrics").text
