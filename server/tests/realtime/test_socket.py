import pytest

from yaylov.accounts.service import revoke_access
from yaylov.accounts.tokens import ACCESS_TOKEN_LIFETIME
from yaylov.realtime import router
from yaylov.realtime.connection import CloseCode
from yaylov.realtime.hub import MAX_CONNECTIONS_PER_USER

MESSAGE_TOO_BIG_CODE = 1009


async def test_authenticated_socket_acknowledges_a_ping(open_socket, farmer):
    socket = await open_socket(farmer)

    assert (await socket.request("ping"))["type"] == "ack"


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send("auth", accessToken="invalid")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_message_before_auth_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send("ping")

    assert await socket.wait_for_close_code() == CloseCode.INVALID_MESSAGE


async def test_socket_without_auth_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.wait_for_close_code() == CloseCode.AUTH_TIMEOUT


async def test_socket_closes_when_its_token_expires(open_socket, farmer, clock):
    access_token = farmer.auth.create_access_token()
    clock.advance(seconds=ACCESS_TOKEN_LIFETIME.total_seconds() - 0.05)
    socket = await open_socket()

    reply = await socket.request("auth", accessToken=access_token)

    assert reply["type"] == "ack"
    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_newer_token_is_accepted_on_an_open_socket(open_socket, farmer, clock):
    socket = await open_socket(farmer)
    clock.advance(minutes=10)

    reply = await socket.request("auth", accessToken=farmer.auth.create_access_token())

    assert reply["type"] == "ack"


async def test_token_of_another_user_closes_an_open_socket(open_socket, farmer, other_farmer):
    socket = await open_socket(farmer)

    await socket.send("auth", accessToken=other_farmer.auth.create_access_token())

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_revocation_closes_only_that_users_socket(open_socket, context, farmer, other_farmer):
    socket, other_socket = await open_socket(farmer), await open_socket(other_farmer)

    async with context.begin_session() as session:
        await revoke_access(session, farmer.profile_id)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED
    assert (await other_socket.request("ping"))["type"] == "ack"


async def test_revoked_token_cannot_open_a_socket(open_socket, context, farmer):
    async with context.begin_session() as session:
        await revoke_access(session, farmer.profile_id)
    socket = await open_socket()

    await socket.send("auth", accessToken=farmer.auth.create_access_token())

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_message_over_16_kb_closes_the_socket(open_socket, farmer):
    socket = await open_socket(farmer)

    await socket.send("ping", padding="x" * 16 * 1024)

    assert await socket.wait_for_close_code() == MESSAGE_TOO_BIG_CODE


@pytest.mark.parametrize("frame", ["", "{", "[]", "null", '{"type": "unknown"}', b"\x00"])
async def test_malformed_message_is_rejected_and_the_socket_stays_open(open_socket, farmer, frame):
    socket = await open_socket(farmer)

    await socket.websocket.send(frame)

    assert (await socket.receive("rejection"))["error"]["reason"] == "invalid_request"
    assert (await socket.request("ping"))["type"] == "ack"


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_per_account": "2/minute"}])
async def test_message_past_the_rate_limit_is_rejected(open_socket, farmer):
    socket = await open_socket(farmer)
    await socket.request("ping")

    reply = await socket.request("ping")

    assert reply["error"]["reason"] == "rate_limited"


async def test_oldest_socket_closes_past_the_connection_limit(open_socket, farmer):
    sockets = [await open_socket(farmer) for _ in range(MAX_CONNECTIONS_PER_USER + 1)]

    assert await sockets[0].wait_for_close_code() == CloseCode.RATE_LIMITED
    assert (await sockets[1].request("ping"))["type"] == "ack"
