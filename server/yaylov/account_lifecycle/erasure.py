"""Removes an account for good. Most of its rows go with the profile, by foreign key."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.account_lifecycle.journal import DeletionEvent, record_event
from yaylov.account_lifecycle.mail_templates import DELETION_COMPLETED
from yaylov.account_lifecycle.settlement import settle_open_business
from yaylov.accounts.models import Profile
from yaylov.accounts.profile_ids import retire_profile_id
from yaylov.auction.takedown import anonymize_auctions
from yaylov.core.context import AppContext
from yaylov.core.settings import StorageSettings
from yaylov.health.entities import HEALTH_RECORD, VACCINATION
from yaylov.mail.service import build_mail
from yaylov.market.administration import erase_market_data
from yaylov.photos.service import delete_owner_photos
from yaylov.sync.service import ServerWrite, lock_owners, write_records

# Keeps a record marked as confirmed by a vet, without identifying the vet.
ERASED_VET_SIGNATURE = {"vet_name": None, "confirmed_by_vet_id": UUID(int=0)}

logger = structlog.get_logger()


async def erase_due_accounts(session: AsyncSession, context: AppContext) -> None:
    """Each account has its own transaction, so one failure does not delay the others."""
    now = context.services.clock.now()
    is_due = col(Profile.deletion_due_at) <= now
    for profile_id in (await session.exec(select(Profile.id).where(is_due))).all():
        claim = select(Profile).where(Profile.id == profile_id, is_due)
        try:
            async with context.begin_session() as account_session:
                profiles = await account_session.exec(claim.with_for_update(skip_locked=True))
                if profile := profiles.first():
                    queue_completion_mail(account_session, profile, now)
                    await erase_account(account_session, context.settings, profile, now)
        except Exception:
            logger.exception("erasure_failed", profile_id=str(profile_id))


def queue_completion_mail(session: AsyncSession, profile: Profile, now: datetime) -> None:
    if mail := build_mail(profile, DELETION_COMPLETED, now):
        mail.profile_id = None
        session.add(mail)


async def erase_account(
    session: AsyncSession, settings: StorageSettings, profile: Profile, now: datetime
) -> None:
    await anonymize_vet_entries(session, profile.id, now)
    # A request that overlapped the deletion request may have opened something new.
    await settle_open_business(session, profile.id, now)
    await erase_market_data(session, profile.id, now)
    await anonymize_auctions(session, profile.id, now)
    retire_profile_id(session, profile.id)
    await record_event(settings.deletion_journal_directory, profile.id, DeletionEvent.ERASED, now)
    await delete_owner_photos(session, settings.photo_directory, profile.id)
    await session.delete(profile)


async def anonymize_vet_entries(session: AsyncSession, vet_id: UUID, now: datetime) -> None:
    """Remove the vet's name and id from the records that they wrote for other users' animals."""
    writes = []
    for entity in (HEALTH_RECORD, VACCINATION):
        columns = entity.table.c
        rows = await session.exec(
            select(columns.owner_id, columns.id).where(columns.confirmed_by_vet_id == vet_id)
        )
        writes += [ServerWrite(entity, owner_id, id, ERASED_VET_SIGNATURE) for owner_id, id in rows]
    await lock_owners(session, vet_id, *{write.owner_id for write in writes})
    await write_records(session, writes, now)
