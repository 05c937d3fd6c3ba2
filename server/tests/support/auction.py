"""Builds lots, bids and deals through the API."""

from datetime import timedelta
from uuid import uuid4

from tests.support.factories import create_animal
from tests.support.responses import list_notification_kinds

START_PRICE_UZS = 5_000_000
STEP_UZS = 100_000
LOT_DURATION = timedelta(hours=1)


async def post_lot(seller, *, duration=LOT_DURATION, **fields):
    body = {
        "id": str(uuid4()),
        "animalId": fields.get("animalId") or await create_animal(seller),
        "startPriceUzs": START_PRICE_UZS,
        "stepUzs": STEP_UZS,
        "endsAt": (seller.clock.now() + duration).isoformat(),
    }
    return await seller.post("/lots", json=body | fields)


async def create_lot(seller, **fields):
    return (await post_lot(seller, **fields)).raise_for_status().json()["id"]


async def get_lot(client, lot_id):
    return (await client.get(f"/lots/{lot_id}")).raise_for_status().json()


async def list_lot_ids(client, **query):
    page = (await client.get("/lots", params=query)).raise_for_status().json()
    return [lot["id"] for lot in page["items"]]


async def post_bid(bidder, lot_id, amount_uzs=None, **fields):
    body = {"id": str(uuid4()), "amountUzs": amount_uzs}
    return await bidder.post(f"/lots/{lot_id}/bids", json=body | fields)


async def place_bid(bidder, lot_id, amount_uzs=None, **fields):
    return (await post_bid(bidder, lot_id, amount_uzs, **fields)).raise_for_status().json()


async def create_deal(seller, buyer, run_jobs, **fields):
    """Return the id of a lot that `buyer` has won at the start price."""
    lot_id = await create_lot(seller, **fields)
    await place_bid(buyer, lot_id, START_PRICE_UZS)
    seller.clock.advance(seconds=LOT_DURATION.total_seconds())
    await run_jobs()
    return lot_id


async def confirm_deal(lot_id, *parties):
    """Confirm as each party, and return the lot as the last one sees it."""
    responses = [await party.post(f"/lots/{lot_id}/confirm") for party in parties]
    return [response.raise_for_status().json() for response in responses][-1]


async def list_auction_notifications(client):
    """Return the notifications' kinds in alphabetical order, without the catalogue prefix."""
    return sorted(kind.removeprefix("auction.") for kind in await list_notification_kinds(client))
