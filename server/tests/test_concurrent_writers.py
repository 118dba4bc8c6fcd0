import asyncio

import pytest

from tests.support.clients import GroupClient
from tests.support.envelopes import create_votes

WRITER_COUNT = 8
VOTES_PER_WRITER = 50


@pytest.fixture
async def clients(group, start_server):
    """Clients of one group on two server processes."""
    return [group, GroupClient(await start_server(), group.token)]


async def write_concurrently(clients):
    """Return the sorted ids of the votes that were stored."""

    async def write_votes(client):
        votes = create_votes(VOTES_PER_WRITER)
        for vote in votes:
            await client.store_events([vote])
        return votes

    writers = [write_votes(clients[index % len(clients)]) for index in range(WRITER_COUNT)]
    return sorted(vote["id"] for votes in await asyncio.gather(*writers) for vote in votes)


async def test_a_polling_reader_misses_no_event(group, clients):
    writing = asyncio.create_task(write_concurrently(clients))

    events, cursor, is_last_page = [], 0, False
    while not is_last_page:
        was_writing_done = writing.done()
        page = await group.get_page(since=cursor)
        events += page["events"]
        cursor, is_last_page = page["nextSince"], was_writing_done and not page["hasMore"]

    assert sorted(event["id"] for event in events) == await writing


async def test_a_socket_reader_misses_no_event(group, clients):
    async with group.subscribe_live() as socket:
        written_ids = await write_concurrently(clients)
        events = await socket.receive_events(len(written_ids))

    assert sorted(event["id"] for event in events) == written_ids
