from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.core.jobs import Job
from yaylov.market.models import Order, OrderAction, OrderStatus
from yaylov.market.order_states import RECEIPT_TIMEOUT, RESPONSE_TIMEOUT
from yaylov.market.orders import apply_transition, cancel_orders

BATCH_SIZE = 200


async def expire_orders(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    is_overdue = col(Order.created_at) <= now - RESPONSE_TIMEOUT
    await cancel_orders(session, is_overdue, OrderAction.EXPIRE, now, skip_locked=True)


async def close_shipped_orders(session: AsyncSession, context: AppContext) -> None:
    """Locks the orders alone: no stock changes, and an erased seller's order has no product."""
    now = context.services.clock.now()
    orders = await session.exec(
        select(Order)
        .where(Order.status == OrderStatus.SHIPPED, col(Order.shipped_at) <= now - RECEIPT_TIMEOUT)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for order in orders.all():
        await apply_transition(session, order, OrderAction.CLOSE, None, now)


JOBS = (Job(expire_orders, timedelta(minutes=1)), Job(close_shipped_orders, timedelta(minutes=1)))
