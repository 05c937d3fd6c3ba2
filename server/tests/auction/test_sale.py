import pytest

from tests.support.auction import START_PRICE_UZS, confirm_deal, create_deal, get_lot
from tests.support.factories import (
    build_change,
    create_animal,
    create_photo,
    list_rejection_reasons,
    pull_records,
    save_record,
)
from tests.support.farm import create_flock, create_weighing
from tests.support.health import build_period, create_treatment, create_vaccination, read_history


@pytest.fixture
def sell_animal(seller, buyer, run_jobs):
    async def sell_animal(animal_id):
        """Return the buyer's view of the deal."""
        lot_id = await create_deal(seller, buyer, run_jobs, animalId=animal_id)
        return (await confirm_deal(lot_id, seller, buyer))["deal"]

    return sell_animal


async def test_sellers_animal_becomes_sold_at_the_final_price(seller, sell_animal):
    animal_id = await create_animal(seller)

    await sell_animal(animal_id)

    animal = (await pull_records(seller, "animal"))[animal_id]
    assert (animal["status"], animal["disposalPriceUzs"]) == ("sold", START_PRICE_UZS)


async def test_buyer_gets_the_profile_with_their_own_photo(seller, buyer, sell_animal):
    photo_id = await create_photo(seller)
    fields = {"tag": "0042", "breed": "Simmental", "weightKg": 420, "weighedOn": "2027-01-05"}

    deal = await sell_animal(await create_animal(seller, photoId=photo_id, **fields))

    animal = (await pull_records(buyer, "animal"))[deal["buyerAnimalId"]]
    assert animal.items() >= (fields | {"status": "active", "acquiredOn": "2027-01-11"}).items()
    assert animal["photoId"] != photo_id
    assert (await buyer.get(f"/photos/{animal['photoId']}")).status_code == 200


async def test_buyer_gets_history_and_running_withdrawal(context, seller, sell_animal):
    animal_id = await create_animal(seller)
    await create_treatment(seller, animal_id, meatWithdrawal=build_period(28))
    await create_vaccination(seller, animal_id)

    history = await read_history(context, (await sell_animal(animal_id))["buyerAnimalId"])

    assert (len(history["records"]), len(history["vaccinations"])) == (1, 1)
    assert history["withdrawal"]["meat"]["endDate"] == "2027-02-08"


async def test_lot_and_buyers_copy_have_the_latest_weight(seller, buyer, sell_animal):
    animal_id = await create_animal(seller, weightKg=400, weighedOn="2026-12-01")
    weighing = {"weightKg": 431, "weighedOn": "2027-01-10", "recordedAtMs": 1}
    await save_record(seller, "weighing", animalId=animal_id, **weighing)

    deal = await sell_animal(animal_id)

    [lot] = (await buyer.get("/lots", params={"scope": "myBids"})).json()["items"]
    copy = (await pull_records(buyer, "animal"))[deal["buyerAnimalId"]]
    assert (lot["animal"]["weightKg"], copy["weightKg"]) == (431, 431)


async def test_lot_and_buyers_copy_have_a_flocks_head_count(seller, buyer, sell_animal):
    flock_id = await create_animal(seller, tag=None, species="poultry", isFlock=True)
    for reason, change in [("initial", 30), ("died", -2)]:
        fields = {"date": "2027-01-10", "reason": reason, "headCountChange": change}
        await save_record(seller, "flockChange", animalId=flock_id, **fields)

    await sell_animal(flock_id)

    [lot] = (await buyer.get("/lots", params={"scope": "myBids"})).json()["items"]
    [purchase] = (await pull_records(buyer, "flockChange")).values()
    assert (lot["animal"]["headCount"], purchase["headCountChange"]) == (28, 28)


async def test_buyer_gets_no_notes_or_prices(seller, buyer, sell_animal):
    animal_id = await create_animal(seller, notes="secret")
    await create_treatment(seller, animal_id, notes="secret")

    await sell_animal(animal_id)

    text = str(await pull_records(buyer))
    assert "secret" not in text
    assert str(START_PRICE_UZS) not in text


@pytest.mark.parametrize(
    ("tag", "used_tags", "expected_tag"),
    [
        ("A7", ["a7"], "A7-2"),
        ("A7", ["A7", "A7-2"], "A7-3"),
        ("7" * 40, ["7" * 40], "7" * 38 + "-2"),
    ],
)
async def test_tag_that_the_buyer_uses_gets_a_suffix(
    seller, buyer, sell_animal, tag, used_tags, expected_tag
):
    for used_tag in used_tags:
        await create_animal(buyer, tag=used_tag)

    deal = await sell_animal(await create_animal(seller, tag=tag))

    assert deal["buyerTag"] == expected_tag
    assert (await pull_records(buyer, "animal"))[deal["buyerAnimalId"]]["tag"] == expected_tag


async def test_offline_edit_cannot_undo_the_sale(clock, seller, sell_animal):
    animal_id = await create_animal(seller)
    await sell_animal(animal_id)
    clock.advance(minutes=1)

    await list_rejection_reasons(seller, build_change(seller, "animal", animal_id, status="active"))

    assert (await pull_records(seller, "animal"))[animal_id]["status"] == "sold"


async def test_failed_transfer_leaves_the_deal_open(monkeypatch, seller, buyer, deal_id):
    async def fail_copy(*_args, **_kwargs):
        raise RuntimeError("copy_animal_history failed")

    monkeypatch.setattr("yaylov.auction.transfer.copy_animal_history", fail_copy)
    await confirm_deal(deal_id, seller)

    response = await buyer.post(f"/lots/{deal_id}/confirm")

    assert response.status_code == 500
    assert (await get_lot(buyer, deal_id))["status"] == "ended"
    assert await pull_records(buyer) == {}


async def test_buyer_gets_the_current_weight_and_the_earlier_ones(seller, buyer, sell_animal):
    animal_id = await create_animal(seller, weightKg=380, weighedOn="2026-09-01")
    await create_weighing(seller, animal_id, 400, "2026-11-01")
    await create_weighing(seller, animal_id, 420, "2027-01-05")

    deal = await sell_animal(animal_id)

    weighings = (await pull_records(buyer, "weighing")).values()
    assert (await pull_records(buyer, "animal"))[deal["buyerAnimalId"]]["weightKg"] == 420
    assert sorted(weighing["weightKg"] for weighing in weighings) == [380, 400]


async def test_buyer_gets_a_flocks_head_count_as_one_purchase(seller, buyer, sell_animal):
    await sell_animal(await create_flock(seller, 50, -3))

    changes = (await pull_records(buyer, "flockChange")).values()
    assert [(row["reason"], row["headCountChange"]) for row in changes] == [("bought", 47)]
