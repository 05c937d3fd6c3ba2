import sqlalchemy as sa
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.admin.listing import ListParams, build_account_object, fetch_list
from yaylov.admin.schemas import PendingDeletionPage

IS_DELETION_PENDING = col(Profile.deletion_due_at).is_not(None)


async def list_pending_deletions(session: AsyncSession, params: ListParams) -> PendingDeletionPage:
    statement = sa.select(
        col(Profile.id),
        col(Profile.deletion_requested_at),
        col(Profile.deletion_due_at),
        build_account_object().label("account"),
    )
    return await fetch_list(
        session,
        PendingDeletionPage,
        statement.where(IS_DELETION_PENDING),
        params,
        search_columns=[Profile.name, Profile.email],
        order_by=[Profile.deletion_due_at, Profile.id],
    )
