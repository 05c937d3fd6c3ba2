from fastapi import APIRouter, Response

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep
from yaylov.data_export import service
from yaylov.data_export.schemas import AccountExport

EXPORT_RATE_LIMIT = "20/hour"

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/export", response_model=AccountExport)
async def export_account(
    profile: CurrentProfile, session: SessionDep, context: ContextDep, now: NowDep
) -> Response:
    """Everything that the server holds on the user. Photos are listed, not embedded."""
    context.rate_limiter.record_hit(EXPORT_RATE_LIMIT, "export", str(profile.id))
    content = await service.build_export(session, profile.id, now)
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})
