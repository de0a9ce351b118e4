"""The one mapping from exceptions to `{error: {code, message}}` responses."""

import errno

import structlog
from flask import request
from sqlalchemy.exc import OperationalError
from werkzeug import Response
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from tangent.database import BUSY_MESSAGE, is_storage_full
from tangent.errors import ApiError
from tangent.http.schemas import ErrorDetail, ErrorResponse

logger = structlog.get_logger()


def handle_error(error: Exception) -> Response:
    if isinstance(error, ApiError):
        response = _build_error_response(error.status, error.code, error.message)
        if error.retry_after_sec is not None:
            response.headers["Retry-After"] = str(error.retry_after_sec)
        return response
    if isinstance(error, RequestEntityTooLarge) and request.mimetype == "multipart/form-data":
        limit_mb = (request.max_content_length or 0) / 2**20
        message = f"This upload is larger than the limit of {limit_mb:,g} MB."
        return _build_error_response(413, "request_entity_too_large", message)
    if isinstance(error, HTTPException):
        code = error.name.lower().replace(" ", "_")
        response = _build_error_response(error.code or 500, code, error.description or error.name)
        response.headers.extend(pair for pair in error.get_headers() if pair[0] != "Content-Type")
        return response

    logger.error("request_failed", exc_info=error)
    if _is_disk_full(error):
        message = "The server is out of storage, so nothing was saved. Try again later."
        return _build_error_response(507, "storage_full", message)
    if isinstance(error, OperationalError):
        return _build_error_response(503, "database_unavailable", BUSY_MESSAGE)
    return _build_error_response(500, "internal_error", "Something went wrong on our side.")


def _is_disk_full(error: Exception) -> bool:
    if isinstance(error, OSError):
        return error.errno in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
    return isinstance(error, OperationalError) and is_storage_full(error.orig)


def _build_error_response(status: int, code: str, message: str) -> Response:
    body = ErrorResponse(error=ErrorDetail(code=code, message=message))
    return Response(body.model_dump_json(), status, content_type="application/json")
