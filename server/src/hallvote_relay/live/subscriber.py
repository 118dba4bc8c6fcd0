"""One socket's filter and its bounded queue of outgoing frames."""

import asyncio
from collections import deque
from collections.abc import Iterable
from uuid import UUID

from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.limits import MAX_SOCKET_QUEUE_BYTES
from hallvote_relay.schemas import EventType


class Subscriber:
    def __init__(self, types: Iterable[EventType]) -> None:
        self.types = frozenset(types)
        self.vote_ids: frozenset[UUID] = frozenset()
        self.close_reason: asyncio.Future[RelayError] = asyncio.get_running_loop().create_future()
        # Not an asyncio.Queue, which takes 3 KB for each socket even when it is empty.
        self._frames: deque[str] = deque()
        self._frame_waiter: asyncio.Future[None] | None = None
        self._queued_bytes = 0

    def enqueue_frame(self, frame: str) -> None:
        """Never blocks: a subscriber whose queue is full is closed instead."""
        if self._queued_bytes + len(frame) > MAX_SOCKET_QUEUE_BYTES:
            message = f"socket: more than {MAX_SOCKET_QUEUE_BYTES} bytes are unread"
            self.close(RelayError(ErrorCode.SLOW_CONSUMER, message))
        # A frame after a dropped one would move the client's cursor past the gap.
        if not self.close_reason.done():
            self._queued_bytes += len(frame)
            self._frames.append(frame)
            if self._frame_waiter is not None and not self._frame_waiter.done():
                self._frame_waiter.set_result(None)

    async def dequeue_frame(self) -> str:
        if not self._frames:
            self._frame_waiter = asyncio.get_running_loop().create_future()
            await self._frame_waiter
        frame = self._frames.popleft()
        self._queued_bytes -= len(frame)
        return frame

    def close(self, reason: RelayError) -> None:
        if not self.close_reason.done():
            self.close_reason.set_result(reason)
