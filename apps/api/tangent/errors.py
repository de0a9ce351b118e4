"""Refusals that services raise. The HTTP error handler and the CLI present them."""

from typing import ClassVar


class ApiError(Exception):
    """`code` is for programs. `message` is shown to the user as it is."""

    status: ClassVar[int]

    def __init__(self, code: str, message: str, *, retry_after_sec: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_sec = retry_after_sec


class InvalidRequestError(ApiError):
    status = 400


class UnauthorizedError(ApiError):
    status = 401


class PaymentRequiredError(ApiError):
    status = 402


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404


class ConflictError(ApiError):
    status = 409


class RateLimitedError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503
