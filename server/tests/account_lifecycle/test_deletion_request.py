import pytest

from tests.support import auction, market, vets
from tests.support.deletion import erase_account, request_deletion
from tests.support.factories import create_animal, pull_records
from tests.support.responses import get_failure, list_notification_kinds, read_json
from yaylov.account_lifecycle.settlement import resume_listings
from yaylov.accounts.models import Profile
from yaylov.realtime.connection import CloseCode


@pytest.fixture
async def product(farmer):
    await market.save_seller(farmer)
    return await market.create_product(farmer)


async def cancel_deletion(sign_in, subject):
    client = await sign_in(subject)
    (await client.delete("/account/deletion")).raise_for_status()
    return client


async def test_request_schedules_the_erasure_in_14_days(farmer):
    assert (await request_deletion(farmer))["deletionDueAt"] == "2027-01-25T05:00:00Z"


async def test_request_signs_out_every_device(farmer, sign_in):
    second_device = await sign_in("farmer")

    await request_deletion(farmer)

    assert (await farmer.get("/profile")).status_code == 401
    assert (await second_device.get("/profile")).status_code == 401


async def test_repeated_request_keeps_the_due_date(farmer, sign_in, clock):
    first_profile = await request_deletion(farmer)
    clock.advance(days=3)

    second_profile = await request_deletion(await sign_in("farmer"))

    assert second_profile["deletionDueAt"] == first_profile["deletionDueAt"]


async def test_sign_in_reports_the_pending_deletion(farmer, client):
    profile = await request_deletion(farmer)

    response = await client.post("/auth/google", json={"idToken": "dev:farmer"})

    assert response.json()["profile"]["deletionDueAt"] == profile["deletionDueAt"]


async def test_pending_account_cannot_use_the_api(farmer, sign_in):
    await request_deletion(farmer)

    response = await (await sign_in("farmer")).get("/products")

    assert get_failure(response) == (403, "deletion_pending")


async def test_pending_account_cannot_open_a_socket(farmer, sign_in, open_socket):
    await request_deletion(farmer)
    access_token = (await sign_in("farmer")).auth.create_access_token()
    socket = await open_socket()

    await socket.send("auth", accessToken=access_token)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_request_hides_the_products(farmer, other_farmer, product):
    await request_deletion(farmer)

    assert await market.search_titles(other_farmer) == []


async def test_request_hides_the_vet(vet, farmer):
    await request_deletion(vet)

    assert await vets.list_vet_ids(farmer) == []


async def test_request_cancels_an_open_order_with_notice(farmer, other_farmer, product):
    order = await market.place_order(other_farmer, product)

    await request_deletion(farmer)

    assert (await market.get_order(other_farmer, order))["status"] == "cancelled"
    assert len(await list_notification_kinds(other_farmer)) == 1


async def test_request_cancels_an_open_booking_with_notice(farmer, vet):
    path = await vets.create_booking(farmer, vet)
    earlier_kinds = await list_notification_kinds(vet)

    await request_deletion(farmer)

    assert (await read_json(vet, path))["status"] == "cancelled"
    assert len(await list_notification_kinds(vet)) == len(earlier_kinds) + 1


@pytest.mark.parametrize("is_seller_leaving", [True, False])
async def test_request_closes_a_live_lot_with_notice(farmer, other_farmer, is_seller_leaving):
    lot_id = await auction.create_lot(farmer)
    await auction.place_bid(other_farmer, lot_id, auction.START_PRICE_UZS)
    user, peer = (farmer, other_farmer) if is_seller_leaving else (other_farmer, farmer)

    await request_deletion(user)

    assert (await auction.get_lot(peer, lot_id))["status"] == "unsold"
    assert "unsold" in await auction.list_auction_notifications(peer)


async def test_cancelled_deletion_keeps_the_records_for_good(farmer, sign_in, clock, run_jobs):
    animal_id = await create_animal(farmer)
    await request_deletion(farmer)
    clock.advance(days=13)
    await run_jobs()

    restored_farmer = await cancel_deletion(sign_in, "farmer")
    clock.advance(days=2)
    await run_jobs()

    assert list(await pull_records(restored_farmer)) == [animal_id]


async def test_cancelled_deletion_lists_the_products_again(farmer, sign_in, product):
    await request_deletion(farmer)

    restored_farmer = await cancel_deletion(sign_in, "farmer")

    assert await market.search_titles(restored_farmer) == [product["title"]]


async def test_products_stay_hidden_while_the_deletion_is_pending(
    farmer, other_farmer, context, product
):
    await request_deletion(farmer)

    async with context.begin_session() as session:
        await resume_listings(session, await session.get_one(Profile, farmer.profile_id))

    assert await market.search_titles(other_farmer) == []


@pytest.fixture
async def suspended_farmer(sign_in, clock):
    return await sign_in("farmer", suspended_at=clock.now())


async def test_suspended_account_can_be_erased(suspended_farmer, client, run_jobs):
    profile_ids = [str(suspended_farmer.profile_id)]

    await erase_account(suspended_farmer, run_jobs)

    response = await client.post("/account/erasure-check", json={"profileIds": profile_ids})
    assert response.json()["erasedProfileIds"] == profile_ids


async def test_cancelled_deletion_keeps_the_suspension(suspended_farmer, sign_in):
    await request_deletion(suspended_farmer)

    restored_farmer = await cancel_deletion(sign_in, "farmer")

    assert get_failure(await restored_farmer.get("/products")) == (403, "account_suspended")


async def test_suspended_account_cannot_open_a_socket(suspended_farmer, open_socket):
    socket = await open_socket()

    await socket.send("auth", accessToken=suspended_farmer.auth.create_access_token())

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED
