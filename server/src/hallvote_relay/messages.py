"""The JSON text messages of the socket at `/ws/groups/{groupId}`."""

from typing import Annotated, Literal

from pydantic import Field, RootModel

from hallvote_relay.errors import ErrorBody
from hallvote_relay.schemas import (
    BatchAck,
    Envelope,
    EventBatch,
    EventPage,
    RequestedVoteIds,
    SafeInteger,
    TypeFilter,
    WireModel,
)


class SubscribeMessage(WireModel):
    """The client's first message. The server sends the events after `since`, then live ones."""

    type: Literal["subscribe"]
    token: str = Field(description="The relay token as 64 lower-case hex characters.", repr=False)
    since: SafeInteger
    types: TypeFilter


class PublishMessage(EventBatch):
    """Uploads a batch. The answer is an `ack` or an `error` with the same `requestId`."""

    type: Literal["event"]
    request_id: SafeInteger


class WatchReceiptsMessage(WireModel):
    """Replaces the set of watched vote ids. Stored receipts are sent for the ids that are new."""

    type: Literal["watchReceipts"]
    vote_ids: RequestedVoteIds


class PingMessage(WireModel):
    """Detects a dead connection, since the WebSocket API does not expose ping frames."""

    type: Literal["ping"]


class EventMessage(EventPage):
    """Events of the subscribed types. A subscription always gets a first one, even if empty."""

    type: Literal["event"]

    @classmethod
    def from_page(cls, page: EventPage) -> "EventMessage":
        return cls(type="event", **dict(page))


class ReceiptMessage(WireModel):
    """Receipts that name a watched vote id. They have no cursor and can repeat."""

    type: Literal["receipt"]
    events: list[Envelope]


class AckMessage(BatchAck):
    type: Literal["ack"]
    request_id: int


class ErrorMessage(WireModel):
    type: Literal["error"]
    request_id: int | None = Field(
        description="The refused upload. If null, the server next closes the socket "
        "with code 4000 + `error.status`."
    )
    error: ErrorBody


class PongMessage(WireModel):
    type: Literal["pong"]


AnyClientMessage = SubscribeMessage | PublishMessage | WatchReceiptsMessage | PingMessage
AnyServerMessage = EventMessage | ReceiptMessage | AckMessage | ErrorMessage | PongMessage


class ClientMessage(RootModel[Annotated[AnyClientMessage, Field(discriminator="type")]]):
    """Any message from a client."""


class ServerMessage(RootModel[Annotated[AnyServerMessage, Field(discriminator="type")]]):
    """Any message from the server."""
