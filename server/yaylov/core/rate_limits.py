import math
import time
from functools import cache

import limits
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.types import ASGIApp, Receive, Scope, Send

from yaylov.core.error_handlers import create_error_response
from yaylov.core.errors import RateLimitedError

parse_limit = cache(limits.parse)


class RateLimiter:
    """Counts in memory, so each worker process applies a limit separately."""

    def __init__(self) -> None:
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def record_hit(self, limit: str, *keys: str) -> None:
        """Count one use of `keys`; raise `RateLimitedError` past `limit`, such as "60/minute"."""
        item = parse_limit(limit)
        if not self._strategy.hit(item, *keys):
            reset_time = self._strategy.get_window_stats(item, *keys).reset_time
            raise RateLimitedError(max(1, math.ceil(reset_time - time.time())))


class AddressRateLimitMiddleware:
    """Refuses a request before its body is read."""

    def __init__(self, app: ASGIApp, rate_limiter: RateLimiter, limit: str) -> None:
        self.app = app
        self.rate_limiter = rate_limiter
        self.limit = limit

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope.get("client"):
            try:
                self.rate_limiter.record_hit(self.limit, "address", scope["client"][0])
            except RateLimitedError as error:
                await create_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
