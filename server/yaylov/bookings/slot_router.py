from uuid import UUID

from fastapi import APIRouter

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.bookings import slots
from yaylov.bookings.schemas import SlotBlocking, SlotPage, WeeklySchedule
from yaylov.core.dependencies import NowDep, SessionDep
from yaylov.vets.directory import get_listed_vet
from yaylov.vets.service import lock_own_vet

router = APIRouter(tags=["slots"])


@router.get("/vets/{id}/slots")
async def list_vet_slots(id: UUID, session: SessionDep, now: NowDep) -> SlotPage:
    """The unblocked slots of the next four weeks, free and taken."""
    await get_listed_vet(session, id, now)
    items = [slot for slot in await slots.list_slots(session, id, now) if not slot.is_blocked]
    return SlotPage(items=items, next_cursor=None)


@router.get("/vet-profile/schedule")
async def get_own_schedule(profile: CurrentProfile, session: SessionDep) -> WeeklySchedule:
    return WeeklySchedule.model_validate({"periods": await slots.list_periods(session, profile.id)})


@router.put("/vet-profile/schedule")
async def save_own_schedule(
    body: WeeklySchedule, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> WeeklySchedule:
    """Replaces the weekly schedule. Booked slots are kept."""
    await lock_own_vet(session, profile.id)
    await slots.replace_schedule(session, profile.id, body.periods, now)
    return await get_own_schedule(profile, session)


@router.get("/vet-profile/slots")
async def list_own_slots(profile: CurrentProfile, session: SessionDep, now: NowDep) -> SlotPage:
    return SlotPage(items=await slots.list_slots(session, profile.id, now), next_cursor=None)


@router.patch("/vet-profile/slots", status_code=204)
async def block_own_slots(body: SlotBlocking, profile: CurrentProfile, session: SessionDep) -> None:
    """Blocks or unblocks slots. Blocking does not cancel a slot's booking."""
    await lock_own_vet(session, profile.id)
    await slots.set_slots_blocked(session, profile.id, body)
