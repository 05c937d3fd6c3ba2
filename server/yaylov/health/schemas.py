import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from yaylov.core.schemas import ApiModel, CalendarDate, MoneyUzs, constrain_text
from yaylov.health.models import FeedingTargetType, HealthRecordType
from yaylov.reference.schemas import WithdrawalPeriod, WithdrawalStatus
from yaylov.sync.schemas import NonFutureDate, SyncFields

Name = Annotated[str, constrain_text(200)]
OptionalText = Annotated[str, constrain_text(200, min_length=0)]
Notes = Annotated[str, constrain_text(2000, min_length=0)]
DoseMl = Annotated[float, Field(gt=0, le=100_000)]
CourseDayCount = Annotated[int, Field(ge=1, le=365)]
BoosterAfterDays = Annotated[int, Field(ge=1, le=3650)]
RepeatIntervalMonths = Annotated[int, Field(ge=1, le=120)]


class MedicineFields(ApiModel):
    medication_id: UUID | None = None
    medication_name: OptionalText | None = None
    dose_ml: DoseMl | None = None
    course_day_count: CourseDayCount = 1
    meat_withdrawal: WithdrawalPeriod | None = None
    milk_withdrawal: WithdrawalPeriod | None = None
    egg_withdrawal: WithdrawalPeriod | None = None


class HealthRecordFields(MedicineFields, SyncFields):
    animal_id: UUID
    type: HealthRecordType
    date: NonFutureDate
    diagnosis: OptionalText | None = None
    vet_name: OptionalText | None = None
    notes: Notes | None = None


class HealthRecordRecordFields(HealthRecordFields):
    confirmed_by_vet_id: UUID | None = None


class VaccineFields(ApiModel):
    vaccine: Name
    template_id: UUID | None = None
    booster_after_days: BoosterAfterDays | None = None
    repeat_interval_months: RepeatIntervalMonths | None = None


class VaccinationFields(VaccineFields, SyncFields):
    animal_id: UUID
    due_date: CalendarDate
    done_date: NonFutureDate | None = None
    vet_name: OptionalText | None = None
    notes: Notes | None = None


class VaccinationRecordFields(VaccinationFields):
    confirmed_by_vet_id: UUID | None = None


class FeedItem(ApiModel):
    feed: Name
    feed_id: UUID | None = None
    kg_per_day: Annotated[float, Field(gt=0, le=200)]
    meals_per_day: Annotated[int, Field(ge=1, le=12)]
    price_per_kg_uzs: MoneyUzs | None = None


class FeedingPlanFields(SyncFields):
    name: Annotated[str, constrain_text(60)]
    target_type: FeedingTargetType
    target_id: UUID
    items: Annotated[list[FeedItem], Field(min_length=1, max_length=20)]


class Restriction(ApiModel):
    status: WithdrawalStatus
    # The last restricted day; null unless `status` is period.
    end_date: dt.date | None


class RunningWithdrawal(ApiModel):
    """A product is null when it is free to use."""

    meat: Restriction | None
    milk: Restriction | None
    egg: Restriction | None


class SharedHealthRecord(ApiModel):
    id: UUID
    type: HealthRecordType
    date: dt.date
    diagnosis: str | None
    medication_id: UUID | None
    medication_name: str | None
    dose_ml: float | None
    course_day_count: int
    confirmed_by_vet_id: UUID | None


class SharedVaccination(ApiModel):
    id: UUID
    vaccine: str
    template_id: UUID | None
    due_date: dt.date
    done_date: dt.date | None
    confirmed_by_vet_id: UUID | None


class AnimalHistory(ApiModel):
    """What another person may see of an animal's health. It holds no notes and no names."""

    records: list[SharedHealthRecord]
    vaccinations: list[SharedVaccination]
    withdrawal: RunningWithdrawal


class VetTreatment(MedicineFields):
    date: CalendarDate
    diagnosis: Name
    # The vet's advice, which only the animal's owner sees.
    notes: Notes | None = None


class VetVaccination(VaccineFields):
    done_date: CalendarDate
    notes: Notes | None = None


class VetEntry(ApiModel):
    """What a vet did to an animal during a visit."""

    id: UUID
    treatment: VetTreatment | None = None
    vaccination: VetVaccination | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if (self.treatment is None) == (self.vaccination is None):
            raise ValueError("exactly one of treatment and vaccination must be set")
        return self
