"""The sync exchange, and the server's own writes to synced rows."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

import orjson
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.sync.entity import SyncEntity, SyncRegistry
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.merge import RowValues, convert_to_milliseconds, overwrite_fields
from yaylov.sync.models import SyncedModel, SyncEpoch
from yaylov.sync.pull import PulledPage, pull_page, pull_records_outside_page
from yaylov.sync.push import push_changes
from yaylov.sync.schemas import SyncRequest, SyncResponse
from yaylov.sync.store import (
    OwnedState,
    advance_counter,
    fetch_states,
    fetch_sync_position,
    lock_owners,
)
from yaylov.sync.writes import save_states

__all__ = ["ServerWrite", "exchange_changes", "lock_owners", "rotate_epoch", "write_records"]


@dataclass(frozen=True)
class ServerWrite:
    entity: SyncEntity
    owner_id: UUID
    id: UUID
    # Column values by snake_case name: the changed ones, or at least the required ones to create.
    fields: RowValues


async def exchange_changes(
    session: AsyncSession,
    context: AppContext,
    registry: SyncRegistry,
    owner_id: UUID,
    request: SyncRequest,
) -> bytes:
    """Push the request's changes, pull the next page, and return `SyncResponse` as JSON."""
    now = context.services.clock.now()
    epoch, counter = await fetch_sync_position(session, owner_id)
    response = SyncResponse(
        rejections=[],
        records=[],
        cursor=0,
        has_more=False,
        epoch=epoch,
        is_resync_required=request.epoch not in (None, epoch) or request.cursor > counter,
        server_time=now,
    )
    if response.is_resync_required:
        return response.model_dump_json().encode()

    push = await push_changes(session, context, registry, owner_id, request.changes, now)
    if request.changes:
        _, counter = await fetch_sync_position(session, owner_id)
    # Most syncs have nothing to pull, and so need no query over every synced table.
    if range(request.cursor + 1, counter + 1) == push.omitted_versions:
        page = PulledPage({}, cursor=counter, has_more=False)
    else:
        page = await pull_page(
            session,
            registry.entities.values(),
            owner_id,
            cursor=request.cursor,
            limit=request.limit,
            omitted_versions=push.omitted_versions,
        )
    echoed_records = await pull_records_outside_page(
        session, push.echoed_ids, owner_id, range(request.cursor + 1, page.cursor + 1)
    )
    records = sorted((page.record_json_by_version | echoed_records).items())

    response.rejections = push.rejections
    response.cursor = page.cursor
    response.has_more = page.has_more
    records_json = orjson.Fragment(f"[{','.join(record for _, record in records)}]")
    return orjson.dumps(response.model_dump(mode="json") | {"records": records_json})


async def rotate_epoch(session: AsyncSession) -> str:
    """Make every phone upload what it holds and pull again. Run after a restore from backup."""
    epoch = uuid4()
    await session.exec(update(SyncEpoch).values(value=epoch))
    return str(epoch)


async def write_records(
    session: AsyncSession, writes: Sequence[ServerWrite], now: datetime
) -> None:
    """Create or update rows of any owners, so that their phones pull them.

    The caller is trusted: it can set server-written fields, and neither field validation,
    read-only rules nor after-write hooks run. Database constraints still apply.
    """
    await session.flush()
    row_keys = {(write.owner_id, write.entity, write.id) for write in writes}
    row_counts = Counter(owner_id for owner_id, _, _ in row_keys)
    # Reserving versions takes the locks of `lock_owners`, in the same order.
    versions_by_owner = {
        owner_id: await advance_counter(session, owner_id, row_count)
        for owner_id, row_count in sorted(row_counts.items())
    }
    rows = await merge_server_writes(session, writes, convert_to_milliseconds(now))
    for owner_id, versions in versions_by_owner.items():
        states = [
            (entity, row.state) for (entity, _), row in rows.items() if row.owner_id == owner_id
        ]
        await save_states(session, owner_id, states, versions)

    written_ids = {write.id for write in writes}
    for instance in list(session.identity_map.values()):
        if isinstance(instance, SyncedModel) and instance.id in written_ids:
            await session.refresh(instance)


async def merge_server_writes(
    session: AsyncSession, writes: Sequence[ServerWrite], now: int
) -> dict[tuple[SyncEntity, UUID], OwnedState]:
    stored_rows = {
        entity: await fetch_states(session, entity, [w.id for w in writes if w.entity is entity])
        for entity in {write.entity for write in writes}
    }
    merged_rows: dict[tuple[SyncEntity, UUID], OwnedState] = {}
    for write in writes:
        entity = write.entity
        if unknown_names := write.fields.keys() - entity.default_values.keys():
            raise ValueError(f"{entity.name} has no fields {sorted(unknown_names)}.")
        current = merged_rows.get((entity, write.id)) or stored_rows[entity].get(write.id)
        if current and current.owner_id != write.owner_id:
            raise RowIdTakenError
        fields = dict(write.fields)
        entity.serialize_json_fields(fields)
        state = current.state if current else entity.build_initial_state(write.id)
        merged_rows[entity, write.id] = OwnedState(
            write.owner_id, overwrite_fields(state, fields, now)
        )
    return merged_rows
