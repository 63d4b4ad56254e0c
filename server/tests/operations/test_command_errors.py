import pytest
from typer.testing import CliRunner

from dev.databases import get_database_url, get_stand_in_url
from kervan.cli import cli


def run_command(name, url):
    environment = {"DATABASE_URL": url and url.render_as_string(hide_password=False)}
    result = CliRunner().invoke(cli, [name], env=environment)
    return result.exit_code, result.output


def test_missing_database_is_explained():
    exit_code, output = run_command("migrate", get_database_url("_never_created"))

    assert exit_code == 2
    assert "Create the database first" in output


def test_database_without_tables_is_explained(bank):
    exit_code, output = run_command("trial-balance", get_stand_in_url(bank.services.engine.url))

    assert exit_code == 2
    assert "Run `kervan migrate` first." in output


@pytest.mark.parametrize(
    ("name", "variable"), [("migrate", "DATABASE_URL"), ("reconcile", "CORE_URL")]
)
def test_missing_setting_is_named(name, variable):
    exit_code, output = run_command(name, None)

    assert exit_code == 2
    assert f"{variable}: Field required" in output


def test_biller_url_without_its_api_key_is_reported(monkeypatch):
    for service in ("SMS", "PUSH", "CORE"):
        monkeypatch.setenv(f"{service}_URL", "http://127.0.0.1")
        monkeypatch.setenv(f"{service}_API_KEY", "unused")
    monkeypatch.setenv("BILLER_URL", "http://127.0.0.1")

    exit_code, output = run_command("reconcile", None)

    assert exit_code == 2
    assert "BILLER_URL and BILLER_API_KEY must be set together" in output
