"""Counts for the overview. None is derived from farm records or chats."""

from datetime import date, datetime, time, timedelta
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
from yaylov.market.listings import count_products_on_sale
from yaylov.market.models import LicenceStatus, Order, Seller
from yaylov.moderation.models import Report
from yaylov.vets.models import Vet, VetStatus

ACTIVITY_DAY_COUNT = 30


async def count_rows(session: AsyncSession, condition: sa.ColumnExpressionArgument[bool]) -> int:
    """Count the matching rows of the table whose column `condition` names."""
    return (await session.exec(select(func.count()).where(condition))).one()


async def get_queue_counts(session: AsyncSession) -> QueueCounts:
    return QueueCounts(
        vets=await count_rows(session, col(Vet.status) == VetStatus.PENDING),
        licences=await count_rows(session, col(Seller.licence_status) == LicenceStatus.PENDING),
        reports=await count_rows(session, col(Report.resolved_at).is_(None)),
        deletions=await count_rows(session, IS_DELETION_PENDING),
    )


async def count_by_day(session: AsyncSession, column: Any, first_day: date) -> dict[date, int]:
    start = datetime.combine(first_day, time.min, TASHKENT)
    # Tashkent has no daylight saving time, and binning is cheaper than converting each instant.
    day = func.date_bin(timedelta(days=1), column, start, type_=column.type).label("day")
    rows = await session.exec(select(day, func.count()).where(column >= start).group_by(day))
    return {get_local_date(day_start): count for day_start, count in rows}


async def list_daily_activity(session: AsyncSession, now: datetime) -> list[DailyActivity]:
    first_day = get_local_date(now) - timedelta(days=ACTIVITY_DAY_COUNT - 1)
    columns = {
        "accounts": Profile.created_at,
        "bookings": Booking.created_at,
        "orders": Order.created_at,
        "lots": Lot.created_at,
    }
    series = {name: await count_by_day(session, columns[name], first_day) for name in columns}
    days = [first_day + timedelta(days=offset) for offset in range(ACTIVITY_DAY_COUNT)]
    return [
        DailyActivity(date=day, **{name: counts.get(day, 0) for name, counts in series.items()})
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
    totals = OverviewTotals(
        accounts=sum(account_counts.values()),
        verified_vets=await count_rows(session, col(Vet.status) == VetStatus.VERIFIED),
        listed_products=await count_products_on_sale(session),
        live_lots=await count_rows(session, build_status_condition(LotStatus.LIVE)),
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
