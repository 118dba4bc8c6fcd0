import json
from contextlib import suppress

import pytest
from websockets import ConnectionClosedError

from tests.support.clients import GroupClient
from tests.support.envelopes import create_votes
from tests.support.polling import wait_until

# About 21 MB as JSON: more than the 4 MiB queue and the kernel's buffers together.
BATCH_COUNT = 24


@pytest.fixture
async def group(start_server):
    return GroupClient(await start_server())


@pytest.fixture
async def stalled_socket(group):
    async with group.subscribe_live() as socket:
        socket.connection.transport.pause_reading()
        yield socket
        socket.connection.transport.abort()


def create_large_batches():
    return [create_votes(10, ciphertext_bytes=65_536) for _ in range(BATCH_COUNT)]


@pytest.mark.usefixtures("stalled_socket")
async def test_closes_a_socket_that_stops_reading(group):
    async def has_no_open_socket():
        return await group.server.read_metric("hallvote_open_sockets") == 0

    for batch in create_large_batches():
        await group.store_events(batch)
    await wait_until(has_no_open_socket)

    assert await group.server.read_metric("hallvote_refusals_total", code="slow_consumer") == 1


@pytest.mark.usefixtures("stalled_socket")
async def test_a_stalled_socket_blocks_no_other_subscriber(group):
    async with group.subscribe_live() as socket:
        for batch in create_large_batches():
            await group.store_events(batch)

            assert await socket.receive_events(len(batch)) == batch


async def test_the_last_cursor_of_a_stalled_socket_skips_no_event(group, stalled_socket):
    for batch in create_large_batches():
        await group.store_events(batch)

    stalled_socket.connection.transport.resume_reading()
    messages = []
    with suppress(ConnectionClosedError):
        async for frame in stalled_socket.connection:
            messages.append(json.loads(frame))

    pages = [message for message in messages if message["type"] == "event"]
    assert pages[-1]["nextSince"] == sum(len(page["events"]) for page in pages)
