"""One log line per request."""

import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def register_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    # The route pattern is logged, not the path: media and share paths contain tokens.
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    return response
