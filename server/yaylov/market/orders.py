"""Placing orders and moving them through `order_states.TRANSITIONS`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.errors import ForbiddenError, NotFoundError
from yaylov.core.schemas import MAX_MONEY_UZS
from yaylov.market.errors import (
    DeliveryUnavailableError,
    InvalidOrderTransitionError,
    OrderTotalTooLargeError,
    OutOfStockError,
    OwnProductError,
    PriceChangedError,
    ProductUnavailableError,
)
from yaylov.market.listings import lock_products
from yaylov.market.models import DeliveryMethod, Order, OrderAction, OrderStatus, Product, Seller
from yaylov.market.notifications import notify_order_parties
from yaylov.market.order_queries import get_order_response, get_own_order, get_role
from yaylov.market.order_states import TIMESTAMP_COLUMNS, TRANSITIONS, list_available_actions
from yaylov.market.schemas import OrderCreate, OrderResponse

COPIED_PRODUCT_FIELDS = {"seller_id", "title", "category", "unit", "photo_id", "price_uzs"}


def validate_order(product: Product, seller: Seller, buyer_id: UUID, content: OrderCreate) -> None:
    if product.seller_id == buyer_id:
        raise OwnProductError
    if not product.is_listed or seller.is_suspended:
        raise ProductUnavailableError
    if product.price_uzs != content.expected_price_uzs:
        raise PriceChangedError(params={"priceUzs": product.price_uzs})
    if product.stock < content.qty:
        raise OutOfStockError(
            f"qty {content.qty} exceeds the stock of {product.stock}.",
            params={"stock": product.stock},
        )
    if content.delivery is DeliveryMethod.DELIVERY and not product.has_delivery:
        raise DeliveryUnavailableError
    if product.price_uzs * content.qty > MAX_MONEY_UZS:
        raise OrderTotalTooLargeError


async def place_order(
    session: AsyncSession, buyer_id: UUID, content: OrderCreate, now: datetime
) -> None:
    """Reserve the stock and notify the seller. Repeating `content.id` changes nothing."""
    products = await lock_products(session, col(Product.id) == content.product_id)
    if stored_order := await session.get(Order, content.id):
        if stored_order.buyer_id != buyer_id:
            raise NotFoundError(f"Order {content.id} belongs to another buyer.")
        return
    if not products:
        raise NotFoundError(f"Product {content.product_id} does not exist.")
    product = products[0]
    # Read after the product's lock, which a suspension holds until it commits.
    seller = await session.get_one(Seller, product.seller_id, populate_existing=True)
    validate_order(product, seller, buyer_id, content)

    order = Order(
        **product.model_dump(include=COPIED_PRODUCT_FIELDS),
        id=content.id,
        buyer_id=buyer_id,
        product_id=product.id,
        qty=content.qty,
        total_uzs=product.price_uzs * content.qty,
        delivery=content.delivery,
        address=content.address if content.delivery is DeliveryMethod.DELIVERY else None,
        created_at=now,
    )
    # The product's lock does not exclude a concurrent order of another product with this id.
    result = await session.exec(
        insert(Order).values(order.model_dump()).on_conflict_do_nothing().returning(col(Order.id))
    )
    if result.first() is not None:
        product.stock -= order.qty
        await notify_order_parties(session, order, buyer_id, now)


async def apply_transition(
    session: AsyncSession, order: Order, action: OrderAction, actor_id: UUID | None, now: datetime
) -> None:
    """The only writer of `Order.status`. To cancel, the caller holds the product's lock."""
    order.status = TRANSITIONS[action].target
    order.last_action = action
    setattr(order, TIMESTAMP_COLUMNS[order.status], now)
    # No transition leaves the cancelled status, so the stock is restored exactly once.
    if order.status is OrderStatus.CANCELLED:
        product = await session.get_one(Product, order.product_id)
        product.stock += order.qty
    await notify_order_parties(session, order, actor_id, now)


async def perform_action(
    session: AsyncSession,
    order_id: UUID,
    actor_id: UUID,
    action: OrderAction,
    now: datetime,
    *,
    decline_reason: str | None = None,
) -> OrderResponse:
    """Apply a party's action. Repeating the order's latest action changes nothing."""
    order = await get_own_order(session, order_id, actor_id)
    role = get_role(order, actor_id)
    if TRANSITIONS[action].role is not role:
        raise ForbiddenError(f'The {role} of an order cannot perform the action "{action}".')
    await lock_products(session, col(Product.id) == order.product_id)
    await session.refresh(order, with_for_update=True)
    if order.last_action is not action:
        if action not in list_available_actions(order, role, now):
            raise InvalidOrderTransitionError(params={"status": order.status})
        order.decline_reason = decline_reason
        await apply_transition(session, order, action, actor_id, now)
    return await get_order_response(session, order_id, actor_id, now)


async def cancel_orders(
    session: AsyncSession,
    condition: ColumnElement[bool],
    action: OrderAction,
    now: datetime,
    *,
    actor_id: UUID | None = None,
    skip_locked: bool = False,
) -> None:
    """Apply the server's `action` to each order that matches `condition` and permits it."""
    condition &= col(Order.status).in_(TRANSITIONS[action].sources)
    is_ordered = col(Product.id).in_(select(Order.product_id).where(condition))
    products = await lock_products(session, is_ordered, skip_locked=skip_locked)
    # One flush writes all orders, products and notifications in a few bulk statements.
    with session.no_autoflush:
        for product in products:
            orders = await session.exec(
                select(Order)
                .where(condition, Order.product_id == product.id)
                .execution_options(populate_existing=True)
            )
            for order in orders.all():
                await apply_transition(session, order, action, actor_id, now)
    await session.flush()
