"""Reserved."""

revision = "0063"
down_revision = "0062"


def upgrade() -> None:
    pass
