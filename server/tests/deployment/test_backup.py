"""Runs infra/backup.sh and infra/restore.sh on real databases."""

import os

import psycopg
import pytest
from psycopg import sql
from sqlmodel import SQLModel

from tests.support.deployment import restore_backup, run_script
from tests.support.factories import create_animal, create_photo

SECONDS_PER_DAY = 24 * 60 * 60


def read_table(database_url, name):
    query = sql.SQL("SELECT t::text FROM {} t ORDER BY 1").format(sql.Identifier(name))
    with psycopg.connect(database_url) as connection:
        return connection.execute(query).fetchall()


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.jpg")}


@pytest.fixture
async def backup_directory(farmer, create_backup):
    await create_animal(farmer, photoId=await create_photo(farmer))
    return create_backup()


@pytest.fixture
def restored_url(backup_directory, restored_settings):
    restore_backup(backup_directory, restored_settings)
    return restored_settings.database_url


async def test_restore_brings_back_every_row(restored_url, database_url):
    assert len(read_table(restored_url, "animal")) == 1
    for name in SQLModel.metadata.tables.keys() - {"sync_epoch"}:
        assert read_table(restored_url, name) == read_table(database_url, name)


async def test_restore_brings_back_the_photos(restored_url, settings, restored_settings):
    restored_files = read_files(restored_settings.photo_directory)

    assert len(restored_files) == 2
    assert restored_files == read_files(settings.photo_directory)


async def test_restore_rotates_the_sync_epoch(restored_url, database_url):
    assert read_table(restored_url, "sync_epoch") != read_table(database_url, "sync_epoch")


async def test_restore_refuses_a_database_with_tables(backup_directory, settings):
    result = run_script("restore.sh", backup_directory, settings)

    assert result.returncode == 1
    assert "restore into an empty one" in result.stderr


async def test_restore_refuses_a_damaged_backup(backup_directory, restored_settings):
    (backup_directory / "photos.tar").write_bytes(b"")

    result = run_script("restore.sh", backup_directory, restored_settings)

    assert result.returncode == 1
    assert "photos.tar: FAILED" in result.stdout


async def test_restore_refuses_to_run_without_the_journal(backup_directory, restored_settings):
    restored_settings.deletion_journal_directory.rmdir()

    result = run_script("restore.sh", backup_directory, restored_settings)

    assert result.returncode == 1
    assert "erased accounts would return" in result.stderr


def test_backup_deletes_backups_past_the_retention_period(create_backup, tmp_path):
    expired_directory = tmp_path / "backups" / "yaylov-expired"
    expired_directory.mkdir(parents=True)
    modification_time = expired_directory.stat().st_mtime - 15 * SECONDS_PER_DAY
    os.utime(expired_directory, (modification_time, modification_time))

    backup_directory = create_backup()

    assert list((tmp_path / "backups").iterdir()) == [backup_directory]
