"""Typed API errors. A domain declares its own subclasses in its `errors.py`."""

from collections.abc import Iterator
from typing import ClassVar


class ApiError(Exception):
    """Becomes `{reason, detail, params?}` and rolls back the request's transaction.

    `detail` is for developers and defaults to the class docstring. `params` holds the values
    that the app's sentence for `reason` interpolates.
    """

    status_code: ClassVar[int]
    reason: ClassVar[str]

    def __init__(
        self, detail: str | None = None, *, params: dict[str, int | str] | None = None
    ) -> None:
        self.detail = detail or self.__doc__ or self.reason
        self.params = params
        self.headers: dict[str, str] = {}
        super().__init__(self.detail)


class UnauthorizedError(ApiError):
    """The token is missing, invalid, expired or revoked."""

    status_code = 401
    reason = "unauthorized"

    def __init__(self, detail: str | None = None) -> None:
        super().__init__(detail)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    """The account's role does not permit this operation."""

    status_code = 403
    reason = "forbidden"


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another account."""

    status_code = 404
    reason = "not_found"


class MethodNotAllowedError(ApiError):
    """The path does not support this HTTP method."""

    status_code = 405
    reason = "method_not_allowed"


class ConflictError(ApiError):
    """The request conflicts with the resource's current state."""

    status_code = 409
    reason = "conflict"


class PayloadTooLargeError(ApiError):
    """The request body exceeds its size limit."""

    status_code = 413
    reason = "payload_too_large"


class InvalidRequestError(ApiError):
    """The request does not match its schema."""

    status_code = 422
    reason = "invalid_request"


class RateLimitedError(ApiError):
    """The rate limit is exceeded; retry after the Retry-After header's seconds."""

    status_code = 429
    reason = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    """The server failed; the X-Request-Id header identifies the log entry."""

    status_code = 500
    reason = "internal_error"


class ServiceUnavailableError(ApiError):
    """A service that the server depends on is unavailable; retry later."""

    status_code = 503
    reason = "service_unavailable"


def iterate_error_classes(base: type[ApiError] = ApiError) -> Iterator[type[ApiError]]:
    for subclass in base.__subclasses__():
        yield subclass
        yield from iterate_error_classes(subclass)


def list_error_reasons() -> list[str]:
    """Return the reason of every imported error class: the OpenAPI `ErrorReason` enum."""
    return sorted({error_class.reason for error_class in iterate_error_classes()})
