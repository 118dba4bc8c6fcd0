"""Refusals, which HTTP and the socket report with the same body."""

from collections.abc import Sequence
from enum import StrEnum
from http import HTTPStatus

from pydantic import Field
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from hallvote_relay.schemas import WireModel

MAX_REPORTED_FIELD_ERRORS = 10
# A field error can quote the request, such as the name of an unknown field.
MAX_FIELD_ERROR_LENGTH = 300


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    GROUP_BLOCKED = "group_blocked"
    NOT_FOUND = "not_found"
    SUBSCRIBE_TIMEOUT = "subscribe_timeout"
    SLOW_CONSUMER = "slow_consumer"
    BODY_TOO_LARGE = "body_too_large"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXCEEDED = "quota_exceeded"
    UNAVAILABLE = "unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.GROUP_BLOCKED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.SUBSCRIBE_TIMEOUT: HTTPStatus.REQUEST_TIMEOUT,
    ErrorCode.SLOW_CONSUMER: HTTPStatus.REQUEST_TIMEOUT,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorBody(WireModel):
    status: int = Field(description="The HTTP status, also on the socket.")
    code: ErrorCode
    message: str
    refused_event_indexes: list[int] = Field(
        description="Indexes of the batch's invalid events. A refused batch stores nothing, "
        "so drop these and send the others again. Empty when no single event is the cause."
    )


class RelayError(HTTPException):
    """Extends `HTTPException` because FastAPI turns any other error in a body read into a 400."""

    def __init__(
        self, code: ErrorCode, message: str, refused_event_indexes: Sequence[int] = ()
    ) -> None:
        super().__init__(STATUS_BY_ERROR_CODE[code], message)
        self.body = ErrorBody(
            status=self.status_code,
            code=code,
            message=message,
            refused_event_indexes=list(refused_event_indexes),
        )


def create_validation_error(field_errors: Sequence[ErrorDetails]) -> RelayError:
    """Convert Pydantic errors whose `loc` starts with the request part or the message type."""
    refused_event_indexes = set()
    for field_error in field_errors:
        match field_error["loc"]:
            case (_, "events", int(event_index), *_):
                refused_event_indexes.add(event_index)
    message = "; ".join(map(_format_field_error, field_errors[:MAX_REPORTED_FIELD_ERRORS]))
    return RelayError(ErrorCode.INVALID_REQUEST, message, sorted(refused_event_indexes))


def _format_field_error(field_error: ErrorDetails) -> str:
    field_path = ".".join(map(str, field_error["loc"])) or "message"
    return f"{field_path}: {field_error['msg']}"[:MAX_FIELD_ERROR_LENGTH]
