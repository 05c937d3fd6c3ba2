from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import AuthSession
from yaylov.core.context import AppContext
from yaylov.core.jobs import Job


async def delete_expired_sessions(session: AsyncSession, context: AppContext) -> None:
    expired_ids = (
        select(AuthSession.id)
        .where(AuthSession.expires_at <= context.services.clock.now())
        .with_for_update(skip_locked=True)
    )
    await session.exec(delete(AuthSession).where(col(AuthSession.id).in_(expired_ids)))


JOBS = (Job(delete_expired_sessions, timedelta(hours=6)),)
