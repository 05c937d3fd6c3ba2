import pytest

from tests.support.factories import (
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
    save_record,
)

VALID_FIELDS = {
    "weighing": {"weightKg": 420.5, "weighedOn": "2027-01-05", "recordedAtMs": 1_799_000_000_000},
    "flockChange": {"date": "2027-01-05", "reason": "died", "headCountChange": -2},
    "breeding": {"method": "mating", "bredOn": "2027-01-05", "expectedBirthOn": "2027-10-15"},
    "dailyYield": {"targetType": "animal", "product": "milk", "date": "2027-01-05", "quantity": 9},
}


def build_fields(entity_type, animal_id):
    parent_field = "targetId" if entity_type == "dailyYield" else "animalId"
    return VALID_FIELDS[entity_type] | {parent_field: animal_id}


@pytest.mark.parametrize("entity_type", VALID_FIELDS)
async def test_event_reaches_a_second_phone(farmer, entity_type):
    fields = build_fields(entity_type, await create_animal(farmer))

    event_id = await save_record(farmer, entity_type, **fields)

    assert (await pull_records(farmer, entity_type))[event_id].items() >= fields.items()


@pytest.mark.parametrize("entity_type", VALID_FIELDS)
async def test_event_of_a_foreign_animal_is_rejected(farmer, other_farmer, entity_type):
    fields = build_fields(entity_type, await create_animal(other_farmer))

    reasons = await list_rejection_reasons(farmer, build_change(farmer, entity_type, **fields))

    assert reasons == ["invalid_reference"]


@pytest.mark.parametrize(
    ("entity_type", "invalid_fields"),
    [
        ("weighing", {"weightKg": 2001}),
        ("weighing", {"weighedOn": "2027-02-01"}),
        ("flockChange", {"headCountChange": 2}),
        ("flockChange", {"headCountChange": 0}),
        ("flockChange", {"reason": "bought"}),
        ("breeding", {"outcome": "birth"}),
        ("dailyYield", {"quantity": -1}),
    ],
)
async def test_invalid_event_is_rejected(farmer, entity_type, invalid_fields):
    fields = build_fields(entity_type, await create_animal(farmer)) | invalid_fields

    reasons = await list_rejection_reasons(farmer, build_change(farmer, entity_type, **fields))

    assert reasons == ["invalid_fields"]


async def test_animal_cannot_be_its_own_sire(farmer):
    animal_id = await create_animal(farmer)
    fields = build_fields("breeding", animal_id) | {"sireId": animal_id}

    reasons = await list_rejection_reasons(farmer, build_change(farmer, "breeding", **fields))

    assert reasons == ["invalid_fields"]
