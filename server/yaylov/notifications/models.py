from datetime import datetime
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type
from yaylov.notifications.kinds import NotificationCategory, SubjectType


class Notification(TableModel, table=True):
    __tablename__ = "notification"
    __table_args__ = (
        sa.Index(None, "recipient_id", "created_at", "id"),
        sa.Index(None, "recipient_id", "subject_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    recipient_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    # The user whose name or text is in `parameters`; the entry is deleted with their account.
    actor_id: UUID | None = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    kind: str
    category: NotificationCategory = Field(sa_type=create_enum_type(NotificationCategory))
    subject_type: SubjectType = Field(sa_type=create_enum_type(SubjectType))
    subject_id: UUID
    parameters: dict[str, int | str] = Field(sa_type=JSONB)
    # Whether the category was switched off when the entry was created.
    is_muted: bool
    is_read: bool = False
    created_at: datetime = Field(index=True)


class MutedCategory(TableModel, table=True):
    __tablename__ = "muted_category"

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    category: NotificationCategory = Field(
        sa_type=create_enum_type(NotificationCategory), primary_key=True
    )
