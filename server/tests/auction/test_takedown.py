from uuid import UUID

import pytest
from sqlmodel import delete

from tests.support.auction import (
    START_PRICE_UZS,
    confirm_deal,
    create_deal,
    get_lot,
    list_auction_notifications,
    list_lot_ids,
    place_bid,
)
from tests.support.factories import pull_records
from yaylov.accounts.models import Profile
from yaylov.auction.takedown import anonymize_auctions, hide_lot, settle_auctions


@pytest.fixture
def call_service(context, clock):
    async def call_service(function, id):
        async with context.begin_session() as session:
            await function(session, UUID(str(id)), clock.now())

    return call_service


async def delete_account(session, profile_id, now):
    await anonymize_auctions(session, profile_id, now)
    await session.exec(delete(Profile).filter_by(id=profile_id))


async def test_hidden_lot_is_closed_and_its_bidders_are_told(call_service, buyer, lot_id):
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    await call_service(hide_lot, lot_id)

    assert (await get_lot(buyer, lot_id))["unsoldCause"] == "hidden"
    assert await list_auction_notifications(buyer) == ["unsold"]


async def test_hidden_lot_is_missing_for_everyone_else(call_service, rival, lot_id):
    await call_service(hide_lot, lot_id)

    assert (await rival.get(f"/lots/{lot_id}")).status_code == 404
    assert await list_lot_ids(rival) == []


async def test_settling_a_seller_closes_their_deal_with_notice(
    call_service, seller, buyer, deal_id
):
    await call_service(settle_auctions, seller.profile_id)

    assert (await get_lot(buyer, deal_id))["unsoldCause"] == "account_closed"
    assert await list_auction_notifications(buyer) == ["unsold", "won"]


async def test_deleting_the_leader_closes_the_lot_with_notice(call_service, seller, buyer, lot_id):
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    await call_service(delete_account, buyer.profile_id)

    assert (await get_lot(seller, lot_id))["unsoldCause"] == "account_closed"
    assert await list_auction_notifications(seller) == ["firstBid", "unsold"]


async def test_deleting_an_outbid_bidder_leaves_the_lot_live(call_service, buyer, rival, lot_id):
    await place_bid(rival, lot_id, 5_000_000)
    await place_bid(buyer, lot_id, 5_100_000)

    await call_service(delete_account, rival.profile_id)

    lot = await get_lot(buyer, lot_id)
    assert (lot["status"], len(lot["bids"])) == ("live", 2)


async def test_buyer_keeps_the_animal_after_the_seller_is_deleted(
    call_service, run_jobs, seller, buyer
):
    lot_id = await create_deal(seller, buyer, run_jobs, description="Call Aziz")
    deal = (await confirm_deal(lot_id, seller, buyer))["deal"]

    await call_service(delete_account, seller.profile_id)

    lot = await get_lot(buyer, lot_id)
    assert list(await pull_records(buyer, "animal")) == [deal["buyerAnimalId"]]
    assert (lot["seller"], lot["deal"]["counterparty"], lot["description"]) == (None, None, None)
