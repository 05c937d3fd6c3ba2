import psycopg
import pytest

from dev.server.seeds import apply_seeds
from tests.support.factories import pull_records


@pytest.fixture(autouse=True)
def drop_seed_table(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute("DROP SCHEMA IF EXISTS dev CASCADE")


async def test_seeding_twice_gives_farmer_1_one_herd(context, sign_in):
    await apply_seeds(context)
    await apply_seeds(context)

    animals = await pull_records(await sign_in("farmer-1"), "animal")

    assert [animal.get("tag") for animal in animals.values()].count("0042") == 1
    assert len(animals) >= 24
