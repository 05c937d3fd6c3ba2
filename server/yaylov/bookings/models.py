from datetime import datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlmodel import Field

from yaylov.bookings.state_machine import BookingStatus, CancellationCause
from yaylov.core.database import TableModel, create_enum_type


class VisitPlace(StrEnum):
    CLINIC = "clinic"
    FARM = "farm"


class WorkingPeriod(TableModel, table=True):
    """Hours that repeat weekly, in Tashkent time, and are divided into slots."""

    __tablename__ = "working_period"
    __table_args__ = (
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name="weekday_range"),
        sa.CheckConstraint("start_time < end_time AND slot_minutes > 0", name="positive_duration"),
        ExcludeConstraint(
            ("vet_id", "="),
            ("weekday", "="),
            (sa.text("tsrange(DATE 'epoch' + start_time, DATE 'epoch' + end_time)"), "&&"),
            name="ex_working_period_overlap",
        ),
    )

    vet_id: UUID = Field(primary_key=True, foreign_key="vet.profile_id", ondelete="CASCADE")
    # ISO 8601: Monday is 1.
    weekday: int = Field(primary_key=True)
    start_time: time = Field(primary_key=True)
    end_time: time
    slot_minutes: int


class Slot(TableModel, table=True):
    """A slot is taken while a booking in one of SLOT_HOLDING_STATUSES names it."""

    __tablename__ = "slot"
    __table_args__ = (
        sa.Index(None, "vet_id", "start"),
        sa.CheckConstraint('start < "end"', name="positive_duration"),
        ExcludeConstraint(
            ("vet_id", "="), (sa.text('tstzrange(start, "end")'), "&&"), name="ex_slot_overlap"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    vet_id: UUID = Field(foreign_key="vet.profile_id", ondelete="CASCADE")
    start: datetime
    end: datetime
    is_blocked: bool = False


class SlotHorizon(TableModel, table=True):
    """When a vet's slots were last generated, so that the job visits each vet once a day."""

    __tablename__ = "slot_horizon"

    vet_id: UUID = Field(primary_key=True, foreign_key="vet.profile_id", ondelete="CASCADE")
    generated_at: datetime = Field(index=True)


class Booking(TableModel, table=True):
    __tablename__ = "booking"
    __table_args__ = (
        sa.Index(
            "uq_booking_held_slot_id",
            "slot_id",
            unique=True,
            postgresql_where=sa.text("status IN ('requested', 'confirmed', 'completed')"),
        ),
        sa.Index(None, "farmer_id", "start", "id"),
        sa.Index(None, "vet_id", "start", "id"),
        sa.Index(None, "created_at"),
        sa.CheckConstraint("farmer_id <> vet_id", name="distinct_parties"),
        sa.CheckConstraint("(place = 'farm') = (address IS NOT NULL)", name="farm_address"),
        sa.CheckConstraint(
            "(status IN ('requested', 'confirmed')) = (expires_at IS NOT NULL)", name="open_expiry"
        ),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancellation_cause IS NOT NULL)", name="cancellation_cause"
        ),
    )

    id: UUID = Field(primary_key=True)
    # Slots are deleted once past or unscheduled, so the booking holds its own start and end.
    slot_id: UUID | None = Field(foreign_key="slot.id", ondelete="SET NULL", index=True)
    start: datetime
    end: datetime
    vet_id: UUID = Field(foreign_key="vet.profile_id", ondelete="CASCADE")
    farmer_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    animal_id: UUID | None = Field(foreign_key="animal.id", ondelete="SET NULL", index=True)
    reason: str
    place: VisitPlace = Field(sa_type=create_enum_type(VisitPlace))
    address: str | None
    status: BookingStatus = Field(sa_type=create_enum_type(BookingStatus))
    expires_at: datetime | None = Field(index=True)
    cancellation_cause: CancellationCause | None = Field(
        default=None, sa_type=create_enum_type(CancellationCause)
    )
    # The explanation given with a decline or cancellation.
    note: str | None = None
    # The health entries written on completion; a repeated request is compared with them.
    entry_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(sa.Uuid))
    created_at: datetime

    def is_open(self, now: datetime) -> bool:
        """False from the moment of expiry, also before the job has cancelled the booking."""
        return self.expires_at is not None and self.expires_at > now
