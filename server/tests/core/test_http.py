import gzip
import socket
from uuid import uuid4

import httpx
import pytest

from tests.support.factories import build_animal_change, push_changes
from tests.support.responses import get_failure
from yaylov.accounts.dependencies import CurrentProfile
from yaylov.app import create_app
from yaylov.core.dependencies import SessionDep
from yaylov.core.errors import ConflictError
from yaylov.core.request_body import MAX_JSON_BYTES
from yaylov.farm.entities import ANIMAL
from yaylov.sync.service import ServerWrite, write_records

JSON_HEADERS = {"Content-Type": "application/json"}
GZIP_HEADERS = JSON_HEADERS | {"Content-Encoding": "gzip"}


async def test_healthz_reports_a_reachable_database(client):
    assert (await client.get("/healthz")).json() == {"status": "ok", "database": "ok"}


async def test_healthz_reports_an_unreachable_database(settings, services):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        url = f"postgresql://127.0.0.1:{closed_port.getsockname()[1]}/yaylov"
        app = create_app(settings.model_copy(update={"database_url": url}), services)

        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            response = await client.get("http://test/healthz")

    assert get_failure(response) == (503, "service_unavailable")


async def test_unknown_path_uses_the_error_schema(client):
    assert get_failure(await client.get("/missing")) == (404, "not_found")


async def test_unhandled_exception_uses_the_error_schema(app, client):
    app.get("/failing")(lambda: 1 / 0)

    assert get_failure(await client.get("/failing")) == (500, "internal_error")


async def test_api_error_rolls_back_the_transaction(app, farmer):
    @app.post("/failing")
    async def rename_and_fail(profile: CurrentProfile, session: SessionDep):
        profile.name = "Renamed"
        await session.flush()
        raise ConflictError

    await farmer.post("/failing")

    assert (await farmer.get("/profile")).json()["name"] == "Farmer"


async def test_failed_commit_is_not_reported_as_success(app, farmer, clock):
    @app.post("/failing")
    async def violate_deferred_foreign_key(session: SessionDep):
        fields = {"tag": "1", "species": "goat", "sex": "male", "group_id": uuid4()}
        write = ServerWrite(ANIMAL, farmer.profile_id, uuid4(), fields)
        await write_records(session, [write], clock.now())

    assert (await farmer.post("/failing")).status_code == 500


@pytest.mark.parametrize("headers", [GZIP_HEADERS, JSON_HEADERS], ids=["declared", "undeclared"])
async def test_gzip_request_is_decompressed(farmer, headers):
    content = gzip.compress(b'{"name": "Aziz"}')

    response = await farmer.patch("/profile", content=content, headers=headers)

    assert response.json()["name"] == "Aziz"


async def test_large_response_is_compressed(farmer):
    await push_changes(farmer, *(build_animal_change(farmer) for _ in range(10)))

    response = await farmer.post("/sync", json={"cursor": 0}, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("content", [b"{}", gzip.compress(b"{}")[:-4]], ids=["plain", "truncated"])
async def test_invalid_gzip_is_refused(farmer, content):
    response = await farmer.patch("/profile", content=content, headers=GZIP_HEADERS)

    assert get_failure(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b'{"name": "\\ud83d"}', b"[" * 40_000],
    ids=["truncated", "not UTF-8", "lone surrogate", "deeply nested"],
)
async def test_invalid_json_is_refused(farmer, content):
    response = await farmer.patch("/profile", content=content, headers=JSON_HEADERS)

    assert get_failure(response) == (422, "invalid_request")


async def test_body_over_the_limit_after_decompression_is_refused(farmer):
    content = gzip.compress(b" " * (MAX_JSON_BYTES + 1))

    response = await farmer.patch("/profile", content=content, headers=GZIP_HEADERS)

    assert get_failure(response) == (413, "payload_too_large")


async def test_streamed_body_over_the_limit_is_refused(farmer):
    async def stream_chunks():
        yield b" " * MAX_JSON_BYTES
        yield b"{}"

    response = await farmer.patch("/profile", content=stream_chunks(), headers=JSON_HEADERS)

    assert get_failure(response) == (413, "payload_too_large")


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_per_account": "1/hour"}])
async def test_account_rate_limit_spares_another_account(farmer, other_farmer):
    await farmer.get("/profile")

    response = await farmer.get("/profile")

    assert get_failure(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0
    assert (await other_farmer.get("/profile")).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_per_address": "1/hour"}])
async def test_address_rate_limit_covers_public_routes(client):
    await client.get("/healthz")

    assert get_failure(await client.get("/healthz")) == (429, "rate_limited")


@pytest.mark.parametrize("settings_overrides", [{"cors_origins": ["https://admin.test"]}])
@pytest.mark.parametrize(("origin", "is_allowed"), [("https://admin.test", True), ("null", False)])
async def test_cors_admits_only_configured_origins(client, origin, is_allowed):
    response = await client.get("/profile", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_live_server_serves_the_app(live_address):
    async with httpx.AsyncClient(trust_env=False) as client:
        response = await client.get(f"http://{live_address}/healthz")

    assert response.status_code == 200
