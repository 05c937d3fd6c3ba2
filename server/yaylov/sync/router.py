from fastapi import APIRouter, Request, Response

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import ContextDep, SessionDep
from yaylov.sync import service
from yaylov.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse)
async def sync_records(
    body: SyncRequest,
    request: Request,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
) -> Response:
    """Applies up to 1,000 changes and returns the records after `cursor`."""
    registry = request.app.state.sync_registry
    content = await service.exchange_changes(session, context, registry, profile.id, body)
    return Response(content, media_type="application/json")
