"""Bounds and decompresses request bodies.

Starlette's limit middleware answers in plain text and cannot count decompressed bytes. Failures
are raised as `HTTPException`, the only type that FastAPI's body parser lets through unchanged.
"""

import zlib

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 5 * 1024 * 1024
# Parsing and validation cost memory for each value, and 5 MB can hold millions of them.
MAX_JSON_VALUE_COUNT = 50_000
JSON_VALUE_DELIMITERS = (b",", b"[", b"{")
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16
GZIP_FIRST_BYTE = b"\x1f"


class BodyReader:
    """An ASGI `receive` callable that limits both the received and the decompressed size."""

    def __init__(self, receive: Receive, headers: Headers) -> None:
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        is_gzip = headers.get("content-encoding", "").lower() == "gzip"
        content_length = headers.get("content-length", "")
        self.receive = receive
        self.is_multipart = is_multipart
        self.max_bytes = (
            MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_multipart else MAX_JSON_BYTES
        )
        self.decompressor = zlib.decompressobj(GZIP_WINDOW_BITS) if is_gzip else None
        self.declared_bytes = int(content_length) if content_length.isdecimal() else 0
        self.received_bytes = 0
        self.decompressed_bytes = 0
        self.value_count = 0

    async def __call__(self) -> Message:
        self.check_size(self.declared_bytes)
        message = await self.receive()
        if message["type"] != "http.request":
            return message
        chunk = message.get("body", b"")
        # React Native on Android removes Content-Encoding from a binary request. No JSON or
        # multipart body starts with gzip's first byte.
        if self.received_bytes == 0 and chunk.startswith(GZIP_FIRST_BYTE):
            self.decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
        self.received_bytes += len(chunk)
        self.check_size(self.received_bytes)
        decoded_chunk = self.decode_chunk(chunk, is_last=not message.get("more_body"))
        if not self.is_multipart:
            self.check_value_count(decoded_chunk)
        return {**message, "body": decoded_chunk}

    def decode_chunk(self, chunk: bytes, *, is_last: bool) -> bytes:
        if self.decompressor is None:
            return chunk
        remaining_bytes = self.max_bytes - self.decompressed_bytes
        try:
            decompressed = self.decompressor.decompress(chunk, remaining_bytes + 1)
        except zlib.error as error:
            raise HTTPException(422, "The request body is not valid gzip data.") from error
        self.decompressed_bytes += len(decompressed)
        self.check_size(self.decompressed_bytes)
        if is_last and not self.decompressor.eof:
            raise HTTPException(422, "The gzip request body is truncated.")
        return decompressed

    def check_value_count(self, chunk: bytes) -> None:
        """Counts delimiters, those inside strings too, so the count is an upper bound."""
        self.value_count += sum(map(chunk.count, JSON_VALUE_DELIMITERS))
        if self.value_count > MAX_JSON_VALUE_COUNT:
            raise HTTPException(413, f"The request body exceeds {MAX_JSON_VALUE_COUNT} values.")

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise HTTPException(413, f"The request body exceeds {self.max_bytes} bytes.")


class RequestBodyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = BodyReader(receive, Headers(scope=scope))
        await self.app(scope, receive, send)
