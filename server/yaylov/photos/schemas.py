from uuid import UUID

from yaylov.core.schemas import ApiModel


class PhotoResponse(ApiModel):
    id: UUID
    width: int
    height: int
