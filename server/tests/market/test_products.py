import asyncio
from uuid import uuid4

import pytest

from tests.support.market import build_product, create_product, edit_product, search_titles
from tests.support.responses import get_failure


async def test_repeated_create_makes_one_product(seller):
    body = build_product()

    responses = await asyncio.gather(*(seller.post("/products", json=body) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert await search_titles(seller) == [body["title"]]


@pytest.mark.parametrize(
    "fields",
    [
        {"priceUzs": 0},
        {"priceUzs": 1.5},
        {"stock": -1},
        {"title": " "},
        {"title": "a" * 81},
        {"unit": "box"},
    ],
)
async def test_create_refuses_invalid_fields(seller, fields):
    response = await seller.post("/products", json=build_product(**fields))

    assert get_failure(response) == (422, "invalid_request")


async def test_edit_of_other_fields_keeps_the_stock_that_an_order_changed(seller, product, order):
    response = await edit_product(seller, product, title="Yangi beda")

    assert response.json()["stock"] == 8


async def test_stock_edit_is_refused_after_an_order_changed_the_stock(seller, product, order):
    response = await edit_product(seller, product, stock=20, expectedStock=10)

    assert get_failure(response) == (409, "stock_changed")
    assert response.json()["params"] == {"stock": 8}


async def test_stock_edit_needs_the_expected_stock(seller, product):
    assert get_failure(await edit_product(seller, product, stock=20)) == (422, "invalid_request")


async def test_repeated_stock_edit_succeeds(seller, product):
    await edit_product(seller, product, stock=20, expectedStock=10)

    response = await edit_product(seller, product, stock=20, expectedStock=10)

    assert response.json()["stock"] == 20


async def test_null_clears_only_optional_fields(seller):
    product = await create_product(seller, description="Birinchi oʻrim")

    edited = (await edit_product(seller, product, description=None, title=None)).json()

    assert (edited["description"], edited["title"]) == (None, product["title"])


async def test_paused_product_is_visible_only_to_its_seller(seller, buyer, product):
    await edit_product(seller, product, active=False)

    assert await search_titles(buyer) == []
    assert (await buyer.get(f"/products/{product['id']}")).status_code == 404
    assert (await seller.get("/seller/products")).json()["items"][0]["status"] == "paused"


async def test_deleted_product_leaves_every_list(seller, buyer, product):
    await seller.delete(f"/products/{product['id']}")

    assert await search_titles(buyer) == []
    assert (await seller.get("/seller/products")).json()["items"] == []


async def test_buyer_and_seller_share_one_conversation_per_product(seller, buyer, product, order):
    from_product = await buyer.post(f"/products/{product['id']}/conversation")
    from_order = await seller.post(f"/orders/{order['id']}/conversation")

    assert from_product.raise_for_status().json() == from_order.json()


async def test_product_can_be_reported(buyer, product):
    report = {
        "id": str(uuid4()),
        "targetType": "product",
        "targetId": product["id"],
        "reason": "other",
        "comment": "Narx notoʻgʻri",
    }

    assert (await buyer.post("/reports", json=report)).is_success
