import pytest

from dev.seed.events.locations import build_locations
from kervan.common.database.transaction import Transaction
from kervan.locations.models import Location


@pytest.fixture
def locations(bank):
    seeded_locations = build_locations()
    bank.run_function(Transaction.insert_records, seeded_locations)
    return seeded_locations


def test_directory_is_public_and_covers_all_cities(bank, locations):
    directory = bank.client.get("/locations").json()

    city_names = {city["name"] for city in directory["cities"]}
    assert len(city_names) == 81
    assert {location["city"] for location in directory["items"]} == city_names


def test_calendar_lists_holidays_and_half_days(bank):
    calendar = bank.client.get("/locations").json()["calendar"]

    assert "2027-03-09" in calendar["holidays"]
    assert "2027-03-08" in calendar["halfDays"]


def test_directory_is_compressed(bank, locations):
    response = bank.client.get("/locations", headers={"Accept-Encoding": "gzip"})

    assert int(response.headers["Content-Length"]) < len(response.content) / 4


def test_current_etag_gets_an_empty_response(bank, locations):
    entity_tag = bank.client.get("/locations").headers["ETag"]

    response = bank.client.get("/locations", headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_location_changes_the_etag(bank, locations):
    entity_tag = bank.client.get("/locations").headers["ETag"]
    bank.update_record(Location, locations[0], hours="10:00-16:00")

    response = bank.client.get("/locations", headers={"If-None-Match": entity_tag})

    assert response.status_code == 200
