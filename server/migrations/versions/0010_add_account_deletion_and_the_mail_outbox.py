"""Add account deletion and the mail outbox"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "retired_profile_id",
        sa.Column("id_hash", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id_hash", name=op.f("pk_retired_profile_id")),
    )
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_queued_mail_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mail")),
    )
    op.create_index(
        op.f("ix_queued_mail_next_attempt_at"), "queued_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_queued_mail_profile_id"), "queued_mail", ["profile_id"], unique=False)
    op.add_column(
        "profile", sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "profile", sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        op.f("ix_profile_deletion_due_at"), "profile", ["deletion_due_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_profile_deletion_due_at"), table_name="profile")
    op.drop_column("profile", "deletion_due_at")
    op.drop_column("profile", "deletion_requested_at")
    op.drop_index(op.f("ix_queued_mail_profile_id"), table_name="queued_mail")
    op.drop_index(op.f("ix_queued_mail_next_attempt_at"), table_name="queued_mail")
    op.drop_table("queued_mail")
    op.drop_table("retired_profile_id")
