from contextlib import suppress
from typing import Literal

import pytest
from sqlalchemy import text

from yaylov.core.errors import ConflictError
from yaylov.realtime import routing
from yaylov.realtime.connection import CloseCode
from yaylov.realtime.envelope import Audience, Envelope
from yaylov.realtime.listener import APPLICATION_NAME
from yaylov.realtime.publisher import publish_to_topic, publish_to_user, request_sync
from yaylov.realtime.routing import SocketProtocol, SocketRouter
from yaylov.realtime.schemas import ClientMessage, ServerEvent


class NoteEvent(ServerEvent):
    type: Literal["note"] = "note"
    text: str


class TopicMessage(ClientMessage):
    type: Literal["subscribe", "unsubscribe", "conflict", "crash"]
    topic: str = "first"


socket_router = SocketRouter(events=[NoteEvent])


@socket_router.handle(TopicMessage)
async def handle_topic_message(context, message):
    match message.type:
        case "subscribe":
            context.subscribe(message.topic)
        case "unsubscribe":
            context.unsubscribe(message.topic)
        case "conflict":
            await publish_to_user(context.session, context.profile_id, NoteEvent(text="discarded"))
            raise ConflictError(params={"minimum": 5})
        case "crash":
            raise ZeroDivisionError


@pytest.fixture(autouse=True)
def install_socket_router(app):
    app.state.socket_protocol = SocketProtocol([socket_router])


@pytest.fixture
def publish_note(context):
    async def publish_note(publish, target, note_text):
        async with context.begin_session() as session:
            await publish(session, target, NoteEvent(text=note_text))

    return publish_note


async def terminate_listener(context):
    async with context.engine.begin() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )


async def test_user_event_reaches_each_socket_of_the_user(open_socket, context, farmer):
    sockets = [await open_socket(farmer), await open_socket(farmer)]

    async with context.begin_session() as session:
        await request_sync(session, farmer.profile_id)

    for socket in sockets:
        assert await socket.receive("sync.requested") == {"type": "sync.requested"}


async def test_user_event_reaches_no_other_user(open_socket, publish_note, farmer, other_farmer):
    socket = await open_socket(farmer)

    await publish_note(publish_to_user, other_farmer.profile_id, "foreign")
    await publish_note(publish_to_user, farmer.profile_id, "own")

    assert (await socket.receive("note"))["text"] == "own"


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    open_socket, publish_note, context, farmer
):
    socket = await open_socket(farmer)

    with suppress(ConflictError):
        async with context.begin_session() as session:
            await publish_to_user(session, farmer.profile_id, NoteEvent(text="rolled back"))
            raise ConflictError
    await publish_note(publish_to_user, farmer.profile_id, "committed")

    assert (await socket.receive("note"))["text"] == "committed"


async def test_event_larger_than_a_notify_payload_arrives_whole(open_socket, publish_note, farmer):
    socket = await open_socket(farmer)
    long_text = "🐄" * 10_000

    await publish_note(publish_to_user, farmer.profile_id, long_text)

    assert (await socket.receive("note"))["text"] == long_text


async def test_topic_event_reaches_only_current_subscribers(open_socket, publish_note, farmer):
    socket = await open_socket(farmer)
    await socket.request("subscribe", topic="first")
    await socket.request("subscribe", topic="second")
    await socket.request("unsubscribe", topic="first")

    for topic in ("first", "third", "second"):
        await publish_note(publish_to_topic, topic, topic)

    assert (await socket.receive("note"))["text"] == "second"


async def test_subscription_past_the_topic_limit_is_rejected(open_socket, farmer, monkeypatch):
    monkeypatch.setattr(routing, "MAX_TOPICS_PER_CONNECTION", 1)
    socket = await open_socket(farmer)
    await socket.request("subscribe", topic="first")

    reply = await socket.request("subscribe", topic="second")

    assert reply["error"]["reason"] == "too_many_topics"


async def test_handler_error_becomes_a_rejection_with_its_params(open_socket, farmer):
    socket = await open_socket(farmer)

    error = (await socket.request("conflict"))["error"]

    assert (error["reason"], error["params"]) == ("conflict", {"minimum": 5})


async def test_handler_error_rolls_back_its_transaction(open_socket, publish_note, farmer):
    socket = await open_socket(farmer)

    await socket.request("conflict")
    await publish_note(publish_to_user, farmer.profile_id, "committed")

    assert (await socket.receive("note"))["text"] == "committed"


async def test_handler_crash_is_rejected_and_the_socket_stays_open(open_socket, farmer):
    socket = await open_socket(farmer)

    reply = await socket.request("crash")

    assert reply["error"]["reason"] == "internal_error"
    assert (await socket.request("ping"))["type"] == "ack"


async def test_lost_listener_makes_clients_reconnect(open_socket, context, farmer):
    socket = await open_socket(farmer)

    await terminate_listener(context)

    assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_events_resume_after_a_lost_listener(open_socket, publish_note, context, farmer):
    old_socket = await open_socket(farmer)
    await terminate_listener(context)
    await old_socket.wait_for_close_code()
    socket = await open_socket(farmer)

    await publish_note(publish_to_user, farmer.profile_id, "resumed")

    assert (await socket.receive("note"))["text"] == "resumed"


async def test_client_with_full_socket_buffers_holds_back_no_other(app, open_socket, farmer):
    stalled_socket, socket = await open_socket(farmer), await open_socket(farmer)
    await stalled_socket.request("subscribe")
    await socket.request("subscribe")
    stalled_socket.websocket.transport.pause_reading()
    # 40 MB in all, several times what the kernel buffers for one connection.
    events = [NoteEvent(text=str(index).ljust(1_000_000)) for index in range(40)]

    for event in events:
        app.state.hub.dispatch(Envelope(Audience.TOPIC, "first", event.model_dump_json()))
        assert (await socket.receive("note"))["text"] == event.text

    stalled_socket.websocket.transport.resume_reading()
    stalled_event_count = 1
    while (await stalled_socket.receive("note"))["text"] != events[-1].text:
        stalled_event_count += 1
    assert stalled_event_count < len(events)
