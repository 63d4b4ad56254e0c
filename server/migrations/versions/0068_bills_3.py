"""Reserved."""

revision = "0068"
down_revision = "0067"


def upgrade() -> None:
    pass
