import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

from websockets.asyncio.client import connect

# Bounds a failing test; a passing one never waits this long.
RECEIVE_TIMEOUT_SECONDS = 20


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket
        self.unread_events = []

    async def receive(self, *types):
        """Return the oldest unread event of one of `types`."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                for event in self.unread_events:
                    if event["type"] in types:
                        self.unread_events.remove(event)
                        return event
                self.unread_events.append(json.loads(await self.websocket.recv()))

    async def send(self, type, **fields):
        await self.websocket.send(json.dumps({"type": type, **fields}))

    async def request(self, type, **fields):
        """Send a message and return its `ack` or `rejection`."""
        request_id = uuid4().hex
        await self.send(type, requestId=request_id, **fields)
        reply = await self.receive("ack", "rejection")
        assert reply["requestId"] == request_id
        return reply

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


@asynccontextmanager
async def create_socket_opener(default_address):
    """Yield `open_socket(client)`, which authenticates as `client` unless that is None."""
    async with AsyncExitStack() as stack:

        async def open_socket(client=None, *, address=default_address):
            websocket = await stack.enter_async_context(
                connect(f"ws://{address}/ws", proxy=None, compression=None)
            )
            socket = SocketClient(websocket)
            if client is not None:
                await socket.request("auth", accessToken=client.auth.create_access_token())
            return socket

        yield open_socket
