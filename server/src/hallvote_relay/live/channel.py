"""Reads a group's new events once and fans them out to its subscribers."""

import asyncio
from collections.abc import Iterable
from uuid import UUID

import structlog

from hallvote_relay.database import Database
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.live.subscriber import Subscriber
from hallvote_relay.messages import EventMessage, ReceiptMessage
from hallvote_relay.schemas import Envelope, EventPage, EventType
from hallvote_relay.store.groups import read_head
from hallvote_relay.store.reader import read_events

READ_RETRY_DELAY_SECONDS = 0.5

logger = structlog.stdlib.get_logger(__name__)


class GroupChannel:
    def __init__(self, database: Database, group_id: UUID) -> None:
        self._database = database
        self._group_id = group_id
        self._subscribers_by_types: dict[frozenset[EventType], set[Subscriber]] = {}
        self._subscribers_by_vote_id: dict[UUID, set[Subscriber]] = {}
        self._cursor = 0
        self._epoch: UUID | None = None
        self._has_cursor = asyncio.Event()
        self._is_read_requested = asyncio.Event()
        self._is_read_requested.set()
        self._task = asyncio.create_task(self._run_delivery_loop())

    @property
    def has_subscribers(self) -> bool:
        return bool(self._subscribers_by_types)

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers_by_types.setdefault(subscriber.types, set()).add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self.watch_receipts(subscriber, ())
        self._subscribers_by_types[subscriber.types].remove(subscriber)
        if not self._subscribers_by_types[subscriber.types]:
            del self._subscribers_by_types[subscriber.types]

    def watch_receipts(self, subscriber: Subscriber, vote_ids: Iterable[UUID]) -> frozenset[UUID]:
        """Replace the subscriber's vote ids, and return those that are new."""
        previous_ids, subscriber.vote_ids = subscriber.vote_ids, frozenset(vote_ids)
        for vote_id in previous_ids - subscriber.vote_ids:
            self._subscribers_by_vote_id[vote_id].remove(subscriber)
            if not self._subscribers_by_vote_id[vote_id]:
                del self._subscribers_by_vote_id[vote_id]
        added_ids = subscriber.vote_ids - previous_ids
        for vote_id in added_ids:
            self._subscribers_by_vote_id.setdefault(vote_id, set()).add(subscriber)
        return added_ids

    async def wait_until_live(self) -> None:
        """Return once every later commit is certain to reach the current subscribers."""
        await self._has_cursor.wait()

    def request_read(self) -> None:
        self._is_read_requested.set()

    def close(self) -> None:
        self._task.cancel()

    async def _run_delivery_loop(self) -> None:
        while True:
            await self._is_read_requested.wait()
            self._is_read_requested.clear()
            try:
                if self._has_cursor.is_set():
                    await self._deliver_next_page()
                else:
                    await self._initialize_cursor()
            except Exception as error:
                self._handle_read_error(error)
                await asyncio.sleep(READ_RETRY_DELAY_SECONDS)
                self.request_read()

    def _handle_read_error(self, error: Exception) -> None:
        if not isinstance(error, RelayError):
            logger.error("delivery_failed", exc_info=error)
            self._close_subscribers(RelayError(ErrorCode.UNAVAILABLE, "event delivery failed"))
        # Live sockets stay open through a database outage, so that they do not all reconnect.
        elif error.body.code is not ErrorCode.UNAVAILABLE or not self._has_cursor.is_set():
            self._close_subscribers(error)

    async def _initialize_cursor(self) -> None:
        async with self._database.connect() as connection:
            if head := await read_head(connection, self._group_id):
                self._epoch, self._cursor = head
        self._has_cursor.set()

    async def _deliver_next_page(self) -> None:
        page = await read_events(self._database, self._group_id, list(EventType), self._cursor)
        self._deliver_events(page)
        for envelope in page.events:
            if envelope.vote_ids:
                self._deliver_receipt(envelope, envelope.vote_ids)
        self._epoch, self._cursor = page.epoch, page.next_since
        if page.has_more:
            self.request_read()

    def _deliver_events(self, page: EventPage) -> None:
        for types, subscribers in self._subscribers_by_types.items():
            events = [envelope for envelope in page.events if envelope.type in types]
            if events or page.epoch != self._epoch:
                # hasMore stays false, since the next page may hold nothing of these types.
                filtered_page = page.model_copy(update={"events": events, "has_more": False})
                frame = EventMessage.from_page(filtered_page).model_dump_json()
                for subscriber in subscribers:
                    subscriber.enqueue_frame(frame)

    def _deliver_receipt(self, receipt: Envelope, vote_ids: Iterable[UUID]) -> None:
        subscribers = {
            subscriber
            for vote_id in vote_ids
            for subscriber in self._subscribers_by_vote_id.get(vote_id, ())
        }
        frame = ReceiptMessage(type="receipt", events=[receipt]).model_dump_json()
        for subscriber in subscribers:
            subscriber.enqueue_frame(frame)

    def _close_subscribers(self, reason: RelayError) -> None:
        for subscribers in self._subscribers_by_types.values():
            for subscriber in subscribers:
                subscriber.close(reason)
