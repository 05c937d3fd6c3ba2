from datetime import datetime
from uuid import UUID

import orjson
import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.data_export.sections import Section, list_sections


async def fetch_section_json(session: AsyncSession, section: Section) -> orjson.Fragment:
    """PostgreSQL writes the JSON, so a large farm does not block the event loop."""
    table = section.model.get_table()
    columns = [
        column.label(to_camel(column.name))
        for column in table.c
        if column.name not in section.omitted_columns
    ]
    rows = sa.select(*columns).where(section.condition).subquery()
    rows_json = sa.cast(sa.func.json_agg(rows.table_valued()), sa.Text)
    return orjson.Fragment(await session.scalar(sa.select(rows_json)) or "[]")


async def build_export(session: AsyncSession, profile_id: UUID, now: datetime) -> bytes:
    """Return `AccountExport` as JSON."""
    sections = {
        to_camel(section.name): await fetch_section_json(session, section)
        for section in list_sections(profile_id)
    }
    return orjson.dumps({"exportedAt": now, "sections": sections})
