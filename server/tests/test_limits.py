import asyncio
import json
import os

import pytest

from tests.support.clients import GroupClient
from tests.support.envelopes import create_votes

QUOTA_BYTES = 10_000
# With the 256 bytes that a row counts for, ten of these votes fill the quota exactly.
CIPHERTEXT_BYTES = 744


@pytest.fixture
async def full_group(start_server):
    group = GroupClient(await start_server(group_quota_bytes=QUOTA_BYTES))
    await group.store_events(create_votes(10, CIPHERTEXT_BYTES))
    return group


async def read_status_of_unfinished_request(group, header, body_start=b""):
    reader, writer = await asyncio.open_connection("127.0.0.1", group.server.port)
    request_head = f"POST /groups/{group.id}/events HTTP/1.1\r\nHost: relay\r\n{header}\r\n\r\n"
    writer.write(request_head.encode() + body_start)
    status_line = await reader.readline()
    writer.close()
    return int(status_line.split()[1])


@pytest.mark.parametrize(("body_bytes", "expected_status"), [(2**20, 200), (2**20 + 1, 413)])
async def test_limits_a_body_to_1_mib(group, body_bytes, expected_status):
    body = json.dumps({"events": create_votes(1)}).ljust(body_bytes)

    response = await group.send_request(
        "POST", "/events", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


async def test_refuses_an_oversized_content_length_before_the_body_arrives(group):
    status = await read_status_of_unfinished_request(group, f"Content-Length: {2**30}")

    assert status == 413


async def test_refuses_an_oversized_chunked_body_before_it_ends(group):
    chunk = b"10000\r\n" + b" " * 0x10000 + b"\r\n"

    status = await read_status_of_unfinished_request(
        group, "Transfer-Encoding: chunked", chunk * 17
    )

    assert status == 413


async def test_refuses_an_event_past_the_quota(full_group):
    response = await full_group.post_events(create_votes(1))

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")
    assert len(await full_group.get_all_events()) == 10


async def test_refuses_an_icon_past_the_quota(full_group):
    response = await full_group.put_icon(os.urandom(1))

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")


async def test_acknowledges_a_retry_when_the_quota_is_full(full_group):
    stored_events = await full_group.get_all_events()

    response = await full_group.post_events(stored_events)

    assert response.status_code == 200
