"""Create chat and inbox tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("initiator_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("subject_type", sa.String(length=40), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_title", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("initiator_read_sequence", sa.Integer(), nullable=False),
        sa.Column("recipient_read_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "GREATEST(initiator_read_sequence, recipient_read_sequence) <= last_sequence",
            name=op.f("ck_conversation_read_within_messages"),
        ),
        sa.CheckConstraint(
            "initiator_id <> recipient_id", name=op.f("ck_conversation_two_participants")
        ),
        sa.ForeignKeyConstraint(
            ["initiator_id"],
            ["profile.id"],
            name=op.f("fk_conversation_initiator_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["profile.id"],
            name=op.f("fk_conversation_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation")),
    )
    op.create_index(
        op.f("ix_conversation_initiator_id"), "conversation", ["initiator_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversation_recipient_id"), "conversation", ["recipient_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversation_subject_id"), "conversation", ["subject_id"], unique=False
    )
    op.create_table(
        "muted_category",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_muted_category_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "category", name=op.f("pk_muted_category")),
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("subject_type", sa.String(length=40), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["profile.id"], name=op.f("fk_notification_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["profile.id"],
            name=op.f("fk_notification_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notification_created_at"), "notification", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notification_recipient_id_created_at_id"),
        "notification",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_recipient_id_subject_id"),
        "notification",
        ["recipient_id", "subject_id"],
        unique=False,
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(length=40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_owner_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["profile.id"], name=op.f("fk_report_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["target_owner_id"],
            ["profile.id"],
            name=op.f("fk_report_target_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_report_target_owner_id"), "report", ["target_owner_id"], unique=False)
    op.create_index(
        "uq_report_unresolved",
        "report",
        ["target_id", "target_type", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "user_block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_block_two_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"],
            ["profile.id"],
            name=op.f("fk_user_block_blocked_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["profile.id"],
            name=op.f("fk_user_block_blocker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_block")),
    )
    op.create_index(op.f("ix_user_block_blocked_id"), "user_block", ["blocked_id"], unique=False)
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text <> '' OR photo_id IS NOT NULL", name=op.f("ck_message_has_content")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_message_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["profile.id"], name=op.f("fk_message_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_message_conversation_id_sequence")
        ),
    )
    op.create_index(op.f("ix_message_photo_id"), "message", ["photo_id"], unique=False)
    op.create_index(op.f("ix_message_sender_id"), "message", ["sender_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_message_sender_id"), table_name="message")
    op.drop_index(op.f("ix_message_photo_id"), table_name="message")
    op.drop_table("message")
    op.drop_index(op.f("ix_user_block_blocked_id"), table_name="user_block")
    op.drop_table("user_block")
    op.drop_index(
        "uq_report_unresolved", table_name="report", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_report_target_owner_id"), table_name="report")
    op.drop_index(op.f("ix_report_reporter_id"), table_name="report")
    op.drop_table("report")
    op.drop_index(op.f("ix_notification_recipient_id_subject_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_recipient_id_created_at_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_created_at"), table_name="notification")
    op.drop_index(op.f("ix_notification_actor_id"), table_name="notification")
    op.drop_table("notification")
    op.drop_table("muted_category")
    op.drop_index(op.f("ix_conversation_subject_id"), table_name="conversation")
    op.drop_index(op.f("ix_conversation_recipient_id"), table_name="conversation")
    op.drop_index(op.f("ix_conversation_initiator_id"), table_name="conversation")
    op.drop_table("conversation")
