from datetime import timedelta

import pytest

from tests.support.bank import get_error, run_in_parallel
from tests.support.onboarding import create_applicant, override_settings

# The clock starts at 10:00 in Istanbul, which is 07:00Z.
NEXT_SLOT = "2027-02-01T07:30:00Z"
LATER_SLOT = "2027-02-02T11:00:00Z"


@pytest.fixture(autouse=True)
def _use_opening_hours(bank, monkeypatch):
    override_settings(
        monkeypatch,
        bank,
        call_center_opening_hour=8,
        call_center_closing_hour=22,
        call_slot_capacity=2,
    )


def get_availability(bank):
    return bank.client.get("/onboarding/availability").json()


def book_slot(applicant, starts_at=NEXT_SLOT):
    return applicant.send_request("PUT", "/booking", {"startsAt": starts_at})


def fill_next_slot(bank):
    applicants = [create_applicant(bank, "schedule") for _ in range(2)]
    for applicant in applicants:
        book_slot(applicant)
    return applicants


def test_slots_run_from_now_to_the_last_half_hour_of_the_fifth_day(bank):
    slots = get_availability(bank)["slots"]

    assert (slots[0]["startsAt"], slots[-1]["startsAt"]) == (NEXT_SLOT, "2027-02-05T18:30:00Z")


def test_booking_is_shown_on_the_case(bank):
    case = book_slot(create_applicant(bank, "schedule")).json()

    assert (case["step"], case["bookedAt"]) == ("booked", NEXT_SLOT)


def test_booking_needs_a_verified_phone(bank):
    assert get_error(book_slot(create_applicant(bank, "phone"))) == (
        409,
        "onboarding_step_mismatch",
    )


@pytest.mark.parametrize(
    "starts_at",
    [
        "2027-02-01T07:00:00Z",
        "2027-02-01T07:45:00Z",
        "2027-02-01T19:00:00Z",
        "2027-02-06T07:00:00Z",
        "0001-01-01T00:00:00+14:00",
    ],
)
def test_time_outside_the_future_slots_is_rejected(bank, starts_at):
    response = book_slot(create_applicant(bank, "schedule"), starts_at)

    assert get_error(response) == (409, "call_slot_unavailable")


def test_full_slot_is_listed_as_unavailable(bank):
    fill_next_slot(bank)

    assert [slot["isAvailable"] for slot in get_availability(bank)["slots"][:2]] == [False, True]


def test_parallel_bookings_do_not_exceed_the_capacity(bank):
    applicants = [create_applicant(bank, "schedule") for _ in range(5)]

    responses = run_in_parallel(book_slot, applicants)

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409, 409]


def test_rejected_change_keeps_the_booking(bank):
    fill_next_slot(bank)
    applicant = create_applicant(bank, "schedule")
    book_slot(applicant, LATER_SLOT)

    book_slot(applicant)

    assert applicant.get_case()["bookedAt"] == LATER_SLOT


def test_changed_booking_frees_its_slot(bank):
    book_slot(fill_next_slot(bank)[0], LATER_SLOT)

    assert book_slot(create_applicant(bank, "schedule")).status_code == 200


@pytest.mark.parametrize("step", ["booked", "queued"])
def test_cancelling_returns_to_scheduling(bank, step):
    case = create_applicant(bank, step).send_request("DELETE", "/booking").json()

    assert (case["step"], case["bookedAt"], case["queuePosition"]) == ("schedule", None, None)


def test_position_advances_when_an_earlier_case_leaves_the_queue(bank):
    first, second = create_applicant(bank, "queued"), create_applicant(bank, "queued")
    position_before = second.get_case()["queuePosition"]

    first.send_request("DELETE", "/booking")

    assert (position_before, second.get_case()["queuePosition"]) == (2, 1)


def test_joining_again_keeps_the_position(bank):
    first, _ = create_applicant(bank, "queued"), create_applicant(bank, "queued")
    bank.clock.time += timedelta(minutes=1)

    assert first.send_request("POST", "/queue").json()["queuePosition"] == 1


def test_booking_goes_first_once_its_slot_begins(bank):
    create_applicant(bank, "queued")
    booked = create_applicant(bank, "schedule")
    book_slot(booked)

    bank.clock.time += timedelta(minutes=30)

    assert booked.get_case()["queuePosition"] == 1


def test_queue_closes_at_the_closing_hour(bank):
    applicant = create_applicant(bank, "schedule")
    bank.clock.time += timedelta(hours=12)

    assert get_error(applicant.send_request("POST", "/queue")) == (409, "call_center_closed")
    assert not get_availability(bank)["isOpen"]


@pytest.mark.parametrize("step", ["queued", "call_ready", "review"])
def test_call_that_stalls_for_two_hours_returns_to_scheduling(bank, step):
    applicant = create_applicant(bank, step)
    bank.clock.time += timedelta(hours=2)

    bank.run_worker()

    case = applicant.get_case()
    assert (case["step"], case["hasMissedCall"]) == ("schedule", True)
