from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.bookings.models import Booking, SlotHorizon
from yaylov.bookings.service import cancel_by_system
from yaylov.bookings.slots import generate_slots
from yaylov.bookings.state_machine import BookingStatus, CancellationCause
from yaylov.core.context import AppContext
from yaylov.core.jobs import Job
from yaylov.vets.models import Vet

EXPIRY_BATCH_SIZE = 200
# A batch holds its vets' locks until it commits, which delays their new bookings.
GENERATION_BATCH_SIZE = 20
GENERATION_INTERVAL = timedelta(days=1)


async def expire_bookings(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    statement = (
        select(Booking)
        .where(col(Booking.expires_at) <= now)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for booking in await session.exec(statement):
        is_request = booking.status == BookingStatus.REQUESTED
        cause = CancellationCause.UNANSWERED if is_request else CancellationCause.NOT_COMPLETED
        await cancel_by_system(session, booking, cause, now)


async def extend_slot_horizons(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    statement = (
        select(Vet.profile_id)
        .join(SlotHorizon)
        .where(SlotHorizon.generated_at <= now - GENERATION_INTERVAL)
        .order_by(col(SlotHorizon.generated_at))
        .limit(GENERATION_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for vet_id in await session.exec(statement):
        await generate_slots(session, vet_id, now)


JOBS = (
    Job(expire_bookings, timedelta(seconds=30)),
    Job(extend_slot_horizons, timedelta(minutes=1)),
)
