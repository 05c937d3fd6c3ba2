from datetime import UTC, datetime

from yaylov.account_lifecycle.replay import replay_journal
from yaylov.core.commands import load_settings, run_in_transaction
from yaylov.core.settings import StorageSettings


def replay_deletions() -> None:
    """Repeat the deletion requests, cancellations and erasures that a restored backup lacks."""
    settings = load_settings(StorageSettings)
    run_in_transaction(lambda session: replay_journal(session, settings, datetime.now(UTC)))
