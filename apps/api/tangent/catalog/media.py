"""Signed URLs for media and covers."""

from datetime import timedelta
from pathlib import Path, PurePosixPath
from urllib.parse import quote, urlsplit

from flask import send_file
from itsdangerous import BadData, URLSafeSerializer, URLSafeTimedSerializer
from werkzeug import Response

from tangent.catalog.schemas import MediaLink
from tangent.errors import ForbiddenError, NotFoundError
from tangent.http.context import PublicContext
from tangent.settings import Settings

MEDIA_URL_LIFETIME = timedelta(hours=2)
# The `mimetypes` module knows these only on systems that have a MIME database.
MEDIA_TYPES = {".m4a": "audio/mp4", ".m4b": "audio/mp4", ".m4v": "video/mp4", ".webp": "image/webp"}


def is_remote_url(media_url: str) -> bool:
    """A stored `media_url` or `cover_url` is a publisher's URL or a path in the media directory."""
    return media_url.startswith(("http://", "https://"))


def get_media_path(settings: Settings, media_url: str) -> Path:
    path = settings.media_directory / media_url
    if not path.is_file():
        raise NotFoundError("media_missing", "This file is missing from the server.")
    return path


def get_media_size(settings: Settings, media_url: str) -> int | None:
    """Return the size in bytes, or None when the publisher hosts the file."""
    return None if is_remote_url(media_url) else get_media_path(settings, media_url).stat().st_size


def send_media_file(path: Path, cache_sec: int | None = None) -> Response:
    response = send_file(path, MEDIA_TYPES.get(path.suffix.lower()), max_age=cache_sec)
    # Uploaded files must never run as pages on this origin.
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Content-Security-Policy"] = "sandbox"
    return response


def build_media_link(
    context: PublicContext, media_id: str, media_url: str, *, is_preview: bool
) -> MediaLink:
    """`is_preview` marks an editor's link, which also works for an unpublished item."""
    token = _create_media_serializer(context.settings).dumps([media_id, is_preview])
    # iOS chooses a decoder by the file extension.
    extension = quote(PurePosixPath(urlsplit(media_url).path).suffix)
    expires_at = context.now.replace(microsecond=0) + MEDIA_URL_LIFETIME
    return MediaLink(
        url=f"{context.base_url}/files/{token}/media{extension}",
        expires_at=expires_at,
        size_bytes=get_media_size(context.settings, media_url),
    )


def read_media_token(settings: Settings, token: str) -> tuple[str, bool]:
    """Return the `media_id` and `is_preview` that `build_media_link` signed."""
    try:
        media_id, is_preview = _create_media_serializer(settings).loads(
            token, max_age=int(MEDIA_URL_LIFETIME.total_seconds())
        )
    except BadData:
        raise ForbiddenError("media_link_expired", "This link has expired.") from None
    return media_id, is_preview


def build_cover_url(context: PublicContext, cover_url: str | None) -> str | None:
    """Cover links do not expire, so that the app can cache the images."""
    if cover_url is None or is_remote_url(cover_url):
        return cover_url
    token = _create_cover_serializer(context.settings).dumps(cover_url)
    return f"{context.base_url}/covers/{token}"


def get_cover_path(settings: Settings, token: str) -> Path:
    try:
        cover_url = _create_cover_serializer(settings).loads(token)
    except BadData:
        raise NotFoundError("cover_not_found", "There is no such cover.") from None
    return get_media_path(settings, cover_url)


def _create_media_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(settings.secret_key.get_secret_value(), salt="media")


def _create_cover_serializer(settings: Settings) -> URLSafeSerializer:
    return URLSafeSerializer(settings.secret_key.get_secret_value(), salt="cover")
