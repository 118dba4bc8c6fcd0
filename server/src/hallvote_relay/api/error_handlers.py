"""Gives every HTTP error the same JSON body."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from hallvote_relay import metrics
from hallvote_relay.errors import ErrorBody, ErrorCode, RelayError, create_validation_error


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RelayError)
    async def handle_relay_error(_request: Request, error: RelayError) -> Response:
        return _create_response(error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return _create_response(create_validation_error(error.errors()).body)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        body = ErrorBody(
            status=error.status_code,
            code=ErrorCode.NOT_FOUND if is_not_found else ErrorCode.INVALID_REQUEST,
            message=error.detail,
            refused_event_indexes=[],
        )
        response = _create_response(body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        return _create_response(RelayError(ErrorCode.INVALID_REQUEST, "body: incomplete").body)


def _create_response(body: ErrorBody) -> Response:
    metrics.REFUSALS.labels(body.code).inc()
    headers = {"WWW-Authenticate": "Bearer"} if body.code is ErrorCode.UNAUTHORIZED else None
    return JSONResponse(body.model_dump(), body.status, headers)
