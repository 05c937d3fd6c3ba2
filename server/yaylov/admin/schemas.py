from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from yaylov.admin.models import AuditAction
from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel, Instant, Region, constrain_text
from yaylov.market.models import LicenceStatus
from yaylov.moderation.models import ReportReason, ReportTargetType
from yaylov.reference.models import ReferenceKind, ReferenceStatus
from yaylov.reference.rules import RuleViolation
from yaylov.reference.schemas import (
    CONTENT_SCHEMAS,
    FeedContent,
    GuideContent,
    MedicationContent,
    VaccineTemplateContent,
)
from yaylov.vets.schemas import SubmittedVetProfile

Reason = Annotated[str, constrain_text(500)]
AnyContent = MedicationContent | GuideContent | VaccineTemplateContent | FeedContent


class ReasonRequest(ApiModel):
    reason: Reason


class AccountSummary(ApiModel):
    id: UUID
    name: str | None
    email: str | None
    region: Region | None
    is_suspended: bool


class EditableItem(ApiModel):
    id: UUID
    kind: ReferenceKind
    status: ReferenceStatus
    version: int
    published_content: AnyContent | None
    draft_content: AnyContent | None
    updated_at: datetime


class EditableItemList(ApiModel):
    items: list[EditableItem]


class ItemVersion(ApiModel):
    # The version that the admin loaded; 0 for a new item.
    version: Annotated[int, Field(ge=0)]


class ItemWrite(ItemVersion):
    kind: ReferenceKind
    content: AnyContent

    @field_validator("content", mode="before")
    @classmethod
    def parse_content(cls, value: Any, info: ValidationInfo) -> Any:
        kind = info.data.get("kind")
        return CONTENT_SCHEMAS[kind].model_validate(value) if kind else value


class RuleCheckRequest(ApiModel):
    kind: ReferenceKind
    # A form's content, which may be invalid in any way.
    content: dict[str, Any]


class RuleCheck(ApiModel):
    violations: list[RuleViolation]


class DoseMismatchResponse(ApiModel):
    dosage_index: int
    dose_per_kg_ml: float
    expected_per_kg_ml: float


class DoseCheck(ApiModel):
    mismatches: list[DoseMismatchResponse]


class VetReview(SubmittedVetProfile):
    account: AccountSummary


class VetReviewPage(Page[VetReview]):
    pass


class VetVerification(ApiModel):
    # Identifies the application that the admin read.
    submitted_at: Instant


class LicenceReview(ApiModel):
    profile_id: UUID
    account: AccountSummary
    shop_name: str
    phone: str
    licence_number: str
    licence_status: LicenceStatus
    licence_submitted_at: datetime
    licence_rejection_reason: str | None


class LicenceReviewPage(Page[LicenceReview]):
    pass


class LicenceDecision(ApiModel):
    # The number that the admin read.
    licence_number: Annotated[str, constrain_text(200)]
    # Null approves the licence.
    rejection_reason: Reason | None


class ReportReview(ApiModel):
    id: UUID
    reporter: AccountSummary
    owner: AccountSummary
    target_type: ReportTargetType
    target_id: UUID
    # The next five are null for a reported user; a lot has no title and no photo of its own.
    title: str | None
    description: str | None
    price_uzs: int | None
    photo_id: UUID | None
    is_hidden: bool | None
    reason: ReportReason
    comment: str
    created_at: datetime
    resolved_at: datetime | None


class ReportReviewPage(Page[ReportReview]):
    pass


class ReportAction(StrEnum):
    DISMISS = "dismiss"
    HIDE = "hide"
    SUSPEND = "suspend"


class ReportResolution(ApiModel):
    action: ReportAction
    reason: Reason | None = None

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if self.action is not ReportAction.DISMISS and self.reason is None:
            raise ValueError(f"action '{self.action}' requires a reason")
        return self


class Suspension(ApiModel):
    id: UUID
    account: AccountSummary
    suspended_at: datetime
    reason: str | None


class SuspensionPage(Page[Suspension]):
    pass


class PendingDeletion(ApiModel):
    id: UUID
    account: AccountSummary
    deletion_requested_at: datetime
    deletion_due_at: datetime


class PendingDeletionPage(Page[PendingDeletion]):
    pass


class AuditRecord(ApiModel):
    id: int
    action: AuditAction
    created_at: datetime
    actor: AccountSummary | None
    account: AccountSummary | None
    title: str | None
    reason: str | None
    # A reference item before and after the action, in the schema of that time.
    previous_content: dict[str, Any] | None
    content: dict[str, Any] | None


class AuditRecordPage(Page[AuditRecord]):
    pass


class QueueCounts(ApiModel):
    vets: int
    licences: int
    reports: int
    deletions: int


class OverviewTotals(ApiModel):
    accounts: int
    verified_vets: int
    listed_products: int
    live_lots: int


class DailyActivity(ApiModel):
    date: date
    accounts: int
    bookings: int
    orders: int
    lots: int


class RegionAccountCount(ApiModel):
    region: Region
    account_count: int


class Overview(ApiModel):
    totals: OverviewTotals
    days: list[DailyActivity]
    regions: list[RegionAccountCount]
