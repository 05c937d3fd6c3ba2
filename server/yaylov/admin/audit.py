from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

import sqlalchemy as sa
from fastapi import Depends
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.dependencies import CurrentAdmin
from yaylov.accounts.models import Profile
from yaylov.admin.listing import (
    ListParams,
    build_account_object,
    fetch_list_page,
    match_word,
    select_account_text,
)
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
        insert_detail = sa.insert(AuditDetail).values(
            entry_id=entry.id,
            account_id=account_id,
            target_id=target_id,
            title=title,
            reason=reason,
            previous_content=previous_content,
            content=content,
            account_text=select_account_text(account_id),
        )
        await self.session.exec(insert_detail)


async def get_admin_context(session: SessionDep, admin: CurrentAdmin, now: NowDep) -> AdminContext:
    return AdminContext(session, admin.id, now)


AdminContextDep = Annotated[AdminContext, Depends(get_admin_context)]


def select_actor_ids() -> sa.CTE:
    """The distinct actors and a null, found with one index probe each instead of a scan."""
    actor_id = col(AuditEntry.actor_id)
    lowest_id = sa.select(actor_id).order_by(actor_id).limit(1)
    actors = sa.select(lowest_id.scalar_subquery().label("id")).cte(recursive=True)
    next_id = lowest_id.where(actor_id > actors.c.id).scalar_subquery()
    return actors.union_all(sa.select(next_id).where(actors.c.id.is_not(None)))


async def build_word_condition(session: AsyncSession, word: str) -> sa.ColumnElement[bool]:
    """The text index serves it unless `word` also names an actor."""
    actors = select_actor_ids()
    is_named = match_word(select_account_text(actors.c.id), word)
    actor_ids = (await session.exec(select(actors.c.id).where(is_named))).all()
    is_in_detail = match_word(col(AuditDetail.search_text), word, has_apostrophes=False)
    return is_in_detail | col(AuditEntry.actor_id).in_(actor_ids) if actor_ids else is_in_detail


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
    for word in params.search.split():
        statement = statement.where(await build_word_condition(session, word))
    return await fetch_list_page(
        session, AuditRecordPage, statement, params, order_by=[AuditEntry.id]
    )
