from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.bookings.models import Booking
from yaylov.bookings.queries import has_party
from yaylov.bookings.service import cancel_open_bookings
from yaylov.chat.models import Conversation
from yaylov.chat.queries import build_participant_condition
from yaylov.consultations.service import close_open_consultations
from yaylov.core.errors import NotFoundError
from yaylov.mail.service import queue_mail
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification
from yaylov.vet_lifecycle.mail_templates import REVIEW_TEMPLATES
from yaylov.vets.errors import VetStatusChangedError
from yaylov.vets.models import Vet, VetStatus
from yaylov.vets.service import lock_vet

# A review decision -> the statuses in which it can be made.
REVIEW_SOURCES = {
    VetStatus.VERIFIED: {VetStatus.PENDING, VetStatus.REJECTED, VetStatus.REVOKED},
    VetStatus.REJECTED: {VetStatus.PENDING},
    VetStatus.REVOKED: {VetStatus.VERIFIED},
}

REVIEW_NOTIFICATIONS = {
    status: NotificationKind(
        f"vets.{status}", NotificationCategory.ACCOUNT, SubjectType.VET_PROFILE
    )
    for status in REVIEW_SOURCES
}


async def record_review(
    session: AsyncSession, vet_id: UUID, decision: VetStatus, reason: str | None, now: datetime
) -> Vet:
    vet = await lock_vet(session, vet_id)
    if vet is None:
        raise NotFoundError
    if vet.status not in REVIEW_SOURCES[decision]:
        raise VetStatusChangedError(f"A {vet.status} vet cannot become {decision}.")
    vet.status = decision
    vet.status_reason = reason
    vet.reviewed_at = now
    vet.emergency_until = None
    if decision != VetStatus.VERIFIED:
        await cancel_open_bookings(session, col(Booking.vet_id) == vet_id, now)
        await close_open_consultations(session, col(Conversation.recipient_id) == vet_id)
    await create_notification(
        session,
        vet_id,
        REVIEW_NOTIFICATIONS[decision],
        subject_id=vet_id,
        parameters={"reason": reason} if reason else {},
        now=now,
    )
    profile = await session.get_one(Profile, vet_id)
    queue_mail(session, profile, REVIEW_TEMPLATES[decision], now, reason=reason or "")
    return vet


async def verify_vet(
    session: AsyncSession, vet_id: UUID, *, submitted_at: datetime, now: datetime
) -> Vet:
    """`submitted_at` identifies the application that the admin read; a later one is refused."""
    vet = await lock_vet(session, vet_id)
    if vet is not None and vet.submitted_at != submitted_at:
        raise VetStatusChangedError("The application was edited after submittedAt.")
    return await record_review(session, vet_id, VetStatus.VERIFIED, None, now)


async def reject_vet(session: AsyncSession, vet_id: UUID, *, reason: str, now: datetime) -> Vet:
    return await record_review(session, vet_id, VetStatus.REJECTED, reason, now)


async def revoke_vet(session: AsyncSession, vet_id: UUID, *, reason: str, now: datetime) -> Vet:
    return await record_review(session, vet_id, VetStatus.REVOKED, reason, now)


async def settle_vet_care(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """End the open bookings and consultations of a closing account, as farmer and as vet."""
    vet = await lock_vet(session, profile_id)
    if vet is not None:
        vet.emergency_until = None
    await cancel_open_bookings(session, has_party(profile_id), now)
    await close_open_consultations(session, build_participant_condition(profile_id))
