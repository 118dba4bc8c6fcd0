"""Scheduled jobs. Every process schedules them, and an advisory lock lets one run at a time."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import select, update

from hallvote_relay.database import Database
from hallvote_relay.models import Group, Operator
from hallvote_relay.operators.mail import send_mail
from hallvote_relay.settings import Settings
from hallvote_relay.store.groups import delete_group_data

Job = Callable[[Database, Settings], Awaitable[None]]

QUOTA_WARNING_SUBJECT = "Hallvote relay: a group is running out of storage"
QUOTA_WARNING_TEMPLATE = """\
These groups are close to their storage quota of {quota_bytes:,} bytes:

{group_lines}

The relay refuses new polls and votes from a group that is full.
To make room, raise GROUP_QUOTA_BYTES and restart the relay.
"""

logger = structlog.stdlib.get_logger(__name__)


@contextmanager
def run_scheduler(database: Database, settings: Settings) -> Iterator[AsyncIOScheduler]:
    # By default APScheduler skips a run that a busy event loop delays by more than 1 s.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    def schedule_job(job: Job, minute: str) -> None:
        arguments = [job, database, settings]
        scheduler.add_job(run_exclusively, "cron", arguments, id=job.__name__, minute=minute)

    schedule_job(purge_inactive_groups, minute="0")
    if settings.smtp_host:
        schedule_job(send_quota_warnings, minute="*")
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()


async def run_exclusively(job: Job, database: Database, settings: Settings) -> None:
    """Run `job` unless another process is running it."""
    # The lock belongs to this connection, so it is released even if the process is killed.
    connection = await database.open_driver_connection()
    try:
        if await connection.fetchval("SELECT pg_try_advisory_lock(hashtext($1))", job.__name__):
            await job(database, settings)
    finally:
        await connection.close()


async def purge_inactive_groups(database: Database, settings: Settings) -> None:
    """Delete the data of each group that has uploaded nothing for `retention_days`."""
    cutoff = datetime.now(UTC) - timedelta(days=settings.retention_days)
    lock_inactive_group = (
        select(Group.id)
        .where(Group.last_upload_at < cutoff, Group.stored_bytes > 0)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with database.begin() as connection:
            group_id = await connection.scalar(lock_inactive_group)
            if group_id is None:
                return
            await delete_group_data(connection, group_id)
        logger.info("group_purged", group_id=str(group_id))


async def send_quota_warnings(database: Database, settings: Settings) -> None:
    """Mail the operators once about each group that reaches `quota_warning_percent`."""
    quota_bytes = settings.group_quota_bytes
    threshold_bytes = quota_bytes * settings.quota_warning_percent // 100
    async with database.connect() as connection:
        # After a deletion or a raised quota, the group can be warned about again.
        await connection.execute(
            update(Group)
            .where(Group.stored_bytes < threshold_bytes, Group.is_quota_warning_sent)
            .values(is_quota_warning_sent=False)
        )
        recipients = list(await connection.scalars(select(Operator.email)))
        result = await connection.execute(
            select(Group.id, Group.stored_bytes).where(
                Group.stored_bytes >= threshold_bytes, ~Group.is_quota_warning_sent
            )
        )
    groups = result.all()
    if not groups or not recipients:
        return

    group_lines = "\n".join(
        f"{group.id}: {group.stored_bytes / quota_bytes:.0%} used" for group in groups
    )
    body = QUOTA_WARNING_TEMPLATE.format(quota_bytes=quota_bytes, group_lines=group_lines)
    await asyncio.to_thread(send_mail, settings, recipients, QUOTA_WARNING_SUBJECT, body)

    # Marked after sending, so that the next run retries a failed delivery.
    async with database.begin() as connection:
        await connection.execute(
            update(Group)
            .where(Group.id.in_([group.id for group in groups]))
            .values(is_quota_warning_sent=True)
        )
    logger.info("quota_warning_sent", group_count=len(groups))
