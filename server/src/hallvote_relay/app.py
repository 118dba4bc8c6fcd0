"""Assembles the ASGI application and its OpenAPI document."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from hallvote_relay.api import groups, monitoring
from hallvote_relay.api.error_handlers import add_error_handlers
from hallvote_relay.api.middleware import BodyLimitMiddleware, MetricsMiddleware
from hallvote_relay.api.socket import SOCKET_PATH, handle_socket
from hallvote_relay.messages import ClientMessage, ServerMessage
from hallvote_relay.operators import routes as operator_routes
from hallvote_relay.operators.authentication import Authenticator
from hallvote_relay.operators.jobs import run_scheduler
from hallvote_relay.relay import Relay
from hallvote_relay.settings import Settings

SCHEMA_REF_TEMPLATE = "#/components/schemas/{model}"
ERROR_RESPONSE = {
    "description": "The request was refused or failed.",
    "content": {
        "application/json": {"schema": {"$ref": SCHEMA_REF_TEMPLATE.format(model="ErrorBody")}}
    },
}

router = APIRouter(
    responses={"default": ERROR_RESPONSE},
    generate_unique_id_function=lambda route: to_camel(route.name),
)
router.include_router(groups.router)
router.include_router(monitoring.router)
router.include_router(operator_routes.router)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with aclosing(Relay(settings)) as relay:
            with run_scheduler(relay.database, settings):
                yield {"relay": relay, "authenticator": Authenticator(relay.database, settings)}

    app = FastAPI(
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        # FastAPI would otherwise report each request wherever OpenTelemetry is configured.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(router)
    # A plain Starlette route, because dependency injection would keep 4 KB for each open socket.
    app.router.add_websocket_route(SOCKET_PATH, handle_socket)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(MetricsMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT"],
        allow_headers=["Authorization"],
    )
    return app


def create_openapi_document() -> dict[str, Any]:
    """Describe the HTTP API, and add the socket's messages as component schemas."""
    document = get_openapi(
        title="Hallvote relay",
        version=version("hallvote-relay"),
        description="The socket at `/ws/groups/{groupId}` carries `ClientMessage` and "
        "`ServerMessage` as JSON text.",
        routes=router.routes,
    )
    _, message_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "validation")],
        ref_template=SCHEMA_REF_TEMPLATE,
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
