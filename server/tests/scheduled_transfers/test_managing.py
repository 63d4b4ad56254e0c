import pytest

from kervan.accounts.service import create_account
from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.support.bank import get_error, get_wrong_code
from tests.support.transfers import create_schedule, create_schedule_draft, prepare_schedule

PATH = "/scheduled-transfers"


def list_next_dates(client):
    return [item["nextDate"] for item in client.get(PATH).json()["items"]]


def skip_run(client, schedule):
    return client.post(f"{PATH}/{schedule['id']}/skip", {"dueDate": schedule["nextDate"]})


def test_sms_contains_the_amount_the_recipient_and_the_frequency(bank, owner, client):
    prepare_schedule(client, owner.account, frequency="monthly")

    expected = "Mehmet Işık (···2988) adlı alıcıya 03.02.2027 tarihinden itibaren her ay 100,00 TL"
    assert expected in bank.list_sms(owner.user.phone)[0].text


def test_wrong_code_activates_nothing(owner, client):
    body = prepare_schedule(client, owner.account)

    client.post(PATH, {**body, "otpCode": get_wrong_code(body["otpCode"])})

    assert list_next_dates(client) == []


def test_draft_expires(bank, owner, client):
    draft = create_schedule_draft(client, owner.account).json()
    bank.clock.advance_time(minutes=10)

    response = bank.sign_in(owner.user).post(f"{PATH}/drafts/{draft['id']}/challenge")

    assert get_error(response) == (409, "draft_expired")


@pytest.mark.parametrize(
    "dates",
    [
        {"startDate": "2027-02-01"},
        {"startDate": "2028-02-03"},
        {"startDate": "9999-12-31"},
        {"endDate": "2027-02-02"},
        {"endDate": "9999-12-31"},
    ],
)
def test_date_out_of_range_is_rejected(owner, client, dates):
    response = create_schedule_draft(client, owner.account, frequency="weekly", **dates)

    assert get_error(response) == (422, "schedule_date_invalid")


def test_31st_falls_on_the_last_day_of_a_short_month(owner, client):
    draft = create_schedule_draft(
        client, owner.account, frequency="monthly", startDate="2028-01-31"
    )

    assert draft.json()["upcomingDates"] == ["2028-01-31", "2028-02-29", "2028-03-31"]


def test_active_count_is_capped(bank, owner, client, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_scheduled_transfer_count", 1)
    create_schedule(client, owner.account)

    assert get_error(create_schedule_draft(client, owner.account)) == (409, "too_many_schedules")


def test_active_schedules_are_listed_soonest_first(owner, client):
    create_schedule(client, owner.account, startDate="2027-03-01")
    create_schedule(client, owner.account, startDate="2027-02-10")

    assert list_next_dates(client) == ["2027-02-10", "2027-03-01"]


def test_skip_moves_to_the_following_date(owner, client):
    schedule = create_schedule(client, owner.account, frequency="weekly")

    assert skip_run(client, schedule).json()["nextDate"] == "2027-02-10"


def test_repeated_skip_does_not_skip_a_second_run(owner, client):
    schedule = create_schedule(client, owner.account, frequency="weekly")
    skip_run(client, schedule)

    assert get_error(skip_run(client, schedule)) == (409, "schedule_changed")


def test_cancelled_schedule_moves_to_the_ended_list(owner, client):
    schedule = create_schedule(client, owner.account)

    client.post(f"{PATH}/{schedule['id']}/cancel")

    assert list_next_dates(client) == []
    assert [item["status"] for item in client.get(f"{PATH}/ended").json()["items"]] == ["cancelled"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
def test_another_customers_schedule_returns_not_found(bank, owner, client, method, suffix):
    schedule = create_schedule(client, owner.account)
    other_client = bank.sign_in(bank.create_individual().user)

    response = other_client.send_request(method, f"{PATH}/{schedule['id']}{suffix}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("creator", "canceller", "status"),
    [(Role.MAKER, Role.APPROVER, 200), (Role.ADMIN, Role.MAKER, 403)],
)
def test_only_an_approver_cancels_a_colleagues_schedule(bank, creator, canceller, status):
    company = bank.create_company()
    schedule = create_schedule(bank.sign_in(company.users[creator]), company.account)

    response = bank.sign_in(company.users[canceller]).post(f"{PATH}/{schedule['id']}/cancel")

    assert response.status_code == status


def test_account_with_an_active_schedule_cannot_close(bank, owner, client):
    account = bank.run_function(create_account, owner.customer.id, Currency.TRY)
    create_schedule(client, account)

    response = client.post(f"/accounts/{account.id}/close")

    assert get_error(response) == (409, "account_has_pending_item")
