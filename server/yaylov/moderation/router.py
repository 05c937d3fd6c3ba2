from fastapi import APIRouter, Request

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep
from yaylov.moderation import service
from yaylov.moderation.schemas import ReportCreate

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=204)
async def create_report(
    body: ReportCreate,
    request: Request,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> None:
    context.rate_limiter.record_hit(context.settings.rate_limit_reports, "report", str(profile.id))
    await service.create_report(session, profile.id, body, request.app.state.report_targets, now)
