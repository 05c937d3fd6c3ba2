"""Bookings and consultations share an animal by the same rules."""

import pytest

from tests.support.factories import create_animal, create_photo, save_record
from tests.support.responses import get_failure, read_json
from tests.support.vets import (
    create_booking,
    create_consultation,
    create_vet,
    get_conversation_path,
    list_slots,
    post_booking,
    post_consultation,
    put_application,
)


@pytest.fixture(params=[create_booking, create_consultation], ids=["booking", "consultation"])
def create_subject(request):
    return request.param


@pytest.fixture
async def photo_id(farmer):
    return await create_photo(farmer)


@pytest.fixture
async def animal_id(farmer, photo_id):
    return await create_animal(farmer, tag="0042", notes="private text", photoId=photo_id)


@pytest.fixture
async def path(create_subject, farmer, vet, animal_id):
    return await create_subject(farmer, vet, animalId=animal_id)


async def close_subject(farmer, path):
    is_booking = path.startswith("/bookings")
    action_path = f"{path}/cancel" if is_booking else f"{get_conversation_path(path)}/close"
    (await farmer.post(action_path)).raise_for_status()


async def get_access_codes(client, path, photo_id):
    """Return the status codes of the animal's detail and of its photo."""
    responses = [await client.get(f"{path}/animal"), await client.get(f"/photos/{photo_id}")]
    return [response.status_code for response in responses]


async def test_vet_reads_the_attached_animal_and_its_history(farmer, vet, animal_id, path):
    record = {"type": "illness", "date": "2027-01-10", "diagnosis": "Cough"}
    await save_record(farmer, "healthRecord", animalId=animal_id, **record)

    detail = await read_json(vet, f"{path}/animal")

    assert detail["animal"]["tag"] == "0042"
    assert [record["diagnosis"] for record in detail["history"]["records"]] == ["Cough"]


async def test_vet_sees_the_photo_of_the_attached_animal(vet, path, photo_id):
    assert await get_access_codes(vet, path, photo_id) == [200, 200]


async def test_shared_animal_omits_the_private_notes(vet, path):
    assert "private text" not in (await vet.get(f"{path}/animal")).raise_for_status().text


async def test_nothing_is_shared_without_an_attached_animal(
    create_subject, farmer, vet, animal_id, photo_id
):
    path = await create_subject(farmer, vet)

    assert await get_access_codes(vet, path, photo_id) == [404, 404]


async def test_closing_ends_the_sharing(farmer, vet, path, photo_id):
    await close_subject(farmer, path)

    assert await get_access_codes(vet, path, photo_id) == [404, 404]
    assert (await read_json(vet, path))["animal"] is None


async def test_farmer_still_sees_the_animal_after_closing(farmer, animal_id, path):
    await close_subject(farmer, path)

    assert (await read_json(farmer, path))["animalId"] == animal_id


async def test_detaching_ends_the_sharing(farmer, vet, path, photo_id):
    await farmer.put(f"{path}/animal", json={"animalId": None})

    assert await get_access_codes(vet, path, photo_id) == [404, 404]


async def test_deleting_the_animal_ends_the_sharing(farmer, vet, animal_id, path, photo_id):
    await save_record(farmer, "animal", animal_id, isDeleted=True)

    assert await get_access_codes(vet, path, photo_id) == [404, 404]


async def test_losing_the_verification_ends_the_sharing(vet, path, photo_id):
    await put_application(vet, licenceNumber="OTHER-1")

    assert await get_access_codes(vet, path, photo_id) == [404, 404]


async def test_inactivity_ends_the_sharing(vet, path, photo_id, clock, run_jobs):
    clock.advance(days=14)
    await run_jobs()

    assert await get_access_codes(vet, path, photo_id) == [404, 404]


async def test_another_vet_sees_nothing(sign_in, context, path, photo_id):
    other_vet = await create_vet(sign_in, context, "other-vet")

    assert await get_access_codes(other_vet, path, photo_id) == [404, 404]


async def test_farmer_can_attach_an_animal_later(create_subject, farmer, vet, animal_id, photo_id):
    path = await create_subject(farmer, vet)

    await farmer.put(f"{path}/animal", json={"animalId": animal_id})

    assert await get_access_codes(vet, path, photo_id) == [200, 200]


async def test_vet_cannot_choose_the_shared_animal(vet, animal_id, path):
    response = await vet.put(f"{path}/animal", json={"animalId": animal_id})

    assert get_failure(response) == (403, "forbidden")


async def test_closed_subject_refuses_an_animal(farmer, animal_id, path):
    await close_subject(farmer, path)

    assert (await farmer.put(f"{path}/animal", json={"animalId": animal_id})).status_code == 409


async def test_another_owners_animal_cannot_be_attached_later(farmer, other_farmer, path):
    foreign_id = await create_animal(other_farmer)

    response = await farmer.put(f"{path}/animal", json={"animalId": foreign_id})

    assert get_failure(response) == (409, "animal_not_shareable")


async def test_booking_refuses_another_owners_animal(other_farmer, vet, animal_id):
    slot, *_ = await list_slots(other_farmer, vet)

    response = await post_booking(other_farmer, slot, animalId=animal_id)

    assert get_failure(response) == (409, "animal_not_shareable")


async def test_consultation_refuses_another_owners_animal(other_farmer, vet, animal_id):
    response = await post_consultation(other_farmer, vet, animalId=animal_id)

    assert get_failure(response) == (409, "animal_not_shareable")


async def test_every_route_refuses_another_user(app, other_farmer, path):
    collection = path.rsplit("/", 1)[0]
    operations = [
        (method, template.replace(f"{collection}/{{id}}", path))
        for template, methods in app.openapi()["paths"].items()
        if template.startswith(f"{collection}/{{id}}")
        for method in methods
    ]

    failures = {
        get_failure(
            await other_farmer.request(
                method, url, json={"animalId": None} if method == "put" else None
            )
        )
        for method, url in operations
    }

    assert failures == {(404, "not_found")}
