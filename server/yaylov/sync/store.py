"""Bulk reads of synced rows, and the per-owner counter.

Statements are built once, because building one costs more than executing it.
"""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

import orjson
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.sync.entity import SyncEntity
from yaylov.sync.merge import RowState
from yaylov.sync.models import SyncCounter, SyncEpoch

COUNTERS = SyncCounter.get_table()
SELECT_SYNC_POSITION = sa.select(
    SyncEpoch.get_table().c.value,
    sa.select(COUNTERS.c.value)
    .where(COUNTERS.c.owner_id == sa.bindparam("owner_id"))
    .scalar_subquery(),
)
ADVANCE_COUNTER = (
    insert(COUNTERS)
    .values(owner_id=sa.bindparam("owner_id"), value=sa.bindparam("count"))
    .on_conflict_do_update(
        index_elements=["owner_id"], set_={"value": COUNTERS.c.value + sa.bindparam("count")}
    )
    .returning(COUNTERS.c.value)
)


@dataclass(frozen=True, slots=True)
class OwnedState:
    owner_id: UUID
    state: RowState


async def fetch_rows(
    session: AsyncSession, statement: sa.Executable, parameters: Mapping[str, Any] | None = None
) -> Sequence[Any]:
    """Execute a Core statement in the session's transaction, bypassing the ORM."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()


def match_any(column: sa.ColumnElement[Any], parameter_name: str) -> sa.ColumnElement[bool]:
    """`column = ANY(array)`. The parameter's value comes from `encode_array`."""
    json_array = sa.cast(sa.bindparam(parameter_name, type_=sa.Text), sa.JSON)
    elements = sa.select(sa.cast(sa.func.json_array_elements_text(json_array), column.type))
    return column == sa.any_(sa.func.array(elements.scalar_subquery()))


def encode_array(values: Iterable[UUID | str]) -> str:
    """JSON is several times faster to encode than the driver's arrays."""
    return orjson.dumps(list(values)).decode()


async def fetch_sync_position(session: AsyncSession, owner_id: UUID) -> tuple[str, int]:
    """Return the epoch and the owner's last assigned version."""
    [(epoch, version)] = await fetch_rows(session, SELECT_SYNC_POSITION, {"owner_id": owner_id})
    return str(epoch), version or 0


async def lock_owners(session: AsyncSession, *owner_ids: UUID) -> None:
    """Take the owners' sync locks until the transaction ends, in id order.

    A push holds its owner's lock while after-write hooks lock other rows. To avoid a deadlock,
    a transaction that will write synced rows calls this before it locks anything else.
    """
    for owner_id in sorted(set(owner_ids)):
        await advance_counter(session, owner_id, 0)


async def advance_counter(session: AsyncSession, owner_id: UUID, count: int) -> range:
    """Lock the owner's counter and reserve the next `count` versions."""
    parameters = {"owner_id": owner_id, "count": count}
    [(last_version,)] = await fetch_rows(session, ADVANCE_COUNTER, parameters)
    return range(last_version - count + 1, last_version + 1)


@cache
def build_state_query(entity: SyncEntity) -> sa.Executable:
    names = ["owner_id", "field_times", "clamped_times", "id", *entity.default_values]
    columns = entity.table.c
    return sa.select(*(columns[name] for name in names)).where(match_any(columns.id, "ids"))


async def fetch_states(
    session: AsyncSession, entity: SyncEntity, ids: Collection[UUID]
) -> dict[UUID, OwnedState]:
    """Return the rows with `ids`, whoever owns them."""
    rows = await fetch_rows(session, build_state_query(entity), {"ids": encode_array(ids)})
    names = ["id", *entity.default_values]
    states = {}
    for owner_id, field_times, clamped_times, *row in rows:
        values = dict(zip(names, row, strict=True))
        states[values["id"]] = OwnedState(owner_id, RowState(values, field_times, clamped_times))
    return states
