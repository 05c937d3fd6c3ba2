"""Starts the API with fake services: `python -m dev.server`, from the repository root."""

import asyncio
import os
import tempfile
from typing import Annotated

import typer

from dev.server.app import create_dev_app
from dev.server.databases import create_database_if_missing
from dev.server.environment import load_dev_environment
from dev.server.seeds import apply_seeds
from yaylov.core.commands import load_settings
from yaylov.core.migrations import migrate_database
from yaylov.core.settings import Settings
from yaylov.main import run_server

LOOPBACK_HOSTS = ("127.0.0.1", "localhost", "::1")


def start_dev_server(
    seed: Annotated[bool, typer.Option(help="Apply the seeds that have not run yet.")] = True,
    lan: Annotated[bool, typer.Option("--lan", help="Listen on every interface.")] = False,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    load_dev_environment()
    settings = load_settings(Settings)
    host = "0.0.0.0" if lan else os.environ["API_HOST"]
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)

    with tempfile.TemporaryDirectory(prefix="yaylov-dev-") as state_directory:
        os.environ["DEV_STATE_DIRECTORY"] = state_directory
        # Beyond loopback there is no admin test login and no /dev route.
        os.environ["DEV_IS_EXPOSED"] = str(host not in LOOPBACK_HOSTS)
        if seed:
            asyncio.run(apply_seeds(create_dev_app().state.context))
        port = int(os.environ["API_PORT"])
        run_server("dev.server.app:create_dev_app", host=host, port=port, worker_count=workers)


if __name__ == "__main__":
    typer.run(start_dev_server)
