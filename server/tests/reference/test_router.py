import asyncio
from uuid import uuid4

import pytest

from tests.reference.factories import build_medication, build_packaged_item
from yaylov.reference.models import ReferenceItem, ReferenceKind
from yaylov.reference.service import publish_content, record_write


def build_item(now):
    return ReferenceItem(id=uuid4(), kind=ReferenceKind.MEDICATION, updated_at=now)


def list_names(reference):
    return [medication["nameUz"] for medication in reference["medications"]]


async def test_reference_requires_token(client):
    assert (await client.get("/reference")).status_code == 401


@pytest.mark.parametrize("since", ["yesterday", "2027-01-11T05:00:00", "0001-01-01T00:00:00Z"])
async def test_invalid_since_is_refused(farmer, since):
    assert (await farmer.get("/reference", params={"since": since})).status_code == 422


async def test_next_since_returns_nothing_until_a_change(load, fetch_reference):
    await load(build_packaged_item())
    next_since = (await fetch_reference())["nextSince"]

    reference = await fetch_reference(since=next_since)

    assert (reference["medications"], reference["nextSince"]) == ([], next_since)


@pytest.mark.parametrize("clock_shift_hours", [1, 0, -1])
async def test_next_since_returns_only_later_change_whatever_the_clock(
    load, fetch_reference, clock, clock_shift_hours
):
    first_item = build_packaged_item(name="First")
    await load(first_item)
    next_since = (await fetch_reference())["nextSince"]
    clock.advance(hours=clock_shift_hours)
    await load(first_item, build_packaged_item(name="Second"))
    clock.advance(hours=-clock_shift_hours)

    assert list_names(await fetch_reference(since=next_since)) == ["Second"]


async def test_drafts_are_not_sent(load, fetch_reference, context, clock):
    packaged = build_packaged_item(name="Published")
    await load(packaged)
    async with context.begin_session() as session:
        for item in (await session.get_one(ReferenceItem, packaged.id), build_item(clock.now())):
            item.draft_content = build_medication(name="Draft").model_dump(mode="json")
            record_write(session, item, clock.now())

    assert list_names(await fetch_reference()) == ["Published"]


async def test_polling_during_concurrent_writes_misses_nothing(fetch_reference, context, clock):
    expected_names = [f"Medication {index}" for index in range(30)]

    async def publish_medication(name):
        async with context.begin_session() as session:
            content = build_medication(name=name)
            await publish_content(session, build_item(clock.now()), content, clock.now())

    reference = await fetch_reference()
    writes = asyncio.gather(*map(publish_medication, expected_names))
    received_names = []
    is_last_poll = False
    while not is_last_poll:
        is_last_poll = writes.done()
        reference = await fetch_reference(since=reference["nextSince"])
        received_names += list_names(reference)
    await writes

    assert sorted(received_names) == sorted(expected_names)
