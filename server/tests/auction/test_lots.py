from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.auction import (
    START_PRICE_UZS,
    create_lot,
    get_lot,
    list_auction_notifications,
    list_lot_ids,
    place_bid,
    post_lot,
)
from tests.support.factories import create_animal, create_photo, save_record
from tests.support.health import TODAY, add_vet_entry, build_period, create_treatment
from tests.support.responses import get_failure
from yaylov.core.schemas import Region


@pytest.mark.parametrize("duration", [timedelta(minutes=1), timedelta(days=14)])
async def test_create_lot_starts_live_at_the_start_price(seller, duration):
    lot = (await post_lot(seller, duration=duration)).json()

    assert (lot["status"], lot["minimumBidUzs"], lot["leaderId"]) == ("live", START_PRICE_UZS, None)


@pytest.mark.parametrize("duration", [timedelta(seconds=50), timedelta(days=14, minutes=1)])
async def test_create_lot_refuses_a_duration_out_of_range(seller, duration):
    response = await post_lot(seller, duration=duration)

    assert get_failure(response) == (422, "invalid_lot_duration")


async def test_create_lot_refuses_another_users_animal(seller, buyer):
    response = await post_lot(seller, animalId=await create_animal(buyer))

    assert get_failure(response) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"status": "dead"}, {"isDeleted": True}])
async def test_create_lot_refuses_an_animal_that_left_the_farm(seller, fields):
    response = await post_lot(seller, animalId=await create_animal(seller, **fields))

    assert get_failure(response) == (409, "animal_not_listable")


async def test_create_lot_refuses_an_animal_in_an_open_lot(seller, deal_id):
    response = await post_lot(seller, animalId=(await get_lot(seller, deal_id))["animalId"])

    assert get_failure(response) == (409, "animal_already_listed")


async def test_repeated_create_lot_returns_the_first_lot(seller):
    fields = {"id": str(uuid4()), "animalId": await create_animal(seller)}
    await create_lot(seller, **fields)

    await create_lot(seller, **fields)

    assert await list_lot_ids(seller) == [fields["id"]]


async def test_create_lot_refuses_another_users_lot_id(buyer, lot_id):
    assert get_failure(await post_lot(buyer, id=lot_id)) == (404, "not_found")


async def test_withdrawn_animal_can_be_listed_again(seller, lot_id):
    lot = (await seller.post(f"/lots/{lot_id}/withdraw")).json()

    new_lot_id = await create_lot(seller, animalId=lot["animalId"])

    assert lot["unsoldCause"] == "withdrawn"
    assert await list_lot_ids(seller) == [new_lot_id]


async def test_withdraw_is_refused_after_the_first_bid(seller, buyer, lot_id):
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    assert get_failure(await seller.post(f"/lots/{lot_id}/withdraw")) == (409, "lot_has_bids")


async def test_only_the_seller_can_withdraw(buyer, lot_id):
    assert get_failure(await buyer.post(f"/lots/{lot_id}/withdraw")) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"status": "dead"}, {"status": "sold"}, {"isDeleted": True}])
async def test_removing_the_animal_closes_the_lot_with_notice(seller, buyer, lot_id, fields):
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    await save_record(seller, "animal", (await get_lot(seller, lot_id))["animalId"], **fields)

    assert (await get_lot(buyer, lot_id))["unsoldCause"] == "animal_unavailable"
    assert await list_auction_notifications(buyer) == ["unsold"]


async def test_live_lot_shows_history_confirmations_and_withdrawal(context, seller, buyer):
    animal_id = await create_animal(seller)
    await create_treatment(seller, animal_id, meatWithdrawal=build_period(28))
    await add_vet_entry(context, animal_id, vaccination={"vaccine": "Anthrax", "doneDate": TODAY})

    history = (await get_lot(buyer, await create_lot(seller, animalId=animal_id)))["history"]

    assert history["withdrawal"]["meat"]["endDate"] == "2027-02-08"
    assert history["vaccinations"][0]["confirmedByVetId"] is not None


async def test_live_lot_hides_notes_bidder_names_phones_and_maximums(seller, buyer, rival):
    animal_id = await create_animal(seller, notes="secret")
    await create_treatment(seller, animal_id, notes="secret")
    lot_id = await create_lot(seller, animalId=animal_id)
    await place_bid(buyer, lot_id, maxBidUzs=7_654_321)

    paths = ["/lots", f"/lots/{lot_id}", f"/lots/{lot_id}/bids"]
    text = "".join([(await viewer.get(path)).text for viewer in (seller, rival) for path in paths])

    assert [value for value in ("secret", "Buyer", "+998", "7654321") if value in text] == []


async def test_closed_lot_does_not_show_the_sellers_later_edits(seller, buyer):
    animal_id = await create_animal(seller, name="Listed")
    lot_id = await create_lot(seller, animalId=animal_id)
    await seller.post(f"/lots/{lot_id}/withdraw")

    await save_record(seller, "animal", animal_id, name="Renamed")

    lot = await get_lot(buyer, lot_id)
    assert (lot["animal"]["name"], lot["history"]) == ("Listed", None)


async def test_only_the_photo_of_a_listed_animal_is_visible(seller, buyer):
    listed_id, private_id = await create_photo(seller), await create_photo(seller)
    await create_animal(seller, photoId=private_id)
    await create_lot(seller, animalId=await create_animal(seller, photoId=listed_id))

    responses = [await buyer.get(f"/photos/{id}") for id in (listed_id, private_id)]

    assert [response.status_code for response in responses] == [200, 404]


async def test_list_filters_by_species_and_region(sign_in, seller, lot_id):
    breeder = await sign_in("breeder", region=Region.KHOREZM)
    sheep_lot_id = await create_lot(seller, animalId=await create_animal(seller, species="sheep"))
    khorezm_lot_id = await create_lot(breeder)

    assert await list_lot_ids(seller, species="sheep") == [sheep_lot_id]
    assert await list_lot_ids(seller, region="UZ-XO") == [khorezm_lot_id]


async def test_list_puts_the_soonest_end_first(seller, lot_id):
    sooner_lot_id = await create_lot(seller, duration=timedelta(minutes=5))

    assert await list_lot_ids(seller) == [sooner_lot_id, lot_id]


async def test_my_bids_and_my_lots_hold_only_the_callers(seller, buyer, lot_id):
    own_lot_id = await create_lot(buyer)
    await create_lot(seller)
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    assert await list_lot_ids(buyer, scope="myBids") == [lot_id]
    assert await list_lot_ids(buyer, scope="myLots") == [own_lot_id]
