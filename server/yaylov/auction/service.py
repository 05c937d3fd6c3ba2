"""Listing a lot, and every way in which it is taken down."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.auction import errors
from yaylov.auction.closing import close_unsold_lot
from yaylov.auction.models import OPEN_STATUSES, Lot, LotStatus, UnsoldCause, build_status_condition
from yaylov.auction.queries import lock_lot
from yaylov.auction.schemas import LotCreate
from yaylov.core.context import AppContext
from yaylov.core.errors import NotFoundError
from yaylov.farm.models import Animal, AnimalStatus, DisposalReason
from yaylov.sync.entity import WrittenRow
from yaylov.sync.service import lock_owners

MIN_DURATION = timedelta(minutes=1)
MAX_DURATION = timedelta(days=14)
# `endsAt` is computed before the request travels, so exactly 1 minute arrives as slightly less.
TRANSIT_TOLERANCE = timedelta(seconds=5)
FAULTLESS_DISPOSAL_REASONS = (DisposalReason.DIED, DisposalReason.LOST)


def record_bid_attempt(context: AppContext, bidder_id: UUID) -> None:
    context.rate_limiter.record_hit(context.settings.rate_limit_bids, "bid", str(bidder_id))


async def create_lot(
    session: AsyncSession, seller: Profile, content: LotCreate, now: datetime
) -> Lot:
    # Orders this request with its retries, and with a sync that removes the animal.
    await lock_owners(session, seller.id)
    if await session.get(Lot, content.id) is None:
        await validate_listing(session, seller.id, content, now)
        values = Lot(
            **content.model_dump(by_alias=False, exclude={"description"}),
            description=content.description or None,
            seller_id=seller.id,
            region=seller.region,
            current_price_uzs=content.start_price_uzs,
            created_at=now,
        ).model_dump()
        await session.exec(insert(Lot).values(values).on_conflict_do_nothing())
    lot = await session.get(Lot, content.id)
    if lot is None:
        raise errors.AnimalAlreadyListedError
    if lot.seller_id != seller.id:
        raise NotFoundError(f"Lot {content.id} belongs to another account.")
    return lot


async def validate_listing(
    session: AsyncSession, seller_id: UUID, content: LotCreate, now: datetime
) -> None:
    duration = content.ends_at - now
    if not MIN_DURATION - TRANSIT_TOLERANCE <= duration <= MAX_DURATION + TRANSIT_TOLERANCE:
        raise errors.InvalidLotDurationError
    animal = await session.get(Animal, content.animal_id)
    if animal is None or animal.owner_id != seller_id:
        raise NotFoundError(f"Animal {content.animal_id} does not exist.")
    if animal.is_deleted or animal.status is not AnimalStatus.ACTIVE:
        raise errors.AnimalNotListableError


async def withdraw_lot(session: AsyncSession, lot_id: UUID, seller_id: UUID, now: datetime) -> Lot:
    lot = await lock_lot(session, lot_id)
    if lot.seller_id != seller_id:
        raise NotFoundError
    if lot.bid_count > 0:
        raise errors.LotHasBidsError
    if lot.status is LotStatus.LIVE:
        await close_unsold_lot(session, lot, UnsoldCause.WITHDRAWN, now, actor_id=seller_id)
    return lot


async def lock_open_lots(session: AsyncSession, condition: sa.ColumnElement[bool]) -> Sequence[Lot]:
    statement = select(Lot).where(build_status_condition(*OPEN_STATUSES), condition)
    locking_statement = statement.order_by(col(Lot.id)).with_for_update()
    return (await session.exec(locking_statement.execution_options(populate_existing=True))).all()


async def close_lots_of_removed_animals(
    session: AsyncSession, context: AppContext, rows: Sequence[WrittenRow]
) -> None:
    """The after-write hook of animals."""
    removed_rows = {
        row.id: row.values
        for row in rows
        if row.previous_values
        and (row.values["is_deleted"] or row.values["status"] != AnimalStatus.ACTIVE)
    }
    if not removed_rows:
        return
    now = context.services.clock.now()
    for lot in await lock_open_lots(session, col(Lot.animal_id).in_(removed_rows)):
        reason = lot.animal_id and removed_rows[lot.animal_id]["disposal_reason"]
        is_faultless = reason in FAULTLESS_DISPOSAL_REASONS
        lot.is_abandoned_by_seller = lot.status is LotStatus.ENDED and not is_faultless
        await close_unsold_lot(session, lot, UnsoldCause.ANIMAL_UNAVAILABLE, now)


async def hide_lot(session: AsyncSession, lot_id: UUID, now: datetime) -> Lot:
    """Hide a reported lot. An open one becomes unsold, and its seller and bidders are told."""
    lot = await lock_lot(session, lot_id)
    lot.is_hidden = True
    if lot.is_open:
        await close_unsold_lot(session, lot, UnsoldCause.HIDDEN, now)
    return lot


async def settle_auctions(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Close the open lots that a suspended or deleted account sells or leads, with notice.

    A lot does not fall back to the runner-up, who was told that their bid no longer binds them.
    """
    is_party = (col(Lot.seller_id) == profile_id) | (col(Lot.leader_id) == profile_id)
    for lot in await lock_open_lots(session, is_party):
        await close_unsold_lot(session, lot, UnsoldCause.ACCOUNT_CLOSED, now, actor_id=profile_id)


async def anonymize_auctions(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Call before deleting the profile row, whose foreign keys then clear the remaining ids."""
    await settle_auctions(session, profile_id, now)
    snapshot = Lot.get_table().c.animal_snapshot
    await session.exec(
        update(Lot)
        .where(col(Lot.seller_id) == profile_id)
        .values(
            description=None,
            animal_snapshot=snapshot.concat({"name": None, "photoId": None}),
        )
    )
