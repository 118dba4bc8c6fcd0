import os
from contextlib import aclosing, suppress
from types import SimpleNamespace

import pytest

from hallvote_relay.errors import RelayError
from hallvote_relay.rate_limit import RateLimiter
from hallvote_relay.relay import Relay
from hallvote_relay.schemas import Envelope
from hallvote_relay.settings import Settings
from hallvote_relay.tokens import derive_group_id
from tests.support.envelopes import create_votes

BURST_SIZE = 5_000


@pytest.fixture
def clock():
    return SimpleNamespace(seconds=0)


@pytest.fixture
def limiter(clock):
    return RateLimiter(tokens_per_second=2, capacity=10, get_time=lambda: clock.seconds)


@pytest.fixture
async def relay(database_url):
    settings = Settings(database_url=database_url, group_rate_limit_per_second=500)
    async with aclosing(Relay(settings, get_time=lambda: 0)) as relay:
        yield relay


@pytest.mark.parametrize(("cost", "is_allowed"), [(10, True), (11, False)])
def test_allows_a_burst_up_to_the_capacity(limiter, cost, is_allowed):
    assert limiter.try_acquire("a", cost) is is_allowed


@pytest.mark.parametrize(("cost", "is_allowed"), [(6, True), (7, False)])
def test_refills_at_the_rate(limiter, clock, cost, is_allowed):
    limiter.try_acquire("a", 10)

    clock.seconds = 3

    assert limiter.try_acquire("a", cost) is is_allowed


def test_does_not_refill_past_the_capacity(limiter, clock):
    limiter.try_acquire("a")

    clock.seconds = 1_000

    assert not limiter.try_acquire("a", 11)


def test_a_refusal_takes_no_tokens(limiter):
    limiter.try_acquire("a", 11)

    assert limiter.try_acquire("a", 10)


def test_limits_each_key_separately(limiter):
    limiter.try_acquire("a", 10)

    assert limiter.try_acquire("b", 10)


async def test_counts_each_uploaded_event_toward_the_rate_of_its_group(relay):
    group_id = derive_group_id(os.urandom(32))
    batch = [Envelope(**vote) for vote in create_votes(500)]
    for _ in range(BURST_SIZE // len(batch)):
        await relay.publish_events(group_id, batch)

    with pytest.raises(RelayError) as raised:
        await relay.publish_events(group_id, batch[:1])

    assert (raised.value.body.status, raised.value.body.code) == (429, "rate_limited")


async def test_wrong_tokens_do_not_count_toward_the_rate_of_a_group(relay):
    group_id = derive_group_id(os.urandom(32))
    for _ in range(BURST_SIZE):
        with suppress(RelayError):
            relay.authorize_request(group_id, "0" * 64)

    epoch = await relay.publish_events(group_id, [Envelope(**create_votes(1)[0])])

    assert epoch is not None
