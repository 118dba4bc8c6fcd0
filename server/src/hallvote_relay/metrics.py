"""Prometheus metrics. No label identifies a group or a client."""

from prometheus_client import Counter, Gauge, Histogram

HTTP_REQUEST_SECONDS = Histogram(
    "hallvote_http_request_seconds", "HTTP request duration", ["operation", "status"]
)
COMMIT_SECONDS = Histogram("hallvote_commit_seconds", "Duration of a transaction of events")
EVENTS_STORED = Counter("hallvote_events_stored", "Events committed, without duplicates")
REFUSALS = Counter("hallvote_refusals", "Errors sent over HTTP or a socket", ["code"])
OPEN_SOCKETS = Gauge("hallvote_open_sockets", "Open WebSocket connections")
