from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.bookings.errors import (
    AnimalNotSharedError,
    BookingStatusChangedError,
    SlotTakenError,
    SlotUnavailableError,
)
from yaylov.bookings.models import Booking, Slot
from yaylov.bookings.notifications import notify_status
from yaylov.bookings.queries import get_booking_view, has_party
from yaylov.bookings.schemas import BookingCompletion, BookingCreate
from yaylov.bookings.slots import IS_TAKEN
from yaylov.bookings.state_machine import (
    OPEN_STATUSES,
    Actor,
    BookingStatus,
    CancellationCause,
    get_expiry_time,
    is_transition_allowed,
    list_actors,
)
from yaylov.chat.blocks import refuse_blocked_pair
from yaylov.chat.service import open_conversation, shorten_title
from yaylov.core.errors import ForbiddenError, NotFoundError
from yaylov.health.vet_entries import record_vet_entry
from yaylov.notifications.kinds import SubjectType
from yaylov.realtime.publisher import request_sync
from yaylov.sync.service import lock_owners
from yaylov.vets.errors import TooManyRequestsToVetError
from yaylov.vets.service import lock_vet, require_available_vet, require_verified_vet
from yaylov.vets.sharing import require_own_animal

# Keeps one account from holding a vet's whole schedule.
MAX_UNANSWERED_REQUESTS_PER_VET = 10


async def require_bookable_slot(session: AsyncSession, slot_id: UUID, now: datetime) -> Slot:
    row = (await session.exec(select(Slot, IS_TAKEN).where(Slot.id == slot_id))).first()
    if row is None:
        raise SlotUnavailableError
    slot, is_taken = row
    if is_taken:
        raise SlotTakenError
    if slot.is_blocked or slot.start <= now:
        raise SlotUnavailableError
    return slot


async def require_request_quota(session: AsyncSession, farmer_id: UUID, vet_id: UUID) -> None:
    statement = select(sa.func.count()).where(
        Booking.farmer_id == farmer_id,
        Booking.vet_id == vet_id,
        Booking.status == BookingStatus.REQUESTED,
    )
    if (await session.exec(statement)).one() >= MAX_UNANSWERED_REQUESTS_PER_VET:
        raise TooManyRequestsToVetError


async def create_booking(
    session: AsyncSession, farmer_id: UUID, request: BookingCreate, now: datetime
) -> None:
    """Request a slot. Repeating the request's id has no further effect."""
    vet_id = (await session.exec(select(Slot.vet_id).where(Slot.id == request.slot_id))).first()
    if vet_id is not None:
        await lock_vet(session, vet_id)
    existing = await session.get(Booking, request.id)
    if existing is not None:
        if existing.farmer_id != farmer_id:
            raise NotFoundError
        return

    slot = await require_bookable_slot(session, request.slot_id, now)
    await require_available_vet(session, slot.vet_id, farmer_id, now)
    await refuse_blocked_pair(session, farmer_id, slot.vet_id)
    await require_own_animal(session, request.animal_id, farmer_id)
    await require_request_quota(session, farmer_id, slot.vet_id)
    status = BookingStatus.REQUESTED
    booking = Booking(
        **request.model_dump(by_alias=False),
        start=slot.start,
        end=slot.end,
        vet_id=slot.vet_id,
        farmer_id=farmer_id,
        status=status,
        expires_at=get_expiry_time(status, start=slot.start, end=slot.end, now=now),
        created_at=now,
    )
    session.add(booking)
    await notify_status(session, booking, [booking.vet_id], now)


async def lock_booking(session: AsyncSession, booking_id: UUID, profile_id: UUID) -> Booking:
    statement = select(Booking).where(Booking.id == booking_id, has_party(profile_id))
    booking = (await session.exec(statement.with_for_update())).first()
    if booking is None:
        raise NotFoundError
    return booking


def get_actor(booking: Booking, profile_id: UUID) -> Actor:
    return Actor.VET if profile_id == booking.vet_id else Actor.FARMER


def is_repeated_transition(booking: Booking, target: BookingStatus, actor: Actor) -> bool:
    """Return whether the booking is already in `target`; raise if `actor` may never set it."""
    if actor not in list_actors(target):
        raise ForbiddenError(f"The {actor} cannot set a booking's status to {target}.")
    return booking.status == target


async def apply_transition(
    session: AsyncSession,
    booking: Booking,
    target: BookingStatus,
    actor: Actor,
    now: datetime,
    *,
    cancellation_cause: CancellationCause | None = None,
    note: str | None = None,
) -> None:
    """The only writer of `status` after creation. `booking` must be locked."""
    has_expired = actor != Actor.SYSTEM and not booking.is_open(now)
    if has_expired or not is_transition_allowed(booking.status, target, actor):
        raise BookingStatusChangedError
    booking.status = target
    booking.expires_at = get_expiry_time(target, start=booking.start, end=booking.end, now=now)
    booking.cancellation_cause = cancellation_cause
    booking.note = note
    party_ids = {Actor.FARMER: booking.farmer_id, Actor.VET: booking.vet_id}
    recipient_ids = [party_id for party, party_id in party_ids.items() if party != actor]
    await notify_status(session, booking, recipient_ids, now)


async def change_status(
    session: AsyncSession,
    booking_id: UUID,
    profile_id: UUID,
    target: BookingStatus,
    now: datetime,
    note: str | None = None,
) -> None:
    """Confirm, decline or cancel on behalf of a party."""
    booking = await lock_booking(session, booking_id, profile_id)
    actor = get_actor(booking, profile_id)
    if is_repeated_transition(booking, target, actor):
        return
    if target == BookingStatus.CONFIRMED:
        await require_verified_vet(session, profile_id)
    cause = CancellationCause(actor.value) if target == BookingStatus.CANCELLED else None
    await apply_transition(
        session, booking, target, actor, now, cancellation_cause=cause, note=note
    )


async def complete_booking(
    session: AsyncSession,
    booking_id: UUID,
    profile: Profile,
    completion: BookingCompletion,
    now: datetime,
) -> None:
    """Complete the visit and write the vet's entries into the shared animal's history."""
    # Every transaction takes an owner's sync lock before its other row locks.
    statement = select(Booking.farmer_id).where(Booking.id == booking_id, has_party(profile.id))
    await lock_owners(session, *await session.exec(statement))
    booking = await lock_booking(session, booking_id, profile.id)
    actor = get_actor(booking, profile.id)
    entry_ids = [entry.id for entry in completion.entries]
    if is_repeated_transition(booking, BookingStatus.COMPLETED, actor):
        if not set(entry_ids) <= set(booking.entry_ids):
            raise BookingStatusChangedError("The booking was completed without these entries.")
        return

    # Read before the transition, which ends the sharing.
    animal = (await get_booking_view(session, booking_id, profile.id, now)).animal
    await apply_transition(session, booking, BookingStatus.COMPLETED, actor, now)
    if not completion.entries:
        return
    await require_verified_vet(session, profile.id)
    if animal is None or animal.id != completion.animal_id:
        raise AnimalNotSharedError
    for entry in completion.entries:
        await record_vet_entry(
            session, animal, entry, vet_id=profile.id, vet_name=profile.name, now=now
        )
    booking.entry_ids = entry_ids
    await request_sync(session, booking.farmer_id)


async def set_shared_animal(
    session: AsyncSession, booking_id: UUID, profile_id: UUID, animal_id: UUID | None, now: datetime
) -> None:
    booking = await lock_booking(session, booking_id, profile_id)
    if booking.farmer_id != profile_id:
        raise ForbiddenError("Only the farmer chooses the shared animal.")
    if not booking.is_open(now):
        raise BookingStatusChangedError
    await require_own_animal(session, animal_id, profile_id)
    booking.animal_id = animal_id


async def open_booking_conversation(
    session: AsyncSession, booking_id: UUID, profile_id: UUID, now: datetime
) -> UUID:
    booking = await lock_booking(session, booking_id, profile_id)
    conversation = await open_conversation(
        session,
        initiator_id=booking.farmer_id,
        recipient_id=booking.vet_id,
        subject_type=SubjectType.BOOKING,
        subject_id=booking.id,
        subject_title=shorten_title(booking.reason),
        now=now,
    )
    return conversation.id


async def cancel_open_bookings(
    session: AsyncSession, condition: sa.ColumnElement[bool], now: datetime
) -> None:
    """Cancel the open bookings that match `condition`, because a party's account is closed."""
    statement = (
        select(Booking)
        .where(condition, col(Booking.status).in_(OPEN_STATUSES))
        .order_by(col(Booking.id))
        .with_for_update()
    )
    for booking in await session.exec(statement):
        await cancel_by_system(session, booking, CancellationCause.ACCOUNT_UNAVAILABLE, now)


async def cancel_by_system(
    session: AsyncSession, booking: Booking, cause: CancellationCause, now: datetime
) -> None:
    await apply_transition(
        session, booking, BookingStatus.CANCELLED, Actor.SYSTEM, now, cancellation_cause=cause
    )
