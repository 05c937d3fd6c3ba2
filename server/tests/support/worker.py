"""A server in a process of its own. It checks tokens against the system clock."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Worker:
    address: str
    process_id: int


@asynccontextmanager
async def run_worker(settings, state_directory):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "DELETION_JOURNAL_DIRECTORY": str(settings.deletion_journal_directory),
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
        address = f"127.0.0.1:{listener.getsockname()[1]}"
    # Only the worker holds the listener now, so a request to a crashed worker fails at once.
    try:
        yield Worker(address, process.pid)
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()
