from uuid import uuid4

import pytest

from tests.support.factories import (
    build_animal_change,
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
    push_changes,
    save_record,
)
from yaylov.farm.entities import GROUP
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.merge import RowState
from yaylov.sync.writes import insert_states, save_states


@pytest.mark.parametrize("notes", ["a\tb\r\nc", "\\N", "a\n\\.\nb", ""])
async def test_text_that_is_special_to_copy_is_stored_as_sent(farmer, notes):
    animal_id = await create_animal(farmer, notes=notes)

    animals = await pull_records(farmer, "animal")

    assert animals[animal_id]["notes"] == notes


async def test_new_animal_can_take_a_tag_that_its_batch_releases(farmer):
    old_id = await create_animal(farmer, tag="7")

    reasons = await list_rejection_reasons(
        farmer,
        build_animal_change(farmer, tag="7"),
        build_change(farmer, "animal", old_id, tag="8"),
    )

    assert reasons == []


async def test_creation_also_pulls_a_row_that_the_phone_has_not_seen(farmer):
    unseen_id = await create_animal(farmer)

    response = await push_changes(farmer, build_animal_change(farmer))

    assert [record["id"] for record in response["records"]] == [unseen_id]


@pytest.mark.parametrize("write_states", [insert_states, save_states])
async def test_write_refuses_an_id_of_another_owner(context, farmer, other_farmer, write_states):
    group_id = uuid4()
    await save_record(farmer, "group", group_id, name="Sheep")
    state = RowState({"id": group_id, "name": "Goats", "is_deleted": False})

    with pytest.raises(RowIdTakenError):
        async with context.begin_session() as session:
            await write_states(session, other_farmer.profile_id, [(GROUP, state)], range(1, 2))
