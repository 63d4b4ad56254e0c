"""Reserved."""

revision = "0062"
down_revision = "0061"


def upgrade() -> None:
    pass
