from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from kervan.auth.models import Role, User
from kervan.common.database.migrations import ALEMBIC_CONFIG_PATH
from tests.support.cards import create_credit_card

REVISION_TITLE = "Take the company's credit cards"


def run_card_revision(transaction):
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    (script,) = (item for item in scripts if item.doc.startswith(REVISION_TITLE))
    with Operations.context(MigrationContext.configure(transaction.connection)):
        script.module.upgrade()


def test_only_a_former_admin_loses_the_credit_card(bank, company):
    former_admin = company.promote_to_admin(company.maker)
    create_credit_card(bank, company.company.customer)
    bank.update_record(User, former_admin.user, role=Role.MAKER)

    bank.run_function(run_card_revision)

    counts = [len(client.get("/cards").json()["items"]) for client in (company.admin, former_admin)]
    assert counts == [1, 0]
