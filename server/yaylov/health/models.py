import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from yaylov.core.database import create_enum_type, create_sparse_index
from yaylov.sync.models import SyncedModel, create_reference_field, create_version_index


class HealthRecordType(StrEnum):
    ILLNESS = "illness"
    TREATMENT = "treatment"
    VACCINATION = "vaccination"
    CHECKUP = "checkup"


class FeedingTargetType(StrEnum):
    ANIMAL = "animal"
    GROUP = "group"


class HealthRecord(SyncedModel, table=True):
    __tablename__ = "health_record"
    __table_args__ = (
        create_version_index(),
        create_sparse_index("confirmed_by_vet_id"),
        sa.CheckConstraint("dose_ml > 0", name="dose_positive"),
        sa.CheckConstraint("course_day_count >= 1", name="course_day_count_positive"),
    )

    animal_id: UUID = create_reference_field("animal")
    type: HealthRecordType = Field(sa_type=create_enum_type(HealthRecordType))
    date: dt.date
    diagnosis: str | None = None
    # Not a foreign key: a record outlives the reference entry, whose name it keeps.
    medication_id: UUID | None = None
    medication_name: str | None = None
    dose_ml: float | None = None
    course_day_count: int = 1
    # Each holds a `WithdrawalPeriod`.
    meat_withdrawal: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    milk_withdrawal: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    egg_withdrawal: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    vet_name: str | None = None
    notes: str | None = None
    # Not a foreign key: a record stays confirmed after the vet's account is erased.
    confirmed_by_vet_id: UUID | None = None


class Vaccination(SyncedModel, table=True):
    __tablename__ = "vaccination"
    __table_args__ = (create_version_index(), create_sparse_index("confirmed_by_vet_id"))

    animal_id: UUID = create_reference_field("animal")
    vaccine: str
    template_id: UUID | None = None
    due_date: dt.date
    done_date: dt.date | None = None
    booster_after_days: int | None = None
    repeat_interval_months: int | None = None
    vet_name: str | None = None
    notes: str | None = None
    confirmed_by_vet_id: UUID | None = None


class FeedingPlan(SyncedModel, table=True):
    __tablename__ = "feeding_plan"
    __table_args__ = (create_version_index(),)

    name: str
    target_type: FeedingTargetType = Field(sa_type=create_enum_type(FeedingTargetType))
    target_id: UUID
    # Holds `FeedItem` objects.
    items: list[dict[str, Any]] = Field(sa_type=JSONB)
