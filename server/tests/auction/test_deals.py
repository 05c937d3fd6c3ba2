import pytest

from tests.support.auction import (
    START_PRICE_UZS,
    confirm_deal,
    create_lot,
    get_lot,
    list_auction_notifications,
    place_bid,
)
from tests.support.factories import save_record
from tests.support.responses import get_failure


async def get_deal_counts(client):
    counts = (await client.get("/profile/deal-counts")).json()
    return counts["completedDealCount"], counts["abandonedDealCount"]


async def test_lot_without_bids_ends_unsold(clock, run_jobs, seller, lot_id):
    clock.advance(hours=1)

    await run_jobs()

    assert (await get_lot(seller, lot_id))["unsoldCause"] == "no_bids"


async def test_ending_tells_winner_seller_and_losers(clock, run_jobs, seller, buyer, rival, lot_id):
    await place_bid(rival, lot_id, 5_000_000)
    await place_bid(buyer, lot_id, 5_100_000)
    clock.advance(hours=1)

    await run_jobs()

    assert await list_auction_notifications(buyer) == ["won"]
    assert await list_auction_notifications(seller) == ["buyerFound", "firstBid"]
    assert await list_auction_notifications(rival) == ["lost", "outbid"]


async def test_downtime_does_not_shorten_the_confirmation_period(
    clock, run_jobs, seller, buyer, lot_id
):
    await place_bid(buyer, lot_id, START_PRICE_UZS)
    clock.advance(days=5)
    await run_jobs()
    clock.advance(hours=71)

    assert (await confirm_deal(lot_id, seller, buyer))["status"] == "sold"


async def test_only_the_parties_see_each_others_phone(seller, buyer, rival, deal_id):
    assert (await get_lot(seller, deal_id))["deal"]["counterparty"]["phone"] == "+998901000002"
    assert (await get_lot(buyer, deal_id))["deal"]["counterparty"]["phone"] == "+998901000001"
    assert "+998" not in (await rival.get(f"/lots/{deal_id}")).text


async def test_parties_share_one_conversation(seller, buyer, deal_id):
    responses = [await party.post(f"/lots/{deal_id}/conversation") for party in (seller, buyer)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


@pytest.mark.parametrize("action", ["confirm", "decline", "conversation"])
async def test_deal_actions_refuse_a_third_user(rival, deal_id, action):
    assert get_failure(await rival.post(f"/lots/{deal_id}/{action}")) == (404, "not_found")


@pytest.mark.parametrize("action", ["confirm", "decline", "conversation"])
async def test_deal_actions_are_refused_while_the_lot_is_live(buyer, lot_id, action):
    await place_bid(buyer, lot_id, START_PRICE_UZS)

    assert get_failure(await buyer.post(f"/lots/{lot_id}/{action}")) == (409, "deal_closed")


async def test_one_party_confirming_twice_does_not_sell(seller, buyer, deal_id):
    lot = await confirm_deal(deal_id, seller, seller)

    assert (lot["status"], lot["sellerConfirmed"], lot["buyerConfirmed"]) == ("ended", True, False)
    assert await list_auction_notifications(buyer) == ["counterpartyConfirmed", "won"]


async def test_sale_counts_as_completed_for_both(seller, buyer, deal_id):
    await confirm_deal(deal_id, buyer, seller)

    assert [await get_deal_counts(party) for party in (seller, buyer)] == [(1, 0), (1, 0)]


async def test_confirmation_cannot_be_taken_back(buyer, deal_id):
    await confirm_deal(deal_id, buyer)

    response = await buyer.post(f"/lots/{deal_id}/decline")

    assert get_failure(response) == (409, "deal_already_confirmed")


async def test_declining_counts_against_the_decliner_only(seller, buyer, deal_id):
    lot = (await buyer.post(f"/lots/{deal_id}/decline")).json()

    assert lot["unsoldCause"] == "buyer_declined"
    assert [await get_deal_counts(party) for party in (seller, buyer)] == [(0, 0), (0, 1)]


async def test_confirm_is_refused_after_72_hours_before_the_job_has_run(clock, buyer, deal_id):
    clock.advance(hours=72)

    assert get_failure(await buyer.post(f"/lots/{deal_id}/confirm")) == (409, "deal_closed")


async def test_expiry_counts_against_who_did_not_confirm(clock, run_jobs, seller, buyer, deal_id):
    await confirm_deal(deal_id, buyer)
    clock.advance(hours=72)

    await run_jobs()

    assert [await get_deal_counts(party) for party in (seller, buyer)] == [(0, 1), (0, 0)]


async def test_animal_of_an_expired_deal_can_be_relisted(clock, run_jobs, seller, deal_id):
    clock.advance(hours=72)
    await run_jobs()

    lot_id = await create_lot(seller, animalId=(await get_lot(seller, deal_id))["animalId"])

    assert (await get_lot(seller, lot_id))["status"] == "live"


async def test_reminder_goes_once_to_who_has_not_confirmed(clock, run_jobs, seller, buyer, deal_id):
    await confirm_deal(deal_id, seller)
    clock.advance(hours=48)

    await run_jobs()
    await run_jobs()

    assert (await list_auction_notifications(buyer)).count("confirmationDue") == 1
    assert "confirmationDue" not in await list_auction_notifications(seller)


@pytest.mark.parametrize(
    ("status", "reason", "expected_count"), [("sold", "sold", 1), ("dead", "died", 0)]
)
async def test_disposing_of_a_won_animal_abandons_the_deal_unless_it_died(
    seller, deal_id, status, reason, expected_count
):
    animal_id = (await get_lot(seller, deal_id))["animalId"]

    await save_record(seller, "animal", animal_id, status=status, disposalReason=reason)

    assert await get_deal_counts(seller) == (0, expected_count)
