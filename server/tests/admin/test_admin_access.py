import asyncio
import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from tests.support.admin import list_admin_items
from tests.support.chat import create_conversation, send_message
from tests.support.factories import create_animal, create_photo, pull_records
from tests.support.vets import create_confirmed_booking, create_consultation
from yaylov.cli import cli
from yaylov.openapi import build_openapi_document

OPERATIONS = [
    (method, path)
    for path, path_item in build_openapi_document()["paths"].items()
    for method in path_item
]
ADMIN_OPERATIONS = [(method, path) for method, path in OPERATIONS if path.startswith("/admin")]


def fill_path(path, resource_id):
    return re.sub(r"\{\w+\}", str(resource_id), path)


async def read_every_route(client, resource_ids):
    """Return the concatenated bodies of each GET route, called with each id."""
    paths = {fill_path(path, id) for _, path in OPERATIONS for id in resource_ids}
    return "".join([(await client.get(path)).text for path in paths])


@pytest.fixture
def run_command(database_url):
    async def run_command(*arguments):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_every_admin_operation_refuses_other_users(farmer, vet):
    statuses = {
        (await client.request(method, fill_path(path, uuid4()))).status_code
        for method, path in ADMIN_OPERATIONS
        for client in (farmer, vet)
    }

    assert statuses == {403}


async def test_profile_update_cannot_grant_the_right(farmer):
    await farmer.patch("/profile", json={"isAdmin": True})

    assert (await farmer.get("/admin/overview")).status_code == 403


async def test_grant_command_admits_the_account(run_command, farmer):
    await run_command("grant-admin", " Farmer@Example.com ")

    [entry] = await list_admin_items(farmer, "audit-log")
    assert (entry["action"], entry["actor"]) == ("grant_admin", None)


async def test_revoke_command_applies_to_an_open_session(run_command, admin):
    await run_command("revoke-admin", "admin@example.com")

    assert (await admin.get("/admin/overview")).status_code == 403


async def test_grant_command_fails_for_an_unknown_email(run_command):
    result = await run_command("grant-admin", "nobody@example.com")

    assert result.exit_code == 1
    assert "must sign in once" in result.output


async def test_grant_command_refuses_an_email_of_two_accounts(run_command, farmer, sign_in):
    await sign_in("successor", email="farmer@example.com")

    await run_command("grant-admin", "farmer@example.com")

    assert (await farmer.get("/admin/overview")).status_code == 403


async def test_admin_cannot_read_farm_records(admin, farmer, vet):
    animal_id = await create_animal(farmer, name="Private name")
    booking_path = await create_confirmed_booking(farmer, vet, animalId=animal_id)
    consultation_path = await create_consultation(farmer, vet, animalId=animal_id)
    shared_ids = [path.rpartition("/")[2] for path in (booking_path, consultation_path)]
    resource_ids = [animal_id, farmer.profile_id, *shared_ids]

    assert "Private name" in await read_every_route(vet, resource_ids)
    assert "Private name" not in await read_every_route(admin, resource_ids)
    assert await pull_records(admin) == {}


async def test_admin_cannot_read_an_animal_photo(admin, farmer):
    photo_id = await create_photo(farmer)
    await create_animal(farmer, photoId=photo_id)

    assert (await admin.get(f"/photos/{photo_id}")).status_code == 404


async def test_admin_cannot_read_chats(context, admin, farmer, other_farmer):
    conversation_id = await create_conversation(context, farmer, other_farmer)
    await send_message(farmer, conversation_id, text="Private text")
    resource_ids = [conversation_id, farmer.profile_id]

    assert "Private text" in await read_every_route(other_farmer, resource_ids)
    assert "Private text" not in await read_every_route(admin, resource_ids)
