"""Encrypted group icons, addressed by their SHA-256 so that a member cannot replace one."""

import hashlib
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hallvote_relay.database import Database
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.models import Icon
from hallvote_relay.store.groups import add_usage, lock_for_upload, read_head
from hallvote_relay.store.writer import ROW_OVERHEAD_BYTES


async def write_icon(
    database: Database, group_id: UUID, sha256: bytes, ciphertext: bytes, quota_bytes: int
) -> None:
    if not ciphertext:
        raise RelayError(ErrorCode.INVALID_REQUEST, "body: expected at least 1 byte")
    if hashlib.sha256(ciphertext).digest() != sha256:
        raise RelayError(ErrorCode.INVALID_REQUEST, "query.hash: is not the SHA-256 of the body")
    async with database.begin() as connection:
        await lock_for_upload(connection, group_id)
        result = await connection.execute(
            insert(Icon)
            .values(group_id=group_id, sha256=sha256, ciphertext=ciphertext)
            .on_conflict_do_nothing()
        )
        if result.rowcount == 1:
            size_bytes = ROW_OVERHEAD_BYTES + len(ciphertext)
            await add_usage(
                connection, group_id, event_count=0, size_bytes=size_bytes, quota_bytes=quota_bytes
            )


async def read_icon(database: Database, group_id: UUID, sha256: bytes) -> bytes:
    async with database.connect() as connection:
        await read_head(connection, group_id)  # Raises if the group is blocked.
        ciphertext = await connection.scalar(
            select(Icon.ciphertext).where(Icon.group_id == group_id, Icon.sha256 == sha256)
        )
    if ciphertext is None:
        raise RelayError(ErrorCode.NOT_FOUND, f"query.hash: no icon {sha256.hex()}")
    return ciphertext
