import pytest

from tests.support.clients import GroupClient
from tests.support.database_proxy import DatabaseProxy
from tests.support.envelopes import create_votes
from tests.support.polling import wait_until


@pytest.fixture
async def proxy(database_url):
    async with DatabaseProxy(database_url) as proxy:
        yield proxy


@pytest.fixture
async def client(group, proxy, start_server):
    """A client of `group` on a server process that reaches the database through the proxy."""
    return GroupClient(await start_server(database_url=proxy.database_url), group.token)


async def test_an_open_socket_receives_events_again_after_a_restart(client, proxy):
    votes = create_votes(1)

    async def try_upload():
        return (await client.post_events(votes)).is_success

    await client.store_events(create_votes(1))
    async with client.subscribe_live() as socket:
        proxy.go_offline()
        proxy.go_online()
        await wait_until(try_upload)

        assert await socket.receive_events(1) == votes


async def test_an_open_socket_receives_what_was_committed_during_the_outage(group, client, proxy):
    votes = create_votes(3)
    async with client.subscribe_live() as socket:
        proxy.go_offline()
        await group.store_events(votes)
        proxy.go_online()

        assert await socket.receive_events(3) == votes


async def test_answers_an_upload_with_503_during_an_outage(client, proxy):
    proxy.go_offline()

    response = await client.post_events(create_votes(1))

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_closes_a_new_subscription_during_an_outage(client, proxy):
    proxy.go_offline()

    async with client.open_subscription() as socket:
        assert await socket.receive_close_code() == 4503


async def test_fails_the_health_check_during_an_outage(client, proxy):
    proxy.go_offline()

    response = await client.server.http.get("/health")

    assert response.status_code == 503
