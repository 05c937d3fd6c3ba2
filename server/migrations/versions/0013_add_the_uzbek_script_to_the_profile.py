"""Add the Uzbek script to the profile"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "profile",
        sa.Column("uzbek_script", sa.String(length=40), server_default="latin", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("profile", "uzbek_script")
