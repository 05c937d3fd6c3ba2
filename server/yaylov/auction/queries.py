"""Reads lots, each as one viewer may see it."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from yaylov.accounts.models import Profile
from yaylov.auction import schemas
from yaylov.auction.animals import describe_animals
from yaylov.auction.models import Bid, Lot, LotStatus, build_status_condition
from yaylov.core.dates import get_local_date
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.core.schemas import Region
from yaylov.farm.models import Animal, Species
from yaylov.health.history import get_animal_history

LATEST_BID_COUNT = 5


async def lock_lot(session: AsyncSession, lot_id: UUID) -> Lot:
    lot = await session.get(Lot, lot_id, with_for_update=True, populate_existing=True)
    if lot is None:
        raise NotFoundError
    return lot


async def list_bidder_ids(session: AsyncSession, lot_id: UUID) -> Sequence[UUID | None]:
    """Return the lot's bidders in the order of their first bids."""
    statement = (
        select(Bid.bidder_id)
        .where(Bid.lot_id == lot_id)
        .group_by(col(Bid.bidder_id))
        .order_by(func.min(Bid.number))
    )
    return (await session.exec(statement)).all()


async def get_visible_lot(session: AsyncSession, lot_id: UUID, viewer_id: UUID) -> Lot:
    """A hidden lot stays visible to its seller and bidders, who were told about it."""
    lot = await session.get(Lot, lot_id)
    if lot is None:
        raise NotFoundError
    if lot.is_hidden and viewer_id not in (lot.seller_id, *await list_bidder_ids(session, lot_id)):
        raise NotFoundError
    return lot


async def summarize_lots(
    session: AsyncSession, lots: Sequence[Lot], viewer_id: UUID
) -> list[schemas.LotSummary]:
    animals = await describe_animals(session, lots)
    statement = select(Bid.lot_id).where(Bid.bidder_id == viewer_id, col(Bid.lot_id).in_(animals))
    bid_lot_ids = set(await session.exec(statement.distinct()))
    return [
        schemas.LotSummary(
            **dict(schemas.LotTerms.model_validate(lot)),
            animal=animals[lot.id],
            has_my_bid=lot.id in bid_lot_ids,
            my_alias=lot.derive_alias(viewer_id),
        )
        for lot in lots
    ]


async def list_lots(
    session: AsyncSession,
    viewer_id: UUID,
    params: PageParams,
    *,
    scope: schemas.LotScope,
    species: Species | None,
    region: Region | None,
    animal_id: UUID | None,
) -> schemas.LotPage:
    """Live lots come soonest to end first; the viewer's own bids and lots, latest first."""
    scope_conditions = {
        schemas.LotScope.LIVE: build_status_condition(LotStatus.LIVE),
        schemas.LotScope.MY_LOTS: col(Lot.seller_id) == viewer_id,
        schemas.LotScope.MY_BIDS: col(Lot.id).in_(
            select(Bid.lot_id).where(Bid.bidder_id == viewer_id)
        ),
    }
    statement = select(Lot).where(scope_conditions[scope])
    if species:
        statement = statement.join(Animal).where(Animal.species == species)
    if region:
        statement = statement.where(Lot.region == region)
    if animal_id:
        statement = statement.where(Lot.animal_id == animal_id)
    lots, next_cursor = await fetch_page(
        session,
        statement,
        params,
        order_by=[Lot.created_at if scope is schemas.LotScope.MY_LOTS else Lot.ends_at, Lot.id],
        is_descending=scope is not schemas.LotScope.LIVE,
    )
    items = await summarize_lots(session, lots, viewer_id)
    return schemas.LotPage(items=items, next_cursor=next_cursor)


async def list_bids(
    session: AsyncSession, lot: Lot, viewer_id: UUID, params: PageParams
) -> schemas.LotBidPage:
    # The bound leaves out changes of a maximum, and bids committed after `lot` was read.
    statement = select(Bid).where(Bid.lot_id == lot.id, col(Bid.number) <= lot.bid_count)
    bids, next_cursor = await fetch_page(
        session, statement, params, order_by=[Bid.number], is_descending=True
    )
    bidder_ids = await list_bidder_ids(session, lot.id)
    items = [
        schemas.LotBid(
            number=bid.number,
            amount_uzs=bid.amount_uzs,
            placed_at=bid.placed_at,
            bidder_number=bidder_ids.index(bid.bidder_id) + 1,
            is_mine=bid.bidder_id == viewer_id,
            is_automatic=bid.bidder_id == viewer_id and bid.is_automatic,
        )
        for bid in bids
    ]
    return schemas.LotBidPage(items=items, next_cursor=next_cursor)


@cache
def select_deal_counts() -> Select[int, int]:
    """Built once, because every view of a lot runs it for each party."""
    profile_id = sa.bindparam("profile_id", type_=sa.Uuid)
    is_seller = col(Lot.seller_id) == profile_id
    is_abandoned = sa.case((is_seller, Lot.is_abandoned_by_seller), else_=Lot.is_abandoned_by_buyer)
    return select(
        func.count().filter(build_status_condition(LotStatus.SOLD)),
        func.count().filter(is_abandoned),
    ).where(is_seller | (col(Lot.leader_id) == profile_id))


async def count_deals(session: AsyncSession, profile_id: UUID) -> schemas.DealCounts:
    result = await session.exec(select_deal_counts(), params={"profile_id": profile_id})
    completed_count, abandoned_count = result.one()
    return schemas.DealCounts(
        completed_deal_count=completed_count, abandoned_deal_count=abandoned_count
    )


async def describe_party(
    session: AsyncSession, profile_id: UUID | None, *, has_phone: bool
) -> schemas.LotParty | None:
    if profile_id is None:
        return None
    profile = await session.get_one(Profile, profile_id)
    counts = await count_deals(session, profile_id)
    phone = profile.phone if has_phone else None
    return schemas.LotParty(**dict(counts), name=profile.name, phone=phone)


async def describe_deal(session: AsyncSession, lot: Lot, viewer_id: UUID) -> schemas.LotDeal | None:
    if not lot.is_deal_party(viewer_id):
        return None
    is_buyer = viewer_id == lot.leader_id
    has_phone = lot.status is not LotStatus.UNSOLD
    counterparty_id = lot.get_counterparty_id(viewer_id)
    return schemas.LotDeal(
        counterparty=await describe_party(session, counterparty_id, has_phone=has_phone),
        buyer_animal_id=lot.buyer_animal_id if is_buyer else None,
        buyer_tag=lot.buyer_tag if is_buyer else None,
    )


async def describe_lot(
    session: AsyncSession, lot: Lot, viewer_id: UUID, now: datetime
) -> schemas.LotResponse:
    [summary] = await summarize_lots(session, [lot], viewer_id)
    latest_bids = await list_bids(session, lot, viewer_id, PageParams(limit=LATEST_BID_COUNT))
    history = None
    if lot.is_open:
        animal = await session.get_one(Animal, lot.animal_id)
        history = await get_animal_history(session, animal, get_local_date(now))
    has_maximum = lot.leader_id == viewer_id and lot.leader_max_uzs > lot.current_price_uzs
    return schemas.LotResponse(
        **dict(summary),
        description=None if lot.is_hidden else lot.description,
        seller=await describe_party(session, lot.seller_id, has_phone=False),
        history=history,
        bids=latest_bids.items,
        my_max_bid_uzs=lot.leader_max_uzs if has_maximum else None,
        deal=await describe_deal(session, lot, viewer_id),
    )
