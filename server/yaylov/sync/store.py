"""Bulk reads and writes of synced rows, and the per-owner counter."""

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
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.merge import RowState, convert_to_datetime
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


@cache
def build_upsert(entity: SyncEntity) -> sa.TextClause:
    """One statement that unnests a JSON array into the table's own row type."""
    table_name = entity.table.name
    names = ["version", "updated_at", "field_times", "clamped_times", *entity.default_values]
    if entity.unique_field:
        names.append(entity.unique_field.key_column)
    column_list = ", ".join(f'"{name}"' for name in names)
    assignments = ", ".join(f'"{name}" = excluded."{name}"' for name in names)
    return sa.text(
        f"""
        INSERT INTO "{table_name}" AS stored (id, owner_id, {column_list})
        SELECT id, :owner_id, {column_list}
        FROM json_populate_recordset(CAST(NULL AS "{table_name}"), CAST(:rows AS json))
        ON CONFLICT (id) DO UPDATE SET {assignments}
        WHERE stored.owner_id = excluded.owner_id
        """
    )


def serialize_state(entity: SyncEntity, state: RowState, version: int) -> dict[str, Any]:
    # An absent key becomes NULL, and PostgreSQL parses the shorter text faster.
    row = {name: value for name, value in state.values.items() if value is not None}
    row["version"] = version
    row["updated_at"] = convert_to_datetime(max(state.field_times.values(), default=0))
    row["field_times"] = state.field_times
    row["clamped_times"] = state.clamped_times
    if entity.unique_field:
        row[entity.unique_field.key_column] = entity.unique_field.get_key(state.values)
    return row


async def save_states(
    session: AsyncSession, owner_id: UUID, states: Sequence[tuple[SyncEntity, RowState]]
) -> range:
    """Write the owner's rows, and return the versions that they got, in the same order."""
    if not states:
        return range(0)
    versions = await advance_counter(session, owner_id, len(states))
    rows_by_entity: dict[SyncEntity, list[dict[str, Any]]] = {}
    for (entity, state), version in zip(states, versions, strict=True):
        rows_by_entity.setdefault(entity, []).append(serialize_state(entity, state, version))

    connection = await session.connection()
    for entity, rows in rows_by_entity.items():
        # `default` serialises Decimal.
        parameters = {"owner_id": owner_id, "rows": orjson.dumps(rows, default=str).decode()}
        result = await connection.execute(
            build_upsert(entity), parameters, execution_options={"preserve_rowcount": True}
        )
        if result.rowcount != len(rows):
            raise RowIdTakenError
    return versions
