from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.core.jobs import Job
from yaylov.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=180)


async def delete_old_notifications(session: AsyncSession, context: AppContext) -> None:
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < context.services.clock.now() - RETENTION_PERIOD)
        .with_for_update(skip_locked=True)
    )
    await session.exec(delete(Notification).where(col(Notification.id).in_(old_ids)))


JOBS = (Job(delete_old_notifications, timedelta(hours=6)),)
