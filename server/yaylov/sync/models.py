from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import TableModel


class SyncCounter(TableModel, table=True):
    """The owner's last assigned version. Its row lock serialises writes to the owner's records."""

    __tablename__ = "sync_counter"

    owner_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    value: int = Field(sa_type=sa.BigInteger)


class SyncEpoch(TableModel, table=True):
    """One row, created by the first migration and replaced after a restore from backup."""

    __tablename__ = "sync_epoch"

    value: UUID = Field(primary_key=True)


class SyncedModel(TableModel):
    """Base of a synced table. Read it with the ORM; write it only through `sync.service`."""

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    version: int = Field(sa_type=sa.BigInteger)
    updated_at: datetime
    is_deleted: bool = False
    # Both are described on `merge.RowState`. JSON is faster to write than JSONB.
    field_times: dict[str, int] = Field(sa_type=sa.JSON)
    clamped_times: dict[str, int] = Field(sa_type=sa.JSON)


def create_version_index() -> sa.Index:
    """The index that a pull scans. Every synced table lists it in `__table_args__`."""
    return sa.Index(None, "owner_id", "version")


def create_reference_field(table_name: str, *, is_required: bool = True) -> Any:
    """A foreign key to a synced table, deferred so that a batch is written in any order.

    The table lists a `create_sparse_index` for each optional one.
    """
    foreign_key = sa.ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED")
    if is_required:
        return Field(index=True, sa_column_args=[foreign_key])
    return Field(default=None, sa_column_args=[foreign_key])
