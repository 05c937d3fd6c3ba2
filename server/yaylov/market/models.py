from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field, col, select

from yaylov.core.database import TableModel, create_enum_type
from yaylov.core.schemas import Region


class LicenceStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ProductCategory(StrEnum):
    FEED = "feed"
    MEDICINE = "medicine"
    EQUIPMENT = "equipment"


class ProductUnit(StrEnum):
    KG = "kg"
    SACK = "sack"
    BALE = "bale"
    TONNE = "tonne"
    LITRE = "litre"
    PIECE = "piece"


class DeliveryMethod(StrEnum):
    DELIVERY = "delivery"
    PICKUP = "pickup"


class OrderStatus(StrEnum):
    PLACED = "placed"
    ACCEPTED = "accepted"
    SHIPPED = "shipped"
    RECEIVED = "received"
    CANCELLED = "cancelled"


class OrderAction(StrEnum):
    PLACE = "place"
    ACCEPT = "accept"
    SHIP = "ship"
    RECEIVE = "receive"
    CANCEL = "cancel"
    DECLINE = "decline"
    EXPIRE = "expire"
    # The buyer did not confirm a shipped order in time.
    CLOSE = "close"
    # The account of one party was suspended or deleted.
    TERMINATE = "terminate"


class Seller(TableModel, table=True):
    __tablename__ = "seller"
    __table_args__ = (
        sa.Index(None, "licence_status", "licence_submitted_at", "profile_id"),
        sa.Index("ix_seller_suspended", "profile_id", postgresql_where=sa.text("is_suspended")),
    )

    profile_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    shop_name: str
    phone: str
    region: Region = Field(sa_type=create_enum_type(Region))
    pickup_address: str | None = None
    licence_number: str | None = None
    licence_status: LicenceStatus = Field(
        default=LicenceStatus.NONE, sa_type=create_enum_type(LicenceStatus)
    )
    licence_submitted_at: datetime | None = None
    licence_rejection_reason: str | None = None
    is_suspended: bool = False
    # Kept by `listings.refresh_listing`, so that the console's overview counts no products.
    listed_product_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    created_at: datetime

    @property
    def is_licensed(self) -> bool:
        return self.licence_status is LicenceStatus.APPROVED


def create_listing_indexes() -> list[sa.Index]:
    """The indexes of listed products, with an ordered one for each set of filters and sort."""
    is_listed = sa.text("is_listed")
    ordered_indexes = [
        sa.Index(None, *filter_columns, sort_column, "id", postgresql_where=is_listed)
        for filter_columns in [(), ("category",), ("region",), ("region", "category")]
        for sort_column in ["created_at", "price_uzs"]
    ]
    text_index = sa.Index(
        "ix_product_search",
        "search_text",
        "category",
        "region",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        # Every search would have to scan a pending list of recent writes.
        postgresql_with={"fastupdate": "off"},
        postgresql_where=is_listed,
    )
    return [*ordered_indexes, text_index]


class Product(TableModel, table=True):
    __tablename__ = "product"
    __table_args__ = (
        sa.CheckConstraint("stock >= 0", name="stock_not_negative"),
        sa.CheckConstraint("price_uzs > 0", name="price_positive"),
        sa.Index(None, "seller_id", "created_at", "id"),
        *create_listing_indexes(),
    )

    id: UUID = Field(primary_key=True)
    seller_id: UUID = Field(foreign_key="seller.profile_id", ondelete="CASCADE")
    category: ProductCategory = Field(sa_type=create_enum_type(ProductCategory))
    title: str
    price_uzs: int = Field(sa_type=sa.BigInteger)
    unit: ProductUnit = Field(sa_type=create_enum_type(ProductUnit))
    stock: int = Field(sa_type=sa.BigInteger)
    photo_id: UUID | None = Field(default=None, index=True)
    # False while the seller has paused it.
    active: bool = True
    # Set by an admin.
    is_hidden: bool = False
    is_deleted: bool = False
    created_at: datetime
    # The next three are derived by `listings.refresh_listing`, so that a search needs no join.
    # `is_listed` ignores a suspension of the seller; buyers see what `IS_ON_SALE` matches.
    is_listed: bool = False
    region: Region = Field(sa_type=create_enum_type(Region))
    search_text: str = ""
    has_delivery: bool = True
    delivery_terms: str | None = None
    description: str | None = None


IS_ON_SALE = col(Product.is_listed) & col(Product.seller_id).not_in(
    select(Seller.profile_id).where(col(Seller.is_suspended)).correlate(None)
)


class Order(TableModel, table=True):
    """Keeps the product's fields as they were when it was placed. An erased party's id is null."""

    __tablename__ = "market_order"
    __table_args__ = (
        sa.CheckConstraint("qty > 0", name="qty_positive"),
        sa.CheckConstraint("total_uzs = price_uzs * qty", name="total_matches"),
        sa.CheckConstraint("buyer_id <> seller_id", name="parties_differ"),
        sa.CheckConstraint(
            "delivery = 'pickup' OR address IS NOT NULL OR buyer_id IS NULL",
            name="delivery_has_address",
        ),
        sa.Index(None, "buyer_id", "created_at", "id"),
        sa.Index(None, "seller_id", "created_at", "id"),
        sa.Index(None, "status", "created_at"),
        sa.Index(None, "created_at"),
    )

    id: UUID = Field(primary_key=True)
    buyer_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    seller_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL")
    product_id: UUID | None = Field(foreign_key="product.id", ondelete="SET NULL", index=True)
    title: str
    category: ProductCategory = Field(sa_type=create_enum_type(ProductCategory))
    unit: ProductUnit = Field(sa_type=create_enum_type(ProductUnit))
    photo_id: UUID | None = Field(default=None, index=True)
    price_uzs: int = Field(sa_type=sa.BigInteger)
    qty: int
    total_uzs: int = Field(sa_type=sa.BigInteger)
    delivery: DeliveryMethod = Field(sa_type=create_enum_type(DeliveryMethod))
    address: str | None = None
    status: OrderStatus = Field(default=OrderStatus.PLACED, sa_type=create_enum_type(OrderStatus))
    last_action: OrderAction = Field(
        default=OrderAction.PLACE, sa_type=create_enum_type(OrderAction)
    )
    decline_reason: str | None = None
    created_at: datetime
    accepted_at: datetime | None = None
    shipped_at: datetime | None = None
    received_at: datetime | None = None
    cancelled_at: datetime | None = None
