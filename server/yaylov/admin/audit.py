from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

import sqlalchemy as sa
from fastapi import Depends
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.dependencies import CurrentAdmin
from yaylov.accounts.models import Profile
from yaylov.admin.listing import ListParams, build_account_object, fetch_list
from yaylov.admin.models import AuditAction, AuditDetail, AuditEntry
from yaylov.admin.schemas import AuditRecordPage
from yaylov.core.dependencies import NowDep, SessionDep


@dataclass(frozen=True)
class AdminContext:
    """The transaction of one action. Its audit entry commits or rolls back with it."""

    session: AsyncSession
    # None for a server command.
    admin_id: UUID | None
    now: datetime

    async def record_action(
        self,
        action: AuditAction,
        *,
        account_id: UUID | None = None,
        target_id: UUID | None = None,
        title: str | None = None,
        reason: str | None = None,
        previous_content: dict[str, Any] | None = None,
        content: dict[str, Any] | None = None,
    ) -> None:
        entry = AuditEntry(action=action, actor_id=self.admin_id, created_at=self.now)
        self.session.add(entry)
        await self.session.flush()
        detail = AuditDetail(
            entry_id=entry.id,
            account_id=account_id,
            target_id=target_id,
            title=title,
            reason=reason,
            previous_content=previous_content,
            content=content,
        )
        self.session.add(detail)


async def get_admin_context(session: SessionDep, admin: CurrentAdmin, now: NowDep) -> AdminContext:
    return AdminContext(session, admin.id, now)


AdminContextDep = Annotated[AdminContext, Depends(get_admin_context)]


async def list_audit_records(
    session: AsyncSession, params: ListParams, action: AuditAction | None
) -> AuditRecordPage:
    actor = aliased(Profile)
    statement = (
        sa.select(
            AuditEntry.get_table(),
            AuditDetail.get_table(),
            build_account_object(actor).label("actor"),
            build_account_object().label("account"),
        )
        .select_from(AuditEntry)
        .outerjoin(AuditDetail)
        .outerjoin(actor, col(actor.id) == AuditEntry.actor_id)
        .outerjoin(Profile, col(Profile.id) == AuditDetail.account_id)
    )
    if action is not None:
        statement = statement.where(col(AuditEntry.action) == action)
    return await fetch_list(
        session,
        AuditRecordPage,
        statement,
        params,
        search_columns=[
            actor.name,
            actor.email,
            Profile.name,
            Profile.email,
            AuditDetail.title,
            AuditDetail.reason,
            col(AuditDetail.content)["nameRu"].astext,
            col(AuditDetail.content)["titleRu"].astext,
        ],
        order_by=[AuditEntry.id],
    )
