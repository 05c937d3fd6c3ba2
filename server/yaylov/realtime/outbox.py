import asyncio
from collections.abc import Hashable

MAX_QUEUED_EVENTS = 256


class OutboxFullError(Exception):
    """The client reads too slowly to receive every ordered event."""


class Outbox:
    """The serialised events that one socket has not been sent yet, oldest first."""

    __slots__ = ("_has_events", "_ordered_event_count", "_payloads")

    def __init__(self) -> None:
        self._payloads: dict[Hashable, str] = {}
        self._has_events = asyncio.Event()
        self._ordered_event_count = 0

    def append(self, payload: str) -> None:
        """Queue an event that must not be skipped."""
        if self._ordered_event_count >= MAX_QUEUED_EVENTS:
            raise OutboxFullError
        self._ordered_event_count += 1
        self._payloads[object()] = payload
        self._has_events.set()

    def replace(self, topic: str, payload: str) -> None:
        """Queue the state of `topic` in place of its unsent state, if any."""
        self._payloads[topic] = payload
        self._has_events.set()

    async def pop(self) -> str:
        """Wait for an event and remove it."""
        while not self._payloads:
            self._has_events.clear()
            await self._has_events.wait()
        key = next(iter(self._payloads))
        if not isinstance(key, str):
            self._ordered_event_count -= 1
        return self._payloads.pop(key)
