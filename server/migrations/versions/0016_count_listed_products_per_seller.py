"""Count listed products per seller"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "seller",
        sa.Column("listed_product_count", sa.Integer(), nullable=False, server_default="0"),
    )
    op.execute(
        "UPDATE seller SET listed_product_count = "
        "(SELECT count(*) FROM product WHERE seller_id = profile_id AND is_listed)"
    )
    op.drop_index(op.f("ix_product_seller_id"), "product")


def downgrade() -> None:
    op.create_index(
        op.f("ix_product_seller_id"),
        "product",
        ["seller_id"],
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_column("seller", "listed_product_count")
