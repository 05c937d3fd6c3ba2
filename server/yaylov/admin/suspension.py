from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.account_lifecycle.settlement import resume_listings, settle_open_business
from yaylov.accounts import service as accounts
from yaylov.accounts.models import Profile
from yaylov.admin.audit import AdminContext
from yaylov.admin.errors import AdminSuspensionError
from yaylov.admin.listing import ListParams, build_account_object, fetch_list
from yaylov.admin.models import AuditAction, AuditDetail, AuditEntry
from yaylov.admin.schemas import SuspensionPage
from yaylov.core.errors import NotFoundError


async def lock_profile(session: AsyncSession, profile_id: UUID) -> Profile:
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the profile.
    profile = await session.get(Profile, profile_id, with_for_update={"key_share": True})
    if profile is None:
        raise NotFoundError(f"Account {profile_id} does not exist.")
    return profile


async def suspend_account(context: AdminContext, profile_id: UUID, reason: str | None) -> None:
    """Revoke the account's access and settle whatever it has open with other users."""
    profile = await lock_profile(context.session, profile_id)
    if profile.is_admin:
        raise AdminSuspensionError
    if profile.suspended_at is None:
        await accounts.suspend_account(context.session, profile, context.now)
        await settle_open_business(context.session, profile_id, context.now)
    await context.record_action(AuditAction.SUSPEND_ACCOUNT, account_id=profile_id, reason=reason)


async def reinstate_account(context: AdminContext, profile_id: UUID) -> None:
    profile = await lock_profile(context.session, profile_id)
    if profile.suspended_at is not None:
        profile.suspended_at = None
        await resume_listings(context.session, profile)
        await context.record_action(AuditAction.REINSTATE_ACCOUNT, account_id=profile_id)


async def list_suspensions(session: AsyncSession, params: ListParams) -> SuspensionPage:
    latest_reason = (
        sa.select(col(AuditDetail.reason))
        .join(AuditEntry)
        .where(col(AuditDetail.account_id) == Profile.id)
        .where(col(AuditEntry.action) == AuditAction.SUSPEND_ACCOUNT)
        .order_by(col(AuditEntry.id).desc())
        .limit(1)
    )
    statement = sa.select(
        col(Profile.id),
        col(Profile.suspended_at),
        build_account_object().label("account"),
        latest_reason.label("reason"),
    )
    return await fetch_list(
        session,
        SuspensionPage,
        statement.where(col(Profile.suspended_at).is_not(None)),
        params,
        search_columns=[Profile.name, Profile.email],
        order_by=[Profile.suspended_at, Profile.id],
    )
