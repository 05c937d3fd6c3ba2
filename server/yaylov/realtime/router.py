import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from yaylov.accounts.tokens import TokenType, decode_token
from yaylov.core.context import AppContext
from yaylov.core.errors import RateLimitedError, UnauthorizedError
from yaylov.realtime.connection import CloseCode, Connection
from yaylov.realtime.dispatcher import DATABASE_ERRORS, Dispatcher
from yaylov.realtime.hub import Hub
from yaylov.realtime.outbox import Outbox
from yaylov.realtime.schemas import AckEvent, AuthMessage

AUTH_TIMEOUT_SECONDS = 20
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message. A binary one reads as empty, which no schema accepts."""
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return frame.get("text") or ""


async def write_events(websocket: WebSocket, outbox: Outbox) -> None:
    # Starlette and uvicorn raise RuntimeError for a socket that is already closing.
    with suppress(WebSocketDisconnect, RuntimeError):
        while True:
            await websocket.send_text(await outbox.pop())


async def exchange_messages(
    websocket: WebSocket, dispatcher: Dispatcher, auth_message: AuthMessage
) -> None:
    hub, connection = dispatcher.hub, dispatcher.connection
    dispatcher.record_hit()
    # Added before the token is checked, so that a revocation just after the check finds it.
    hub.add(connection)
    try:
        await dispatcher.authenticate(auth_message.access_token)
        hub.close_excess_connections(connection.profile_id)
        await websocket.send_text(AckEvent(request_id=auth_message.request_id).model_dump_json())
        writer = asyncio.create_task(write_events(websocket, connection.outbox))
        try:
            while connection.close_code is None:
                await dispatcher.answer_message(await receive_text(websocket))
        finally:
            writer.cancel()
    finally:
        hub.remove(connection)


async def serve_connection(websocket: WebSocket) -> CloseCode:
    """Serve the socket until the server must close it, and return the reason."""
    state = websocket.app.state
    context: AppContext = state.context
    hub: Hub = state.hub
    if websocket.client:
        limit = context.settings.rate_limit_per_address
        context.rate_limiter.record_hit(limit, "address", websocket.client.host)

    connection = None
    with suppress(TimeoutError):
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS) as deadline:
            auth_message = AuthMessage.model_validate_json(await receive_text(websocket))
            now, secret = context.services.clock.now(), context.settings.jwt_secret
            claims = decode_token(TokenType.ACCESS, auth_message.access_token, secret, now)
            await hub.is_listening.wait()
            connection = Connection(claims.profile_id, claims.auth_session_id, deadline)
            dispatcher = Dispatcher(context, state.socket_protocol, hub, connection)
            await exchange_messages(websocket, dispatcher, auth_message)
    if connection is None:
        return CloseCode.AUTH_TIMEOUT
    # Without a code, the deadline was the token's expiry.
    return connection.close_code or CloseCode.UNAUTHORIZED


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        close_code = await serve_connection(websocket)
    except WebSocketDisconnect:
        return
    except ValidationError:
        close_code = CloseCode.INVALID_MESSAGE
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except RateLimitedError:
        close_code = CloseCode.RATE_LIMITED
    except DATABASE_ERRORS:
        close_code = CloseCode.TRY_AGAIN_LATER
    # A stalled client never accepts the close frame.
    with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)
