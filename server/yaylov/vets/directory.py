"""The list of verified vets, which phones mirror and sort themselves."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile, Role
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.vets.models import Vet, VetStatus
from yaylov.vets.schemas import ListedVet, VetPage

# A row is stamped when its transaction starts but visible only after the commit, so consecutive
# refreshes overlap by more than a transaction lasts.
REFRESH_OVERLAP = timedelta(minutes=1)

# The LIMIT makes the planner find each vet's profile by its key; for a join it scans every profile.
VET_PROFILE = aliased(
    Profile, select(Profile).where(Profile.id == Vet.profile_id).limit(1).lateral()
)
IS_LISTED = sa.and_(
    col(Vet.status) == VetStatus.VERIFIED,
    col(VET_PROFILE.role) == Role.VET,
    col(VET_PROFILE.suspended_at).is_(None),
    col(VET_PROFILE.deletion_due_at).is_(None),
)


def select_directory_rows(now: datetime) -> sa.Select[*tuple[Any, ...]]:
    is_available = col(Vet.emergency_until) > now
    return sa.select(
        col(Vet.profile_id),
        col(VET_PROFILE.name),
        col(VET_PROFILE.region),
        col(Vet.clinic),
        col(Vet.address),
        col(Vet.phone),
        col(Vet.lat),
        col(Vet.lon),
        IS_LISTED.label("verified"),
        is_available.is_(True).label("emergency_available"),
        sa.case((is_available, Vet.emergency_until)).label("emergency_until"),
    ).join_from(Vet, VET_PROFILE, sa.true())


async def list_vets(
    session: AsyncSession, params: PageParams, since: datetime | None, now: datetime
) -> VetPage:
    """Return every listed vet, or with `since` only the changes after it."""
    if since is None:
        condition = IS_LISTED
    else:
        changed_ids = sa.union(
            select(Vet.profile_id).where(col(Vet.modified_at) > since),
            select(Profile.id).where(col(Profile.modified_at) > since),
        )
        # An applicant who was never reviewed was never listed, so their id is not disclosed.
        condition = sa.and_(
            col(Vet.profile_id).in_(changed_ids),
            sa.or_(IS_LISTED, col(Vet.reviewed_at).is_not(None)),
        )
    rows, next_cursor = await fetch_page(
        session, select_directory_rows(now).where(condition), params, order_by=[Vet.profile_id]
    )
    database_time = (await session.exec(select(sa.func.now()))).one()
    return VetPage(
        items=[ListedVet.model_validate(row._asdict()) for row in rows if row.verified],
        next_cursor=next_cursor,
        removed_ids=[row.profile_id for row in rows if not row.verified],
        next_since=database_time - REFRESH_OVERLAP,
    )


async def find_listed_vet(session: AsyncSession, vet_id: UUID, now: datetime) -> ListedVet | None:
    statement: Any = select_directory_rows(now).where(IS_LISTED, col(Vet.profile_id) == vet_id)
    row = (await session.exec(statement)).first()
    return ListedVet.model_validate(row._asdict()) if row else None


async def get_listed_vet(session: AsyncSession, vet_id: UUID, now: datetime) -> ListedVet:
    vet = await find_listed_vet(session, vet_id, now)
    if vet is None:
        raise NotFoundError
    return vet
