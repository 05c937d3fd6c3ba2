"""Counts the statements and sequential scans of one worker, for the scale benchmark."""

from collections import Counter

import sqlalchemy as sa
from sqlalchemy.ext.asyncio import AsyncEngine

from yaylov.core.schemas import ApiModel

SELECT_SCANNED_ROW_COUNTS = "SELECT relname, seq_tup_read FROM pg_stat_xact_user_tables"


class QueryRecording(ApiModel):
    statement_count: int
    # Rows read by sequential scans, by table. It includes the scans of foreign key triggers.
    scanned_row_counts: dict[str, int]


def fetch_scanned_row_counts(connection: sa.Connection) -> Counter[str]:
    """Use the driver's cursor, so that this statement is not counted."""
    cursor = connection.connection.cursor()
    cursor.execute(SELECT_SCANNED_ROW_COUNTS)
    return Counter(dict(cursor.fetchall()))


class QueryRecorder:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.sync_engine
        self._statement_count = 0
        self._scanned_row_counts: Counter[str] = Counter()
        self._listeners = {
            "begin": self._record_begin,
            "before_cursor_execute": self._record_statement,
            "commit": self._record_commit,
        }

    def start_recording(self) -> None:
        self._statement_count = 0
        self._scanned_row_counts = Counter()
        for name, listener in self._listeners.items():
            sa.event.listen(self._engine, name, listener)

    def stop_recording(self) -> QueryRecording:
        for name, listener in self._listeners.items():
            sa.event.remove(self._engine, name, listener)
        return QueryRecording(
            statement_count=self._statement_count, scanned_row_counts=self._scanned_row_counts
        )

    def _record_begin(self, connection: sa.Connection, *_: object) -> None:
        # The view also holds counts of earlier transactions until PostgreSQL flushes them.
        connection.info["initial_row_counts"] = fetch_scanned_row_counts(connection)

    def _record_statement(self, connection: sa.Connection, *_: object) -> None:
        self._statement_count += 1

    def _record_commit(self, connection: sa.Connection, *_: object) -> None:
        initial_row_counts = connection.info["initial_row_counts"]
        self._scanned_row_counts += fetch_scanned_row_counts(connection) - initial_row_counts
