import asyncio

from tests.support.factories import (
    build_animal_change,
    build_change,
    create_animal,
    pull_records,
    push_changes,
    save_record,
)
from yaylov.sync.schemas import SyncResponse
from yaylov.sync.service import rotate_epoch


async def test_new_account_pulls_nothing(farmer):
    response = await push_changes(farmer)

    assert (response["records"], response["cursor"], response["hasMore"]) == ([], 0, False)


async def test_response_matches_its_declared_schema(farmer):
    await create_animal(farmer)

    response = await push_changes(farmer, build_animal_change(farmer, weightKg=0))

    assert SyncResponse.model_validate(response).model_dump().keys() == response.keys()


async def test_pull_holds_only_the_owners_rows(farmer, other_farmer):
    await create_animal(other_farmer)

    assert await pull_records(farmer) == {}


async def test_pull_holds_only_rows_after_the_cursor(farmer):
    cursor = (await push_changes(farmer, build_animal_change(farmer)))["cursor"]
    group_id = await save_record(farmer, "group", name="Dairy")

    response = await push_changes(farmer, cursor=cursor)

    assert [record["id"] for record in response["records"]] == [group_id]


async def test_pull_pages_at_1000_records_across_entity_types(farmer):
    await save_record(farmer, "group", name="First")
    await push_changes(farmer, *(build_animal_change(farmer) for _ in range(1000)))

    first_page = await push_changes(farmer)
    last_page = await push_changes(farmer, cursor=first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (1000, True)
    assert (len(last_page["records"]), last_page["hasMore"]) == (1, False)


async def test_limit_sets_the_page_size(farmer):
    await push_changes(farmer, *(build_animal_change(farmer) for _ in range(3)))

    page = (await farmer.post("/sync", json={"cursor": 0, "limit": 2})).json()

    assert (len(page["records"]), page["hasMore"]) == (2, True)


async def test_row_created_exactly_as_sent_is_omitted_and_passed_by_the_cursor(farmer):
    other_phones_id = await create_animal(farmer)

    response = await push_changes(farmer, build_animal_change(farmer))

    assert [record["id"] for record in response["records"]] == [other_phones_id]
    assert (await push_changes(farmer, cursor=response["cursor"]))["records"] == []


async def test_row_whose_text_was_trimmed_is_returned(farmer):
    response = await push_changes(farmer, build_animal_change(farmer, tag=" 0042 "))

    assert [record["fields"]["tag"] for record in response["records"]] == ["0042"]


async def test_reader_misses_no_row_of_concurrent_writers(farmer):
    async def write_animals():
        return [await create_animal(farmer) for _ in range(25)]

    writers = asyncio.gather(*(write_animals() for _ in range(4)))
    pulled_ids, cursor, is_finished = set(), 0, False
    while not is_finished:
        is_finished = writers.done()
        page = await push_changes(farmer, cursor=cursor)
        pulled_ids.update(record["id"] for record in page["records"])
        cursor = page["cursor"]

    assert pulled_ids == {animal_id for ids in await writers for animal_id in ids}


async def test_one_of_concurrent_creations_of_a_tag_succeeds(farmer):
    changes = [build_animal_change(farmer, tag="0042") for _ in range(8)]

    responses = await asyncio.gather(*(push_changes(farmer, change) for change in changes))

    assert sorted(len(response["rejections"]) for response in responses) == [0] + [1] * 7


async def test_concurrent_edits_of_different_fields_all_survive(farmer):
    animal_id = await create_animal(farmer)
    edits = {"name": "Malla", "breed": "Shvits", "notes": "Calm", "weightKg": 400}

    await asyncio.gather(
        *(save_record(farmer, "animal", animal_id, **{n: value}) for n, value in edits.items())
    )

    assert edits.items() <= (await pull_records(farmer))[animal_id].items()


async def test_rotated_epoch_requires_a_resync_and_applies_nothing(farmer, context):
    old_epoch = (await push_changes(farmer))["epoch"]
    async with context.begin_session() as session:
        new_epoch = await rotate_epoch(session)

    response = await push_changes(farmer, build_change(farmer, "group", name="A"), epoch=old_epoch)

    assert (response["isResyncRequired"], response["epoch"]) == (True, new_epoch)
    assert await pull_records(farmer) == {}


async def test_cursor_ahead_of_the_counter_requires_a_resync(farmer):
    await create_animal(farmer)

    response = await push_changes(farmer, cursor=2)

    assert (response["isResyncRequired"], response["records"]) == (True, [])
