"""Appends events, committing all of a group's pending batches in one transaction."""

import asyncio
import hashlib
from collections import deque
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from hallvote_relay import metrics
from hallvote_relay.database import Database
from hallvote_relay.models import Event, ReceiptVote
from hallvote_relay.schemas import Envelope
from hallvote_relay.store.groups import add_usage, lock_for_upload, notify_change

# Bounds the time for which a transaction holds the group's row lock.
MAX_EVENTS_PER_COMMIT = 2_000

# The quota includes the approximate size of fixed columns and index entries.
ROW_OVERHEAD_BYTES = 256
VOTE_ID_OVERHEAD_BYTES = 160

_SELECT_STORED_HASHES = select(Event.envelope_hash).where(
    Event.envelope_hash == any_(bindparam("hashes"))
)
_INSERT_EVENT = insert(Event)
_INSERT_RECEIPT_VOTES = insert(ReceiptVote).from_select(
    ["group_id", "sequence", "vote_id"],
    select(
        bindparam("group_id", type_=Uuid),
        bindparam("sequence", type_=BigInteger),
        func.unnest(bindparam("vote_ids", type_=ARRAY(Uuid))),
    ).distinct(),
)


class PendingBatch(NamedTuple):
    envelopes: Sequence[Envelope]
    epoch_future: asyncio.Future[UUID]


class EventWriter:
    """Runs one task for each group that has pending batches."""

    def __init__(self, database: Database, quota_bytes: int) -> None:
        self._database = database
        self._quota_bytes = quota_bytes
        self._queues: dict[UUID, deque[PendingBatch]] = {}
        self._tasks: dict[UUID, asyncio.Task[None]] = {}

    async def write_batch(self, group_id: UUID, envelopes: Sequence[Envelope]) -> UUID:
        """Store all of `envelopes` or none, and return the group's epoch after the commit."""
        if group_id not in self._queues:
            self._queues[group_id] = deque()
            self._tasks[group_id] = asyncio.create_task(self._drain_queue(group_id))
        batch = PendingBatch(envelopes, asyncio.get_running_loop().create_future())
        self._queues[group_id].append(batch)
        # A cancelled caller must not cancel the future that the group's task resolves.
        return await asyncio.shield(batch.epoch_future)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks.values())

    async def _drain_queue(self, group_id: UUID) -> None:
        while batches := _take_batches(self._queues[group_id]):
            envelopes = [envelope for batch in batches for envelope in batch.envelopes]
            try:
                with metrics.COMMIT_SECONDS.time():
                    epoch = await self._commit_events(group_id, envelopes)
            except Exception as error:
                for batch in batches:
                    batch.epoch_future.set_exception(error)
            else:
                for batch in batches:
                    batch.epoch_future.set_result(epoch)
        del self._queues[group_id], self._tasks[group_id]

    async def _commit_events(self, group_id: UUID, envelopes: Sequence[Envelope]) -> UUID:
        envelopes_by_hash = {_hash_envelope(group_id, envelope): envelope for envelope in envelopes}
        async with self._database.begin() as connection:
            head = await lock_for_upload(connection, group_id)
            for stored_hash in await connection.scalars(
                _SELECT_STORED_HASHES, {"hashes": list(envelopes_by_hash)}
            ):
                del envelopes_by_hash[stored_hash]
            if envelopes_by_hash:
                await add_usage(
                    connection,
                    group_id,
                    event_count=len(envelopes_by_hash),
                    size_bytes=sum(map(_get_size_bytes, envelopes_by_hash.values())),
                    quota_bytes=self._quota_bytes,
                )
                await _insert_events(connection, group_id, head.last_sequence, envelopes_by_hash)
                await notify_change(connection, group_id)
        metrics.EVENTS_STORED.inc(len(envelopes_by_hash))
        return head.epoch


def _take_batches(queue: deque[PendingBatch]) -> list[PendingBatch]:
    batches = []
    event_count = 0
    while queue and event_count + len(queue[0].envelopes) <= MAX_EVENTS_PER_COMMIT:
        event_count += len(queue[0].envelopes)
        batches.append(queue.popleft())
    return batches


def _hash_envelope(group_id: UUID, envelope: Envelope) -> bytes:
    """Hash every field, so that an invalid event under a valid event's id cannot suppress it."""
    return hashlib.sha256(group_id.bytes + envelope.model_dump_json().encode()).digest()


def _get_size_bytes(envelope: Envelope) -> int:
    vote_id_count = len(envelope.vote_ids or ())
    return ROW_OVERHEAD_BYTES + len(envelope.ciphertext) + vote_id_count * VOTE_ID_OVERHEAD_BYTES


async def _insert_events(
    connection: AsyncConnection,
    group_id: UUID,
    last_sequence: int,
    envelopes_by_hash: dict[bytes, Envelope],
) -> None:
    rows = [
        {
            "group_id": group_id,
            "sequence": last_sequence + offset,
            "event_id": envelope.id,
            "type": envelope.type,
            "nonce": envelope.nonce,
            "ciphertext": envelope.ciphertext,
            "vote_ids": envelope.vote_ids,
            "envelope_hash": envelope_hash,
            "size_bytes": _get_size_bytes(envelope),
        }
        for offset, (envelope_hash, envelope) in enumerate(envelopes_by_hash.items(), start=1)
    ]
    await connection.execute(_INSERT_EVENT, rows)
    if receipt_rows := [row for row in rows if row["vote_ids"]]:
        await connection.execute(_INSERT_RECEIPT_VOTES, receipt_rows)
