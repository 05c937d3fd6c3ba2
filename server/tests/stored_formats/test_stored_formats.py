"""Each dump is a database of a released version, which every later version must open whole."""

import subprocess
from pathlib import Path

import psycopg
import pytest
from alembic import command
from psycopg import sql

from dev.server.databases import create_temporary_database
from tests.support.factories import pull_records
from yaylov.core.migrations import create_alembic_config, migrate_database

DUMP_PATHS = sorted(Path(__file__).parent.glob("*.dump"))


def list_columns_by_table(database_url):
    query = """
        SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
    """
    with psycopg.connect(database_url) as connection:
        return dict(connection.execute(query).fetchall())


def read_rows(database_url, columns_by_table):
    rows_by_table = {}
    with psycopg.connect(database_url) as connection:
        for table, columns in columns_by_table.items():
            query = sql.SQL("SELECT ROW({})::text FROM {} ORDER BY 1").format(
                sql.SQL(", ").join(map(sql.Identifier, columns)), sql.Identifier(table)
            )
            rows_by_table[table] = connection.execute(query).fetchall()
    return rows_by_table


@pytest.fixture(params=DUMP_PATHS, ids=lambda path: path.stem)
def released_url(request, postgres_url):
    with create_temporary_database(postgres_url) as url:
        subprocess.run(["pg_restore", "--no-owner", "--dbname", url, request.param], check=True)
        yield url


@pytest.fixture
def database_url(released_url):
    """Points the `app` fixture at the upgraded database."""
    migrate_database(released_url)
    return released_url


def test_upgrade_keeps_every_stored_value(released_url):
    columns_by_table = list_columns_by_table(released_url)
    expected_rows = read_rows(released_url, columns_by_table)

    migrate_database(released_url)

    assert read_rows(released_url, columns_by_table) == expected_rows


def test_upgraded_schema_matches_the_models(database_url):
    command.check(create_alembic_config(database_url))


async def test_new_phone_restores_the_stored_herd(sign_in):
    animals = await pull_records(await sign_in("farmer-1"), "animal")

    assert "Targʻil" in {animal.get("name") for animal in animals.values()}
