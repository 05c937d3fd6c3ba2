import pytest

from tests.support.factories import create_animal, save_record
from tests.support.health import build_period, create_treatment, create_vaccination, read_history

UNKNOWN = {"status": "unknown"}
PROHIBITED = {"status": "prohibited"}


async def read_milk_restriction(context, animal_id):
    return (await read_history(context, animal_id))["withdrawal"]["milk"]


async def test_history_holds_no_notes(farmer, context):
    animal_id = await create_animal(farmer)
    await create_treatment(farmer, animal_id, notes="private text")
    await create_vaccination(farmer, animal_id, notes="private text")

    history = await read_history(context, animal_id)

    assert (len(history["records"]), len(history["vaccinations"])) == (1, 1)
    assert "private text" not in str(history)


async def test_history_lists_the_newest_record_first(farmer, context):
    animal_id = await create_animal(farmer)
    newer_id = await create_treatment(farmer, animal_id, date="2027-01-10")
    older_id = await create_treatment(farmer, animal_id, date="2026-12-01")

    history = await read_history(context, animal_id)

    assert [record["id"] for record in history["records"]] == [newer_id, older_id]


async def test_deleted_treatment_restricts_nothing(farmer, context):
    animal_id = await create_animal(farmer)
    record_id = await create_treatment(farmer, animal_id, milkWithdrawal=PROHIBITED)
    await save_record(farmer, "healthRecord", record_id, isDeleted=True)

    assert await read_milk_restriction(context, animal_id) is None


async def test_period_counts_from_the_last_dose_in_whole_days(farmer, context):
    animal_id = await create_animal(farmer)
    await create_treatment(farmer, animal_id, courseDayCount=5, milkWithdrawal=build_period(2.5))

    restriction = await read_milk_restriction(context, animal_id)

    assert restriction == {"status": "period", "endDate": "2027-01-18"}


@pytest.mark.parametrize(("days", "is_running"), [(0, False), (6, False), (7, True)])
async def test_period_includes_its_last_day(farmer, context, days, is_running):
    animal_id = await create_animal(farmer)
    await create_treatment(farmer, animal_id, date="2027-01-04", milkWithdrawal=build_period(days))

    assert (await read_milk_restriction(context, animal_id) is not None) == is_running


@pytest.mark.parametrize(
    ("periods", "expected"),
    [
        ([build_period(9), build_period(7)], {"status": "period", "endDate": "2027-01-20"}),
        ([UNKNOWN, build_period(90)], {"status": "unknown", "endDate": None}),
        ([PROHIBITED, UNKNOWN], {"status": "prohibited", "endDate": None}),
    ],
)
async def test_strictest_restriction_holds(farmer, context, periods, expected):
    animal_id = await create_animal(farmer)
    for period in periods:
        await create_treatment(farmer, animal_id, milkWithdrawal=period)

    assert await read_milk_restriction(context, animal_id) == expected


async def test_male_has_no_milk_restriction(farmer, context):
    animal_id = await create_animal(farmer, sex="male")
    await create_treatment(farmer, animal_id, milkWithdrawal=PROHIBITED)

    assert await read_milk_restriction(context, animal_id) is None
