"""Generates slots from a vet's weekly schedule. Every write needs the vet's row lock."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, timedelta
from itertools import pairwise
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.bookings.errors import SlotOverlapError
from yaylov.bookings.models import Booking, Slot, SlotHorizon, WorkingPeriod
from yaylov.bookings.schemas import SlotBlocking, SlotResponse, WeeklyPeriod
from yaylov.bookings.state_machine import SLOT_HOLDING_STATUSES
from yaylov.core.dates import TASHKENT, get_local_date
from yaylov.core.errors import NotFoundError

HORIZON_DAY_COUNT = 28

TimeRange = tuple[datetime, datetime]

IS_TAKEN = sa.exists().where(
    col(Booking.slot_id) == Slot.id, col(Booking.status).in_(SLOT_HOLDING_STATUSES)
)


def has_overlap(periods: Iterable[WeeklyPeriod]) -> bool:
    ordered = sorted(periods, key=lambda period: (period.weekday, period.start_time))
    return any(
        earlier.weekday == later.weekday and earlier.end_time > later.start_time
        for earlier, later in pairwise(ordered)
    )


def divide_period(period: WorkingPeriod, day: date) -> Iterator[TimeRange]:
    """Yield the period's slots on `day`. A remainder shorter than a slot is left out."""
    duration = timedelta(minutes=period.slot_minutes)
    start = datetime.combine(day, period.start_time, TASHKENT)
    while start + duration <= datetime.combine(day, period.end_time, TASHKENT):
        yield start, start + duration
        start += duration


def list_scheduled_ranges(periods: list[WorkingPeriod], now: datetime) -> set[TimeRange]:
    days = [get_local_date(now) + timedelta(days=offset) for offset in range(HORIZON_DAY_COUNT)]
    return {
        (start, end)
        for day in days
        for period in periods
        if period.weekday == day.isoweekday()
        for start, end in divide_period(period, day)
        if start > now
    }


def is_obsolete(slot: SlotResponse, scheduled_ranges: set[TimeRange]) -> bool:
    """A blocked slot stays until other slots replace it, so restoring a period keeps time off."""
    if (slot.start, slot.end) in scheduled_ranges:
        return False
    is_replaced = any(slot.start < end and start < slot.end for start, end in scheduled_ranges)
    return is_replaced or not slot.is_blocked


async def list_periods(session: AsyncSession, vet_id: UUID) -> list[WorkingPeriod]:
    statement = (
        select(WorkingPeriod)
        .where(WorkingPeriod.vet_id == vet_id)
        .order_by(col(WorkingPeriod.weekday), col(WorkingPeriod.start_time))
    )
    return list(await session.exec(statement))


async def list_slots(session: AsyncSession, vet_id: UUID, now: datetime) -> list[SlotResponse]:
    """Return the slots that have not started, in time order."""
    statement = (
        select(Slot, IS_TAKEN)
        .where(Slot.vet_id == vet_id, Slot.start > now)
        .order_by(col(Slot.start))
        .execution_options(populate_existing=True)
    )
    rows = await session.exec(statement)
    return [SlotResponse(**slot.model_dump(), taken=is_taken) for slot, is_taken in rows]


async def generate_slots(session: AsyncSession, vet_id: UUID, now: datetime) -> None:
    """Make the slots match the schedule. A slot whose time is unchanged keeps its id and state."""
    scheduled_ranges = list_scheduled_ranges(await list_periods(session, vet_id), now)
    slots = await list_slots(session, vet_id, now)
    is_unscheduled = col(Slot.id).in_(
        [slot.id for slot in slots if is_obsolete(slot, scheduled_ranges)]
    )
    await session.exec(delete(Slot).where(col(Slot.vet_id) == vet_id, col(Slot.end) <= now))
    await session.exec(delete(Slot).where(is_unscheduled, ~IS_TAKEN))
    # A booked slot outlives its period, but must not be offered again after a cancellation.
    await session.exec(update(Slot).where(is_unscheduled).values(is_blocked=True))

    blocked_slots = [slot for slot in slots if slot.is_blocked and not slot.taken]
    new_slots = [
        {
            "id": uuid4(),
            "vet_id": vet_id,
            "start": start,
            "end": end,
            # Time off stays blocked when the slot length changes.
            "is_blocked": any(slot.start < end and start < slot.end for slot in blocked_slots),
        }
        for start, end in scheduled_ranges - {(slot.start, slot.end) for slot in slots}
    ]
    if new_slots:
        # The exclusion constraint skips a new slot that overlaps a booked one.
        await session.exec(insert(Slot).on_conflict_do_nothing(), params=new_slots)
    await session.merge(SlotHorizon(vet_id=vet_id, generated_at=now))


async def replace_schedule(
    session: AsyncSession, vet_id: UUID, periods: list[WeeklyPeriod], now: datetime
) -> None:
    if has_overlap(periods):
        raise SlotOverlapError
    await session.exec(delete(WorkingPeriod).where(col(WorkingPeriod.vet_id) == vet_id))
    session.add_all(
        WorkingPeriod(vet_id=vet_id, **period.model_dump(by_alias=False)) for period in periods
    )
    await generate_slots(session, vet_id, now)


async def set_slots_blocked(session: AsyncSession, vet_id: UUID, blocking: SlotBlocking) -> None:
    result = await session.exec(
        update(Slot)
        .where(col(Slot.vet_id) == vet_id, col(Slot.id).in_(blocking.slot_ids))
        .values(is_blocked=blocking.is_blocked)
    )
    if result.rowcount != len(set(blocking.slot_ids)):
        raise NotFoundError("slotIds must name existing slots of the caller.")
