"""Create health tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "feeding_plan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("target_type", sa.String(length=40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_feeding_plan_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeding_plan")),
    )
    op.create_index(
        op.f("ix_feeding_plan_owner_id_version"),
        "feeding_plan",
        ["owner_id", "version"],
        unique=False,
    )
    op.create_table(
        "health_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("diagnosis", sa.String(), nullable=True),
        sa.Column("medication_id", sa.Uuid(), nullable=True),
        sa.Column("medication_name", sa.String(), nullable=True),
        sa.Column("dose_ml", sa.Float(), nullable=True),
        sa.Column("course_day_count", sa.Integer(), nullable=False),
        sa.Column("meat_withdrawal", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("milk_withdrawal", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("egg_withdrawal", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("vet_name", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("confirmed_by_vet_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "course_day_count >= 1", name=op.f("ck_health_record_course_day_count_positive")
        ),
        sa.CheckConstraint("dose_ml > 0", name=op.f("ck_health_record_dose_positive")),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_health_record_animal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_health_record_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_record")),
    )
    op.create_index(
        op.f("ix_health_record_animal_id"), "health_record", ["animal_id"], unique=False
    )
    op.create_index(
        op.f("ix_health_record_owner_id_version"),
        "health_record",
        ["owner_id", "version"],
        unique=False,
    )
    op.create_table(
        "vaccination",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("vaccine", sa.String(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("done_date", sa.Date(), nullable=True),
        sa.Column("booster_after_days", sa.Integer(), nullable=True),
        sa.Column("repeat_interval_months", sa.Integer(), nullable=True),
        sa.Column("vet_name", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("confirmed_by_vet_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_vaccination_animal_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_vaccination_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vaccination")),
    )
    op.create_index(op.f("ix_vaccination_animal_id"), "vaccination", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_vaccination_owner_id_version"),
        "vaccination",
        ["owner_id", "version"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_vaccination_owner_id_version"), table_name="vaccination")
    op.drop_index(op.f("ix_vaccination_animal_id"), table_name="vaccination")
    op.drop_table("vaccination")
    op.drop_index(op.f("ix_health_record_owner_id_version"), table_name="health_record")
    op.drop_index(op.f("ix_health_record_animal_id"), table_name="health_record")
    op.drop_table("health_record")
    op.drop_index(op.f("ix_feeding_plan_owner_id_version"), table_name="feeding_plan")
    op.drop_table("feeding_plan")
