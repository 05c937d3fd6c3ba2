"""Structured logs. A request's entry holds no query string, header or body."""

import logging
import re
import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, WrappedLogger

from yaylov.core.error_handlers import create_error_response
from yaylov.core.errors import InternalError

logger = structlog.get_logger()

# PostgreSQL and pydantic quote row and input values in their error messages.
PERSONAL_DATA_PATTERN = re.compile(
    r"(?<=DETAIL: ).*|(?<=CONTEXT: ).*|(?<=input_value=).*|\+\d{7,}|eyJ[\w.-]{20,}"
)


def redact_traceback(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Remove quoted values, phone numbers and tokens from the formatted exception."""
    if "exception" in event:
        event["exception"] = PERSONAL_DATA_PATTERN.sub("[redacted]", event["exception"])
    return event


def configure_logging(min_level: int = logging.INFO) -> None:
    """Write one JSON object per line to standard output."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            redact_traceback,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(min_level),
    )


class RequestLoggingMiddleware:
    """Assigns a request id, logs the outcome, and answers an unhandled exception with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled_exception")
                if status_code is not None:
                    raise
                await create_error_response(InternalError())(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
