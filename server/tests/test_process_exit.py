import asyncio
import signal
from contextlib import suppress
from uuid import UUID

import httpx
from websockets import ConnectionClosed

from hallvote_relay.store.groups import lock_for_upload
from tests.support.clients import GroupClient
from tests.support.databases import execute_sql
from tests.support.envelopes import create_votes
from tests.support.polling import wait_until

WRITER_COUNT = 8
ACKNOWLEDGED_EVENTS_BEFORE_KILL = 1_000


async def test_sigkill_under_load_loses_no_acknowledged_event(group, start_server):
    client = GroupClient(await start_server(), group.token)
    acknowledged_ids = set()

    def record_acknowledged(votes):
        acknowledged_ids.update(vote["id"] for vote in votes)
        if len(acknowledged_ids) == ACKNOWLEDGED_EVENTS_BEFORE_KILL:
            client.server.process.kill()

    async def write_over_http():
        with suppress(httpx.TransportError):
            while True:
                votes = create_votes(5)
                await client.store_events(votes)
                record_acknowledged(votes)

    async def write_over_socket(socket):
        with suppress(ConnectionClosed):
            while True:
                votes = create_votes(5)
                await socket.send_message("event", requestId=1, events=votes)
                while (await socket.receive_message())["type"] != "ack":
                    pass
                record_acknowledged(votes)

    async with client.subscribe_live() as socket:
        http_writers = [write_over_http() for _ in range(WRITER_COUNT)]
        await asyncio.gather(write_over_socket(socket), *http_writers)

    assert await client.server.process.wait() == -signal.SIGKILL
    assert acknowledged_ids <= {event["id"] for event in await group.get_all_events()}


async def test_sigterm_closes_sockets_with_the_restart_code(start_server):
    server = await start_server()
    async with GroupClient(server).subscribe_live() as socket:
        server.process.terminate()

        assert await socket.receive_close_code() == 1012


async def test_sigterm_lets_a_running_upload_finish(start_server, database, database_url):
    server = await start_server()
    client = GroupClient(server)

    async def is_upload_waiting_for_lock():
        query = (
            "SELECT FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return bool(await execute_sql(database_url, query))

    async def is_refusing_connections():
        return not await server.is_healthy()

    async with database.begin() as connection:
        await lock_for_upload(connection, UUID(client.id))
        upload = asyncio.create_task(client.post_events(create_votes(1)))
        await wait_until(is_upload_waiting_for_lock)
        server.process.terminate()
        await wait_until(is_refusing_connections)

    assert (await upload).status_code == 200
