"""Builds the wheel and runs it outside the checkout, with this environment's dependencies."""

import asyncio
import os
import secrets
import subprocess
import sys
import sysconfig
from zipfile import ZipFile

import httpx
import pytest

from dev.server.databases import create_temporary_database
from tests.support.deployment import ROOT_DIRECTORY, find_free_port, wait_until_listening

# -S skips the .pth file that points this environment at the checkout.
YAYLOV_COMMAND = [sys.executable, "-S", "-c", "from yaylov.cli import cli; cli()"]


@pytest.fixture(scope="module")
def package_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("package")
    command = ["poetry", "build", "--quiet", "--format", "wheel", "--output", directory]
    subprocess.run(command, cwd=ROOT_DIRECTORY / "server", check=True)
    with ZipFile(next(directory.glob("*.whl"))) as wheel:
        wheel.extractall(directory / "site")
    return directory / "site"


@pytest.fixture(scope="module")
async def deployed_client(package_directory, postgres_url):
    with create_temporary_database(postgres_url) as database_url:
        environment = os.environ | {
            "PYTHONPATH": f"{package_directory}:{sysconfig.get_path('purelib')}",
            "DATABASE_URL": database_url,
            "JWT_SECRET": secrets.token_hex(32),
            "PHOTO_DIRECTORY": str(package_directory.parent / "photos"),
            "DELETION_JOURNAL_DIRECTORY": str(package_directory.parent / "deletions"),
            "GOOGLE_CLIENT_IDS": "example.apps.googleusercontent.com",
        }

        async def start_command(*arguments):
            return await asyncio.create_subprocess_exec(
                *YAYLOV_COMMAND, *arguments, cwd=package_directory.parent, env=environment
            )

        for command in ("migrate", "load-reference"):
            assert await (await start_command(command)).wait() == 0
        port = find_free_port()
        server = await start_command("serve", "--port", str(port))
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client:
            await wait_until_listening(client, server)
            yield client
        server.terminate()
        await server.wait()


def test_wheel_holds_only_the_product_package(package_directory):
    names = {path.name for path in package_directory.iterdir() if path.suffix != ".dist-info"}

    assert names == {"yaylov"}


async def test_wheel_migrates_loads_the_reference_and_serves(deployed_client):
    assert (await deployed_client.get("/healthz")).status_code == 200


async def test_wheel_has_no_dev_route(deployed_client):
    response = await deployed_client.post("/dev/clock", json={"advanceSeconds": 1})

    assert response.status_code == 404
