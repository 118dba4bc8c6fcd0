from datetime import timedelta

import pytest

from hallvote_relay.operators.jobs import purge_inactive_groups
from hallvote_relay.settings import Settings
from tests.support.databases import execute_sql
from tests.support.envelopes import create_envelope, create_votes

POLL = create_envelope("poll.upsert")


@pytest.fixture
def run_purge(database, database_url):
    return lambda: purge_inactive_groups(database, Settings(database_url=database_url))


@pytest.fixture
def store_old_poll(group, database_url):
    async def store_group(age_days):
        await group.store_events([POLL])
        statement = "UPDATE groups SET last_upload_at = now() - $2::interval WHERE id = $1"
        await execute_sql(database_url, statement, group.id, timedelta(days=age_days))

    return store_group


@pytest.mark.parametrize(("age_days", "expected_events"), [(179, [POLL]), (181, [])])
async def test_purges_after_180_days(group, store_old_poll, run_purge, age_days, expected_events):
    await store_old_poll(age_days)

    await run_purge()

    assert await group.get_all_events() == expected_events


async def test_a_new_upload_keeps_the_old_events(group, store_old_poll, run_purge):
    await store_old_poll(age_days=181)
    await group.store_events(create_votes(1))

    await run_purge()

    assert POLL in await group.get_all_events()


async def test_a_returning_phone_sees_a_new_epoch(group, store_old_poll, run_purge):
    await store_old_poll(age_days=181)
    previous_epoch = (await group.get_page())["epoch"]

    await run_purge()

    assert (await group.get_page())["epoch"] != previous_epoch


async def test_an_old_cursor_reads_what_is_uploaded_again(group, store_old_poll, run_purge):
    await store_old_poll(age_days=181)
    old_cursor = (await group.get_page())["nextSince"]
    await run_purge()

    await group.store_events([POLL])

    assert (await group.get_page(since=old_cursor))["events"] == [POLL]
