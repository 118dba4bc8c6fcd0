import pytest

from tests.support.envelopes import (
    create_base64,
    create_envelope,
    create_id,
    create_receipt,
    create_votes,
)


def create_ids(count):
    return [create_id() for _ in range(count)]


def list_invalid_fields(response):
    return [error.partition(":")[0] for error in response.json()["message"].split("; ")]


@pytest.mark.parametrize(
    ("envelope", "field"),
    [
        pytest.param(create_envelope(v=2), "v", id="unknown version"),
        pytest.param(create_envelope(id="42"), "id", id="malformed id"),
        pytest.param(create_envelope("chat"), "type", id="chat"),
        pytest.param(create_envelope("beacon"), "type", id="beacon"),
        pytest.param(create_envelope(nonce=create_base64(23)), "nonce", id="short nonce"),
        pytest.param(create_envelope(nonce=create_base64(25)), "nonce", id="long nonce"),
        pytest.param(create_envelope(ciphertext=""), "ciphertext", id="empty ciphertext"),
        pytest.param(create_envelope(ciphertext="AA!AA"), "ciphertext", id="invalid base64"),
        pytest.param(create_votes(1, 65_537)[0], "ciphertext", id="long ciphertext"),
        pytest.param(create_envelope(hops=1), "hops", id="hop count"),
        pytest.param(create_envelope(signature="AAAA"), "signature", id="clear signature"),
        pytest.param(create_envelope(voteIds=create_ids(1)), "voteIds", id="vote with vote ids"),
        pytest.param(create_envelope("vote.receipt"), "voteIds", id="receipt without vote ids"),
        pytest.param(create_receipt(), "voteIds", id="receipt with 0 vote ids"),
        pytest.param(create_receipt(*create_ids(257)), "voteIds", id="receipt with 257 vote ids"),
    ],
)
async def test_names_the_invalid_field_of_an_envelope(group, envelope, field):
    response = await group.post_events([envelope])

    assert response.status_code == 422
    assert f"{field}:" in response.json()["message"]


@pytest.mark.parametrize(
    "events",
    [
        pytest.param(create_votes(1, 65_536), id="65,536 bytes of ciphertext"),
        pytest.param([create_receipt(*create_ids(256))], id="256 vote ids"),
        pytest.param(create_votes(500), id="500 events"),
    ],
)
async def test_accepts_a_batch_at_a_limit(group, events):
    response = await group.post_events(events)

    assert response.status_code == 200


@pytest.mark.parametrize("event_count", [0, 501])
async def test_refuses_a_batch_of_an_invalid_length(group, event_count):
    response = await group.post_events(create_votes(event_count))

    assert response.status_code == 422
    assert response.json()["message"].startswith("body.events:")


async def test_reports_the_index_of_every_invalid_event(group):
    events = [create_envelope("vote"), create_envelope("chat")] * 50

    response = await group.post_events(events)

    assert response.json()["refusedEventIndexes"] == list(range(1, 100, 2))


async def test_stores_nothing_of_a_refused_batch(group):
    await group.post_events([create_envelope("vote"), create_envelope("chat")])

    assert await group.get_all_events() == []


async def test_bounds_the_size_of_an_error_message(group):
    envelope_with_long_field_name = create_envelope(**{"x" * 1_000: 0})

    response = await group.post_events([envelope_with_long_field_name] * 500)

    assert len(response.json()["message"]) < 4_000


async def test_reports_many_unknown_fields_as_one_error(group):
    unknown_fields = {f"field{index}": 0 for index in range(12)}

    response = await group.post_events([create_envelope(**unknown_fields)])

    assert list_invalid_fields(response) == ["body.events.0"]


async def test_stops_at_the_first_invalid_vote_id_of_a_receipt(group):
    response = await group.post_events([create_receipt("x", "y")])

    assert list_invalid_fields(response) == ["body.events.0.voteIds.0"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("since", -1), ("since", 2**63), ("since", "x"), ("types", "chat"), ("types", "vote.receipt")],
)
async def test_names_the_invalid_query_parameter(group, name, value):
    response = await group.send_request("GET", "/events", params={name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"query.{name}")


@pytest.mark.parametrize(("id_count", "expected_status"), [(1_024, 200), (1_025, 422)])
async def test_limits_a_receipt_query_to_1024_ids(group, id_count, expected_status):
    response = await group.query_receipts(create_ids(id_count))

    assert response.status_code == expected_status
