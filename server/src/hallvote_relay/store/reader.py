"""Pages of stored events, bounded in count and in bytes."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnExpressionArgument,
    Executable,
    Row,
    and_,
    any_,
    bindparam,
    func,
    select,
)

from hallvote_relay.database import Database
from hallvote_relay.limits import MAX_EVENTS_PER_PAGE, MAX_PAGE_BYTES
from hallvote_relay.models import IS_CONTROL_EVENT, Event, ReceiptVote
from hallvote_relay.schemas import Envelope, EventPage, EventType
from hallvote_relay.store.groups import GroupHead, read_head

CONTROL_TYPES = frozenset(EventType) - {EventType.VOTE, EventType.VOTE_RECEIPT}
UNKNOWN_GROUP_PAGE = EventPage(events=[], next_since=0, has_more=False, epoch=None)


def _build_page_query(*conditions: ColumnExpressionArgument[bool]) -> Executable:
    """Select the rows of one page and the first row past it, which shows that more follow."""
    candidates = (
        select(Event)
        .where(
            Event.group_id == bindparam("group_id"),
            Event.sequence > bindparam("since"),
            Event.sequence <= bindparam("last_sequence"),
            *conditions,
        )
        .order_by(Event.sequence)
        .limit(MAX_EVENTS_PER_PAGE + 1)
        .subquery()
    )
    total_bytes = func.sum(candidates.c.size_bytes).over(order_by=candidates.c.sequence)
    rows = select(candidates, total_bytes.label("total_bytes")).subquery().c
    return (
        select(
            rows.event_id,
            rows.type,
            rows.nonce,
            rows.ciphertext,
            rows.vote_ids,
            rows.sequence,
            (rows.total_bytes > MAX_PAGE_BYTES).label("exceeds_page_bytes"),
        )
        .where(rows.total_bytes - rows.size_bytes <= MAX_PAGE_BYTES)
        .order_by(rows.sequence)
    )


_HAS_REQUESTED_TYPE = Event.type == any_(bindparam("types"))
_SELECT_BY_TYPE = _build_page_query(_HAS_REQUESTED_TYPE)
_SELECT_BY_CONTROL_TYPE = _build_page_query(_HAS_REQUESTED_TYPE, IS_CONTROL_EVENT)
_SELECT_BY_SEQUENCE = _build_page_query(Event.sequence == any_(bindparam("sequences")))
_NAMES_REQUESTED_VOTE = and_(
    ReceiptVote.group_id == bindparam("group_id"),
    ReceiptVote.vote_id == any_(bindparam("vote_ids")),
)
_SELECT_RECEIPTED_VOTE_IDS = select(ReceiptVote.vote_id).distinct().where(_NAMES_REQUESTED_VOTE)
_SELECT_RECEIPT_SEQUENCES = (
    select(ReceiptVote.sequence)
    .distinct()
    .where(_NAMES_REQUESTED_VOTE, ReceiptVote.sequence > bindparam("since"))
    .order_by(ReceiptVote.sequence)
    .limit(MAX_EVENTS_PER_PAGE + 1)
)


async def read_events(
    database: Database, group_id: UUID, types: Collection[EventType], since: int
) -> EventPage:
    query = _SELECT_BY_CONTROL_TYPE if CONTROL_TYPES.issuperset(types) else _SELECT_BY_TYPE
    async with database.connect() as connection:
        head = await read_head(connection, group_id)
        if head is None:
            return UNKNOWN_GROUP_PAGE
        parameters = {"group_id": group_id, "since": since, "last_sequence": head.last_sequence}
        result = await connection.execute(query, {**parameters, "types": list(types)})
    return _create_page(result.all(), head)


async def read_receipts(
    database: Database, group_id: UUID, vote_ids: Collection[UUID], since: int
) -> EventPage:
    async with database.connect() as connection:
        head = await read_head(connection, group_id)
        if head is None:
            return UNKNOWN_GROUP_PAGE
        parameters = {"group_id": group_id, "since": since, "last_sequence": head.last_sequence}
        sequences = list(
            await connection.scalars(
                _SELECT_RECEIPT_SEQUENCES, {**parameters, "vote_ids": list(vote_ids)}
            )
        )
        if not sequences:
            return _create_page([], head)
        result = await connection.execute(
            _SELECT_BY_SEQUENCE, {**parameters, "sequences": sequences}
        )
    return _create_page(result.all(), head)


async def find_receipted_vote_ids(
    database: Database, group_id: UUID, vote_ids: list[UUID]
) -> set[UUID]:
    async with database.connect() as connection:
        parameters = {"group_id": group_id, "vote_ids": vote_ids}
        return set(await connection.scalars(_SELECT_RECEIPTED_VOTE_IDS, parameters))


def _create_page(rows: Sequence[Row[*tuple[Any, ...]]], head: GroupHead) -> EventPage:
    has_more = len(rows) > MAX_EVENTS_PER_PAGE or (bool(rows) and rows[-1].exceeds_page_bytes)
    page_rows = rows[:-1] if has_more else rows
    return EventPage(
        events=[
            Envelope(v=1, id=id_, type=type_, nonce=nonce, ciphertext=ciphertext, vote_ids=vote_ids)
            for id_, type_, nonce, ciphertext, vote_ids, *_ in page_rows
        ],
        # The last page skips to the head, past the events that the filter excludes.
        next_since=page_rows[-1].sequence if has_more else head.last_sequence,
        has_more=has_more,
        epoch=head.epoch,
    )
