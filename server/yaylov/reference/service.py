"""Reads and changes what phones see.

Writers hold one lock until they commit, and each takes a `published_at` later than every stored
one. Commit order therefore equals `published_at` order, and `since=nextSince` misses nothing.
"""

from datetime import UTC, datetime, timedelta
from typing import Any
from zlib import crc32

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.reference.dose_check import find_dose_mismatches
from yaylov.reference.errors import DoseMismatchError
from yaylov.reference.models import ReferenceItem, ReferenceKind, ReferenceStatus
from yaylov.reference.schemas import MedicationContent, ReferenceChanges, ReferenceContent

WRITE_LOCK_KEY = crc32(b"reference_item")
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)
CURSOR_STEP = timedelta(milliseconds=1)


async def get_changes(session: AsyncSession, since: datetime | None) -> ReferenceChanges:
    cursor = since or INITIAL_CURSOR
    statement = select(ReferenceItem).where(col(ReferenceItem.published_at) > cursor)
    items = (await session.exec(statement.order_by(col(ReferenceItem.published_at)))).all()

    def serialize_items(kind: ReferenceKind) -> list[dict[str, Any]]:
        return [serialize_published_item(item) for item in items if item.kind is kind]

    return ReferenceChanges.model_validate(
        {
            "medications": serialize_items(ReferenceKind.MEDICATION),
            "guides": serialize_items(ReferenceKind.GUIDE),
            "vaccineTemplates": serialize_items(ReferenceKind.VACCINE_TEMPLATE),
            "feeds": serialize_items(ReferenceKind.FEED),
            "nextSince": items[-1].published_at if items else cursor,
        }
    )


def serialize_published_item(item: ReferenceItem) -> dict[str, Any]:
    return {
        **(item.published_content or {}),
        "id": item.id,
        "isRetired": item.status is ReferenceStatus.RETIRED,
        "updatedAt": item.published_at,
    }


async def lock_reference(session: AsyncSession) -> None:
    """Block other writers until this transaction ends. Call it before reading an item to change."""
    await session.exec(select(func.pg_advisory_xact_lock(WRITE_LOCK_KEY)))


async def allocate_cursor(session: AsyncSession, now: datetime) -> datetime:
    await lock_reference(session)
    latest = (await session.exec(select(func.max(ReferenceItem.published_at)))).one()
    return max(now, (latest or INITIAL_CURSOR) + CURSOR_STEP)


async def publish_content(
    session: AsyncSession, item: ReferenceItem, content: ReferenceContent, now: datetime
) -> None:
    """Make `content` what phones get for `item`, which may be new or retired, and drop its draft.

    Raises DoseMismatchError for a dose more than 10% from its mg/kg and strength.
    """
    if isinstance(content, MedicationContent) and (mismatches := find_dose_mismatches(content)):
        raise DoseMismatchError(mismatches[0])
    item.published_at = await allocate_cursor(session, now)
    item.status = ReferenceStatus.PUBLISHED
    item.published_content = content.model_dump(mode="json")
    item.draft_content = None
    record_write(session, item, now)


async def retire_item(session: AsyncSession, item: ReferenceItem, now: datetime) -> None:
    """Take the published `item` off phones' lists. Its content stays, for past records."""
    item.published_at = await allocate_cursor(session, now)
    item.status = ReferenceStatus.RETIRED
    record_write(session, item, now)


def record_write(session: AsyncSession, item: ReferenceItem, now: datetime) -> None:
    item.version += 1
    item.updated_at = now
    session.add(item)
