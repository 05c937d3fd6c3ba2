import asyncio

import pytest

from tests.support.responses import get_failure, list_notification_kinds, read_json
from tests.support.vets import (
    build_period,
    create_booking,
    create_confirmed_booking,
    list_slots,
    post_booking,
    put_schedule,
)

STATUS_CHANGED = (409, "booking_status_changed")
FORBIDDEN = (403, "forbidden")


@pytest.fixture
def post_steps(farmer, vet):
    """Creates a booking, posts each `<party> <action>` step, and returns the last response."""

    async def post_steps(steps):
        path = await create_booking(farmer, vet)
        for step in steps:
            party, action = step.split()
            response = await {"farmer": farmer, "vet": vet}[party].post(f"{path}/{action}")
        return response

    return post_steps


async def read_outcome(client, path):
    booking = await read_json(client, path)
    return booking["status"], booking["cancellationCause"]


@pytest.mark.parametrize(
    ("steps", "expected_status"),
    [
        (["vet confirm"], "confirmed"),
        (["vet decline"], "declined"),
        (["farmer cancel"], "cancelled"),
        (["vet confirm", "farmer cancel"], "cancelled"),
        (["vet confirm", "vet cancel"], "cancelled"),
        (["vet confirm", "vet complete"], "completed"),
    ],
)
async def test_allowed_transition_sets_the_status(post_steps, steps, expected_status):
    assert (await post_steps(steps)).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("steps", "expected_failure"),
    [
        (["farmer confirm"], FORBIDDEN),
        (["farmer decline"], FORBIDDEN),
        (["vet confirm", "farmer complete"], FORBIDDEN),
        (["vet complete"], STATUS_CHANGED),
        (["vet confirm", "vet decline"], STATUS_CHANGED),
        (["farmer cancel", "vet confirm"], STATUS_CHANGED),
        (["vet decline", "vet confirm"], STATUS_CHANGED),
        (["vet confirm", "vet complete", "farmer cancel"], STATUS_CHANGED),
    ],
)
async def test_other_transition_is_refused(post_steps, steps, expected_failure):
    assert get_failure(await post_steps(steps)) == expected_failure


async def test_repeated_confirmation_succeeds_and_notifies_once(post_steps, farmer):
    response = await post_steps(["vet confirm", "vet confirm"])

    assert response.status_code == 200
    assert await list_notification_kinds(farmer) == ["vets.bookingConfirmed"]


@pytest.mark.parametrize("step", ["vet decline", "farmer cancel"])
async def test_decline_or_cancel_frees_the_slot(post_steps, other_farmer, step):
    slot_id = (await post_steps([step])).json()["slotId"]

    assert (await post_booking(other_farmer, {"id": slot_id})).status_code == 201


async def test_decline_gives_its_note_to_the_farmer(farmer, vet):
    path = await create_booking(farmer, vet)

    await vet.post(f"{path}/decline", json={"note": "Away that day"})

    assert (await read_json(farmer, path))["note"] == "Away that day"


async def test_decline_hides_the_farmers_phone(post_steps):
    assert (await post_steps(["vet decline"])).json()["farmerPhone"] is None


async def test_one_of_a_simultaneous_cancel_and_complete_succeeds(farmer, vet):
    path = await create_confirmed_booking(farmer, vet)

    responses = await asyncio.gather(farmer.post(f"{path}/cancel"), vet.post(f"{path}/complete"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_request_stays_open_within_24_hours(farmer, vet, clock, run_jobs):
    path = await create_booking(farmer, vet)

    clock.advance(hours=23, minutes=59)
    await run_jobs()

    assert await read_outcome(farmer, path) == ("requested", None)


async def test_unanswered_request_expires_and_frees_the_slot(farmer, vet, clock, run_jobs):
    path = await create_booking(farmer, vet)

    clock.advance(hours=24)
    await run_jobs()

    assert await read_outcome(farmer, path) == ("cancelled", "unanswered")
    assert (await list_slots(farmer, vet))[0]["taken"] is False


async def test_request_expires_when_its_slot_starts(farmer, vet, clock, run_jobs):
    await put_schedule(vet, build_period(1))
    path = await create_booking(farmer, vet)

    clock.advance(hours=1)
    await run_jobs()

    assert await read_outcome(farmer, path) == ("cancelled", "unanswered")


async def test_concurrent_jobs_notify_the_farmer_of_an_expiry_once(farmer, vet, clock, run_jobs):
    await create_booking(farmer, vet)

    clock.advance(hours=24)
    await asyncio.gather(run_jobs(), run_jobs())

    assert await list_notification_kinds(farmer) == ["vets.bookingExpired"]


async def test_expired_request_cannot_be_confirmed_before_the_job_runs(farmer, vet, clock):
    path = await create_booking(farmer, vet)

    clock.advance(hours=24)

    assert get_failure(await vet.post(f"{path}/confirm")) == STATUS_CHANGED


async def test_visit_can_be_completed_days_later(farmer, vet, clock, run_jobs):
    path = await create_confirmed_booking(farmer, vet)
    clock.advance(days=8)
    await run_jobs()

    assert (await vet.post(f"{path}/complete")).json()["status"] == "completed"


async def test_uncompleted_visit_expires_a_week_after_its_end(farmer, vet, clock, run_jobs):
    path = await create_confirmed_booking(farmer, vet)

    clock.advance(days=9)
    await run_jobs()

    assert await read_outcome(farmer, path) == ("cancelled", "not_completed")
