import asyncio
from unittest.mock import Mock
from uuid import uuid4

from yaylov.realtime.connection import CloseCode, Connection
from yaylov.realtime.envelope import Audience, Envelope
from yaylov.realtime.hub import BROADCAST_BATCH_SIZE, Hub
from yaylov.realtime.outbox import MAX_QUEUED_EVENTS, Outbox


def add_subscriber(hub):
    connection = Connection(uuid4(), uuid4(), Mock(asyncio.Timeout))
    hub.add(connection)
    hub.subscribe(connection, "lot")
    return connection


async def test_outbox_keeps_only_the_latest_state_of_a_topic():
    outbox = Outbox()

    outbox.replace("lot", "old")
    outbox.append("message")
    outbox.replace("lot", "new")

    assert [await outbox.pop(), await outbox.pop()] == ["new", "message"]


async def test_burst_on_a_topic_ends_with_its_latest_state():
    hub = Hub()
    connection = add_subscriber(hub)

    for price in ("100", "200", "300"):
        hub.dispatch(Envelope(Audience.TOPIC, "lot", price))

    assert [await connection.outbox.pop(), await connection.outbox.pop()] == ["100", "300"]


async def test_subscribers_past_the_first_batch_skip_to_the_latest_state():
    hub = Hub()
    connections = [add_subscriber(hub) for _ in range(3 * BROADCAST_BATCH_SIZE)]

    for price in ("100", "200"):
        hub.dispatch(Envelope(Audience.TOPIC, "lot", price))

    first_prices = [await connection.outbox.pop() for connection in connections]
    assert first_prices.count("200") == 2 * BROADCAST_BATCH_SIZE


async def test_stalled_subscriber_stays_open_and_does_not_hold_back_another():
    hub = Hub()
    stalled_connection, connection = add_subscriber(hub), add_subscriber(hub)

    for price in map(str, range(MAX_QUEUED_EVENTS + 1)):
        hub.dispatch(Envelope(Audience.TOPIC, "lot", price))
        assert await connection.outbox.pop() == price

    assert stalled_connection.close_code is None
    assert await stalled_connection.outbox.pop() == str(MAX_QUEUED_EVENTS)


async def test_connection_with_too_many_unsent_user_events_is_closed():
    hub = Hub()
    connection = add_subscriber(hub)

    for _ in range(MAX_QUEUED_EVENTS + 1):
        hub.dispatch(Envelope(Audience.USER, str(connection.profile_id), "message"))

    assert connection.close_code is CloseCode.TRY_AGAIN_LATER
