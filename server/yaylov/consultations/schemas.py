from datetime import datetime
from typing import Annotated
from uuid import UUID

from yaylov.chat.models import ConversationStatus
from yaylov.chat.schemas import MAX_MESSAGE_LENGTH
from yaylov.core.schemas import ApiModel, constrain_text
from yaylov.vets.schemas import SharedAnimal


class ConsultationCreate(ApiModel):
    id: UUID
    vet_id: UUID
    animal_id: UUID | None = None
    # Becomes the first message.
    text: Annotated[str, constrain_text(MAX_MESSAGE_LENGTH)]


class ConsultationResponse(ApiModel):
    """`id` is also the id of the conversation that holds the messages."""

    id: UUID
    status: ConversationStatus
    title: str
    created_at: datetime
    vet_id: UUID
    vet_name: str | None
    farmer_id: UUID
    farmer_name: str | None
    # Both are null for the vet unless the animal is shared now.
    animal_id: UUID | None
    animal: SharedAnimal | None
