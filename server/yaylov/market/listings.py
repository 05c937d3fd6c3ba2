"""Which products buyers can see. Rows are locked in one order: seller, products by id, orders."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from yaylov.market.models import Product, ProductCategory, Seller
from yaylov.market.schemas import ListingStatus
from yaylov.market.search import build_search_text


def get_listing_status(product: Product, seller: Seller) -> ListingStatus:
    return ListingStatus.HIDDEN if seller.is_suspended else get_product_status(product, seller)


def get_product_status(product: Product, seller: Seller) -> ListingStatus:
    """Ignores a suspension, which would otherwise rewrite every product of the shop."""
    if product.is_hidden:
        return ListingStatus.HIDDEN
    if product.category is ProductCategory.MEDICINE and not seller.is_licensed:
        return ListingStatus.UNLICENSED
    return ListingStatus.LISTED if product.active else ListingStatus.PAUSED


def refresh_listing(product: Product, seller: Seller) -> None:
    """Recompute the derived columns. Call it with both rows locked, after changing either."""
    status = get_product_status(product, seller)
    is_listed = status is ListingStatus.LISTED and not product.is_deleted
    seller.listed_product_count += int(is_listed) - int(product.is_listed)
    product.is_listed = is_listed
    product.region = seller.region
    product.search_text = build_search_text(product.title)


def select_locked_products(
    condition: ColumnElement[bool], *, skip_locked: bool = False
) -> SelectOfScalar[Product]:
    """A product's lock also guards its stock and the status of each of its orders."""
    statement = select(Product).where(condition).order_by(col(Product.id))
    return statement.with_for_update(key_share=True, skip_locked=skip_locked)


async def lock_products(
    session: AsyncSession, condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Sequence[Product]:
    statement = select_locked_products(condition, skip_locked=skip_locked)
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def lock_products_without_loading(
    session: AsyncSession, condition: ColumnElement[bool]
) -> None:
    locked_ids = select_locked_products(condition).with_only_columns(col(Product.id))
    await session.exec(select(func.count()).select_from(locked_ids.subquery()))


async def refresh_seller_listings(session: AsyncSession, seller: Seller) -> None:
    for product in await lock_products(session, col(Product.seller_id) == seller.profile_id):
        refresh_listing(product, seller)
