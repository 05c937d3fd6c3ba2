"""Engine, base class of tables, and column types."""

from enum import StrEnum
from typing import Any

import orjson
import sqlalchemy as sa
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import Field, SQLModel

from yaylov.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
MAX_ENUM_VALUE_LENGTH = 40
# PostgreSQL's defaults suit spinning disks and long analytic queries. They make the planner scan a
# whole table to join a few hundred rows, and spend longer compiling a query or starting its
# parallel workers than running it.
PLANNER_OPTIONS = "-c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0"

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class TableModel(SQLModel):
    """Base of every table; importing it installs the constraint naming convention."""

    @classmethod
    def get_table(cls) -> sa.Table:
        return cls.metadata.tables[str(cls.__tablename__)]


def create_enum_type(enum_class: type[StrEnum]) -> sa.Enum:
    """Store the enum's values as text, so that adding a member needs no migration."""
    return sa.Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def create_modification_time_field() -> Any:
    """A column that takes the database's time at each insert and update, for change queries."""
    return Field(
        default=None,
        nullable=False,
        exclude=True,
        sa_column_kwargs={"server_default": sa.func.now(), "onupdate": sa.func.now()},
    )


def create_sparse_index(column_name: str) -> sa.Index:
    """An index of a column that is null in most rows. It omits those rows."""
    return sa.Index(None, column_name, postgresql_where=sa.text(f"{column_name} IS NOT NULL"))


def get_driver_url(database_url: str) -> sa.URL:
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        json_deserializer=orjson.loads,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": PLANNER_OPTIONS},
    )
