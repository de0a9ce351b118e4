"""Sample sources to import without a network, served under `/dev/fixtures/`."""

import shutil
from pathlib import Path
from typing import BinaryIO
from urllib.parse import urlsplit

from tangent.sources.errors import HttpStatusError
from tangent.sources.fetching import FetchRequest, FetchResult, SourceFetcher

FIXTURE_PATH_PREFIX = "/dev/fixtures/"
_DEV_DIRECTORY = Path(__file__).parent
FIXTURE_PATHS = {
    **{path.name: path for path in (_DEV_DIRECTORY / "fixtures").iterdir()},
    # The recordings are the sample catalog's, so their speech differs from the transcripts.
    "tides.m4a": _DEV_DIRECTORY / "catalog/media/what-is-in-your-control.m4a",
    "the-waggle-dance.mp4": _DEV_DIRECTORY / "catalog/media/the-circles-of-concern.mp4",
}


class FixtureSourceFetcher:
    """Reads fixture URLs, on any host, from disk, and passes other URLs to `network_fetcher`."""

    def __init__(self, network_fetcher: SourceFetcher):
        self._network_fetcher = network_fetcher

    def fetch(self, request: FetchRequest, destination: BinaryIO) -> FetchResult:
        url_path = urlsplit(request.url).path
        if not url_path.startswith(FIXTURE_PATH_PREFIX):
            return self._network_fetcher.fetch(request, destination)
        path = FIXTURE_PATHS.get(url_path.removeprefix(FIXTURE_PATH_PREFIX))
        if path is None:
            raise HttpStatusError("There is no sample source at this link.")
        with path.open("rb") as file:
            shutil.copyfileobj(file, destination)
        return FetchResult(request.url)
