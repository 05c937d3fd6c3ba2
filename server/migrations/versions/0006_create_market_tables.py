"""Create market tables"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "seller",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("shop_name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("region", sa.String(length=40), nullable=False),
        sa.Column("pickup_address", sa.String(), nullable=True),
        sa.Column("licence_number", sa.String(), nullable=True),
        sa.Column("licence_status", sa.String(length=40), nullable=False),
        sa.Column("licence_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("licence_rejection_reason", sa.String(), nullable=True),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_seller_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_seller")),
    )
    op.create_index(op.f("ix_seller_licence_status"), "seller", ["licence_status"], unique=False)
    op.create_table(
        "product",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("price_uzs", sa.BigInteger(), nullable=False),
        sa.Column("unit", sa.String(length=40), nullable=False),
        sa.Column("stock", sa.BigInteger(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("region", sa.String(length=40), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("has_delivery", sa.Boolean(), nullable=False),
        sa.Column("delivery_terms", sa.String(), nullable=True),
        sa.Column("description", sa.String(), nullable=True),
        sa.CheckConstraint("price_uzs > 0", name=op.f("ck_product_price_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_product_stock_not_negative")),
        sa.ForeignKeyConstraint(
            ["seller_id"],
            ["seller.profile_id"],
            name=op.f("fk_product_seller_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product")),
    )
    op.create_index(
        op.f("ix_product_category_created_at_id"),
        "product",
        ["category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_category_price_uzs_id"),
        "product",
        ["category", "price_uzs", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_created_at_id"),
        "product",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(op.f("ix_product_photo_id"), "product", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_product_price_uzs_id"),
        "product",
        ["price_uzs", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_region_category_created_at_id"),
        "product",
        ["region", "category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_region_category_price_uzs_id"),
        "product",
        ["region", "category", "price_uzs", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_region_created_at_id"),
        "product",
        ["region", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_region_price_uzs_id"),
        "product",
        ["region", "price_uzs", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_product_search",
        "product",
        ["search_text", "category", "region"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_product_seller_id_created_at_id"),
        "product",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "market_order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("unit", sa.String(length=40), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("price_uzs", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("total_uzs", sa.BigInteger(), nullable=False),
        sa.Column("delivery", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("last_action", sa.String(length=40), nullable=False),
        sa.Column("decline_reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "delivery = 'pickup' OR address IS NOT NULL OR buyer_id IS NULL",
            name=op.f("ck_market_order_delivery_has_address"),
        ),
        sa.CheckConstraint("buyer_id <> seller_id", name=op.f("ck_market_order_parties_differ")),
        sa.CheckConstraint("qty > 0", name=op.f("ck_market_order_qty_positive")),
        sa.CheckConstraint(
            "total_uzs = price_uzs * qty", name=op.f("ck_market_order_total_matches")
        ),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["profile.id"], name=op.f("fk_market_order_buyer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["product.id"],
            name=op.f("fk_market_order_product_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"],
            ["profile.id"],
            name=op.f("fk_market_order_seller_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_market_order")),
    )
    op.create_index(
        op.f("ix_market_order_buyer_id_created_at_id"),
        "market_order",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_market_order_photo_id"), "market_order", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_market_order_product_id"), "market_order", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_market_order_seller_id_created_at_id"),
        "market_order",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_market_order_status_created_at"),
        "market_order",
        ["status", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_market_order_status_created_at"), table_name="market_order")
    op.drop_index(op.f("ix_market_order_seller_id_created_at_id"), table_name="market_order")
    op.drop_index(op.f("ix_market_order_product_id"), table_name="market_order")
    op.drop_index(op.f("ix_market_order_photo_id"), table_name="market_order")
    op.drop_index(op.f("ix_market_order_buyer_id_created_at_id"), table_name="market_order")
    op.drop_table("market_order")
    op.drop_index(op.f("ix_product_seller_id_created_at_id"), table_name="product")
    op.drop_index(
        "ix_product_search",
        table_name="product",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_region_price_uzs_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_region_created_at_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_region_category_price_uzs_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_region_category_created_at_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_price_uzs_id"), table_name="product", postgresql_where=sa.text("is_listed")
    )
    op.drop_index(op.f("ix_product_photo_id"), table_name="product")
    op.drop_index(
        op.f("ix_product_created_at_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_category_price_uzs_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_product_category_created_at_id"),
        table_name="product",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_table("product")
    op.drop_index(op.f("ix_seller_licence_status"), table_name="seller")
    op.drop_table("seller")
