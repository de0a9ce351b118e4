"""Content that is not stored yet: the output of importers and generators."""

from dataclasses import dataclass, field

from tangent.catalog.types import ItemType, SegmentKind


@dataclass(slots=True)
class SegmentDraft:
    """One segment. Its `order` is its index among the drafts of the same kind.

    `body` is Markdown for a `section` and plain text otherwise; blank lines separate paragraphs.
    """

    kind: SegmentKind
    body: str
    title: str | None = None
    start_sec: float | None = None
    speaker: str | None = None
    # Heading level of a `section`: 1 for the untitled introduction, 2 and above for headings.
    level: int | None = None
    # The `order` of the chapter that a `chapter_highlight` belongs to.
    chapter_order: int | None = None
    # Narration of a `chapter`, as a path relative to the media directory.
    media_url: str | None = None
    duration_sec: int | None = None
    premium: bool = False


@dataclass(slots=True)
class ItemDraft:
    """One item with its segments.

    `media_url` and `cover_url` are http(s) URLs or paths relative to the media directory.
    """

    type: ItemType
    title: str
    # Unique identity of the source; a second import of the same source has the same value.
    source_ref: str
    topics: list[str] = field(default_factory=list)
    summary: str = ""
    teaser_text: str = ""
    # The show of a podcast, the author of a book or the channel of a video.
    creator: str | None = None
    duration_sec: int | None = None
    read_minutes: int | None = None
    media_url: str | None = None
    cover_url: str | None = None
    # Measured amplitudes from 0 to 1 at equal intervals, for the podcast waveform.
    waveform_peaks: list[float] | None = None
    source_name: str | None = None
    source_url: str | None = None
    license_name: str | None = None
    license_url: str | None = None
    featured: bool = False
    segments: list[SegmentDraft] = field(default_factory=list)
