from datetime import timedelta

import pytest
from sqlmodel import update

from tests.support.responses import read_json
from tests.support.vets import create_vet, list_vet_ids, put_application
from yaylov.accounts.models import Profile
from yaylov.accounts.service import suspend_account
from yaylov.vets.models import Vet


@pytest.fixture
async def since(context, vet, farmer):
    """The `since` of a phone that has the current directory, last changed an hour ago."""
    async with context.begin_session() as session:
        for model in (Vet, Profile):
            an_hour_earlier = model.modified_at - timedelta(hours=1)
            await session.exec(update(model).values(modified_at=an_hour_earlier))
    return (await read_json(farmer, "/vets"))["nextSince"]


async def test_list_shows_a_verified_vet_without_the_licence(vet, farmer):
    assert (await read_json(farmer, "/vets"))["items"] == [
        {
            "profileId": str(vet.profile_id),
            "name": "Vet",
            "region": "UZ-SA",
            "clinic": "Zarafshon Vet",
            "address": None,
            "phone": "+998902220001",
            "lat": 39.6745,
            "lon": 66.9692,
            "verified": True,
            "emergencyAvailable": False,
            "emergencyUntil": None,
        }
    ]


async def test_pages_hold_every_vet_once(sign_in, context, farmer):
    vets = [await create_vet(sign_in, context, f"vet-{index}") for index in range(3)]

    first_page = await read_json(farmer, "/vets", limit=2)
    last_page = await read_json(farmer, "/vets", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [vet["profileId"] for vet in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(vet.profile_id) for vet in vets)


async def test_list_omits_a_vet_who_switched_the_role_to_farmer(vet, farmer):
    await vet.patch("/profile", json={"role": "farmer"})

    assert await list_vet_ids(farmer) == []


@pytest.mark.parametrize("suffix", ["", "/slots"])
async def test_unverified_vet_is_not_found(farmer, other_farmer, suffix):
    await put_application(other_farmer)

    assert (await farmer.get(f"/vets/{other_farmer.profile_id}{suffix}")).status_code == 404


async def test_refresh_is_empty_when_nothing_changed(farmer, since):
    page = await read_json(farmer, "/vets", since=since)

    assert (page["items"], page["removedIds"]) == ([], [])


async def test_refresh_holds_an_edited_clinic(vet, farmer, since):
    await put_application(vet, clinic="New clinic")

    page = await read_json(farmer, "/vets", since=since)

    assert [item["clinic"] for item in page["items"]] == ["New clinic"]


async def test_refresh_holds_an_edited_profile_name(vet, farmer, since):
    await vet.patch("/profile", json={"name": "New name"})

    page = await read_json(farmer, "/vets", since=since)

    assert [item["name"] for item in page["items"]] == ["New name"]


async def test_refresh_removes_a_suspended_vet(context, clock, vet, farmer, since):
    async with context.begin_session() as session:
        await suspend_account(session, await session.get_one(Profile, vet.profile_id), clock.now())

    page = await read_json(farmer, "/vets", since=since)

    assert (page["items"], page["removedIds"]) == ([], [str(vet.profile_id)])


async def test_refresh_does_not_disclose_a_new_applicant(farmer, other_farmer, since):
    await put_application(other_farmer)

    assert (await read_json(farmer, "/vets", since=since))["removedIds"] == []
