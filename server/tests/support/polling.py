"""Waiting for a condition that another process brings about."""

import asyncio
from collections.abc import Awaitable, Callable

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(predicate: Callable[[], Awaitable[bool]]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await predicate():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
