import pytest

from tests.support.factories import create_animal, save_record
from tests.support.farm import create_flock, create_weighing
from tests.support.responses import read_json
from tests.support.vets import create_booking


@pytest.fixture
def read_profile(farmer, vet):
    async def read_profile(animal_id):
        """Return the animal as a vet sees it."""
        path = await create_booking(farmer, vet, animalId=animal_id)
        return (await read_json(vet, f"{path}/animal"))["animal"]

    return read_profile


@pytest.fixture
async def animal_id(farmer):
    return await create_animal(farmer, weightKg=420, weighedOn="2027-01-05")


async def test_later_weighing_replaces_the_registration_weight(farmer, animal_id, read_profile):
    await create_weighing(farmer, animal_id, 430, "2027-01-10", isEstimated=True)

    profile = await read_profile(animal_id)

    expected = {"weightKg": 430, "weighedOn": "2027-01-10", "isWeightEstimated": True}
    assert profile.items() >= expected.items()


async def test_back_dated_weighing_keeps_the_current_weight(farmer, animal_id, read_profile):
    await create_weighing(farmer, animal_id, 300, "2026-06-01")

    assert (await read_profile(animal_id))["weightKg"] == 420


async def test_last_entry_of_a_day_is_the_current_weight(farmer, animal_id, read_profile):
    await create_weighing(farmer, animal_id, 425, "2027-01-05", recordedAtMs=2)
    await create_weighing(farmer, animal_id, 42, "2027-01-05", recordedAtMs=1)

    assert (await read_profile(animal_id))["weightKg"] == 425


async def test_deleted_weighing_is_ignored(farmer, animal_id, read_profile):
    weighing_id = await create_weighing(farmer, animal_id, 430, "2027-01-10")
    await save_record(farmer, "weighing", weighing_id, isDeleted=True)

    assert (await read_profile(animal_id))["weightKg"] == 420


async def test_tagged_animal_is_one_head(animal_id, read_profile):
    assert (await read_profile(animal_id))["headCount"] == 1


async def test_flock_head_count_is_the_sum_of_its_changes(farmer, read_profile):
    assert (await read_profile(await create_flock(farmer, 50, -3, 10)))["headCount"] == 57


async def test_flock_head_count_is_never_negative(farmer, read_profile):
    assert (await read_profile(await create_flock(farmer, 5, -5, -5)))["headCount"] == 0
