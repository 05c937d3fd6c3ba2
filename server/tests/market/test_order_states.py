import asyncio

import pytest

from tests.support.market import create_product, get_order, get_stock, place_order, post_action
from tests.support.responses import get_failure, list_notification_kinds
from yaylov.market.administration import erase_market_data

SELLER_ACTIONS = {"accept", "ship", "decline"}
PATH_TO_STATUS = {
    "placed": [],
    "accepted": ["accept"],
    "shipped": ["accept", "ship"],
    "received": ["accept", "ship", "receive"],
    "cancelled": ["cancel"],
}
REFUSED_ACTIONS = {
    "placed": ["ship", "receive"],
    "accepted": ["cancel", "receive"],
    "shipped": ["accept", "cancel", "decline"],
    "received": ["accept", "ship", "cancel", "decline"],
    "cancelled": ["accept", "ship", "receive", "decline"],
}


@pytest.fixture
def perform_actions(seller, buyer, order, clock):
    """Posts each action as the party that it belongs to, and returns the last response."""

    async def perform_actions(*actions):
        for action in actions:
            clock.advance(minutes=1)
            response = await post_action(
                seller if action in SELLER_ACTIONS else buyer, order, action
            )
        return response

    return perform_actions


async def test_timeline_records_each_status(perform_actions):
    response = await perform_actions(*PATH_TO_STATUS["received"])

    statuses = [entry["status"] for entry in response.json()["timeline"]]
    assert statuses == ["placed", "accepted", "shipped", "received"]


async def test_each_step_notifies_the_other_party(perform_actions, seller, buyer):
    await perform_actions(*PATH_TO_STATUS["received"])

    assert await list_notification_kinds(seller) == ["market.orderReceived", "market.orderPlaced"]
    assert await list_notification_kinds(buyer) == ["market.orderShipped", "market.orderAccepted"]


@pytest.mark.parametrize(
    ("status", "action"),
    [(status, action) for status, actions in REFUSED_ACTIONS.items() for action in actions],
)
async def test_action_is_refused_in_a_status_that_lacks_it(perform_actions, status, action):
    response = await perform_actions(*PATH_TO_STATUS[status], action)

    assert get_failure(response) == (409, "invalid_order_transition")
    assert response.json()["params"] == {"status": status}


@pytest.mark.parametrize("action", ["accept", "ship", "decline", "cancel", "receive"])
async def test_party_cannot_perform_the_other_partys_action(seller, buyer, order, action):
    response = await post_action(buyer if action in SELLER_ACTIONS else seller, order, action)

    assert get_failure(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "actions", [["cancel", "cancel"], ["decline", "decline"], ["accept", "decline", "decline"]]
)
async def test_repeated_cancellation_restores_stock_once(perform_actions, buyer, product, actions):
    response = await perform_actions(*actions)

    assert response.json()["status"] == "cancelled"
    assert await get_stock(buyer, product) == 10


async def test_decline_needs_a_reason(seller, order):
    response = await seller.post(f"/orders/{order['id']}/decline", json={"reason": " "})

    assert get_failure(response) == (422, "invalid_request")


async def test_buyer_sees_the_decline_reason(seller, buyer, order):
    await post_action(seller, order, "decline")

    assert (await get_order(buyer, order))["declineReason"] == "Tugab qoldi"


async def test_cancel_racing_accept_has_exactly_one_winner(seller, buyer):
    for _ in range(10):
        product = await create_product(seller)
        order = await place_order(buyer, product)

        cancel, accept = await asyncio.gather(
            post_action(buyer, order, "cancel"), post_action(seller, order, "accept")
        )

        status, stock = (await get_order(buyer, order))["status"], await get_stock(buyer, product)
        assert (cancel.status_code, accept.status_code, status, stock) in [
            (200, 409, "cancelled", 10),
            (409, 200, "accepted", 8),
        ]


async def test_cancel_racing_decline_restores_stock_once(seller, buyer, product, order):
    await asyncio.gather(post_action(buyer, order, "cancel"), post_action(seller, order, "decline"))

    assert await get_stock(buyer, product) == 10


async def test_order_stays_placed_until_72_hours_pass(buyer, order, clock, run_jobs):
    clock.advance(hours=71, minutes=59)

    await run_jobs()

    assert (await get_order(buyer, order))["status"] == "placed"


async def test_concurrent_jobs_expire_an_order_once(buyer, product, order, clock, run_jobs):
    clock.advance(hours=72)

    await asyncio.gather(run_jobs(), run_jobs())

    assert (await get_order(buyer, order))["status"] == "cancelled"
    assert await get_stock(buyer, product) == 10
    assert await list_notification_kinds(buyer) == ["market.orderExpired"]


async def test_accepted_order_does_not_expire(seller, buyer, order, clock, run_jobs):
    await post_action(seller, order, "accept")
    clock.advance(hours=100)

    await run_jobs()

    assert (await get_order(buyer, order))["status"] == "accepted"


async def test_overdue_order_cannot_be_accepted_before_the_job_runs(seller, order, clock):
    clock.advance(hours=72)

    assert (await post_action(seller, order, "accept")).status_code == 409


@pytest.fixture
async def shipped_order(perform_actions):
    return (await perform_actions(*PATH_TO_STATUS["shipped"])).json()


async def test_order_stays_shipped_until_7_days_pass(buyer, shipped_order, clock, run_jobs):
    clock.advance(days=6, hours=23, minutes=59)

    await run_jobs()

    assert (await get_order(buyer, shipped_order))["availableActions"] == ["receive"]


async def test_unconfirmed_order_closes_without_restoring_stock(
    buyer, product, shipped_order, clock, run_jobs
):
    clock.advance(days=7)

    await run_jobs()

    order = await get_order(buyer, shipped_order)
    assert (order["status"], order["lastAction"]) == ("received", "close")
    assert await get_stock(buyer, product) == 8


async def test_concurrent_jobs_announce_a_closed_order_once(seller, shipped_order, clock, run_jobs):
    clock.advance(days=7)

    await asyncio.gather(run_jobs(), run_jobs())

    assert await list_notification_kinds(seller) == ["market.orderClosed", "market.orderPlaced"]


async def test_order_of_an_erased_seller_closes(
    context, seller, buyer, shipped_order, clock, run_jobs
):
    async with context.begin_session() as session:
        await erase_market_data(session, seller.profile_id, clock.now())
    clock.advance(days=7)

    await run_jobs()

    assert (await get_order(buyer, shipped_order))["status"] == "received"
