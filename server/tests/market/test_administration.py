from uuid import UUID

import pytest

from tests.support.market import (
    edit_product,
    get_order,
    get_stock,
    place_order,
    post_action,
    post_order,
    search_titles,
)
from tests.support.responses import list_notification_kinds
from yaylov.market.administration import (
    erase_market_data,
    resume_market_activity,
    set_product_hidden,
    suspend_market_activity,
)


@pytest.fixture
def run_service(context):
    async def run_service(function, *arguments, **keywords):
        async with context.begin_session() as session:
            await function(session, *arguments, **keywords)

    return run_service


async def test_seller_cannot_relist_a_hidden_product(run_service, seller, buyer, product, clock):
    await run_service(set_product_hidden, UUID(product["id"]), is_hidden=True, now=clock.now())

    response = await edit_product(seller, product, active=True)

    assert response.json()["status"] == "hidden"
    assert await search_titles(buyer) == []
    assert await list_notification_kinds(seller) == ["market.productHidden"]


async def test_suspending_a_seller_unlists_and_cancels(run_service, seller, buyer, order, clock):
    await run_service(suspend_market_activity, seller.profile_id, clock.now())

    assert await search_titles(buyer) == []
    assert (await get_order(buyer, order))["status"] == "cancelled"
    assert await list_notification_kinds(buyer) == ["market.orderTerminated"]


async def test_suspended_sellers_product_cannot_be_opened(
    run_service, seller, buyer, product, clock
):
    await run_service(suspend_market_activity, seller.profile_id, clock.now())

    response = await buyer.get(f"/products/{product['id']}")

    assert response.status_code == 404


async def test_suspended_sellers_product_cannot_be_ordered(
    run_service, seller, buyer, product, clock
):
    await run_service(suspend_market_activity, seller.profile_id, clock.now())

    response = await post_order(buyer, product)

    assert response.json()["reason"] == "product_unavailable"


async def test_suspending_a_buyer_restores_stock(run_service, seller, buyer, product, order, clock):
    await post_action(seller, order, "accept")

    await run_service(suspend_market_activity, buyer.profile_id, clock.now())

    assert await get_stock(seller, product) == 10


async def test_resuming_a_seller_lists_products_again(run_service, seller, buyer, product, clock):
    await run_service(suspend_market_activity, seller.profile_id, clock.now())

    await run_service(resume_market_activity, seller.profile_id)

    assert await search_titles(buyer) == [product["title"]]


async def test_buyer_can_receive_an_order_of_an_erased_seller(
    run_service, seller, buyer, order, clock
):
    await post_action(seller, order, "accept")
    await post_action(seller, order, "ship")
    await run_service(erase_market_data, seller.profile_id, clock.now())

    received = (await post_action(buyer, order, "receive")).json()

    assert (received["status"], received["title"]) == ("received", order["title"])
    assert (received["counterparty"], received["pickupAddress"]) == (None, None)


async def test_seller_keeps_an_erased_buyers_order_without_personal_data(
    run_service, seller, buyer, product, clock
):
    await place_order(buyer, product, delivery="delivery", address="Urgut")

    await run_service(erase_market_data, buyer.profile_id, clock.now())

    [order] = (await seller.get("/orders?role=seller&stage=closed")).json()["items"]
    assert (order["buyerId"], order["counterparty"], order["address"]) == (None, None, None)
