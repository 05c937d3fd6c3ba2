import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from tests.support.responses import get_failure, list_notification_kinds, read_json
from tests.support.vets import create_booking, list_slots, post_booking, put_application
from yaylov.bookings.models import Booking
from yaylov.bookings.service import MAX_UNANSWERED_REQUESTS_PER_VET


@pytest.fixture
async def slot(farmer, vet):
    return (await list_slots(farmer, vet))[0]


async def list_booking_paths(client, **params):
    page = await read_json(client, "/bookings", **params)
    return [f"/bookings/{booking['id']}" for booking in page["items"]]


async def test_booking_starts_as_a_request_at_the_clinic(farmer, slot):
    booking = (await post_booking(farmer, slot)).json()

    assert (booking["status"], booking["place"]) == ("requested", "clinic")


async def test_booking_takes_the_slot(farmer, vet, slot):
    await post_booking(farmer, slot)

    assert (await list_slots(farmer, vet))[0]["taken"] is True


async def test_booking_notifies_the_vet(farmer, vet, slot):
    await post_booking(farmer, slot)

    assert "vets.bookingRequested" in await list_notification_kinds(vet)


async def test_exactly_one_of_20_simultaneous_requests_succeeds(sign_in, slot):
    farmers = [await sign_in(f"farmer-{index}") for index in range(20)]

    responses = await asyncio.gather(*(post_booking(farmer, slot) for farmer in farmers))

    outcomes = Counter((response.status_code, response.json()["reason"]) for response in responses)
    assert outcomes == {(201, "Cough"): 1, (409, "slot_taken"): 19}


async def test_database_refuses_a_second_booking_of_a_slot(context, farmer, slot):
    await post_booking(farmer, slot)
    async with context.begin_session() as session:
        values = (await session.exec(select(Booking))).one().model_dump()

    with pytest.raises(IntegrityError, match="uq_booking_held_slot_id"):
        async with context.begin_session() as session:
            session.add(Booking(**values | {"id": uuid4()}))


async def test_simultaneous_retries_create_one_booking(farmer, slot):
    booking_id = str(uuid4())

    responses = await asyncio.gather(*(post_booking(farmer, slot, id=booking_id) for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert len(await list_booking_paths(farmer)) == 1


async def test_another_users_booking_id_is_not_found(farmer, other_farmer, slot):
    booking_id = (await post_booking(farmer, slot)).json()["id"]

    assert get_failure(await post_booking(other_farmer, slot, id=booking_id)) == (404, "not_found")


async def test_farm_visit_keeps_its_address(farmer, vet):
    path = await create_booking(farmer, vet, place="farm", address="Toyloq")

    assert (await read_json(vet, path))["address"] == "Toyloq"


@pytest.mark.parametrize("fields", [{"place": "farm"}, {"reason": " "}, {"reason": "x" * 501}])
async def test_booking_refuses_invalid_fields(farmer, slot, fields):
    assert get_failure(await post_booking(farmer, slot, **fields)) == (422, "invalid_request")


async def test_started_slot_cannot_be_booked(farmer, slot, clock):
    clock.advance(days=2)

    assert get_failure(await post_booking(farmer, slot)) == (409, "slot_unavailable")


async def test_unverified_vet_takes_no_booking(farmer, vet, slot):
    await put_application(vet, licenceNumber="OTHER-1")

    assert get_failure(await post_booking(farmer, slot)) == (409, "vet_unavailable")


async def test_vet_cannot_book_their_own_slot(vet, slot):
    assert get_failure(await post_booking(vet, slot)) == (409, "own_vet_profile")


async def test_one_farmer_cannot_request_the_whole_schedule(farmer, vet):
    for _ in range(MAX_UNANSWERED_REQUESTS_PER_VET):
        await create_booking(farmer, vet)

    response = await post_booking(farmer, (await list_slots(farmer, vet))[-1])

    assert get_failure(response) == (409, "too_many_requests_to_vet")


async def test_list_omits_other_users_bookings(farmer, other_farmer, vet):
    await create_booking(farmer, vet)

    assert await list_booking_paths(other_farmer) == []


async def test_open_list_is_ordered_soonest_first_without_closed_bookings(farmer, vet):
    first, cancelled, last = [await create_booking(farmer, vet) for _ in range(3)]
    await farmer.post(f"{cancelled}/cancel")

    assert await list_booking_paths(farmer, isOpen=True) == [first, last]


async def test_list_filters_by_the_callers_side(farmer, vet):
    path = await create_booking(farmer, vet)

    assert await list_booking_paths(vet, party="vet") == [path]
    assert await list_booking_paths(vet, party="farmer") == []


async def test_both_parties_open_the_same_conversation(farmer, vet):
    path = await create_booking(farmer, vet)

    responses = [await client.post(f"{path}/conversation") for client in (vet, farmer)]

    assert len({response.raise_for_status().json()["id"] for response in responses}) == 1
