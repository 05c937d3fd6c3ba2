"""Create accounts, photos, sync and farm tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_sub", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("region", sa.String(length=40), nullable=True),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("is_seller", sa.Boolean(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
        sa.UniqueConstraint("auth_sub", name=op.f("uq_profile_auth_sub")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sync_epoch")),
    )
    op.execute("INSERT INTO sync_epoch VALUES (gen_random_uuid())")
    op.create_table(
        "animal_group",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_animal_group_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_animal_group")),
    )
    op.create_index(
        op.f("ix_animal_group_owner_id_version"),
        "animal_group",
        ["owner_id", "version"],
        unique=False,
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_auth_session_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_session_profile_id"), "auth_session", ["profile_id"], unique=False
    )
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_photo_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo")),
    )
    op.create_index(op.f("ix_photo_owner_id"), "photo", ["owner_id"], unique=False)
    op.create_table(
        "sync_counter",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_sync_counter_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_sync_counter")),
    )
    op.create_table(
        "animal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tag", sa.String(), nullable=True),
        sa.Column("tag_key", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("species", sa.String(length=40), nullable=False),
        sa.Column("breed", sa.String(), nullable=True),
        sa.Column("sex", sa.String(length=40), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("is_birth_date_approximate", sa.Boolean(), nullable=False),
        sa.Column("weight_kg", sa.Float(), nullable=True),
        sa.Column("weighed_on", sa.Date(), nullable=True),
        sa.Column("is_weight_estimated", sa.Boolean(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("disposal_reason", sa.String(length=40), nullable=True),
        sa.Column("disposed_on", sa.Date(), nullable=True),
        sa.Column("disposal_price_uzs", sa.BigInteger(), nullable=True),
        sa.Column("disposal_cause", sa.String(), nullable=True),
        sa.Column("acquired_on", sa.Date(), nullable=True),
        sa.Column("mother_id", sa.Uuid(), nullable=True),
        sa.Column("father_id", sa.Uuid(), nullable=True),
        sa.Column("is_flock", sa.Boolean(), nullable=False),
        sa.Column("registered_on", sa.Date(), nullable=True),
        sa.Column("sold_lot_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("tag IS NOT NULL OR is_flock", name=op.f("ck_animal_tag_required")),
        sa.CheckConstraint("weight_kg BETWEEN 0.1 AND 2000", name=op.f("ck_animal_weight_range")),
        sa.ForeignKeyConstraint(
            ["father_id"],
            ["animal.id"],
            name=op.f("fk_animal_father_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["animal_group.id"],
            name=op.f("fk_animal_group_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["mother_id"],
            ["animal.id"],
            name=op.f("fk_animal_mother_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_animal_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_animal")),
        sa.UniqueConstraint(
            "owner_id", "tag_key", deferrable=True, name=op.f("uq_animal_owner_id_tag_key")
        ),
    )
    op.create_index(op.f("ix_animal_father_id"), "animal", ["father_id"], unique=False)
    op.create_index(op.f("ix_animal_group_id"), "animal", ["group_id"], unique=False)
    op.create_index(op.f("ix_animal_mother_id"), "animal", ["mother_id"], unique=False)
    op.create_index(
        op.f("ix_animal_owner_id_version"), "animal", ["owner_id", "version"], unique=False
    )
    op.create_table(
        "refresh_token",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_session.id"],
            name=op.f("fk_refresh_token_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_token")),
    )
    op.create_index(
        op.f("ix_refresh_token_auth_session_id"), "refresh_token", ["auth_session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_refresh_token_auth_session_id"), table_name="refresh_token")
    op.drop_table("refresh_token")
    op.drop_index(op.f("ix_animal_owner_id_version"), table_name="animal")
    op.drop_index(op.f("ix_animal_mother_id"), table_name="animal")
    op.drop_index(op.f("ix_animal_group_id"), table_name="animal")
    op.drop_index(op.f("ix_animal_father_id"), table_name="animal")
    op.drop_table("animal")
    op.drop_table("sync_counter")
    op.drop_index(op.f("ix_photo_owner_id"), table_name="photo")
    op.drop_table("photo")
    op.drop_index(op.f("ix_auth_session_profile_id"), table_name="auth_session")
    op.drop_index(op.f("ix_auth_session_expires_at"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_index(op.f("ix_animal_group_owner_id_version"), table_name="animal_group")
    op.drop_table("animal_group")
    op.drop_table("sync_epoch")
    op.drop_table("profile")
