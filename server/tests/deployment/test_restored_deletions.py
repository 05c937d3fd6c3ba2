"""Deletion events that follow a backup survive infra/restore.sh."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.active_user import create_active_user, dump_tables, find_traces
from tests.support.deletion import erase_account, request_deletion
from tests.support.deployment import restore_backup
from tests.support.factories import create_photo
from yaylov.account_lifecycle.service import DELETION_GRACE_PERIOD
from yaylov.accounts.models import Profile
from yaylov.accounts.profile_ids import list_retired_ids
from yaylov.core.context import create_context


@pytest.fixture
async def restored_context(restored_settings, services):
    context = create_context(restored_settings, services)
    yield context
    await context.engine.dispose()


def set_clock_back(clock, day_count):
    """`yaylov replay-deletions` compares due times with the system clock."""
    clock.current_time = datetime.now(UTC) - timedelta(days=day_count)


async def read_due_time(context, account):
    async with context.begin_session() as session:
        return (await session.get_one(Profile, account.profile_id)).deletion_due_at


async def test_erased_account_leaves_no_trace(
    sign_in, context, run_jobs, create_backup, restored_context
):
    user = await create_active_user(sign_in, context, run_jobs)
    backup_directory = create_backup()
    await erase_account(user.client, run_jobs)

    restore_backup(backup_directory, restored_context.settings)

    assert find_traces(await dump_tables(restored_context), user.client.profile_id) == set()


async def test_erased_account_leaves_no_photo(
    farmer, other_farmer, run_jobs, create_backup, restored_settings
):
    await create_photo(farmer)
    kept_id = await create_photo(other_farmer)
    backup_directory = create_backup()
    await erase_account(farmer, run_jobs)

    restore_backup(backup_directory, restored_settings)

    paths = restored_settings.photo_directory.rglob("*.jpg")
    assert {path.name.split(".")[0] for path in paths} == {kept_id}


async def test_id_of_an_erased_account_that_the_backup_lacks_stays_retired(
    sign_in, run_jobs, create_backup, restored_context
):
    backup_directory = create_backup()
    farmer = await sign_in("farmer")
    await erase_account(farmer, run_jobs)

    restore_backup(backup_directory, restored_context.settings)

    async with restored_context.begin_session() as session:
        assert await list_retired_ids(session, [farmer.profile_id]) == [farmer.profile_id]


async def test_request_keeps_its_due_time(sign_in, clock, create_backup, restored_context):
    set_clock_back(clock, day_count=1)
    farmer = await sign_in("farmer")
    backup_directory = create_backup()
    clock.advance(hours=1)
    await request_deletion(farmer)

    restore_backup(backup_directory, restored_context.settings)

    assert await read_due_time(restored_context, farmer) == clock.now() + DELETION_GRACE_PERIOD


async def test_overdue_request_without_an_erasure_gets_a_new_grace_period(
    sign_in, clock, create_backup, restored_context
):
    set_clock_back(clock, day_count=20)
    farmer = await sign_in("farmer")
    backup_directory = create_backup()
    clock.advance(hours=1)
    await request_deletion(farmer)
    restore_time = datetime.now(UTC)

    restore_backup(backup_directory, restored_context.settings)

    assert await read_due_time(restored_context, farmer) >= restore_time + DELETION_GRACE_PERIOD


async def test_cancelled_request_stays_cancelled(
    farmer, sign_in, clock, create_backup, restored_context
):
    await request_deletion(farmer)
    backup_directory = create_backup()
    clock.advance(hours=1)
    await (await sign_in("farmer")).delete("/account/deletion")

    restore_backup(backup_directory, restored_context.settings)

    assert await read_due_time(restored_context, farmer) is None
