import asyncio
from enum import IntEnum
from uuid import UUID

from yaylov.realtime.outbox import Outbox, OutboxFullError


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    # Events were or would be lost; the client reconnects and refetches.
    TRY_AGAIN_LATER = 1013
    # The token is invalid or expired, or the account's access has ended.
    UNAUTHORIZED = 4401
    AUTH_TIMEOUT = 4408
    RATE_LIMITED = 4429


class Connection:
    """One socket. Its methods never block, so a stalled client delays nobody."""

    __slots__ = ("_deadline", "auth_session_id", "close_code", "outbox", "profile_id", "topics")

    def __init__(self, profile_id: UUID, auth_session_id: UUID, deadline: asyncio.Timeout) -> None:
        """`deadline` surrounds the socket's read loop, which ends when it expires."""
        self.profile_id = profile_id
        self.auth_session_id = auth_session_id
        self.topics: set[str] = set()
        self.outbox = Outbox()
        self.close_code: CloseCode | None = None
        self._deadline = deadline

    def send(self, payload: str) -> None:
        try:
            self.outbox.append(payload)
        except OutboxFullError:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close_after(self, delay_seconds: float) -> None:
        if self.close_code is None and not self._deadline.expired():
            self._deadline.reschedule(asyncio.get_running_loop().time() + delay_seconds)

    def close(self, code: CloseCode) -> None:
        self.close_after(0)
        self.close_code = self.close_code or code
