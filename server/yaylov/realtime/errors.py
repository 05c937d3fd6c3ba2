from yaylov.core.errors import ConflictError


class TooManyTopicsError(ConflictError):
    """The socket already has the maximum number of subscriptions."""

    reason = "too_many_topics"
