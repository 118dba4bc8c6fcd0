"""The HTTP endpoints that phones call."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from hallvote_relay.api.dependencies import AuthorizedGroupId, CurrentRelay
from hallvote_relay.schemas import BatchAck, EventBatch, EventPage, EventQuery, ReceiptQuery
from hallvote_relay.store.icons import read_icon, write_icon
from hallvote_relay.store.reader import read_receipts

ICON_MEDIA_TYPE = "application/octet-stream"
ICON_CONTENT = {ICON_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
# The HTTP cache of a phone would keep a response on disk after its user has left the group.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

IconHash = Annotated[
    str, Query(alias="hash", pattern="^[0-9a-f]{64}$", description="Hex SHA-256 of the body.")
]

router = APIRouter(prefix="/groups/{groupId}", tags=["relay"])


@router.post("/events")
async def post_events(
    relay: CurrentRelay, group_id: AuthorizedGroupId, batch: EventBatch
) -> BatchAck:
    """Store a whole batch or none of it. An envelope that is already stored is skipped."""
    return BatchAck(epoch=await relay.publish_events(group_id, batch.events))


@router.get("/events")
async def get_events(
    relay: CurrentRelay,
    group_id: AuthorizedGroupId,
    query: Annotated[EventQuery, Query()],
    response: Response,
) -> EventPage:
    """Return one page of the events after `since`."""
    response.headers.update(NO_STORE_HEADERS)
    return await relay.events.read_events(group_id, query.types, query.since)


@router.post("/receipts/query")
async def query_receipts(
    relay: CurrentRelay, group_id: AuthorizedGroupId, query: ReceiptQuery
) -> EventPage:
    """Return one page of the receipts after `since` that name any of `voteIds`."""
    return await read_receipts(relay.database, group_id, query.vote_ids, query.since)


@router.put(
    "/icon",
    status_code=HTTPStatus.NO_CONTENT,
    openapi_extra={"requestBody": {"required": True, "content": ICON_CONTENT}},
)
async def put_icon(
    relay: CurrentRelay, group_id: AuthorizedGroupId, icon_hash: IconHash, request: Request
) -> None:
    """Store an encrypted icon under its hash."""
    ciphertext = await request.body()
    quota_bytes = relay.settings.group_quota_bytes
    await write_icon(relay.database, group_id, bytes.fromhex(icon_hash), ciphertext, quota_bytes)


@router.get("/icon", response_class=Response, responses={200: {"content": ICON_CONTENT}})
async def get_icon(
    relay: CurrentRelay, group_id: AuthorizedGroupId, icon_hash: IconHash
) -> Response:
    """Return the encrypted icon that has this hash."""
    ciphertext = await read_icon(relay.database, group_id, bytes.fromhex(icon_hash))
    return Response(ciphertext, media_type=ICON_MEDIA_TYPE, headers=NO_STORE_HEADERS)
