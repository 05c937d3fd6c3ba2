from datetime import datetime, time, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.responses import get_failure, read_json
from tests.support.vets import (
    build_period,
    create_booking,
    create_vet,
    list_slots,
    post_booking,
    put_schedule,
)
from yaylov.bookings.models import Slot, WorkingPeriod
from yaylov.core.dates import TASHKENT


def format_starts(slots):
    starts = [datetime.fromisoformat(slot["start"]).astimezone(TASHKENT) for slot in slots]
    return [f"{start:%m-%d %H:%M}" for start in starts]


async def block_slots(vet, slots, *, is_blocked=True):
    body = {"slotIds": [slot["id"] for slot in slots], "isBlocked": is_blocked}
    return await vet.patch("/vet-profile/slots", json=body)


async def test_period_repeats_weekly_for_four_weeks_in_tashkent_time(vet, farmer):
    await put_schedule(vet, build_period(3, "09:00", "10:00"))

    starts = format_starts(await list_slots(farmer, vet))

    assert starts == ["01-13 09:00", "01-20 09:00", "01-27 09:00", "02-03 09:00"]


async def test_remainder_shorter_than_a_slot_is_left_out(vet, farmer):
    await put_schedule(vet, build_period(3, "09:00", "10:45", 45))

    starts = format_starts(await list_slots(farmer, vet))

    assert starts[:3] == ["01-13 09:00", "01-13 09:45", "01-20 09:00"]


async def test_started_slots_are_not_offered(vet, farmer):
    await put_schedule(vet, build_period(1))

    assert format_starts(await list_slots(farmer, vet))[0] == "01-11 11:00"


async def test_job_extends_the_slots_as_time_passes(vet, farmer, clock, run_jobs):
    clock.advance(days=7)

    await run_jobs()

    assert format_starts(await list_slots(farmer, vet))[-1] == "02-10 12:00"


async def test_schedule_refuses_overlapping_periods(vet):
    response = await put_schedule(vet, build_period(3), build_period(3, "12:00", "15:00"))

    assert get_failure(response) == (409, "slot_overlap")


async def test_schedule_accepts_adjacent_periods(vet):
    await put_schedule(vet, build_period(3), build_period(3, "13:00", "15:00"))

    assert len((await read_json(vet, "/vet-profile/schedule"))["periods"]) == 2


@pytest.mark.parametrize(
    "period",
    [
        build_period(8),
        build_period(1, "13:00", "09:00"),
        build_period(1, "09:00", "09:30", 60),
        build_period(1, slot_minutes=1),
        build_period(1, "09:00+05:00"),
    ],
)
async def test_schedule_refuses_an_invalid_period(vet, period):
    assert get_failure(await put_schedule(vet, period)) == (422, "invalid_request")


async def test_schedule_requires_a_vet_profile(farmer):
    assert get_failure(await put_schedule(farmer, build_period(1))) == (403, "forbidden")


async def test_database_refuses_overlapping_periods(context, vet):
    period = WorkingPeriod(
        vet_id=vet.profile_id, weekday=3, start_time=time(12), end_time=time(14), slot_minutes=60
    )

    with pytest.raises(IntegrityError, match="ex_working_period_overlap"):
        async with context.begin_session() as session:
            session.add(period)


async def test_database_refuses_overlapping_slots(context, vet):
    start = datetime(2027, 1, 13, 9, 30, tzinfo=TASHKENT)

    with pytest.raises(IntegrityError, match="ex_slot_overlap"):
        async with context.begin_session() as session:
            session.add(Slot(vet_id=vet.profile_id, start=start, end=start + timedelta(hours=1)))


async def test_saving_the_same_schedule_keeps_the_slot_ids(vet, farmer):
    slots = await list_slots(farmer, vet)

    await put_schedule(vet, build_period(3))

    assert await list_slots(farmer, vet) == slots


async def test_new_slots_avoid_a_booked_slot(vet, farmer):
    await create_booking(farmer, vet)

    await put_schedule(vet, build_period(3, "09:00", "11:00", 30))

    assert format_starts(await list_slots(farmer, vet))[0] == "01-13 10:00"


async def test_clearing_the_schedule_keeps_a_booking(vet, farmer):
    path = await create_booking(farmer, vet)

    await put_schedule(vet)

    assert (await read_json(farmer, path))["status"] == "requested"


async def test_cancelled_slot_outside_the_schedule_is_not_offered_again(vet, farmer):
    path = await create_booking(farmer, vet)
    await put_schedule(vet)

    await farmer.post(f"{path}/cancel")

    assert await list_slots(farmer, vet) == []


async def test_blocked_slot_cannot_be_booked(vet, farmer):
    slot, *_ = await list_slots(farmer, vet)
    await block_slots(vet, [slot])

    assert get_failure(await post_booking(farmer, slot)) == (409, "slot_unavailable")


async def test_unblocked_slot_is_offered_again(vet, farmer):
    slots = await list_slots(farmer, vet)
    await block_slots(vet, slots[:1])

    await block_slots(vet, slots[:1], is_blocked=False)

    assert await list_slots(farmer, vet) == slots


async def test_blocked_day_stays_blocked_when_the_slot_length_changes(vet, farmer):
    await block_slots(vet, (await list_slots(farmer, vet))[:4])

    await put_schedule(vet, build_period(3, slot_minutes=30))

    assert format_starts(await list_slots(farmer, vet))[0] == "01-20 09:00"


async def test_blocked_day_stays_blocked_when_its_period_is_deleted_and_restored(vet, farmer):
    await block_slots(vet, (await list_slots(farmer, vet))[:4])
    await put_schedule(vet)

    await put_schedule(vet, build_period(3))

    assert format_starts(await list_slots(farmer, vet))[0] == "01-20 09:00"


async def test_vet_cannot_block_another_vets_slot(sign_in, context, vet, farmer):
    other_vet = await create_vet(sign_in, context, "other-vet")

    response = await block_slots(other_vet, await list_slots(farmer, vet))

    assert get_failure(response) == (404, "not_found")
