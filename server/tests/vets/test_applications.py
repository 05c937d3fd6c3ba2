from datetime import timedelta

import pytest

from tests.support.responses import get_failure, read_json
from tests.support.vets import list_vet_ids, put_application


async def put_emergency(client, duration):
    until = duration and (client.clock.now() + duration).isoformat()
    return await client.put("/vet-profile/emergency", json={"until": until})


async def test_application_awaits_verification_and_is_not_listed(farmer, other_farmer):
    response = await put_application(farmer)

    assert response.json()["status"] == "pending"
    assert await list_vet_ids(other_farmer) == []


async def test_application_sets_the_role_to_vet(farmer):
    await put_application(farmer)

    assert (await read_json(farmer, "/profile"))["role"] == "vet"


async def test_application_normalizes_a_local_phone_number(farmer):
    response = await put_application(farmer, phone="90 222-00-01")

    assert response.json()["phone"] == "+998902220001"


@pytest.mark.parametrize(
    "fields",
    [{"clinic": " "}, {"licenceNumber": ""}, {"phone": "12"}, {"lat": 91}, {"status": "verified"}],
)
async def test_application_refuses_invalid_fields(farmer, fields):
    assert get_failure(await put_application(farmer, **fields)) == (422, "invalid_request")


async def test_own_vet_profile_is_missing_before_applying(farmer, vet):
    assert get_failure(await farmer.get("/vet-profile")) == (404, "not_found")


async def test_editing_the_clinic_keeps_the_verification(vet):
    assert (await put_application(vet, clinic="New clinic")).json()["status"] == "verified"


async def test_changing_the_licence_requires_a_new_verification(vet, farmer):
    response = await put_application(vet, licenceNumber="OTHER-1")

    assert response.json()["status"] == "pending"
    assert await list_vet_ids(farmer) == []


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(1, True), (2, False)])
async def test_emergency_availability_lasts_until_the_chosen_time(
    vet, farmer, clock, elapsed_hours, expected
):
    await put_emergency(vet, timedelta(hours=2))

    clock.advance(hours=elapsed_hours)

    assert (await read_json(farmer, f"/vets/{vet.profile_id}"))["emergencyAvailable"] is expected


async def test_emergency_availability_can_be_switched_off_early(vet, farmer):
    await put_emergency(vet, timedelta(hours=2))

    await put_emergency(vet, None)

    assert (await read_json(farmer, f"/vets/{vet.profile_id}"))["emergencyAvailable"] is False


@pytest.mark.parametrize("duration", [timedelta(minutes=-1), timedelta(hours=49)])
async def test_emergency_availability_refuses_an_end_out_of_range(vet, duration):
    assert get_failure(await put_emergency(vet, duration)) == (422, "invalid_request")


async def test_emergency_availability_requires_verification(farmer):
    await put_application(farmer)

    assert get_failure(await put_emergency(farmer, timedelta(hours=2))) == (403, "vet_not_verified")
