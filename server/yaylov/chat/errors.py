from yaylov.core.errors import ConflictError


class BlockedError(ConflictError):
    """One of the two users has blocked the other."""

    reason = "blocked"


class ConversationClosedError(ConflictError):
    """The conversation is closed and takes no more messages."""

    reason = "conversation_closed"
