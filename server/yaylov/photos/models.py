from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from yaylov.core.database import TableModel


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class Photo(TableModel, table=True):
    """Other tables name a photo without a foreign key, because its upload may come later."""

    __tablename__ = "photo"

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    width: int
    height: int
    created_at: datetime
