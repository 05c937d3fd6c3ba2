"""Applies the deletion journal to a database that was restored from an older backup."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.account_lifecycle.erasure import erase_account
from yaylov.account_lifecycle.journal import DeletionEvent, JournalEntry, read_entries
from yaylov.account_lifecycle.service import (
    DELETION_GRACE_PERIOD,
    clear_deletion,
    schedule_deletion,
)
from yaylov.accounts.models import Profile, RetiredProfileId
from yaylov.accounts.profile_ids import hash_profile_id
from yaylov.core.settings import StorageSettings


async def replay_journal(session: AsyncSession, settings: StorageSettings, now: datetime) -> None:
    profile_ids = await session.exec(select(Profile.id))
    ids_by_hash = {hash_profile_id(profile_id): profile_id for profile_id in profile_ids}
    for id_hash, entry in read_entries(settings.deletion_journal_directory).items():
        if id_hash in ids_by_hash:
            profile = await session.get_one(Profile, ids_by_hash[id_hash])
            await replay_entry(session, settings, profile, entry, now)
        elif entry.event is DeletionEvent.ERASED:
            # The account may be newer than the backup; its phones must not upload it again.
            await session.merge(RetiredProfileId(id_hash=id_hash))


async def replay_entry(
    session: AsyncSession,
    settings: StorageSettings,
    profile: Profile,
    entry: JournalEntry,
    now: datetime,
) -> None:
    is_newer = entry.occurred_at > (profile.deletion_requested_at or profile.created_at)
    if entry.event is DeletionEvent.ERASED:
        await erase_account(session, settings, profile, now)
    elif entry.event is DeletionEvent.CANCELLED and is_newer:
        await clear_deletion(session, profile)
    elif entry.event is DeletionEvent.REQUESTED and is_newer:
        # An overdue request with no erasure may never have committed, so its owner gets a new
        # grace period in which to cancel it.
        is_overdue = entry.occurred_at + DELETION_GRACE_PERIOD <= now
        await schedule_deletion(session, profile, now if is_overdue else entry.occurred_at, now)
