"""The WebSocket endpoint: authentication, then a session, then the close handshake."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from hallvote_relay import metrics
from hallvote_relay.api.dependencies import get_relay
from hallvote_relay.api.message_socket import MessageSocket
from hallvote_relay.api.socket_session import SocketSession
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.limits import SUBSCRIBE_TIMEOUT_SECONDS
from hallvote_relay.live.subscriber import Subscriber
from hallvote_relay.messages import SubscribeMessage

SOCKET_PATH = "/ws/groups/{group_id:uuid}"


async def handle_socket(websocket: WebSocket) -> None:
    relay = await get_relay(websocket)
    group_id = websocket.path_params["group_id"]
    socket = MessageSocket(websocket)
    with metrics.OPEN_SOCKETS.track_inprogress(), suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            subscription = await _receive_subscription(socket)
            relay.authorize_request(group_id, subscription.token)
            subscriber = Subscriber(subscription.types)
            with relay.channels.open_subscription(group_id, subscriber) as channel:
                session = SocketSession(relay, group_id, socket, channel, subscriber)
                await session.serve_socket(subscription.since)
        except RelayError as error:
            await socket.close(error)


async def _receive_subscription(socket: MessageSocket) -> SubscribeMessage:
    try:
        async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
            message = await socket.receive_message()
    except TimeoutError:
        raise RelayError(
            ErrorCode.SUBSCRIBE_TIMEOUT,
            f"message: expected subscribe within {SUBSCRIBE_TIMEOUT_SECONDS} s",
        ) from None
    if not isinstance(message, SubscribeMessage):
        raise RelayError(ErrorCode.UNAUTHORIZED, f"type: expected subscribe, got {message.type}")
    return message
