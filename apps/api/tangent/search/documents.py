"""Conversion of a catalog item to the sentences that the index stores."""

import re
from bisect import bisect_right
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemType, SegmentKind
from tangent.text.markdown import convert_markdown_to_text
from tangent.text.sentences import split_sentences
from tangent.text.terms import GENERIC_TERMS, extract_terms, split_words

PROSE_KINDS = {SegmentKind.SECTION, SegmentKind.CHAPTER}

# Body text comes first, so that a low sentence index means the opening of the item.
_KIND_ORDER = (
    SegmentKind.SECTION,
    SegmentKind.CHAPTER,
    SegmentKind.TRANSCRIPT_LINE,
    SegmentKind.BREAKDOWN,
    SegmentKind.KEY_MOMENT,
    SegmentKind.CHAPTER_HIGHLIGHT,
    SegmentKind.INSIGHT,
    SegmentKind.TAKEAWAY,
)
_TOPIC_TERM_SETS = [set(extract_terms(name)) - GENERIC_TERMS for name in TOPIC_NAMES.values()]
_KEY_KINDS = {SegmentKind.CHAPTER_HIGHLIGHT, SegmentKind.INSIGHT, SegmentKind.TAKEAWAY}
_OUTLINE_KINDS = {SegmentKind.KEY_MOMENT, SegmentKind.BREAKDOWN}
_QUOTED_PATTERN = re.compile(r"“?([^“”]+)”?")
_LIST_MARKER = r"(?:[-*+]|\d+\.) +"
_SHORT_LIST_PATTERN = re.compile(
    rf":\n+((?:{_LIST_MARKER}[^.\n]{{1,100}}\.?(?:\n|\Z)){{2,6}})(?!{_LIST_MARKER})"
)


class Sentence(NamedTuple):
    """The columns of `SearchSentence` after its id, in table order."""

    text: str
    is_locked: bool = False
    is_heading: bool = False
    is_key: bool = False
    segment_id: str | None = None
    segment_kind: str | None = None
    start_sec: float | None = None
    chapter_number: int | None = None
    section_title: str | None = None


@dataclass(frozen=True, slots=True)
class Document:
    item_number: int
    item_id: str
    item_type: ItemType
    title: str
    title_terms: list[str]
    # Terms of the creator and the topics. The first topic is the main one, and occurs twice.
    keyword_terms: list[str]
    sentences: list[Sentence]


def extract_title_terms(title: str) -> list[str]:
    """Return the terms of `title`. A title of stop words only ("It", "Who We Are") is one term."""
    return extract_terms(title) or list(filter(None, ["".join(split_words(title))]))


def is_topic_name(terms: Iterable[str]) -> bool:
    return set(terms) - GENERIC_TERMS in _TOPIC_TERM_SETS


def build_document(item: ContentItem, segments: Sequence[Segment]) -> Document:
    topics = [*item.topics[:1], *item.topics]
    keywords = " ".join([item.creator or "", *(TOPIC_NAMES[topic] for topic in topics)])
    summary = [Sentence(text, is_key=True) for text in _split_text(item.summary)]
    return Document(
        item_number=item.number,
        item_id=item.id,
        item_type=item.type,
        title=item.title,
        title_terms=extract_title_terms(item.title),
        keyword_terms=extract_terms(keywords),
        sentences=[*_split_segments(segments), *summary],
    )


def _split_segments(segments: Sequence[Segment]) -> Iterator[Sentence]:
    ordered = sorted(segments, key=lambda segment: (_KIND_ORDER.index(segment.kind), segment.order))
    chapters = [segment for segment in ordered if segment.kind == SegmentKind.CHAPTER]
    outline = sorted(
        (s for s in ordered if s.kind in _OUTLINE_KINDS and s.start_sec is not None),
        key=_get_start_sec,
    )
    for segment in ordered:
        is_locked = segment.locked
        section = _find_section(segment, chapters, outline)
        # An unlocked line must not reveal the title of the locked key moment that contains it.
        is_title_visible = is_locked or not section.locked
        is_in_chapter = section.kind == SegmentKind.CHAPTER
        cited_segment = section if is_in_chapter else segment
        location = (
            cited_segment.id,
            cited_segment.kind.value,
            segment.start_sec,
            section.order + 1 if is_in_chapter else None,
            section.title if is_title_visible else None,
        )
        if segment.title:
            yield Sentence(segment.title, is_locked, True, False, *location)
        is_markdown = segment.kind == SegmentKind.SECTION
        body = (
            convert_markdown_to_text(_inline_lists(segment.body)) if is_markdown else segment.body
        )
        for text in _split_text(body):
            yield Sentence(text, is_locked, False, segment.kind in _KEY_KINDS, *location)


def _split_text(text: str) -> list[str]:
    """Split `text`, dropping quotation marks that enclose whole sentences."""
    sentences = split_sentences(text)
    return [match[1] if (match := _QUOTED_PATTERN.fullmatch(s)) else s for s in sentences]


def _inline_lists(markdown: str) -> str:
    """Join a short list to the sentence that introduces it: neither is complete alone."""

    def join_entries(match: re.Match[str]) -> str:
        entries = [line.split(maxsplit=1)[-1].rstrip(".") for line in match[1].splitlines()]
        return f": {'; '.join(entries)}.\n"

    return _SHORT_LIST_PATTERN.sub(join_entries, markdown)


def _find_section(segment: Segment, chapters: list[Segment], outline: list[Segment]) -> Segment:
    """Return the chapter, key moment or breakdown section containing `segment`, or `segment`."""
    if segment.kind == SegmentKind.CHAPTER_HIGHLIGHT:
        return next((c for c in chapters if c.order == segment.chapter_order), segment)
    if segment.kind == SegmentKind.TRANSCRIPT_LINE:
        index = bisect_right(outline, _get_start_sec(segment), key=_get_start_sec)
        return outline[index - 1] if index else segment
    return segment


def _get_start_sec(segment: Segment) -> float:
    return segment.start_sec or 0.0
