from yaylov.core.errors import ConflictError
from yaylov.sync.schemas import SyncRejectionReason


class ChangeRejectedError(Exception):
    """Rejects one change; the rest of its batch continues."""

    def __init__(self, reason: SyncRejectionReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason
        self.detail = detail


class RowIdTakenError(ConflictError):
    """Another account has a row with one of these ids."""
