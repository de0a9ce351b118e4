"""Extractive takeaways, chapters and chapter highlights of a book lens."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import SegmentKind
from tangent.generation.analysis import (
    Sentence,
    TermWeights,
    compute_part_weights,
    compute_term_weights,
)
from tangent.generation.quotation import quote_passages, quote_text
from tangent.generation.selection import Passage, select_claims, select_passages

MIN_CHAPTER_WORDS = 150
MAX_CHAPTER_WORDS = 300
TAKEAWAY_COUNT = 6
HIGHLIGHTS_PER_CHAPTER = 3
_TARGET_CHAPTER_WORDS = 230
_PASSAGE_WORDS = 35
# A lens never reproduces a chapter in full, even one shorter than MIN_CHAPTER_WORDS.
_MAX_SOURCE_SHARE = 0.8


def build_lens_segments(
    titles: Sequence[str],
    chapters: Sequence[Sequence[Sentence]],
    excluded: Collection[Sentence],
) -> list[SegmentDraft]:
    """Return the lens of a book. `chapters` holds the sentences of each of `titles`."""
    book_weights = compute_term_weights(s for chapter in chapters for s in chapter)
    takeaways = select_claims(chapters, book_weights, TAKEAWAY_COUNT, excluded)
    used_sentences = {*excluded, *takeaways}
    segments = [SegmentDraft(SegmentKind.TAKEAWAY, quote_text(s.text)) for s in takeaways]
    highlight_segments: list[SegmentDraft] = []
    for order, weights in enumerate(compute_part_weights(chapters)):
        chapter = chapters[order]
        highlights = select_claims([chapter], weights, HIGHLIGHTS_PER_CHAPTER, used_sentences)
        passages = _condense_chapter(chapter, weights, used_sentences, highlights)
        body = quote_passages(passages, "\n\n")
        segments.append(SegmentDraft(SegmentKind.CHAPTER, body, titles[order]))
        highlight_segments.extend(
            SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, quote_text(s.text), chapter_order=order)
            for s in chapter
            if s in highlights
        )
    return segments + highlight_segments


def _condense_chapter(
    chapter: Sequence[Sentence],
    weights: TermWeights,
    excluded: Collection[Sentence],
    highlights: Collection[Sentence],
) -> list[Passage]:
    source_words = sum(sentence.word_count for sentence in chapter)
    max_words = min(MAX_CHAPTER_WORDS, int(source_words * _MAX_SOURCE_SHARE))
    min_words = min(_TARGET_CHAPTER_WORDS, max(MIN_CHAPTER_WORDS, source_words // 3))
    passages = select_passages(
        chapter,
        weights,
        min_words=min_words,
        max_words=max_words,
        passage_words=_PASSAGE_WORDS,
        excluded=excluded,
        required=highlights,
    )
    if passages or not chapter:
        return passages
    # No whole sentence fits, as in verse or text without punctuation.
    opening_text = " ".join(chapter[0].text.split()[: max(1, max_words)])
    return [[replace(chapter[0], text=opening_text)]]
