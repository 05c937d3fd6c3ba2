from alembic import command
from alembic.script import ScriptDirectory

from dev.server.databases import create_temporary_database
from yaylov.core.migrations import create_alembic_config


def test_migrations_match_the_models(migrated_database_url):
    command.check(create_alembic_config(migrated_database_url))


def test_revisions_form_one_sequentially_numbered_chain(postgres_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(postgres_url))

    revisions = [script.revision for script in scripts.walk_revisions()]

    assert revisions == [f"{number:04}" for number in range(len(revisions), 0, -1)]


def test_migrations_apply_again_after_a_full_downgrade(postgres_url):
    with create_temporary_database(postgres_url) as database_url:
        config = create_alembic_config(database_url)
        command.upgrade(config, "head")

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
