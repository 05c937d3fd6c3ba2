from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, Instant, PhoneNumber, Region, constrain_text
from yaylov.farm.schemas import AnimalProfile
from yaylov.health.schemas import AnimalHistory
from yaylov.sync.schemas import SyncFields
from yaylov.vets.models import VetStatus

# About one metre.
COORDINATE_DIGITS = 5


def round_coordinate(degrees: float) -> float:
    return round(degrees, COORDINATE_DIGITS)


class Party(StrEnum):
    """A side of a booking or consultation. A vet who books a colleague is the farmer."""

    FARMER = "farmer"
    VET = "vet"


class VetApplication(ApiModel):
    clinic: Annotated[str, constrain_text(100)]
    address: Annotated[str, constrain_text(200)] | None = None
    licence_number: Annotated[str, constrain_text(40)]
    phone: PhoneNumber
    lat: Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
    lon: Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]


class EmergencyAvailability(ApiModel):
    """A null `until` switches availability off."""

    until: Instant | None


class SubmittedVetProfile(ApiModel):
    """An application and its review status, which the vet and the admins read."""

    profile_id: UUID
    clinic: str
    address: str | None
    licence_number: str
    phone: str
    lat: float
    lon: float
    status: VetStatus
    status_reason: str | None
    submitted_at: datetime


class OwnVetProfile(SubmittedVetProfile):
    emergency_until: datetime | None


class ListedVet(ApiModel):
    profile_id: UUID
    name: str
    region: Region
    clinic: str
    address: str | None
    phone: str
    lat: float
    lon: float
    verified: Literal[True]
    emergency_available: bool
    emergency_until: datetime | None


class VetPage(Page[ListedVet]):
    # Vets that left the directory after `since`.
    removed_ids: list[UUID]
    # The first page's value is the `since` of the next refresh.
    next_since: datetime


class VetContactFields(SyncFields):
    name: Annotated[str, constrain_text(80)] | None = None
    phone: PhoneNumber
    vet_id: UUID | None = None


class AnimalSharing(ApiModel):
    """A null `animalId` ends the sharing."""

    animal_id: UUID | None


class SharedAnimal(AnimalProfile):
    id: UUID


class SharedAnimalDetail(ApiModel):
    animal: SharedAnimal
    history: AnimalHistory
