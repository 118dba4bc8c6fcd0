"""A phone's view of one group, over HTTP and the socket."""

import asyncio
import hashlib
import json
import os
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from hallvote_relay.tokens import derive_group_id
from tests.support.envelopes import ADMIN_TYPES
from tests.support.polling import TIMEOUT_SECONDS


class GroupClient:
    def __init__(self, server, token=None):
        self.server = server
        self.token = token or os.urandom(32).hex()
        self.id = str(derive_group_id(bytes.fromhex(self.token)))

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        url = f"/groups/{self.id}{path}"
        return await self.server.http.request(method, url, headers=headers, **options)

    async def post_events(self, events):
        return await self.send_request("POST", "/events", json={"events": events})

    async def store_events(self, events):
        return (await self.post_events(events)).raise_for_status().json()

    async def get_page(self, **query):
        return (await self.send_request("GET", "/events", params=query)).raise_for_status().json()

    async def get_all_events(self):
        page = await self.get_page()
        events = page["events"]
        while page["hasMore"]:
            page = await self.get_page(since=page["nextSince"])
            events += page["events"]
        return events

    async def query_receipts(self, vote_ids, since=0):
        query = {"voteIds": vote_ids, "since": since}
        return await self.send_request("POST", "/receipts/query", json=query)

    async def put_icon(self, icon):
        params = {"hash": hash_icon(icon)}
        return await self.send_request("PUT", "/icon", params=params, content=icon)

    async def get_icon(self, icon_hash):
        return await self.send_request("GET", "/icon", params={"hash": icon_hash})

    @asynccontextmanager
    async def open_socket(self):
        url = f"ws://127.0.0.1:{self.server.port}/ws/groups/{self.id}"
        async with connect(url, proxy=None, max_queue=None, ping_interval=None) as connection:
            yield SocketClient(connection)

    @asynccontextmanager
    async def open_subscription(self, types=ADMIN_TYPES, since=0):
        """Yield a socket that has sent its subscription and read nothing."""
        async with self.open_socket() as socket:
            await socket.send_message("subscribe", token=self.token, since=since, types=types)
            yield socket

    @asynccontextmanager
    async def subscribe_live(self, types=ADMIN_TYPES):
        """Yield a socket that has read past the stored events."""
        async with self.open_subscription(types) as socket:
            while (await socket.receive_message())["hasMore"]:
                pass
            yield socket


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, message_type, **fields):
        await self.connection.send(json.dumps({"type": message_type, **fields}))

    async def receive_message(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.connection.recv())

    async def receive_events(self, count):
        events = []
        while len(events) < count:
            events += (await self.receive_message())["events"]
        return events

    async def receive_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.connection.wait_closed()
        return self.connection.close_code

    async def watch_receipts(self, vote_ids):
        """Return the stored receipts. The pong marks their end: messages are handled in order."""
        await self.send_message("watchReceipts", voteIds=vote_ids)
        await self.send_message("ping")
        receipts = []
        while (message := await self.receive_message())["type"] != "pong":
            receipts += message["events"]
        return receipts


def hash_icon(icon):
    return hashlib.sha256(icon).hexdigest()
