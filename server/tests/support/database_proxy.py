"""A TCP proxy whose restart looks to the relay like a restart of PostgreSQL."""

import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

CHUNK_BYTES = 65_536


class DatabaseProxy:
    def __init__(self, database_url):
        self._target = urlsplit(database_url)
        self._is_online = True
        self._writers = []

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1")
        port = self._server.sockets[0].getsockname()[1]
        credentials, separator, _ = self._target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{port}"
        self.database_url = self._target._replace(netloc=netloc).geturl()
        return self

    async def __aexit__(self, *_exception_info):
        self.go_offline()
        self._server.close()

    def go_offline(self):
        """Drop every connection, and each new one until `go_online`."""
        self._is_online = False
        while self._writers:
            self._writers.pop().transport.abort()

    def go_online(self):
        self._is_online = True

    async def _handle_connection(self, client_reader, client_writer):
        if not self._is_online:
            client_writer.transport.abort()
            return
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(
            self._target.hostname, self._target.port or 5432
        )
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()
