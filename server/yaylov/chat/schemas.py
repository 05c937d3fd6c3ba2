from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from yaylov.chat.models import ConversationStatus
from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, constrain_text
from yaylov.notifications.kinds import SubjectType
from yaylov.realtime.schemas import ServerEvent

MAX_MESSAGE_LENGTH = 2000


class ParticipantRole(StrEnum):
    INITIATOR = "initiator"
    RECIPIENT = "recipient"


class MessageCreate(ApiModel):
    id: UUID
    text: Annotated[str, constrain_text(MAX_MESSAGE_LENGTH, min_length=0)] = ""
    photo_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.photo_id is None:
            raise ValueError("text or photoId is required")
        return self


class MessageResponse(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    text: str
    photo_id: UUID | None
    sent_at: datetime


class MessagePage(Page[MessageResponse]):
    pass


class ReadPosition(ApiModel):
    sequence: int = Field(strict=True, ge=0)


class ChatUser(ApiModel):
    id: UUID
    name: str


class ChatUserPage(Page[ChatUser]):
    pass


class ConversationResponse(ApiModel):
    """A conversation as one of its participants sees it; `peer` is the other one."""

    id: UUID
    subject_type: SubjectType
    subject_id: UUID
    subject_title: str
    status: ConversationStatus
    role: ParticipantRole
    peer: ChatUser
    last_message: MessageResponse | None
    unread_count: int
    peer_read_sequence: int
    is_peer_blocked: bool
    is_blocked_by_peer: bool
    last_activity_at: datetime


class ConversationPage(Page[ConversationResponse]):
    pass


class MessageNewEvent(ServerEvent):
    """Sent to both participants. `consultationId` is the conversation's id for any subject."""

    type: Literal["message.new"] = "message.new"
    consultation_id: UUID
    message: MessageResponse


class ConversationUpdatedEvent(ServerEvent):
    """The conversation was read, closed, blocked or unblocked, or its attached animal changed."""

    type: Literal["conversation.updated"] = "conversation.updated"
    conversation_id: UUID
