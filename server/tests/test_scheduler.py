import asyncio
from datetime import UTC, datetime

import pytest
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED

from hallvote_relay.operators.jobs import run_exclusively, run_scheduler
from hallvote_relay.settings import Settings


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


async def test_runs_the_purge_when_it_is_due(database, settings):
    job_events = asyncio.Queue()
    with run_scheduler(database, settings) as scheduler:
        scheduler.add_listener(job_events.put_nowait, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)

        scheduler.modify_job("purge_inactive_groups", next_run_time=datetime.now(UTC))

        assert (await job_events.get()).code == EVENT_JOB_EXECUTED


@pytest.mark.parametrize(("smtp_host", "is_scheduled"), [("", False), ("127.0.0.1", True)])
async def test_schedules_warnings_only_with_smtp(database, settings, smtp_host, is_scheduled):
    settings.smtp_host = smtp_host

    with run_scheduler(database, settings) as scheduler:
        assert (scheduler.get_job("send_quota_warnings") is not None) is is_scheduled


async def test_skips_a_job_that_is_running_elsewhere(database, settings):
    run_count = 0

    async def start_second_run(*_arguments):
        nonlocal run_count
        run_count += 1
        await run_exclusively(start_second_run, database, settings)

    await run_exclusively(start_second_run, database, settings)

    assert run_count == 1
