"""The long-lived parts of one server process, shared by HTTP and the socket."""

import time
from collections.abc import Callable, Sequence
from uuid import UUID

from hallvote_relay.database import Database
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.live.listener import NotificationListener
from hallvote_relay.live.registry import ChannelRegistry
from hallvote_relay.rate_limit import RateLimiter
from hallvote_relay.schemas import Envelope
from hallvote_relay.settings import Settings
from hallvote_relay.store.event_store import EventStore
from hallvote_relay.tokens import check_relay_token

RATE_LIMIT_BURST_SECONDS = 10


class Relay:
    def __init__(self, settings: Settings, get_time: Callable[[], float] = time.monotonic) -> None:
        self.settings = settings
        self.database = Database(settings)
        self.channels = ChannelRegistry(self.database)
        self.listener = NotificationListener(self.database, self.channels)
        self.events = EventStore(self.database, settings.group_quota_bytes)
        self._rate_limiter = RateLimiter(
            settings.group_rate_limit_per_second,
            capacity=settings.group_rate_limit_per_second * RATE_LIMIT_BURST_SECONDS,
            get_time=get_time,
        )

    def authorize_request(self, group_id: UUID, token: str) -> None:
        # The token comes first, so that an outsider cannot use up a group's rate limit.
        check_relay_token(group_id, token)
        self.check_rate_limit(group_id)

    def check_rate_limit(self, group_id: UUID, cost: int = 1) -> None:
        if not self._rate_limiter.try_acquire(group_id, cost):
            rate = self.settings.group_rate_limit_per_second
            raise RelayError(
                ErrorCode.RATE_LIMITED, f"groupId: exceeds {rate} requests and events per second"
            )

    async def publish_events(self, group_id: UUID, envelopes: Sequence[Envelope]) -> UUID:
        """Return the group's epoch once `envelopes` are committed."""
        self.check_rate_limit(group_id, cost=len(envelopes))
        return await self.events.write_events(group_id, envelopes)

    async def aclose(self) -> None:
        await self.listener.aclose()
        await self.database.aclose()
