from fastapi import APIRouter

from yaylov.core.dependencies import SessionDep
from yaylov.core.schemas import Instant
from yaylov.reference import service
from yaylov.reference.schemas import ReferenceChanges

router = APIRouter(tags=["reference"])


@router.get("/reference")
async def get_reference(session: SessionDep, since: Instant | None = None) -> ReferenceChanges:
    """Returns the items published or retired after `since`; all of them when it is absent."""
    return await service.get_changes(session, since)
