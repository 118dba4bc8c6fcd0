"""Keeps a channel for each group that has a subscriber in this process."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from hallvote_relay.database import Database
from hallvote_relay.live.channel import GroupChannel
from hallvote_relay.live.subscriber import Subscriber


class ChannelRegistry:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._channels: dict[UUID, GroupChannel] = {}

    @contextmanager
    def open_subscription(self, group_id: UUID, subscriber: Subscriber) -> Iterator[GroupChannel]:
        if group_id not in self._channels:
            self._channels[group_id] = GroupChannel(self._database, group_id)
        channel = self._channels[group_id]
        channel.add_subscriber(subscriber)
        try:
            yield channel
        finally:
            channel.remove_subscriber(subscriber)
            if not channel.has_subscribers:
                self._channels.pop(group_id).close()

    def request_read(self, group_id: UUID) -> None:
        if channel := self._channels.get(group_id):
            channel.request_read()

    def request_all_reads(self) -> None:
        for channel in self._channels.values():
            channel.request_read()
