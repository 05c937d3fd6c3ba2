from datetime import datetime
from typing import Literal
from uuid import UUID

from yaylov.core.pagination import Page
from yaylov.core.schemas import ApiModel
from yaylov.notifications.kinds import NotificationCategory, SubjectType
from yaylov.realtime.schemas import ServerEvent


class NotificationResponse(ApiModel):
    """A muted entry is listed in the inbox but raises no alert."""

    id: UUID
    kind: str
    category: NotificationCategory
    subject_type: SubjectType
    subject_id: UUID
    parameters: dict[str, int | str]
    is_muted: bool
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCount(ApiModel):
    count: int


class NotificationSettings(ApiModel):
    muted_categories: list[NotificationCategory]


class NotificationCategoryUpdate(ApiModel):
    is_enabled: bool


class NotificationNewEvent(ServerEvent):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationResponse
