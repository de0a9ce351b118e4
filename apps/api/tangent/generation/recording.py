"""Extractive key moments, breakdown and insights of a podcast or video."""

from collections.abc import Collection, Sequence

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import SegmentKind
from tangent.generation.analysis import Sentence, compute_part_weights, compute_term_weights
from tangent.generation.outline import RecordingPart
from tangent.generation.quotation import quote_passages, quote_text
from tangent.generation.selection import select_claims, select_passages

_MIN_INSIGHT_COUNT = 4
_MAX_INSIGHT_COUNT = 10
_WORDS_PER_INSIGHT = 700
# The minimum word count of a part's body, that of a full passage, and the maximum.
_BODY_WORDS = {SegmentKind.KEY_MOMENT: (1, 14, 45), SegmentKind.BREAKDOWN: (50, 30, 110)}


def get_insight_count(parts: Sequence[RecordingPart]) -> int:
    word_count = sum(sentence.word_count for part in parts for sentence in part.sentences)
    return min(_MAX_INSIGHT_COUNT, max(_MIN_INSIGHT_COUNT, word_count // _WORDS_PER_INSIGHT))


def build_recording_segments(
    parts: Sequence[RecordingPart], part_kind: SegmentKind, excluded: Collection[Sentence]
) -> list[SegmentDraft]:
    """Return a `part_kind` segment for each part, and the insights, without `excluded`."""
    groups = [part.sentences for part in parts]
    weights = compute_term_weights(sentence for group in groups for sentence in group)
    insights = select_claims(groups, weights, get_insight_count(parts), excluded)
    min_words, passage_words, max_words = _BODY_WORDS[part_kind]
    used_sentences = {*excluded, *insights}
    segments = []
    for part, part_weights in zip(parts, compute_part_weights(groups), strict=True):
        passages = select_passages(
            part.sentences,
            part_weights,
            min_words=min_words,
            max_words=max_words,
            passage_words=passage_words,
            excluded=used_sentences,
        )
        body = quote_passages(passages, "\n\n")
        segments.append(SegmentDraft(part_kind, body, part.title, part.start_sec))
    return segments + [
        SegmentDraft(SegmentKind.INSIGHT, quote_text(insight.text), start_sec=insight.start_sec)
        for insight in sorted(insights, key=lambda insight: insight.start_sec or 0)
    ]
