"""Division of a podcast or video into titled parts."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from tangent.catalog.types import ItemType, SegmentKind
from tangent.generation.analysis import Sentence, analyze_transcript, compute_part_weights
from tangent.generation.boilerplate import is_non_content_title
from tangent.generation.segmentation import find_topic_boundaries
from tangent.generation.titles import build_segment_titles
from tangent.generation.types import PublisherChapter, SourceContent

PART_KINDS = {ItemType.PODCAST: SegmentKind.KEY_MOMENT, ItemType.VIDEO: SegmentKind.BREAKDOWN}

# Publishers round chapter times, so a chapter's first sentence may start slightly before it.
_CHAPTER_TOLERANCE_SEC = 1.0
# A detected segment with a larger share of boilerplate words is an advertisement.
_MAX_BOILERPLATE_SHARE = 0.5


@dataclass(frozen=True, slots=True)
class RecordingPart:
    title: str
    start_sec: float
    sentences: list[Sentence]


def outline_recording(source: SourceContent) -> list[RecordingPart]:
    """Return the publisher's chapters if there are any, and detected topic segments otherwise."""
    sentences = analyze_transcript(source.transcript)
    if source.chapters:
        return _split_by_chapters(sentences, source.chapters)
    return _split_by_topic(sentences) if sentences else []


def _split_by_chapters(
    sentences: Sequence[Sentence], chapters: Sequence[PublisherChapter]
) -> list[RecordingPart]:
    parts = [
        RecordingPart(chapter.title, chapter.start_sec, [])
        for chapter in sorted(chapters, key=lambda chapter: chapter.start_sec)
    ]
    start_times = [part.start_sec - _CHAPTER_TOLERANCE_SEC for part in parts]
    for sentence in sentences:
        part = parts[max(0, bisect_right(start_times, sentence.start_sec or 0) - 1)]
        is_boilerplate = sentence.is_boilerplate or is_non_content_title(part.title)
        part.sentences.append(replace(sentence, is_boilerplate=is_boilerplate))
    return parts


def _split_by_topic(sentences: list[Sentence]) -> list[RecordingPart]:
    edges = [0, *find_topic_boundaries(sentences), len(sentences)]
    groups = [sentences[start:end] for start, end in pairwise(edges)]
    groups = [group for group in groups if not _is_advertisement(group)] or groups
    titles = build_segment_titles(groups, compute_part_weights(groups))
    return [
        RecordingPart(title, group[0].start_sec or 0, group)
        for title, group in zip(titles, groups, strict=True)
    ]


def _is_advertisement(sentences: Sequence[Sentence]) -> bool:
    boilerplate_words = sum(s.word_count for s in sentences if s.is_boilerplate)
    return boilerplate_words > _MAX_BOILERPLATE_SHARE * sum(s.word_count for s in sentences)
