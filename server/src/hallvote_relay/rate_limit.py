"""A token bucket per key, in this process's memory."""

import time
from collections.abc import Callable, Hashable
from typing import NamedTuple

from cachetools import LRUCache

MAX_BUCKET_COUNT = 100_000


class Bucket(NamedTuple):
    token_count: float
    updated_at: float


class RateLimiter:
    def __init__(
        self,
        tokens_per_second: float,
        capacity: float,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._tokens_per_second = tokens_per_second
        self._capacity = capacity
        self._get_time = get_time
        self._buckets = LRUCache[Hashable, Bucket](MAX_BUCKET_COUNT)

    def try_acquire(self, key: Hashable, cost: int = 1) -> bool:
        """Take `cost` tokens from the bucket of `key`, or none if it holds fewer."""
        now = self._get_time()
        bucket = self._buckets.get(key) or Bucket(self._capacity, now)
        refill_count = (now - bucket.updated_at) * self._tokens_per_second
        token_count = min(self._capacity, bucket.token_count + refill_count)
        if token_count < cost:
            return False
        self._buckets[key] = Bucket(token_count - cost, now)
        return True
