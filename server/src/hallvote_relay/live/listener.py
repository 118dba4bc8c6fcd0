"""Receives PostgreSQL's notifications of commits by any server process."""

import asyncio
from contextlib import suppress
from uuid import UUID

import structlog

from hallvote_relay.database import Database
from hallvote_relay.live.registry import ChannelRegistry
from hallvote_relay.store.groups import NOTIFICATION_CHANNEL

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 1
PING_TIMEOUT_SECONDS = 10

logger = structlog.stdlib.get_logger(__name__)


class NotificationListener:
    def __init__(self, database: Database, channels: ChannelRegistry) -> None:
        self.is_connected = False
        self._database = database
        self._channels = channels
        self._task = asyncio.create_task(self._run_connection_loop())

    async def aclose(self) -> None:
        self._task.cancel()
        with suppress(asyncio.CancelledError):
            await self._task

    async def _run_connection_loop(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except Exception as error:
                logger.error("listener_disconnected", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await self._database.open_driver_connection()
        try:
            await connection.add_listener(NOTIFICATION_CHANNEL, self._handle_notification)
            self.is_connected = True
            logger.info("listener_connected")
            # PostgreSQL does not keep notifications for a listener that is disconnected.
            self._channels.request_all_reads()
            while True:
                # Only a query detects a connection that a failover has left half open.
                await asyncio.sleep(PING_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
        finally:
            self.is_connected = False
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _pid: int, _channel: str, payload: str
    ) -> None:
        self._channels.request_read(UUID(payload))
