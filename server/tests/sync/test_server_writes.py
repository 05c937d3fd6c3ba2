import asyncio
from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from pydantic import field_validator

from tests.support.factories import create_animal, pull_records, push_changes, save_record
from yaylov.farm.entities import ANIMAL, GROUP
from yaylov.farm.models import Animal
from yaylov.farm.schemas import GroupFields
from yaylov.sync.entity import AfterWriteHook
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.service import ServerWrite, write_records


async def commit_writes(context, *writes):
    async with context.begin_session() as session:
        await write_records(session, writes, context.services.clock.now())


def build_group_write(client):
    return ServerWrite(GROUP, client.profile_id, uuid4(), {"name": "Dairy"})


async def test_server_write_reaches_a_phone_through_its_cursor(farmer, context):
    animal_id = UUID(await create_animal(farmer))
    cursor = (await push_changes(farmer))["cursor"]

    await commit_writes(context, ServerWrite(ANIMAL, farmer.profile_id, animal_id, {"name": "New"}))

    response = await push_changes(farmer, cursor=cursor)
    assert [record["fields"]["name"] for record in response["records"]] == ["New"]


async def test_opposite_two_owner_writes_do_not_deadlock(farmer, other_farmer, context):
    owner_pairs = [(farmer, other_farmer), (other_farmer, farmer)] * 5

    await asyncio.gather(
        *(commit_writes(context, *map(build_group_write, pair)) for pair in owner_pairs)
    )

    assert len(await pull_records(farmer)) == len(await pull_records(other_farmer)) == 10


async def test_server_write_cannot_move_a_row_to_another_owner(farmer, other_farmer, context):
    animal_id = UUID(await create_animal(farmer))

    with pytest.raises(RowIdTakenError):
        await commit_writes(context, ServerWrite(ANIMAL, other_farmer.profile_id, animal_id, {}))


async def test_server_write_refreshes_a_loaded_instance(farmer, context, clock):
    animal_id = UUID(await create_animal(farmer))
    write = ServerWrite(ANIMAL, farmer.profile_id, animal_id, {"name": "New"})

    async with context.begin_session() as session:
        animal = await session.get_one(Animal, animal_id)
        await write_records(session, [write], clock.now())

    assert animal.name == "New"


async def test_after_write_hook_receives_previous_and_new_values(farmer, app):
    animal_id = await create_animal(farmer)
    transitions = []

    async def record_transitions(_session, _context, rows):
        transitions.extend((r.previous_values["is_deleted"], r.values["is_deleted"]) for r in rows)

    hooks = [AfterWriteHook(ANIMAL, record_transitions)]
    app.state.sync_registry = replace(app.state.sync_registry, after_write_hooks=hooks)

    await save_record(farmer, "animal", animal_id, isDeleted=True)

    assert transitions == [(False, True)]


def test_entity_refuses_a_schema_with_decorator_validators():
    class ValidatedFields(GroupFields):
        validate_name = field_validator("name")(lambda name: name)

    with pytest.raises(TypeError, match="decorator validators"):
        replace(GROUP, fields_schema=ValidatedFields)
