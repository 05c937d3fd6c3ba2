from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type


class ReportTargetType(StrEnum):
    PRODUCT = "product"
    LOT = "lot"
    USER = "user"


class ReportReason(StrEnum):
    FRAUD = "fraud"
    PROHIBITED = "prohibited"
    MISLEADING = "misleading"
    ABUSE = "abuse"
    SPAM = "spam"
    OTHER = "other"


class Report(TableModel, table=True):
    __tablename__ = "report"
    __table_args__ = (
        sa.Index(
            "uq_report_unresolved",
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where=sa.text("resolved_at IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    reporter_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    target_type: ReportTargetType = Field(sa_type=create_enum_type(ReportTargetType))
    target_id: UUID
    # The seller of a reported product or lot, or the reported user.
    target_owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    comment: str
    created_at: datetime
    resolved_at: datetime | None = None
