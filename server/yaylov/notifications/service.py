from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.notifications.kinds import NotificationCategory, NotificationKind
from yaylov.notifications.models import MutedCategory, Notification
from yaylov.notifications.schemas import (
    NotificationNewEvent,
    NotificationPage,
    NotificationResponse,
    NotificationSettings,
)
from yaylov.realtime.publisher import publish_to_user


async def create_notification(
    session: AsyncSession,
    recipient_id: UUID,
    kind: NotificationKind,
    *,
    subject_id: UUID,
    parameters: Mapping[str, int | str] | None = None,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """Add an entry to the recipient's inbox and send it to their open sockets.

    Pass `actor_id` when `parameters` holds another user's name or text.
    """
    if kind.replaces_previous:
        await session.exec(
            delete(Notification).where(
                col(Notification.recipient_id) == recipient_id,
                col(Notification.subject_id) == subject_id,
                col(Notification.kind) == kind.name,
            )
        )
    notification = Notification(
        recipient_id=recipient_id,
        actor_id=actor_id,
        kind=kind.name,
        category=kind.category,
        subject_type=kind.subject_type,
        subject_id=subject_id,
        parameters=dict(parameters or {}),
        is_muted=await session.get(MutedCategory, (recipient_id, kind.category)) is not None,
        created_at=now,
    )
    session.add(notification)
    event = NotificationNewEvent(notification=NotificationResponse.model_validate(notification))
    await publish_to_user(session, recipient_id, event)


def build_unread_condition(recipient_id: UUID) -> ColumnElement[bool]:
    return (col(Notification.recipient_id) == recipient_id) & ~col(Notification.is_read)


async def list_notifications(
    session: AsyncSession, recipient_id: UUID, params: PageParams
) -> NotificationPage:
    rows, next_cursor = await fetch_page(
        session,
        select(Notification).where(Notification.recipient_id == recipient_id),
        params,
        order_by=[Notification.created_at, Notification.id],
        is_descending=True,
    )
    return NotificationPage.from_rows(rows, next_cursor)


async def count_unread(session: AsyncSession, recipient_id: UUID) -> int:
    result = await session.exec(select(func.count()).where(build_unread_condition(recipient_id)))
    return result.one()


async def mark_read(session: AsyncSession, recipient_id: UUID, notification_id: UUID) -> None:
    result = await session.exec(
        update(Notification)
        .where(
            col(Notification.id) == notification_id, col(Notification.recipient_id) == recipient_id
        )
        .values(is_read=True)
    )
    if result.rowcount == 0:
        raise NotFoundError


async def mark_all_read(
    session: AsyncSession, recipient_id: UUID, *, subject_id: UUID | None = None
) -> None:
    statement = update(Notification).where(build_unread_condition(recipient_id))
    if subject_id is not None:
        statement = statement.where(col(Notification.subject_id) == subject_id)
    await session.exec(statement.values(is_read=True))


async def get_notification_settings(
    session: AsyncSession, profile_id: UUID
) -> NotificationSettings:
    result = await session.exec(
        select(MutedCategory.category).where(MutedCategory.profile_id == profile_id)
    )
    return NotificationSettings(muted_categories=sorted(result))


async def set_category_enabled(
    session: AsyncSession, profile_id: UUID, category: NotificationCategory, *, is_enabled: bool
) -> None:
    key = {"profile_id": profile_id, "category": category}
    if is_enabled:
        await session.exec(delete(MutedCategory).filter_by(**key))
    else:
        await session.exec(insert(MutedCategory).values(key).on_conflict_do_nothing())
