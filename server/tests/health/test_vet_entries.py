from uuid import UUID, uuid5

import pytest

from tests.support.factories import (
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
)
from tests.support.health import TODAY, VET_ID, add_vet_entry, create_treatment, create_vaccination
from yaylov.core.errors import InvalidRequestError
from yaylov.sync.errors import RowIdTakenError

TREATMENT = {"date": TODAY, "diagnosis": "Mastitis", "medicationName": "Amoxicillin"}
VACCINATION = {"vaccine": "Anthrax", "doneDate": TODAY}


@pytest.fixture
async def animal_id(farmer):
    return await create_animal(farmer)


async def test_treatment_reaches_the_owner_as_confirmed(farmer, context, animal_id):
    record_id = await add_vet_entry(context, animal_id, treatment=TREATMENT)

    record = (await pull_records(farmer))[record_id]

    assert (record["confirmedByVetId"], record["vetName"]) == (str(VET_ID), "Dilshod")


async def test_missing_period_is_stored_as_unknown(farmer, context, animal_id):
    record_id = await add_vet_entry(context, animal_id, treatment=TREATMENT)

    record = (await pull_records(farmer))[record_id]

    assert record["milkWithdrawal"]["status"] == "unknown"


async def test_repeated_entry_keeps_the_first_content(farmer, context, animal_id):
    record_id = await add_vet_entry(context, animal_id, treatment=TREATMENT)

    await add_vet_entry(context, animal_id, id=record_id, treatment=TREATMENT | {"diagnosis": "X"})

    records = await pull_records(farmer, "healthRecord")
    assert [record["diagnosis"] for record in records.values()] == ["Mastitis"]


async def test_entry_cannot_overwrite_the_owners_record(farmer, context, animal_id):
    record_id = await create_treatment(farmer, animal_id)

    with pytest.raises(RowIdTakenError):
        await add_vet_entry(context, animal_id, id=record_id, treatment=TREATMENT)


async def test_entry_dated_tomorrow_is_refused(context, animal_id):
    with pytest.raises(InvalidRequestError):
        await add_vet_entry(context, animal_id, treatment=TREATMENT | {"date": "2027-01-12"})


@pytest.mark.parametrize(
    ("entity_type", "entry", "edit", "expected_reasons"),
    [
        ("healthRecord", {"treatment": TREATMENT}, {"diagnosis": "Healthy"}, ["read_only"]),
        ("healthRecord", {"treatment": TREATMENT}, {"milkWithdrawal": None}, ["read_only"]),
        ("vaccination", {"vaccination": VACCINATION}, {"doneDate": "2027-01-01"}, ["read_only"]),
        ("healthRecord", {"treatment": TREATMENT}, {"isDeleted": True}, []),
    ],
)
async def test_owner_can_only_delete_a_confirmed_row(
    farmer, context, clock, animal_id, entity_type, entry, edit, expected_reasons
):
    row_id = await add_vet_entry(context, animal_id, **entry)
    clock.advance(minutes=1)

    reasons = await list_rejection_reasons(
        farmer, build_change(farmer, entity_type, row_id, **edit)
    )

    assert reasons == expected_reasons


@pytest.mark.parametrize(
    ("fields", "expected_due_date"),
    [
        ({"repeatIntervalMonths": 12}, "2028-01-11"),
        ({"repeatIntervalMonths": 6, "doneDate": "2026-08-31"}, "2027-02-28"),
        ({"repeatIntervalMonths": 6, "boosterAfterDays": 21}, "2027-02-01"),
    ],
)
async def test_repeating_vaccination_schedules_the_next_dose(
    farmer, context, animal_id, fields, expected_due_date
):
    given_id = await add_vet_entry(context, animal_id, vaccination=VACCINATION | fields)

    successor = (await pull_records(farmer))[str(uuid5(UUID(given_id), "successor"))]

    assert successor["dueDate"] == expected_due_date


async def test_given_vaccination_replaces_only_the_open_dose_of_its_vaccine(
    farmer, context, animal_id
):
    anthrax_id = await create_vaccination(farmer, animal_id)
    rabies_id = await create_vaccination(farmer, animal_id, vaccine="Rabies")

    await add_vet_entry(context, animal_id, vaccination=VACCINATION)

    records = await pull_records(farmer)
    assert (records[anthrax_id]["isDeleted"], records[rabies_id]["isDeleted"]) == (True, False)


async def test_given_vaccination_keeps_the_booster_of_the_first_dose_that_it_replaces(
    farmer, context, animal_id
):
    await create_vaccination(farmer, animal_id, boosterAfterDays=21, repeatIntervalMonths=6)

    given_id = await add_vet_entry(context, animal_id, vaccination=VACCINATION)

    successor = (await pull_records(farmer))[str(uuid5(UUID(given_id), "successor"))]
    assert successor["dueDate"] == "2027-02-01"


async def test_given_vaccination_continues_the_schedule_that_it_replaces(
    farmer, context, animal_id
):
    await create_vaccination(farmer, animal_id, repeatIntervalMonths=6)

    given_id = await add_vet_entry(context, animal_id, vaccination=VACCINATION)

    successor = (await pull_records(farmer))[str(uuid5(UUID(given_id), "successor"))]
    assert successor["dueDate"] == "2027-07-11"
