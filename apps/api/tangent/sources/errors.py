"""Failures of an import. Their messages are shown to editors as they are."""


class SourceError(Exception):
    """The source cannot be fetched or read."""


class HostUnreachableError(SourceError):
    """The host did not resolve, accept the connection or answer before the timeout."""


class HttpStatusError(SourceError):
    """The host answered with a status other than success."""

    def __init__(self, message: str, status_code: int, retry_after_sec: float | None = None):
        super().__init__(message)
        self.status_code = status_code
        self.retry_after_sec = retry_after_sec


class SizeLimitError(SourceError):
    """The source is larger than one of the limits in `limits.py`."""

    def __init__(self, subject: str, max_bytes: int):
        super().__init__(f"{subject} is larger than the limit of {max_bytes // 2**20:,} MB.")
