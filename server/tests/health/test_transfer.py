from uuid import UUID

import pytest

from tests.support.factories import create_animal, pull_records
from tests.support.health import (
    TODAY,
    VET_ID,
    add_vet_entry,
    build_period,
    create_treatment,
    create_vaccination,
    read_history,
)
from yaylov.farm.models import Animal
from yaylov.health.transfer import copy_animal_history


@pytest.fixture
async def source_id(farmer):
    return await create_animal(farmer)


@pytest.fixture
async def target_id(other_farmer):
    return await create_animal(other_farmer)


@pytest.fixture
def copy_history(context, clock, other_farmer, source_id, target_id):
    async def copy_history():
        async with context.begin_session() as session:
            await copy_animal_history(
                session,
                await session.get_one(Animal, UUID(source_id)),
                target_animal_id=UUID(target_id),
                target_owner_id=other_farmer.profile_id,
                now=clock.now(),
            )

    return copy_history


async def test_buyer_gets_the_running_withdrawal(
    farmer, context, source_id, target_id, copy_history
):
    await create_treatment(farmer, source_id, meatWithdrawal=build_period(28))

    await copy_history()

    withdrawal = (await read_history(context, target_id))["withdrawal"]
    assert withdrawal["meat"] == {"status": "period", "endDate": "2027-02-08"}


async def test_buyer_gets_no_notes(farmer, other_farmer, source_id, copy_history):
    await create_treatment(farmer, source_id, notes="private text")
    await create_vaccination(farmer, source_id, notes="private text")

    await copy_history()

    records = await pull_records(other_farmer)
    assert len(records) == 3
    assert "private text" not in str(records)


async def test_copy_stays_confirmed_by_the_vet(other_farmer, context, source_id, copy_history):
    await add_vet_entry(context, source_id, vaccination={"vaccine": "Anthrax", "doneDate": TODAY})

    await copy_history()

    [vaccination] = (await pull_records(other_farmer, "vaccination")).values()
    assert vaccination["confirmedByVetId"] == str(VET_ID)


async def test_repeated_copy_adds_no_rows(farmer, other_farmer, source_id, copy_history):
    await create_treatment(farmer, source_id)

    await copy_history()
    await copy_history()

    assert len(await pull_records(other_farmer, "healthRecord")) == 1
