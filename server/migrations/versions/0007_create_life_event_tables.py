"""Create life event tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "daily_yield",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target_type", sa.String(length=40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("product", sa.String(length=40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Float(), nullable=False),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_daily_yield_quantity_not_negative")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_daily_yield_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_yield")),
    )
    op.create_index(
        op.f("ix_daily_yield_owner_id_version"),
        "daily_yield",
        ["owner_id", "version"],
        unique=False,
    )
    op.create_table(
        "breeding",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("method", sa.String(length=40), nullable=False),
        sa.Column("bred_on", sa.Date(), nullable=False),
        sa.Column("sire_id", sa.Uuid(), nullable=True),
        sa.Column("sire_name", sa.String(), nullable=True),
        sa.Column("expected_birth_on", sa.Date(), nullable=True),
        sa.Column("confirmed_on", sa.Date(), nullable=True),
        sa.Column("outcome", sa.String(length=40), nullable=True),
        sa.Column("ended_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_breeding_animal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_breeding_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sire_id"],
            ["animal.id"],
            name=op.f("fk_breeding_sire_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_breeding")),
    )
    op.create_index(op.f("ix_breeding_animal_id"), "breeding", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_breeding_owner_id_version"), "breeding", ["owner_id", "version"], unique=False
    )
    op.create_index(op.f("ix_breeding_sire_id"), "breeding", ["sire_id"], unique=False)
    op.create_table(
        "flock_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("head_count_change", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_flock_change_animal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_flock_change_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flock_change")),
    )
    op.create_index(op.f("ix_flock_change_animal_id"), "flock_change", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_flock_change_owner_id_version"),
        "flock_change",
        ["owner_id", "version"],
        unique=False,
    )
    op.create_table(
        "weighing",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("weight_kg", sa.Float(), nullable=False),
        sa.Column("weighed_on", sa.Date(), nullable=False),
        sa.Column("is_estimated", sa.Boolean(), nullable=False),
        sa.Column("recorded_at_ms", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("weight_kg BETWEEN 0.1 AND 2000", name=op.f("ck_weighing_weight_range")),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_weighing_animal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_weighing_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weighing")),
    )
    op.create_index(op.f("ix_weighing_animal_id"), "weighing", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_weighing_owner_id_version"), "weighing", ["owner_id", "version"], unique=False
    )
    op.add_column(
        "animal",
        sa.Column("is_awaiting_tag", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("animal", "is_awaiting_tag", server_default=None)


def downgrade() -> None:
    op.drop_column("animal", "is_awaiting_tag")
    op.drop_index(op.f("ix_weighing_owner_id_version"), table_name="weighing")
    op.drop_index(op.f("ix_weighing_animal_id"), table_name="weighing")
    op.drop_table("weighing")
    op.drop_index(op.f("ix_flock_change_owner_id_version"), table_name="flock_change")
    op.drop_index(op.f("ix_flock_change_animal_id"), table_name="flock_change")
    op.drop_table("flock_change")
    op.drop_index(op.f("ix_breeding_sire_id"), table_name="breeding")
    op.drop_index(op.f("ix_breeding_owner_id_version"), table_name="breeding")
    op.drop_index(op.f("ix_breeding_animal_id"), table_name="breeding")
    op.drop_table("breeding")
    op.drop_index(op.f("ix_daily_yield_owner_id_version"), table_name="daily_yield")
    op.drop_table("daily_yield")
