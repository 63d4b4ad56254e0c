"""The two connection pools: a blocking one for jobs and commands, and one for web requests."""

import ssl
from typing import Any

from sqlalchemy import URL, Dialect, Engine, create_engine, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from kervan.common.settings.runtime import DatabaseSettings

CONNECTION_RECYCLE_SECONDS = 1800
CONNECT_ARGUMENTS = {"charset": "utf8mb4", "connect_timeout": 3}
LOCAL_HOSTS = (None, "localhost", "127.0.0.1", "::1")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        _get_url(settings, "mysql+pymysql"),
        connect_args=CONNECT_ARGUMENTS,
        **_get_engine_options(settings),
    )


def create_request_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Its connections belong to the event loop that opens them."""
    url = _get_url(settings, "mysql+asyncmy")
    engine = create_async_engine(
        url,
        connect_args=CONNECT_ARGUMENTS | get_default_tls_arguments(url),
        # A request's own timeout covers its wait for a connection.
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
        # asyncmy's error for a connection that is reset before its handshake ends.
        raise ConnectionResetError("the database reset the connection") from error


def get_default_tls_arguments(url: URL) -> dict[str, object]:
    """Encrypt the connection to another host. Unlike PyMySQL, asyncmy does not unless told to."""
    if any(name.startswith("ssl_") for name in url.query):
        return {}
    if url.host in LOCAL_HOSTS:
        # Without TLS, MySQL takes a password only under its public key.
        return {"allow_public_key_retrieval": True}
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    # MySQL's own certificate is self-signed, so verifying it needs `ssl_ca` in the URL.
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE
    return {"ssl": context}


def _get_url(settings: DatabaseSettings, driver_name: str) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername=driver_name)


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
