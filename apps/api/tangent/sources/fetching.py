"""The interface through which imports reach the network."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO, Protocol


@dataclass(frozen=True, slots=True)
class CacheValidators:
    """The `ETag` and `Last-Modified` values of a response, for a later conditional request."""

    etag: str | None = None
    last_modified: str | None = None


@dataclass(frozen=True, slots=True)
class FetchRequest:
    url: str
    validators: CacheValidators = CacheValidators()
    # Whether a response that is a recording may use the media size limit.
    allows_recording: bool = False


@dataclass(frozen=True, slots=True)
class FetchResult:
    # The URL after redirects.
    url: str
    validators: CacheValidators = CacheValidators()
    # False when a conditional request found no change; nothing was written then.
    is_modified: bool = True


class SourceFetcher(Protocol):
    def fetch(self, request: FetchRequest, destination: BinaryIO) -> FetchResult:
        """Write the response body to `destination`, or raise `SourceError`."""


def fetch_content(fetcher: SourceFetcher, request: FetchRequest) -> tuple[bytes, FetchResult]:
    buffer = BytesIO()
    result = fetcher.fetch(request, buffer)
    return buffer.getvalue(), result
