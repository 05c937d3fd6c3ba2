from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.auction import (
    create_lot,
    get_lot,
    list_auction_notifications,
    place_bid,
    post_bid,
)
from tests.support.responses import get_failure


async def test_place_bid_rejects_amount_below_step(buyer, rival, lot_id):
    await place_bid(rival, lot_id, 5_000_000)

    response = await post_bid(buyer, lot_id, 5_050_000)

    assert get_failure(response) == (409, "bid_too_low")
    assert response.json()["params"] == {"minimumBidUzs": 5_100_000}


async def test_place_bid_rejects_the_seller(seller, lot_id):
    assert get_failure(await post_bid(seller, lot_id, 5_000_000)) == (409, "own_lot")


async def test_place_bid_rejects_a_late_bid_before_the_job_has_run(clock, buyer, lot_id):
    clock.advance(hours=1)

    assert get_failure(await post_bid(buyer, lot_id, 5_000_000)) == (409, "lot_closed")


async def test_place_bid_rejects_a_withdrawn_lot(seller, buyer, lot_id):
    await seller.post(f"/lots/{lot_id}/withdraw")

    assert get_failure(await post_bid(buyer, lot_id, 5_000_000)) == (409, "lot_closed")


@pytest.mark.parametrize(
    "fields",
    [{}, {"amountUzs": 10**12 + 1}, {"amountUzs": 6_000_000, "maxBidUzs": 5_500_000}],
)
async def test_place_bid_refuses_invalid_amounts(buyer, lot_id, fields):
    assert get_failure(await post_bid(buyer, lot_id, **fields)) == (422, "invalid_request")


async def test_bid_with_30_seconds_left_moves_the_end_by_60_seconds(clock, seller, buyer):
    lot_id = await create_lot(seller, duration=timedelta(seconds=90))
    clock.advance(seconds=60)

    state = await place_bid(buyer, lot_id, 5_000_000)

    assert datetime.fromisoformat(state["endsAt"]) - clock.now() == timedelta(seconds=90)
    assert state["isExtended"]


async def test_retried_bid_counts_once_even_after_being_outbid(buyer, rival, lot_id):
    bid_id = str(uuid4())
    await place_bid(buyer, lot_id, 5_000_000, id=bid_id)
    await place_bid(rival, lot_id, 5_100_000)

    state = await place_bid(buyer, lot_id, 5_000_000, id=bid_id)

    assert (state["bidCount"], state["leaderId"]) == (2, str(rival.profile_id))


async def test_retried_maximum_does_not_replace_a_later_one(buyer, lot_id):
    bid_id = str(uuid4())
    await place_bid(buyer, lot_id, 5_000_000)
    await place_bid(buyer, lot_id, id=bid_id, maxBidUzs=60_000_000)
    await place_bid(buyer, lot_id, maxBidUzs=6_000_000)

    await place_bid(buyer, lot_id, id=bid_id, maxBidUzs=60_000_000)

    assert (await get_lot(buyer, lot_id))["myMaxBidUzs"] == 6_000_000


async def test_changing_a_maximum_leaves_no_public_trace(buyer, rival, lot_id):
    await place_bid(buyer, lot_id, 5_000_000)
    expected_lot = await get_lot(rival, lot_id)

    await place_bid(buyer, lot_id, maxBidUzs=6_000_000)

    assert await get_lot(rival, lot_id) == expected_lot


async def test_history_lists_the_servers_answer_for_a_maximum(buyer, rival, lot_id):
    await place_bid(buyer, lot_id, 5_000_000, maxBidUzs=6_000_000)
    await place_bid(rival, lot_id, 5_300_000)

    bids = (await get_lot(buyer, lot_id))["bids"]

    assert [(bid["amountUzs"], bid["bidderNumber"], bid["isAutomatic"]) for bid in bids] == [
        (5_400_000, 1, True),
        (5_300_000, 2, False),
        (5_000_000, 1, False),
    ]


async def test_outbid_leader_gets_one_notification_per_lot(seller, buyer, rival, lot_id):
    for index, bidder in enumerate([buyer, rival, buyer, rival]):
        await place_bid(bidder, lot_id, 5_000_000 + index * 100_000)

    assert await list_auction_notifications(buyer) == ["outbid"]
    assert await list_auction_notifications(seller) == ["firstBid"]


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_bids": "1/minute"}])
async def test_bids_are_rate_limited(buyer, lot_id):
    await place_bid(buyer, lot_id, 5_000_000)

    assert get_failure(await post_bid(buyer, lot_id, 5_100_000)) == (429, "rate_limited")


async def test_socket_bid_reaches_a_subscriber_with_a_higher_version(
    open_socket, buyer, rival, lot_id
):
    subscriber, bidder = await open_socket(rival), await open_socket(buyer)
    await subscriber.request("join", lotId=lot_id)
    initial_event = await subscriber.receive("lot.updated")

    reply = await bidder.request("bid", lotId=lot_id, amountUzs=5_000_000)

    event = await subscriber.receive("lot.updated")
    assert reply["type"] == "ack"
    assert (event["currentPriceUzs"], event["leaderId"]) == (5_000_000, str(buyer.profile_id))
    assert event["version"] > initial_event["version"]


async def test_socket_bid_below_the_minimum_is_rejected_with_its_reason(open_socket, buyer, lot_id):
    socket = await open_socket(buyer)

    reply = await socket.request("bid", lotId=lot_id, amountUzs=4_999_999)

    assert reply["error"]["reason"] == "bid_too_low"


@pytest.mark.parametrize(("type", "fields"), [("join", {}), ("bid", {"amountUzs": 1})])
async def test_socket_rejects_an_unknown_lot(open_socket, buyer, type, fields):
    socket = await open_socket(buyer)

    reply = await socket.request(type, lotId=str(uuid4()), **fields)

    assert reply["error"]["reason"] == "not_found"


async def test_socket_bid_retried_over_http_counts_once(open_socket, buyer, lot_id):
    bid_id = str(uuid4())
    socket = await open_socket(buyer)
    await socket.request("bid", id=bid_id, lotId=lot_id, amountUzs=5_000_000)

    state = await place_bid(buyer, lot_id, 5_000_000, id=bid_id)

    assert state["bidCount"] == 1
