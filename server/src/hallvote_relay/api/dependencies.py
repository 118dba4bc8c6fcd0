"""FastAPI dependencies. They are async because FastAPI runs other functions in a thread."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from hallvote_relay.relay import Relay

relay_token_scheme = HTTPBearer(
    scheme_name="relayToken",
    description="The group's 32-byte relay token as 64 lower-case hex characters.",
    auto_error=False,
)


async def get_relay(connection: HTTPConnection) -> Relay:
    relay: Relay = connection.state.relay
    return relay


CurrentRelay = Annotated[Relay, Depends(get_relay)]
GroupId = Annotated[UUID, Path(alias="groupId")]


async def authorize_group(
    relay: CurrentRelay,
    group_id: GroupId,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(relay_token_scheme)],
) -> UUID:
    relay.authorize_request(group_id, credentials.credentials if credentials else "")
    return group_id


AuthorizedGroupId = Annotated[UUID, Depends(authorize_group)]
