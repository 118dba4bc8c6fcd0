import asyncio

import pytest

from tests.support.clients import GroupClient
from tests.support.envelopes import CONTROL_TYPES, create_envelope, create_votes


async def test_answers_a_subscription_even_without_events(group):
    async with group.open_subscription() as socket:
        message = await socket.receive_message()

    assert (message["type"], message["events"], message["hasMore"]) == ("event", [], False)


async def test_sends_every_page_of_stored_events(group):
    votes = create_votes(700)
    await group.store_events(votes[:350])
    await group.store_events(votes[350:])

    async with group.open_subscription() as socket:
        assert await socket.receive_events(700) == votes


async def test_sends_an_event_stored_between_a_get_and_the_subscription(group):
    await group.store_events(create_votes(1))
    cursor = (await group.get_page())["nextSince"]
    later_votes = create_votes(1)
    await group.store_events(later_votes)

    async with group.open_subscription(since=cursor) as socket:
        assert await socket.receive_events(1) == later_votes


async def test_sends_a_live_event_to_every_subscriber(group):
    poll = create_envelope("poll.upsert")
    async with group.subscribe_live() as admin, group.subscribe_live(CONTROL_TYPES) as participant:
        await group.store_events([poll])

        assert await admin.receive_events(1) == [poll]
        assert await participant.receive_events(1) == [poll]


async def test_sends_no_votes_to_a_subscriber_of_control_events(group):
    poll = create_envelope("poll.state")
    async with group.subscribe_live(CONTROL_TYPES) as socket:
        await group.store_events([*create_votes(3), poll])

        assert await socket.receive_events(1) == [poll]


async def test_sends_no_events_of_another_group(server, group):
    own_votes = create_votes(1)
    async with group.subscribe_live() as socket:
        await GroupClient(server).store_events(create_votes(1))
        await group.store_events(own_votes)

        assert await socket.receive_events(1) == own_votes


async def test_keeps_sending_after_another_subscriber_leaves(group):
    votes = create_votes(1)
    async with group.subscribe_live() as socket, group.subscribe_live() as leaving_socket:
        await leaving_socket.connection.close()

        await group.store_events(votes)

        assert await socket.receive_events(1) == votes


async def test_resumes_from_the_cursor_of_a_live_message(group):
    async with group.subscribe_live() as socket:
        await group.store_events(create_votes(2))
        cursor = (await socket.receive_message())["nextSince"]
    missed_votes = create_votes(2)
    await group.store_events(missed_votes)

    async with group.open_subscription(since=cursor) as socket:
        assert await socket.receive_events(2) == missed_votes


async def test_sockets_that_subscribe_during_uploads_miss_nothing(group):
    votes = create_votes(40)

    async def receive_ids_until_last_vote():
        ids = set()
        async with group.open_subscription() as socket:
            while votes[-1]["id"] not in ids:
                ids.update(event["id"] for event in await socket.receive_events(1))
        return ids

    readers = []
    for vote in votes:
        readers.append(asyncio.create_task(receive_ids_until_last_vote()))
        await group.store_events([vote])

    assert await asyncio.gather(*readers) == [{vote["id"] for vote in votes}] * len(readers)


async def test_acknowledges_an_upload_once_it_is_stored(group):
    votes = create_votes(2)
    async with group.subscribe_live(CONTROL_TYPES) as socket:
        await socket.send_message("event", requestId=7, events=votes)
        ack = await socket.receive_message()

    page = await group.get_page()
    assert ack == {"type": "ack", "requestId": 7, "epoch": page["epoch"]}
    assert page["events"] == votes


async def test_reports_the_index_of_a_refused_event(group):
    events = [create_envelope("vote"), create_envelope("chat")]
    async with group.subscribe_live() as socket:
        await socket.send_message("event", requestId=7, events=events)
        message = await socket.receive_message()

    assert (message["requestId"], message["error"]["refusedEventIndexes"]) == (7, [1])


async def test_reports_a_full_quota_to_the_upload(start_server):
    group = GroupClient(await start_server(group_quota_bytes=1))
    async with group.subscribe_live() as socket:
        await socket.send_message("event", requestId=7, events=create_votes(1))
        message = await socket.receive_message()

    assert (message["requestId"], message["error"]["status"]) == (7, 429)


async def test_stays_open_after_a_refused_upload(group):
    async with group.subscribe_live() as socket:
        await socket.send_message("event", requestId=1, events=[create_envelope("chat")])
        await socket.receive_message()

        await socket.send_message("ping")

        assert await socket.receive_message() == {"type": "pong"}


@pytest.mark.parametrize("frame", ["", "{", "[]", '{"type": "unknown", "requestId": 1}', b"binary"])
async def test_closes_on_a_malformed_message(group, frame):
    async with group.subscribe_live() as socket:
        await socket.connection.send(frame)

        assert await socket.receive_close_code() == 4422


async def test_closes_on_a_second_subscription(group):
    async with group.subscribe_live() as socket:
        await socket.send_message("subscribe", token=group.token, since=0, types=["vote"])

        assert await socket.receive_close_code() == 4422


async def test_closes_on_a_subscription_to_all_receipts(group):
    async with group.open_subscription(types=["vote.receipt"]) as socket:
        assert await socket.receive_close_code() == 4422


async def test_closes_at_the_header_of_an_oversized_frame(group):
    masked_text_frame_header = b"\x81\xff" + (2**20 + 1).to_bytes(8)
    async with group.subscribe_live() as socket:
        socket.connection.transport.write(masked_text_frame_header)

        assert await socket.receive_close_code() == 1009
