from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.chat.blocks import refuse_blocked_pair
from yaylov.chat.errors import ConversationClosedError
from yaylov.chat.events import publish_conversation_update, publish_to_participants
from yaylov.chat.models import Conversation, ConversationStatus, Message
from yaylov.chat.queries import get_own_conversation
from yaylov.chat.schemas import MessageCreate, MessageNewEvent, MessageResponse
from yaylov.core.errors import ConflictError, NotFoundError
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification, mark_all_read
from yaylov.photos.service import refuse_foreign_photo

MAX_TITLE_LENGTH = 80
PREVIEW_LENGTH = 120

MESSAGE_RECEIVED = NotificationKind(
    "chat.messageReceived",
    NotificationCategory.MESSAGES,
    SubjectType.CONVERSATION,
    replaces_previous=True,
)
CONSULTATION_CLOSED = NotificationKind(
    "chat.consultationClosed", NotificationCategory.MESSAGES, SubjectType.CONVERSATION
)


def shorten_title(text: str) -> str:
    """Return one line that names a conversation after a user's `text`."""
    line = " ".join(text.split())
    return line if len(line) <= MAX_TITLE_LENGTH else f"{line[: MAX_TITLE_LENGTH - 1]}…"


async def open_conversation(
    session: AsyncSession,
    *,
    initiator_id: UUID,
    recipient_id: UUID,
    subject_type: SubjectType,
    subject_id: UUID,
    subject_title: str,
    now: datetime,
    conversation_id: UUID | None = None,
) -> Conversation:
    """Return the two users' conversation about the subject, creating it if there is none.

    The caller decides whether the users may talk about the subject.
    """
    if initiator_id == recipient_id:
        raise ConflictError("A conversation needs two different users.")
    participant_ids = sorted([initiator_id, recipient_id])
    conversation_id = conversation_id or uuid5(
        subject_id, "/".join([subject_type, *map(str, participant_ids)])
    )
    conversation = await session.get(Conversation, conversation_id)
    if conversation is None:
        await refuse_blocked_pair(session, initiator_id, recipient_id)
        values = Conversation(
            id=conversation_id,
            initiator_id=initiator_id,
            recipient_id=recipient_id,
            subject_type=subject_type,
            subject_id=subject_id,
            subject_title=subject_title,
            created_at=now,
            last_activity_at=now,
        ).model_dump()
        await session.exec(insert(Conversation).values(values).on_conflict_do_nothing())
        conversation = await session.get_one(Conversation, conversation_id)
    has_same_subject = conversation.subject_id == subject_id
    stored_ids = sorted([conversation.initiator_id, conversation.recipient_id])
    if not has_same_subject or stored_ids != participant_ids:
        raise NotFoundError(f"Conversation {conversation_id} has another subject or other users.")
    return conversation


async def close_conversation(session: AsyncSession, conversation: Conversation) -> None:
    if conversation.status is not ConversationStatus.CLOSED:
        conversation.status = ConversationStatus.CLOSED
        await publish_conversation_update(session, conversation)


async def close_consultation(
    session: AsyncSession, conversation_id: UUID, participant: Profile, now: datetime
) -> None:
    conversation = await get_own_conversation(
        session, conversation_id, participant.id, is_locked=True
    )
    if conversation.subject_type is not SubjectType.CONSULTATION:
        raise ConflictError("Only a consultation can be closed by its participants.")
    if conversation.status is ConversationStatus.CLOSED:
        return
    await close_conversation(session, conversation)
    await notify_peer(session, conversation, participant, CONSULTATION_CLOSED, {}, now)


async def notify_peer(
    session: AsyncSession,
    conversation: Conversation,
    actor: Profile,
    kind: NotificationKind,
    parameters: dict[str, str],
    now: datetime,
) -> None:
    await create_notification(
        session,
        conversation.get_peer_id(actor.id),
        kind,
        subject_id=conversation.id,
        parameters={"name": actor.name or "", **parameters},
        actor_id=actor.id,
        now=now,
    )


async def send_message(
    session: AsyncSession,
    conversation_id: UUID,
    sender: Profile,
    content: MessageCreate,
    now: datetime,
) -> Message:
    """Append a message. Repeating `content.id` returns the stored message and sends nothing."""
    # The lock makes sequence order equal commit order, and so the order of the events.
    conversation = await get_own_conversation(session, conversation_id, sender.id, is_locked=True)
    if stored_message := await session.get(Message, content.id):
        has_same_sender = stored_message.sender_id == sender.id
        if not has_same_sender or stored_message.conversation_id != conversation_id:
            raise NotFoundError(f"Message {content.id} belongs to another sender or conversation.")
        return stored_message
    if conversation.status is ConversationStatus.CLOSED:
        raise ConversationClosedError
    await refuse_blocked_pair(session, conversation.initiator_id, conversation.recipient_id)
    if content.photo_id is not None:
        await refuse_foreign_photo(session, content.photo_id, sender.id)

    is_initiator = sender.id == conversation.initiator_id
    conversation.status = ConversationStatus.OPEN if is_initiator else ConversationStatus.ANSWERED
    conversation.last_activity_at = now
    conversation.last_sequence += 1
    conversation.set_read_sequence(sender.id, conversation.last_sequence)
    message = Message(
        id=content.id,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=sender.id,
        text=content.text,
        photo_id=content.photo_id,
        sent_at=now,
    )
    session.add(message)

    event = MessageNewEvent(
        consultation_id=conversation.id, message=MessageResponse.model_validate(message)
    )
    await publish_to_participants(session, conversation, event)
    preview = {"text": message.text[:PREVIEW_LENGTH]} if message.text else {"context": "photo"}
    await notify_peer(session, conversation, sender, MESSAGE_RECEIVED, preview, now)
    return message


async def mark_conversation_read(
    session: AsyncSession, conversation_id: UUID, reader_id: UUID, sequence: int
) -> None:
    """Mark the messages up to `sequence` as read. The position never moves back."""
    conversation = await get_own_conversation(session, conversation_id, reader_id, is_locked=True)
    sequence = min(sequence, conversation.last_sequence)
    if sequence == conversation.last_sequence:
        await mark_all_read(session, reader_id, subject_id=conversation.id)
    if sequence > conversation.get_read_sequence(reader_id):
        conversation.set_read_sequence(reader_id, sequence)
        await publish_conversation_update(session, conversation)
