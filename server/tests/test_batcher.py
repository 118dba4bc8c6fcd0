import asyncio

import pytest

from hallvote_relay.store.batcher import Batcher


async def return_items(_key, items):
    await asyncio.sleep(0)
    return items


async def test_concurrent_requests_share_one_call():
    batcher = Batcher(return_items)

    results = await asyncio.gather(
        batcher.submit_request("a", [1]), batcher.submit_request("a", [2])
    )

    assert results == [[1, 2], [1, 2]]


async def test_different_keys_share_no_call():
    batcher = Batcher(return_items)

    results = await asyncio.gather(
        batcher.submit_request("a", [1]), batcher.submit_request("b", [2])
    )

    assert results == [[1], [2]]


@pytest.mark.parametrize(
    ("item_count", "expected_call_sizes"), [(1_999, [2_000, 2_000]), (2_000, [1, 2_000])]
)
async def test_limits_a_call_to_2000_items(item_count, expected_call_sizes):
    batcher = Batcher(return_items)

    results = await asyncio.gather(
        batcher.submit_request("a", [0]), batcher.submit_request("a", range(item_count))
    )

    assert [len(items) for items in results] == expected_call_sizes


async def test_a_request_does_not_join_a_call_that_has_started():
    has_started, can_finish = asyncio.Event(), asyncio.Event()

    async def block_until_released(_key, items):
        has_started.set()
        await can_finish.wait()
        return items

    batcher = Batcher(block_until_released)
    first_request = asyncio.create_task(batcher.submit_request("a", [1]))
    await has_started.wait()

    second_request = asyncio.create_task(batcher.submit_request("a", [2]))
    can_finish.set()

    assert await asyncio.gather(first_request, second_request) == [[1], [2]]


async def test_an_error_reaches_every_request_of_the_call():
    error = OSError()

    async def raise_error(_key, _items):
        raise error

    batcher = Batcher(raise_error)

    results = await asyncio.gather(
        batcher.submit_request("a"), batcher.submit_request("a"), return_exceptions=True
    )

    assert results == [error, error]


async def test_a_cancelled_request_does_not_affect_the_others():
    batcher = Batcher(return_items)
    cancelled_request = asyncio.create_task(batcher.submit_request("a", [1]))
    other_request = asyncio.create_task(batcher.submit_request("a", [2]))
    await asyncio.sleep(0)

    cancelled_request.cancel()

    assert await other_request == [1, 2]
