import datetime as dt
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import create_enum_type, create_sparse_index
from yaylov.farm.models import MAX_WEIGHT_KG, MIN_WEIGHT_KG
from yaylov.sync.models import SyncedModel, create_reference_field, create_version_index


class FlockChangeReason(StrEnum):
    INITIAL = "initial"
    BORN = "born"
    BOUGHT = "bought"
    SOLD = "sold"
    SLAUGHTERED = "slaughtered"
    DIED = "died"
    LOST = "lost"


class BreedingMethod(StrEnum):
    MATING = "mating"
    INSEMINATION = "insemination"


class BreedingOutcome(StrEnum):
    BIRTH = "birth"
    NOT_PREGNANT = "not_pregnant"
    LOSS = "loss"


class YieldTargetType(StrEnum):
    ANIMAL = "animal"
    GROUP = "group"


class YieldProduct(StrEnum):
    MILK = "milk"
    EGG = "egg"


class Weighing(SyncedModel, table=True):
    __tablename__ = "weighing"
    __table_args__ = (
        create_version_index(),
        sa.CheckConstraint(
            f"weight_kg BETWEEN {MIN_WEIGHT_KG} AND {MAX_WEIGHT_KG}", name="weight_range"
        ),
    )

    animal_id: UUID = create_reference_field("animal")
    weight_kg: float
    weighed_on: dt.date
    is_estimated: bool = False
    # Unix milliseconds. Orders the weighings of one day.
    recorded_at_ms: int = Field(sa_type=sa.BigInteger)


class FlockChange(SyncedModel, table=True):
    __tablename__ = "flock_change"
    __table_args__ = (create_version_index(),)

    animal_id: UUID = create_reference_field("animal")
    date: dt.date
    reason: FlockChangeReason = Field(sa_type=create_enum_type(FlockChangeReason))
    # Negative for a loss.
    head_count_change: int


class Breeding(SyncedModel, table=True):
    __tablename__ = "breeding"
    __table_args__ = (create_version_index(), create_sparse_index("sire_id"))

    animal_id: UUID = create_reference_field("animal")
    method: BreedingMethod = Field(sa_type=create_enum_type(BreedingMethod))
    bred_on: dt.date
    sire_id: UUID | None = create_reference_field("animal", is_required=False)
    sire_name: str | None = None
    expected_birth_on: dt.date | None = None
    # The day of the pregnancy check that was positive.
    confirmed_on: dt.date | None = None
    outcome: BreedingOutcome | None = Field(default=None, sa_type=create_enum_type(BreedingOutcome))
    ended_on: dt.date | None = None


class DailyYield(SyncedModel, table=True):
    __tablename__ = "daily_yield"
    __table_args__ = (
        create_version_index(),
        sa.CheckConstraint("quantity >= 0", name="quantity_not_negative"),
    )

    target_type: YieldTargetType = Field(sa_type=create_enum_type(YieldTargetType))
    target_id: UUID
    product: YieldProduct = Field(sa_type=create_enum_type(YieldProduct))
    date: dt.date
    # Litres of milk or number of eggs.
    quantity: float
