from yaylov.core.errors import ForbiddenError, UnauthorizedError


class InvalidIdTokenError(UnauthorizedError):
    """idToken is not a valid Google ID token for this app."""

    reason = "invalid_id_token"


class AccountSuspendedError(ForbiddenError):
    """The account is suspended; it can only request its deletion."""

    reason = "account_suspended"


class DeletionPendingError(ForbiddenError):
    """The account awaits deletion; DELETE /account/deletion restores it."""

    reason = "deletion_pending"
