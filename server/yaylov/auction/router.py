from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.auction import bidding, deals, listing, queries
from yaylov.auction.schemas import (
    BidCreate,
    DealCounts,
    LotBidPage,
    LotConversation,
    LotCreate,
    LotPage,
    LotResponse,
    LotScope,
    LotState,
)
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from yaylov.core.pagination import PageParamsDep
from yaylov.core.schemas import Region
from yaylov.farm.models import Species

router = APIRouter(tags=["lots"])


@router.get("/lots")
async def list_lots(
    profile: CurrentProfile,
    session: SessionDep,
    params: PageParamsDep,
    scope: LotScope = LotScope.LIVE,
    species: Species | None = None,
    region: Region | None = None,
    animal_id: Annotated[UUID | None, Query(alias="animalId")] = None,
) -> LotPage:
    return await queries.list_lots(
        session,
        profile.id,
        params,
        scope=scope,
        species=species,
        region=region,
        animal_id=animal_id,
    )


@router.post("/lots", status_code=201)
async def create_lot(
    body: LotCreate, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> LotResponse:
    lot = await listing.create_lot(session, profile, body, now)
    return await queries.describe_lot(session, lot, profile.id, now)


@router.get("/lots/{id}")
async def get_lot(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> LotResponse:
    lot = await queries.get_visible_lot(session, id, profile.id)
    return await queries.describe_lot(session, lot, profile.id, now)


@router.post("/lots/{id}/withdraw")
async def withdraw_lot(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> LotResponse:
    lot = await listing.withdraw_lot(session, id, profile.id, now)
    return await queries.describe_lot(session, lot, profile.id, now)


@router.get("/lots/{id}/bids")
async def list_bids(
    id: UUID, profile: CurrentProfile, session: SessionDep, params: PageParamsDep
) -> LotBidPage:
    lot = await queries.get_visible_lot(session, id, profile.id)
    return await queries.list_bids(session, lot, profile.id, params)


@router.post("/lots/{id}/bids", status_code=201)
async def place_bid(
    id: UUID,
    body: BidCreate,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> LotState:
    """An accepted bid does not lead if another bidder's maximum covers it: check `leaderId`."""
    bidding.record_bid_attempt(context, profile.id)
    request = bidding.create_bid_request(id, profile.id, body, now)
    lot, [rejection] = await bidding.place_bids(session, id, [request])
    if rejection:
        raise rejection
    return LotState.model_validate(lot)


@router.post("/lots/{id}/confirm")
async def confirm_deal(
    id: UUID, profile: CurrentProfile, session: SessionDep, settings: SettingsDep, now: NowDep
) -> LotResponse:
    lot = await deals.confirm_deal(session, settings.photo_directory, id, profile.id, now)
    return await queries.describe_lot(session, lot, profile.id, now)


@router.post("/lots/{id}/decline")
async def decline_deal(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> LotResponse:
    lot = await deals.decline_deal(session, id, profile.id, now)
    return await queries.describe_lot(session, lot, profile.id, now)


@router.post("/lots/{id}/conversation")
async def open_deal_conversation(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> LotConversation:
    return LotConversation(id=await deals.open_deal_conversation(session, id, profile.id, now))


@router.get("/profile/deal-counts")
async def get_deal_counts(profile: CurrentProfile, session: SessionDep) -> DealCounts:
    return await queries.count_deals(session, profile.id)
