import pytest

from kervan.common.business_days import DeclaredHoliday
from kervan.transfers.models import Transfer
from tests.support.staff import decide_as_second_employee, get_page_text, sign_in_staff
from tests.support.transfers import preview_transfer, set_local_time


def request_holiday(bank, day, **fields):
    return sign_in_staff(bank).post("/staff/holidays", day=day, name="İdari izin", **fields)


def declare_holiday(bank, day, **fields):
    request_holiday(bank, day, **fields)
    assert decide_as_second_employee(bank).status_code == 303


def remove_holiday(bank):
    [holiday] = bank.list_records(DeclaredHoliday)
    sign_in_staff(bank).post(f"/staff/holidays/{holiday.id}/remove")
    assert decide_as_second_employee(bank).status_code == 303


def get_eft_date(bank, customer):
    client = bank.sign_in(customer.user)
    return preview_transfer(client, customer.account, "100.00", type="eft").json()["executionDate"]


def get_transfer(bank):
    [transfer] = bank.list_records(Transfer)
    return transfer.status, str(transfer.execution_date)


@pytest.fixture
def queued_eft(bank, customer):
    set_local_time(bank, "2027-02-01T18:00")
    bank.sign_in(customer.user).send_transfer(customer.account, "100.00", type="eft")


def test_request_alone_changes_nothing(bank, customer):
    request_holiday(bank, "2027-02-01")

    assert get_eft_date(bank, customer) == "2027-02-01"


def test_eft_skips_a_declared_holiday(bank, customer):
    declare_holiday(bank, "2027-02-01")

    assert get_eft_date(bank, customer) == "2027-02-02"


@pytest.mark.parametrize(("time", "eft_date"), [("12:29", "2027-02-01"), ("12:30", "2027-02-02")])
def test_eft_closes_early_on_a_declared_half_day(bank, customer, time, eft_date):
    declare_holiday(bank, "2027-02-01", is_half_day="true")

    set_local_time(bank, f"2027-02-01T{time}")

    assert get_eft_date(bank, customer) == eft_date


def test_queued_eft_waits_for_the_day_after_the_holiday(bank, queued_eft):
    declare_holiday(bank, "2027-02-02")
    set_local_time(bank, "2027-02-02T10:00")

    bank.run_worker()

    assert get_transfer(bank) == ("queued", "2027-02-03")


def test_queued_eft_is_sent_on_a_day_whose_holiday_was_removed(bank, queued_eft):
    declare_holiday(bank, "2027-02-02")
    remove_holiday(bank)
    set_local_time(bank, "2027-02-02T10:00")

    bank.run_worker()

    assert get_transfer(bank) == ("sent", "2027-02-02")


def test_statutory_half_day_can_become_a_full_day(bank):
    declare_holiday(bank, "2027-03-08")

    calendar = bank.client.get("/locations").json()["calendar"]

    assert "2027-03-08" in calendar["holidays"]
    assert "2027-03-08" not in calendar["halfDays"]


@pytest.mark.parametrize(
    ("day", "message"),
    [
        ("2027-01-29", "This date has passed."),
        ("2027-02-06", "already a holiday or a weekend"),
        ("2027-04-23", "already a holiday or a weekend"),
    ],
)
def test_past_or_non_business_day_is_rejected(bank, day, message):
    assert message in get_page_text(request_holiday(bank, day))


def test_approval_after_the_day_is_rejected(bank):
    request_holiday(bank, "2027-02-01")
    bank.clock.advance_time(days=1)

    assert "This date has passed." in get_page_text(decide_as_second_employee(bank))


def test_page_lists_declared_and_statutory_holidays(bank, staff):
    declare_holiday(bank, "2027-02-02")

    page_text = get_page_text(staff.get("/staff/holidays"))

    assert "02/02/2027 İdari izin Full day" in page_text
    assert "29/10/2027 Republic Day Full day" in page_text
