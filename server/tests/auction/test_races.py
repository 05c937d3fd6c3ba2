"""Concurrent transactions on PostgreSQL."""

import asyncio
from uuid import uuid4

import pytest

from tests.support.auction import (
    START_PRICE_UZS,
    STEP_UZS,
    confirm_deal,
    get_lot,
    list_auction_notifications,
    place_bid,
    post_bid,
    post_lot,
)
from tests.support.factories import build_change, create_animal, pull_records, push_changes
from yaylov.auction.jobs import end_lots
from yaylov.core.jobs import Job, run_job


@pytest.fixture
async def bidders(sign_in):
    return [await sign_in(f"bidder-{index}") for index in range(8)]


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_one_of_equal_bids_is_accepted(bidders, lot_id):
    responses = await asyncio.gather(*(post_bid(b, lot_id, START_PRICE_UZS) for b in bidders))

    assert list_status_codes(responses) == [201] + [409] * 7


async def test_concurrent_retries_count_once(buyer, lot_id):
    bid_id = str(uuid4())

    await asyncio.gather(*(place_bid(buyer, lot_id, START_PRICE_UZS, id=bid_id) for _ in range(5)))

    assert (await get_lot(buyer, lot_id))["bidCount"] == 1


async def test_socket_and_http_bids_form_one_ascending_history(open_socket, bidders, lot_id):
    sockets = [await open_socket(bidder) for bidder in bidders[1::2]]
    amounts = [START_PRICE_UZS + index * STEP_UZS for index in range(8)]

    replies = await asyncio.gather(
        *(
            s.request("bid", lotId=lot_id, amountUzs=a)
            for s, a in zip(sockets, amounts[1::2], strict=True)
        ),
        *(post_bid(b, lot_id, a) for b, a in zip(bidders[::2], amounts[::2], strict=True)),
    )

    accepted_count = sum(reply["type"] == "ack" for reply in replies[:4])
    accepted_count += sum(response.is_success for response in replies[4:])
    bids = (await bidders[0].get(f"/lots/{lot_id}/bids")).json()["items"]
    history = [bid["amountUzs"] for bid in bids]
    assert history == sorted(set(history), reverse=True)
    assert (len(history), history[0]) == (accepted_count, amounts[-1])


async def test_highest_of_concurrent_maximums_wins(bidders, lot_id):
    maximums = [START_PRICE_UZS + index * 1_000_000 for index in range(8)]

    await asyncio.gather(
        *(post_bid(b, lot_id, maxBidUzs=value) for b, value in zip(bidders, maximums, strict=True))
    )

    lot = await get_lot(bidders[-1], lot_id)
    assert lot["leaderId"] == str(bidders[-1].profile_id)
    assert lot["currentPriceUzs"] == maximums[-2] + STEP_UZS


@pytest.mark.parametrize("yield_count", [0, 20, 60, 150, 400, 1000])
async def test_bid_racing_the_close_either_extends_the_lot_or_is_rejected(
    context, clock, buyer, rival, lot_id, yield_count
):
    await place_bid(rival, lot_id, START_PRICE_UZS)
    clock.advance(minutes=59, seconds=59)

    async def close_lots():
        for _ in range(yield_count):
            await asyncio.sleep(0)
        clock.advance(seconds=1)
        await run_job(Job(end_lots, None), context)

    response, _ = await asyncio.gather(post_bid(buyer, lot_id, 6_000_000), close_lots())

    lot = await get_lot(buyer, lot_id)
    assert (response.status_code, lot["status"], lot["leaderId"]) in [
        (201, "live", str(buyer.profile_id)),
        (409, "ended", str(rival.profile_id)),
    ]


async def test_several_workers_end_a_lot_once(clock, run_jobs, buyer, lot_id):
    await place_bid(buyer, lot_id, START_PRICE_UZS)
    clock.advance(hours=1)

    await asyncio.gather(*(run_jobs() for _ in range(4)))

    assert await list_auction_notifications(buyer) == ["won"]


async def test_concurrent_confirmations_transfer_one_animal(seller, buyer, deal_id):
    await asyncio.gather(*(confirm_deal(deal_id, party) for party in [seller, buyer] * 3))

    assert len(await pull_records(buyer, "animal")) == 1


async def test_sale_racing_a_deletion_has_one_outcome(seller, buyer, deal_id):
    animal_id = (await confirm_deal(deal_id, seller))["animalId"]
    deletion = build_change(seller, "animal", animal_id, isDeleted=True)

    await asyncio.gather(buyer.post(f"/lots/{deal_id}/confirm"), push_changes(seller, deletion))

    outcome = (await get_lot(buyer, deal_id))["status"], len(await pull_records(buyer, "animal"))
    assert outcome in [("sold", 1), ("unsold", 0)]


async def test_concurrent_listings_of_one_animal_make_one_lot(seller):
    animal_id = await create_animal(seller)

    responses = await asyncio.gather(*(post_lot(seller, animalId=animal_id) for _ in range(4)))

    assert list_status_codes(responses) == [201, 409, 409, 409]
