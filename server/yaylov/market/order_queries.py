from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.market.models import DeliveryMethod, Order, OrderStatus, Seller
from yaylov.market.order_states import (
    TIMESTAMP_COLUMNS,
    OrderRole,
    get_response_deadline,
    list_available_actions,
)
from yaylov.market.schemas import (
    OrderCounterparty,
    OrderFields,
    OrderOverview,
    OrderPage,
    OrderResponse,
    OrderStage,
    OrderTimelineEntry,
)

IS_NEW = col(Order.status) == OrderStatus.PLACED
# Nobody can confirm a shipped order whose buyer is erased, so it counts as closed.
IS_OPEN = and_(
    col(Order.status).not_in([OrderStatus.RECEIVED, OrderStatus.CANCELLED]),
    col(Order.buyer_id).is_not(None),
)
STAGE_CONDITIONS = {OrderStage.NEW: IS_NEW, OrderStage.OPEN: IS_OPEN, OrderStage.CLOSED: ~IS_OPEN}
PARTY_COLUMNS = {OrderRole.BUYER: col(Order.buyer_id), OrderRole.SELLER: col(Order.seller_id)}


def build_party_condition(profile_id: UUID) -> ColumnElement[bool]:
    return (col(Order.buyer_id) == profile_id) | (col(Order.seller_id) == profile_id)


def get_role(order: Order, party_id: UUID) -> OrderRole:
    return OrderRole.BUYER if order.buyer_id == party_id else OrderRole.SELLER


async def get_own_order(session: AsyncSession, order_id: UUID, party_id: UUID) -> Order:
    statement = select(Order).where(Order.id == order_id, build_party_condition(party_id))
    order = (await session.exec(statement)).first()
    if order is None:
        raise NotFoundError
    return order


def select_orders_with_parties() -> Any:
    return (
        select(Order, Profile, Seller)
        .outerjoin(Profile, col(Profile.id) == Order.buyer_id)
        .outerjoin(Seller, col(Seller.profile_id) == Order.seller_id)
    )


def build_counterparty(
    role: OrderRole, buyer: Profile | None, seller: Seller | None
) -> OrderCounterparty | None:
    if role is OrderRole.SELLER and buyer is not None:
        return OrderCounterparty(id=buyer.id, name=buyer.name, phone=buyer.phone)
    if role is OrderRole.BUYER and seller is not None:
        return OrderCounterparty(id=seller.profile_id, name=seller.shop_name, phone=seller.phone)
    return None


def build_order_response(
    row: tuple[Order, Profile | None, Seller | None], viewer_id: UUID, now: datetime
) -> OrderResponse:
    order, buyer, seller = row
    role = get_role(order, viewer_id)
    is_pickup = order.delivery is DeliveryMethod.PICKUP
    return OrderResponse(
        **order.model_dump(include=set(OrderFields.model_fields)),
        role=role,
        counterparty=build_counterparty(role, buyer, seller),
        pickup_address=seller.pickup_address if seller and is_pickup else None,
        response_deadline=get_response_deadline(order),
        timeline=[
            OrderTimelineEntry(status=status, occurred_at=occurred_at)
            for status, column_name in TIMESTAMP_COLUMNS.items()
            if (occurred_at := getattr(order, column_name)) is not None
        ],
        available_actions=list_available_actions(order, role, now),
    )


async def get_order_response(
    session: AsyncSession, order_id: UUID, viewer_id: UUID, now: datetime
) -> OrderResponse:
    result = await session.exec(
        select_orders_with_parties().where(Order.id == order_id, build_party_condition(viewer_id))
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return build_order_response(row, viewer_id, now)


async def list_orders(
    session: AsyncSession,
    viewer_id: UUID,
    params: PageParams,
    now: datetime,
    *,
    role: OrderRole,
    stage: OrderStage | None = None,
) -> OrderPage:
    statement = select_orders_with_parties().where(PARTY_COLUMNS[role] == viewer_id)
    if stage is not None:
        statement = statement.where(STAGE_CONDITIONS[stage])
    rows, next_cursor = await fetch_page(
        session,
        statement,
        params,
        order_by=[Order.created_at, Order.id],
        is_descending=True,
        get_key=lambda row: [row.Order.created_at, row.Order.id],
    )
    items = [build_order_response(row, viewer_id, now) for row in rows]
    return OrderPage(items=items, next_cursor=next_cursor)


async def get_order_overview(session: AsyncSession, profile_id: UUID) -> OrderOverview:
    counts = await session.exec(select(func.count()).where(Order.seller_id == profile_id, IS_NEW))
    addresses = await session.exec(
        select(Order.address)
        .where(Order.buyer_id == profile_id, col(Order.address).is_not(None))
        .order_by(col(Order.created_at).desc())
        .limit(1)
    )
    return OrderOverview(new_order_count=counts.one(), last_address=addresses.first())
