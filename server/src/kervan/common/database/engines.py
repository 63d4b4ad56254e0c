"""Creates the database engines: a blocking one for commands, and an async one for requests."""

import ssl
from typing import Any

from sqlalchemy import URL, Dialect, Engine, create_engine, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.util import asbool

from kervan.common.settings.runtime import DatabaseSettings

CONNECTION_RECYCLE_SECONDS = 1800
LOCAL_HOSTS = (None, "localhost", "127.0.0.1", "::1")
# This is MySQL's default for `innodb_lock_wait_timeout`.
DEFAULT_LOCK_TIMEOUT_SECONDS = 50


def create_database_engine(
    settings: DatabaseSettings, lock_timeout_seconds: int = DEFAULT_LOCK_TIMEOUT_SECONDS
) -> Engine:
    url = make_url(settings.database_url.get_secret_value())
    context = create_tls_context(url)
    # Without `ssl_disabled`, PyMySQL would use TLS without verifying the certificate.
    tls_arguments = {"ssl": context} if context else {"ssl_disabled": True}
    return create_engine(
        _build_driver_url(url, "mysql+pymysql"),
        connect_args=_build_connect_arguments(lock_timeout_seconds) | tls_arguments,
        **_get_engine_options(settings),
    )


def create_request_engine(settings: DatabaseSettings, lock_timeout_seconds: int) -> AsyncEngine:
    """Create the async engine. A connection works only on the event loop that opened it."""
    url = make_url(settings.database_url.get_secret_value())
    context = create_tls_context(url)
    # Without TLS, MySQL requires the password to be encrypted with the server's public key.
    tls_arguments = {"ssl": context} if context else {"allow_public_key_retrieval": True}
    engine = create_async_engine(
        _build_driver_url(url, "mysql+asyncmy"),
        connect_args=_build_connect_arguments(lock_timeout_seconds) | tls_arguments,
        # `run_in_transaction` applies its own timeout to the wait for a connection.
        pool_timeout=None,
        **_get_engine_options(settings),
    )
    event.listen(engine.sync_engine, "do_connect", _open_connection, named=True)
    return engine


def _open_connection(
    dialect: Dialect, cargs: list[Any], cparams: dict[str, Any], **_: object
) -> DBAPIConnection:
    try:
        return dialect.connect(*cargs, **cparams)
    except RuntimeError as error:
        # asyncmy raises RuntimeError when the connection is reset during the handshake.
        raise ConnectionResetError("the database reset the connection") from error


def create_tls_context(url: URL) -> ssl.SSLContext | None:
    """Return a context that verifies the server's certificate, or None to connect without TLS.

    It trusts `ssl_ca`, or the system's certificate authorities if that is not set. PyMySQL and
    asyncmy parse the URL's `ssl_` options differently, so both receive this context instead.
    """
    options = {name: str(value) for name, value in url.query.items() if name.startswith("ssl_")}
    if asbool(options.get("ssl_disabled", False)) or (url.host in LOCAL_HOSTS and not options):
        return None
    context = ssl.create_default_context(
        cafile=options.get("ssl_ca"), capath=options.get("ssl_capath")
    )
    # MySQL's auto-generated certificate has no host name and fails strict X.509 validation.
    context.check_hostname = asbool(options.get("ssl_check_hostname", True))
    context.verify_flags &= ~ssl.VERIFY_X509_STRICT
    if "ssl_cert" in options:
        context.load_cert_chain(options["ssl_cert"], options.get("ssl_key"))
    if "ssl_cipher" in options:
        context.set_ciphers(options["ssl_cipher"])
    return context


def _build_driver_url(url: URL, driver_name: str) -> URL:
    tls_option_names = [name for name in url.query if name.startswith("ssl_")]
    return url.set(drivername=driver_name).difference_update_query(tls_option_names)


def _build_connect_arguments(lock_timeout_seconds: int) -> dict[str, object]:
    return {
        "charset": "utf8mb4",
        "connect_timeout": 3,
        "init_command": f"SET innodb_lock_wait_timeout = {lock_timeout_seconds}",
    }


def _get_engine_options(settings: DatabaseSettings) -> dict[str, Any]:
    return {
        "isolation_level": "READ COMMITTED",
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_recycle": CONNECTION_RECYCLE_SECONDS,
        # Closing a Connection already rolls back; a second ROLLBACK would cost a round trip.
        "pool_reset_on_return": None,
        "hide_parameters": True,
    }
