from sqlalchemy import create_engine, select, text

from dev.databases import create_databases, get_database_url
from kervan.common.database.migrations import migrate_database
from kervan.staff.models import StaffRole, StaffUser

LAST_REVISION_WITHOUT_ROLES = "0023"
INSERT_STAFF_USER = text(
    "INSERT INTO staff_users (id, username, name, phone, language, password_hash, is_active,"
    " created_at) VALUES ('1', 'deniz', 'Deniz', '5340000030', 'tr', 'hash', 1, '2027-01-01')"
)


def test_migration_gives_an_existing_staff_user_every_role():
    url = get_database_url("_role_migration")
    create_databases(url, drop_existing=True)
    engine = create_engine(url)
    migrate_database(engine, LAST_REVISION_WITHOUT_ROLES)
    with engine.begin() as connection:
        connection.execute(INSERT_STAFF_USER)

    migrate_database(engine)

    with engine.connect() as connection:
        roles = connection.scalar(select(StaffUser.roles))
    engine.dispose()
    assert roles == list(StaffRole)
