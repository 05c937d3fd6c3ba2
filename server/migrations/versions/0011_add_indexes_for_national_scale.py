"""Add indexes for national scale, and store merge metadata as JSON"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"

SYNCED_TABLES = (
    "animal",
    "animal_group",
    "breeding",
    "daily_yield",
    "feeding_plan",
    "flock_change",
    "health_record",
    "vaccination",
    "weighing",
)
# Table, columns, and the condition of a partial index.
INDEXES = (
    ("booking", ["created_at"], None),
    ("conversation", ["last_activity_at"], "status <> 'closed'"),
    ("health_record", ["confirmed_by_vet_id"], "confirmed_by_vet_id IS NOT NULL"),
    ("lot", ["created_at"], None),
    ("market_order", ["created_at"], None),
    ("profile", ["created_at"], None),
    ("profile", ["modified_at"], None),
    ("profile", ["region"], None),
    ("profile", ["suspended_at"], "suspended_at IS NOT NULL"),
    ("seller", ["licence_status", "licence_submitted_at", "profile_id"], None),
    ("vaccination", ["confirmed_by_vet_id"], "confirmed_by_vet_id IS NOT NULL"),
    ("vet", ["status", "submitted_at", "profile_id"], None),
)


def get_index_name(table: str, columns: list[str]) -> str:
    return op.f("_".join(["ix", table, *columns]))


def set_merge_column_type(column_type: sa.JSON) -> None:
    for table in SYNCED_TABLES:
        op.alter_column(table, "field_times", type_=column_type)
        op.alter_column(table, "clamped_times", type_=column_type)


def upgrade() -> None:
    set_merge_column_type(sa.JSON())
    op.drop_index(op.f("ix_seller_licence_status"), table_name="seller")
    for table, columns, condition in INDEXES:
        where = sa.text(condition) if condition else None
        op.create_index(get_index_name(table, columns), table, columns, postgresql_where=where)


def downgrade() -> None:
    for table, columns, _ in INDEXES:
        op.drop_index(get_index_name(table, columns), table_name=table)
    op.create_index(op.f("ix_seller_licence_status"), "seller", ["licence_status"])
    set_merge_column_type(postgresql.JSONB())
