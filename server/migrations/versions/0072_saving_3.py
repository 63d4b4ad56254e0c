"""Reserved."""

revision = "0072"
down_revision = "0071"


def upgrade() -> None:
    pass
