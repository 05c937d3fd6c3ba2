import asyncio
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import chain, islice
from uuid import UUID

from yaylov.realtime.connection import CloseCode, Connection
from yaylov.realtime.envelope import Audience, Envelope

MAX_CONNECTIONS_PER_USER = 10

# A topic writes to its subscribers in batches, with a delay after each. One uninterrupted pass over
# thousands of sockets would suspend the worker's transactions while they hold their row locks.
BROADCAST_BATCH_SIZE = 100
BROADCAST_DELAY_SECONDS = 0.004


@dataclass(slots=True)
class Topic:
    name: str
    subscribers: set[Connection] = field(default_factory=set)
    payload: str = ""
    # The subscribers that lack `payload`, as an ordered set: the longest waiting is first.
    stale_subscribers: dict[Connection, None] = field(default_factory=dict)
    is_broadcasting: bool = False

    def publish(self, payload: str) -> None:
        self.payload = payload
        self.stale_subscribers.update(dict.fromkeys(self.subscribers))
        if not self.is_broadcasting:
            self._send_batch()

    def remove(self, connection: Connection) -> None:
        self.subscribers.remove(connection)
        self.stale_subscribers.pop(connection, None)

    def _send_batch(self) -> None:
        batch = list(islice(self.stale_subscribers, BROADCAST_BATCH_SIZE))
        for connection in batch:
            del self.stale_subscribers[connection]
            connection.outbox.replace(self.name, self.payload)
        self.is_broadcasting = bool(batch)
        if self.is_broadcasting:
            # Queued behind the writer tasks that were just woken, so the delay starts after them.
            loop = asyncio.get_running_loop()
            loop.call_soon(loop.call_later, BROADCAST_DELAY_SECONDS, self._send_batch)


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
        topic = self._topics[topic_name]
        topic.remove(connection)
        if not topic.subscribers:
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
