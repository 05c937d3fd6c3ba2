from typing import Annotated, Literal

from pydantic import ConfigDict

from yaylov.core.error_handlers import ErrorResponse
from yaylov.core.schemas import ApiModel, constrain_text, require_all_properties


class ClientMessage(ApiModel):
    """Base of what a client sends. A subclass declares `type: Literal[...]`."""

    # Repeated in the `ack` or `rejection` that answers the message.
    request_id: Annotated[str, constrain_text(64)] | None = None


class ServerEvent(ApiModel):
    """Base of what the server sends. A subclass declares `type: Literal[...]` with its default."""

    # Fields with a default are always sent, so the generated types must not make them optional.
    model_config = ConfigDict(json_schema_extra=require_all_properties)


class AuthMessage(ClientMessage):
    """The first message. Sending it again with a newer token extends the connection."""

    type: Literal["auth"]
    access_token: Annotated[str, constrain_text(2000)]


class PingMessage(ClientMessage):
    type: Literal["ping"]


class AckEvent(ServerEvent):
    """The message was handled and its transaction committed."""

    type: Literal["ack"] = "ack"
    request_id: str | None


class RejectionEvent(ServerEvent):
    type: Literal["rejection"] = "rejection"
    request_id: str | None
    error: ErrorResponse


class SyncRequestedEvent(ServerEvent):
    """The server wrote rows of the user's farm."""

    type: Literal["sync.requested"] = "sync.requested"
