"""The `yaylov` command. Domains add subcommands through `Domain.commands`."""

import json

import typer
from sqlalchemy.exc import OperationalError

from yaylov.core.commands import load_settings
from yaylov.core.migrations import migrate_database
from yaylov.core.settings import DatabaseSettings, Settings
from yaylov.main import create_production_services, run_server
from yaylov.openapi import build_openapi_document
from yaylov.registry import DOMAINS

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the latest revision."""
    try:
        migrate_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot migrate the database at DATABASE_URL: {cause}") from None


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API with the production services."""
    # Checked here because uvicorn restarts a worker that exits.
    try:
        create_production_services(load_settings(Settings))
    except ValueError as error:
        raise SystemExit(f"Invalid environment. {error}") from None
    run_server("yaylov.main:create_production_app", host=host, port=port, worker_count=workers)


for domain in DOMAINS:
    for command in domain.commands:
        cli.command()(command)
