from tests.support.clients import GroupClient
from tests.support.envelopes import create_id, create_receipt


async def test_query_returns_only_the_receipts_that_name_a_requested_id(group):
    vote_id = create_id()
    receipt = create_receipt(create_id(), vote_id)
    await group.store_events([create_receipt(create_id()), receipt])

    response = await group.query_receipts([vote_id])

    assert response.json()["events"] == [receipt]


async def test_query_returns_a_receipt_once_when_it_names_several_requested_ids(group):
    first_id, second_id = create_id(), create_id()
    receipt = create_receipt(first_id, second_id, first_id)
    await group.store_events([receipt])

    response = await group.query_receipts([first_id, second_id])

    assert response.json()["events"] == [receipt]


async def test_query_continues_from_its_cursor(group):
    vote_id = create_id()
    await group.store_events([create_receipt(vote_id) for _ in range(500)])
    last_receipt = create_receipt(vote_id)
    await group.store_events([last_receipt])
    first_page = (await group.query_receipts([vote_id])).json()

    response = await group.query_receipts([vote_id], since=first_page["nextSince"])

    assert response.json()["events"] == [last_receipt]


async def test_query_ignores_the_receipts_of_another_group(server, group):
    vote_id = create_id()
    await GroupClient(server).store_events([create_receipt(vote_id)])
    await group.store_events([create_receipt(create_id())])

    response = await group.query_receipts([vote_id])

    assert response.json()["events"] == []


async def test_socket_receives_only_the_live_receipts_that_it_watches(group):
    vote_id = create_id()
    receipt = create_receipt(vote_id)
    async with group.subscribe_live() as socket:
        await socket.watch_receipts([vote_id])

        await group.store_events([create_receipt(create_id()), receipt])

        assert await socket.receive_events(1) == [receipt]


async def test_socket_receives_a_live_receipt_once_for_several_watched_ids(group):
    vote_ids = [create_id(), create_id()]
    receipts = [create_receipt(*vote_ids), create_receipt(*vote_ids)]
    async with group.subscribe_live() as socket:
        await socket.watch_receipts(vote_ids)

        await group.store_events(receipts)

        assert await socket.receive_events(2) == receipts


async def test_socket_receives_the_stored_receipts_of_hundreds_of_ids(group):
    vote_ids = [create_id() for _ in range(800)]
    receipts = [create_receipt(vote_id) for vote_id in vote_ids]
    await group.store_events(receipts[:400])
    await group.store_events(receipts[400:])

    async with group.subscribe_live() as socket:
        assert await socket.watch_receipts(vote_ids) == receipts


async def test_socket_receives_stored_receipts_only_for_newly_watched_ids(group):
    first_id, second_id = create_id(), create_id()
    second_receipt = create_receipt(second_id)
    await group.store_events([create_receipt(first_id), second_receipt])
    async with group.subscribe_live() as socket:
        await socket.watch_receipts([first_id])

        receipts = await socket.watch_receipts([first_id, second_id])

    assert receipts == [second_receipt]


async def test_socket_stops_receiving_receipts_for_a_removed_id(group):
    removed_id, kept_id = create_id(), create_id()
    kept_receipt = create_receipt(kept_id)
    async with group.subscribe_live() as socket:
        await socket.watch_receipts([removed_id, kept_id])
        await socket.watch_receipts([kept_id])

        await group.store_events([create_receipt(removed_id), kept_receipt])

        assert await socket.receive_events(1) == [kept_receipt]
