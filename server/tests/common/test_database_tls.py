import ssl

import pytest
from sqlalchemy import make_url

from kervan.common.database.engines import create_tls_context


def create_context(address):
    return create_tls_context(make_url(f"mysql://kervan@{address}"))


def test_another_host_is_verified_by_default():
    context = create_context("db.example/kervan")

    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)


def test_certificate_is_still_verified_without_its_host_name():
    context = create_context("db.example/kervan?ssl_check_hostname=false")

    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, False)


@pytest.mark.parametrize("address", ["127.0.0.1/kervan", "db.example/kervan?ssl_disabled=true"])
def test_tls_is_off_for_loopback_or_with_ssl_disabled(address):
    assert create_context(address) is None


def test_missing_certificate_file_is_an_error(tmp_path):
    with pytest.raises(FileNotFoundError):
        create_context(f"db.example/kervan?ssl_ca={tmp_path / 'ca.pem'}")
