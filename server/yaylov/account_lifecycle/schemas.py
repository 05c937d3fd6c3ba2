from typing import Annotated
from uuid import UUID

from pydantic import Field

from yaylov.core.schemas import ApiModel

MAX_CHECKED_ID_COUNT = 50


class ErasureCheckRequest(ApiModel):
    profile_ids: Annotated[list[UUID], Field(max_length=MAX_CHECKED_ID_COUNT)]


class ErasureCheckResponse(ApiModel):
    erased_profile_ids: list[UUID]
