"""Reserved."""

revision = "0065"
down_revision = "0064"


def upgrade() -> None:
    pass
