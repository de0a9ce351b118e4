"""Orders passages into an answer: the lead, then points that vary in source and content."""

from collections import Counter
from collections.abc import Collection, Sequence

from tangent.assistant.evidence import Evidence
from tangent.assistant.models import Claim
from tangent.assistant.passages import Passage
from tangent.assistant.questions import FACT_TYPES
from tangent.text.sentences import count_words
from tangent.text.terms import extract_terms

MAX_ASPECT_COUNT = 6

_MIN_POINT_COVERAGE = 0.55
_MIN_POINT_TERM_COUNT = 4
_MAX_OVERLAP = 0.55
_MAX_ASPECT_LENGTH = 60

_SAME_ITEM_PENALTY = 3.5
_SAME_TYPE_PENALTY = 1.0
_SAME_SECTION_PENALTY = 0.5
_OVERLAP_PENALTY = 3.0
_KEY_SENTENCE_BONUS = 0.8
_NO_POSITION_PENALTY = 1.5
_EXTRA_WORD_PENALTY = 0.08
_PREFERRED_WORD_COUNT = 26


def select_passages(evidence: Evidence, earlier: Sequence[Claim], limit: int) -> list[Passage]:
    """Return up to `limit` passages that repeat neither each other nor the `earlier` claims."""
    used_ids = {source.sentence_id for claim in earlier for source in claim.sources}
    candidates = [passage for passage in evidence.passages if passage.id not in used_ids]
    said_terms = [frozenset(extract_terms(claim.text)) for claim in earlier]
    selected = [] if earlier else [candidates.pop(0)]
    said_terms += [passage.terms for passage in selected]
    overlaps = {p.id: 0.0 for p in candidates if _is_point(evidence, p, is_deeper=bool(earlier))}
    while len(selected) < limit:
        candidates = [passage for passage in candidates if passage.id in overlaps]
        for passage in candidates:
            for terms in said_terms:
                overlap = _compute_overlap(passage.terms, terms, evidence.terms)
                overlaps[passage.id] = max(overlaps[passage.id], overlap)
        candidates = [passage for passage in candidates if overlaps[passage.id] < _MAX_OVERLAP]
        best = max(
            candidates, key=lambda p: _score_point(p, selected, overlaps[p.id]), default=None
        )
        if best is None:
            break
        del overlaps[best.id]
        selected.append(best)
        said_terms = [best.terms]
    return selected


def select_aspects(
    evidence: Evidence, item_ids: Collection[str], seen_titles: set[str | None]
) -> list[str]:
    """Return the titles of relevant, unlocked sections of `item_ids`, except `seen_titles`."""
    seen_titles = set(seen_titles)
    item_counts: Counter[str] = Counter()
    ranked_titles = []
    for passage in evidence.passages:
        title = passage.sentence.section_title or ""
        is_relevant = passage.item_id in item_ids and passage.coverage >= _MIN_POINT_COVERAGE
        is_topic = len(title) <= _MAX_ASPECT_LENGTH and set(extract_terms(title)) - {
            *evidence.terms
        }
        if is_relevant and is_topic and not passage.sentence.is_locked and title not in seen_titles:
            seen_titles.add(title)
            ranked_titles.append((item_counts[passage.item_id], title))
            item_counts[passage.item_id] += 1
    ranked_titles.sort(key=lambda entry: entry[0])
    return [title for _, title in ranked_titles[:MAX_ASPECT_COUNT]]


def _is_point(evidence: Evidence, passage: Passage, *, is_deeper: bool) -> bool:
    if passage.coverage < _MIN_POINT_COVERAGE or len(passage.terms) < _MIN_POINT_TERM_COUNT:
        return False
    if evidence.question.answer_type in FACT_TYPES and not is_deeper:
        return passage.matched_terms >= evidence.passages[0].matched_terms
    return True


def _compute_overlap(
    first: frozenset[str], second: frozenset[str], query_terms: Sequence[str]
) -> float:
    """Return the share of the smaller set, without the query's terms, that both contain."""
    first, second = first.difference(query_terms), second.difference(query_terms)
    return len(first & second) / max(min(len(first), len(second)), 1)


def _score_point(passage: Passage, selected: Sequence[Passage], overlap: float) -> float:
    same_item = [other for other in selected if other.item_id == passage.item_id]
    sentence = passage.sentence
    has_position = sentence.start_sec is not None or sentence.section_title is not None
    return (
        3.0 * passage.features.item_score
        + 3.0 * passage.features.term_coverage
        + 1.5 * passage.features.heading_coverage
        + 1.0 * passage.features.has_expected_answer
        + 1.0 * passage.features.defines_subject
        + _KEY_SENTENCE_BONUS * sentence.is_key
        - _NO_POSITION_PENALTY * (not has_position)
        - _EXTRA_WORD_PENALTY * max(count_words(passage.text) - _PREFERRED_WORD_COUNT, 0)
        - _OVERLAP_PENALTY * overlap
        - _SAME_ITEM_PENALTY * len(same_item) ** 0.5
        - _SAME_TYPE_PENALTY * any(other.item_type is passage.item_type for other in selected)
        - _SAME_SECTION_PENALTY
        * any(o.sentence.section_title == sentence.section_title for o in same_item)
    )
