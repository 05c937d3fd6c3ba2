from datetime import datetime
from functools import cache
from typing import Any, cast
from uuid import UUID

import orjson
import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.data_export.sections import Section, list_sections


def select_section_json(section: Section) -> sa.Label[Any]:
    """PostgreSQL writes the JSON, so a large farm does not block the event loop."""
    table = section.model.get_table()
    columns = [
        column.label(to_camel(column.name))
        for column in table.c
        if column.name not in section.omitted_columns
    ]
    rows = sa.select(*columns).where(section.condition).subquery()
    rows_json = sa.cast(sa.func.json_agg(rows.table_valued()), sa.Text)
    return sa.select(rows_json).label(to_camel(section.name))


@cache
def build_export_query() -> sa.Select[*tuple[Any, ...]]:
    """One statement, and so one snapshot, with a column for each section."""
    profile_id = cast("UUID", sa.bindparam("profile_id", type_=sa.Uuid))
    return sa.select(*map(select_section_json, list_sections(profile_id)))


async def build_export(session: AsyncSession, profile_id: UUID, now: datetime) -> bytes:
    """Return `AccountExport` as JSON."""
    connection = await session.connection()
    row = (await connection.execute(build_export_query(), {"profile_id": profile_id})).one()
    sections = {name: orjson.Fragment(json or "[]") for name, json in row._asdict().items()}
    return orjson.dumps({"exportedAt": now, "sections": sections}, option=orjson.OPT_NON_STR_KEYS)
