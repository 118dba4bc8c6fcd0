"""ASGI middleware for HTTP requests."""

import time
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hallvote_relay import metrics
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.limits import MAX_ICON_BYTES, MAX_REQUEST_BYTES


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length, or at the chunk that exceeds the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_ICON_BYTES if scope["path"].endswith("/icon") else MAX_REQUEST_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise RelayError(ErrorCode.BODY_TOO_LARGE, f"body: exceeds {max_bytes} bytes")


class MetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            operation = scope["route"].name if "route" in scope else "unmatched"
            duration_seconds = time.perf_counter() - started_at
            metrics.HTTP_REQUEST_SECONDS.labels(operation, status).observe(duration_seconds)
