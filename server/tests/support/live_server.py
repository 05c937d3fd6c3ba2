import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from yaylov.main import MAX_WEBSOCKET_MESSAGE_BYTES


@asynccontextmanager
async def serve_app(app):
    """Serve an already started `app` on a free loopback port, in the test's event loop."""
    config = uvicorn.Config(
        app, lifespan="off", log_level="warning", ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
