"""Create vet, booking and consultation tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # Lets an exclusion constraint compare vet_id for equality.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "vet",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("clinic", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("licence_number", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("status_reason", sa.String(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emergency_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "modified_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(status IN ('rejected', 'revoked')) = (status_reason IS NOT NULL)",
            name=op.f("ck_vet_status_reason"),
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_vet_position")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_vet_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_vet")),
    )
    op.create_table(
        "slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vet_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("vet_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            using="gist",
            name="ex_slot_overlap",
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_slot_positive_duration")),
        sa.ForeignKeyConstraint(
            ["vet_id"], ["vet.profile_id"], name=op.f("fk_slot_vet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot")),
    )
    op.create_index(op.f("ix_slot_vet_id_start"), "slot", ["vet_id", "start"], unique=False)
    op.create_table(
        "slot_horizon",
        sa.Column("vet_id", sa.Uuid(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["vet_id"], ["vet.profile_id"], name=op.f("fk_slot_horizon_vet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("vet_id", name=op.f("pk_slot_horizon")),
    )
    op.create_index(
        op.f("ix_slot_horizon_generated_at"), "slot_horizon", ["generated_at"], unique=False
    )
    op.create_table(
        "working_period",
        sa.Column("vet_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("vet_id"), "="),
            (sa.column("weekday"), "="),
            (sa.text("tsrange(DATE 'epoch' + start_time, DATE 'epoch' + end_time)"), "&&"),
            using="gist",
            name="ex_working_period_overlap",
        ),
        sa.CheckConstraint(
            "start_time < end_time AND slot_minutes > 0",
            name=op.f("ck_working_period_positive_duration"),
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_working_period_weekday_range")),
        sa.ForeignKeyConstraint(
            ["vet_id"],
            ["vet.profile_id"],
            name=op.f("fk_working_period_vet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("vet_id", "weekday", "start_time", name=op.f("pk_working_period")),
    )
    op.create_table(
        "booking",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vet_id", sa.Uuid(), nullable=False),
        sa.Column("farmer_id", sa.Uuid(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("place", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_cause", sa.String(length=40), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("entry_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(place = 'farm') = (address IS NOT NULL)", name=op.f("ck_booking_farm_address")
        ),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancellation_cause IS NOT NULL)",
            name=op.f("ck_booking_cancellation_cause"),
        ),
        sa.CheckConstraint(
            "(status IN ('requested', 'confirmed')) = (expires_at IS NOT NULL)",
            name=op.f("ck_booking_open_expiry"),
        ),
        sa.CheckConstraint("farmer_id <> vet_id", name=op.f("ck_booking_distinct_parties")),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animal.id"], name=op.f("fk_booking_animal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["farmer_id"], ["profile.id"], name=op.f("fk_booking_farmer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slot.id"], name=op.f("fk_booking_slot_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["vet_id"], ["vet.profile_id"], name=op.f("fk_booking_vet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
    )
    op.create_index(op.f("ix_booking_animal_id"), "booking", ["animal_id"], unique=False)
    op.create_index(op.f("ix_booking_expires_at"), "booking", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_booking_farmer_id_start_id"), "booking", ["farmer_id", "start", "id"], unique=False
    )
    op.create_index(op.f("ix_booking_slot_id"), "booking", ["slot_id"], unique=False)
    op.create_index(
        op.f("ix_booking_vet_id_start_id"), "booking", ["vet_id", "start", "id"], unique=False
    )
    op.create_index(
        "uq_booking_held_slot_id",
        "booking",
        ["slot_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('requested', 'confirmed', 'completed')"),
    )
    op.create_table(
        "consultation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animal.id"],
            name=op.f("fk_consultation_animal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["conversation.id"], name=op.f("fk_consultation_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultation")),
    )
    op.create_index(op.f("ix_consultation_animal_id"), "consultation", ["animal_id"], unique=False)
    op.add_column(
        "profile",
        sa.Column(
            "modified_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("profile", "modified_at")
    op.drop_index(op.f("ix_consultation_animal_id"), table_name="consultation")
    op.drop_table("consultation")
    op.drop_index(
        "uq_booking_held_slot_id",
        table_name="booking",
        postgresql_where=sa.text("status IN ('requested', 'confirmed', 'completed')"),
    )
    op.drop_index(op.f("ix_booking_vet_id_start_id"), table_name="booking")
    op.drop_index(op.f("ix_booking_slot_id"), table_name="booking")
    op.drop_index(op.f("ix_booking_farmer_id_start_id"), table_name="booking")
    op.drop_index(op.f("ix_booking_expires_at"), table_name="booking")
    op.drop_index(op.f("ix_booking_animal_id"), table_name="booking")
    op.drop_table("booking")
    op.drop_table("working_period")
    op.drop_index(op.f("ix_slot_horizon_generated_at"), table_name="slot_horizon")
    op.drop_table("slot_horizon")
    op.drop_index(op.f("ix_slot_vet_id_start"), table_name="slot")
    op.drop_table("slot")
    op.drop_table("vet")
