import asyncio

import pytest
from sqlmodel import delete

from tests.support.admin import (
    create_report,
    list_admin_items,
    list_audit_actions,
    post_resolution,
    suspend_user,
)
from tests.support.auction import START_PRICE_UZS, create_lot, list_lot_ids
from tests.support.market import create_product, get_order, place_order, save_seller, search_titles
from tests.support.responses import get_failure, read_json
from tests.support.vets import create_booking
from yaylov.accounts.models import Profile


@pytest.fixture
async def seller(sign_in):
    client = await sign_in("seller")
    await save_seller(client)
    return client


@pytest.fixture
async def product(seller):
    return await create_product(seller, title="Arpa")


async def list_open_reports(admin):
    return await list_admin_items(admin, "reports", isResolved=False)


async def test_report_shows_the_listing_and_both_accounts(admin, farmer, product):
    await create_report(farmer, "product", product["id"])

    [report] = await list_open_reports(admin)

    assert report["title"] == "Arpa"
    assert (report["owner"]["name"], report["reporter"]["name"]) == ("Seller", "Farmer")


async def test_hiding_unlists_the_product(admin, farmer, product):
    await post_resolution(admin, await create_report(farmer, "product", product["id"]), "hide")

    assert await search_titles(farmer) == []
    assert await list_audit_actions(admin) == ["hide_product"]


async def test_hidden_product_can_be_restored(admin, farmer, product):
    await post_resolution(admin, await create_report(farmer, "product", product["id"]), "hide")

    await admin.post(f"/admin/products/{product['id']}/restore")

    assert await search_titles(farmer) == ["Arpa"]
    assert await list_audit_actions(admin) == ["hide_product", "restore_product"]


@pytest.mark.parametrize(("action", "expected_open_count"), [("hide", 0), ("dismiss", 1)])
async def test_only_dismissal_leaves_other_reports_of_the_target_open(
    admin, farmer, other_farmer, product, action, expected_open_count
):
    await create_report(other_farmer, "product", product["id"])

    await post_resolution(admin, await create_report(farmer, "product", product["id"]), action)

    assert len(await list_open_reports(admin)) == expected_open_count


async def test_report_of_a_lot_shows_its_description_and_price(admin, farmer, seller):
    await create_report(farmer, "lot", await create_lot(seller, description="Sogʻlom"))

    [report] = await list_open_reports(admin)

    assert (report["description"], report["priceUzs"]) == ("Sogʻlom", START_PRICE_UZS)


@pytest.mark.parametrize(
    ("action", "audit_action"), [("hide", "hide_lot"), ("suspend", "suspend_account")]
)
async def test_sanction_ends_the_reported_lot(admin, farmer, seller, action, audit_action):
    report_id = await create_report(farmer, "lot", await create_lot(seller))

    await post_resolution(admin, report_id, action)

    assert await list_lot_ids(farmer) == []
    assert await list_audit_actions(admin) == [audit_action]


async def test_report_is_resolved_once(admin, farmer, product):
    report_id = await create_report(farmer, "product", product["id"])

    responses = await asyncio.gather(
        post_resolution(admin, report_id, "hide"), post_resolution(admin, report_id, "dismiss")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_hiding_requires_a_reason(admin, farmer, product):
    report_id = await create_report(farmer, "product", product["id"])

    assert (await post_resolution(admin, report_id, "hide", reason=None)).status_code == 422


async def test_reported_user_cannot_be_hidden(admin, farmer, seller):
    report_id = await create_report(farmer, "user", seller.profile_id)

    assert (await post_resolution(admin, report_id, "hide")).status_code == 422


async def test_suspension_signs_the_account_out(admin, farmer, seller):
    await suspend_user(admin, farmer, seller)

    assert (await seller.get("/profile")).status_code == 401
    assert [row["id"] for row in await list_admin_items(admin, "suspensions")] == [
        str(seller.profile_id)
    ]


async def test_suspension_is_listed_with_its_reason(admin, farmer, seller):
    await post_resolution(
        admin, await create_report(farmer, "user", seller.profile_id), "suspend", "Spam"
    )

    [suspension] = await list_admin_items(admin, "suspensions")

    assert suspension["reason"] == "Spam"


async def test_suspension_cancels_open_orders(admin, farmer, seller, product):
    order = await place_order(farmer, product)

    await suspend_user(admin, farmer, seller)

    assert (await get_order(farmer, order))["status"] == "cancelled"


async def test_suspension_cancels_open_bookings(admin, farmer, vet):
    booking_path = await create_booking(farmer, vet)

    await suspend_user(admin, farmer, vet)

    assert (await read_json(farmer, booking_path))["status"] == "cancelled"


@pytest.mark.usefixtures("product")
async def test_reinstating_lists_the_products_again(admin, farmer, seller):
    await suspend_user(admin, farmer, seller)

    await admin.post(f"/admin/accounts/{seller.profile_id}/reinstate")

    assert await search_titles(farmer) == ["Arpa"]
    assert await list_audit_actions(admin) == ["suspend_account", "reinstate_account"]


async def test_admin_account_cannot_be_suspended(admin, farmer):
    report_id = await create_report(farmer, "user", admin.profile_id)

    assert get_failure(await post_resolution(admin, report_id, "suspend")) == (403, "forbidden")


async def test_audit_entry_outlives_an_account_without_its_details(context, admin, farmer, seller):
    await suspend_user(admin, farmer, seller)

    async with context.begin_session() as session:
        await session.exec(delete(Profile).where(Profile.id == seller.profile_id))

    [entry] = await list_admin_items(admin, "audit-log")
    assert (entry["action"], entry["account"], entry["reason"]) == ("suspend_account", None, None)
