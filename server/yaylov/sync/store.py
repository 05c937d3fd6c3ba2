"""Bulk reads of synced rows, and the per-owner counter."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.sync.entity import SyncEntity
from yaylov.sync.merge import RowState
from yaylov.sync.models import SyncCounter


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


def match_any(column: sa.ColumnElement[Any], values: Iterable[Any]) -> sa.ColumnElement[bool]:
    """`column = ANY(array)`, sent as one JSON parameter, which is faster to encode than a list."""
    json_array = sa.cast(sa.literal(orjson.dumps(list(values)).decode()), sa.JSON)
    elements = sa.select(sa.cast(sa.func.json_array_elements_text(json_array), column.type))
    return column == sa.any_(sa.func.array(elements.scalar_subquery()))


async def lock_owners(session: AsyncSession, *owner_ids: UUID) -> None:
    """Take the owners' sync locks until the transaction ends, in id order.

    A push holds its owner's lock while after-write hooks lock other rows. To avoid a deadlock,
    a transaction that will write synced rows calls this before it locks anything else.
    """
    for owner_id in sorted(set(owner_ids)):
        await advance_counter(session, owner_id, 0)


async def advance_counter(session: AsyncSession, owner_id: UUID, count: int) -> range:
    """Lock the owner's counter and reserve the next `count` versions."""
    counters = SyncCounter.get_table()
    statement = (
        insert(counters)
        .values(owner_id=owner_id, value=count)
        .on_conflict_do_update(
            index_elements=["owner_id"], set_={"value": counters.c.value + count}
        )
        .returning(counters.c.value)
    )
    [(last_version,)] = await fetch_rows(session, statement)
    return range(last_version - count + 1, last_version + 1)


async def fetch_states(
    session: AsyncSession, entity: SyncEntity, ids: Collection[UUID]
) -> dict[UUID, OwnedState]:
    """Return the rows with `ids`, whoever owns them."""
    columns = entity.table.c
    names = ["id", *entity.default_values]
    statement = sa.select(
        columns.owner_id, columns.field_times, columns.clamped_times, *(columns[n] for n in names)
    ).where(match_any(columns.id, ids))
    states = {}
    for owner_id, field_times, clamped_times, *row in await fetch_rows(session, statement):
        values = dict(zip(names, row, strict=True))
        states[values["id"]] = OwnedState(owner_id, RowState(values, field_times, clamped_times))
    return states
