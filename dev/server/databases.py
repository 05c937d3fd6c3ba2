"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, or exit with one line that says what to do."""
    try:
        maintenance_url = replace_database_name(database_url, "postgres")
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)}: start PostgreSQL or set DATABASE_URL "
            f"({str(error).splitlines()[0]})."
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /yaylov.")
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        with suppress(psycopg.errors.DuplicateDatabase):
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database, and drop it on exit."""
    name = f"yaylov_temporary_{uuid4().hex}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
