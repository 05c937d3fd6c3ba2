"""Create auction tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "lot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=True),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column(
            "animal_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("region", sa.String(length=40), nullable=True),
        sa.Column("description", sa.String(), nullable=True),
        sa.Column("start_price_uzs", sa.BigInteger(), nullable=False),
        sa.Column("step_uzs", sa.BigInteger(), nullable=False),
        sa.Column("current_price_uzs", sa.BigInteger(), nullable=False),
        sa.Column("leader_id", sa.Uuid(), nullable=True),
        sa.Column("is_leader_aliased", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("alias_key", sa.Uuid(), server_default=sa.func.gen_random_uuid(), nullable=False),
        sa.Column("leader_max_uzs", sa.BigInteger(), nullable=False),
        sa.Column("bid_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("unsold_cause", sa.String(length=40), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_extended", sa.Boolean(), nullable=False),
        sa.Column("confirm_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("seller_confirmed", sa.Boolean(), nullable=False),
        sa.Column("buyer_confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_abandoned_by_seller", sa.Boolean(), nullable=False),
        sa.Column("is_abandoned_by_buyer", sa.Boolean(), nullable=False),
        sa.Column("buyer_animal_id", sa.Uuid(), nullable=True),
        sa.Column("buyer_tag", sa.String(), nullable=True),
        sa.CheckConstraint(
            "(status = 'sold') = (seller_confirmed AND buyer_confirmed)",
            name=op.f("ck_lot_sold_confirmations"),
        ),
        sa.CheckConstraint(
            "(status = 'unsold') = (unsold_cause IS NOT NULL)", name=op.f("ck_lot_unsold_cause")
        ),
        sa.CheckConstraint(
            "(status IN ('live', 'ended')) = (animal_snapshot IS NULL)",
            name=op.f("ck_lot_closed_snapshot"),
        ),
        sa.CheckConstraint(
            "NOT status IN ('live', 'ended') OR (leader_id IS NULL) = (bid_count = 0)",
            name=op.f("ck_lot_open_leader"),
        ),
        sa.CheckConstraint(
            "NOT status IN ('live', 'ended') OR num_nulls(seller_id, animal_id) = 0",
            name=op.f("ck_lot_open_seller"),
        ),
        sa.CheckConstraint("leader_id <> seller_id", name=op.f("ck_lot_distinct_parties")),
        sa.CheckConstraint(
            "step_uzs > 0 AND current_price_uzs >= start_price_uzs", name=op.f("ck_lot_price_range")
        ),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animal.id"], name=op.f("fk_lot_animal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["leader_id"], ["profile.id"], name=op.f("fk_lot_leader_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["profile.id"], name=op.f("fk_lot_seller_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lot")),
    )
    op.create_index(op.f("ix_lot_animal_id"), "lot", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_lot_confirm_by"),
        "lot",
        ["confirm_by"],
        unique=False,
        postgresql_where=sa.text("status = 'ended'"),
    )
    op.create_index(
        op.f("ix_lot_ends_at_id"),
        "lot",
        ["ends_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(op.f("ix_lot_leader_id"), "lot", ["leader_id"], unique=False)
    op.create_index(
        op.f("ix_lot_seller_id_created_at_id"),
        "lot",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_lot_open_animal_id",
        "lot",
        ["animal_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('live', 'ended')"),
    )
    op.create_table(
        "bid",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lot_id", sa.Uuid(), nullable=False),
        sa.Column("bidder_id", sa.Uuid(), nullable=True),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("amount_uzs", sa.BigInteger(), nullable=False),
        sa.Column("max_bid_uzs", sa.BigInteger(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["bidder_id"], ["profile.id"], name=op.f("fk_bid_bidder_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["lot_id"], ["lot.id"], name=op.f("fk_bid_lot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bid")),
        sa.UniqueConstraint("lot_id", "number", name=op.f("uq_bid_lot_id_number")),
    )
    op.create_index(op.f("ix_bid_bidder_id_lot_id"), "bid", ["bidder_id", "lot_id"], unique=False)
    op.create_table(
        "deal_decision",
        sa.Column("lot_id", sa.Uuid(), nullable=False),
        sa.Column("is_seller", sa.Boolean(), nullable=False),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lot_id"], ["lot.id"], name=op.f("fk_deal_decision_lot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("lot_id", "is_seller", name=op.f("pk_deal_decision")),
    )


def downgrade() -> None:
    op.drop_table("deal_decision")
    op.drop_index(op.f("ix_bid_bidder_id_lot_id"), table_name="bid")
    op.drop_table("bid")
    op.drop_index(
        "uq_lot_open_animal_id",
        table_name="lot",
        postgresql_where=sa.text("status IN ('live', 'ended')"),
    )
    op.drop_index(op.f("ix_lot_seller_id_created_at_id"), table_name="lot")
    op.drop_index(op.f("ix_lot_leader_id"), table_name="lot")
    op.drop_index(
        op.f("ix_lot_ends_at_id"), table_name="lot", postgresql_where=sa.text("status = 'live'")
    )
    op.drop_index(
        op.f("ix_lot_confirm_by"), table_name="lot", postgresql_where=sa.text("status = 'ended'")
    )
    op.drop_index(op.f("ix_lot_animal_id"), table_name="lot")
    op.drop_table("lot")
