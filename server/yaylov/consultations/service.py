from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

import sqlalchemy as sa
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from yaylov.accounts.models import Profile
from yaylov.chat.errors import ConversationClosedError
from yaylov.chat.events import publish_conversation_update
from yaylov.chat.models import Conversation, ConversationStatus
from yaylov.chat.queries import get_own_conversation
from yaylov.chat.schemas import MessageCreate
from yaylov.chat.service import close_conversation, open_conversation, send_message, shorten_title
from yaylov.consultations.models import Consultation
from yaylov.consultations.schemas import ConsultationCreate, ConsultationResponse
from yaylov.core.errors import ForbiddenError, NotFoundError
from yaylov.farm.models import Animal
from yaylov.notifications.kinds import SubjectType
from yaylov.photos.models import Photo
from yaylov.vets.errors import TooManyRequestsToVetError
from yaylov.vets.models import Vet, VetStatus
from yaylov.vets.service import lock_vet, require_available_vet
from yaylov.vets.sharing import get_shared_animals, is_photo_of_animals, require_own_animal

MAX_OPEN_CONSULTATIONS_PER_VET = 5

IS_OPEN_CONSULTATION = sa.and_(
    col(Conversation.subject_type) == SubjectType.CONSULTATION,
    col(Conversation.status) != ConversationStatus.CLOSED,
)


async def require_consultation_quota(session: AsyncSession, farmer_id: UUID, vet_id: UUID) -> None:
    statement = select(sa.func.count()).where(
        IS_OPEN_CONSULTATION,
        Conversation.initiator_id == farmer_id,
        Conversation.recipient_id == vet_id,
    )
    if (await session.exec(statement)).one() >= MAX_OPEN_CONSULTATIONS_PER_VET:
        raise TooManyRequestsToVetError


async def create_consultation(
    session: AsyncSession, farmer: Profile, request: ConsultationCreate, now: datetime
) -> None:
    """Open the conversation and send the question. Repeating the id has no further effect."""
    await lock_vet(session, request.vet_id)
    existing = await session.get(Conversation, request.id)
    if existing is not None:
        if existing.initiator_id != farmer.id:
            raise NotFoundError
        return

    await require_available_vet(session, request.vet_id, farmer.id, now)
    await require_own_animal(session, request.animal_id, farmer.id)
    await require_consultation_quota(session, farmer.id, request.vet_id)
    await open_conversation(
        session,
        conversation_id=request.id,
        initiator_id=farmer.id,
        recipient_id=request.vet_id,
        subject_type=SubjectType.CONSULTATION,
        subject_id=request.id,
        subject_title=shorten_title(request.text),
        now=now,
    )
    session.add(Consultation(id=request.id, animal_id=request.animal_id))
    question = MessageCreate(id=uuid5(request.id, "question"), text=request.text)
    await send_message(session, request.id, farmer, question, now)


async def get_own_consultation(
    session: AsyncSession, consultation_id: UUID, profile_id: UUID, *, is_locked: bool = False
) -> tuple[Consultation, Conversation]:
    conversation = await get_own_conversation(
        session, consultation_id, profile_id, is_locked=is_locked
    )
    consultation = await session.get(Consultation, consultation_id)
    if consultation is None:
        raise NotFoundError
    return consultation, conversation


def select_shared_animal_ids(vet_id: UUID) -> SelectOfScalar[Any]:
    return (
        select(Consultation.animal_id)
        .join(Conversation)
        .join(Vet, col(Vet.profile_id) == Conversation.recipient_id)
        .where(IS_OPEN_CONSULTATION, Vet.profile_id == vet_id, Vet.status == VetStatus.VERIFIED)
    )


async def find_visible_animal(
    session: AsyncSession, consultation_id: UUID, viewer_id: UUID
) -> Animal | None:
    consultation, conversation = await get_own_consultation(session, consultation_id, viewer_id)
    animal_id = consultation.animal_id
    if viewer_id != conversation.initiator_id:
        statement = select_shared_animal_ids(viewer_id).where(Consultation.id == consultation_id)
        animal_id = (await session.exec(statement)).first()
    animal = await session.get(Animal, animal_id) if animal_id else None
    return animal if animal and not animal.is_deleted else None


async def describe_consultation(
    session: AsyncSession, consultation_id: UUID, viewer_id: UUID
) -> ConsultationResponse:
    _, conversation = await get_own_consultation(session, consultation_id, viewer_id)
    animal = await find_visible_animal(session, consultation_id, viewer_id)
    farmer = await session.get_one(Profile, conversation.initiator_id)
    vet = await session.get_one(Profile, conversation.recipient_id)
    return ConsultationResponse(
        id=conversation.id,
        status=conversation.status,
        title=conversation.subject_title,
        created_at=conversation.created_at,
        vet_id=vet.id,
        vet_name=vet.name,
        farmer_id=farmer.id,
        farmer_name=farmer.name,
        animal_id=animal.id if animal else None,
        animal=(await get_shared_animals(session, [animal]))[animal.id] if animal else None,
    )


async def set_shared_animal(
    session: AsyncSession, consultation_id: UUID, profile_id: UUID, animal_id: UUID | None
) -> None:
    consultation, conversation = await get_own_consultation(
        session, consultation_id, profile_id, is_locked=True
    )
    if conversation.initiator_id != profile_id:
        raise ForbiddenError("Only the farmer chooses the shared animal.")
    if conversation.status == ConversationStatus.CLOSED:
        raise ConversationClosedError
    await require_own_animal(session, animal_id, profile_id)
    consultation.animal_id = animal_id
    await publish_conversation_update(session, conversation)


async def close_open_consultations(
    session: AsyncSession, condition: sa.ColumnElement[bool], *, skip_locked: bool = False
) -> None:
    statement = (
        select(Conversation)
        .where(IS_OPEN_CONSULTATION, condition)
        .order_by(col(Conversation.id))
        .with_for_update(skip_locked=skip_locked)
    )
    for conversation in await session.exec(statement):
        await close_conversation(session, conversation)


async def can_vet_see_photo(session: AsyncSession, photo: Photo, viewer: Profile) -> bool:
    return await is_photo_of_animals(session, photo, select_shared_animal_ids(viewer.id))
