from sqlalchemy import MetaData

from kervan.common import audit, files, idempotency, outbox, rate_limits
from kervan.common.discovery import import_domain_modules
from kervan.common.models import Base

# Imported for the tables that they declare.
COMMON_TABLE_MODULES = (audit, files, idempotency, outbox, rate_limits)


def load_metadata() -> MetaData:
    """Return the metadata with every table declared."""
    import_domain_modules("models")
    return Base.metadata
