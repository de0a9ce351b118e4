"""Failures of an import. Their messages are shown to editors as they are."""

from tangent.errors import InvalidRequestError


class SourceError(InvalidRequestError):
    """The source cannot be fetched or read."""

    def __init__(self, message: str, *, retry_after_sec: int | None = None):
        super().__init__("invalid_source", message, retry_after_sec=retry_after_sec)


class HostUnreachableError(SourceError):
    """The host did not resolve, accept the connection or answer before the timeout."""


class HttpStatusError(SourceError):
    """The host answered with a status other than success."""


class SizeLimitError(SourceError):
    """The source is larger than one of the limits in `limits.py`."""

    status = 413

    def __init__(self, subject: str, max_bytes: int):
        super().__init__(f"{subject} is larger than the limit of {max_bytes // 2**20:,} MB.")
