"""Periodic jobs. Every worker runs every job, so a job is idempotent and skips locked rows."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    function: Callable[[AsyncSession, AppContext], Awaitable[None]]
    interval: timedelta


async def run_job(job: Job, context: AppContext) -> None:
    """Run `job` once, in its own transaction."""
    async with context.begin_session() as session:
        await job.function(session, context)


async def run_scheduled_job(job: Job, context: AppContext) -> None:
    try:
        await run_job(job, context)
    except asyncio.CancelledError:
        logger.info("job_cancelled", job=job.function.__name__)
    except Exception:
        logger.exception("job_failed", job=job.function.__name__)


@asynccontextmanager
async def run_scheduler(jobs: Iterable[Job], context: AppContext) -> AsyncIterator[None]:
    """Run each job at startup, to catch up after downtime, and then at its interval."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=(job, context),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            coalesce=True,
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
