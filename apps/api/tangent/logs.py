"""Structured logging: one JSON object per line on standard error."""

import logging

import structlog


def configure_logging() -> None:
    # The standard handler survives a failed write, so a full disk cannot fail a request.
    logging.basicConfig(format="%(message)s")
    logger = logging.getLogger("tangent")
    logger.setLevel(logging.INFO)
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=lambda: logger,
        cache_logger_on_first_use=True,
    )
