"""Each account's latest deletion event, stored outside the database so that a restore keeps it.

An account has one file, named by the hash of its profile id. Writers hold the profile's row lock.
"""

from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from yaylov.accounts.profile_ids import hash_profile_id
from yaylov.photos.storage import write_file_atomically


class DeletionEvent(StrEnum):
    REQUESTED = "requested"
    CANCELLED = "cancelled"
    ERASED = "erased"


class JournalEntry(BaseModel):
    event: DeletionEvent
    occurred_at: datetime


async def record_event(
    journal_directory: Path, profile_id: UUID, event: DeletionEvent, now: datetime
) -> None:
    path = journal_directory / f"{hash_profile_id(profile_id)}.json"
    entry = JournalEntry(event=event, occurred_at=now)
    await write_file_atomically(path, entry.model_dump_json().encode())


def read_entries(journal_directory: Path) -> dict[str, JournalEntry]:
    """Return the entries by the hash of their profile id."""
    return {
        path.stem: JournalEntry.model_validate_json(path.read_bytes())
        for path in journal_directory.glob("*.json")
    }
