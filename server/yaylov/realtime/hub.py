import asyncio
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from yaylov.realtime.connection import CloseCode, Connection
from yaylov.realtime.envelope import Audience, Envelope

MAX_CONNECTIONS_PER_USER = 10

# After a broadcast is written, a topic waits this long per subscriber before the next one, so
# that a busy topic leaves the worker time for requests.
BROADCAST_DELAY_SECONDS_PER_SUBSCRIBER = 50e-6


@dataclass(slots=True)
class Topic:
    name: str
    subscribers: set[Connection] = field(default_factory=set)
    pending_payload: str | None = None
    is_throttled: bool = False

    def publish(self, payload: str) -> None:
        self.pending_payload = payload
        if not self.is_throttled:
            self._broadcast()

    def _broadcast(self) -> None:
        payload, self.pending_payload = self.pending_payload, None
        self.is_throttled = payload is not None
        if payload is None:
            return
        for connection in self.subscribers:
            connection.outbox.replace(self.name, payload)
        # Queued behind the writer tasks that were just woken, so the delay starts after them.
        asyncio.get_running_loop().call_soon(self._schedule_broadcast)

    def _schedule_broadcast(self) -> None:
        delay_seconds = len(self.subscribers) * BROADCAST_DELAY_SECONDS_PER_SUBSCRIBER
        asyncio.get_running_loop().call_later(delay_seconds, self._broadcast)


class Hub:
    """Routes published events to the sockets of this worker."""

    def __init__(self) -> None:
        # Set while the worker receives published events.
        self.is_listening = asyncio.Event()
        self._connections_by_user: dict[UUID, list[Connection]] = {}
        self._topics: dict[str, Topic] = {}

    def add(self, connection: Connection) -> None:
        self._connections_by_user.setdefault(connection.profile_id, []).append(connection)

    def close_excess_connections(self, profile_id: UUID) -> None:
        """Close the user's oldest sockets past the limit."""
        for connection in self._connections_by_user[profile_id][:-MAX_CONNECTIONS_PER_USER]:
            connection.close(CloseCode.RATE_LIMITED)

    def remove(self, connection: Connection) -> None:
        for topic_name in list(connection.topics):
            self.unsubscribe(connection, topic_name)
        connections = self._connections_by_user[connection.profile_id]
        connections.remove(connection)
        if not connections:
            del self._connections_by_user[connection.profile_id]

    def subscribe(self, connection: Connection, topic_name: str) -> None:
        connection.topics.add(topic_name)
        self._topics.setdefault(topic_name, Topic(topic_name)).subscribers.add(connection)

    def unsubscribe(self, connection: Connection, topic_name: str) -> None:
        if topic_name not in connection.topics:
            return
        connection.topics.remove(topic_name)
        subscribers = self._topics[topic_name].subscribers
        subscribers.remove(connection)
        if not subscribers:
            del self._topics[topic_name]

    def dispatch(self, envelope: Envelope) -> None:
        if envelope.audience is Audience.TOPIC:
            if topic := self._topics.get(envelope.target):
                topic.publish(envelope.payload)
            return
        for connection in self._connections_by_user.get(UUID(envelope.target), []):
            connection.send(envelope.payload)

    def close_auth_session(self, auth_session_id: UUID) -> None:
        for connection in self._iterate_connections():
            if connection.auth_session_id == auth_session_id:
                connection.close(CloseCode.UNAUTHORIZED)

    def close_all(self, code: CloseCode) -> None:
        for connection in self._iterate_connections():
            connection.close(code)

    def _iterate_connections(self) -> Iterator[Connection]:
        return chain.from_iterable(self._connections_by_user.values())
