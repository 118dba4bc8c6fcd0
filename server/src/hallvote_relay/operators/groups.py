"""What an operator can see of groups and do to them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from hallvote_relay.database import Database
from hallvote_relay.models import Group
from hallvote_relay.schemas import WireModel
from hallvote_relay.store.groups import notify_change


class GroupUsage(WireModel):
    id: UUID
    event_count: int
    stored_bytes: int
    is_blocked: bool
    created_at: datetime
    last_upload_at: datetime


async def read_usage(database: Database, limit: int, offset: int) -> list[GroupUsage]:
    async with database.connect() as connection:
        rows = await connection.execute(
            select(Group).order_by(Group.stored_bytes.desc(), Group.id).limit(limit).offset(offset)
        )
    return [GroupUsage.model_validate(row, from_attributes=True) for row in rows]


async def set_blocked(database: Database, group_id: UUID, *, is_blocked: bool) -> None:
    async with database.begin() as connection:
        await connection.execute(
            insert(Group)
            .values(id=group_id, is_blocked=is_blocked)
            .on_conflict_do_update(index_elements=[Group.id], set_={Group.is_blocked: is_blocked})
        )
        await notify_change(connection, group_id)


async def reset_epochs(database: Database) -> None:
    async with database.begin() as connection:
        await connection.execute(update(Group).values(epoch=func.gen_random_uuid()))
