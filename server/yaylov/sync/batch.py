"""Folds a request's changes into one new state per row. Pure."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from yaylov.sync.entity import SyncEntity
from yaylov.sync.errors import ChangeRejectedError
from yaylov.sync.merge import RowState, RowValues, merge_change
from yaylov.sync.schemas import SyncRejection
from yaylov.sync.schemas import SyncRejectionReason as Reason


@dataclass(slots=True, eq=False)
class Change:
    fields: RowValues
    claimed_time: int
    # False if the server trimmed a value or clamps the time, so the phone needs the row back.
    is_verbatim: bool


@dataclass(slots=True, eq=False)
class PendingRow:
    """One row's part of a batch."""

    entity: SyncEntity
    id: UUID
    sent_id: str
    # The changes that are not rejected, in request order.
    changes: list[Change] = field(default_factory=list)
    stored_state: RowState | None = None
    # The stored state with `changes` applied; None if the row does not exist.
    state: RowState | None = None
    first_error: ChangeRejectedError | None = None

    @property
    def is_modified(self) -> bool:
        return self.state != self.stored_state

    @property
    def is_created_verbatim(self) -> bool:
        is_single_creation = self.stored_state is None and len(self.changes) == 1
        return is_single_creation and self.first_error is None and self.changes[0].is_verbatim

    def get_changed_value(self, name: str) -> Any:
        """Return the field's new value, or None if the batch leaves it unchanged."""
        if self.state is None:
            return None
        value = self.state.values[name]
        return None if self.stored_state and self.stored_state.values[name] == value else value

    def record_error(self, error: ChangeRejectedError) -> None:
        self.first_error = self.first_error or error

    def reject_last_change(
        self, field_names: Collection[str], error: ChangeRejectedError, now: int
    ) -> None:
        """Reject the last change that writes one of `field_names`, and fold the others again."""
        writers = [c for c in self.changes if not c.fields.keys().isdisjoint(field_names)]
        self.changes.remove((writers or self.changes)[-1])
        self.record_error(error)
        self.fold_changes(now)

    def fold_changes(self, now: int) -> None:
        self.state = self.stored_state
        if self.state is None and len(self.changes) > 1:
            self._move_creation_first()
        for change in list(self.changes):
            try:
                self.state = self._apply_change(change, now)
            except ChangeRejectedError as error:
                self.changes.remove(change)
                self.record_error(error)

    def _move_creation_first(self) -> None:
        """After a resync, a phone's older unsent edits precede the re-queued whole row."""
        for index, change in enumerate(self.changes):
            if self.entity.required_fields <= change.fields.keys():
                self.changes.insert(0, self.changes.pop(index))
                return

    def _apply_change(self, change: Change, now: int) -> RowState:
        entity = self.entity
        if self.state is None and (missing := entity.required_fields.difference(change.fields)):
            detail = f"The row does not exist, and creating it needs {format_names(missing)}."
            raise ChangeRejectedError(Reason.NOT_FOUND, detail)

        current = self.state or entity.build_initial_state(self.id)
        merged = merge_change(current, change.fields, change.claimed_time, now)
        if self.stored_state and entity.get_read_only_fields:
            read_only_fields = entity.get_read_only_fields(self.stored_state.values)
            if changed := [n for n in read_only_fields if merged.values[n] != current.values[n]]:
                raise ChangeRejectedError(Reason.READ_ONLY, f"Read-only: {format_names(changed)}.")
        if entity.validate_row:
            try:
                entity.validate_row(merged.values)
            except ValueError as error:
                raise ChangeRejectedError(Reason.INVALID_FIELDS, str(error)) from error
        return merged


@dataclass(frozen=True)
class Batch:
    rows_by_entity: Mapping[SyncEntity, Sequence[PendingRow]]
    # Rejections of changes that identify no row: an unknown entity type or a malformed envelope.
    malformed_rejections: Sequence[SyncRejection]

    def list_rows(self) -> list[PendingRow]:
        return [row for rows in self.rows_by_entity.values() for row in rows]

    def list_rejections(self) -> list[SyncRejection]:
        row_rejections = [
            SyncRejection(
                entity_type=row.entity.name,
                id=row.sent_id,
                reason=row.first_error.reason,
                detail=row.first_error.detail,
            )
            for row in self.list_rows()
            if row.first_error
        ]
        return [*self.malformed_rejections, *row_rejections]


def format_names(field_names: Collection[str]) -> str:
    return ", ".join(sorted(map(to_camel, field_names)))
