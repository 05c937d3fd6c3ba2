"""Stores bids. The HTTP route and the socket both call `place_bids`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid5

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.auction.errors import LotClosedError
from yaylov.auction.events import publish_lot_change
from yaylov.auction.models import Bid, Lot, LotStatus
from yaylov.auction.notifications import FIRST_BID, OUTBID, notify_about_lot
from yaylov.auction.queries import lock_lot
from yaylov.auction.rules import Offer, apply_offer
from yaylov.auction.schemas import BidCreate
from yaylov.core.context import AppContext
from yaylov.core.errors import ApiError, ConflictError
from yaylov.vets.models import Vet


@dataclass(frozen=True)
class BidRequest:
    id: UUID
    offer: Offer


def record_bid_attempt(context: AppContext, bidder_id: UUID) -> None:
    context.rate_limiter.record_hit(context.settings.rate_limit_bids, "bid", str(bidder_id))


def create_bid_request(
    lot_id: UUID, bidder_id: UUID, content: BidCreate, now: datetime
) -> BidRequest:
    """The stored id also covers the lot and the bidder, so it collides only with a retry."""
    offer = Offer(bidder_id, content.amount_uzs, content.max_bid_uzs, now)
    return BidRequest(uuid5(content.id, f"{lot_id}/{bidder_id}"), offer)


def apply_request(lot: Lot, request: BidRequest) -> list[Bid]:
    """Update `lot` and return the rows to store. The bidder's own row has the request's id."""
    if lot.status is not LotStatus.LIVE:
        raise LotClosedError
    offer = request.offer
    state, steps = apply_offer(lot.bidding_state, offer)
    numbered_steps: list[tuple[int | None, UUID, int]] = [
        (number, step.bidder_id, step.amount_uzs)
        for number, step in enumerate(steps, start=lot.bid_count + 1)
    ] or [(None, offer.bidder_id, lot.current_price_uzs)]

    lot.is_extended = lot.is_extended or state.ends_at > lot.ends_at
    lot.bid_count += len(steps)
    lot.current_price_uzs = state.current_price_uzs
    lot.leader_id = state.leader_id
    lot.leader_max_uzs = state.leader_max_uzs
    lot.ends_at = state.ends_at
    return [
        Bid(
            id=request.id if bidder_id == offer.bidder_id else uuid5(request.id, "answer"),
            lot_id=lot.id,
            bidder_id=bidder_id,
            number=number,
            amount_uzs=amount_uzs,
            max_bid_uzs=offer.max_bid_uzs if bidder_id == offer.bidder_id else None,
            is_automatic=(bidder_id, amount_uzs) != (offer.bidder_id, offer.amount_uzs),
            placed_at=offer.placed_at,
        )
        for number, bidder_id, amount_uzs in numbered_steps
    ]


async def find_public_profile_ids(session: AsyncSession, profile_ids: set[UUID]) -> set[UUID]:
    """Return the vets, shops and lot sellers among `profile_ids`, whose names are published."""
    is_vet = exists().where(col(Vet.profile_id) == Profile.id)
    has_lot = exists().where(col(Lot.seller_id) == Profile.id)
    statement = select(Profile.id).where(
        col(Profile.id).in_(profile_ids), col(Profile.is_seller) | is_vet | has_lot
    )
    return set(await session.exec(statement))


async def place_bids(
    session: AsyncSession, lot_id: UUID, requests: Sequence[BidRequest]
) -> tuple[Lot, list[ApiError | None]]:
    """Apply `requests` in order under the lot's row lock. Return each one's rejection, or None."""
    bidder_ids = {request.offer.bidder_id for request in requests}
    public_profile_ids = await find_public_profile_ids(session, bidder_ids)
    lot = await lock_lot(session, lot_id)
    previous_leader_id, previous_bid_count = lot.leader_id, lot.bid_count
    request_ids = [request.id for request in requests]
    stored_ids = set(await session.exec(select(Bid.id).where(col(Bid.id).in_(request_ids))))

    rejections: list[ApiError | None] = []
    for request in requests:
        try:
            if request.id not in stored_ids:
                session.add_all(apply_request(lot, request))
                stored_ids.add(request.id)
            rejections.append(None)
        except ConflictError as rejection:
            rejections.append(rejection)

    # A changed maximum alone publishes nothing: a new version would give it away.
    if lot.bid_count > previous_bid_count:
        if lot.leader_id in bidder_ids:
            lot.is_leader_aliased = lot.leader_id in public_profile_ids
        await publish_lot_change(session, lot)
        now = requests[-1].offer.placed_at
        if previous_leader_id is None:
            await notify_about_lot(session, lot, FIRST_BID, [lot.seller_id], now)
        elif previous_leader_id != lot.leader_id:
            await notify_about_lot(session, lot, OUTBID, [previous_leader_id], now)
    return lot, rejections
