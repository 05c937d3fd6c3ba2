"""One migrated database per test run, emptied before each test. Transactions really commit."""

import logging
import os
import secrets
from contextlib import AsyncExitStack
from functools import partial

import httpx
import psycopg
import pytest
from sqlmodel import SQLModel

from dev.server.databases import create_temporary_database
from dev.server.environment import load_env_file
from dev.server.fakes import FakeGoogleVerifier
from tests.support.clients import sign_in_client
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.live_server import serve_app
from tests.support.sockets import create_socket_opener
from tests.support.vets import create_vet
from yaylov.app import create_app, run_all_jobs
from yaylov.core.migrations import migrate_database
from yaylov.core.request_logging import configure_logging
from yaylov.core.services import Services
from yaylov.core.settings import Settings

TABLES_FILLED_BY_MIGRATIONS = {"sync_epoch"}


def pytest_configure():
    configure_logging(logging.WARNING)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def postgres_url():
    load_env_file()
    return os.environ["DATABASE_URL"]


@pytest.fixture(scope="session")
def migrated_database_url(postgres_url):
    with create_temporary_database(postgres_url) as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    # One statement, so foreign keys are checked only after every table is empty.
    deletions = ", ".join(
        f'delete_{name} AS (DELETE FROM "{name}")'
        for name in SQLModel.metadata.tables.keys() - TABLES_FILLED_BY_MIGRATIONS
    )
    with psycopg.connect(migrated_database_url) as connection:
        connection.execute("SET synchronous_commit = off")
        connection.execute(f"WITH {deletions} SELECT")
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_url, tmp_path, settings_overrides):
    defaults = {
        "database_url": database_url,
        "jwt_secret": secrets.token_hex(32),
        "photo_directory": tmp_path / "photos",
        "deletion_journal_directory": tmp_path / "deletions",
        "is_scheduler_enabled": False,
    }
    return Settings(**defaults | settings_overrides)


@pytest.fixture
def services(clock, mail_sender):
    return Services(clock, FakeGoogleVerifier(), mail_sender)


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def run_jobs(context):
    return partial(run_all_jobs, context)


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as stack:

        async def create_client():
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")
            return await stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def client(create_client):
    """A client with no token."""
    return await create_client()


@pytest.fixture
def sign_in(create_client, context):
    """`await sign_in("vet", role=Role.VET)` returns a client; keywords set Profile columns."""

    async def sign_in(subject, **profile_fields):
        return await sign_in_client(await create_client(), context, subject, profile_fields)

    return sign_in


@pytest.fixture
async def farmer(sign_in):
    return await sign_in("farmer")


@pytest.fixture
async def other_farmer(sign_in):
    return await sign_in("other-farmer")


@pytest.fixture
async def vet(sign_in, context):
    return await create_vet(sign_in, context, "vet")


@pytest.fixture
async def admin(sign_in):
    return await sign_in("admin", is_admin=True)


@pytest.fixture
async def live_address(app):
    """`127.0.0.1:<port>` of `app` served by uvicorn, for WebSocket tests."""
    async with serve_app(app) as address:
        yield address


@pytest.fixture
async def open_socket(live_address):
    """`await open_socket(farmer)` returns an authenticated `SocketClient`."""
    async with create_socket_opener(live_address) as open_socket:
        yield open_socket
