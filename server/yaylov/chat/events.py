from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.chat.models import Conversation
from yaylov.chat.schemas import ConversationUpdatedEvent
from yaylov.realtime.publisher import publish_to_user
from yaylov.realtime.schemas import ServerEvent


async def publish_to_participants(
    session: AsyncSession, conversation: Conversation, event: ServerEvent
) -> None:
    await publish_to_user(session, conversation.initiator_id, event)
    await publish_to_user(session, conversation.recipient_id, event)


async def publish_conversation_update(session: AsyncSession, conversation: Conversation) -> None:
    event = ConversationUpdatedEvent(conversation_id=conversation.id)
    await publish_to_participants(session, conversation, event)
