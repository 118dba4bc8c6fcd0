"""Logging as one JSON object a line on standard error."""

import logging

import structlog
from structlog.typing import Processor


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors, processor=structlog.processors.JSONRenderer()
        )
    )
    handler.setLevel(level)
    # Libraries stay at WARNING: at INFO, uvicorn logs the address of every client.
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("hallvote_relay").setLevel(level)
