"""Reads records. PostgreSQL renders each as JSON text, so Python builds no object per row."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.sync.entity import SyncEntity
from yaylov.sync.store import fetch_rows


@dataclass(frozen=True)
class PulledPage:
    record_json_by_version: dict[int, str]
    cursor: int
    has_more: bool


def render_column_sql(column: sa.Column[object]) -> str:
    column_type = column.type
    if isinstance(column_type, sa.TypeDecorator):
        column_type = column_type.impl_instance
    if isinstance(column_type, sa.DateTime):
        utc_value = f"\"{column.name}\" AT TIME ZONE 'UTC'"
        return f"""to_json(to_char({utc_value}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))"""
    return f'to_json("{column.name}")'


@cache
def build_record_select(entity: SyncEntity) -> str:
    """Select the owner's `(version, record)` rows. `concat_ws` skips the null fields."""
    columns = entity.table.c
    members = ", ".join(
        f"""'"{to_camel(name)}":' || {render_column_sql(columns[name])}"""
        for name in entity.default_values
    )
    return f"""
        SELECT version, concat(
            '{{"entityType":"{entity.name}","id":"', id,
            '","updatedAt":', {render_column_sql(columns.updated_at)},
            ',"fields":{{', concat_ws(',', {members}), '}}}}'
        ) AS record
        FROM "{entity.table.name}" WHERE owner_id = :owner_id
    """


@cache
def build_page_query(entities: tuple[SyncEntity, ...]) -> sa.TextClause:
    """One statement, and so one snapshot, over every synced table and the owner's counter.

    It finds the page's last version from the indexes first, so only that page is rendered.
    """
    is_unseen = "version > :cursor AND version NOT BETWEEN :first_omitted AND :last_omitted"
    versions = " UNION ALL ".join(
        f"""(SELECT version FROM "{entity.table.name}" WHERE owner_id = :owner_id AND {is_unseen}
             ORDER BY version LIMIT :limit + 1)"""
        for entity in entities
    )
    records = " UNION ALL ".join(
        f"{build_record_select(entity)} AND {is_unseen} AND version <= (TABLE page_end)"
        for entity in entities
    )
    return sa.text(
        f"""
        WITH next_page AS (
            SELECT version FROM ({versions}) AS unseen ORDER BY version OFFSET :limit LIMIT 1
        ), page_end AS (
            SELECT coalesce(
                (SELECT version - 1 FROM next_page),
                (SELECT value FROM sync_counter WHERE owner_id = :owner_id),
                0
            )
        )
        SELECT (TABLE page_end), EXISTS (TABLE next_page), version, record
        FROM page_end LEFT JOIN ({records}) AS page ON true
        """
    )


async def pull_page(
    session: AsyncSession,
    entities: Collection[SyncEntity],
    owner_id: UUID,
    *,
    cursor: int,
    limit: int,
    omitted_versions: range,
) -> PulledPage:
    parameters = {
        "owner_id": owner_id,
        "cursor": cursor,
        "limit": limit,
        "first_omitted": omitted_versions.start,
        "last_omitted": omitted_versions.stop - 1,
    }
    rows = await fetch_rows(session, build_page_query(tuple(entities)), parameters)
    next_cursor, has_more, _, _ = rows[0]
    records = {version: record for _, _, version, record in rows if record is not None}
    return PulledPage(records, next_cursor, has_more)


async def pull_records_outside_page(
    session: AsyncSession,
    ids_by_entity: Mapping[SyncEntity, list[UUID]],
    owner_id: UUID,
    page_versions: range,
) -> dict[int, str]:
    """Return the JSON, by version, of the given rows that the page does not already hold."""
    records: dict[int, str] = {}
    for entity, ids in ids_by_entity.items():
        statement = sa.text(
            f"{build_record_select(entity)} AND id = ANY(:ids) "
            "AND version NOT BETWEEN :first_version AND :last_version"
        )
        parameters = {
            "owner_id": owner_id,
            "ids": ids,
            "first_version": page_versions.start,
            "last_version": page_versions.stop - 1,
        }
        records.update(map(tuple, await fetch_rows(session, statement, parameters)))
    return records
