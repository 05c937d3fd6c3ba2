"""Rules that hold for every route and every synced entity."""

import re
from collections import Counter
from uuid import uuid4

import pytest

from yaylov.openapi import build_openapi_document
from yaylov.registry import DOMAINS

PUBLIC_OPERATION_IDS = {
    "checkHealth",
    "signInWithGoogle",
    "refreshSession",
    "signOut",
    "checkAccountErasure",
}

DOCUMENT = build_openapi_document()
OPERATIONS = [
    (method, path, operation["operationId"])
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
]
ENTITIES = [entity for domain in DOMAINS for entity in domain.sync_entities]


async def test_only_the_listed_operations_answer_without_a_token(client):
    answering_ids = set()
    for method, path, operation_id in OPERATIONS:
        response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
        if response.status_code != 401:
            answering_ids.add(operation_id)

    assert answering_ids == PUBLIC_OPERATION_IDS


def test_operation_ids_are_unique():
    counts = Counter(operation_id for _, _, operation_id in OPERATIONS)

    assert [operation_id for operation_id, count in counts.items() if count > 1] == []


def test_schema_names_do_not_collide():
    # Pydantic prefixes the module path to classes that share a name.
    assert [name for name in DOCUMENT["components"]["schemas"] if "__" in name] == []


def test_error_reasons_include_those_that_domains_declare():
    assert "invalid_photo" in DOCUMENT["components"]["schemas"]["ErrorReason"]["enum"]


@pytest.mark.parametrize("entity", ENTITIES, ids=lambda entity: entity.name)
def test_synced_table_has_the_version_index(entity):
    assert ["owner_id", "version"] in [index.columns.keys() for index in entity.table.indexes]
