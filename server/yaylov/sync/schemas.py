from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, SkipValidation, ValidationInfo

from yaylov.core.schemas import ApiModel, CalendarDate, constrain_text

MAX_BATCH_SIZE = 1000
MAX_PAGE_SIZE = 1000
MAX_CURSOR = 2**53 - 1


def refuse_future_date(value: date, info: ValidationInfo) -> date:
    if info.context and value > info.context["today"]:
        raise ValueError("must not be later than today in Asia/Tashkent")
    return value


# For `SyncFields` only: the sync engine supplies today's date as validation context.
NonFutureDate = Annotated[CalendarDate, AfterValidator(refuse_future_date)]


class SyncFields(ApiModel):
    """Base of an entity's client-writable fields. A field with no default is needed to create."""

    is_deleted: bool = False


class SyncRejectionReason(StrEnum):
    DUPLICATE_TAG = "duplicate_tag"
    INVALID_FIELDS = "invalid_fields"
    INVALID_REFERENCE = "invalid_reference"
    NOT_FOUND = "not_found"
    READ_ONLY = "read_only"


class SyncChange(ApiModel):
    entity_type: str
    id: UUID
    updated_at: AwareDatetime
    fields: dict[str, Any] = Field(description="The changed subset of `<Entity>Fields`.")


class SyncRequest(ApiModel):
    cursor: int = Field(ge=0, le=MAX_CURSOR)
    epoch: Annotated[str, constrain_text(64)] | None = None
    limit: int = Field(
        default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE, description="Page size of `records`."
    )
    # Each change is validated separately, so that an invalid one does not fail the batch.
    changes: list[SkipValidation[SyncChange]] = Field(default=[], max_length=MAX_BATCH_SIZE)


class SyncRejection(ApiModel):
    """The first rejected change of a row. `entityType` and `id` are echoed as sent."""

    entity_type: str
    id: str
    reason: SyncRejectionReason
    detail: str


class SyncRecord(ApiModel):
    entity_type: str
    id: UUID
    updated_at: datetime
    fields: dict[str, Any] = Field(description="The whole row; an absent field is null.")


class SyncResponse(ApiModel):
    rejections: list[SyncRejection]
    records: list[SyncRecord]
    cursor: int
    has_more: bool
    epoch: str
    is_resync_required: bool = Field(description="If true, no change was applied.")
    server_time: datetime
