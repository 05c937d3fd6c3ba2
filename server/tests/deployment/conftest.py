from pathlib import Path

import pytest

from dev.server.databases import create_temporary_database
from tests.support.deployment import run_script


@pytest.fixture
def create_backup(settings, tmp_path):
    def create_backup():
        result = run_script("backup.sh", tmp_path / "backups", settings)
        assert result.returncode == 0, result.stderr
        return Path(result.stdout.strip())

    return create_backup


@pytest.fixture
def restored_settings(settings, postgres_url, tmp_path):
    """An empty database and photo directory, with the original server's deletion journal."""
    settings.deletion_journal_directory.mkdir(exist_ok=True)
    with create_temporary_database(postgres_url) as database_url:
        locations = {"database_url": database_url, "photo_directory": tmp_path / "restored"}
        yield settings.model_copy(update=locations)
