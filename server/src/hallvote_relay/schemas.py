"""The JSON bodies of the relay's HTTP API."""

import base64
from enum import StrEnum
from typing import Annotated, Literal, Self, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    TypeAdapter,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

from hallvote_relay import limits


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
    )

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        # Pydantic builds an error for each unknown field, and 1 MiB of them would stall the
        # event loop for a second.
        if isinstance(value, dict) and len(value) > limits.MAX_FIELDS_PER_OBJECT:
            raise ValueError(
                f"expected at most {limits.MAX_FIELDS_PER_OBJECT} fields, got {len(value)}"
            )
        return value


class EventType(StrEnum):
    GROUP_UPDATE = "group.update"
    ADMIN_ADD = "admin.add"
    CREDENTIAL_UPDATE = "credential.update"
    POLL_UPSERT = "poll.upsert"
    POLL_STATE = "poll.state"
    POLL_RESULT = "poll.result"
    VOTE = "vote"
    VOTE_RECEIPT = "vote.receipt"


def decode_base64(value: object) -> object:
    return base64.b64decode(value, validate=True) if isinstance(value, str) else value


def encode_base64(value: bytes) -> str:
    return base64.b64encode(value).decode()


def reject_receipt_type(types: list[EventType]) -> list[EventType]:
    if EventType.VOTE_RECEIPT in types:
        raise ValueError("vote.receipt is requested by vote id, not by type")
    return types


BytesT = TypeVar("BytesT", bound=bytes)

# Pydantic's Base64Bytes skips invalid characters instead of rejecting them.
Base64 = Annotated[
    BytesT,
    BeforeValidator(decode_base64),
    PlainSerializer(encode_base64),
    WithJsonSchema({"type": "string", "contentEncoding": "base64"}),
]
Nonce = Annotated[bytes, Field(min_length=limits.NONCE_BYTES, max_length=limits.NONCE_BYTES)]
Ciphertext = Annotated[bytes, Field(min_length=1, max_length=limits.MAX_CIPHERTEXT_BYTES)]
SafeInteger = Annotated[int, Field(ge=0, le=limits.MAX_JSON_INTEGER)]
TypeFilter = Annotated[
    list[EventType],
    Field(min_length=1, max_length=len(EventType), description="Any types but vote.receipt."),
    AfterValidator(reject_receipt_type),
]
RequestedVoteIds = Annotated[
    list[UUID], Field(max_length=limits.MAX_VOTE_IDS_PER_QUERY, fail_fast=True)
]
ReceiptVoteIds = Annotated[
    list[UUID], Field(min_length=1, max_length=limits.MAX_VOTE_IDS_PER_RECEIPT, fail_fast=True)
]
# The schema leaves out null, because the field is either a list or absent.
OptionalReceiptVoteIds = Annotated[
    ReceiptVoteIds | None, WithJsonSchema(TypeAdapter(ReceiptVoteIds).json_schema())
]


class Envelope(WireModel):
    """An encrypted event. Its signature and author are inside `ciphertext`."""

    v: Literal[1]
    id: UUID
    type: EventType
    nonce: Base64[Nonce] = Field(description=f"{limits.NONCE_BYTES} bytes.")
    ciphertext: Base64[Ciphertext] = Field(description=f"1 to {limits.MAX_CIPHERTEXT_BYTES} bytes.")
    vote_ids: OptionalReceiptVoteIds = Field(
        default=None,
        exclude_if=lambda vote_ids: vote_ids is None,
        description="Present on vote.receipt and on no other type.",
    )

    @model_validator(mode="after")
    def check_vote_ids(self) -> Self:
        if (self.type is EventType.VOTE_RECEIPT) != (self.vote_ids is not None):
            raise ValueError("voteIds: must be present on vote.receipt and on no other type")
        return self


class EventBatch(WireModel):
    events: list[Envelope] = Field(min_length=1, max_length=limits.MAX_EVENTS_PER_BATCH)


class BatchAck(WireModel):
    """Every event of the batch is committed, by this request or an earlier one."""

    epoch: UUID = Field(description="The epoch in which the events are stored.")


class EventQuery(WireModel):
    since: SafeInteger = 0
    types: TypeFilter = [type_ for type_ in EventType if type_ is not EventType.VOTE_RECEIPT]


class ReceiptQuery(WireModel):
    since: SafeInteger
    vote_ids: RequestedVoteIds


class EventPage(WireModel):
    events: list[Envelope] = Field(description="In the order in which they were committed.")
    next_since: int = Field(description="The `since` of the next request with the same filter.")
    has_more: bool
    epoch: UUID | None = Field(
        description="Null until the group's first upload. When it changes from one UUID to any "
        "other value, the relay has lost the group's data: reset every cursor to 0, and upload "
        "the control events and the icon again."
    )
