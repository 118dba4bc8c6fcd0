import os

import pytest

from tests.support.clients import GroupClient, hash_icon


async def test_returns_a_stored_icon_unchanged(group):
    icon = os.urandom(1_000)
    await group.put_icon(icon)

    response = await group.get_icon(hash_icon(icon))

    assert response.content == icon
    assert response.headers["Content-Type"] == "application/octet-stream"


@pytest.mark.parametrize(
    ("icon_bytes", "expected_status"), [(0, 422), (512 * 1024, 204), (512 * 1024 + 1, 413)]
)
async def test_accepts_1_byte_to_512_kib(group, icon_bytes, expected_status):
    response = await group.put_icon(os.urandom(icon_bytes))

    assert response.status_code == expected_status


async def test_refuses_to_replace_an_icon_with_other_bytes(group):
    await group.put_icon(b"original")

    response = await group.send_request(
        "PUT", "/icon", params={"hash": hash_icon(b"original")}, content=b"replacement"
    )

    assert response.status_code == 422
    assert (await group.get_icon(hash_icon(b"original"))).content == b"original"


async def test_keeps_an_icon_when_another_is_uploaded(group):
    await group.put_icon(b"first")

    await group.put_icon(b"second")

    assert (await group.get_icon(hash_icon(b"first"))).content == b"first"


async def test_does_not_return_the_icon_of_another_group(server, group):
    await GroupClient(server).put_icon(b"icon")

    response = await group.get_icon(hash_icon(b"icon"))

    assert response.status_code == 404


async def test_counts_a_repeated_upload_once_toward_the_quota(start_server):
    group = GroupClient(await start_server(group_quota_bytes=1_500))
    icon = os.urandom(1_000)
    await group.put_icon(icon)

    response = await group.put_icon(icon)

    assert response.status_code == 204
