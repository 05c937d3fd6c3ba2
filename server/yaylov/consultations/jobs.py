from datetime import timedelta

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.chat.models import Conversation
from yaylov.consultations.service import close_open_consultations
from yaylov.core.context import AppContext
from yaylov.core.jobs import Job

# Without a timeout, a forgotten consultation would share its animal indefinitely.
IDLE_TIMEOUT = timedelta(days=14)


async def close_idle_consultations(session: AsyncSession, context: AppContext) -> None:
    is_idle = col(Conversation.last_activity_at) <= context.services.clock.now() - IDLE_TIMEOUT
    await close_open_consultations(session, is_idle, skip_locked=True)


JOBS = (Job(close_idle_consultations, timedelta(hours=1)),)
