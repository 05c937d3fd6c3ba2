from yaylov.core.errors import ConflictError, ForbiddenError


class VersionConflictError(ConflictError):
    def __init__(self, version: int, current_version: int) -> None:
        super().__init__(f"version is {version}, but the item is at version {current_version}.")


class ReportResolvedError(ConflictError):
    """The report is already resolved."""


class AdminSuspensionError(ForbiddenError):
    """An admin's account cannot be suspended; run `yaylov revoke-admin` first."""
