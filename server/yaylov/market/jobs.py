from datetime import timedelta

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.core.jobs import Job
from yaylov.market.models import Order, OrderAction
from yaylov.market.order_states import RESPONSE_TIMEOUT
from yaylov.market.orders import cancel_orders


async def expire_orders(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    is_overdue = col(Order.created_at) <= now - RESPONSE_TIMEOUT
    await cancel_orders(session, is_overdue, OrderAction.EXPIRE, now, skip_locked=True)


JOBS = (Job(expire_orders, timedelta(minutes=1)),)
