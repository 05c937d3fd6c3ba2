from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from yaylov.core.database import TableModel


class QueuedMail(TableModel, table=True):
    """A message that the mail server has not accepted yet."""

    __tablename__ = "queued_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null for the message that reports the account's erasure.
    profile_id: UUID | None = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    recipient: str
    subject: str
    text: str
    failure_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
