"""Publishes events to the sockets of every worker when the caller's transaction commits."""

from uuid import UUID

import sqlalchemy as sa
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.realtime.envelope import CHANNEL, Audience, Envelope, encode_envelope
from yaylov.realtime.schemas import ServerEvent, SyncRequestedEvent

NOTIFY = sa.select(sa.func.pg_notify(CHANNEL, sa.bindparam("chunk", type_=sa.Text)))


async def publish_envelope(session: AsyncSession, envelope: Envelope) -> None:
    connection = await session.connection()
    for chunk in encode_envelope(envelope):
        await connection.execute(NOTIFY, {"chunk": chunk})


async def publish_to_user(session: AsyncSession, profile_id: UUID, event: ServerEvent) -> None:
    """Send `event` to each open socket of the user, in commit order."""
    envelope = Envelope(Audience.USER, str(profile_id), event.model_dump_json())
    await publish_envelope(session, envelope)


async def publish_to_topic(session: AsyncSession, topic: str, event: ServerEvent) -> None:
    """Send `event` to the subscribers of `topic`.

    `event` must hold the topic's whole state: a subscriber may get only the latest one.
    """
    await publish_envelope(session, Envelope(Audience.TOPIC, topic, event.model_dump_json()))


async def request_sync(session: AsyncSession, profile_id: UUID) -> None:
    """Tell the user's phones to pull the farm rows that this transaction wrote."""
    await publish_to_user(session, profile_id, SyncRequestedEvent())
