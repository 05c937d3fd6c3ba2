"""Applies a phone's changes."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.sync.batch import Batch, PendingRow
from yaylov.sync.constraints import enforce_constraints
from yaylov.sync.entity import SyncEntity, SyncRegistry, WrittenRow
from yaylov.sync.errors import ChangeRejectedError
from yaylov.sync.merge import convert_to_milliseconds
from yaylov.sync.parsing import parse_batch
from yaylov.sync.schemas import SyncRejection, SyncRejectionReason
from yaylov.sync.store import advance_counter, fetch_states, lock_owners
from yaylov.sync.writes import EntityStates, insert_states, save_states


@dataclass(frozen=True)
class PushResult:
    rejections: list[SyncRejection] = field(default_factory=list)
    # Versions of rows created exactly as sent, which the response omits.
    omitted_versions: range = range(0)
    # The batch's other rows, which the response holds so that a losing phone converges.
    echoed_ids: dict[SyncEntity, list[UUID]] = field(default_factory=dict)


async def push_changes(
    session: AsyncSession,
    context: AppContext,
    registry: SyncRegistry,
    owner_id: UUID,
    raw_changes: Sequence[Any],
    now: datetime,
) -> PushResult:
    if not raw_changes:
        return PushResult()
    batch = parse_batch(raw_changes, registry.entities, now)
    now_milliseconds = convert_to_milliseconds(now)

    await lock_owners(session, owner_id)
    await merge_with_stored_rows(session, owner_id, batch, now_milliseconds)
    await enforce_constraints(session, owner_id, batch, now_milliseconds)

    verbatim_rows: list[PendingRow] = []
    echoed_rows: list[PendingRow] = []
    for row in batch.list_rows():
        (verbatim_rows if row.is_created_verbatim else echoed_rows).append(row)
    modified_rows = [row for row in echoed_rows if row.is_modified]
    written_rows = modified_rows + verbatim_rows
    versions = await advance_counter(session, owner_id, len(written_rows))
    edit_versions = versions[: len(modified_rows)]
    verbatim_versions = versions[len(modified_rows) :]
    # Edits come first, because a new row can take a tag that an edit releases.
    await save_states(session, owner_id, list_states(modified_rows), edit_versions)
    await insert_states(session, owner_id, list_states(verbatim_rows), verbatim_versions)
    for hook in registry.after_write_hooks:
        if hook_rows := describe_written_rows(written_rows, hook.entity, owner_id):
            await hook.function(session, context, hook_rows)

    echoed_ids: dict[SyncEntity, list[UUID]] = {}
    for row in echoed_rows:
        echoed_ids.setdefault(row.entity, []).append(row.id)
    return PushResult(batch.list_rejections(), verbatim_versions, echoed_ids)


def list_states(rows: Sequence[PendingRow]) -> EntityStates:
    return [(row.entity, row.state) for row in rows if row.state]


async def merge_with_stored_rows(
    session: AsyncSession, owner_id: UUID, batch: Batch, now: int
) -> None:
    for entity, rows in batch.rows_by_entity.items():
        stored_rows = await fetch_states(session, entity, [row.id for row in rows])
        for row in rows:
            stored = stored_rows.get(row.id)
            if stored and stored.owner_id != owner_id:
                row.changes.clear()
                detail = "The row does not exist."
                row.record_error(ChangeRejectedError(SyncRejectionReason.NOT_FOUND, detail))
            else:
                row.stored_state = stored.state if stored else None
                row.fold_changes(now)


def describe_written_rows(
    rows: Sequence[PendingRow], entity: SyncEntity, owner_id: UUID
) -> list[WrittenRow]:
    return [
        WrittenRow(
            row.id,
            owner_id,
            row.stored_state.values if row.stored_state else None,
            row.state.values,
        )
        for row in rows
        if row.entity is entity and row.state
    ]
