from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type


class ReferenceKind(StrEnum):
    MEDICATION = "medication"
    GUIDE = "guide"
    VACCINE_TEMPLATE = "vaccine_template"
    FEED = "feed"


class ReferenceStatus(StrEnum):
    # Never published. A published item keeps its status while it has a draft.
    DRAFT = "draft"
    PUBLISHED = "published"
    RETIRED = "retired"


class ReferenceItem(TableModel, table=True):
    """A medication, guide, vaccine template or feed. Published items are retired, never deleted."""

    __tablename__ = "reference_item"
    __table_args__ = (
        sa.CheckConstraint(
            "(status = 'draft') = (published_content IS NULL)", name="published_content"
        ),
        sa.CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="published_at"),
    )

    id: UUID = Field(primary_key=True)
    kind: ReferenceKind = Field(sa_type=create_enum_type(ReferenceKind))
    status: ReferenceStatus = Field(
        default=ReferenceStatus.DRAFT, sa_type=create_enum_type(ReferenceStatus)
    )
    # Both hold the JSON form of `schemas.CONTENT_SCHEMAS[kind]`.
    published_content: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    draft_content: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # Incremented by every write, so that an editor can detect a concurrent one.
    version: int = 0
    # The `version` that the loader last wrote; null for an item that an admin created.
    loaded_version: int | None = None
    # When phones' view of the item last changed: the cursor of GET /reference.
    published_at: datetime | None = Field(default=None, index=True)
    updated_at: datetime

    @property
    def is_admin_edited(self) -> bool:
        return self.version != self.loaded_version
