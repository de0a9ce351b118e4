"""Orders passages into an answer: the lead, then points that vary in source and content."""

import math
from collections import Counter
from collections.abc import Collection, Sequence

from tangent.assistant.cues import contains_phrase
from tangent.assistant.evidence import Evidence
from tangent.assistant.models import Claim
from tangent.assistant.passages import Passage
from tangent.assistant.questions import FACT_TYPES, AnswerType, select_specific_terms
from tangent.assistant.quoting import MAX_CONTEXT_SENTENCES
from tangent.catalog.types import SegmentKind
from tangent.text.sentences import count_words
from tangent.text.terms import extract_terms

MAX_ASPECT_COUNT = 6

_MAX_ASPECT_LENGTH = 60
_MIN_POINT_COVERAGE = 0.55
_MIN_COMPOUND_COVERAGE = 0.9
_MIN_POINT_TERM_COUNT = 4
_MIN_POINT_WORD_COUNT = 8
_MIN_SUBJECT_POSITION = 0.45
_MIN_DEFINITION_OVERLAP = 0.6
_MAX_OVERLAP = 0.5
_PREFERRED_WORD_COUNT = 26
_MAX_FIRST_POINT_WORD_COUNT = 42


class _Point:
    """A candidate in a greedy selection by maximal marginal relevance."""

    def __init__(self, passage: Passage, query_terms: Sequence[str]) -> None:
        self.passage = passage
        self._merit = _compute_merit(passage)
        self._terms = passage.terms.difference(query_terms)
        self._overlap = 0.0

    def update_overlap(self, said_terms: Sequence[frozenset[str]]) -> float:
        """Return the highest overlap coefficient with anything said so far."""
        for terms in said_terms:
            overlap = len(self._terms & terms) / max(min(len(self._terms), len(terms)), 1)
            self._overlap = max(self._overlap, overlap)
        return self._overlap

    def compute_score(self, selected: Sequence[Passage]) -> float:
        same_type = [other for other in selected if other.item_type is self.passage.item_type]
        same_item_count = sum(other.item_id == self.passage.item_id for other in same_type)
        return self._merit - 3 * self._overlap - 3 * math.sqrt(same_item_count) - bool(same_type)


def select_passages(evidence: Evidence, earlier: Sequence[Claim], limit: int) -> list[Passage]:
    """Return up to `limit` passages that repeat neither each other nor the `earlier` claims."""
    selected = [] if earlier else evidence.passages[: evidence.lead_count]
    said_terms = [frozenset(extract_terms(claim.text)) for claim in earlier]
    said_terms += [passage.terms for passage in selected]
    used_ids = {source.sentence_id for claim in earlier for source in claim.sources}
    used_ids.update(passage.id for passage in selected)
    positioned_item_ids = {p.item_id for p in evidence.passages if p.features.has_position}
    # One word of a compound name, such as "invisible hand", means something else on its own.
    min_coverage = _MIN_COMPOUND_COVERAGE if _asks_about_compound(evidence) else 0
    candidates = [
        p
        for p in evidence.passages
        if p.id not in used_ids
        and p.coverage >= min_coverage
        and (p.features.has_position or p.item_id not in positioned_item_ids)
        and (_is_first_point(evidence, p) or (earlier and _is_deeper_point(evidence, p)))
    ]
    points = [_Point(passage, evidence.terms) for passage in candidates]
    while points and len(selected) < limit:
        points = [point for point in points if point.update_overlap(said_terms) < _MAX_OVERLAP]
        best = max(points, key=lambda point: point.compute_score(selected), default=None)
        if best is None:
            break
        points.remove(best)
        if not best.passage.is_promotion:
            selected.append(best.passage)
            said_terms = [best.passage.terms]
    return selected


def select_aspects(
    evidence: Evidence, item_ids: Collection[str], excluded_titles: Collection[str | None]
) -> list[str]:
    """Return the titles of relevant, unlocked sections of `item_ids`, alternating the items."""
    item_counts: Counter[str] = Counter()
    ranks: dict[str, int] = {}
    for passage in evidence.passages:
        title = passage.sentence.section_title or ""
        if (
            passage.item_id in item_ids
            and passage.coverage >= _MIN_POINT_COVERAGE
            and not passage.sentence.is_locked
            and title not in (*excluded_titles, *ranks)
            and len(title) <= _MAX_ASPECT_LENGTH
            and set(extract_terms(title)).difference(evidence.terms)
        ):
            ranks[title] = item_counts[passage.item_id]
            item_counts[passage.item_id] += 1
    return sorted(ranks, key=ranks.__getitem__)[:MAX_ASPECT_COUNT]


def _is_deeper_point(evidence: Evidence, passage: Passage) -> bool:
    lead = evidence.passages[0]
    repeats_definition = (
        passage is not lead
        and min(passage.features.defines_subject, lead.features.defines_subject)
        >= _MIN_DEFINITION_OVERLAP
    )
    # An item on another subject contributes only sentences that start with this one.
    is_on_subject = (
        passage.item_id == lead.item_id
        or passage.features.subject_earliness > 0
        or passage.features.subject_position >= _MIN_SUBJECT_POSITION
        or not evidence.terms
    )
    # In an item that the question names, a point may match as little as the lead does.
    is_named = passage.item_id == lead.item_id and lead.features.title_coverage == 1
    return (
        is_on_subject
        and passage.coverage >= min(_MIN_POINT_COVERAGE, lead.coverage if is_named else 1)
        and len(passage.terms) >= _MIN_POINT_TERM_COUNT
        and count_words(passage.text) >= _MIN_POINT_WORD_COUNT
        and not passage.has_loose_reference
        and not passage.features.is_small_talk
        and not (repeats_definition and passage.item_id == lead.item_id)
    )


def _is_first_point(evidence: Evidence, passage: Passage) -> bool:
    """A first answer is stricter than a deeper one: each point must address the question."""
    specific_terms = select_specific_terms(evidence.terms)
    if evidence.question.answer_type in FACT_TYPES:
        if not passage.features.has_expected_answer:
            return False
        follows_lead = 0 < passage.id - evidence.passages[0].id <= MAX_CONTEXT_SENTENCES
        is_same_section = passage.sentence.segment_id == evidence.passages[0].sentence.segment_id
        expected_terms = specific_terms | evidence.passages[0].matched_terms
        is_complete = expected_terms <= passage.terms and not passage.has_loose_reference
        # In a follow-up, a fact from another item is about something else.
        is_same_subject = not evidence.focus or passage.item_id == evidence.passages[0].item_id
        return (is_complete and is_same_subject) or (follows_lead and is_same_section)
    # Without terms, the subject of a passage is that of its item.
    subject_terms = specific_terms or set(extract_terms(passage.item_title))
    is_addressed = passage.is_summary or not subject_terms.isdisjoint(
        passage.matched_terms if specific_terms else passage.terms
    )
    is_brief = count_words(passage.text) <= _MAX_FIRST_POINT_WORD_COUNT
    return is_addressed and is_brief and _is_deeper_point(evidence, passage)


def _asks_about_compound(evidence: Evidence) -> bool:
    is_description = evidence.question.answer_type is AnswerType.DESCRIPTION
    return is_description and contains_phrase(evidence.passages[0].text, set(evidence.terms))


def _compute_merit(passage: Passage) -> float:
    """Score a supporting point by itself. Unlike the lead, it need not answer the question."""
    features = passage.features
    return (
        3.0 * features.item_score
        + 2.5 * features.term_coverage
        + 1.5 * features.heading_coverage
        + 1.5 * features.subject_position
        + 1.5 * features.has_expected_answer
        + 0.5 * features.defines_subject
        + 1.0 * features.subject_summary
        + 0.5 * passage.is_summary
        - 1.0 * passage.has_context
        # The text of a key moment is a caption for its title.
        - 1.5 * (passage.sentence.segment_kind == SegmentKind.KEY_MOMENT)
        - 0.08 * max(count_words(passage.text) - _PREFERRED_WORD_COUNT, 0)
    )
