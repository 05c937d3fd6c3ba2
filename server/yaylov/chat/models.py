from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type
from yaylov.notifications.kinds import SubjectType


class ConversationStatus(StrEnum):
    """Open while the initiator wrote last, answered while the recipient did. Closed is final."""

    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Conversation(TableModel, table=True):
    __tablename__ = "conversation"
    __table_args__ = (
        sa.Index(None, "last_activity_at", postgresql_where=sa.text("status <> 'closed'")),
        sa.CheckConstraint("initiator_id <> recipient_id", name="two_participants"),
        sa.CheckConstraint(
            "GREATEST(initiator_read_sequence, recipient_read_sequence) <= last_sequence",
            name="read_within_messages",
        ),
    )

    id: UUID = Field(primary_key=True)
    initiator_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    recipient_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    subject_type: SubjectType = Field(sa_type=create_enum_type(SubjectType))
    subject_id: UUID = Field(index=True)
    subject_title: str
    status: ConversationStatus = Field(
        default=ConversationStatus.OPEN, sa_type=create_enum_type(ConversationStatus)
    )
    last_sequence: int = 0
    initiator_read_sequence: int = 0
    recipient_read_sequence: int = 0
    created_at: datetime
    last_activity_at: datetime

    def get_peer_id(self, participant_id: UUID) -> UUID:
        return self.recipient_id if participant_id == self.initiator_id else self.initiator_id

    def get_read_sequence(self, participant_id: UUID) -> int:
        if participant_id == self.initiator_id:
            return self.initiator_read_sequence
        return self.recipient_read_sequence

    def set_read_sequence(self, participant_id: UUID, sequence: int) -> None:
        if participant_id == self.initiator_id:
            self.initiator_read_sequence = sequence
        else:
            self.recipient_read_sequence = sequence


class Message(TableModel, table=True):
    __tablename__ = "message"
    __table_args__ = (
        sa.UniqueConstraint("conversation_id", "sequence"),
        sa.CheckConstraint("text <> '' OR photo_id IS NOT NULL", name="has_content"),
    )

    id: UUID = Field(primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversation.id", ondelete="CASCADE")
    # 1, 2, 3, ... within the conversation, so a client can detect a missed message.
    sequence: int
    sender_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    text: str
    photo_id: UUID | None = Field(index=True)
    sent_at: datetime


class UserBlock(TableModel, table=True):
    """Stops messages in both directions."""

    __tablename__ = "user_block"
    __table_args__ = (sa.CheckConstraint("blocker_id <> blocked_id", name="two_users"),)

    blocker_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    blocked_id: UUID = Field(
        foreign_key="profile.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime
