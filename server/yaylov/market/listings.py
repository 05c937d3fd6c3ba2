"""Which products buyers can see. Rows are locked in one order: seller, products by id, orders."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.market.models import Product, ProductCategory, Seller
from yaylov.market.schemas import ListingStatus
from yaylov.market.search import build_search_text


def get_listing_status(product: Product, seller: Seller) -> ListingStatus:
    if product.is_hidden or seller.is_suspended:
        return ListingStatus.HIDDEN
    if product.category is ProductCategory.MEDICINE and not seller.is_licensed:
        return ListingStatus.UNLICENSED
    return ListingStatus.LISTED if product.active else ListingStatus.PAUSED


def refresh_listing(product: Product, seller: Seller) -> None:
    """Recompute the derived columns. Call it with both rows locked, after changing either."""
    status = get_listing_status(product, seller)
    product.is_listed = status is ListingStatus.LISTED and not product.is_deleted
    product.region = seller.region
    product.search_text = build_search_text(product.title)


async def lock_products(
    session: AsyncSession, condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Sequence[Product]:
    """A product's lock also guards its stock and the status of each of its orders."""
    result = await session.exec(
        select(Product)
        .where(condition)
        .order_by(col(Product.id))
        .with_for_update(key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def refresh_seller_listings(session: AsyncSession, seller: Seller) -> None:
    for product in await lock_products(session, col(Product.seller_id) == seller.profile_id):
        refresh_listing(product, seller)
