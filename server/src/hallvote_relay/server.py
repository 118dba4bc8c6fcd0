"""Runs the application under uvicorn."""

import gc
import socket
import sys

import structlog
import uvicorn

from hallvote_relay.app import create_app
from hallvote_relay.limits import MAX_REQUEST_BYTES
from hallvote_relay.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 10
TCP_USER_TIMEOUT_MS = 60_000

# With Python's default thresholds, full collections over the objects of 10,000 sockets are
# frequent, and each pauses delivery.
GC_THRESHOLDS = (50_000, 20, 100)

logger = structlog.stdlib.get_logger(__name__)


def run_server(settings: Settings, host: str, port: int) -> None:
    config = uvicorn.Config(
        create_app(settings),
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        ws_max_size=MAX_REQUEST_BYTES,
        # Compression would run once per socket instead of once per frame.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    listening_socket = config.bind_socket()
    if sys.platform == "linux":
        # uvicorn's close waits for unsent data, so only the kernel can drop a peer that never
        # reads. Accepted sockets inherit the option.
        listening_socket.setsockopt(
            socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, TCP_USER_TIMEOUT_MS
        )
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    logger.info("server_starting", host=host, port=listening_socket.getsockname()[1])
    uvicorn.Server(config).run([listening_socket])
