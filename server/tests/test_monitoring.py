import json

from tests.support.clients import GroupClient
from tests.support.envelopes import create_votes


async def test_health_check_succeeds(server):
    response = await server.http.get("/health")

    assert response.json() == {"status": "ok"}


async def test_counts_stored_events_without_duplicates(server, group):
    initial_count = await server.read_metric("hallvote_events_stored_total")
    votes = create_votes(3)

    await group.store_events(votes)
    await group.store_events(votes)

    assert await server.read_metric("hallvote_events_stored_total") == initial_count + 3


async def test_counts_requests_by_operation_and_status(server, group):
    name = "hallvote_http_request_seconds_count"
    labels = {"operation": "get_events", "status": "200"}
    initial_count = await server.read_metric(name, **labels)

    await group.get_page()

    assert await server.read_metric(name, **labels) == initial_count + 1


async def test_metrics_name_no_group(server, group):
    await group.store_events(create_votes(1))
    await group.send_request("GET", "/unknown")

    response = await server.http.get("/metrics")

    assert group.id not in response.text


async def test_logs_nothing_about_clients(start_server):
    server = await start_server()
    group = GroupClient(server)

    await group.store_events(create_votes(1))
    await group.send_request("GET", "/events", headers={"Authorization": "Bearer wrong"})
    async with group.subscribe_live():
        pass

    log_entries = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    assert [entry["event"] for entry in log_entries] == ["server_starting", "listener_connected"]
