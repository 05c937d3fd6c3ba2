"""Closes open lots when their animal, their listing or a party's account is removed."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction.closing import close_unsold_lot
from yaylov.auction.models import OPEN_STATUSES, Lot, LotStatus, UnsoldCause, build_status_condition
from yaylov.auction.queries import lock_lot
from yaylov.core.context import AppContext
from yaylov.farm.models import AnimalStatus, DisposalReason
from yaylov.sync.entity import WrittenRow

FAULTLESS_DISPOSAL_REASONS = (DisposalReason.DIED, DisposalReason.LOST)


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
