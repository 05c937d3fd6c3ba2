"""The merge rule: the latest change wins, field by field. Pure."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple

RowValues = Mapping[str, Any]
"""Column values by snake_case name."""

MAX_CLAMPED_TIMES = 20
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


class RowState(NamedTuple):
    """A row and its merge metadata. Times are Unix milliseconds."""

    values: RowValues
    # When each field was last written. A field that was never written loses to any change.
    field_times: Mapping[str, int] = {}
    # The time assigned to each recent future-dated change, by its claimed time. A resent change
    # gets the same time again, and so cannot overwrite an edit made in between.
    clamped_times: Mapping[str, int] = {}


def convert_to_milliseconds(instant: datetime) -> int:
    return (instant - UNIX_EPOCH) // MILLISECOND


def convert_to_datetime(milliseconds: int) -> datetime:
    return UNIX_EPOCH + milliseconds * MILLISECOND


def merge_change(state: RowState, fields: RowValues, claimed_time: int, now: int) -> RowState:
    """Apply the `fields` that are not older than the row's. On equal times the change wins."""
    values, field_times, clamped_times = state
    change_time = clamped_times.get(str(claimed_time), claimed_time)
    if change_time > now:
        change_time = now
        entries = sorted({**clamped_times, str(claimed_time): now}.items(), key=lambda e: e[1])
        clamped_times = dict(entries[-MAX_CLAMPED_TIMES:])

    if field_times:
        fields = {n: v for n, v in fields.items() if change_time >= field_times.get(n, change_time)}
    new_times = dict.fromkeys(fields, change_time)
    return RowState({**values, **fields}, {**field_times, **new_times}, clamped_times)


def overwrite_fields(state: RowState, fields: RowValues, now: int) -> RowState:
    """Apply the server's own write, which beats every change made before it."""
    field_times = {name: max(now, state.field_times.get(name, 0) + 1) for name in fields}
    return RowState(
        values={**state.values, **fields},
        field_times={**state.field_times, **field_times},
        clamped_times=state.clamped_times,
    )
