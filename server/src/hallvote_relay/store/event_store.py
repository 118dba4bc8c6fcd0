"""The reads and writes of events that a whole hall requests at the same moment."""

from collections.abc import Collection
from functools import partial
from typing import NamedTuple
from uuid import UUID

from hallvote_relay.database import Database
from hallvote_relay.schemas import Envelope, EventPage, EventType
from hallvote_relay.store.batcher import Batcher
from hallvote_relay.store.reader import find_receipted_vote_ids, read_events
from hallvote_relay.store.writer import write_events


class PageKey(NamedTuple):
    group_id: UUID
    types: frozenset[EventType]
    since: int


class EventStore:
    def __init__(self, database: Database, quota_bytes: int) -> None:
        self._writes = Batcher[UUID, Envelope, UUID](
            partial(write_events, database, quota_bytes=quota_bytes)
        )
        self._page_reads = Batcher[PageKey, None, EventPage](
            lambda key, _items: read_events(database, *key)
        )
        self._receipt_lookups = Batcher[UUID, UUID, set[UUID]](
            partial(find_receipted_vote_ids, database)
        )

    async def write_events(self, group_id: UUID, envelopes: Collection[Envelope]) -> UUID:
        """Store all of `envelopes` or none, and return the group's epoch after the commit."""
        return await self._writes.submit_request(group_id, envelopes)

    async def read_events(
        self, group_id: UUID, types: Collection[EventType], since: int
    ) -> EventPage:
        return await self._page_reads.submit_request(PageKey(group_id, frozenset(types), since))

    async def has_receipts(self, group_id: UUID, vote_ids: Collection[UUID]) -> bool:
        receipted_ids = await self._receipt_lookups.submit_request(group_id, vote_ids)
        return not receipted_ids.isdisjoint(vote_ids)
