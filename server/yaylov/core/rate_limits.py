import math
import time
from collections import OrderedDict, defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache

import limits
from starlette.types import ASGIApp, Receive, Scope, Send

from yaylov.core.error_handlers import create_error_response
from yaylov.core.errors import RateLimitedError

parse_limit = cache(limits.parse)


@dataclass(slots=True)
class Window:
    end_time: float
    hit_count: int = 0


class RateLimiter:
    """Counts fixed windows in memory, so each worker process applies a limit separately.

    The `MemoryStorage` of `limits` would start a thread to scan every key each 10 ms.
    """

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        # The windows of one limit are equally long, so they end in insertion order.
        self._windows: dict[str, OrderedDict[tuple[str, ...], Window]] = defaultdict(OrderedDict)

    def record_hit(self, limit: str, *keys: str) -> None:
        """Count one use of `keys`; raise `RateLimitedError` past `limit`, such as "60/minute"."""
        item, windows, now = parse_limit(limit), self._windows[limit], self._get_time()
        while windows and next(iter(windows.values())).end_time <= now:
            windows.popitem(last=False)
        window = windows.setdefault(keys, Window(now + item.get_expiry()))
        window.hit_count += 1
        if window.hit_count > item.amount:
            raise RateLimitedError(math.ceil(window.end_time - now))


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
