from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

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


async def request_deletion(session: AsyncSession, profile_id: UUID, now: datetime) -> Profile:
    """Repeating the request signs the account out again and keeps the due date."""
    profile = await lock_own_profile(session, profile_id)
    if profile.deletion_due_at is None:
        profile.deletion_requested_at = now
        profile.deletion_due_at = now + DELETION_GRACE_PERIOD
        await settle_open_business(session, profile_id, now)
        due_date = f"{get_local_date(profile.deletion_due_at):%d.%m.%Y}"
        queue_mail(session, profile, DELETION_REQUESTED, now, due_date=due_date)
    await revoke_access(session, profile_id)
    return profile


async def cancel_deletion(session: AsyncSession, profile_id: UUID) -> Profile:
    """Restore the account and its listings. What the request settled stays settled."""
    profile = await lock_own_profile(session, profile_id)
    profile.deletion_requested_at = None
    profile.deletion_due_at = None
    await resume_listings(session, profile)
    return profile
