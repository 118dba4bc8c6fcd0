"""An authenticated socket: one task handles its messages and another sends it events."""

import asyncio
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from hallvote_relay.api.message_socket import MessageSocket
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.live.channel import GroupChannel
from hallvote_relay.live.subscriber import Subscriber
from hallvote_relay.messages import (
    AckMessage,
    AnyClientMessage,
    EventMessage,
    PingMessage,
    PongMessage,
    PublishMessage,
    ReceiptMessage,
    SubscribeMessage,
    WatchReceiptsMessage,
)
from hallvote_relay.relay import Relay
from hallvote_relay.store.reader import read_receipts


@dataclass
class SocketSession:
    relay: Relay
    group_id: UUID
    socket: MessageSocket
    channel: GroupChannel
    subscriber: Subscriber

    async def serve_socket(self, since: int) -> None:
        """Serve the socket until it raises `WebSocketDisconnect` or a fatal `RelayError`."""
        tasks = [
            asyncio.create_task(self._handle_messages()),
            asyncio.create_task(self._send_events(since)),
        ]
        futures: list[asyncio.Future[Any]] = [*tasks, self.subscriber.close_reason]
        try:
            await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
            results = await asyncio.gather(*tasks, return_exceptions=True)
        for result in results:
            if isinstance(result, Exception):
                raise result
        raise self.subscriber.close_reason.result()

    async def _send_events(self, since: int) -> None:
        # Live frames are already being queued when the stored events are read, so the two can
        # overlap but cannot leave a gap.
        await self.channel.wait_until_live()
        await self._send_stored_events(since)
        while True:
            await self.socket.send_frame(await self.subscriber.dequeue_frame())

    async def _send_stored_events(self, since: int) -> None:
        has_more = True
        while has_more:
            page = await self.relay.events.read_events(self.group_id, self.subscriber.types, since)
            await self.socket.send_message(EventMessage.from_page(page))
            since, has_more = page.next_since, page.has_more

    async def _handle_messages(self) -> None:
        while True:
            await self._handle_message(await self.socket.receive_session_message())

    async def _handle_message(self, message: AnyClientMessage) -> None:
        match message:
            case PublishMessage():
                await self._publish_events(message)
            case WatchReceiptsMessage():
                await self._watch_receipts(message.vote_ids)
            case PingMessage():
                await self.socket.send_message(PongMessage(type="pong"))
            case SubscribeMessage():
                raise RelayError(ErrorCode.INVALID_REQUEST, "type: already subscribed")

    async def _publish_events(self, message: PublishMessage) -> None:
        try:
            epoch = await self.relay.publish_events(self.group_id, message.events)
        except RelayError as error:
            await self.socket.send_error(error, message.request_id)
        else:
            ack = AckMessage(type="ack", request_id=message.request_id, epoch=epoch)
            await self.socket.send_message(ack)

    async def _watch_receipts(self, vote_ids: list[UUID]) -> None:
        self.relay.check_rate_limit(self.group_id)
        added_ids = self.channel.watch_receipts(self.subscriber, vote_ids)
        await self.channel.wait_until_live()
        # A new vote has no receipt yet, and this shared lookup spares it a query of its own.
        has_more = await self.relay.events.has_receipts(self.group_id, added_ids)
        since = 0
        while has_more:
            page = await read_receipts(self.relay.database, self.group_id, added_ids, since)
            if page.events:
                await self.socket.send_message(ReceiptMessage(type="receipt", events=page.events))
            since, has_more = page.next_since, page.has_more
