from uuid import uuid4

import pytest

from tests.support.factories import create_animal, pull_records
from tests.support.responses import get_failure, read_json
from tests.support.vets import create_confirmed_booking, put_application


def build_treatment(date="2027-01-11"):
    return {"id": str(uuid4()), "treatment": {"date": date, "diagnosis": "Pneumonia"}}


@pytest.fixture
async def animal_id(farmer):
    return await create_animal(farmer)


@pytest.fixture
async def path(farmer, vet, animal_id):
    return await create_confirmed_booking(farmer, vet, animalId=animal_id)


@pytest.fixture
def complete_visit(vet, path, animal_id):
    async def complete_visit(*entries):
        return await vet.post(f"{path}/complete", json={"animalId": animal_id, "entries": entries})

    return complete_visit


async def test_treatment_reaches_the_farmer_confirmed_by_the_vet(complete_visit, farmer, vet):
    await complete_visit(build_treatment())

    [record] = (await pull_records(farmer, "healthRecord")).values()
    assert (record["diagnosis"], record["confirmedByVetId"]) == ("Pneumonia", str(vet.profile_id))


async def test_vaccination_reaches_the_farmer_confirmed_by_the_vet(complete_visit, farmer, vet):
    vaccination = {"vaccine": "Anthrax", "doneDate": "2027-01-11"}

    await complete_visit({"id": str(uuid4()), "vaccination": vaccination})

    [record] = (await pull_records(farmer, "vaccination")).values()
    assert (record["vaccine"], record["confirmedByVetId"]) == ("Anthrax", str(vet.profile_id))


async def test_completion_ends_the_sharing(complete_visit, vet, path):
    await complete_visit()

    assert (await vet.get(f"{path}/animal")).status_code == 404


async def test_repeated_completion_writes_the_entry_once(complete_visit, farmer):
    entry = build_treatment()
    await complete_visit(entry)

    response = await complete_visit(entry)

    assert response.status_code == 200
    assert len(await pull_records(farmer, "healthRecord")) == 1


async def test_completed_visit_refuses_a_further_entry(complete_visit):
    await complete_visit()

    assert get_failure(await complete_visit(build_treatment())) == (409, "booking_status_changed")


async def test_invalid_entry_leaves_the_visit_open_and_writes_nothing(complete_visit, farmer, path):
    response = await complete_visit(build_treatment(), build_treatment("2027-01-12"))

    assert response.status_code == 422
    assert (await read_json(farmer, path))["status"] == "confirmed"
    assert await pull_records(farmer, "healthRecord") == {}


async def test_entry_is_refused_after_the_farmer_detached_the_animal(complete_visit, farmer, path):
    await farmer.put(f"{path}/animal", json={"animalId": None})

    assert get_failure(await complete_visit(build_treatment())) == (409, "animal_not_shared")


async def test_entry_is_refused_after_the_farmer_replaced_the_animal(complete_visit, farmer, path):
    await farmer.put(f"{path}/animal", json={"animalId": await create_animal(farmer)})

    assert get_failure(await complete_visit(build_treatment())) == (409, "animal_not_shared")


async def test_entry_requires_a_verified_vet(complete_visit, vet):
    await put_application(vet, licenceNumber="OTHER-1")

    assert get_failure(await complete_visit(build_treatment())) == (403, "vet_not_verified")
