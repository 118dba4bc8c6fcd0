import asyncio

import pytest

from tests.support.clients import GroupClient
from tests.support.envelopes import (
    ADMIN_TYPES,
    CONTROL_TYPES,
    create_envelope,
    create_id,
    create_receipt,
    create_votes,
)


@pytest.mark.parametrize("event_type", ADMIN_TYPES)
async def test_returns_a_stored_envelope_unchanged(group, event_type):
    envelope = create_envelope(event_type)

    await group.store_events([envelope])

    assert await group.get_all_events() == [envelope]


async def test_returns_an_empty_page_before_the_first_upload(group):
    page = await group.get_page()

    assert page == {"events": [], "nextSince": 0, "hasMore": False, "epoch": None}


async def test_returns_only_the_events_after_the_cursor(group):
    await group.store_events(create_votes(2))
    cursor = (await group.get_page())["nextSince"]
    later_votes = create_votes(3)
    await group.store_events(later_votes)

    page = await group.get_page(since=cursor)

    assert page["events"] == later_votes


async def test_filters_by_type(group):
    poll = create_envelope("poll.upsert")
    await group.store_events([create_envelope("vote"), poll, create_envelope("admin.add")])

    page = await group.get_page(types=["poll.upsert"])

    assert page["events"] == [poll]


async def test_cursor_passes_the_events_that_the_filter_excludes(group):
    await group.store_events([create_envelope("poll.state"), *create_votes(4)])

    page = await group.get_page(types=CONTROL_TYPES)

    assert page["nextSince"] == 5


async def test_omits_receipts_by_default(group):
    await group.store_events([create_receipt(create_id())])

    assert await group.get_all_events() == []


async def test_stores_a_retried_envelope_once(group):
    first_vote, second_vote = create_votes(2)
    await group.store_events([first_vote])

    await group.store_events([first_vote, second_vote])

    assert await group.get_all_events() == [first_vote, second_vote]


async def test_stores_concurrent_copies_once(group):
    vote = create_envelope()

    await asyncio.gather(*(group.store_events([vote, vote]) for _ in range(8)))

    assert await group.get_all_events() == [vote]


async def test_another_envelope_with_the_same_id_does_not_suppress_an_event(group):
    vote = create_envelope()
    await group.store_events([create_envelope(id=vote["id"])])

    await group.store_events([vote])

    assert vote in await group.get_all_events()


async def test_does_not_return_the_events_of_another_group(server, group):
    await GroupClient(server).store_events(create_votes(1))
    own_votes = create_votes(1)
    await group.store_events(own_votes)

    assert await group.get_all_events() == own_votes


async def test_a_copy_in_another_group_does_not_suppress_an_event(server, group):
    votes = create_votes(1)
    await GroupClient(server).store_events(votes)

    await group.store_events(votes)

    assert await group.get_all_events() == votes


@pytest.mark.parametrize(("event_count", "has_more"), [(500, False), (501, True)])
async def test_limits_a_page_to_500_events(group, event_count, has_more):
    await group.store_events(create_votes(event_count - 1))
    await group.store_events(create_votes(1))

    page = await group.get_page()

    assert (len(page["events"]), page["hasMore"]) == (500, has_more)


async def test_limits_a_page_to_512_kib(group):
    await group.store_events(create_votes(10, ciphertext_bytes=65_536))

    page = await group.get_page()

    assert (len(page["events"]), page["hasMore"]) == (7, True)


async def test_pages_together_hold_each_event_once_in_order(group):
    batches = [create_votes(500), create_votes(10, ciphertext_bytes=65_536), create_votes(500)]
    for batch in batches:
        await group.store_events(batch)

    events = await group.get_all_events()

    assert events == [vote for batch in batches for vote in batch]


async def test_keeps_the_epoch_across_uploads(group):
    first_ack = await group.store_events(create_votes(1))

    await group.store_events(create_votes(1))

    assert (await group.get_page())["epoch"] == first_ack["epoch"]
