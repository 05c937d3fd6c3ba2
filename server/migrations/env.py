"""Alembic environment."""

from typing import Any, Literal

import sqlalchemy as sa
from alembic import context
from sqlmodel import SQLModel

import yaylov.registry  # noqa: F401  (imports every table)
from yaylov.core.commands import load_settings
from yaylov.core.database import get_driver_url
from yaylov.core.settings import DatabaseSettings

# An arbitrary advisory lock key that serialises concurrent upgrades.
MIGRATION_LOCK_KEY = 7_311_001


def render_item(item_type: str, item: Any, _autogen_context: Any) -> str | Literal[False]:
    """Render SQLModel's and enum types as plain SQL types, so revisions import no model code."""
    if item_type != "type":
        return False
    if isinstance(item, sa.Enum) and not item.native_enum:
        return f"sa.String(length={item.length})"
    if isinstance(item, sa.TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url")
    url = get_driver_url(database_url or load_settings(DatabaseSettings).database_url)
    with sa.create_engine(url, poolclass=sa.NullPool).begin() as connection:
        connection.execute(sa.select(sa.func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
        context.run_migrations()


run_migrations()
