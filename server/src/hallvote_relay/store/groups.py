"""A group's row: its sequence counter, epoch, usage and block flag."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.models import Event, Group, Icon, ReceiptVote

NOTIFICATION_CHANNEL = "group_changed"

# Statements on the upload and delivery paths are built once: building one costs more CPU
# than executing it.
_SELECT_HEAD = select(Group.epoch, Group.last_sequence, Group.is_blocked).where(
    Group.id == bindparam("group_id")
)
_LOCK_GROUP = (
    insert(Group)
    .values(id=bindparam("group_id"))
    .on_conflict_do_update(index_elements=[Group.id], set_={Group.last_upload_at: func.now()})
    .returning(Group.epoch, Group.last_sequence, Group.is_blocked)
)
_ADD_USAGE = (
    update(Group)
    .where(Group.id == bindparam("group_id"))
    .values(
        last_sequence=Group.last_sequence + bindparam("added_event_count"),
        event_count=Group.event_count + bindparam("added_event_count"),
        stored_bytes=Group.stored_bytes + bindparam("added_bytes"),
    )
    .returning(Group.stored_bytes)
)
_NOTIFY = select(func.pg_notify(NOTIFICATION_CHANNEL, bindparam("payload")))


class GroupHead(NamedTuple):
    epoch: UUID
    last_sequence: int


async def read_head(connection: AsyncConnection, group_id: UUID) -> GroupHead | None:
    """Return None before the group's first upload. Raise if the group is blocked."""
    row = (await connection.execute(_SELECT_HEAD, {"group_id": group_id})).one_or_none()
    if row is None:
        return None
    _reject_blocked_group(row.is_blocked)
    return GroupHead(row.epoch, row.last_sequence)


async def lock_for_upload(connection: AsyncConnection, group_id: UUID) -> GroupHead:
    """Create the group's row if needed, and lock it until the transaction ends.

    The lock makes sequence order equal commit order, so a cursor never passes an event that
    is still uncommitted. A database sequence or a timestamp would not guarantee that.
    """
    row = (await connection.execute(_LOCK_GROUP, {"group_id": group_id})).one()
    _reject_blocked_group(row.is_blocked)
    return GroupHead(row.epoch, row.last_sequence)


async def add_usage(
    connection: AsyncConnection,
    group_id: UUID,
    *,
    event_count: int,
    size_bytes: int,
    quota_bytes: int,
) -> None:
    """Advance the group's counters. Raise, aborting the transaction, past `quota_bytes`."""
    parameters = {"group_id": group_id, "added_event_count": event_count, "added_bytes": size_bytes}
    stored_bytes = (await connection.execute(_ADD_USAGE, parameters)).scalar_one()
    if stored_bytes > quota_bytes:
        raise RelayError(
            ErrorCode.QUOTA_EXCEEDED, f"groupId: exceeds the storage quota of {quota_bytes} bytes"
        )


async def notify_change(connection: AsyncConnection, group_id: UUID) -> None:
    """Make every server process read the group again once the transaction commits."""
    await connection.execute(_NOTIFY, {"payload": str(group_id)})


async def delete_group_data(connection: AsyncConnection, group_id: UUID) -> None:
    """Delete the events and icons and start a new epoch. The sequence counter is kept."""
    # The update comes first, because its row lock excludes concurrent uploads.
    result = await connection.execute(
        update(Group)
        .where(Group.id == group_id)
        .values(epoch=func.gen_random_uuid(), event_count=0, stored_bytes=0)
    )
    if result.rowcount == 0:
        raise RelayError(ErrorCode.NOT_FOUND, f"groupId: no group {group_id}")
    await connection.execute(delete(Event).where(Event.group_id == group_id))
    await connection.execute(delete(ReceiptVote).where(ReceiptVote.group_id == group_id))
    await connection.execute(delete(Icon).where(Icon.group_id == group_id))
    await notify_change(connection, group_id)


def _reject_blocked_group(is_blocked: bool) -> None:
    if is_blocked:
        raise RelayError(ErrorCode.GROUP_BLOCKED, "groupId: blocked by the relay's operator")
