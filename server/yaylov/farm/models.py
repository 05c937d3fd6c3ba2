from datetime import date
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import create_enum_type, create_sparse_index
from yaylov.sync.models import SyncedModel, create_reference_field, create_version_index

MIN_WEIGHT_KG = 0.1
MAX_WEIGHT_KG = 2000


class Species(StrEnum):
    CATTLE = "cattle"
    SHEEP = "sheep"
    GOAT = "goat"
    HORSE = "horse"
    POULTRY = "poultry"
    OTHER = "other"


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    UNKNOWN = "unknown"


class AnimalStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    DEAD = "dead"


class DisposalReason(StrEnum):
    SOLD = "sold"
    SLAUGHTERED = "slaughtered"
    DIED = "died"
    LOST = "lost"


class Group(SyncedModel, table=True):
    __tablename__ = "animal_group"
    __table_args__ = (create_version_index(),)

    name: str


class Animal(SyncedModel, table=True):
    __tablename__ = "animal"
    __table_args__ = (
        create_version_index(),
        create_sparse_index("group_id"),
        create_sparse_index("mother_id"),
        create_sparse_index("father_id"),
        # Deferrable, so that one statement can swap two tags.
        sa.UniqueConstraint("owner_id", "tag_key", deferrable=True),
        sa.CheckConstraint("tag IS NOT NULL OR is_flock", name="tag_required"),
        sa.CheckConstraint(
            f"weight_kg BETWEEN {MIN_WEIGHT_KG} AND {MAX_WEIGHT_KG}", name="weight_range"
        ),
    )

    tag: str | None = None
    # The trimmed, lower-case tag; null while the animal is deleted.
    tag_key: str | None = None
    name: str | None = None
    species: Species = Field(sa_type=create_enum_type(Species))
    breed: str | None = None
    sex: Sex = Field(sa_type=create_enum_type(Sex))
    birth_date: date | None = None
    is_birth_date_approximate: bool = False
    # The weight at registration. `profiles.get_animal_profiles` gives the current one.
    weight_kg: float | None = None
    weighed_on: date | None = None
    is_weight_estimated: bool = False
    group_id: UUID | None = create_reference_field("animal_group", is_required=False)
    photo_id: UUID | None = None
    notes: str | None = None
    status: AnimalStatus = Field(
        default=AnimalStatus.ACTIVE, sa_type=create_enum_type(AnimalStatus)
    )
    disposal_reason: DisposalReason | None = Field(
        default=None, sa_type=create_enum_type(DisposalReason)
    )
    disposed_on: date | None = None
    disposal_price_uzs: int | None = Field(default=None, sa_type=sa.BigInteger)
    disposal_cause: str | None = None
    acquired_on: date | None = None
    mother_id: UUID | None = create_reference_field("animal", is_required=False)
    father_id: UUID | None = create_reference_field("animal", is_required=False)
    is_flock: bool = False
    # A newborn whose tag number is assigned but not attached yet.
    is_awaiting_tag: bool = False
    registered_on: date | None = None
    sold_lot_id: UUID | None = None
