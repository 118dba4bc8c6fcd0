"""Appends events to a group."""

import hashlib
import time
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from hallvote_relay import metrics
from hallvote_relay.database import Database
from hallvote_relay.models import Event, ReceiptVote
from hallvote_relay.schemas import Envelope
from hallvote_relay.store.groups import add_usage, lock_for_upload, notify_change

# The quota includes the approximate size of fixed columns and index entries.
ROW_OVERHEAD_BYTES = 256
VOTE_ID_OVERHEAD_BYTES = 160

_SELECT_STORED_HASHES = select(Event.envelope_hash).where(
    Event.envelope_hash == any_(bindparam("hashes"))
)
# One array per column: this costs a fraction of executing an INSERT for each row.
_INSERT_EVENTS = text("""
    INSERT INTO events (
        group_id, sequence, event_id, type, nonce, ciphertext, vote_ids, envelope_hash, size_bytes
    )
    SELECT
        :group_id,
        unnest(CAST(:sequences AS bigint[])),
        unnest(CAST(:event_ids AS uuid[])),
        unnest(CAST(:types AS text[])),
        unnest(CAST(:nonces AS bytea[])),
        unnest(CAST(:ciphertexts AS bytea[])),
        CAST(unnest(CAST(:vote_id_arrays AS text[])) AS uuid[]),
        unnest(CAST(:hashes AS bytea[])),
        unnest(CAST(:sizes AS bigint[]))
""")
_INSERT_RECEIPT_VOTES = insert(ReceiptVote).from_select(
    ["group_id", "sequence", "vote_id"],
    select(Event.group_id, Event.sequence, func.unnest(Event.vote_ids))
    .distinct()
    .where(Event.group_id == bindparam("group_id"), Event.sequence > bindparam("last_sequence")),
)


async def write_events(
    database: Database, group_id: UUID, envelopes: Sequence[Envelope], quota_bytes: int
) -> UUID:
    """Commit the envelopes that are not stored yet, and return the group's epoch."""
    envelopes_by_hash = {_hash_envelope(group_id, envelope): envelope for envelope in envelopes}
    started_at = time.perf_counter()
    async with database.begin() as connection:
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
                quota_bytes=quota_bytes,
            )
            await _insert_events(connection, group_id, head.last_sequence, envelopes_by_hash)
            await notify_change(connection, group_id)
    metrics.COMMIT_SECONDS.observe(time.perf_counter() - started_at)
    metrics.EVENTS_STORED.inc(len(envelopes_by_hash))
    return head.epoch


def _hash_envelope(group_id: UUID, envelope: Envelope) -> bytes:
    """Hash every field, so that an invalid event under a valid event's id cannot suppress it."""
    return hashlib.sha256(group_id.bytes + envelope.model_dump_json().encode()).digest()


def _get_size_bytes(envelope: Envelope) -> int:
    vote_id_count = len(envelope.vote_ids or ())
    return ROW_OVERHEAD_BYTES + len(envelope.ciphertext) + vote_id_count * VOTE_ID_OVERHEAD_BYTES


def _format_vote_ids(envelope: Envelope) -> str | None:
    """Return an array literal, since PostgreSQL has no array of arrays of different lengths."""
    return "{" + ",".join(map(str, envelope.vote_ids)) + "}" if envelope.vote_ids else None


async def _insert_events(
    connection: AsyncConnection,
    group_id: UUID,
    last_sequence: int,
    envelopes_by_hash: dict[bytes, Envelope],
) -> None:
    envelopes = envelopes_by_hash.values()
    envelopes_by_sequence = dict(enumerate(envelopes, start=last_sequence + 1))
    await connection.execute(
        _INSERT_EVENTS,
        {
            "group_id": group_id,
            "sequences": list(envelopes_by_sequence),
            "event_ids": [envelope.id for envelope in envelopes],
            "types": [envelope.type for envelope in envelopes],
            "nonces": [envelope.nonce for envelope in envelopes],
            "ciphertexts": [envelope.ciphertext for envelope in envelopes],
            "vote_id_arrays": [_format_vote_ids(envelope) for envelope in envelopes],
            "hashes": list(envelopes_by_hash),
            "sizes": [_get_size_bytes(envelope) for envelope in envelopes],
        },
    )
    if any(envelope.vote_ids for envelope in envelopes):
        await connection.execute(
            _INSERT_RECEIPT_VOTES, {"group_id": group_id, "last_sequence": last_sequence}
        )
