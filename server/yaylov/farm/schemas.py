from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from yaylov.core.schemas import ApiModel, CalendarDate, MoneyUzs, constrain_text
from yaylov.farm.models import (
    MAX_WEIGHT_KG,
    MIN_WEIGHT_KG,
    AnimalStatus,
    DisposalReason,
    Sex,
    Species,
)
from yaylov.sync.schemas import NonFutureDate, SyncFields

MAX_TAG_LENGTH = 40

WeightKg = Annotated[float, Field(ge=MIN_WEIGHT_KG, le=MAX_WEIGHT_KG)]


class GroupFields(SyncFields):
    name: Annotated[str, constrain_text(60)]


class AnimalFields(SyncFields):
    tag: Annotated[str, constrain_text(MAX_TAG_LENGTH)] | None = None
    name: Annotated[str, constrain_text(60, min_length=0)] | None = None
    species: Species
    breed: Annotated[str, constrain_text(60, min_length=0)] | None = None
    sex: Sex
    birth_date: NonFutureDate | None = None
    is_birth_date_approximate: bool = False
    weight_kg: WeightKg | None = None
    weighed_on: CalendarDate | None = None
    is_weight_estimated: bool = False
    group_id: UUID | None = None
    photo_id: UUID | None = None
    notes: Annotated[str, constrain_text(2000, min_length=0)] | None = None
    status: AnimalStatus = AnimalStatus.ACTIVE
    disposal_reason: DisposalReason | None = None
    disposed_on: CalendarDate | None = None
    disposal_price_uzs: MoneyUzs | None = None
    disposal_cause: Annotated[str, constrain_text(200, min_length=0)] | None = None
    acquired_on: CalendarDate | None = None
    mother_id: UUID | None = None
    father_id: UUID | None = None
    is_flock: bool = False
    is_awaiting_tag: bool = False
    registered_on: CalendarDate | None = None


class AnimalRecordFields(AnimalFields):
    sold_lot_id: UUID | None = None


class AnimalProfile(ApiModel):
    """What another user sees of an animal, with its current weight: never the owner's notes."""

    tag: str | None
    name: str | None
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    is_birth_date_approximate: bool
    weight_kg: float | None
    weighed_on: date | None
    is_weight_estimated: bool
    is_flock: bool
    head_count: int
    photo_id: UUID | None
