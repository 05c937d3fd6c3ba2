from uuid import UUID

import sqlalchemy as sa
from fastapi import APIRouter
from sqlmodel import col

from yaylov.accounts.models import Profile
from yaylov.admin.audit import AdminContext, AdminContextDep
from yaylov.admin.listing import (
    ListParamsDep,
    build_account_object,
    fetch_list,
    select_account_text,
)
from yaylov.admin.models import AuditAction
from yaylov.admin.schemas import ReasonRequest, VetReviewPage, VetVerification
from yaylov.core.dependencies import SessionDep
from yaylov.vet_lifecycle import service as lifecycle
from yaylov.vets.models import Vet, VetStatus

router = APIRouter(prefix="/vets")


async def record_decision(context: AdminContext, action: AuditAction, vet: Vet) -> None:
    await context.record_action(
        action, account_id=vet.profile_id, title=vet.licence_number, reason=vet.status_reason
    )


@router.get("")
async def list_vet_reviews(
    status: VetStatus, params: ListParamsDep, session: SessionDep
) -> VetReviewPage:
    statement = sa.select(Vet.get_table(), build_account_object().label("account"))
    return await fetch_list(
        session,
        VetReviewPage,
        statement.join_from(Vet, Profile).where(col(Vet.status) == status),
        params,
        search_columns=[
            select_account_text(Vet.profile_id),
            Vet.clinic,
            Vet.licence_number,
            Vet.phone,
        ],
        order_by=[Vet.submitted_at, Vet.profile_id],
    )


@router.post("/{id}/verify", status_code=204)
async def verify_vet(id: UUID, body: VetVerification, context: AdminContextDep) -> None:
    vet = await lifecycle.verify_vet(
        context.session, id, submitted_at=body.submitted_at, now=context.now
    )
    await record_decision(context, AuditAction.VERIFY_VET, vet)


@router.post("/{id}/reject", status_code=204)
async def reject_vet(id: UUID, body: ReasonRequest, context: AdminContextDep) -> None:
    vet = await lifecycle.reject_vet(context.session, id, reason=body.reason, now=context.now)
    await record_decision(context, AuditAction.REJECT_VET, vet)


@router.post("/{id}/revoke", status_code=204)
async def revoke_vet(id: UUID, body: ReasonRequest, context: AdminContextDep) -> None:
    vet = await lifecycle.revoke_vet(context.session, id, reason=body.reason, now=context.now)
    await record_decision(context, AuditAction.REVOKE_VET, vet)
