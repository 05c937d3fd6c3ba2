from uuid import uuid4

import pytest
from sqlmodel import SQLModel

from tests.support import auction
from tests.support.active_user import MARKER, create_active_user
from tests.support.factories import create_animal
from yaylov.data_export.schemas import AccountExport
from yaylov.data_export.sections import UNEXPORTED_TABLE_REASONS, list_sections


@pytest.fixture
async def user(sign_in, context, run_jobs):
    return await create_active_user(sign_in, context, run_jobs)


async def get_export(client):
    return (await client.get("/account/export")).raise_for_status()


async def get_sections(client):
    return AccountExport.model_validate((await get_export(client)).json()).sections


def test_every_table_is_exported_or_has_a_reason_not_to_be():
    exported_names = {section.model.get_table().name for section in list_sections(uuid4())}

    assert SQLModel.metadata.tables.keys() - exported_names == UNEXPORTED_TABLE_REASONS.keys()


def test_omitted_columns_exist():
    for section in list_sections(uuid4()):
        assert set(section.omitted_columns) <= set(section.model.get_table().c.keys())


async def test_active_user_has_rows_in_every_section(user):
    sections = await get_sections(user.client)

    assert [name for name, rows in sections.items() if not rows] == []


async def test_export_holds_nothing_of_an_unrelated_user(user, sign_in):
    sections = await get_sections(await sign_in("stranger"))

    row_counts = {name: len(rows) for name, rows in sections.items() if rows}
    assert row_counts == {"profiles": 1, "signIns": 1}


async def test_export_keeps_text_as_typed(farmer):
    await create_animal(farmer, tag="0042", name="=Targʻil")

    [animal] = (await get_sections(farmer))["animals"]

    assert (animal["tag"], animal["name"], animal["isDeleted"]) == ("0042", "=Targʻil", False)


async def test_export_does_not_reveal_who_reported_the_user(user):
    [report] = (await get_sections(user.peer))["reportsReceived"]

    assert MARKER not in str(report)
    assert str(user.client.profile_id) not in str(report)


async def test_sellers_export_does_not_reveal_the_leaders_maximum(farmer, other_farmer):
    lot_id = await auction.create_lot(farmer)
    await auction.place_bid(other_farmer, lot_id, maxBidUzs=9_876_000)

    assert "9876000" not in (await get_export(farmer)).text
