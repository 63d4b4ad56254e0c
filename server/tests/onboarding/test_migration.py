from sqlalchemy import create_engine, text

from dev.databases import create_databases, get_database_url
from kervan.common.database.migrations import migrate_database

RELEASED_REVISION = "0023"
INSERT_CUSTOMER = text(
    "INSERT INTO customers (id, kind, customer_number, name, created_at)"
    " VALUES (:id, 'individual', :id, 'Elif', '2027-01-01')"
)
INSERT_USER = text(
    "INSERT INTO users (id, customer_id, national_id, name, phone, language, is_active,"
    " temporary_password_issued_at, created_at)"
    " VALUES (:id, :id, :id, 'Elif', '5320000018', 'tr', 1, :issued_at, '2027-01-01')"
)
INSERT_CASE = text(
    "INSERT INTO onboarding_cases (id, token_hash, status, language, national_id, user_id,"
    " has_missed_call, created_at, updated_at)"
    " VALUES (:id, :id, :status, 'tr', :national_id, :user_id, 0, '2027-01-01', '2027-01-01')"
)
USERS = [{"id": "signed_in", "issued_at": None}, {"id": "waiting", "issued_at": "2027-01-01"}]
CASES = [
    {"id": "1", "status": "approved", "national_id": "signed_in", "user_id": "signed_in"},
    {"id": "2", "status": "approved", "national_id": "waiting", "user_id": "waiting"},
    {"id": "3", "status": "video_pending", "national_id": "twice", "user_id": None},
    {"id": "4", "status": "video_pending", "national_id": "twice", "user_id": None},
]


def test_upgrade_revokes_used_tokens_and_keeps_one_open_case_per_national_id():
    url = get_database_url("_case_migration")
    create_databases(url, drop_existing=True)
    engine = create_engine(url)
    migrate_database(engine, RELEASED_REVISION)
    with engine.begin() as connection:
        for statement, rows in (
            (INSERT_CUSTOMER, USERS),
            (INSERT_USER, USERS),
            (INSERT_CASE, CASES),
        ):
            connection.execute(statement, rows)

    migrate_database(engine)

    with engine.connect() as connection:
        statement = text("SELECT token_hash, status FROM onboarding_cases ORDER BY id")
        cases = connection.execute(statement).all()
    engine.dispose()
    assert cases == [(None, "approved"), ("2", "approved"), ("3", "draft"), ("4", "video_pending")]
