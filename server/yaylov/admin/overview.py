"""Counts for the overview. None is derived from farm records or chats."""

from datetime import datetime, time, timedelta
from itertools import starmap
from typing import Any

import sqlalchemy as sa
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.admin.deletions import IS_DELETION_PENDING
from yaylov.admin.schemas import (
    DailyActivity,
    Overview,
    OverviewTotals,
    QueueCounts,
    RegionAccountCount,
)
from yaylov.auction.models import Lot, LotStatus, build_status_condition
from yaylov.bookings.models import Booking
from yaylov.core.dates import TASHKENT, get_local_date
from yaylov.core.schemas import Region
from yaylov.market.models import LicenceStatus, Order, Seller
from yaylov.moderation.models import Report
from yaylov.vets.models import Vet, VetStatus

ACTIVITY_DAY_COUNT = 30
ACTIVITY_COLUMNS = {
    "accounts": Profile.created_at,
    "bookings": Booking.created_at,
    "orders": Order.created_at,
    "lots": Lot.created_at,
}


def select_count(condition: sa.ColumnExpressionArgument[bool]) -> sa.ScalarSelect[int]:
    """Count the matching rows of the table whose column `condition` names."""
    return select(func.count()).where(condition).scalar_subquery()


SELECT_QUEUE_COUNTS = select(
    select_count(col(Vet.status) == VetStatus.PENDING),
    select_count(col(Seller.licence_status) == LicenceStatus.PENDING),
    select_count(col(Report.resolved_at).is_(None)),
    select_count(IS_DELETION_PENDING),
)
SELECT_TOTALS = select(
    select_count(col(Vet.status) == VetStatus.VERIFIED),
    select(func.coalesce(func.sum(Seller.listed_product_count), 0))
    .where(~col(Seller.is_suspended))
    .scalar_subquery(),
    select_count(build_status_condition(LotStatus.LIVE)),
)


def select_daily_counts(series_name: str, column: Any) -> sa.Select[str, datetime, int]:
    start = sa.bindparam("start", type_=column.type)
    # Tashkent has no daylight saving time, and binning is cheaper than converting each instant.
    day = func.date_bin(timedelta(days=1), column, start, type_=column.type).label("day")
    return (
        sa.select(sa.literal(series_name), day, func.count()).where(column >= start).group_by(day)
    )


SELECT_ACTIVITY = sa.union_all(*starmap(select_daily_counts, ACTIVITY_COLUMNS.items()))


async def get_queue_counts(session: AsyncSession) -> QueueCounts:
    vets, licences, reports, deletions = (await session.exec(SELECT_QUEUE_COUNTS)).one()
    return QueueCounts(vets=vets, licences=licences, reports=reports, deletions=deletions)


async def list_daily_activity(session: AsyncSession, now: datetime) -> list[DailyActivity]:
    first_day = get_local_date(now) - timedelta(days=ACTIVITY_DAY_COUNT - 1)
    start = datetime.combine(first_day, time.min, TASHKENT)
    rows = await (await session.connection()).execute(SELECT_ACTIVITY, {"start": start})
    counts = {(name, get_local_date(day_start)): count for name, day_start, count in rows}
    days = [first_day + timedelta(days=offset) for offset in range(ACTIVITY_DAY_COUNT)]
    return [
        DailyActivity(date=day, **{name: counts.get((name, day), 0) for name in ACTIVITY_COLUMNS})
        for day in days
    ]


async def count_accounts_by_region(session: AsyncSession) -> dict[Region | None, int]:
    """Largest first. An account has no region until its first run is complete."""
    rows = await session.exec(
        select(col(Profile.region), func.count())
        .group_by(col(Profile.region))
        .order_by(func.count().desc(), col(Profile.region))
    )
    return dict(rows.all())


async def get_overview(session: AsyncSession, now: datetime) -> Overview:
    account_counts = await count_accounts_by_region(session)
    vet_count, product_count, lot_count = (await session.exec(SELECT_TOTALS)).one()
    totals = OverviewTotals(
        accounts=sum(account_counts.values()),
        verified_vets=vet_count,
        listed_products=product_count,
        live_lots=lot_count,
    )
    return Overview(
        totals=totals,
        days=await list_daily_activity(session, now),
        regions=[
            RegionAccountCount(region=region, account_count=count)
            for region, count in account_counts.items()
            if region
        ],
    )
