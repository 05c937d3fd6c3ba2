from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.chat.errors import BlockedError
from yaylov.chat.events import publish_conversation_update
from yaylov.chat.models import Conversation, UserBlock
from yaylov.chat.queries import build_block_exists, build_participant_condition
from yaylov.chat.schemas import ChatUser, ChatUserPage
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page


async def refuse_blocked_pair(session: AsyncSession, first_id: UUID, second_id: UUID) -> None:
    is_blocked = build_block_exists(first_id, second_id) | build_block_exists(second_id, first_id)
    if (await session.exec(select(is_blocked))).one():
        raise BlockedError


async def find_latest_conversation(
    session: AsyncSession, first_id: UUID, second_id: UUID
) -> Conversation | None:
    result = await session.exec(
        select(Conversation)
        .where(build_participant_condition(first_id), build_participant_condition(second_id))
        .order_by(col(Conversation.last_activity_at).desc())
        .limit(1)
    )
    return result.first()


async def block_user(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    # Only a peer can be blocked: the list of blocked users would reveal any profile's name.
    conversation = await find_latest_conversation(session, blocker_id, blocked_id)
    if conversation is None or blocker_id == blocked_id:
        raise NotFoundError(f"There is no conversation with user {blocked_id}.")
    block = UserBlock(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
    await session.exec(insert(UserBlock).values(block.model_dump()).on_conflict_do_nothing())
    await publish_conversation_update(session, conversation)


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.exec(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    if conversation := await find_latest_conversation(session, blocker_id, blocked_id):
        await publish_conversation_update(session, conversation)


async def list_blocked_users(
    session: AsyncSession, blocker_id: UUID, params: PageParams
) -> ChatUserPage:
    rows, next_cursor = await fetch_page(
        session,
        select(UserBlock.created_at, UserBlock.blocked_id, Profile.name)
        .join(Profile, col(Profile.id) == UserBlock.blocked_id)
        .where(UserBlock.blocker_id == blocker_id),
        params,
        order_by=[UserBlock.created_at, UserBlock.blocked_id],
        is_descending=True,
    )
    items = [ChatUser(id=row.blocked_id, name=row.name or "") for row in rows]
    return ChatUserPage(items=items, next_cursor=next_cursor)
