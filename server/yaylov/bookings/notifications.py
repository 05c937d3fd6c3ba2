from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.bookings.models import Booking
from yaylov.bookings.state_machine import BookingStatus, CancellationCause
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification


def create_kind(name: str) -> NotificationKind:
    return NotificationKind(f"vets.{name}", NotificationCategory.BOOKINGS, SubjectType.BOOKING)


BOOKING_EXPIRED = create_kind("bookingExpired")
KIND_BY_STATUS = {
    BookingStatus.REQUESTED: create_kind("bookingRequested"),
    BookingStatus.CONFIRMED: create_kind("bookingConfirmed"),
    BookingStatus.DECLINED: create_kind("bookingDeclined"),
    BookingStatus.CANCELLED: create_kind("bookingCancelled"),
    BookingStatus.COMPLETED: create_kind("bookingCompleted"),
}


async def notify_status(
    session: AsyncSession, booking: Booking, recipient_ids: Iterable[UUID], now: datetime
) -> None:
    """Tell each recipient the booking's current status and the name of the other party."""
    is_unanswered = booking.cancellation_cause == CancellationCause.UNANSWERED
    for recipient_id in recipient_ids:
        is_farmer = recipient_id == booking.farmer_id
        other = await session.get_one(Profile, booking.vet_id if is_farmer else booking.farmer_id)
        await create_notification(
            session,
            recipient_id,
            BOOKING_EXPIRED if is_unanswered and is_farmer else KIND_BY_STATUS[booking.status],
            subject_id=booking.id,
            parameters={"name": other.name or "", "startsAt": booking.start.isoformat()},
            actor_id=other.id,
            now=now,
        )
