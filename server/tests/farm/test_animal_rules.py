from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from tests.support.factories import (
    build_animal_change,
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
)
from yaylov.farm.entities import ANIMAL
from yaylov.sync.service import ServerWrite, write_records

NEW_YEAR_0200_IN_TASHKENT = datetime(2026, 12, 31, 21, 0, tzinfo=UTC)


@pytest.fixture
async def sold_animal_id(farmer, context, clock):
    animal_id = UUID(await create_animal(farmer))
    sale = {"status": "sold", "sold_lot_id": uuid4()}
    async with context.begin_session() as session:
        write = ServerWrite(ANIMAL, farmer.profile_id, animal_id, sale)
        await write_records(session, [write], clock.now())
    clock.advance(minutes=1)
    return animal_id


async def test_birth_date_of_today_in_tashkent_reads_the_same_on_a_second_phone(farmer, clock):
    clock.current_time = NEW_YEAR_0200_IN_TASHKENT

    animal_id = await create_animal(farmer, birthDate="2027-01-01")

    assert (await pull_records(farmer))[animal_id]["birthDate"] == "2027-01-01"


@pytest.mark.parametrize("fields", [{"weightKg": 0.1}, {"weightKg": 2000}, {"tag": "x" * 40}])
async def test_value_at_its_limit_is_accepted(farmer, fields):
    assert await list_rejection_reasons(farmer, build_animal_change(farmer, **fields)) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"birthDate": "2027-01-12"},
        {"birthDate": "2026-02-30"},
        {"weightKg": 0.09},
        {"weightKg": 2000.1},
        {"weightKg": True},
        {"tag": "  "},
        {"tag": None},
        {"tag": "x" * 41},
        {"notes": "a\x00b"},
        {"species": "camel"},
        {"species": None},
        {"disposalPriceUzs": 10**12 + 1},
        {"ownerId": str(uuid4())},
        {"soldLotId": str(uuid4())},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_invalid_value_is_rejected(farmer, fields):
    change = build_animal_change(farmer, **fields)

    assert await list_rejection_reasons(farmer, change) == ["invalid_fields"]


async def test_flocks_need_no_tag(farmer):
    flocks = [build_animal_change(farmer, tag=None, isFlock=True) for _ in range(2)]

    assert await list_rejection_reasons(farmer, *flocks) == []


async def test_animal_cannot_be_its_own_mother(farmer):
    animal_id = await create_animal(farmer)
    change = build_change(farmer, "animal", animal_id, motherId=animal_id)

    assert await list_rejection_reasons(farmer, change) == ["invalid_fields"]


async def test_status_of_an_auctioned_animal_is_read_only(farmer, sold_animal_id):
    change = build_change(farmer, "animal", sold_animal_id, status="active")

    assert await list_rejection_reasons(farmer, change) == ["read_only"]


async def test_auctioned_animal_accepts_a_change_that_repeats_its_status(farmer, sold_animal_id):
    change = build_change(farmer, "animal", sold_animal_id, status="sold", notes="Good price")

    assert await list_rejection_reasons(farmer, change) == []
