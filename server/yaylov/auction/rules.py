"""The bidding rules, as one pure function."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from yaylov.auction.errors import BidTooLowError, LotClosedError, OwnLotError

EXTENSION_WINDOW = timedelta(seconds=60)
EXTENSION = timedelta(seconds=60)


@dataclass(frozen=True)
class BiddingState:
    seller_id: UUID | None
    step_uzs: int
    # The start price until the first bid.
    current_price_uzs: int
    leader_id: UUID | None
    # The most that the leader has offered; 0 until the first bid.
    leader_max_uzs: int
    ends_at: datetime

    @property
    def minimum_bid_uzs(self) -> int:
        return self.current_price_uzs + (self.step_uzs if self.leader_id else 0)


@dataclass(frozen=True)
class Offer:
    bidder_id: UUID
    # None bids the minimum.
    amount_uzs: int | None
    max_bid_uzs: int | None
    placed_at: datetime


@dataclass(frozen=True)
class PriceStep:
    bidder_id: UUID
    amount_uzs: int


def apply_offer(state: BiddingState, offer: Offer) -> tuple[BiddingState, list[PriceStep]]:
    """Return the next state and the public bids that `offer` causes, one per bidder at most."""
    if offer.placed_at >= state.ends_at:
        raise LotClosedError
    if offer.bidder_id == state.seller_id:
        raise OwnLotError
    amount_uzs = offer.amount_uzs or state.minimum_bid_uzs
    max_uzs = offer.max_bid_uzs or amount_uzs
    if min(amount_uzs, max_uzs) < state.minimum_bid_uzs:
        raise BidTooLowError(params={"minimumBidUzs": state.minimum_bid_uzs})

    if offer.bidder_id == state.leader_id:
        leader_max_uzs = offer.max_bid_uzs or max(amount_uzs, state.leader_max_uzs)
        if offer.amount_uzs is None:
            return replace(state, leader_max_uzs=leader_max_uzs), []
        steps = [PriceStep(offer.bidder_id, amount_uzs)]
    elif state.leader_id is None or amount_uzs > state.leader_max_uzs:
        leader_max_uzs = max_uzs
        steps = [PriceStep(offer.bidder_id, amount_uzs)]
    else:
        incumbent = PriceStep(state.leader_id, state.leader_max_uzs)
        challenger = PriceStep(offer.bidder_id, max_uzs)
        # Of equal maximums, the earlier wins.
        is_overtaken = challenger.amount_uzs > incumbent.amount_uzs
        loser, winner = (incumbent, challenger) if is_overtaken else (challenger, incumbent)
        leader_max_uzs = winner.amount_uzs
        price_uzs = min(winner.amount_uzs, loser.amount_uzs + state.step_uzs)
        steps = [loser, PriceStep(winner.bidder_id, price_uzs)]

    is_in_final_window = state.ends_at - offer.placed_at <= EXTENSION_WINDOW
    next_state = replace(
        state,
        current_price_uzs=steps[-1].amount_uzs,
        leader_id=steps[-1].bidder_id,
        leader_max_uzs=leader_max_uzs,
        ends_at=state.ends_at + EXTENSION if is_in_final_window else state.ends_at,
    )
    return next_state, steps
