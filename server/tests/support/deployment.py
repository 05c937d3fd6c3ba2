import asyncio
import os
import socket
import subprocess
import sys
from pathlib import Path

import httpx

ROOT_DIRECTORY = Path(__file__).parents[3]
INFRA_DIRECTORY = ROOT_DIRECTORY / "infra"
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_listening(client, process):
    """Poll `client`'s base URL until `process` answers there."""
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while process.returncode is None:
            try:
                return await client.get("/")
            except httpx.TransportError:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise AssertionError(f"The process exited with status {process.returncode}.")


def run_script(name, argument, settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "DELETION_JOURNAL_DIRECTORY": str(settings.deletion_journal_directory),
        "PATH": f"{Path(sys.executable).parent}:{os.environ['PATH']}",
    }
    return subprocess.run(
        [INFRA_DIRECTORY / name, argument], env=environment, capture_output=True, text=True
    )


def restore_backup(backup_directory, settings):
    result = run_script("restore.sh", backup_directory, settings)
    assert result.returncode == 0, result.stderr
