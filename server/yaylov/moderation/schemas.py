from typing import Annotated
from uuid import UUID

from yaylov.core.schemas import ApiModel, constrain_text
from yaylov.moderation.models import ReportReason, ReportTargetType


class ReportCreate(ApiModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    comment: Annotated[str, constrain_text(500, min_length=0)] = ""
