import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from tangent.catalog.types import ItemType
from tangent.http.schemas import Schema
from tangent.sources.errors import SourceError
from tangent.sources.models import ImportStatus
from tangent.sources.parsers.urls import resolve_web_url

STEP_COUNT = 4
MAX_SELECTED_EPISODE_COUNT = 5000
_SUBSCRIPTION_SCHEME = re.compile(r"^(?:feed|podcast|pcast|itpc)://", re.IGNORECASE)
_URL_WITHOUT_SCHEME = re.compile(r"[\w-]+(?:\.[\w-]+)+(?:[/?]|$)")


def normalize_link(link: str) -> str:
    """Return a pasted link as an http(s) URL, or raise `SourceError`."""
    link = _SUBSCRIPTION_SCHEME.sub("", link.strip())
    link = f"https://{link}" if _URL_WITHOUT_SCHEME.match(link) else link
    url = resolve_web_url(link) if "://" in link else None
    if url is None:
        raise SourceError("Enter a link that starts with http:// or https://.")
    return url


Link = Annotated[str, Field(max_length=2000), AfterValidator(normalize_link)]
PageCursor = Annotated[int, Field(ge=0, lt=2**53)]


class UploadImportForm(Schema):
    # Decides whether a text is a book or an article. Other kinds are detected from the content.
    type: ItemType | None = None


class LinkImportRequest(UploadImportForm):
    url: Link
    # Captions or a transcript for the audio or video file at `url`.
    transcript_url: Link | None = None


class ImportRecord(Schema):
    """A job, as responses and `import` events carry it."""

    id: str
    status: ImportStatus
    type: ItemType | None
    title: str
    cover_url: str | None
    url: str | None
    created_at: datetime
    step_label: str | None
    step_number: int
    step_count: int = STEP_COUNT
    progress: float
    failure_reason: str | None
    notes: list[str]
    item_id: str | None
    is_duplicate: bool


class ImportPageQuery(Schema):
    cursor: PageCursor = 0


class ImportLimits(Schema):
    max_media_bytes: int
    max_document_bytes: int


class ImportList(Schema):
    items: list[ImportRecord]
    next_cursor: str | None
    total_count: int
    limits: ImportLimits


class FeedEpisodeQuery(ImportPageQuery):
    # Keeps the episodes whose title contains this text.
    q: str = Field(default="", max_length=200)


class FeedEpisode(Schema):
    index: int
    type: ItemType
    title: str
    duration_sec: int | None
    published_at: datetime | None
    has_transcript: bool
    is_imported: bool


class FeedEpisodeList(Schema):
    items: list[FeedEpisode]
    next_cursor: str | None
    total_count: int


class EpisodeSelection(Schema):
    indexes: list[Annotated[int, Field(ge=0)]] = Field(max_length=MAX_SELECTED_EPISODE_COUNT)
    # Import the feed's future episodes as drafts. The feed must have been imported by link.
    follow: bool = False


class EpisodeSelectionResult(Schema):
    queued_count: int
    duplicate_count: int


class FollowedFeedRecord(Schema):
    id: str
    url: str
    title: str
    cover_url: str | None
    checked_at: datetime
    next_check_at: datetime
    failure_reason: str | None


class FollowedFeedList(Schema):
    items: list[FollowedFeedRecord]
