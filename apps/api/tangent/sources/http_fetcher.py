"""The production `SourceFetcher`: HTTP to public addresses, with timeouts and size limits."""

import math
import time
from collections.abc import Callable
from contextlib import closing, suppress
from functools import cached_property
from typing import BinaryIO

import httpx

from tangent.clock import get_current_time
from tangent.sources.addresses import Resolver, resolve_host, resolve_public_addresses
from tangent.sources.errors import (
    HostUnreachableError,
    HttpStatusError,
    SizeLimitError,
    SourceError,
)
from tangent.sources.fetching import CacheValidators, FetchRequest, FetchResult
from tangent.sources.limits import MAX_DOCUMENT_BYTES, MAX_MEDIA_BYTES
from tangent.sources.parsers.times import parse_date

_TIMEOUT = httpx.Timeout(20, connect=5)
_DOCUMENT_DEADLINE_SEC = 120
_RECORDING_DEADLINE_SEC = 1800
_MAX_REDIRECT_COUNT = 10
_MAX_ADDRESS_COUNT = 3
_MAX_RETRY_COUNT = 2
# A longer `Retry-After` fails the request instead of blocking the other imports.
_MAX_RETRY_DELAY_SEC = 30
_MAX_RETRY_AFTER_SEC = 7 * 24 * 3600
_BUSY_STATUS_CODES = (429, 503)
_DOCUMENT_TYPE_PARTS = ("text/", "xml", "json", "epub")


class HttpSourceFetcher:
    def __init__(
        self,
        contact: str,
        resolver: Resolver = resolve_host,
        transport: httpx.BaseTransport | None = None,
        sleep: Callable[[float], None] = time.sleep,
    ):
        """`contact` is the operator's email address or URL, which is sent in the User-Agent."""
        self._user_agent = f"Tangent/1.0 ({contact}) httpx/{httpx.__version__}"
        self._resolver = resolver
        self._custom_transport = transport
        self._sleep = sleep

    @cached_property
    def _transport(self) -> httpx.BaseTransport:
        # The pool is keyed by address, so a kept connection could serve another host's name.
        limits = httpx.Limits(max_keepalive_connections=0)
        return self._custom_transport or httpx.HTTPTransport(limits=limits)

    def fetch(self, request: FetchRequest, destination: BinaryIO) -> FetchResult:
        for _ in range(_MAX_RETRY_COUNT):
            try:
                return self._follow_redirects(request, destination)
            except HttpStatusError as error:
                if error.retry_after_sec is None or error.retry_after_sec > _MAX_RETRY_DELAY_SEC:
                    raise
                self._sleep(error.retry_after_sec)
        return self._follow_redirects(request, destination)

    def _follow_redirects(self, request: FetchRequest, destination: BinaryIO) -> FetchResult:
        url = _parse_url(request.url)
        for _ in range(_MAX_REDIRECT_COUNT + 1):
            try:
                with closing(self._send(url, request.validators)) as response:
                    if not response.has_redirect_location:
                        return _read_response(response, url, request, destination)
            except httpx.TimeoutException as error:
                raise HostUnreachableError(f"{url.host} took too long to answer.") from error
            except httpx.HTTPError as error:
                raise HostUnreachableError(f"Couldn't download from {url.host}.") from error
            url = _parse_url(response.headers["Location"], url)
        raise SourceError("This link redirects too many times.")

    def _send(self, url: httpx.URL, validators: CacheValidators) -> httpx.Response:
        """Connect to an address that passed the check, so a second DNS answer cannot differ."""
        host = url.raw_host.decode("ascii")
        headers = {
            "Host": url.netloc.decode("ascii"),
            "User-Agent": self._user_agent,
            "Accept": "*/*",
            "Accept-Encoding": "gzip",
            "If-None-Match": validators.etag,
            "If-Modified-Since": validators.last_modified,
        }
        *first_requests, last_request = (
            httpx.Request(
                "GET",
                url.copy_with(host=address),
                headers={name.encode(): value.encode() for name, value in headers.items() if value},
                extensions={"sni_hostname": host, "timeout": _TIMEOUT.as_dict()},
            )
            for address in resolve_public_addresses(host, self._resolver)[:_MAX_ADDRESS_COUNT]
        )
        for request in first_requests:
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                return self._transport.handle_request(request)
        return self._transport.handle_request(last_request)


def _parse_url(reference: str, base_url: httpx.URL | None = None) -> httpx.URL:
    try:
        url = base_url.join(reference) if base_url else httpx.URL(reference)
        is_web_url = url.scheme in ("http", "https") and url.host and (url.port or 0) < 2**16
    except (httpx.InvalidURL, ValueError):
        is_web_url = False
    if not is_web_url:
        raise SourceError("Only http and https links can be imported.")
    return url


def _read_response(
    response: httpx.Response, url: httpx.URL, request: FetchRequest, destination: BinaryIO
) -> FetchResult:
    if response.status_code == httpx.codes.NOT_MODIFIED and request.validators != CacheValidators():
        return FetchResult(str(url), request.validators, is_modified=False)
    if not response.is_success:
        raise _build_status_error(response, url.host)
    content_type = response.headers.get("Content-Type", "").lower()
    if request.allows_recording and not any(part in content_type for part in _DOCUMENT_TYPE_PARTS):
        _copy_body(response, destination, MAX_MEDIA_BYTES, _RECORDING_DEADLINE_SEC)
    else:
        _copy_body(response, destination, MAX_DOCUMENT_BYTES, _DOCUMENT_DEADLINE_SEC)
    headers = response.headers
    return FetchResult(str(url), CacheValidators(headers.get("ETag"), headers.get("Last-Modified")))


def _copy_body(
    response: httpx.Response, destination: BinaryIO, max_bytes: int, deadline_sec: float
) -> None:
    declared_length = response.headers.get("Content-Length", "")
    if declared_length.isdecimal() and float(declared_length) > max_bytes:
        raise SizeLimitError("This download", max_bytes)
    # httpx decompresses a whole chunk at once, and stacked encodings multiply the ratio.
    if "," in response.headers.get("Content-Encoding", ""):
        raise SourceError("This download is compressed in a way that isn't supported.")
    deadline = time.monotonic() + deadline_sec
    byte_count = 0
    for chunk in response.iter_bytes():
        byte_count += len(chunk)
        if byte_count > max_bytes:
            raise SizeLimitError("This download", max_bytes)
        if time.monotonic() > deadline:
            raise httpx.ReadTimeout(f"The body took longer than deadline_sec={deadline_sec}.")
        destination.write(chunk)


def _build_status_error(response: httpx.Response, host: str) -> HttpStatusError:
    status_code = response.status_code
    if status_code in _BUSY_STATUS_CODES:
        delay_sec = _parse_retry_after(response.headers.get("Retry-After", ""))
        return HttpStatusError(f"{host} is busy. Try again later.", retry_after_sec=delay_sec)
    if status_code in (404, 410):
        return HttpStatusError(f"{host} has nothing at this link.")
    if status_code in (401, 403):
        return HttpStatusError(f"{host} doesn't allow this download.")
    return HttpStatusError(f"{host} answered with error {status_code}.")


def _parse_retry_after(value: str) -> int | None:
    if value.isdecimal():
        delay_sec = float(value)
    elif retry_at := parse_date(value):
        delay_sec = (retry_at - get_current_time()).total_seconds()
    else:
        return None
    return math.ceil(min(max(delay_sec, 0), _MAX_RETRY_AFTER_SEC))
