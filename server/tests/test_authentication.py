import os
from uuid import UUID

import pytest

from hallvote_relay.tokens import derive_group_id
from tests.support.clients import GroupClient, hash_icon
from tests.support.envelopes import create_id, create_receipt, create_votes


@pytest.fixture
def unauthorized_client(server, group):
    """A client that knows the group's id and has the valid token of another group."""
    client = GroupClient(server)
    client.id = group.id
    return client


def test_derives_the_group_id_from_the_hash_of_the_token():
    # SHA-256 of 32 zero bytes starts with 66687aad f862 bd77 6c8f c18b8e9f8e20.
    assert derive_group_id(bytes(32)) == UUID("66687aad-f862-8d77-ac8f-c18b8e9f8e20")


async def test_a_wrong_token_reads_no_events(group, unauthorized_client):
    await group.store_events(create_votes(1))

    response = await unauthorized_client.send_request("GET", "/events")

    assert response.status_code == 401


async def test_a_wrong_token_writes_no_events(group, unauthorized_client):
    response = await unauthorized_client.post_events(create_votes(1))

    assert response.status_code == 401
    assert await group.get_all_events() == []


async def test_a_wrong_token_reads_no_receipts(group, unauthorized_client):
    vote_id = create_id()
    await group.store_events([create_receipt(vote_id)])

    response = await unauthorized_client.query_receipts([vote_id])

    assert response.status_code == 401


async def test_a_wrong_token_reads_no_icon(group, unauthorized_client):
    icon = os.urandom(100)
    await group.put_icon(icon)

    response = await unauthorized_client.get_icon(hash_icon(icon))

    assert response.status_code == 401


async def test_a_wrong_token_writes_no_icon(group, unauthorized_client):
    icon = os.urandom(100)

    response = await unauthorized_client.put_icon(icon)

    assert response.status_code == 401
    assert (await group.get_icon(hash_icon(icon))).status_code == 404


async def test_a_wrong_token_receives_only_an_error_on_the_socket(group, unauthorized_client):
    await group.store_events(create_votes(1))

    async with unauthorized_client.open_subscription() as socket:
        assert (await socket.receive_message())["error"]["code"] == "unauthorized"
        assert await socket.receive_close_code() == 4401


async def test_a_socket_cannot_upload_before_it_subscribes(group):
    async with group.open_socket() as socket:
        await socket.send_message("event", requestId=1, events=create_votes(1))

        assert await socket.receive_close_code() == 4401
    assert await group.get_all_events() == []


async def test_closes_a_socket_whose_first_message_is_an_invalid_upload(group):
    async with group.open_socket() as socket:
        await socket.send_message("event", requestId=1, events=[])

        assert await socket.receive_close_code() == 4422


async def test_closes_a_socket_that_never_subscribes(group):
    async with group.open_socket() as socket:
        assert await socket.receive_close_code() == 4408


@pytest.mark.parametrize("header", ["", "Bearer", "Basic {}", "Bearer {}00", "Bearer 0x{}"])
async def test_refuses_a_malformed_authorization_header(group, header):
    headers = {"Authorization": header.format(group.token)}

    response = await group.send_request("GET", "/events", headers=headers)

    assert response.status_code == 401
