"""Merges concurrent requests, so that a burst costs a few queries instead of one for each."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Collection, Hashable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)
ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

# Bounds the size of a statement, and the time for which a commit holds a group's row lock.
MAX_ITEMS_PER_CALL = 2_000


@dataclass
class Batch(Generic[ItemT, ResultT]):
    items: list[ItemT] = field(default_factory=list)
    waiters: list[asyncio.Future[ResultT]] = field(default_factory=list)

    def get_pending_waiters(self) -> list[asyncio.Future[ResultT]]:
        return [waiter for waiter in self.waiters if not waiter.cancelled()]


class Batcher(Generic[KeyT, ItemT, ResultT]):
    """Runs one call of `operation` at a time for each key.

    Requests that arrive during a call share the next one, and its result or error. A request
    never joins a call that has started, so a read sees every commit that preceded the request.
    """

    def __init__(self, operation: Callable[[KeyT, list[ItemT]], Awaitable[ResultT]]) -> None:
        self._operation = operation
        self._queues: dict[KeyT, deque[Batch[ItemT, ResultT]]] = {}
        # The event loop keeps only weak references to tasks.
        self._tasks: dict[KeyT, asyncio.Task[None]] = {}

    async def submit_request(self, key: KeyT, items: Collection[ItemT] = ()) -> ResultT:
        """Return the result of the one call that receives all of `items`."""
        if key not in self._queues:
            self._queues[key] = deque()
            self._tasks[key] = asyncio.create_task(self._drain_queue(key))
        queue = self._queues[key]
        if not queue or len(queue[-1].items) + len(items) > MAX_ITEMS_PER_CALL:
            queue.append(Batch())
        waiter: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        queue[-1].items.extend(items)
        queue[-1].waiters.append(waiter)
        return await waiter

    async def _drain_queue(self, key: KeyT) -> None:
        queue = self._queues[key]
        while queue:
            batch = queue.popleft()
            try:
                result = await self._operation(key, batch.items)
            except Exception as error:
                for waiter in batch.get_pending_waiters():
                    waiter.set_exception(error)
            else:
                for waiter in batch.get_pending_waiters():
                    waiter.set_result(result)
        del self._queues[key], self._tasks[key]
