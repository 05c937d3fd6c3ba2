"""What an admin or the account lifecycle does to the market. Callers check the permission."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.errors import NotFoundError
from yaylov.market.errors import LicenceChangedError
from yaylov.market.listings import (
    lock_products_without_loading,
    refresh_listing,
    refresh_seller_listings,
)
from yaylov.market.models import LicenceStatus, Order, OrderAction, Product, Seller
from yaylov.market.notifications import LICENCE_APPROVED, LICENCE_REJECTED, PRODUCT_HIDDEN
from yaylov.market.order_queries import build_party_condition
from yaylov.market.order_states import UNSHIPPED_STATUSES
from yaylov.market.orders import cancel_orders
from yaylov.market.products import lock_own_product
from yaylov.market.sellers import lock_seller
from yaylov.notifications.service import create_notification


async def review_licence(
    session: AsyncSession,
    seller_id: UUID,
    *,
    licence_number: str,
    rejection_reason: str | None,
    now: datetime,
) -> Seller:
    """Approve the reviewed `licence_number`, or reject or revoke it with a `rejection_reason`."""
    seller = await lock_seller(session, seller_id)
    if seller is None:
        raise NotFoundError(f"Seller {seller_id} does not exist.")
    if seller.licence_number != licence_number:
        raise LicenceChangedError
    status = LicenceStatus.APPROVED if rejection_reason is None else LicenceStatus.REJECTED
    if (seller.licence_status, seller.licence_rejection_reason) == (status, rejection_reason):
        return seller
    seller.licence_status = status
    seller.licence_rejection_reason = rejection_reason
    await refresh_seller_listings(session, seller)
    await create_notification(
        session,
        seller_id,
        LICENCE_APPROVED if seller.is_licensed else LICENCE_REJECTED,
        subject_id=seller_id,
        parameters={"reason": rejection_reason or ""},
        now=now,
    )
    return seller


async def set_product_hidden(
    session: AsyncSession, product_id: UUID, *, is_hidden: bool, now: datetime
) -> Product:
    """Hide a listing, or undo that. The seller cannot, and is notified of hiding."""
    product = await session.get(Product, product_id)
    if product is None:
        raise NotFoundError(f"Product {product_id} does not exist.")
    product, seller = await lock_own_product(session, product_id, product.seller_id)
    if is_hidden and not product.is_hidden:
        await create_notification(
            session,
            product.seller_id,
            PRODUCT_HIDDEN,
            subject_id=product.id,
            parameters={"title": product.title},
            now=now,
        )
    product.is_hidden = is_hidden
    refresh_listing(product, seller)
    return product


async def suspend_market_activity(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Unlist the account's products, and cancel its unshipped orders with notice to the others."""
    seller = await lock_seller(session, profile_id)
    is_party = build_party_condition(profile_id)
    ordered_product_ids = select(Order.product_id).where(
        is_party, col(Order.status).in_(UNSHIPPED_STATUSES)
    )
    own_product_ids = select(Product.id).where(Product.seller_id == profile_id)
    # The locks wait for orders being placed. One statement takes them all, and so in id order.
    product_ids = ordered_product_ids.union(own_product_ids)
    await lock_products_without_loading(session, col(Product.id).in_(product_ids))
    if seller is not None:
        seller.is_suspended = True
    await cancel_orders(session, is_party, OrderAction.TERMINATE, now, actor_id=profile_id)


async def resume_market_activity(session: AsyncSession, profile_id: UUID) -> None:
    """List the account's products again. Cancelled orders stay cancelled."""
    if seller := await lock_seller(session, profile_id):
        seller.is_suspended = False


async def erase_market_data(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Delete the account's shop and products. Other parties keep their orders, anonymised."""
    await suspend_market_activity(session, profile_id, now)
    await session.exec(
        update(Order).where(col(Order.buyer_id) == profile_id).values(buyer_id=None, address=None)
    )
    await session.exec(
        update(Order)
        .where(col(Order.seller_id) == profile_id)
        .values(seller_id=None, photo_id=None, decline_reason=None)
    )
    await session.exec(
        delete(Order).where(col(Order.buyer_id).is_(None), col(Order.seller_id).is_(None))
    )
    await session.exec(delete(Seller).where(col(Seller.profile_id) == profile_id))
