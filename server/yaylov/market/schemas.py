from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, PhoneNumber, PositiveMoneyUzs, Region, constrain_text
from yaylov.market.models import (
    DeliveryMethod,
    LicenceStatus,
    OrderAction,
    OrderStatus,
    ProductCategory,
    ProductUnit,
)
from yaylov.market.order_states import OrderRole

MAX_STOCK = 10_000_000


def convert_blank_to_none(text: str) -> str | None:
    return text or None


BlankAsNone = AfterValidator(convert_blank_to_none)
Title = Annotated[str, constrain_text(80)]
Stock = Annotated[int, Field(strict=True, ge=0, le=MAX_STOCK)]
Description = Annotated[str, constrain_text(2000, min_length=0), BlankAsNone]
DeliveryTerms = Annotated[str, constrain_text(300, min_length=0), BlankAsNone]


class SellerUpdate(ApiModel):
    shop_name: Annotated[str, constrain_text(60)]
    phone: PhoneNumber
    region: Region
    pickup_address: Annotated[str, constrain_text(300)]
    licence_number: Annotated[str, constrain_text(40, min_length=0), BlankAsNone] | None = None


class PublicSellerResponse(ApiModel):
    profile_id: UUID
    shop_name: str
    phone: str
    region: Region
    pickup_address: str | None
    is_licensed: bool


class SellerResponse(PublicSellerResponse):
    licence_number: str | None
    licence_status: LicenceStatus
    licence_rejection_reason: str | None


class SellerState(ApiModel):
    """seller is null until the account has a seller profile."""

    seller: SellerResponse | None


class ProductCreate(ApiModel):
    id: UUID
    category: ProductCategory
    title: Title
    price_uzs: PositiveMoneyUzs
    stock: Stock
    unit: ProductUnit
    description: Description | None = None
    has_delivery: bool = True
    delivery_terms: DeliveryTerms | None = None
    photo_id: UUID | None = None
    active: bool = True


class ProductUpdate(ApiModel):
    """An absent field keeps its value. Null clears description, deliveryTerms and photoId."""

    category: ProductCategory | None = None
    title: Title | None = None
    price_uzs: PositiveMoneyUzs | None = None
    stock: Stock | None = None
    expected_stock: Annotated[int, Field(strict=True, ge=0)] | None = None
    unit: ProductUnit | None = None
    description: Description | None = None
    has_delivery: bool | None = None
    delivery_terms: DeliveryTerms | None = None
    photo_id: UUID | None = None
    active: bool | None = None

    @model_validator(mode="after")
    def require_expected_stock(self) -> Self:
        if self.stock is not None and self.expected_stock is None:
            raise ValueError("stock needs expectedStock, the stock that the edit started from")
        return self


class ListingStatus(StrEnum):
    LISTED = "listed"
    PAUSED = "paused"
    HIDDEN = "hidden"
    UNLICENSED = "unlicensed"


class ProductSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASCENDING = "price_ascending"
    PRICE_DESCENDING = "price_descending"


class ProductSummary(ApiModel):
    id: UUID
    seller_id: UUID
    category: ProductCategory
    title: str
    price_uzs: int
    unit: ProductUnit
    stock: int
    region: Region
    photo_id: UUID | None


class ProductResponse(ProductSummary):
    description: str | None
    has_delivery: bool
    delivery_terms: str | None
    active: bool
    status: ListingStatus
    created_at: datetime
    seller: PublicSellerResponse


class ProductSummaryPage(Page[ProductSummary]):
    pass


class ProductPage(Page[ProductResponse]):
    pass


class MarketConversationResponse(ApiModel):
    id: UUID


class OrderCreate(ApiModel):
    id: UUID
    product_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_STOCK)]
    expected_price_uzs: PositiveMoneyUzs
    delivery: DeliveryMethod
    address: Annotated[str, constrain_text(300, min_length=0), BlankAsNone] | None = None

    @model_validator(mode="after")
    def require_delivery_address(self) -> Self:
        if self.delivery is DeliveryMethod.DELIVERY and self.address is None:
            raise ValueError('address is required when delivery is "delivery"')
        return self


class OrderDecline(ApiModel):
    reason: Annotated[str, constrain_text(200)]


class OrderStage(StrEnum):
    """Open orders include the new ones."""

    NEW = "new"
    OPEN = "open"
    CLOSED = "closed"


class OrderCounterparty(ApiModel):
    id: UUID
    name: str | None
    phone: str | None


class OrderTimelineEntry(ApiModel):
    status: OrderStatus
    occurred_at: datetime


class OrderFields(ApiModel):
    id: UUID
    buyer_id: UUID | None
    seller_id: UUID | None
    product_id: UUID | None
    title: str
    category: ProductCategory
    unit: ProductUnit
    photo_id: UUID | None
    price_uzs: int
    qty: int
    total_uzs: int
    delivery: DeliveryMethod
    address: str | None
    status: OrderStatus
    last_action: OrderAction
    decline_reason: str | None
    created_at: datetime


class OrderResponse(OrderFields):
    """An order as one party sees it. counterparty is null once that account is erased."""

    role: OrderRole
    counterparty: OrderCounterparty | None
    pickup_address: str | None
    response_deadline: datetime | None
    timeline: list[OrderTimelineEntry]
    available_actions: list[OrderAction]


class OrderPage(Page[OrderResponse]):
    pass


class OrderOverview(ApiModel):
    """newOrderCount counts orders that await this seller; lastAddress is this buyer's latest."""

    new_order_count: int
    last_address: str | None
