"""Endpoints for load balancers and Prometheus."""

from typing import Literal

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy import select

from hallvote_relay.api.dependencies import CurrentRelay
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.models import Group
from hallvote_relay.schemas import WireModel

router = APIRouter(tags=["monitoring"])


class Health(WireModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(relay: CurrentRelay) -> Health:
    """Succeed if this process can read its tables and receives notifications of commits."""
    async with relay.database.connect() as connection:
        await connection.execute(select(Group.id).limit(1))
    if not relay.listener.is_connected:
        raise RelayError(ErrorCode.UNAVAILABLE, "the notification listener is disconnected")
    return Health(status="ok")


@router.get("/metrics", include_in_schema=False)
async def get_metrics() -> Response:
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
