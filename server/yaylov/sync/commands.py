import typer

from yaylov.core.commands import run_in_transaction
from yaylov.sync.service import rotate_epoch


def rotate_sync_epoch() -> None:
    """Make every phone resync in full. Run it after restoring the database from a backup."""
    typer.echo(run_in_transaction(rotate_epoch))
