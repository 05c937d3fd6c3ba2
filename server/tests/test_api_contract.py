"""Rules that hold for every route and every synced entity."""

from collections import Counter
from uuid import uuid4

import pytest

from tests.support.operations import OPERATIONS, SCHEMAS
from yaylov.realtime.connection import CloseCode
from yaylov.registry import DOMAINS

PUBLIC_OPERATION_IDS = {
    "checkHealth",
    "signInWithGoogle",
    "refreshSession",
    "signOut",
    "checkAccountErasure",
}

ENTITIES = [entity for domain in DOMAINS for entity in domain.sync_entities]


async def list_answering_operation_ids(client, token=None):
    """Return the ids of the operations that do not answer 401."""
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    answering_ids = set()
    for operation in OPERATIONS:
        path = operation.fill_path(uuid4())
        if (await client.request(operation.method, path, headers=headers)).status_code != 401:
            answering_ids.add(operation.id)
    return answering_ids


@pytest.fixture
async def admin_tokens(client, admin):
    return (await client.post("/auth/google", json={"idToken": "dev:admin"})).json()


async def test_only_the_listed_operations_answer_without_a_token(client):
    assert await list_answering_operation_ids(client) == PUBLIC_OPERATION_IDS


async def test_only_the_listed_operations_answer_an_expired_token(client, clock, admin_tokens):
    clock.advance(minutes=16)

    answering_ids = await list_answering_operation_ids(client, admin_tokens["accessToken"])

    assert answering_ids == PUBLIC_OPERATION_IDS


async def test_only_the_listed_operations_answer_a_refresh_token(client, admin_tokens):
    answering_ids = await list_answering_operation_ids(client, admin_tokens["refreshToken"])

    assert answering_ids == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize(("token_name", "age_minutes"), [("accessToken", 16), ("refreshToken", 0)])
async def test_socket_refuses_an_expired_token_and_a_refresh_token(
    open_socket, clock, admin_tokens, token_name, age_minutes
):
    clock.advance(minutes=age_minutes)
    socket = await open_socket()

    await socket.send("auth", accessToken=admin_tokens[token_name])

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


def test_operation_ids_are_unique():
    counts = Counter(operation.id for operation in OPERATIONS)

    assert [operation_id for operation_id, count in counts.items() if count > 1] == []


def test_schema_names_do_not_collide():
    # Pydantic prefixes the module path to classes that share a name.
    assert [name for name in SCHEMAS if "__" in name] == []


def test_error_reasons_include_those_that_domains_declare():
    assert "invalid_photo" in SCHEMAS["ErrorReason"]["enum"]


@pytest.mark.parametrize("entity", ENTITIES, ids=lambda entity: entity.name)
def test_synced_table_has_the_version_index(entity):
    assert ["owner_id", "version"] in [index.columns.keys() for index in entity.table.indexes]
