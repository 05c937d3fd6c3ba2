from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type, create_modification_time_field
from yaylov.sync.models import SyncedModel, create_version_index


class VetStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    REVOKED = "revoked"


class Vet(TableModel, table=True):
    """Its row lock serialises the vet's new bookings, schedule edits and review decisions."""

    __tablename__ = "vet"
    __table_args__ = (
        sa.Index(None, "status", "submitted_at", "profile_id"),
        sa.CheckConstraint("lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name="position"),
        sa.CheckConstraint(
            "(status IN ('rejected', 'revoked')) = (status_reason IS NOT NULL)",
            name="status_reason",
        ),
    )

    profile_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    clinic: str
    address: str | None = None
    licence_number: str
    phone: str
    lat: float
    lon: float
    status: VetStatus = Field(default=VetStatus.PENDING, sa_type=create_enum_type(VetStatus))
    status_reason: str | None = None
    submitted_at: datetime
    reviewed_at: datetime | None = None
    emergency_until: datetime | None = None
    modified_at: datetime | None = create_modification_time_field()


class VetContact(SyncedModel, table=True):
    """The vet whom the owner calls first in an emergency."""

    __tablename__ = "vet_contact"
    __table_args__ = (create_version_index(),)

    name: str | None = None
    phone: str
    # Set for a contact saved from the directory. No foreign key: it outlives the vet's account.
    vet_id: UUID | None = None
