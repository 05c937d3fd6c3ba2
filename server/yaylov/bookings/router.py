from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.bookings import queries, service
from yaylov.bookings.schemas import (
    BookingClosure,
    BookingCompletion,
    BookingConversation,
    BookingCreate,
    BookingPage,
    BookingResponse,
)
from yaylov.bookings.state_machine import BookingStatus
from yaylov.core.dependencies import NowDep, SessionDep
from yaylov.core.pagination import PageParamsDep
from yaylov.vets.schemas import AnimalSharing, Party, SharedAnimalDetail
from yaylov.vets.sharing import describe_shared_animal

router = APIRouter(prefix="/bookings", tags=["bookings"])


@router.get("")
async def list_bookings(
    profile: CurrentProfile,
    session: SessionDep,
    params: PageParamsDep,
    now: NowDep,
    party: Party | None = None,
    is_open: Annotated[bool | None, Query(alias="isOpen")] = None,
) -> BookingPage:
    """The caller's bookings; `party` keeps those in which the caller is that side."""
    return await queries.list_bookings(
        session, profile.id, params, party=party, is_open=is_open, now=now
    )


@router.get("/{id}")
async def get_booking(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> BookingResponse:
    view = await queries.get_booking_view(session, id, profile.id, now)
    [response] = await queries.describe_views(session, [view])
    return response


@router.post("", status_code=201)
async def create_booking(
    body: BookingCreate, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> BookingResponse:
    await service.create_booking(session, profile.id, body, now)
    return await get_booking(body.id, profile, session, now)


@router.post("/{id}/confirm")
async def confirm_booking(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> BookingResponse:
    await service.change_status(session, id, profile.id, BookingStatus.CONFIRMED, now)
    return await get_booking(id, profile, session, now)


@router.post("/{id}/decline")
async def decline_booking(
    id: UUID,
    profile: CurrentProfile,
    session: SessionDep,
    now: NowDep,
    body: BookingClosure | None = None,
) -> BookingResponse:
    note = body.note if body else None
    await service.change_status(session, id, profile.id, BookingStatus.DECLINED, now, note)
    return await get_booking(id, profile, session, now)


@router.post("/{id}/cancel")
async def cancel_booking(
    id: UUID,
    profile: CurrentProfile,
    session: SessionDep,
    now: NowDep,
    body: BookingClosure | None = None,
) -> BookingResponse:
    note = body.note if body else None
    await service.change_status(session, id, profile.id, BookingStatus.CANCELLED, now, note)
    return await get_booking(id, profile, session, now)


@router.post("/{id}/complete")
async def complete_booking(
    id: UUID,
    profile: CurrentProfile,
    session: SessionDep,
    now: NowDep,
    body: BookingCompletion | None = None,
) -> BookingResponse:
    await service.complete_booking(session, id, profile, body or BookingCompletion(), now)
    return await get_booking(id, profile, session, now)


@router.get("/{id}/animal")
async def get_booking_animal(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> SharedAnimalDetail:
    view = await queries.get_booking_view(session, id, profile.id, now)
    return await describe_shared_animal(session, view.animal, now)


@router.put("/{id}/animal")
async def set_booking_animal(
    id: UUID, body: AnimalSharing, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> BookingResponse:
    await service.set_shared_animal(session, id, profile.id, body.animal_id, now)
    return await get_booking(id, profile, session, now)


@router.post("/{id}/conversation")
async def open_booking_conversation(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> BookingConversation:
    return BookingConversation(
        id=await service.open_booking_conversation(session, id, profile.id, now)
    )
