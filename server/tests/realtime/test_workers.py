"""Two server processes that share only the database."""

import asyncio
import os
import socket
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC, datetime
from pathlib import Path

import httpx
import pytest

from tests.support.chat import create_conversation, send_message
from yaylov.accounts.service import revoke_access
from yaylov.realtime.connection import CloseCode

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
STARTUP_TIMEOUT_SECONDS = 120


@asynccontextmanager
async def run_worker(settings, state_directory):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "IS_SCHEDULER_ENABLED": "false",
        "DEV_STATE_DIRECTORY": str(state_directory),
        "DEV_IS_EXPOSED": "false",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", "dev.server.app:create_dev_app"),
            *("--fd", str(listener.fileno()), "--log-level", "warning"),
            pass_fds=[listener.fileno()],
            cwd=REPOSITORY_DIRECTORY,
            env=environment,
        )
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            process.terminate()
            await process.wait()


@pytest.fixture
async def worker_addresses(settings, tmp_path, clock):
    # The workers check tokens against the system clock.
    clock.advance(seconds=(datetime.now(UTC) - clock.now()).total_seconds())
    async with AsyncExitStack() as stack, httpx.AsyncClient(trust_env=False) as http:
        addresses = [
            await stack.enter_async_context(run_worker(settings, tmp_path)) for _ in range(2)
        ]
        for address in addresses:
            await http.get(f"http://{address}/healthz", timeout=STARTUP_TIMEOUT_SECONDS)
        yield addresses


async def test_message_sent_to_one_worker_reaches_a_socket_on_another(
    worker_addresses, open_socket, context, farmer, other_farmer
):
    conversation_id = await create_conversation(context, farmer, other_farmer)
    recipient_socket = await open_socket(other_farmer, address=worker_addresses[1])

    async with httpx.AsyncClient(
        base_url=f"http://{worker_addresses[0]}", auth=farmer.auth, trust_env=False
    ) as sender:
        message = await send_message(sender, conversation_id)

    assert (await recipient_socket.receive("message.new"))["message"] == message


async def test_revocation_closes_sockets_on_every_worker(
    worker_addresses, open_socket, context, farmer
):
    sockets = [await open_socket(farmer, address=address) for address in worker_addresses]

    async with context.begin_session() as session:
        await revoke_access(session, farmer.profile_id)

    assert [await each.wait_for_close_code() for each in sockets] == [CloseCode.UNAUTHORIZED] * 2
