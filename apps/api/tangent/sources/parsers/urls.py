"""URLs found inside sources."""

from pathlib import PurePosixPath
from urllib.parse import unquote, urljoin, urlsplit


def resolve_web_url(reference: str | None, base_url: str | None = None) -> str | None:
    """Return `reference` as an absolute http(s) URL, or None when it is anything else."""
    reference = (reference or "").strip().replace(" ", "%20")
    if not reference:
        return None
    try:
        is_absolute = bool(urlsplit(reference).scheme)
        url = reference if is_absolute else urljoin(base_url or "https://", reference)
        parts = urlsplit(url)
    except ValueError:
        return None
    return url if parts.scheme in ("http", "https") and parts.hostname else None


def get_url_file_name(url: str) -> str:
    return unquote(PurePosixPath(urlsplit(url).path).name)


def get_url_suffix(url: str) -> str:
    """Return the lower-case file suffix of the path of `url`, such as `.mp3`."""
    return PurePosixPath(get_url_file_name(url)).suffix.lower()
