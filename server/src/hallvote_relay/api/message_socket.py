"""Typed messages over a WebSocket."""

import asyncio
from contextlib import suppress
from typing import Literal

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from hallvote_relay import metrics
from hallvote_relay.errors import ErrorCode, RelayError, create_validation_error
from hallvote_relay.messages import AnyClientMessage, AnyServerMessage, ClientMessage, ErrorMessage
from hallvote_relay.schemas import SafeInteger, WireModel

# RFC 6455 leaves the close codes from 4000 to applications.
CLOSE_CODE_BASE = 4000
CLOSE_TIMEOUT_SECONDS = 5


class UploadReference(WireModel, extra="ignore"):
    type: Literal["event"]
    request_id: SafeInteger


class MessageSocket:
    """Sending and receiving raise `WebSocketDisconnect` once the connection is closed."""

    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket

    async def receive_message(self) -> AnyClientMessage:
        """Raise `RelayError` if the next message is invalid."""
        return _parse_message(await self._receive_frame())

    async def receive_session_message(self) -> AnyClientMessage:
        """Like `receive_message`, but answer an invalid upload with an error and skip it."""
        while True:
            frame = await self._receive_frame()
            try:
                return _parse_message(frame)
            except RelayError as error:
                try:
                    upload = UploadReference.model_validate_json(frame)
                except ValidationError:
                    raise error from None
                await self.send_error(error, upload.request_id)

    async def send_frame(self, frame: str) -> None:
        try:
            await self._websocket.send_text(frame)
        except RuntimeError as error:
            # Starlette and uvicorn raise this for a send on a connection that is closing.
            raise WebSocketDisconnect from error

    async def send_message(self, message: AnyServerMessage) -> None:
        await self.send_frame(message.model_dump_json())

    async def send_error(self, error: RelayError, request_id: int | None) -> None:
        metrics.REFUSALS.labels(error.body.code).inc()
        await self.send_message(ErrorMessage(type="error", request_id=request_id, error=error.body))

    async def close(self, error: RelayError) -> None:
        # A send blocks for as long as the client does not read.
        with suppress(TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self.send_error(error, request_id=None)
                await self._websocket.close(CLOSE_CODE_BASE + error.body.status, error.body.code)

    async def _receive_frame(self) -> str:
        event = await self._websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        frame: str | None = event.get("text")
        if frame is None:
            raise RelayError(ErrorCode.INVALID_REQUEST, "message: expected text, got binary")
        return frame


def _parse_message(frame: str) -> AnyClientMessage:
    try:
        return ClientMessage.model_validate_json(frame).root
    except ValidationError as error:
        raise create_validation_error(error.errors()) from None
