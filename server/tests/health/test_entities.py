from uuid import uuid4

import pytest

from tests.support.factories import (
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
    save_record,
)
from tests.support.health import TODAY, build_period, create_treatment, create_vaccination

ITEM = {"feed": "Hay", "kgPerDay": 6, "mealsPerDay": 2}
REQUIRED_FIELDS = {
    "healthRecord": {"type": "illness", "date": TODAY},
    "vaccination": {"vaccine": "Anthrax", "dueDate": TODAY},
    "feedingPlan": {"name": "Winter", "targetType": "animal", "items": [ITEM]},
}


def build_creation(client, entity_type, animal_id, **fields):
    parent_field = "targetId" if entity_type == "feedingPlan" else "animalId"
    all_fields = {parent_field: animal_id} | REQUIRED_FIELDS[entity_type] | fields
    return build_change(client, entity_type, **all_fields)


async def test_treatment_keeps_its_periods(farmer):
    animal_id = await create_animal(farmer)
    record_id = await create_treatment(farmer, animal_id, milkWithdrawal=build_period(2.5))

    records = await pull_records(farmer, "healthRecord")

    assert records[record_id]["milkWithdrawal"] == build_period(2.5)


async def test_feeding_plan_can_target_a_group(farmer):
    group_id = await save_record(farmer, "group", name="Dairy")
    change = build_creation(farmer, "feedingPlan", group_id, targetType="group")

    assert await list_rejection_reasons(farmer, change) == []


async def test_other_account_pulls_no_health_rows(farmer, other_farmer):
    animal_id = await create_animal(farmer)
    await create_treatment(farmer, animal_id)
    await create_vaccination(farmer, animal_id)

    assert await pull_records(other_farmer) == {}


@pytest.mark.parametrize("entity_type", REQUIRED_FIELDS)
async def test_row_for_another_accounts_animal_is_rejected(farmer, other_farmer, entity_type):
    change = build_creation(farmer, entity_type, await create_animal(other_farmer))

    assert await list_rejection_reasons(farmer, change) == ["invalid_reference"]


@pytest.mark.parametrize(
    ("entity_type", "fields"),
    [
        ("healthRecord", {"date": "2027-01-12"}),
        ("healthRecord", {"doseMl": 0}),
        ("healthRecord", {"courseDayCount": 0}),
        ("healthRecord", {"meatWithdrawal": {"status": "period"}}),
        ("healthRecord", {"meatWithdrawal": {"status": "unknown", "days": 0}}),
        ("healthRecord", {"meatWithdrawal": build_period(-1)}),
        ("healthRecord", {"confirmedByVetId": str(uuid4())}),
        ("vaccination", {"doneDate": "2027-01-12"}),
        ("vaccination", {"vaccine": " "}),
        ("vaccination", {"repeatIntervalMonths": 0}),
        ("vaccination", {"confirmedByVetId": str(uuid4())}),
        ("feedingPlan", {"items": []}),
        ("feedingPlan", {"items": [ITEM] * 21}),
        ("feedingPlan", {"items": [ITEM | {"kgPerDay": -1}]}),
    ],
)
async def test_invalid_fields_are_rejected(farmer, entity_type, fields):
    change = build_creation(farmer, entity_type, await create_animal(farmer), **fields)

    assert await list_rejection_reasons(farmer, change) == ["invalid_fields"]
