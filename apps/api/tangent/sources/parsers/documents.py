"""The results of the parsers, one type for each kind of source."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from tangent.catalog.types import ItemType

TranscriptFormat = Literal["vtt", "json", "srt", "html", "text"]


@dataclass(frozen=True, slots=True)
class ChapterMarker:
    start_sec: float
    title: str


@dataclass(frozen=True, slots=True)
class ChapterList:
    markers: list[ChapterMarker]


@dataclass(frozen=True, slots=True)
class Cue:
    """One timed piece of text, as the transcript file stores it."""

    start_sec: float
    end_sec: float
    text: str
    speaker: str | None = None


@dataclass(frozen=True, slots=True)
class Line:
    """About one sentence of one speaker."""

    start_sec: float
    text: str
    speaker: str | None = None


@dataclass(frozen=True, slots=True)
class Transcript:
    lines: list[Line]
    end_sec: float


@dataclass(frozen=True, slots=True)
class TranscriptLink:
    url: str
    format: TranscriptFormat


@dataclass(frozen=True, slots=True)
class Episode:
    type: ItemType
    title: str
    media_url: str
    show_title: str
    guid: str | None = None
    description: str = ""
    duration_sec: int | None = None
    published_at: datetime | None = None
    page_url: str | None = None
    cover_url: str | None = None
    # True when `cover_url` is the show's, because the entry has no image.
    inherits_cover: bool = False
    copyright: str | None = None
    categories: list[str] = field(default_factory=list)
    # In order of preference.
    transcript_links: list[TranscriptLink] = field(default_factory=list)
    chapters_url: str | None = None
    # Podlove chapters, or the timestamps of the show notes.
    markers: list[ChapterMarker] = field(default_factory=list)

    @property
    def has_timed_transcript(self) -> bool:
        return any(link.format != "text" for link in self.transcript_links)


@dataclass(frozen=True, slots=True)
class Feed:
    title: str
    cover_url: str | None
    episodes: list[Episode]
    # Entries without audio or video, and repeated entries.
    skipped_entry_count: int


@dataclass(frozen=True, slots=True)
class Chapter:
    title: str
    # Plain text; blank lines separate paragraphs.
    text: str


@dataclass(frozen=True, slots=True)
class Book:
    title: str
    author: str | None
    chapters: list[Chapter]
    description: str = ""
    subjects: list[str] = field(default_factory=list)
    cover_image: bytes | None = None


@dataclass(frozen=True, slots=True)
class Section:
    # The introduction has no title and level 1.
    title: str | None
    level: int
    markdown: str


@dataclass(frozen=True, slots=True)
class Credit:
    source_name: str | None = None
    source_url: str | None = None
    license_name: str | None = None
    license_url: str | None = None
    # True when the source does not name its origin and Wikipedia is the default.
    is_assumed: bool = False


@dataclass(frozen=True, slots=True)
class Article:
    title: str
    sections: list[Section]
    author: str | None = None
    credit: Credit = Credit()


@dataclass(frozen=True, slots=True)
class Recording:
    """An audio or video file."""

    type: ItemType
    title: str
    creator: str | None
    description: str
    duration_sec: int
    file_suffix: str
    markers: list[ChapterMarker]
    waveform_peaks: list[float] | None
    cover_image: bytes | None
    # What may keep the file from playing, in an editor's words.
    notes: list[str]


Document = Feed | Transcript | ChapterList | Book | Article | Recording
