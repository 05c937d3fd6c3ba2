"""Reads conversations and messages on behalf of one participant."""

from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.chat.models import Conversation, ConversationStatus, Message, UserBlock
from yaylov.chat.schemas import (
    ChatUser,
    ConversationPage,
    ConversationResponse,
    MessagePage,
    MessageResponse,
    ParticipantRole,
)
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.notifications.kinds import SubjectType
from yaylov.photos.models import Photo


def build_participant_condition(profile_id: UUID) -> sa.ColumnElement[bool]:
    return sa.or_(
        col(Conversation.initiator_id) == profile_id, col(Conversation.recipient_id) == profile_id
    )


def build_block_exists(blocker_id: object, blocked_id: object) -> sa.Exists:
    """Each argument is a profile id or a column that holds one."""
    return sa.exists().where(
        col(UserBlock.blocker_id) == blocker_id, col(UserBlock.blocked_id) == blocked_id
    )


async def get_own_conversation(
    session: AsyncSession, conversation_id: UUID, profile_id: UUID, *, is_locked: bool = False
) -> Conversation:
    statement = select(Conversation).where(
        Conversation.id == conversation_id, build_participant_condition(profile_id)
    )
    if is_locked:
        statement = statement.with_for_update(key_share=True)
    result = await session.exec(statement.execution_options(populate_existing=True))
    conversation = result.first()
    if conversation is None:
        raise NotFoundError
    return conversation


def select_conversation_rows(viewer_id: UUID) -> sa.Select[*tuple[Any, ...]]:
    peer_id = sa.case(
        (col(Conversation.initiator_id) == viewer_id, Conversation.recipient_id),
        else_=Conversation.initiator_id,
    )
    is_last_message = sa.and_(
        col(Message.conversation_id) == Conversation.id,
        col(Message.sequence) == Conversation.last_sequence,
    )
    return (
        sa.select(
            Conversation,
            Message,
            col(Profile.name),
            build_block_exists(viewer_id, Profile.id),
            build_block_exists(Profile.id, viewer_id),
        )
        .select_from(Conversation)
        .join(Profile, col(Profile.id) == peer_id)
        .outerjoin(Message, is_last_message)
        .where(build_participant_condition(viewer_id))
    )


def build_conversation_response(row: Any, viewer_id: UUID) -> ConversationResponse:
    conversation, last_message, peer_name, is_peer_blocked, is_blocked_by_peer = row
    peer_id = conversation.get_peer_id(viewer_id)
    is_initiator = conversation.initiator_id == viewer_id
    return ConversationResponse(
        id=conversation.id,
        subject_type=conversation.subject_type,
        subject_id=conversation.subject_id,
        subject_title=conversation.subject_title,
        status=conversation.status,
        role=ParticipantRole.INITIATOR if is_initiator else ParticipantRole.RECIPIENT,
        peer=ChatUser(id=peer_id, name=peer_name or ""),
        last_message=last_message and MessageResponse.model_validate(last_message),
        unread_count=conversation.last_sequence - conversation.get_read_sequence(viewer_id),
        peer_read_sequence=conversation.get_read_sequence(peer_id),
        is_peer_blocked=is_peer_blocked,
        is_blocked_by_peer=is_blocked_by_peer,
        last_activity_at=conversation.last_activity_at,
    )


async def get_conversation_response(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID
) -> ConversationResponse:
    statement: Any = select_conversation_rows(viewer_id).where(
        col(Conversation.id) == conversation_id
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError
    return build_conversation_response(row, viewer_id)


async def list_conversations(
    session: AsyncSession,
    viewer_id: UUID,
    params: PageParams,
    *,
    subject_type: SubjectType | None,
    role: ParticipantRole | None,
    is_closed: bool | None,
) -> ConversationPage:
    # Pressing "Message" on a listing without writing anything shows nothing to the seller.
    statement = select_conversation_rows(viewer_id).where(
        (col(Conversation.last_sequence) > 0)
        | (col(Conversation.subject_type) == SubjectType.CONSULTATION)
    )
    if subject_type is not None:
        statement = statement.where(col(Conversation.subject_type) == subject_type)
    if role is not None:
        is_initiator = col(Conversation.initiator_id) == viewer_id
        statement = statement.where(
            is_initiator if role is ParticipantRole.INITIATOR else ~is_initiator
        )
    if is_closed is not None:
        has_closed_status = col(Conversation.status) == ConversationStatus.CLOSED
        statement = statement.where(has_closed_status if is_closed else ~has_closed_status)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        params,
        order_by=[Conversation.last_activity_at, Conversation.id],
        is_descending=True,
        get_key=lambda row: (row[0].last_activity_at, row[0].id),
    )
    items = [build_conversation_response(row, viewer_id) for row in rows]
    return ConversationPage(items=items, next_cursor=next_cursor)


async def count_unread_messages(session: AsyncSession, viewer_id: UUID) -> int:
    read_sequence = sa.case(
        (col(Conversation.initiator_id) == viewer_id, Conversation.initiator_read_sequence),
        else_=Conversation.recipient_read_sequence,
    )
    result = await session.exec(
        select(func.sum(Conversation.last_sequence - read_sequence)).where(
            build_participant_condition(viewer_id)
        )
    )
    return result.one() or 0


async def list_messages(
    session: AsyncSession, conversation_id: UUID, viewer_id: UUID, params: PageParams
) -> MessagePage:
    await get_own_conversation(session, conversation_id, viewer_id)
    rows, next_cursor = await fetch_page(
        session,
        select(Message).where(Message.conversation_id == conversation_id),
        params,
        order_by=[Message.sequence],
        is_descending=True,
    )
    return MessagePage.from_rows(rows, next_cursor)


async def can_view_chat_photo(session: AsyncSession, photo: Photo, viewer: Profile) -> bool:
    result = await session.exec(
        select(Message.id)
        .join(Conversation)
        .where(
            Message.photo_id == photo.id,
            Message.sender_id == photo.owner_id,
            build_participant_condition(viewer.id),
        )
        .limit(1)
    )
    return result.first() is not None
