from datetime import UTC, datetime

import typer

from yaylov.core.commands import run_in_transaction
from yaylov.reference.loader import load_items, read_packaged_items


def load_reference() -> None:
    """Publish the packaged reference content. Items that an admin has edited are kept."""
    packaged_items = read_packaged_items()
    result = run_in_transaction(
        lambda session: load_items(session, packaged_items, datetime.now(UTC))
    )
    typer.echo(
        f"Published {result.published_count} of {len(packaged_items)} items, "
        f"retired {result.retired_count}, kept {result.admin_edited_count} edited by an admin."
    )
