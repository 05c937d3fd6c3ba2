from collections.abc import Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction import notifications
from yaylov.auction.closing import close_unsold_lot
from yaylov.auction.events import publish_lot_change
from yaylov.auction.models import Lot, LotStatus, UnsoldCause, build_status_condition
from yaylov.auction.notifications import notify_about_lot
from yaylov.auction.queries import list_bidder_ids
from yaylov.core.context import AppContext
from yaylov.core.jobs import Job

CONFIRMATION_PERIOD = timedelta(hours=72)
REMINDER_LEAD_TIME = timedelta(hours=24)
BATCH_SIZE = 200


async def claim_lots(
    session: AsyncSession, status: LotStatus, *conditions: sa.ColumnElement[bool]
) -> Sequence[Lot]:
    statement = select(Lot).where(build_status_condition(status), *conditions).limit(BATCH_SIZE)
    return (await session.exec(statement.with_for_update(skip_locked=True))).all()


async def start_deal(session: AsyncSession, lot: Lot, now: datetime) -> None:
    lot.status = LotStatus.ENDED
    # Counted from now and not from `ends_at`, so that downtime does not shorten it.
    lot.confirm_by = now + CONFIRMATION_PERIOD
    await publish_lot_change(session, lot)
    loser_ids = set(await list_bidder_ids(session, lot.id)) - {lot.leader_id}
    await notify_about_lot(session, lot, notifications.WON, [lot.leader_id], now)
    await notify_about_lot(session, lot, notifications.BUYER_FOUND, [lot.seller_id], now)
    await notify_about_lot(session, lot, notifications.LOST, loser_ids, now)


async def end_lots(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    for lot in await claim_lots(session, LotStatus.LIVE, col(Lot.ends_at) <= now):
        if lot.leader_id is None:
            await close_unsold_lot(session, lot, UnsoldCause.NO_BIDS, now)
        else:
            await start_deal(session, lot, now)


async def remind_deal_parties(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    is_due = (col(Lot.confirm_by) > now) & (col(Lot.confirm_by) <= now + REMINDER_LEAD_TIME)
    for lot in await claim_lots(session, LotStatus.ENDED, is_due, ~col(Lot.is_reminder_sent)):
        lot.is_reminder_sent = True
        confirmations = {lot.seller_id: lot.seller_confirmed, lot.leader_id: lot.buyer_confirmed}
        pending_ids = [id for id, is_confirmed in confirmations.items() if not is_confirmed]
        await notify_about_lot(session, lot, notifications.CONFIRMATION_DUE, pending_ids, now)


async def expire_deals(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    for lot in await claim_lots(session, LotStatus.ENDED, col(Lot.confirm_by) <= now):
        lot.is_abandoned_by_seller = not lot.seller_confirmed
        lot.is_abandoned_by_buyer = not lot.buyer_confirmed
        await close_unsold_lot(session, lot, UnsoldCause.NOT_CONFIRMED, now)


JOBS = (
    Job(end_lots, timedelta(seconds=1)),
    Job(remind_deal_parties, timedelta(minutes=1)),
    Job(expire_deals, timedelta(minutes=1)),
)
