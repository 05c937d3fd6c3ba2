"""Bulk writes of synced rows, under versions that the caller reserved with `advance_counter`."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import cache
from operator import itemgetter
from typing import Any, cast
from uuid import UUID

import orjson
import psycopg
import sqlalchemy as sa
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.sync.entity import SyncEntity
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.merge import RowState, convert_to_datetime

EntityStates = Sequence[tuple[SyncEntity, RowState]]
VersionedStates = list[tuple[RowState, int]]
Row = dict[str, Any]

MERGE_COLUMNS = ("field_times", "clamped_times")


@cache
def list_written_columns(entity: SyncEntity) -> list[str]:
    names = ["id", "owner_id", "version", "updated_at", *MERGE_COLUMNS]
    key_names = [entity.unique_field.key_column] if entity.unique_field else []
    return [*names, *key_names, *entity.default_values]


def format_column_list(entity: SyncEntity) -> str:
    return ", ".join(f'"{name}"' for name in list_written_columns(entity))


def build_row(entity: SyncEntity, state: RowState, owner_id: UUID, version: int) -> Row:
    row = {
        **state.values,
        "owner_id": owner_id,
        "version": version,
        "updated_at": convert_to_datetime(max(state.field_times.values(), default=0)),
        "field_times": state.field_times,
        "clamped_times": state.clamped_times,
    }
    if entity.unique_field:
        row[entity.unique_field.key_column] = entity.unique_field.get_key(state.values)
    return row


def group_by_entity(states: EntityStates, versions: range) -> dict[SyncEntity, VersionedStates]:
    states_by_entity: dict[SyncEntity, VersionedStates] = defaultdict(list)
    for (entity, state), version in zip(states, versions, strict=True):
        states_by_entity[entity].append((state, version))
    return states_by_entity


@cache
def build_upsert(entity: SyncEntity) -> sa.TextClause:
    """One statement that unnests a JSON array into the table's own row type."""
    table_name = entity.table.name
    names = [name for name in list_written_columns(entity) if name not in ("id", "owner_id")]
    assignments = ", ".join(f'"{name}" = excluded."{name}"' for name in names)
    return sa.text(
        f"""
        INSERT INTO "{table_name}" AS stored ({format_column_list(entity)})
        SELECT {format_column_list(entity)}
        FROM json_populate_recordset(CAST(NULL AS "{table_name}"), CAST(:rows AS json))
        ON CONFLICT (id) DO UPDATE SET {assignments}
        WHERE stored.owner_id = excluded.owner_id
        """
    )


async def save_states(
    session: AsyncSession, owner_id: UUID, states: EntityStates, versions: range
) -> None:
    """Create or update the owner's rows."""
    connection = await session.connection()
    for entity, entity_states in group_by_entity(states, versions).items():
        rows = [build_row(entity, state, owner_id, version) for state, version in entity_states]
        # An absent key becomes NULL, and PostgreSQL parses the shorter text faster.
        sparse_rows = [{name: v for name, v in row.items() if v is not None} for row in rows]
        parameters = {"rows": orjson.dumps(sparse_rows).decode()}
        result = await connection.execute(
            build_upsert(entity), parameters, execution_options={"preserve_rowcount": True}
        )
        if result.rowcount != len(rows):
            raise RowIdTakenError


async def copy_rows(cursor: psycopg.AsyncCursor, entity: SyncEntity, rows: Iterable[Row]) -> None:
    json_columns = [*MERGE_COLUMNS, *entity.json_fields]
    get_values = itemgetter(*list_written_columns(entity))
    statement = f'COPY "{entity.table.name}" ({format_column_list(entity)}) FROM STDIN'
    async with cursor.copy(statement) as copy:
        for row in rows:
            for name in json_columns:
                if row[name] is not None:
                    row[name] = orjson.dumps(row[name]).decode()
            await copy.write_row(get_values(row))


async def insert_states(
    session: AsyncSession, owner_id: UUID, states: EntityStates, versions: range
) -> None:
    """Create rows with COPY, which stores the first ones while the last are being built."""
    # SQLAlchemy has no interface to COPY.
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast("psycopg.AsyncConnection", pooled_connection.driver_connection)
    try:
        async with connection.cursor() as cursor:
            for entity, entity_states in group_by_entity(states, versions).items():
                rows = (build_row(entity, state, owner_id, v) for state, v in entity_states)
                await copy_rows(cursor, entity, rows)
    except psycopg.errors.UniqueViolation as error:
        raise RowIdTakenError from error
