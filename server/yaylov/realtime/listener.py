import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from fastapi import FastAPI

from yaylov.accounts.service import SESSION_REVOKED_CHANNEL
from yaylov.realtime.connection import CloseCode
from yaylov.realtime.envelope import CHANNEL, EnvelopeDecoder
from yaylov.realtime.hub import Hub

APPLICATION_NAME = "yaylov-listener"
RECONNECT_DELAY_SECONDS = 0.5
PROBE_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


async def forward_events(database_url: str, hub: Hub) -> None:
    """Pass published events to `hub` until the database connection fails."""
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=DATABASE_TIMEOUT_SECONDS,
        tcp_user_timeout=DATABASE_TIMEOUT_SECONDS * 1000,
    ) as database:
        await database.execute(f"LISTEN {CHANNEL}")
        await database.execute(f"LISTEN {SESSION_REVOKED_CHANNEL}")
        hub.is_listening.set()
        decoder = EnvelopeDecoder()
        while True:
            async for notification in database.notifies(timeout=PROBE_INTERVAL_SECONDS):
                if notification.channel == SESSION_REVOKED_CHANNEL:
                    hub.close_auth_session(UUID(notification.payload))
                elif envelope := decoder.add_chunk(notification.payload):
                    hub.dispatch(envelope)
            # An idle connection would not notice that its peer is gone.
            await database.execute("SELECT 1")


async def listen_forever(database_url: str, hub: Hub) -> None:
    while True:
        try:
            await forward_events(database_url, hub)
        except Exception:
            logger.exception("realtime_listener_failed")
        # Events published during the outage are lost. Clients refetch when they reconnect.
        hub.is_listening.clear()
        hub.close_all(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.hub = Hub()
    database_url = app.state.context.settings.database_url
    task = asyncio.create_task(listen_forever(database_url, app.state.hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
