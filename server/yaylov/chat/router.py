from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.chat import blocks, queries, service
from yaylov.chat.schemas import (
    ChatUserPage,
    ConversationPage,
    ConversationResponse,
    MessageCreate,
    MessagePage,
    MessageResponse,
    ParticipantRole,
    ReadPosition,
)
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep
from yaylov.core.pagination import PageParamsDep
from yaylov.notifications.kinds import SubjectType
from yaylov.notifications.schemas import UnreadCount

conversation_router = APIRouter(prefix="/conversations", tags=["conversations"])
message_router = APIRouter(prefix="/conversations/{id}/messages", tags=["messages"])
block_router = APIRouter(prefix="/blocked-users", tags=["blockedUsers"])


@conversation_router.get("")
async def list_conversations(
    params: PageParamsDep,
    profile: CurrentProfile,
    session: SessionDep,
    subject_type: Annotated[SubjectType | None, Query(alias="subjectType")] = None,
    role: ParticipantRole | None = None,
    is_closed: Annotated[bool | None, Query(alias="isClosed")] = None,
) -> ConversationPage:
    """Latest activity first. A conversation with no message is listed only as a consultation."""
    return await queries.list_conversations(
        session, profile.id, params, subject_type=subject_type, role=role, is_closed=is_closed
    )


@conversation_router.get("/unread-count")
async def count_unread_messages(profile: CurrentProfile, session: SessionDep) -> UnreadCount:
    return UnreadCount(count=await queries.count_unread_messages(session, profile.id))


@conversation_router.get("/{id}")
async def get_conversation(
    id: UUID, profile: CurrentProfile, session: SessionDep
) -> ConversationResponse:
    return await queries.get_conversation_response(session, id, profile.id)


@conversation_router.post("/{id}/read", status_code=204)
async def mark_conversation_read(
    id: UUID, body: ReadPosition, profile: CurrentProfile, session: SessionDep
) -> None:
    await service.mark_conversation_read(session, id, profile.id, body.sequence)


@conversation_router.post("/{id}/close", status_code=204)
async def close_conversation(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> None:
    """Either participant can close a consultation."""
    await service.close_consultation(session, id, profile, now)


@message_router.get("")
async def list_messages(
    id: UUID, params: PageParamsDep, profile: CurrentProfile, session: SessionDep
) -> MessagePage:
    """Newest first."""
    return await queries.list_messages(session, id, profile.id, params)


@message_router.post("")
async def send_message(
    id: UUID,
    body: MessageCreate,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> MessageResponse:
    context.rate_limiter.record_hit(
        context.settings.rate_limit_chat_messages, "chat_message", str(profile.id)
    )
    message = await service.send_message(session, id, profile, body, now)
    return MessageResponse.model_validate(message)


@block_router.get("")
async def list_blocked_users(
    params: PageParamsDep, profile: CurrentProfile, session: SessionDep
) -> ChatUserPage:
    return await blocks.list_blocked_users(session, profile.id, params)


@block_router.put("/{id}", status_code=204)
async def block_user(id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep) -> None:
    """Stops messages in both directions. The two users must have a conversation."""
    await blocks.block_user(session, profile.id, id, now)


@block_router.delete("/{id}", status_code=204)
async def unblock_user(id: UUID, profile: CurrentProfile, session: SessionDep) -> None:
    await blocks.unblock_user(session, profile.id, id)
