from datetime import datetime, time
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from yaylov.bookings.models import VisitPlace
from yaylov.bookings.state_machine import BookingStatus, CancellationCause
from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, constrain_text
from yaylov.health.schemas import VetEntry
from yaylov.vets.schemas import SharedAnimal

MIN_SLOT_MINUTES = 15
MAX_SLOT_MINUTES = 240
MAX_PERIOD_COUNT = 42
MAX_SLOTS_PER_DAY = 24 * 60 // MIN_SLOT_MINUTES
MAX_ENTRY_COUNT = 20


def validate_wall_time(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError("must be HH:MM in Tashkent time, without seconds or an offset")
    return value


def count_minutes(value: time) -> int:
    return value.hour * 60 + value.minute


WallTime = Annotated[time, AfterValidator(validate_wall_time)]


class WeeklyPeriod(ApiModel):
    weekday: Annotated[int, Field(ge=1, le=7, description="Monday is 1.")]
    start_time: WallTime
    end_time: WallTime
    slot_minutes: Annotated[int, Field(ge=MIN_SLOT_MINUTES, le=MAX_SLOT_MINUTES)]

    @model_validator(mode="after")
    def require_one_slot(self) -> Self:
        if count_minutes(self.end_time) - count_minutes(self.start_time) < self.slot_minutes:
            raise ValueError("endTime must be at least slotMinutes after startTime")
        return self


class WeeklySchedule(ApiModel):
    periods: Annotated[list[WeeklyPeriod], Field(max_length=MAX_PERIOD_COUNT)]


class SlotResponse(ApiModel):
    id: UUID
    vet_id: UUID
    start: datetime
    end: datetime
    taken: bool
    is_blocked: bool


class SlotPage(Page[SlotResponse]):
    """The horizon bounds the list, so it is always one page."""


class SlotBlocking(ApiModel):
    slot_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_SLOTS_PER_DAY)]
    is_blocked: bool


class BookingCreate(ApiModel):
    id: UUID
    slot_id: UUID
    animal_id: UUID | None = None
    reason: Annotated[str, constrain_text(500)]
    place: VisitPlace = VisitPlace.CLINIC
    address: Annotated[str, constrain_text(200)] | None = None

    @model_validator(mode="after")
    def require_farm_address(self) -> Self:
        if (self.place == VisitPlace.FARM) != (self.address is not None):
            raise ValueError("address is required when place is farm, and only then")
        return self


class BookingClosure(ApiModel):
    note: Annotated[str, constrain_text(300)] | None = None


class BookingCompletion(ApiModel):
    # The animal that `entries` were written for: the farmer may have attached another since.
    animal_id: UUID | None = None
    entries: Annotated[list[VetEntry], Field(max_length=MAX_ENTRY_COUNT)] = []


class BookingResponse(ApiModel):
    id: UUID
    slot_id: UUID | None
    start: datetime
    end: datetime
    status: BookingStatus
    expires_at: datetime | None
    cancellation_cause: CancellationCause | None
    note: str | None
    reason: str
    place: VisitPlace
    address: str | None
    vet_id: UUID
    vet_name: str | None
    vet_phone: str
    clinic: str
    clinic_address: str | None
    farmer_id: UUID
    farmer_name: str | None
    # Null after a decline or cancellation.
    farmer_phone: str | None
    # Both are null for the vet unless the animal is shared now.
    animal_id: UUID | None
    animal: SharedAnimal | None


class BookingPage(Page[BookingResponse]):
    pass


class BookingConversation(ApiModel):
    id: UUID
