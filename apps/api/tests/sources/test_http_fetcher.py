"""The resolver is a dictionary and the transport is a mock: no test opens a socket."""

import gzip

import httpx
import pytest

from tangent.sources import http_fetcher
from tangent.sources.errors import HostUnreachableError, SizeLimitError, SourceError
from tangent.sources.fetching import CacheValidators, FetchRequest, fetch_content
from tangent.sources.http_fetcher import HttpSourceFetcher

PUBLIC_ADDRESS = "93.184.216.34"
FEED_URL = "https://feeds.example/show.xml"


class MockNetwork:
    def __init__(self, *responses, addresses=(PUBLIC_ADDRESS,)):
        self.responses = list(responses)
        self.addresses = {"feeds.example": list(addresses), "intranet.example": ["10.0.0.7"]}
        self.requests = []
        self.delays = []

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response

    def fetch(self, url=FEED_URL, **options):
        fetcher = HttpSourceFetcher(
            "operator@example.com",
            resolver=lambda host: self.addresses.get(host, []),
            transport=httpx.MockTransport(self.handle_request),
            sleep=self.delays.append,
        )
        return fetch_content(fetcher, FetchRequest(url, **options))


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


def test_request_goes_to_the_checked_address_under_the_original_name():
    network = MockNetwork(httpx.Response(200, content=b"feed"))

    content, _ = network.fetch()

    request = network.requests[0]
    assert (content, request.url.host) == (b"feed", PUBLIC_ADDRESS)
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "feeds.example"


def test_request_has_the_operator_contact_and_timeouts():
    network = MockNetwork(httpx.Response(200))

    network.fetch()

    request = network.requests[0]
    assert request.headers["User-Agent"].startswith("Tangent/1.0 (operator@example.com) httpx/")
    assert all(request.extensions["timeout"].values())


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1", "10.0.0.7", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0.0.0.0",
        "224.0.0.1", "::1", "fd00::1", "fe80::1", "::ffff:10.0.0.7", "64:ff9b::a00:7",
    ],
)  # fmt: skip
def test_host_with_any_non_public_address_is_refused(address):
    network = MockNetwork(addresses=[PUBLIC_ADDRESS, address])

    with pytest.raises(SourceError, match="isn't a public address"):
        network.fetch()
    assert network.requests == []


@pytest.mark.parametrize(
    "location", ["http://intranet.example/", "http://10.0.0.7/", "ftp://feeds.example/a"]
)
def test_redirect_is_checked_before_it_is_followed(location):
    network = MockNetwork(build_redirect(location))

    with pytest.raises(SourceError, match=r"public address|Only http"):
        network.fetch()
    assert len(network.requests) == 1


def test_relative_redirect_is_followed():
    _, result = MockNetwork(build_redirect("/new.xml"), httpx.Response(200)).fetch()

    assert result.url == "https://feeds.example/new.xml"


def test_redirect_loop_is_refused():
    with pytest.raises(SourceError, match="too many times"):
        MockNetwork(*(build_redirect(FEED_URL) for _ in range(20))).fetch()


def test_next_address_is_tried_after_a_connection_failure():
    network = MockNetwork(
        httpx.ConnectError("no route"),
        httpx.Response(200, content=b"feed"),
        addresses=["2606:2800:220:1::1", PUBLIC_ADDRESS],
    )

    assert network.fetch()[0] == b"feed"


def test_retry_after_is_honoured():
    network = MockNetwork(httpx.Response(429, headers={"Retry-After": "7"}), httpx.Response(200))

    network.fetch()

    assert (network.delays, len(network.requests)) == ([7], 2)


def test_long_retry_after_fails_without_another_request():
    network = MockNetwork(httpx.Response(503, headers={"Retry-After": "3600"}))

    with pytest.raises(SourceError, match="busy") as failure:
        network.fetch()
    assert (failure.value.retry_after_sec, network.delays) == (3600, [])


def test_conditional_request_reports_no_change():
    network = MockNetwork(httpx.Response(304))

    _, result = network.fetch(validators=CacheValidators('"v1"', "Tue, 05 Mar 2024 09:00:00 GMT"))

    assert not result.is_modified
    assert network.requests[0].headers["If-None-Match"] == '"v1"'
    assert network.requests[0].headers["If-Modified-Since"] == "Tue, 05 Mar 2024 09:00:00 GMT"


def test_declared_size_past_the_limit_is_refused():
    response = httpx.Response(200, headers={"Content-Length": str(60 * 2**20)})

    with pytest.raises(SizeLimitError, match="50 MB"):
        MockNetwork(response).fetch()


def test_decompressed_size_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(http_fetcher, "MAX_DOCUMENT_BYTES", 1000)
    body = iter([gzip.compress(b" " * 2000)])

    with pytest.raises(SizeLimitError):
        MockNetwork(httpx.Response(200, headers={"Content-Encoding": "gzip"}, content=body)).fetch()


def test_timeout_names_the_host():
    with pytest.raises(HostUnreachableError, match=r"feeds\.example took too long"):
        MockNetwork(httpx.ReadTimeout("timeout")).fetch()


def test_unknown_host_is_named():
    with pytest.raises(HostUnreachableError, match=r"Couldn't find unknown\.example"):
        MockNetwork().fetch("https://unknown.example/feed")
