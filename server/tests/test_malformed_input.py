"""Property tests: no input makes the server fail."""

import json
from contextlib import suppress
from urllib.parse import quote

import httpx
import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from websockets import ConnectionClosed
from websockets.sync.client import connect

from hallvote_relay.errors import ErrorBody
from hallvote_relay.messages import ErrorMessage, ServerMessage
from tests.support.clients import GroupClient
from tests.support.envelopes import create_id, create_receipt
from tests.support.polling import TIMEOUT_SECONDS

property_settings = settings(
    max_examples=150, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)

texts = st.text(st.characters(), max_size=40) | st.sampled_from(["\0", "\ud800", "AAAA", "vote"])
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts | st.uuids().map(str),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=5,
)


def mutate_field(valid_object):
    """Return a strategy that replaces or adds one field of `valid_object`."""
    names = st.sampled_from(list(valid_object)) | texts
    return st.builds(lambda name, value: {**valid_object, name: value}, names, json_values)


RECEIPT = create_receipt(create_id())
batches = st.fixed_dictionaries({"events": st.lists(mutate_field(RECEIPT), min_size=1, max_size=3)})
socket_messages = st.one_of(
    json_values,
    batches.map(lambda batch: {"type": "event", "requestId": 1, **batch}),
    mutate_field({"type": "event", "requestId": 1, "events": [RECEIPT]}),
    mutate_field({"type": "watchReceipts", "voteIds": [create_id()]}),
)


@pytest.fixture(scope="module")
async def group(server):
    group = GroupClient(server)
    await group.store_events([RECEIPT])
    return group


@pytest.fixture(scope="module")
def http(group):
    with httpx.Client(
        base_url=group.server.http.base_url,
        headers={"Authorization": f"Bearer {group.token}", "Content-Type": "application/json"},
        timeout=TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        yield client


def open_socket(group):
    return connect(f"ws://127.0.0.1:{group.server.port}/ws/groups/{group.id}", proxy=None)


def create_subscription(group):
    return {"type": "subscribe", "token": group.token, "since": 0, "types": ["admin.add"]}


def assert_success_or_refusal(response):
    assert response.is_success or ErrorBody.model_validate_json(response.content).status < 500


def assert_reply_or_refusal(frame):
    message = ServerMessage.model_validate_json(frame).root
    assert not isinstance(message, ErrorMessage) or message.error.status < 500


@property_settings
@given(body=batches | json_values)
@example(body={"events": [{**RECEIPT, "\ud800": 0}]})
def test_event_batch(http, group, body):
    response = http.post(f"/groups/{group.id}/events", content=json.dumps(body))

    assert_success_or_refusal(response)


@property_settings
@given(body=st.binary())
@example(body=b"[" * 100_000)
@example(body=b"9" * 100_000)
def test_body_that_is_not_json(http, group, body):
    response = http.post(f"/groups/{group.id}/events", content=body)

    assert response.is_client_error


@property_settings
@given(body=mutate_field({"voteIds": RECEIPT["voteIds"], "since": 0}))
def test_receipt_query(http, group, body):
    response = http.post(f"/groups/{group.id}/receipts/query", content=json.dumps(body))

    assert_success_or_refusal(response)


@property_settings
@given(
    path=st.sampled_from(["events?since", "events?types", "icon?hash"]),
    value=st.binary(max_size=80) | st.integers().map(str),
)
def test_query_parameter(http, group, path, value):
    response = http.get(f"/groups/{group.id}/{path}={quote(value)}")

    assert_success_or_refusal(response)


@property_settings
@given(group_id=st.binary(min_size=1, max_size=40))
def test_group_id(http, group_id):
    response = http.get(f"/groups/{quote(group_id, safe='')}/events")

    assert response.is_client_error


@property_settings
@given(
    path=st.sampled_from(["/groups/{}/events", "/operator/groups"]),
    token=st.text(st.characters(min_codepoint=0x21, codec="utf-8", exclude_characters="\x7f")),
)
def test_bearer_token(http, group, path, token):
    headers = {"Authorization": f"Bearer x{token}".encode()}

    response = http.get(path.format(group.id), headers=headers)

    assert response.status_code == 401


@property_settings
@given(data=st.data())
def test_subscription(group, data):
    subscription = data.draw(mutate_field(create_subscription(group)))

    with open_socket(group) as socket:
        socket.send(json.dumps(subscription))

        assert_reply_or_refusal(socket.recv(TIMEOUT_SECONDS))


@property_settings
@given(message=socket_messages)
def test_socket_message(group, message):
    with open_socket(group) as socket:
        socket.send(json.dumps(create_subscription(group)))
        socket.recv(TIMEOUT_SECONDS)

        socket.send(json.dumps(message))
        # A valid watchReceipts can have no reply, so a ping follows unless the socket has closed.
        with suppress(ConnectionClosed):
            socket.send(json.dumps({"type": "ping"}))

        assert_reply_or_refusal(socket.recv(TIMEOUT_SECONDS))
