"""Conversion of the sample catalog's text and stored timings to item drafts."""

import re
from dataclasses import replace

from dev.catalog.recordings import MEDIA_DIRECTORY, Recording
from dev.catalog.sources import (
    ArticleSource,
    BookSource,
    Passage,
    PodcastSource,
    Source,
    VideoSource,
    read_sources,
)
from tangent.catalog.drafts import ItemDraft, SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tangent.generation.drafts import estimate_read_minutes

__all__ = ["MEDIA_DIRECTORY", "MEDIA_PREFIX", "load_sample_drafts"]

# The subdirectory of the server's media directory that holds a copy of `MEDIA_DIRECTORY`.
MEDIA_PREFIX = "sample"

SOURCE_NAME = "Tangent sample catalog (model-written)"

_SECTION_HEADING = re.compile(r"\n\n## (.+)\n\n")


def load_sample_drafts() -> dict[str, ItemDraft]:
    """Return the draft of every sample item by item id. Opens no media file."""
    return {source.id: _build_draft(source) for source in read_sources()}


def _build_draft(source: Source) -> ItemDraft:
    match source:
        case PodcastSource():
            return _build_timed_draft(
                source, ItemType.PODCAST, source.moments, SegmentKind.KEY_MOMENT
            )
        case VideoSource():
            return _build_timed_draft(source, ItemType.VIDEO, source.scenes, SegmentKind.BREAKDOWN)
        case BookSource():
            return _build_book_draft(source)
        case ArticleSource():
            return _build_article_draft(source)


def _build_base_draft(
    source: Source, item_type: ItemType, segments: list[SegmentDraft]
) -> ItemDraft:
    return ItemDraft(
        type=item_type,
        title=source.title,
        source_ref=f"sample:{source.id}",
        topics=source.topics,
        summary=source.summary,
        teaser_text=source.teaser,
        creator=source.creator,
        read_minutes=estimate_read_minutes(item_type, (segment.body for segment in segments)),
        featured=source.featured,
        segments=segments,
    )


def _build_timed_draft(
    source: PodcastSource | VideoSource,
    item_type: ItemType,
    passages: list[Passage],
    passage_kind: SegmentKind,
) -> ItemDraft:
    [recording] = source.recordings
    timing = recording.read_timing()
    segments = [SegmentDraft(SegmentKind.INSIGHT, insight) for insight in source.insights]
    for passage, starts_sec in zip(passages, timing.line_starts_sec, strict=True):
        segments.append(SegmentDraft(passage_kind, passage.body, passage.title, starts_sec[0]))
        segments.extend(
            SegmentDraft(
                SegmentKind.TRANSCRIPT_LINE, line.text, start_sec=start_sec, speaker=line.speaker
            )
            for line, start_sec in zip(passage.lines, starts_sec, strict=True)
        )
    return replace(
        _build_base_draft(source, item_type, segments),
        media_url=_get_media_url(recording),
        duration_sec=round(timing.duration_sec),
        waveform_peaks=timing.waveform_peaks,
    )


def _build_book_draft(source: BookSource) -> ItemDraft:
    segments = [SegmentDraft(SegmentKind.TAKEAWAY, takeaway) for takeaway in source.takeaways]
    for order, (chapter, recording) in enumerate(
        zip(source.chapters, source.recordings, strict=True)
    ):
        segments.append(
            SegmentDraft(
                SegmentKind.CHAPTER,
                chapter.text,
                chapter.title,
                media_url=_get_media_url(recording),
                duration_sec=round(recording.read_timing().duration_sec),
            )
        )
        segments.extend(
            SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, highlight, chapter_order=order)
            for highlight in chapter.highlights
        )
    return _build_base_draft(source, ItemType.BOOK, segments)


def _build_article_draft(source: ArticleSource) -> ItemDraft:
    introduction, *parts = _SECTION_HEADING.split(source.body)
    segments = [SegmentDraft(SegmentKind.SECTION, introduction, level=1)]
    segments.extend(
        SegmentDraft(SegmentKind.SECTION, body, title, level=2)
        for title, body in zip(parts[::2], parts[1::2], strict=True)
    )
    return replace(
        _build_base_draft(source, ItemType.WIKI, segments),
        source_name=SOURCE_NAME,
    )


def _get_media_url(recording: Recording) -> str:
    return f"{MEDIA_PREFIX}/{recording.file_name}"
