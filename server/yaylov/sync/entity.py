"""The declaration of a synced entity type."""

from collections.abc import Awaitable, Callable, Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cached_property
from typing import Annotated, Any, NamedTuple
from uuid import UUID

import sqlalchemy as sa
from pydantic import AwareDatetime, ConfigDict, TypeAdapter, with_config
from pydantic.alias_generators import to_camel
from pydantic_core import to_json, to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession
from typing_extensions import TypedDict

from yaylov.core.context import AppContext
from yaylov.sync.merge import RowState, RowValues
from yaylov.sync.models import SyncedModel
from yaylov.sync.schemas import SyncFields, SyncRejectionReason

CHANGE_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid", allow_inf_nan=False)


class ParsedChange(TypedDict):
    """A validated `SyncChange`, whose `fields` are column values."""

    entity_type: str
    id: UUID
    updated_at: datetime
    fields: dict[str, Any]


@dataclass(frozen=True)
class UniqueField:
    """A text field that is unique among an owner's undeleted rows, ignoring case.

    The engine keeps `key_column`, which needs a deferrable unique constraint with `owner_id`.
    """

    name: str
    key_column: str
    reason: SyncRejectionReason

    def normalize(self, text: str) -> str:
        return text.strip().lower()

    def get_key(self, values: RowValues) -> str | None:
        value: str | None = values[self.name]
        return None if value is None or values["is_deleted"] else self.normalize(value)


@dataclass(frozen=True, eq=False)
class SyncEntity:
    # The `entityType` in requests and responses.
    name: str
    model: type[SyncedModel]
    # The client-writable fields. Each is a column of `model`.
    fields_schema: type[SyncFields]
    # A subclass of `fields_schema` that adds the server-written fields, if there are any.
    record_schema: type[SyncFields] | None = None
    # Checks rules that span fields on the merged row, which includes `id`. Raises ValueError.
    validate_row: Callable[[RowValues], None] | None = None
    # Returns the fields of the stored row that a client can no longer change.
    get_read_only_fields: Callable[[RowValues], Collection[str]] | None = None
    # Fields that name a row in one of several tables. Foreign keys are checked without an entry.
    references: Mapping[str, Sequence[type[SyncedModel]]] = field(default_factory=dict)
    photo_fields: Sequence[str] = ()
    unique_field: UniqueField | None = None

    def __post_init__(self) -> None:
        decorators = self.fields_schema.__pydantic_decorators__
        if decorators.field_validators or decorators.model_validators:
            raise TypeError(
                f"{self.fields_schema.__name__} has decorator validators, which a partial change "
                "would skip; use Annotated validators or SyncEntity.validate_row."
            )
        if missing_columns := set(self.default_values) - set(self.table.columns.keys()):
            raise TypeError(f"Table {self.table.name} lacks columns {sorted(missing_columns)}.")

    @cached_property
    def table(self) -> sa.Table:
        return self.model.get_table()

    @cached_property
    def required_fields(self) -> frozenset[str]:
        fields = self.fields_schema.model_fields
        return frozenset(name for name, info in fields.items() if info.is_required())

    @cached_property
    def default_values(self) -> RowValues:
        """Every field of a record, with its default; None for a required field."""
        return {
            name: None if info.is_required() else info.get_default(call_default_factory=True)
            for name, info in (self.record_schema or self.fields_schema).model_fields.items()
        }

    @cached_property
    def referenced_tables(self) -> Mapping[str, Sequence[sa.Table]]:
        """The tables that each client-writable reference field can point to."""
        tables = {
            key.parent.name: [key.column.table]
            for key in self.table.foreign_keys
            if key.parent.name in self.fields_schema.model_fields
        }
        for name, models in self.references.items():
            tables[name] = [model.get_table() for model in models]
        return tables

    @cached_property
    def json_fields(self) -> Sequence[str]:
        columns = self.table.columns
        return [name for name in self.default_values if isinstance(columns[name].type, sa.JSON)]

    @cached_property
    def _change_adapter(self) -> TypeAdapter[ParsedChange]:
        """`SyncChange` with the fields of `fields_schema`, all optional. It validates to dicts."""
        annotations = {
            name: Annotated[info.annotation, *info.metadata] if info.metadata else info.annotation
            for name, info in self.fields_schema.model_fields.items()
        }
        fields_type = TypedDict("Fields", annotations, total=False)  # type: ignore[misc]

        @with_config(CHANGE_CONFIG)
        class EntityChange(TypedDict):
            entity_type: str
            id: UUID
            updated_at: AwareDatetime
            fields: fields_type

        return TypeAdapter(EntityChange)  # type: ignore[arg-type]

    def parse_change(self, raw_change: object, today: date) -> ParsedChange:
        """Validate a change's camelCase JSON. Raises ValueError."""
        # Strict JSON mode reads dates and ids from strings, but never `true` as a weight.
        change = self._change_adapter.validate_json(
            to_json(raw_change), strict=True, context={"today": today}
        )
        self.serialize_json_fields(change["fields"])
        return change

    def build_initial_state(self, row_id: UUID) -> RowState:
        return RowState({**self.default_values, "id": row_id})

    def serialize_json_fields(self, fields: dict[str, Any]) -> None:
        """Replace nested models with the camelCase JSON that a JSONB column stores."""
        for name in self.json_fields:
            if name in fields:
                fields[name] = to_jsonable_python(fields[name], by_alias=True)


class WrittenRow(NamedTuple):
    id: UUID
    owner_id: UUID
    # None for a created row.
    previous_values: RowValues | None
    values: RowValues


@dataclass(frozen=True)
class AfterWriteHook:
    """Runs in the transaction of a push that wrote rows of `entity`, under the owner's lock."""

    entity: SyncEntity
    function: Callable[[AsyncSession, AppContext, Sequence[WrittenRow]], Awaitable[None]]


@dataclass(frozen=True)
class SyncRegistry:
    entities: Mapping[str, SyncEntity]
    after_write_hooks: Sequence[AfterWriteHook]
