from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.market.errors import LicenceRequiredError, StockChangedError
from yaylov.market.listings import get_listing_status, lock_products, refresh_listing
from yaylov.market.models import IS_ON_SALE, Product, ProductCategory, Seller
from yaylov.market.schemas import ProductCreate, ProductPage, ProductResponse, ProductUpdate
from yaylov.market.sellers import lock_seller, require_seller
from yaylov.photos.service import refuse_foreign_photo

NULLABLE_FIELDS = {"description", "delivery_terms", "photo_id"}


def build_product_response(product: Product, seller: Seller) -> ProductResponse:
    fields = product.model_dump(include=set(ProductResponse.model_fields))
    return ProductResponse(**fields, status=get_listing_status(product, seller), seller=seller)


async def get_visible_product(
    session: AsyncSession, product_id: UUID, viewer_id: UUID
) -> ProductResponse:
    """An unlisted product is visible to its seller alone."""
    result = await session.exec(
        select(Product, Seller)
        .join(Seller)
        .where(
            Product.id == product_id,
            ~col(Product.is_deleted),
            IS_ON_SALE | (col(Product.seller_id) == viewer_id),
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return build_product_response(*row)


async def list_own_products(
    session: AsyncSession, seller_id: UUID, params: PageParams
) -> ProductPage:
    rows, next_cursor = await fetch_page(
        session,
        select(Product, Seller)
        .join(Seller)
        .where(Product.seller_id == seller_id, ~col(Product.is_deleted)),
        params,
        order_by=[Product.created_at, Product.id],
        is_descending=True,
        get_key=lambda row: [row.Product.created_at, row.Product.id],
    )
    items = [build_product_response(*row) for row in rows]
    return ProductPage(items=items, next_cursor=next_cursor)


async def validate_content(
    session: AsyncSession, seller: Seller, content: ProductCreate | ProductUpdate
) -> None:
    if content.category is ProductCategory.MEDICINE and not seller.is_licensed:
        raise LicenceRequiredError
    if content.photo_id is not None:
        await refuse_foreign_photo(session, content.photo_id, seller.profile_id)


async def create_product(
    session: AsyncSession, profile: Profile, content: ProductCreate, now: datetime
) -> ProductResponse:
    """Repeating `content.id` returns the stored product."""
    seller = await require_seller(session, profile, now)
    await validate_content(session, seller, content)
    # The seller's lock serialises repeated requests, so the product is counted once.
    if await session.get(Product, content.id) is None:
        fields = content.model_dump(by_alias=False)
        product = Product(**fields, seller_id=profile.id, created_at=now)
        refresh_listing(product, seller)
        await session.exec(insert(Product).values(product.model_dump()).on_conflict_do_nothing())
    product = await session.get_one(Product, content.id)
    if product.seller_id != profile.id:
        raise NotFoundError(f"Product {content.id} belongs to another seller.")
    return build_product_response(product, seller)


async def lock_own_product(
    session: AsyncSession, product_id: UUID, seller_id: UUID
) -> tuple[Product, Seller]:
    seller = await lock_seller(session, seller_id)
    products = await lock_products(
        session, (col(Product.id) == product_id) & (col(Product.seller_id) == seller_id)
    )
    if seller is None or not products:
        raise NotFoundError
    return products[0], seller


async def update_product(
    session: AsyncSession, product_id: UUID, seller_id: UUID, update: ProductUpdate
) -> ProductResponse:
    product, seller = await lock_own_product(session, product_id, seller_id)
    if product.is_deleted:
        raise NotFoundError
    await validate_content(session, seller, update)
    # A stock that already equals the new value is a repeated request, and overwrites nothing.
    if update.stock is not None and product.stock not in (update.expected_stock, update.stock):
        raise StockChangedError(params={"stock": product.stock})
    fields = update.model_dump(by_alias=False, exclude_unset=True, exclude={"expected_stock"})
    for name, value in fields.items():
        if value is not None or name in NULLABLE_FIELDS:
            setattr(product, name, value)
    refresh_listing(product, seller)
    return build_product_response(product, seller)


async def delete_product(session: AsyncSession, product_id: UUID, seller_id: UUID) -> None:
    """The row stays as a tombstone, so its open orders and reports remain valid."""
    product, seller = await lock_own_product(session, product_id, seller_id)
    product.is_deleted = True
    refresh_listing(product, seller)
