from fastapi import APIRouter, Depends

from yaylov.accounts.dependencies import get_current_admin
from yaylov.admin import (
    audit,
    licence_router,
    moderation_router,
    overview,
    reference_router,
    vet_router,
)
from yaylov.admin.listing import ListParamsDep
from yaylov.admin.models import AuditAction
from yaylov.admin.schemas import AuditRecordPage, Overview, QueueCounts
from yaylov.core.dependencies import NowDep, SessionDep

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(get_current_admin)])


@router.get("/overview")
async def get_admin_overview(session: SessionDep, now: NowDep) -> Overview:
    return await overview.get_overview(session, now)


@router.get("/queue-counts")
async def get_queue_counts(session: SessionDep) -> QueueCounts:
    return await overview.get_queue_counts(session)


@router.get("/audit-log")
async def list_audit_records(
    params: ListParamsDep, session: SessionDep, action: AuditAction | None = None
) -> AuditRecordPage:
    return await audit.list_audit_records(session, params, action)


router.include_router(reference_router.router)
router.include_router(vet_router.router)
router.include_router(licence_router.router)
router.include_router(moderation_router.router)
