"""An outsider sends their own valid requests, each with one id replaced by the owner's."""

import re

import pytest
import sqlalchemy as sa
from sqlmodel import SQLModel

from tests.contract.community import create_communities
from tests.contract.examples import is_accepted, list_examples

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# Ids of listings, which any user may read or deal with. Every other id is private.
PUBLIC_IDS = {
    ("getVet", "path"),
    ("listVetSlots", "path"),
    ("createBooking", "slotId"),
    ("createConsultation", "vetId"),
    ("syncRecords", "vetId"),
    ("openProductConversation", "path"),
    ("placeOrder", "productId"),
    ("getLot", "path"),
    ("listBids", "path"),
    ("placeBid", "path"),
    ("createReport", "targetId"),
}
# The id has a meaning only among the caller's own rows, so a foreign one is harmless.
CALLER_SCOPED_IDS = {
    ("placeBid", "id"),
    ("checkAccountErasure", 0),
    ("unblockUser", "path"),
}
SELECT_ALL_ROWS = sa.text(
    " UNION ALL ".join(
        f"SELECT '{name}' || t FROM \"{name}\" t" for name in SQLModel.metadata.tables
    )
)


def list_id_locations(value, location=()):
    if isinstance(value, dict | list):
        items = value.items() if isinstance(value, dict) else enumerate(value)
        return [found for key, item in items for found in list_id_locations(item, (*location, key))]
    return [location] if isinstance(value, str) and UUID_PATTERN.fullmatch(value) else []


async def read_rows(context, community):
    """Return as text every row that names a member of `community`."""
    profile_ids = community.profile_ids
    async with context.begin_session() as session:
        rows = (await session.exec(SELECT_ALL_ROWS)).scalars()
        return {row for row in rows if any(profile_id in row for profile_id in profile_ids)}


def pair_examples(owners, outsiders):
    """Admin operations refuse everyone else; tests/admin/test_admin_access.py covers them."""
    pairs = zip(list_examples(owners), list_examples(outsiders), strict=True)
    return [pair for pair in pairs if not pair[0].operation.is_admin_only]


@pytest.fixture
async def communities(sign_in, context, run_jobs):
    return await create_communities(["owner", "outsider"], sign_in, context, run_jobs)


@pytest.fixture
def list_violations(context, communities):
    """Send `example`, and return what it did to the owners."""
    owners = communities[0]

    async def list_violations(example, *, must_be_refused=False, may_change_rows=False):
        rows_before = await read_rows(context, owners)
        response = await example.send()
        changed_rows = rows_before ^ await read_rows(context, owners)
        checks = {
            f"answered {response.status_code}": response.is_server_error
            or (must_be_refused and is_accepted(response)),
            "disclosed private text": owners.secret.encode() in response.content,
            f"changed {changed_rows}": changed_rows and not may_change_rows,
        }
        return [
            f"{example.operation.id} {name}" for name, has_failed in checks.items() if has_failed
        ]

    return list_violations


async def test_own_request_neither_reads_nor_changes_another_users_data(
    communities, roll_back_afterwards, list_violations
):
    violations = []
    for _, example in pair_examples(*communities):
        async with roll_back_afterwards():
            violations += await list_violations(example)

    assert violations == []


async def test_foreign_id_neither_reads_nor_changes_another_users_data(
    communities, roll_back_afterwards, list_violations
):
    violations = []
    for owner_example, example in pair_examples(*communities):
        for location in list_id_locations(example.parts):
            key = (example.operation.id, location[-1])
            async with roll_back_afterwards():
                # The id of a new resource is the owner's only after the owner has created it.
                if location[-1] == "id":
                    await owner_example.send()
                found = await list_violations(
                    example.replace_value(location, owner_example.get_value(location)),
                    must_be_refused=key not in PUBLIC_IDS | CALLER_SCOPED_IDS,
                    may_change_rows=key in PUBLIC_IDS,
                )
            violations += [f"{violation} for a foreign {location}" for violation in found]

    assert violations == []
