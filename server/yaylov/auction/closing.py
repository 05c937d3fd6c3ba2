"""Takes a lot out of the open statuses. The caller holds the lot's row lock."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction.animals import describe_animal
from yaylov.auction.events import publish_lot_change
from yaylov.auction.models import Lot, LotStatus, UnsoldCause
from yaylov.auction.notifications import UNSOLD, notify_about_lot
from yaylov.auction.queries import list_bidder_ids


async def close_lot(session: AsyncSession, lot: Lot, unsold_cause: UnsoldCause | None) -> None:
    """Close `lot` as sold when `unsold_cause` is None."""
    # A flush before the status is set would violate the lot's check constraints.
    with session.no_autoflush:
        animal = await describe_animal(session, lot)
    lot.animal_snapshot = animal.model_dump(mode="json")
    lot.status = LotStatus.UNSOLD if unsold_cause else LotStatus.SOLD
    lot.unsold_cause = unsold_cause
    await publish_lot_change(session, lot)


async def close_unsold_lot(
    session: AsyncSession,
    lot: Lot,
    cause: UnsoldCause,
    now: datetime,
    *,
    actor_id: UUID | None = None,
) -> None:
    """Tell the seller and whoever could still get the animal, except `actor_id`."""
    is_live = lot.status is LotStatus.LIVE
    bidder_ids = await list_bidder_ids(session, lot.id) if is_live else [lot.leader_id]
    await close_lot(session, lot, cause)
    recipient_ids = {lot.seller_id, *bidder_ids} - {actor_id}
    await notify_about_lot(session, lot, UNSOLD, recipient_ids, now, context=cause)
