"""Group commit for the bids that arrive by socket.

Bids on one lot are serial. Committing those that wait as one batch keeps a busy lot at one
database connection per worker, and shares the lock, the commit and the event between them.
"""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from yaylov.auction.bidding import BidRequest, place_bids
from yaylov.auction.events import create_lot_event
from yaylov.auction.schemas import LotUpdatedEvent
from yaylov.core.context import AppContext


@dataclass(frozen=True)
class PendingBid:
    request: BidRequest
    result: asyncio.Future[LotUpdatedEvent]


async def commit_batch(
    context: AppContext, lot_id: UUID, requests: list[BidRequest]
) -> list[LotUpdatedEvent | Exception]:
    try:
        async with context.begin_session() as session:
            lot, rejections = await place_bids(session, lot_id, requests)
    except Exception as error:
        return [error] * len(requests)
    event = create_lot_event(lot)
    return [rejection or event for rejection in rejections]


class BidQueue:
    def __init__(self) -> None:
        self._pending_bids: dict[UUID, list[PendingBid]] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    async def submit_bid(
        self, context: AppContext, lot_id: UUID, request: BidRequest
    ) -> LotUpdatedEvent:
        """Return the lot's state once the bid is committed, or raise its rejection."""
        if lot_id not in self._pending_bids:
            self._pending_bids[lot_id] = []
            task = asyncio.create_task(self._drain_lot(context, lot_id))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)
        pending_bid = PendingBid(request, asyncio.get_running_loop().create_future())
        self._pending_bids[lot_id].append(pending_bid)
        return await pending_bid.result

    async def _drain_lot(self, context: AppContext, lot_id: UUID) -> None:
        while batch := self._pending_bids[lot_id]:
            self._pending_bids[lot_id] = []
            outcomes = await commit_batch(context, lot_id, [bid.request for bid in batch])
            for bid, outcome in zip(batch, outcomes, strict=True):
                if bid.result.cancelled():
                    continue
                if isinstance(outcome, Exception):
                    bid.result.set_exception(outcome)
                else:
                    bid.result.set_result(outcome)
        del self._pending_bids[lot_id]
