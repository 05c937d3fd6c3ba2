import pytest

from tests.support.auction import create_lot, get_lot, place_bid


@pytest.fixture
async def shop(sign_in):
    return await sign_in("shop", is_seller=True)


async def test_vet_leads_under_their_alias(vet, lot_id):
    state = await place_bid(vet, lot_id, 5_000_000)

    assert state["leaderId"] == (await get_lot(vet, lot_id))["myAlias"]


async def test_lot_does_not_show_the_profile_id_of_a_leading_shop(shop, rival, lot_id):
    await place_bid(shop, lot_id, 5_000_000)

    assert str(shop.profile_id) not in (await rival.get(f"/lots/{lot_id}")).text


async def test_seller_of_another_lot_leads_under_their_alias(rival, lot_id):
    await create_lot(rival)

    state = await place_bid(rival, lot_id, 5_000_000)

    assert state["leaderId"] == (await get_lot(rival, lot_id))["myAlias"]


async def test_event_names_a_leading_shop_by_its_alias(open_socket, shop, rival, lot_id):
    await place_bid(shop, lot_id, 5_000_000)
    subscriber = await open_socket(rival)

    await subscriber.request("join", lotId=lot_id)

    event = await subscriber.receive("lot.updated")
    assert event["leaderId"] == (await get_lot(shop, lot_id))["myAlias"]


async def test_alias_stays_when_the_shops_maximum_answers_a_bid(shop, rival, lot_id):
    first_state = await place_bid(shop, lot_id, 5_000_000, maxBidUzs=6_000_000)

    state = await place_bid(rival, lot_id, 5_100_000)

    assert state["leaderId"] == first_state["leaderId"]


async def test_farmer_who_outbids_a_shop_leads_under_their_profile_id(shop, rival, lot_id):
    await place_bid(shop, lot_id, 5_000_000)

    state = await place_bid(rival, lot_id, 5_100_000)

    assert state["leaderId"] == str(rival.profile_id)


async def test_alias_differs_between_lots(shop, rival, lot_id):
    other_lot_id = await create_lot(rival)

    states = [await place_bid(shop, id, 5_000_000) for id in (lot_id, other_lot_id)]

    assert states[0]["leaderId"] != states[1]["leaderId"]
