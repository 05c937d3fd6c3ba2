"""Two server processes that share only the database."""

from contextlib import AsyncExitStack
from datetime import UTC, datetime

import httpx
import pytest

from tests.support.chat import create_conversation, send_message
from tests.support.worker import STARTUP_TIMEOUT_SECONDS, run_worker
from yaylov.accounts.service import revoke_access
from yaylov.realtime.connection import CloseCode


@pytest.fixture
async def worker_addresses(settings, tmp_path, clock):
    # The workers check tokens against the system clock.
    clock.advance(seconds=(datetime.now(UTC) - clock.now()).total_seconds())
    async with AsyncExitStack() as stack, httpx.AsyncClient(trust_env=False) as http:
        addresses = [
            (await stack.enter_async_context(run_worker(settings, tmp_path))).address
            for _ in range(2)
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
