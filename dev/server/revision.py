"""Writes the next Alembic revision from the models: `python -m dev.server.revision MESSAGE`."""

import re
import subprocess
import sys
from pathlib import Path

import typer
from alembic import command
from alembic.script import Script, ScriptDirectory

from dev.server.databases import create_temporary_database
from dev.server.environment import load_env_file
from yaylov.core.commands import load_settings
from yaylov.core.migrations import create_alembic_config
from yaylov.core.settings import DatabaseSettings


def create_revision(message: str) -> None:
    load_env_file()
    with create_temporary_database(load_settings(DatabaseSettings).database_url) as database_url:
        config = create_alembic_config(database_url)
        command.upgrade(config, "head")
        head_number = int(ScriptDirectory.from_config(config).get_current_head() or 0)
        script = command.revision(
            config, message, autogenerate=True, rev_id=f"{head_number + 1:04}"
        )
    assert isinstance(script, Script)
    path = Path(script.path)
    path.write_text(re.sub(r" *# ###.*\n", "", path.read_text()))
    for arguments in (["format"], ["check", "--fix"]):
        subprocess.run([sys.executable, "-m", "ruff", *arguments, "--quiet", path], check=False)


if __name__ == "__main__":
    typer.run(create_revision)
