import asyncio
from collections import Counter

import pytest

from tests.support.market import (
    PRICE_UZS,
    build_order,
    create_product,
    edit_product,
    get_order,
    get_stock,
    place_order,
    post_action,
    post_order,
)
from tests.support.responses import get_failure, list_notification_kinds


async def test_order_reserves_stock_and_computes_the_total(buyer, product):
    order = await place_order(buyer, product, qty=3)

    assert (order["status"], order["totalUzs"]) == ("placed", 3 * PRICE_UZS)
    assert await get_stock(buyer, product) == 7


async def test_order_of_4_from_a_stock_of_3_is_refused_with_the_stock(seller, buyer):
    product = await create_product(seller, stock=3)

    response = await post_order(buyer, product, qty=4)

    assert get_failure(response) == (409, "out_of_stock")
    assert response.json()["params"] == {"stock": 3}


async def test_order_at_an_outdated_price_is_refused_with_the_new_price(seller, buyer, product):
    await edit_product(seller, product, priceUzs=50_000)

    response = await post_order(buyer, product)

    assert get_failure(response) == (409, "price_changed")
    assert response.json()["params"] == {"priceUzs": 50_000}


async def test_50_simultaneous_orders_for_a_stock_of_10_sell_exactly_10(seller, buyer, product):
    responses = await asyncio.gather(*(post_order(buyer, product, qty=1) for _ in range(50)))

    assert Counter(map(get_failure, responses)) == {(201, None): 10, (409, "out_of_stock"): 40}
    assert await get_stock(seller, product) == 0


async def test_simultaneous_repeats_make_one_order(seller, buyer, product):
    body = build_order(product, qty=10)

    responses = await asyncio.gather(*(buyer.post("/orders", json=body) for _ in range(5)))

    assert [response.json()["id"] for response in responses] == [body["id"]] * 5
    assert await list_notification_kinds(seller) == ["market.orderPlaced"]


@pytest.mark.parametrize(
    "fields",
    [
        {"delivery": "delivery"},
        {"delivery": "delivery", "address": " "},
        {"qty": 0},
        {"qty": 1.5},
        {"totalUzs": 1},
    ],
)
async def test_order_refuses_invalid_fields(buyer, product, fields):
    assert get_failure(await post_order(buyer, product, **fields)) == (422, "invalid_request")


async def test_delivery_is_refused_for_a_pickup_only_product(seller, buyer):
    product = await create_product(seller, hasDelivery=False)

    response = await post_order(buyer, product, delivery="delivery", address="Urgut")

    assert get_failure(response) == (409, "delivery_unavailable")


async def test_total_above_the_money_limit_is_refused(seller, buyer):
    product = await create_product(seller, priceUzs=10**12)

    assert get_failure(await post_order(buyer, product)) == (422, "order_total_too_large")


async def test_seller_cannot_order_their_own_product(seller, product):
    assert get_failure(await post_order(seller, product)) == (409, "own_product")


async def test_paused_product_cannot_be_ordered(seller, buyer, product):
    await edit_product(seller, product, active=False)

    assert get_failure(await post_order(buyer, product)) == (409, "product_unavailable")


async def test_order_keeps_its_title_and_price_after_edit_and_delete(seller, buyer, product, order):
    await edit_product(seller, product, title="Somon", priceUzs=1)
    await seller.delete(f"/products/{product['id']}")

    assert await get_order(buyer, order) == order


async def test_seller_sees_the_buyers_phone_and_address(seller, buyer, product):
    await place_order(buyer, product, delivery="delivery", address="Urgut, 5-uy")

    [order] = (await seller.get("/orders?role=seller&stage=new")).json()["items"]

    assert (order["counterparty"]["phone"], order["address"]) == ("+998901234567", "Urgut, 5-uy")


async def test_overview_remembers_the_latest_delivery_address(buyer, product, clock):
    for fields in [
        {"delivery": "delivery", "address": "Eski"},
        {"delivery": "delivery", "address": "Yangi"},
        {},
    ]:
        clock.advance(minutes=1)
        await place_order(buyer, product, **fields)

    assert (await buyer.get("/orders/overview")).json()["lastAddress"] == "Yangi"


async def test_overview_counts_only_unanswered_orders(seller, buyer, product, order):
    await post_action(seller, await place_order(buyer, product), "accept")

    assert (await seller.get("/orders/overview")).json()["newOrderCount"] == 1
