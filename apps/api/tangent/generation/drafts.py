"""Assembly of an `ItemDraft` from source text and generated content."""

import math
from collections.abc import Iterable
from dataclasses import replace

from tangent.catalog.drafts import ItemDraft, SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tangent.generation.types import GeneratedContent, SourceContent
from tangent.text.sentences import count_words

WORDS_PER_MINUTE = 230


def complete_draft(draft: ItemDraft, source: SourceContent, content: GeneratedContent) -> ItemDraft:
    """Return a copy of `draft` with its hook, summary, topics, reading time and all segments."""
    segments = [*content.segments, *build_source_segments(source)]
    return replace(
        draft,
        teaser_text=content.teaser_text,
        summary=content.summary,
        topics=content.topics,
        read_minutes=estimate_read_minutes(source.type, (s.body for s in segments)),
        segments=segments,
    )


def build_source_segments(source: SourceContent) -> list[SegmentDraft]:
    """Return the transcript lines or article sections. A book's full text is never a segment."""
    if source.type is ItemType.WIKI:
        return [
            SegmentDraft(SegmentKind.SECTION, section.body, section.title, level=section.level)
            for section in source.sections
        ]
    return [
        SegmentDraft(
            SegmentKind.TRANSCRIPT_LINE, line.text, start_sec=line.start_sec, speaker=line.speaker
        )
        for line in source.transcript
    ]


def estimate_read_minutes(item_type: ItemType, bodies: Iterable[str]) -> int | None:
    """Return the reading time of segment `bodies`, or None for audio and video."""
    if item_type in (ItemType.PODCAST, ItemType.VIDEO):
        return None
    return max(1, math.ceil(sum(map(count_words, bodies)) / WORDS_PER_MINUTE))
