"""Create the reference table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "reference_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column(
            "published_content",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "draft_content",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("loaded_version", sa.Integer(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (published_at IS NULL)",
            name=op.f("ck_reference_item_published_at"),
        ),
        sa.CheckConstraint(
            "(status = 'draft') = (published_content IS NULL)",
            name=op.f("ck_reference_item_published_content"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reference_item")),
    )
    op.create_index(
        op.f("ix_reference_item_published_at"), "reference_item", ["published_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reference_item_published_at"), table_name="reference_item")
    op.drop_table("reference_item")
