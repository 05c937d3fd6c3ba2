"""Validates a request's changes and groups them by row. Pure."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from yaylov.core.dates import get_local_date
from yaylov.core.error_handlers import describe_validation_errors
from yaylov.sync.batch import Batch, Change, PendingRow
from yaylov.sync.entity import ParsedChange, SyncEntity
from yaylov.sync.errors import ChangeRejectedError
from yaylov.sync.merge import RowValues, convert_to_milliseconds
from yaylov.sync.schemas import SyncChange, SyncRejection, SyncRejectionReason

MAX_ECHO_LENGTH = 100
# Validation trims text, also inside lists and objects. It converts other values without loss.
TRIMMABLE_TYPES = frozenset({str, list, dict})

get_json_name = cache(to_camel)


def parse_batch(
    raw_changes: Sequence[Any], entities: Mapping[str, SyncEntity], now: datetime
) -> Batch:
    today = get_local_date(now)
    now_milliseconds = convert_to_milliseconds(now)
    rows: dict[SyncEntity, dict[UUID, PendingRow]] = defaultdict(dict)
    malformed_rejections = []

    def get_row(entity: SyncEntity, row_id: UUID, raw_change: Any) -> PendingRow:
        return rows[entity].setdefault(row_id, PendingRow(entity, row_id, raw_change["id"]))

    for raw_change in raw_changes:
        entity = find_entity(raw_change, entities)
        if entity is None:
            malformed_rejections.append(reject_malformed_change(raw_change, "Unknown entityType."))
            continue
        try:
            parsed = entity.parse_change(raw_change, today)
        except ValueError as error:
            detail = describe_error(error)
            if row_id := find_row_id(raw_change):
                rejection = ChangeRejectedError(SyncRejectionReason.INVALID_FIELDS, detail)
                get_row(entity, row_id, raw_change).record_error(rejection)
            else:
                malformed_rejections.append(reject_malformed_change(raw_change, detail))
            continue
        change = build_change(parsed, raw_change["fields"], now_milliseconds)
        get_row(entity, parsed["id"], raw_change).changes.append(change)
    return Batch({e: list(by_id.values()) for e, by_id in rows.items()}, malformed_rejections)


def find_entity(raw_change: object, entities: Mapping[str, SyncEntity]) -> SyncEntity | None:
    name = raw_change.get("entityType") if isinstance(raw_change, dict) else None
    return entities.get(name) if isinstance(name, str) else None


def find_row_id(raw_change: object) -> UUID | None:
    """Return the id of a change whose envelope is valid, whatever its `fields` hold."""
    try:
        return SyncChange.model_validate(raw_change).id
    except ValidationError:
        return None


def build_change(parsed: ParsedChange, raw_fields: RowValues, now: int) -> Change:
    claimed_time = max(0, convert_to_milliseconds(parsed["updated_at"]))
    is_verbatim = claimed_time <= now and not has_trimmed_value(parsed["fields"], raw_fields)
    return Change(parsed["fields"], claimed_time, is_verbatim)


def has_trimmed_value(fields: RowValues, raw_fields: RowValues) -> bool:
    for name, value in fields.items():
        if type(value) in TRIMMABLE_TYPES and value != raw_fields[get_json_name(name)]:
            return True
    return False


def describe_error(error: ValueError) -> str:
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors())
    return "The change holds text that is not valid Unicode, or is nested too deeply."


def reject_malformed_change(raw_change: object, detail: str) -> SyncRejection:
    def echo_field(name: str) -> str:
        value = raw_change.get(name, "") if isinstance(raw_change, dict) else ""
        return str(value)[:MAX_ECHO_LENGTH].encode(errors="replace").decode()

    return SyncRejection(
        entity_type=echo_field("entityType"),
        id=echo_field("id"),
        reason=SyncRejectionReason.INVALID_FIELDS,
        detail=detail,
    )
