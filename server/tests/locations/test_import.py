from pathlib import Path

import pytest
from typer.testing import CliRunner

from kervan.cli import cli

SAMPLE = Path(__file__).with_name("locations.csv").read_text("utf-8")
FIRST_ROW_ONLY = "\n".join(SAMPLE.splitlines()[:2])


@pytest.fixture
def run_import(bank, tmp_path):
    def run_command(text, *options):
        path = tmp_path / "locations.csv"
        path.write_text(text, "utf-8")
        environment = {"DATABASE_URL": bank.services.settings.database_url.get_secret_value()}
        return CliRunner().invoke(cli, ["import-locations", str(path), *options], env=environment)

    return run_command


def list_locations(bank):
    return bank.client.get("/locations").json()["items"]


def test_import_reports_its_counts(run_import):
    run_import(FIRST_ROW_ONLY)

    assert run_import(SAMPLE).output == "Added 2, updated 1, deactivated 0.\n"


def test_update_keeps_the_id(bank, run_import):
    run_import(FIRST_ROW_ONLY)
    (original,) = list_locations(bank)

    run_import(FIRST_ROW_ONLY.replace("Kadıköy Şubesi", "Moda Şubesi"))

    assert list_locations(bank) == [{**original, "name": "Moda Şubesi"}]


def test_invalid_row_imports_nothing(bank, run_import):
    result = run_import(SAMPLE.replace("37.1674", "north"))

    assert (result.exit_code, list_locations(bank)) == (1, [])
    assert "row 4: latitude='north'" in result.stderr


def test_unlisted_locations_stay_active_by_default(bank, run_import):
    run_import(SAMPLE)

    run_import(FIRST_ROW_ONLY)

    assert len(list_locations(bank)) == 3


def test_unlisted_locations_are_deactivated_on_request(bank, run_import):
    run_import(SAMPLE)

    run_import(FIRST_ROW_ONLY, "--deactivate-missing")

    assert [location["name"] for location in list_locations(bank)] == ["Kadıköy Şubesi"]


def test_inactive_location_is_reactivated_when_it_is_listed_again(bank, run_import):
    run_import(SAMPLE)
    run_import(FIRST_ROW_ONLY, "--deactivate-missing")

    run_import(SAMPLE)

    assert len(list_locations(bank)) == 3
