from uuid import UUID

from sqlmodel import Field

from yaylov.core.database import TableModel


class Consultation(TableModel, table=True):
    """Extends the conversation with the same id, which holds the status and the two parties.

    The farmer is the conversation's initiator and the vet its recipient.
    """

    __tablename__ = "consultation"

    id: UUID = Field(primary_key=True, foreign_key="conversation.id", ondelete="CASCADE")
    animal_id: UUID | None = Field(foreign_key="animal.id", ondelete="SET NULL", index=True)
