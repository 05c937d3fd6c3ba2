from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.account_lifecycle.journal import DeletionEvent, record_event
from yaylov.account_lifecycle.mail_templates import DELETION_REQUESTED
from yaylov.account_lifecycle.settlement import resume_listings, settle_open_business
from yaylov.accounts.models import Profile
from yaylov.accounts.service import revoke_access
from yaylov.core.dates import get_local_date
from yaylov.core.errors import UnauthorizedError
from yaylov.mail.service import queue_mail

# Backups are kept for another 14 days, so no copy is left 30 days after the request.
DELETION_GRACE_PERIOD = timedelta(days=14)


async def lock_own_profile(session: AsyncSession, profile_id: UUID) -> Profile:
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the profile.
    profile = await session.get(
        Profile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise UnauthorizedError("The account was erased.")
    return profile


async def request_deletion(
    session: AsyncSession, profile_id: UUID, journal_directory: Path, now: datetime
) -> Profile:
    """Repeating the request signs the account out again and keeps the due date."""
    profile = await lock_own_profile(session, profile_id)
    if profile.deletion_due_at is None:
        await schedule_deletion(session, profile, now, now)
        await record_event(journal_directory, profile_id, DeletionEvent.REQUESTED, now)
    else:
        await revoke_access(session, profile_id)
    return profile


async def cancel_deletion(
    session: AsyncSession, profile_id: UUID, journal_directory: Path, now: datetime
) -> Profile:
    profile = await lock_own_profile(session, profile_id)
    if profile.deletion_due_at is not None:
        await clear_deletion(session, profile)
        await record_event(journal_directory, profile_id, DeletionEvent.CANCELLED, now)
    return profile


async def schedule_deletion(
    session: AsyncSession, profile: Profile, requested_at: datetime, now: datetime
) -> None:
    profile.deletion_requested_at = requested_at
    profile.deletion_due_at = requested_at + DELETION_GRACE_PERIOD
    await settle_open_business(session, profile.id, now)
    due_date = f"{get_local_date(profile.deletion_due_at):%d.%m.%Y}"
    queue_mail(session, profile, DELETION_REQUESTED, now, due_date=due_date)
    await revoke_access(session, profile.id)


async def clear_deletion(session: AsyncSession, profile: Profile) -> None:
    """Restore the account and its listings. What the request settled stays settled."""
    profile.deletion_requested_at = None
    profile.deletion_due_at = None
    await resume_listings(session, profile)
