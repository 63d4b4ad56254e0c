"""Reserved."""

revision = "0067"
down_revision = "0066"


def upgrade() -> None:
    pass
