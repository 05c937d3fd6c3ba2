import pytest

from tests.reference.factories import build_medication, build_packaged_item
from yaylov.reference.errors import DoseMismatchError
from yaylov.reference.loader import LoadResult, read_packaged_items
from yaylov.reference.models import ReferenceItem
from yaylov.reference.service import publish_content, record_write, retire_item


async def test_packaged_content_reaches_phones(load, fetch_reference):
    packaged_items = read_packaged_items()

    await load(*packaged_items)

    reference = await fetch_reference()
    kinds = ("medications", "guides", "vaccineTemplates", "feeds")
    assert sum(len(reference[kind]) for kind in kinds) == len(packaged_items)


async def test_second_load_changes_nothing(load):
    await load(*read_packaged_items())

    assert await load(*read_packaged_items()) == LoadResult()


async def test_changed_file_replaces_unedited_item(load, fetch_reference):
    packaged = build_packaged_item(name="Old")
    await load(packaged)

    await load(build_packaged_item(packaged.id, name="New"))

    assert [item["nameUz"] for item in (await fetch_reference())["medications"]] == ["New"]


async def test_removed_file_retires_unedited_item(load, fetch_reference):
    await load(build_packaged_item())

    await load()

    assert (await fetch_reference())["medications"][0]["isRetired"] is True


async def test_load_keeps_content_published_by_admin(load, fetch_reference, context, clock):
    packaged = build_packaged_item()
    await load(packaged)
    async with context.begin_session() as session:
        item = await session.get_one(ReferenceItem, packaged.id)
        await publish_content(session, item, build_medication(name="Edited"), clock.now())

    await load(build_packaged_item(packaged.id, name="New"))

    assert (await fetch_reference())["medications"][0]["nameUz"] == "Edited"


async def test_load_keeps_draft_of_admin(load, context, clock):
    packaged = build_packaged_item()
    await load(packaged)
    async with context.begin_session() as session:
        item = await session.get_one(ReferenceItem, packaged.id)
        item.draft_content = {"nameUz": "Draft"}
        record_write(session, item, clock.now())

    result = await load(build_packaged_item(packaged.id, name="New"))

    assert result == LoadResult(admin_edited_count=1)


async def test_load_does_not_restore_item_retired_by_admin(load, fetch_reference, context, clock):
    packaged = build_packaged_item()
    await load(packaged)
    async with context.begin_session() as session:
        await retire_item(session, await session.get_one(ReferenceItem, packaged.id), clock.now())

    await load(packaged)

    assert (await fetch_reference())["medications"][0]["isRetired"] is True


async def test_wrong_dose_aborts_whole_load(load, fetch_reference):
    with pytest.raises(DoseMismatchError):
        await load(build_packaged_item(), build_packaged_item(dose_per_kg_ml=0.2))

    assert (await fetch_reference())["medications"] == []
