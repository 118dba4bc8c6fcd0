"""The operator API."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import EmailStr, Field

from hallvote_relay.api.dependencies import CurrentRelay, GroupId
from hallvote_relay.operators.accounts import MAX_PASSWORD_LENGTH
from hallvote_relay.operators.authentication import ACCESS_TOKEN_LIFETIME_SECONDS, Authenticator
from hallvote_relay.operators.groups import GroupUsage, read_usage, set_blocked
from hallvote_relay.schemas import WireModel
from hallvote_relay.store.groups import delete_group_data

DEFAULT_GROUPS_PER_PAGE = 100
MAX_GROUPS_PER_PAGE = 1_000
MAX_GROUP_OFFSET = 2**31 - 1

logger = structlog.stdlib.get_logger(__name__)
router = APIRouter(prefix="/operator", tags=["operator"])
access_token_scheme = HTTPBearer(scheme_name="operatorToken", bearerFormat="JWT", auto_error=False)


class LoginRequest(WireModel):
    email: EmailStr
    password: str = Field(max_length=MAX_PASSWORD_LENGTH, repr=False)


class LoginResponse(WireModel):
    access_token: str
    expires_in_seconds: int


class UsagePage(WireModel):
    groups: list[GroupUsage]
    quota_bytes: int


async def get_authenticator(request: Request) -> Authenticator:
    authenticator: Authenticator = request.state.authenticator
    return authenticator


CurrentAuthenticator = Annotated[Authenticator, Depends(get_authenticator)]


async def authenticate_operator(
    authenticator: CurrentAuthenticator,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
) -> UUID:
    return await authenticator.verify_access_token(credentials.credentials if credentials else "")


OperatorId = Annotated[UUID, Depends(authenticate_operator)]


@router.post("/login")
async def log_in(authenticator: CurrentAuthenticator, login: LoginRequest) -> LoginResponse:
    """Exchange an operator's email address and password for an access token."""
    return LoginResponse(
        access_token=await authenticator.issue_access_token(login.email, login.password),
        expires_in_seconds=ACCESS_TOKEN_LIFETIME_SECONDS,
    )


@router.get("/groups", dependencies=[Depends(authenticate_operator)])
async def list_groups(
    relay: CurrentRelay,
    limit: Annotated[int, Query(ge=1, le=MAX_GROUPS_PER_PAGE)] = DEFAULT_GROUPS_PER_PAGE,
    offset: Annotated[int, Query(ge=0, le=MAX_GROUP_OFFSET)] = 0,
) -> UsagePage:
    """List groups by stored bytes, largest first."""
    return UsagePage(
        groups=await read_usage(relay.database, limit, offset),
        quota_bytes=relay.settings.group_quota_bytes,
    )


@router.put("/groups/{groupId}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_group(relay: CurrentRelay, operator_id: OperatorId, group_id: GroupId) -> None:
    """Refuse the group's requests and close its sockets. Its data is kept."""
    await set_blocked(relay.database, group_id, is_blocked=True)
    logger.info("group_blocked", group_id=str(group_id), operator_id=str(operator_id))


@router.delete("/groups/{groupId}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_group(relay: CurrentRelay, operator_id: OperatorId, group_id: GroupId) -> None:
    """Serve a blocked group again."""
    await set_blocked(relay.database, group_id, is_blocked=False)
    logger.info("group_unblocked", group_id=str(group_id), operator_id=str(operator_id))


@router.delete("/groups/{groupId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_group(relay: CurrentRelay, operator_id: OperatorId, group_id: GroupId) -> None:
    """Delete the group's events and icons. Unless it is blocked, its phones upload again."""
    async with relay.database.begin() as connection:
        await delete_group_data(connection, group_id)
    logger.info("group_deleted", group_id=str(group_id), operator_id=str(operator_id))
