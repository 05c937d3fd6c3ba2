import json
import logging

import pytest
from sqlalchemy import text

from yaylov.core.dependencies import SessionDep
from yaylov.core.request_logging import configure_logging


@pytest.fixture(autouse=True)
def log_requests():
    configure_logging(logging.INFO)
    yield
    configure_logging(logging.WARNING)


async def test_entry_has_the_request_id_of_the_response(client, capsys):
    response = await client.get("/healthz")

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert entry["request_id"] == response.headers["X-Request-Id"]


async def test_entry_omits_token_query_and_body(farmer, capsys):
    await farmer.patch("/profile?search=private", json={"phone": "+998907654321"})

    output = capsys.readouterr().out
    assert '"path": "/profile"' in output
    assert [value for value in ("eyJ", "private", "907654321") if value in output] == []


async def test_database_error_omits_the_failing_row(app, farmer, capsys):
    @app.post("/failing")
    async def violate_constraint(session: SessionDep):
        connection = await session.connection()
        await connection.execute(text("UPDATE profile SET auth_sub = NULL"))

    await farmer.post("/failing")

    output = capsys.readouterr().out
    assert "NotNullViolation" in output
    assert "901234567" not in output
