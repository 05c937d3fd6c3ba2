"""The content of each kind of reference item. Null means unknown, never zero."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic.alias_generators import to_camel

from yaylov.core.schemas import ApiModel, constrain_text, require_all_properties
from yaylov.farm.models import Species
from yaylov.farm.schemas import WeightKg
from yaylov.reference.models import ReferenceKind
from yaylov.reference.rules import ContentRule, RuleError

MAX_LIST_LENGTH = 50
MAX_DAY_COUNT = 3650

Name = Annotated[str, constrain_text(120)]
Sentence = Annotated[str, constrain_text(300)]
Sentences = Annotated[list[Sentence], Field(max_length=MAX_LIST_LENGTH)]
Notes = Annotated[str, constrain_text(2000)]
GuideBody = Annotated[str, constrain_text(20_000)]
Url = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^https?://[^\s\x00]+$")
]
Quantity = Annotated[float, Field(ge=0.0001, le=10_000_000)]
Count = Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)]
Percent = Annotated[float, Field(ge=0, le=100)]
SpeciesList = Annotated[list[Species], Field(min_length=1, max_length=len(Species))]


class ReferenceModel(ApiModel):
    """Defaults let content files omit unknown values; JSON always carries every field."""

    model_config = ConfigDict(json_schema_extra=require_all_properties, validate_default=True)

    @field_validator("name_ru", "title_ru", "body_ru", check_fields=False)
    @classmethod
    def validate_one_language(cls, russian_text: str | None, info: ValidationInfo) -> str | None:
        base_name = str(info.field_name).removesuffix("_ru")
        if russian_text is None and info.data.get(f"{base_name}_uz", "") is None:
            raise RuleError(ContentRule.ONE_LANGUAGE, f"{base_name}Uz or {base_name}Ru is required")
        return russian_text


class WithdrawalStatus(StrEnum):
    PERIOD = "period"
    PROHIBITED = "prohibited"
    UNKNOWN = "unknown"


class WithdrawalPeriod(ApiModel):
    status: WithdrawalStatus
    # May be 0 or fractional: 60 hours is 2.5.
    days: Annotated[float, Field(ge=0, le=MAX_DAY_COUNT)] | None = Field(
        default=None, validate_default=True
    )

    @field_validator("days")
    @classmethod
    def validate_days(cls, days: float | None, info: ValidationInfo) -> float | None:
        if (info.data.get("status") is WithdrawalStatus.PERIOD) != (days is not None):
            rule = ContentRule.REQUIRED if days is None else ContentRule.INVALID
            raise RuleError(rule, "days must be set if and only if status is 'period'")
        return days


UNKNOWN_WITHDRAWAL = WithdrawalPeriod(status=WithdrawalStatus.UNKNOWN)


class DoseBasis(StrEnum):
    PER_KG = "per_kg"
    PER_HEAD = "per_head"
    PER_QUARTER = "per_quarter"
    # `dose_per_kg_ml` is then the amount per day.
    DRINKING_WATER = "drinking_water"


VOLUME_FIELDS = {
    DoseBasis.PER_KG: "dose_per_kg_ml",
    DoseBasis.PER_HEAD: "dose_ml",
    DoseBasis.PER_QUARTER: "dose_ml",
    DoseBasis.DRINKING_WATER: "dose_per_kg_ml",
}


class AdministrationRoute(StrEnum):
    INTRAMUSCULAR = "intramuscular"
    SUBCUTANEOUS = "subcutaneous"
    INTRAVENOUS = "intravenous"
    SLOW_INTRAVENOUS = "slow_intravenous"
    ORAL = "oral"
    TOPICAL = "topical"
    INTRAMAMMARY = "intramammary"
    DRINKING_WATER = "drinking_water"


class Dosage(ReferenceModel):
    """One species and indication. A range has its upper end in the `*_upper` field."""

    species: Species
    routes: Annotated[list[AdministrationRoute], Field(min_length=1, max_length=4)]
    indication_uz: Sentence | None = None
    indication_ru: Sentence | None = None
    dose_basis: DoseBasis
    dose_per_kg_ml: Quantity | None = None
    dose_per_kg_ml_upper: Quantity | None = None
    dose_ml: Quantity | None = None
    dose_ml_upper: Quantity | None = None
    # Of the ingredient whose strength is `strength_mg_per_ml`.
    dose_mg_per_kg: Quantity | None = None
    dose_mg_per_kg_upper: Quantity | None = None
    interval_hours: Count | None = None
    max_treatment_days: Count | None = None
    max_dose_count: Count | None = None
    max_ml_per_site: Quantity | None = None
    max_ml_per_animal: Quantity | None = None
    min_weight_kg: WeightKg | None = None
    max_weight_kg: WeightKg | None = None
    meat_withdrawal: WithdrawalPeriod = UNKNOWN_WITHDRAWAL
    milk_withdrawal: WithdrawalPeriod = UNKNOWN_WITHDRAWAL
    egg_withdrawal: WithdrawalPeriod = UNKNOWN_WITHDRAWAL

    @field_validator("dose_per_kg_ml", "dose_ml")
    @classmethod
    def validate_volume(cls, volume: float | None, info: ValidationInfo) -> float | None:
        if basis := info.data.get("dose_basis"):
            name = to_camel(str(info.field_name))
            is_required = VOLUME_FIELDS[basis] == info.field_name
            if is_required and volume is None:
                raise RuleError(ContentRule.REQUIRED, f"doseBasis '{basis}' requires {name}")
            if not is_required and volume is not None:
                raise RuleError(ContentRule.INVALID, f"doseBasis '{basis}' takes no {name}")
        return volume

    @field_validator("dose_per_kg_ml_upper", "dose_ml_upper", "dose_mg_per_kg_upper")
    @classmethod
    def validate_dose_range(cls, upper: float | None, info: ValidationInfo) -> float | None:
        lower_field = str(info.field_name).removesuffix("_upper")
        lower = info.data.get(lower_field, 0)
        if upper is not None and (lower is None or upper <= lower):
            name = to_camel(lower_field)
            raise RuleError(ContentRule.RANGE, f"{name}Upper requires a smaller {name}")
        return upper

    @field_validator("max_weight_kg")
    @classmethod
    def validate_weight_range(cls, maximum: float | None, info: ValidationInfo) -> float | None:
        if maximum is not None and maximum <= (info.data.get("min_weight_kg") or 0):
            raise RuleError(ContentRule.RANGE, "maxWeightKg must exceed minWeightKg")
        return maximum


class ReferenceContent(ReferenceModel):
    source_name: Name
    source_url: Url
    additional_source_urls: Annotated[list[Url], Field(max_length=MAX_LIST_LENGTH)] = []
    # The name of the veterinarian who reviewed this content; null when none has.
    reviewed_by: Name | None = None


class NamedContent(ReferenceContent):
    name_uz: Name | None = None
    name_ru: Name | None = None
    notes_uz: Notes | None = None
    notes_ru: Notes | None = None


class MedicationCategory(StrEnum):
    ANTIBIOTIC = "antibiotic"
    ANTIPARASITIC = "antiparasitic"
    ANTI_INFLAMMATORY = "anti_inflammatory"
    HORMONE = "hormone"
    MINERAL = "mineral"
    OTHER = "other"


class MedicationForm(StrEnum):
    INJECTION = "injection"
    ORAL = "oral"
    POUR_ON = "pour_on"
    INTRAMAMMARY = "intramammary"
    INFUSION = "infusion"


class MedicationContent(NamedContent):
    """One product at one strength."""

    category: MedicationCategory
    form: MedicationForm
    strength_mg_per_ml: Quantity | None = None
    # The second ingredient of a combination.
    second_strength_mg_per_ml: Quantity | None = None
    strength_iu_per_ml: Quantity | None = None
    contraindications_uz: Sentences = []
    contraindications_ru: Sentences = []
    dosages: Annotated[list[Dosage], Field(min_length=1, max_length=MAX_LIST_LENGTH)]


class GuideContent(ReferenceContent):
    title_uz: Name | None = None
    title_ru: Name | None = None
    # A line that starts with "## " is a heading, and one that starts with "- " is a bullet.
    body_uz: GuideBody | None = None
    body_ru: GuideBody | None = None
    species: SpeciesList
    signs_uz: Sentences = []
    signs_ru: Sentences = []
    medication_ids: Annotated[list[UUID], Field(max_length=MAX_LIST_LENGTH)] = []
    # The farmer must isolate the animal and call a vet instead of treating it.
    requires_isolation: bool = False
    is_emergency: bool = False
    is_zoonotic: bool = False

    @model_validator(mode="after")
    def validate_medications(self) -> Self:
        if self.requires_isolation and self.medication_ids:
            raise ValueError("medicationIds must be empty when requiresIsolation is true")
        return self


class VaccineTemplateContent(NamedContent):
    species: SpeciesList
    first_dose_age_days: Count | None = None
    # Days from the first dose to the second dose of the primary course.
    booster_after_days: Count | None = None
    repeat_interval_months: Annotated[int, Field(ge=1, le=120)] | None = None
    is_once_in_life: bool = False

    @model_validator(mode="after")
    def validate_repetition(self) -> Self:
        if self.is_once_in_life and self.repeat_interval_months is not None:
            raise ValueError("repeatIntervalMonths must be null when isOnceInLife is true")
        return self


class FeedCategory(StrEnum):
    ROUGHAGE = "roughage"
    SUCCULENT = "succulent"
    CONCENTRATE = "concentrate"
    OTHER = "other"


class FeedContent(NamedContent):
    category: FeedCategory
    dry_matter_percent: Percent | None = None
    # Both are on a dry-matter basis; the energy is metabolisable energy for ruminants.
    crude_protein_percent: Percent | None = None
    energy_mj_per_kg: Annotated[float, Field(ge=0, le=40)] | None = None


CONTENT_SCHEMAS: dict[ReferenceKind, type[ReferenceContent]] = {
    ReferenceKind.MEDICATION: MedicationContent,
    ReferenceKind.GUIDE: GuideContent,
    ReferenceKind.VACCINE_TEMPLATE: VaccineTemplateContent,
    ReferenceKind.FEED: FeedContent,
}


class PublishedItem(ReferenceModel):
    id: UUID
    is_retired: bool
    updated_at: datetime


class Medication(MedicationContent, PublishedItem):
    pass


class Guide(GuideContent, PublishedItem):
    pass


class VaccineTemplate(VaccineTemplateContent, PublishedItem):
    pass


class Feed(FeedContent, PublishedItem):
    pass


class ReferenceChanges(ApiModel):
    medications: list[Medication]
    guides: list[Guide]
    vaccine_templates: list[VaccineTemplate]
    feeds: list[Feed]
    next_since: datetime
