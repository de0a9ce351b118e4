"""The input, output and interface of a content generator."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Protocol

from pydantic import BaseModel

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType

# Receives a label for the editor ("Writing takeaways") and the completed fraction, from 0 to 1.
ProgressCallback = Callable[[str, float], None]


class TranscriptLine(BaseModel):
    start_sec: float
    text: str
    speaker: str | None = None


class PublisherChapter(BaseModel):
    start_sec: float
    title: str


class TextSection(BaseModel):
    """A book chapter (`body` is plain text) or an article section (`body` is Markdown)."""

    title: str | None
    body: str
    # 1 for an article's untitled introduction, 2 and above for headings.
    level: int = 2


class SourceContent(BaseModel):
    """Everything that a generator reads. It is stored as JSON, for regeneration."""

    type: ItemType
    title: str
    # The publisher's description, as plain text with blank lines between paragraphs.
    description: str = ""
    categories: list[str] = []
    transcript: list[TranscriptLine] = []
    chapters: list[PublisherChapter] = []
    sections: list[TextSection] = []


@dataclass(slots=True)
class GeneratedContent:
    """`segments` excludes transcript lines and article sections, which are source text."""

    teaser_text: str
    summary: str
    topics: list[str]
    segments: list[SegmentDraft]
    # Remarks for the editor.
    notes: list[str] = field(default_factory=list)


def ignore_progress(label: str, fraction: float) -> None:
    """The `ProgressCallback` of callers that show no progress."""


class ContentGenerator(Protocol):
    def generate_content(
        self, source: SourceContent, report_progress: ProgressCallback = ignore_progress
    ) -> GeneratedContent:
        """Return the hook, summary, topics and segments for `source`. May take minutes."""
