from uuid import UUID

from fastapi import APIRouter

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import SessionDep
from yaylov.core.pagination import PageParamsDep
from yaylov.notifications import service
from yaylov.notifications.kinds import NotificationCategory
from yaylov.notifications.schemas import (
    NotificationCategoryUpdate,
    NotificationPage,
    NotificationSettings,
    UnreadCount,
)

inbox_router = APIRouter(prefix="/notifications", tags=["notifications"])
settings_router = APIRouter(prefix="/notification-settings", tags=["notificationSettings"])


@inbox_router.get("")
async def list_notifications(
    params: PageParamsDep, profile: CurrentProfile, session: SessionDep
) -> NotificationPage:
    """Newest first."""
    return await service.list_notifications(session, profile.id, params)


@inbox_router.get("/unread-count")
async def count_unread_notifications(profile: CurrentProfile, session: SessionDep) -> UnreadCount:
    return UnreadCount(count=await service.count_unread(session, profile.id))


@inbox_router.post("/read", status_code=204)
async def mark_all_notifications_read(profile: CurrentProfile, session: SessionDep) -> None:
    await service.mark_all_read(session, profile.id)


@inbox_router.post("/{id}/read", status_code=204)
async def mark_notification_read(id: UUID, profile: CurrentProfile, session: SessionDep) -> None:
    await service.mark_read(session, profile.id, id)


@settings_router.get("")
async def get_notification_settings(
    profile: CurrentProfile, session: SessionDep
) -> NotificationSettings:
    return await service.get_notification_settings(session, profile.id)


@settings_router.put("/{category}")
async def update_notification_category(
    category: NotificationCategory,
    body: NotificationCategoryUpdate,
    profile: CurrentProfile,
    session: SessionDep,
) -> NotificationSettings:
    await service.set_category_enabled(session, profile.id, category, is_enabled=body.is_enabled)
    return await service.get_notification_settings(session, profile.id)
