from typing import Annotated
from uuid import UUID

from pydantic import Field

from yaylov.core.schemas import CalendarDate, constrain_text
from yaylov.farm.events.models import (
    BreedingMethod,
    BreedingOutcome,
    FlockChangeReason,
    YieldProduct,
    YieldTargetType,
)
from yaylov.farm.schemas import WeightKg
from yaylov.sync.schemas import NonFutureDate, SyncFields

MAX_HEAD_COUNT_CHANGE = 1_000_000
MAX_YIELD_QUANTITY = 1_000_000
# The largest integer that a JSON number holds exactly on the phone.
MAX_SAFE_INTEGER = 2**53 - 1


class WeighingFields(SyncFields):
    animal_id: UUID
    weight_kg: WeightKg
    weighed_on: NonFutureDate
    is_estimated: bool = False
    recorded_at_ms: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class FlockChangeFields(SyncFields):
    animal_id: UUID
    date: NonFutureDate
    reason: FlockChangeReason
    head_count_change: Annotated[int, Field(ge=-MAX_HEAD_COUNT_CHANGE, le=MAX_HEAD_COUNT_CHANGE)]


class BreedingFields(SyncFields):
    animal_id: UUID
    method: BreedingMethod
    bred_on: NonFutureDate
    sire_id: UUID | None = None
    sire_name: Annotated[str, constrain_text(60, min_length=0)] | None = None
    expected_birth_on: CalendarDate | None = None
    confirmed_on: NonFutureDate | None = None
    outcome: BreedingOutcome | None = None
    ended_on: NonFutureDate | None = None


class DailyYieldFields(SyncFields):
    target_type: YieldTargetType
    target_id: UUID
    product: YieldProduct
    date: NonFutureDate
    quantity: Annotated[float, Field(ge=0, le=MAX_YIELD_QUANTITY)]
