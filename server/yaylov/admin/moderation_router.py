from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yaylov.admin import deletions, reports, suspension
from yaylov.admin.audit import AdminContextDep
from yaylov.admin.listing import ListParamsDep
from yaylov.admin.schemas import (
    PendingDeletionPage,
    ReportResolution,
    ReportReviewPage,
    SuspensionPage,
)
from yaylov.core.dependencies import SessionDep

router = APIRouter()


@router.get("/reports")
async def list_report_reviews(
    is_resolved: Annotated[bool, Query(alias="isResolved")],
    params: ListParamsDep,
    session: SessionDep,
) -> ReportReviewPage:
    return await reports.list_reports(session, params, is_resolved=is_resolved)


@router.post("/reports/{id}/resolve", status_code=204)
async def resolve_report(id: UUID, body: ReportResolution, context: AdminContextDep) -> None:
    await reports.resolve_report(context, id, body)


@router.post("/products/{id}/restore", status_code=204)
async def restore_hidden_product(id: UUID, context: AdminContextDep) -> None:
    await reports.set_product_hidden(context, id, is_hidden=False)


@router.get("/suspensions")
async def list_suspensions(params: ListParamsDep, session: SessionDep) -> SuspensionPage:
    return await suspension.list_suspensions(session, params)


@router.post("/accounts/{id}/reinstate", status_code=204)
async def reinstate_account(id: UUID, context: AdminContextDep) -> None:
    await suspension.reinstate_account(context, id)


@router.get("/deletions")
async def list_pending_deletions(params: ListParamsDep, session: SessionDep) -> PendingDeletionPage:
    return await deletions.list_pending_deletions(session, params)
