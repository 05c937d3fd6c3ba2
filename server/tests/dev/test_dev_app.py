from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dev.server import app as dev_app


@pytest.fixture
async def dev_client(monkeypatch, settings, tmp_path, is_exposed):
    monkeypatch.setenv("DEV_STATE_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("DEV_IS_EXPOSED", str(is_exposed))
    monkeypatch.setattr(dev_app, "load_settings", lambda _: settings)
    app = dev_app.create_dev_app()
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")
    async with app.router.lifespan_context(app), client:
        yield client


@pytest.mark.parametrize(("is_exposed", "expected_status"), [(False, 200), (True, 401)])
async def test_admin_test_login_works_only_on_loopback(dev_client, expected_status):
    response = await dev_client.post("/auth/google", json={"idToken": "dev:admin"})

    assert response.status_code == expected_status


@pytest.mark.parametrize("is_exposed", [False])
async def test_clock_route_moves_the_clock(dev_client):
    start_time = datetime.now(UTC)

    response = await dev_client.post("/dev/clock", json={"advanceSeconds": 3600})

    assert datetime.fromisoformat(response.json()["now"]) >= start_time + timedelta(hours=1)


@pytest.mark.parametrize("is_exposed", [True])
async def test_clock_route_is_absent_beyond_loopback(dev_client):
    assert (await dev_client.post("/dev/clock", json={})).status_code == 404


@pytest.mark.parametrize("is_exposed", [False])
async def test_query_recording_counts_the_statements_of_a_request(dev_client):
    await dev_client.post("/dev/query-recording")
    await dev_client.get("/healthz")

    response = await dev_client.delete("/dev/query-recording")

    assert response.json() == {"statementCount": 1, "scannedRowCounts": {}}
