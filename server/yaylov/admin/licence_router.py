from uuid import UUID

import sqlalchemy as sa
from fastapi import APIRouter
from sqlmodel import col

from yaylov.accounts.models import Profile
from yaylov.admin.audit import AdminContextDep
from yaylov.admin.listing import (
    ListParamsDep,
    build_account_object,
    fetch_list,
    select_account_text,
)
from yaylov.admin.models import AuditAction
from yaylov.admin.schemas import LicenceDecision, LicenceReviewPage
from yaylov.core.dependencies import SessionDep
from yaylov.market.administration import review_licence
from yaylov.market.models import LicenceStatus, Seller

router = APIRouter(prefix="/licences")


@router.get("")
async def list_licence_reviews(
    status: LicenceStatus, params: ListParamsDep, session: SessionDep
) -> LicenceReviewPage:
    statement = (
        sa.select(Seller.get_table(), build_account_object().label("account"))
        .join_from(Seller, Profile)
        .where(col(Seller.licence_status) == status, col(Seller.licence_number).is_not(None))
    )
    return await fetch_list(
        session,
        LicenceReviewPage,
        statement,
        params,
        search_columns=[
            select_account_text(Seller.profile_id),
            Seller.shop_name,
            Seller.licence_number,
        ],
        order_by=[Seller.licence_submitted_at, Seller.profile_id],
    )


@router.post("/{id}/decision", status_code=204)
async def decide_licence(id: UUID, body: LicenceDecision, context: AdminContextDep) -> None:
    """`id` is the seller's. Rejecting an approved licence revokes it."""
    seller = await review_licence(
        context.session,
        id,
        licence_number=body.licence_number,
        rejection_reason=body.rejection_reason,
        now=context.now,
    )
    await context.record_action(
        AuditAction.APPROVE_LICENCE if seller.is_licensed else AuditAction.REJECT_LICENCE,
        account_id=id,
        title=body.licence_number,
        reason=body.rejection_reason,
    )
