from tests.support.admin import create_report, list_admin_items, suspend_user
from tests.support.auction import create_lot
from tests.support.market import build_product, create_product, edit_product, save_seller
from tests.support.responses import read_json
from tests.support.vets import put_application


async def test_queue_counts_hold_what_awaits_a_decision(admin, farmer, vet):
    await put_application(farmer)
    await save_seller(farmer, licenceNumber="L-1")
    await create_report(farmer, "user", vet.profile_id)

    counts = await read_json(admin, "/admin/queue-counts")

    assert (counts["vets"], counts["licences"], counts["reports"]) == (1, 1, 1)


async def test_new_accounts_are_counted_by_the_day_in_tashkent(admin, sign_in, clock):
    clock.advance(hours=15)
    await sign_in("after-midnight")
    await sign_in("also-after-midnight")

    days = (await read_json(admin, "/admin/overview"))["days"]

    assert [(day["date"], day["accounts"]) for day in days[-3:]] == [
        ("2027-01-10", 0),
        ("2027-01-11", 1),
        ("2027-01-12", 2),
    ]


async def test_regions_are_ordered_by_account_count(admin, sign_in):
    await sign_in("first", region="UZ-XO")
    await sign_in("second", region="UZ-XO")

    regions = (await read_json(admin, "/admin/overview"))["regions"]

    assert regions == [
        {"region": "UZ-XO", "accountCount": 2},
        {"region": "UZ-SA", "accountCount": 1},
    ]


async def test_live_lot_is_in_the_totals_and_the_activity(admin, farmer):
    await create_lot(farmer)

    overview = await read_json(admin, "/admin/overview")

    assert (overview["totals"]["liveLots"], overview["days"][-1]["lots"]) == (1, 1)


async def test_requested_deletion_is_listed_and_counted(admin, farmer):
    (await farmer.post("/account/deletion")).raise_for_status()

    [deletion] = await list_admin_items(admin, "deletions")

    assert deletion["account"]["email"] == "farmer@example.com"
    assert (await read_json(admin, "/admin/queue-counts"))["deletions"] == 1


async def test_suspended_sellers_products_are_not_counted(admin, farmer, other_farmer):
    for seller in (farmer, other_farmer):
        await save_seller(seller)
        await create_product(seller)
    await suspend_user(admin, farmer, other_farmer)

    overview = await read_json(admin, "/admin/overview")

    assert overview["totals"]["listedProducts"] == 1


async def test_repeated_product_is_counted_once(admin, farmer):
    await save_seller(farmer)
    body = build_product()
    for _ in range(2):
        (await farmer.post("/products", json=body)).raise_for_status()

    overview = await read_json(admin, "/admin/overview")

    assert overview["totals"]["listedProducts"] == 1


async def test_paused_product_is_not_counted(admin, farmer):
    await save_seller(farmer)
    await edit_product(farmer, await create_product(farmer), active=False)

    overview = await read_json(admin, "/admin/overview")

    assert overview["totals"]["listedProducts"] == 0
