import pytest

from tests.support.admin import suspend_user
from tests.support.factories import create_photo
from tests.support.market import (
    SHOP,
    build_product,
    create_product,
    edit_product,
    place_order,
    post_action,
    post_order,
    save_seller,
)
from tests.support.responses import get_failure


@pytest.fixture
async def other_seller(other_farmer):
    await save_seller(other_farmer)
    return other_farmer


@pytest.fixture
async def photo_product(seller):
    return await create_product(seller, photoId=await create_photo(seller))


async def get_photo_status(client, product):
    return (await client.get(f"/photos/{product['photoId']}?size=thumbnail")).status_code


@pytest.mark.parametrize(
    "action", ["accept", "ship", "receive", "cancel", "decline", "conversation"]
)
async def test_order_action_refuses_a_third_user(other_seller, order, action):
    assert get_failure(await post_action(other_seller, order, action)) == (404, "not_found")


async def test_get_order_refuses_a_third_user(other_seller, order):
    assert (await other_seller.get(f"/orders/{order['id']}")).status_code == 404


@pytest.mark.parametrize("path", ["/orders?role=buyer", "/orders?role=seller", "/seller/products"])
async def test_list_holds_no_rows_of_other_users(other_seller, order, path):
    assert (await other_seller.get(path)).json()["items"] == []


async def test_overview_holds_no_data_of_other_users(other_seller, buyer, product):
    await place_order(buyer, product, delivery="delivery", address="Urgut")

    overview = (await other_seller.get("/orders/overview")).json()

    assert overview == {"newOrderCount": 0, "lastAddress": None}


async def test_place_order_refuses_the_id_of_another_users_order(other_seller, product, order):
    assert (await post_order(other_seller, product, id=order["id"])).status_code == 404


async def test_create_product_refuses_the_id_of_another_sellers_product(other_seller, product):
    response = await other_seller.post("/products", json=build_product(id=product["id"]))

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_product_write_refuses_another_seller(other_seller, product, method):
    response = await other_seller.request(method, f"/products/{product['id']}", json={})

    assert response.status_code == 404


async def test_conversation_about_a_paused_product_is_refused(seller, buyer, product):
    await edit_product(seller, product, active=False)

    assert (await buyer.post(f"/products/{product['id']}/conversation")).status_code == 404


async def test_seller_cannot_approve_their_own_licence(seller):
    response = await seller.put("/seller", json=SHOP | {"licenceStatus": "approved"})

    assert response.status_code == 422


async def test_product_refuses_another_users_photo(seller, buyer):
    response = await seller.post("/products", json=build_product(photoId=await create_photo(buyer)))

    assert response.status_code == 404


async def test_listed_products_photo_is_visible(buyer, photo_product):
    assert await get_photo_status(buyer, photo_product) == 200


async def test_suspended_sellers_photo_is_not_visible(admin, seller, buyer, photo_product):
    await suspend_user(admin, buyer, seller)

    assert await get_photo_status(buyer, photo_product) == 404


async def test_deleted_products_photo_is_visible_only_to_its_buyers(
    seller, buyer, other_farmer, photo_product
):
    await place_order(buyer, photo_product)

    await seller.delete(f"/products/{photo_product['id']}")

    assert await get_photo_status(buyer, photo_product) == 200
    assert await get_photo_status(other_farmer, photo_product) == 404
