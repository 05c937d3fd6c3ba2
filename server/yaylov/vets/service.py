from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile, Role
from yaylov.core.errors import ForbiddenError, InvalidRequestError
from yaylov.vets.directory import find_listed_vet
from yaylov.vets.errors import OwnVetProfileError, VetNotVerifiedError, VetUnavailableError
from yaylov.vets.models import Vet, VetStatus
from yaylov.vets.schemas import VetApplication

MAX_EMERGENCY_DURATION = timedelta(hours=48)


async def lock_vet(session: AsyncSession, vet_id: UUID) -> Vet | None:
    """Lock the row FOR NO KEY UPDATE, which does not block foreign key checks."""
    return await session.get(
        Vet, vet_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_own_vet(session: AsyncSession, profile_id: UUID) -> Vet:
    vet = await lock_vet(session, profile_id)
    if vet is None:
        raise ForbiddenError("This operation requires a vet profile.")
    return vet


async def require_verified_vet(session: AsyncSession, vet_id: UUID) -> None:
    vet = await session.get(Vet, vet_id)
    if vet is None or vet.status != VetStatus.VERIFIED:
        raise VetNotVerifiedError


async def require_available_vet(
    session: AsyncSession, vet_id: UUID, farmer_id: UUID, now: datetime
) -> None:
    """Check that `farmer_id` may start a booking or consultation. Call it under `lock_vet`."""
    if vet_id == farmer_id:
        raise OwnVetProfileError
    if await find_listed_vet(session, vet_id, now) is None:
        raise VetUnavailableError


async def save_application(
    session: AsyncSession, profile: Profile, application: VetApplication, now: datetime
) -> Vet:
    """Create or edit the caller's vet profile. It stays verified only with the same licence."""
    if not profile.is_complete:
        raise InvalidRequestError("The profile needs a name, phone and region first.")
    # The profile's lock serialises two first submissions, which have no vet row to lock.
    await session.refresh(profile, with_for_update={"key_share": True})
    profile.role = Role.VET
    fields = application.model_dump(by_alias=False)
    vet = await lock_vet(session, profile.id)
    if vet is None:
        vet = Vet(profile_id=profile.id, submitted_at=now, **fields)
        session.add(vet)
        return vet

    if vet.status != VetStatus.VERIFIED or vet.licence_number != application.licence_number:
        vet.status = VetStatus.PENDING
        vet.status_reason = None
        vet.emergency_until = None
        vet.submitted_at = now
    vet.sqlmodel_update(fields)
    return vet


async def set_emergency_availability(
    session: AsyncSession, vet_id: UUID, until: datetime | None, now: datetime
) -> Vet:
    vet = await lock_own_vet(session, vet_id)
    await require_verified_vet(session, vet_id)
    if until is not None and not now < until <= now + MAX_EMERGENCY_DURATION:
        raise InvalidRequestError(f"until must be in the future, within {MAX_EMERGENCY_DURATION}.")
    vet.emergency_until = until
    return vet
