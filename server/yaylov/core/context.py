from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.database import create_engine
from yaylov.core.rate_limits import RateLimiter
from yaylov.core.services import Services
from yaylov.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources of one worker process, shared by requests, sockets and jobs."""

    settings: Settings
    services: Services
    engine: AsyncEngine
    rate_limiter: RateLimiter

    @asynccontextmanager
    async def begin_session(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            yield session


def create_context(settings: Settings, services: Services) -> AppContext:
    return AppContext(settings, services, create_engine(settings), RateLimiter())
