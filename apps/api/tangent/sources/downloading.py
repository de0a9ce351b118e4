"""Fetching and parsing of the source at a URL."""

import re
from pathlib import Path
from urllib.parse import parse_qs, quote, unquote, urlencode, urlsplit

from tangent.catalog.types import ItemType
from tangent.sources.errors import HttpStatusError
from tangent.sources.fetching import FetchRequest, SourceFetcher, fetch_content
from tangent.sources.parsers.detection import parse_document, parse_file
from tangent.sources.parsers.documents import Document
from tangent.sources.parsers.urls import get_url_file_name

_WIKI_PATH_PREFIX = "/wiki/"
_MOBILE_SUBDOMAIN = re.compile(r"\.m(?=\.wik\w+\.org$)")
_PARSE_PARAMETERS = {
    "action": "parse",
    "prop": "text|revid",
    "redirects": "1",
    "format": "json",
    "formatversion": "2",
}


def download_document(
    fetcher: SourceFetcher, url: str, path: Path, item_type: ItemType | None
) -> Document:
    """Return the source at `url`. Unless it is a wiki page, its content is left at `path`."""
    for api_url in list_wiki_api_urls(url):
        try:
            content, result = fetch_content(fetcher, FetchRequest(api_url))
        except HttpStatusError as error:
            if error.retry_after_sec is not None:
                raise
            continue
        # A site that is not a MediaWiki may answer any path with a page.
        if content.lstrip().startswith(b"{"):
            return parse_document(content, url=result.url)
    with path.open("wb") as file:
        result = fetcher.fetch(FetchRequest(url, allows_recording=True), file)
    return parse_file(path, get_url_file_name(result.url), result.url, item_type)


def list_wiki_api_urls(url: str) -> list[str]:
    """Return the REST and Action API URLs of the page at `url`, if it looks like a wiki page."""
    parts = urlsplit(url)
    if parts.path.startswith(_WIKI_PATH_PREFIX):
        script_path, title = "/w", unquote(parts.path.removeprefix(_WIKI_PATH_PREFIX))
    elif parts.path.endswith("/index.php"):
        script_path = parts.path.removesuffix("/index.php")
        title = parse_qs(parts.query).get("title", [""])[0]
    else:
        return []
    base_url = f"{parts.scheme}://{_MOBILE_SUBDOMAIN.sub('', parts.netloc)}{script_path}"
    api_urls = [
        f"{base_url}/rest.php/v1/page/{quote(title.replace(' ', '_'), safe='')}/with_html",
        f"{base_url}/api.php?{urlencode({**_PARSE_PARAMETERS, 'page': title})}",
    ]
    return api_urls if title else []
