import pytest

from tests.support.market import (
    SHOP,
    build_product,
    create_product,
    edit_product,
    review_seller_licence,
    save_seller,
    search_titles,
)
from tests.support.responses import get_failure, list_notification_kinds
from yaylov.market.errors import LicenceChangedError


async def test_saving_a_seller_profile_makes_the_account_a_seller(farmer):
    await save_seller(farmer)

    assert (await farmer.get("/profile")).json()["isSeller"] is True
    assert (await farmer.get("/seller")).json()["seller"].items() >= SHOP.items()


async def test_get_seller_returns_null_without_a_seller_profile(farmer):
    assert (await farmer.get("/seller")).json() == {"seller": None}


async def test_create_product_refuses_an_account_that_is_not_a_seller(farmer):
    response = await farmer.post("/products", json=build_product())

    assert get_failure(response) == (403, "seller_profile_required")


async def test_account_with_only_the_seller_flag_sells_under_its_own_name(farmer):
    await farmer.patch("/profile", json={"isSeller": True})

    product = await create_product(farmer)

    assert product["seller"]["shopName"] == "Farmer"


async def test_products_follow_the_seller_to_another_region(seller, buyer, product):
    await save_seller(seller, region="UZ-BU")

    assert await search_titles(buyer, region="UZ-BU") == [product["title"]]


async def test_medicine_is_refused_while_the_licence_is_pending(seller):
    await save_seller(seller, licenceNumber="L-1")

    response = await seller.post("/products", json=build_product(category="medicine"))

    assert get_failure(response) == (403, "licence_required")


async def test_product_cannot_become_a_medicine_without_a_licence(seller, product):
    response = await edit_product(seller, product, category="medicine")

    assert get_failure(response) == (403, "licence_required")


async def test_medicine_is_listed_after_approval(licensed_seller, buyer):
    await create_product(licensed_seller, category="medicine", title="Ivermektin")

    assert await search_titles(buyer) == ["Ivermektin"]
    assert await list_notification_kinds(licensed_seller) == ["market.licenceApproved"]


async def test_changing_the_licence_number_unlists_only_medicines(licensed_seller, buyer, product):
    await create_product(licensed_seller, category="medicine", title="Ivermektin")

    saved_seller = await save_seller(licensed_seller, licenceNumber="L-2")

    assert saved_seller["licenceStatus"] == "pending"
    assert await search_titles(buyer) == [product["title"]]


async def test_editing_other_fields_keeps_the_approval(licensed_seller):
    saved_seller = await save_seller(licensed_seller, shopName="Yangi nom", licenceNumber="L-1")

    assert saved_seller["licenceStatus"] == "approved"


async def test_revoking_a_licence_unlists_medicines(licensed_seller, buyer, context):
    await create_product(licensed_seller, category="medicine")

    await review_seller_licence(context, licensed_seller, rejection_reason="Muddati oʻtgan")

    assert await search_titles(buyer) == []


async def test_review_refuses_a_number_that_the_seller_has_replaced(seller, context):
    await save_seller(seller, licenceNumber="L-2")

    with pytest.raises(LicenceChangedError):
        await review_seller_licence(context, seller, "L-1")
