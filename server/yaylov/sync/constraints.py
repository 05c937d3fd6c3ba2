"""Checks that span rows: references and unique fields.

They run on the batch's final state, so tags can be swapped and a child can precede its parent.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.photos.models import Photo
from yaylov.sync.batch import Batch, PendingRow
from yaylov.sync.entity import SyncEntity, UniqueField
from yaylov.sync.errors import ChangeRejectedError
from yaylov.sync.schemas import SyncRejectionReason
from yaylov.sync.store import encode_array, fetch_rows, match_any


@dataclass(frozen=True)
class StoredFacts:
    """What the database holds about the ids and keys that a batch mentions."""

    usable_ids: dict[sa.Table, set[UUID]]
    foreign_photo_ids: set[UUID]
    # Unique keys held by rows that are not in the batch.
    taken_keys: dict[SyncEntity, set[str]]


@dataclass(frozen=True)
class Violation:
    row: PendingRow
    field_names: tuple[str, ...]
    error: ChangeRejectedError


async def enforce_constraints(
    session: AsyncSession, owner_id: UUID, batch: Batch, now: int
) -> None:
    """Reject changes until none violates a constraint; one rejection can cause the next."""
    facts = await fetch_stored_facts(session, owner_id, batch)
    # Duplicates are judged last, so that a row rejected for another reason takes no key.
    while violations := (
        list(find_invalid_references(batch, facts)) or list(find_duplicates(batch, facts))
    ):
        for violation in violations:
            violation.row.reject_last_change(violation.field_names, violation.error, now)


def collect_sent_ids(rows: Sequence[PendingRow], field_name: str) -> set[UUID]:
    return {value for row in rows for c in row.changes if (value := c.fields.get(field_name))}


async def fetch_stored_facts(session: AsyncSession, owner_id: UUID, batch: Batch) -> StoredFacts:
    referenced_ids: dict[sa.Table, set[UUID]] = defaultdict(set)
    photo_ids: set[UUID] = set()
    taken_keys = {}
    for entity, rows in batch.rows_by_entity.items():
        for name, tables in entity.referenced_tables.items():
            for table in tables:
                referenced_ids[table] |= collect_sent_ids(rows, name)
        for name in entity.photo_fields:
            photo_ids |= collect_sent_ids(rows, name)
        if entity.unique_field:
            taken_keys[entity] = await fetch_taken_keys(
                session, owner_id, entity.table, entity.unique_field, rows
            )

    usable_ids = {}
    for table, ids in referenced_ids.items():
        # A table without owners, such as the reference data, is shared by all accounts.
        is_usable = table.c.owner_id == owner_id if "owner_id" in table.c else sa.true()
        usable_ids[table] = await fetch_matching_ids(session, table, ids, is_usable)
    photos = Photo.get_table()
    foreign_photo_ids = await fetch_matching_ids(
        session, photos, photo_ids, photos.c.owner_id != owner_id
    )
    return StoredFacts(usable_ids, foreign_photo_ids, taken_keys)


async def fetch_matching_ids(
    session: AsyncSession, table: sa.Table, ids: set[UUID], condition: sa.ColumnElement[bool]
) -> set[UUID]:
    if not ids:
        return set()
    statement = sa.select(table.c.id).where(match_any(table.c.id, "ids"), condition)
    return {row.id for row in await fetch_rows(session, statement, {"ids": encode_array(ids)})}


async def fetch_taken_keys(
    session: AsyncSession,
    owner_id: UUID,
    table: sa.Table,
    unique_field: UniqueField,
    rows: Sequence[PendingRow],
) -> set[str]:
    candidates = [change.fields for row in rows for change in row.changes]
    candidates += [row.stored_state.values for row in rows if row.stored_state]
    keys = {unique_field.normalize(text) for c in candidates if (text := c.get(unique_field.name))}
    key_column = table.c[unique_field.key_column]
    statement = sa.select(table.c.id, key_column).where(
        table.c.owner_id == owner_id, match_any(key_column, "keys")
    )
    holders = await fetch_rows(session, statement, {"keys": encode_array(keys)})
    batch_ids = {row.id for row in rows}
    return {key for holder_id, key in holders if holder_id not in batch_ids}


def find_invalid_references(batch: Batch, facts: StoredFacts) -> Iterator[Violation]:
    usable_ids = {table: set(ids) for table, ids in facts.usable_ids.items()}
    for entity, rows in batch.rows_by_entity.items():
        if entity.table in usable_ids:
            usable_ids[entity.table].update(row.id for row in rows if row.state)

    for row in batch.list_rows():
        invalid_names = [
            name
            for name, tables in row.entity.referenced_tables.items()
            if (id := row.get_changed_value(name)) and not any(id in usable_ids[t] for t in tables)
        ]
        for name in row.entity.photo_fields:
            if row.get_changed_value(name) in facts.foreign_photo_ids:
                invalid_names.append(name)
        if invalid_names:
            detail = f"{to_camel(invalid_names[0])} does not name a row of this account."
            error = ChangeRejectedError(SyncRejectionReason.INVALID_REFERENCE, detail)
            yield Violation(row, (invalid_names[0],), error)


def find_duplicates(batch: Batch, facts: StoredFacts) -> Iterator[Violation]:
    """A row that already holds a key keeps it; among new claims the first in the batch wins."""
    for entity, rows in batch.rows_by_entity.items():
        unique_field = entity.unique_field
        if unique_field is None:
            continue
        taken_keys = set(facts.taken_keys[entity])
        claims = []
        for row in rows:
            key = unique_field.get_key(row.state.values) if row.state else None
            if key is None:
                continue
            if row.stored_state and key == unique_field.get_key(row.stored_state.values):
                taken_keys.add(key)
            else:
                claims.append((row, key))

        for row, key in claims:
            if key in taken_keys:
                detail = f"Another {entity.name} has the same {to_camel(unique_field.name)}."
                error = ChangeRejectedError(unique_field.reason, detail)
                yield Violation(row, (unique_field.name, "is_deleted"), error)
            taken_keys.add(key)
