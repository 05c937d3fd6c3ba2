"""Lets a domain declare the socket messages that it handles and the events that it sends."""

from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import reduce
from operator import or_
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, RootModel, create_model
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.realtime.connection import Connection
from yaylov.realtime.errors import TooManyTopicsError
from yaylov.realtime.hub import Hub
from yaylov.realtime.schemas import (
    AckEvent,
    AuthMessage,
    ClientMessage,
    PingMessage,
    RejectionEvent,
    ServerEvent,
    SyncRequestedEvent,
)

MAX_TOPICS_PER_CONNECTION = 200


@dataclass(frozen=True)
class SocketContext:
    """What a handler gets for one message. `session` commits before the `ack` is sent."""

    app_context: AppContext
    session: AsyncSession
    now: datetime
    hub: Hub
    connection: Connection

    @property
    def profile_id(self) -> UUID:
        return self.connection.profile_id

    def subscribe(self, topic: str) -> None:
        """Call it before reading the topic's state, so that no change falls in between."""
        topics = self.connection.topics
        if topic not in topics and len(topics) >= MAX_TOPICS_PER_CONNECTION:
            raise TooManyTopicsError
        self.hub.subscribe(self.connection, topic)

    def unsubscribe(self, topic: str) -> None:
        self.hub.unsubscribe(self.connection, topic)


MessageT = TypeVar("MessageT", bound=ClientMessage)
# A returned event is sent to the message's socket only.
Handler = Callable[[SocketContext, MessageT], Awaitable[ServerEvent | None]]


class SocketRouter:
    """Listed in `Domain.socket_routers`. `events` are the event classes that the domain sends."""

    def __init__(self, events: Sequence[type[ServerEvent]] = ()) -> None:
        self.events = events
        self.handlers: dict[type[ClientMessage], Handler[Any]] = {}

    def handle(
        self, message_class: type[MessageT]
    ) -> Callable[[Handler[MessageT]], Handler[MessageT]]:
        def register_handler(handler: Handler[MessageT]) -> Handler[MessageT]:
            self.handlers[message_class] = handler
            return handler

        return register_handler


def create_union_model(name: str, members: Iterable[type[BaseModel]]) -> type[RootModel[Any]]:
    union = reduce(or_, members)
    return create_model(name, __base__=RootModel[Any], root=(union, Field(discriminator="type")))


class SocketProtocol:
    """The messages and events of all domains together."""

    def __init__(self, routers: Sequence[SocketRouter]) -> None:
        self.handlers = {
            message_class: handler
            for router in routers
            for message_class, handler in router.handlers.items()
        }
        domain_events = [event for router in routers for event in router.events]
        self.message_model = create_union_model(
            "SocketClientMessage", [AuthMessage, PingMessage, *self.handlers]
        )
        self.event_model = create_union_model(
            "SocketServerEvent", [AckEvent, RejectionEvent, SyncRequestedEvent, *domain_events]
        )
