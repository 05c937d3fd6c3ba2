import asyncio
from uuid import UUID

import pytest
from sqlmodel import SQLModel, delete

from tests.support import auction, market
from tests.support.active_user import (
    TABLES_WITHOUT_USER_ROWS,
    create_active_user,
    dump_tables,
    find_traces,
)
from tests.support.deletion import erase_account, request_deletion
from tests.support.factories import create_photo, pull_records
from yaylov.accounts.models import Profile
from yaylov.photos.models import PhotoSize
from yaylov.photos.storage import get_photo_path


@pytest.fixture
async def user(sign_in, context, run_jobs):
    return await create_active_user(sign_in, context, run_jobs)


async def list_erased_ids(client, *accounts):
    body = {"profileIds": [str(account.profile_id) for account in accounts]}
    return (await client.post("/account/erasure-check", json=body)).json()["erasedProfileIds"]


async def test_active_user_fills_every_table(user, context):
    table_texts = await dump_tables(context)

    assert {name for name, text in table_texts.items() if not text} <= TABLES_WITHOUT_USER_ROWS


async def test_active_user_has_rows_in_every_table_that_names_a_profile(user, context):
    table_names = {
        table.name
        for table in SQLModel.metadata.tables.values()
        if any(key.target_fullname == "profile.id" for key in table.foreign_keys)
    }

    assert table_names - find_traces(await dump_tables(context), user.client.profile_id) == set()


async def test_erasure_leaves_nothing_personal_in_any_table(user, context, run_jobs):
    await erase_account(user.client, run_jobs)

    assert find_traces(await dump_tables(context), user.client.profile_id) == set()


async def test_erasure_deletes_only_the_users_photo_files(farmer, other_farmer, settings, run_jobs):
    await create_photo(farmer)
    kept_id = await create_photo(other_farmer)

    await erase_account(farmer, run_jobs)

    paths = settings.photo_directory.rglob("*.jpg")
    assert {path.name.split(".")[0] for path in paths} == {kept_id}


async def test_buyer_keeps_the_order(user, run_jobs):
    await erase_account(user.client, run_jobs)

    order = await market.get_order(user.peer, user.sold_order)
    assert (order["status"], order["title"]) == ("received", user.sold_order["title"])


async def test_buyer_keeps_the_animal_and_its_photo(user, run_jobs):
    await erase_account(user.client, run_jobs)

    lot = await auction.get_lot(user.peer, user.sold_lot_id)
    animal = (await pull_records(user.peer, "animal"))[lot["deal"]["buyerAnimalId"]]
    assert (await user.peer.get(f"/photos/{animal['photoId']}")).status_code == 200


async def test_farmer_keeps_an_erased_vets_entry_as_confirmed(user, run_jobs):
    await erase_account(user.client, run_jobs)

    [record] = (await pull_records(user.peer, "healthRecord")).values()
    assert (record["animalId"], record.get("vetName")) == (user.treated_animal_id, None)
    assert record["confirmedByVetId"] is not None


async def test_account_is_not_erased_before_its_due_date(farmer, client, clock, run_jobs):
    await request_deletion(farmer)

    clock.advance(days=14, seconds=-1)
    await run_jobs()

    assert await list_erased_ids(client, farmer) == []


async def test_erasure_check_names_only_erased_accounts(farmer, other_farmer, client, run_jobs):
    await erase_account(farmer, run_jobs)

    assert await list_erased_ids(client, farmer, other_farmer) == [str(farmer.profile_id)]


async def test_failing_erasure_does_not_block_another(
    farmer, other_farmer, client, settings, run_jobs
):
    photo_id = UUID(await create_photo(farmer))
    undeletable_path = get_photo_path(settings.photo_directory, photo_id, PhotoSize.FULL)
    undeletable_path.unlink()
    undeletable_path.mkdir()
    await request_deletion(farmer)

    await erase_account(other_farmer, run_jobs)

    assert await list_erased_ids(client, farmer, other_farmer) == [str(other_farmer.profile_id)]


async def test_each_new_account_of_a_subject_has_a_new_id(sign_in, run_jobs):
    profile_ids = set()
    for _ in range(3):
        account = await sign_in("aziz")
        profile_ids.add(account.profile_id)
        await erase_account(account, run_jobs)

    assert len(profile_ids) == 3


async def test_account_that_a_backup_lacks_gets_its_id_again(farmer, sign_in, context):
    async with context.begin_session() as session:
        await session.exec(delete(Profile))

    assert (await sign_in("farmer")).profile_id == farmer.profile_id


async def test_concurrent_first_sign_ins_share_one_account(sign_in):
    accounts = await asyncio.gather(*(sign_in("aziz") for _ in range(5)))

    assert len({account.profile_id for account in accounts}) == 1
