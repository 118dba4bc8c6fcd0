from functools import partial

import pytest

from tests.support.clients import hash_icon
from tests.support.databases import execute_sql
from tests.support.envelopes import create_id, create_receipt, create_votes
from tests.support.operators import create_test_operator, get_access_token, send_operator_request


@pytest.fixture
async def send_request(server, database):
    access_token = await get_access_token(server, await create_test_operator(database))
    return partial(send_operator_request, server, access_token)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/groups"),
        ("PUT", "/groups/{}/block"),
        ("DELETE", "/groups/{}/block"),
        ("DELETE", "/groups/{}"),
    ],
)
async def test_a_relay_token_is_not_an_access_token(server, group, method, path):
    response = await send_operator_request(server, group.token, method, path.format(group.id))

    assert response.status_code == 401


async def test_lists_the_usage_of_a_group(send_request, group):
    await group.store_events(create_votes(3, ciphertext_bytes=1_000))

    response = await send_request("GET", "/groups?limit=1000")

    [usage] = [usage for usage in response.json()["groups"] if usage["id"] == group.id]
    assert (usage["eventCount"], usage["storedBytes"]) == (3, 3 * 1_256)


async def test_blocking_refuses_every_call_of_the_group(send_request, group):
    await send_request("PUT", f"/groups/{group.id}/block")

    responses = [
        await group.post_events(create_votes(1)),
        await group.send_request("GET", "/events"),
        await group.query_receipts([create_id()]),
        await group.put_icon(b"icon"),
        await group.get_icon(hash_icon(b"icon")),
    ]

    assert {response.status_code for response in responses} == {403}


async def test_blocking_closes_an_open_socket(send_request, group):
    async with group.subscribe_live() as socket:
        await send_request("PUT", f"/groups/{group.id}/block")

        assert await socket.receive_close_code() == 4403


async def test_blocking_refuses_a_new_socket(send_request, group):
    await send_request("PUT", f"/groups/{group.id}/block")

    async with group.open_subscription() as socket:
        assert await socket.receive_close_code() == 4403


async def test_unblocking_restores_access_to_the_stored_events(send_request, group):
    votes = create_votes(1)
    await group.store_events(votes)
    await send_request("PUT", f"/groups/{group.id}/block")

    await send_request("DELETE", f"/groups/{group.id}/block")

    assert await group.get_all_events() == votes


async def test_deleting_leaves_no_rows_of_the_group(send_request, group, database_url):
    await group.store_events([*create_votes(1), create_receipt(create_id())])
    await group.put_icon(b"icon")

    await send_request("DELETE", f"/groups/{group.id}")

    for table in ("events", "receipt_votes", "icons"):
        query = f"SELECT FROM {table} WHERE group_id = $1"
        assert await execute_sql(database_url, query, group.id) == []


async def test_deleting_sends_the_new_epoch_to_an_open_socket(send_request, group):
    ack = await group.store_events(create_votes(1))
    async with group.subscribe_live() as socket:
        await send_request("DELETE", f"/groups/{group.id}")

        assert (await socket.receive_message())["epoch"] not in {ack["epoch"], None}


async def test_deleting_keeps_a_block(send_request, group):
    await send_request("PUT", f"/groups/{group.id}/block")

    await send_request("DELETE", f"/groups/{group.id}")

    assert (await group.post_events(create_votes(1))).status_code == 403


async def test_deleting_an_unknown_group_is_not_found(send_request):
    response = await send_request("DELETE", f"/groups/{create_id()}")

    assert response.status_code == 404
