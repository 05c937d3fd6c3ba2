from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.factories import (
    build_animal_change,
    build_change,
    create_animal,
    list_rejection_reasons,
    pull_records,
    push_changes,
    save_record,
)


async def test_created_animal_reaches_a_second_phone_with_defaults_and_no_nulls(farmer, sign_in):
    animal_id = await create_animal(farmer, tag="0042", weightKg=420.5, name='Targʻil "1"')

    response = await push_changes(await sign_in("farmer"))

    assert response["records"] == [
        {
            "entityType": "animal",
            "id": animal_id,
            "updatedAt": "2027-01-11T05:00:00.000Z",
            "fields": {
                "tag": "0042",
                "name": 'Targʻil "1"',
                "species": "cattle",
                "sex": "female",
                "weightKg": 420.5,
                "status": "active",
                "isBirthDateApproximate": False,
                "isWeightEstimated": False,
                "isFlock": False,
                "isAwaitingTag": False,
                "isDeleted": False,
            },
        }
    ]


async def test_retry_after_a_lost_response_stores_one_record(farmer):
    change = build_animal_change(farmer)
    lost_response = await push_changes(farmer, change)

    response = await push_changes(farmer, change)

    assert response["rejections"] == []
    assert response["cursor"] == lost_response["cursor"]
    assert list(await pull_records(farmer)) == [change["id"]]


async def test_edits_of_different_fields_both_survive(farmer, clock):
    animal_id = await create_animal(farmer)
    group_id = await save_record(farmer, "group", name="Dairy")
    clock.advance(minutes=1)
    earlier_edit = build_change(farmer, "animal", animal_id, weightKg=430)
    clock.advance(minutes=1)
    await save_record(farmer, "animal", animal_id, groupId=group_id)

    await push_changes(farmer, earlier_edit)

    animal = (await pull_records(farmer))[animal_id]
    assert (animal["weightKg"], animal["groupId"]) == (430, group_id)


async def test_losing_change_gets_the_current_row_back(farmer, clock):
    created = await push_changes(farmer, creation := build_animal_change(farmer, name="Newer"))
    an_hour_ago = clock.now() - timedelta(hours=1)
    stale_edit = build_change(farmer, "animal", creation["id"], updated_at=an_hour_ago, name="Old")

    response = await push_changes(farmer, stale_edit, cursor=created["cursor"])

    assert [record["fields"]["name"] for record in response["records"]] == ["Newer"]


async def test_null_clears_a_field(farmer):
    animal_id = await create_animal(farmer, name="Malla")

    await save_record(farmer, "animal", animal_id, name=None)

    assert "name" not in (await pull_records(farmer))[animal_id]


async def test_clock_a_year_ahead_does_not_beat_a_later_edit(farmer, clock):
    animal_id = await create_animal(farmer)
    next_year = clock.now() + timedelta(days=365)
    await save_record(farmer, "animal", animal_id, updated_at=next_year, name="Future")
    clock.advance(minutes=1)

    await save_record(farmer, "animal", animal_id, name="Later")

    assert (await pull_records(farmer))[animal_id]["name"] == "Later"


async def test_resent_future_change_does_not_overwrite_an_edit_made_in_between(farmer, clock):
    animal_id = await create_animal(farmer)
    next_year = clock.now() + timedelta(days=365)
    future_change = build_change(farmer, "animal", animal_id, updated_at=next_year, name="Future")
    await push_changes(farmer, future_change)
    clock.advance(minutes=1)
    await save_record(farmer, "animal", animal_id, name="Later")
    clock.advance(minutes=1)

    await push_changes(farmer, future_change)

    assert (await pull_records(farmer))[animal_id]["name"] == "Later"


async def test_edit_does_not_revive_a_deleted_animal(farmer, clock):
    animal_id = await create_animal(farmer)
    await save_record(farmer, "animal", animal_id, isDeleted=True)
    clock.advance(minutes=1)

    await save_record(farmer, "animal", animal_id, weightKg=300)

    assert (await pull_records(farmer))[animal_id]["isDeleted"] is True


async def test_edit_may_precede_the_creation_in_a_batch(farmer, clock):
    creation = build_animal_change(farmer, name="Created")
    clock.advance(minutes=1)

    await push_changes(
        farmer, build_change(farmer, "animal", creation["id"], name="Edit"), creation
    )

    assert (await pull_records(farmer))[creation["id"]]["name"] == "Edit"


async def test_edit_of_an_unknown_row_is_not_found(farmer):
    edit = build_change(farmer, "animal", weightKg=300)

    assert await list_rejection_reasons(farmer, edit) == ["not_found"]


async def test_change_to_another_owners_row_is_not_found_and_reveals_nothing(farmer, other_farmer):
    animal_id = await create_animal(farmer, tag="0042")

    response = await push_changes(other_farmer, build_animal_change(other_farmer, animal_id))

    assert [rejection["reason"] for rejection in response["rejections"]] == ["not_found"]
    assert response["records"] == []
    assert (await pull_records(farmer))[animal_id]["tag"] == "0042"


async def test_invalid_change_leaves_the_rows_other_changes_applied(farmer):
    animal_id = await create_animal(farmer)

    await push_changes(
        farmer,
        build_change(farmer, "animal", animal_id, weightKg=5000),
        build_change(farmer, "animal", animal_id, name="Malla"),
    )

    assert (await pull_records(farmer))[animal_id]["name"] == "Malla"


@pytest.mark.parametrize(
    "malformed_change",
    [
        None,
        {},
        {"entityType": "cart", "id": str(uuid4()), "updatedAt": "2027-01-01T00:00Z", "fields": {}},
        {"entityType": "group", "id": "7", "updatedAt": "2027-01-01T00:00Z", "fields": {}},
        {"entityType": "group", "id": str(uuid4()), "updatedAt": "yesterday", "fields": {}},
    ],
)
async def test_malformed_change_does_not_fail_its_batch(farmer, malformed_change):
    valid_change = build_animal_change(farmer)

    reasons = await list_rejection_reasons(farmer, malformed_change, valid_change)

    assert reasons == ["invalid_fields"]
    assert list(await pull_records(farmer)) == [valid_change["id"]]


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+05:00", "9999-12-31T23:59:59-05:00"])
async def test_extreme_timestamp_is_clamped(farmer, updated_at):
    change = build_animal_change(farmer) | {"updatedAt": updated_at}

    assert await list_rejection_reasons(farmer, change) == []


@pytest.mark.parametrize("fields", ['{"name": "\\ud83d"}', '{"weightKg": NaN}', '{"\\ud83d": 1}'])
async def test_value_that_json_cannot_store_is_rejected(farmer, fields):
    animal_id = await create_animal(farmer)
    envelope = f'"entityType": "animal", "id": "{animal_id}", "updatedAt": "2027-01-11T05:00:00Z"'
    content = f'{{"cursor": 0, "changes": [{{{envelope}, "fields": {fields}}}]}}'

    response = await farmer.post(
        "/sync", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["rejections"][0]["reason"] == "invalid_fields"


async def test_batch_of_more_than_1000_changes_is_refused(farmer):
    changes = [build_animal_change(farmer)] * 1001

    response = await farmer.post("/sync", json={"cursor": 0, "changes": changes})

    assert response.status_code == 422
