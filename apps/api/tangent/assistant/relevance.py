"""Decides which search hits are about a question, as opposed to sharing words with it."""

from collections.abc import Sequence

from tangent.assistant.cues import contains_phrase
from tangent.assistant.passages import Passage
from tangent.assistant.questions import FACT_TYPES, AnswerType, Question, select_specific_terms
from tangent.search.postings import IndexReader
from tangent.search.ranking import Hit

MAX_SOURCE_COUNT = 7

# Rounded from a logistic regression, which docs/assistant.md describes.
_RELATIVE_BM25_WEIGHT = 2.2
_ABSOLUTE_BM25_WEIGHT = 1.2
_TITLE_COVERAGE_WEIGHT = 1.3
_REPETITION_WEIGHT = 0.6
_SUBJECT_WEIGHT = 1.0
_LEAD_SCORE_WEIGHT = 0.2
_EXACT_WORD_WEIGHT = 0.5
_VARIANT_WEIGHT = 1.7
_SUBJECT_POSITION_WEIGHT = 1.0
_EARLINESS_WEIGHT = 0.5
_INCIDENTAL_WEIGHT = -1.0
_MISSING_ANSWER_WEIGHT = -1.4
_SENTENCE_SCORE_FACTOR = 1.15
_MIN_CONFIDENCE = 8.0

_MIN_RELATED_BM25_RATIO = 0.3
_MIN_RELATED_COVERAGE = 0.45
_MIN_RELATED_SIMILARITY = 0.07
_MIN_CROSS_TOPIC_SIMILARITY = 0.12
_FULL_COVERAGE = 0.85
_MIN_MENTION_COUNT = 2
_LEADING_SOURCE_COUNT = 4


def compute_confidence(
    reader: IndexReader,
    question: Question,
    terms: Sequence[str],
    hit: Hit,
    passages: Sequence[Passage],
) -> float:
    """Return at least 1 when the best `hit` and the ranked `passages` justify an answer."""
    specific_terms = select_specific_terms(terms)
    lead, features = passages[0], passages[0].features
    # "Is tea healthy?" relates two things, and a sentence about only one of them is no answer.
    if question.expects_yes_or_no and len(specific_terms & lead.terms) < min(
        len(specific_terms), 2
    ):
        return 0
    total_idf = sum(entry.idf for entry in reader.load_postings(terms))
    # BM25 discounts a long item, however well one of its sentences matches.
    sentence_score = _SENTENCE_SCORE_FACTOR * total_idf * hit.sentence_coverage.max(initial=0)
    match_score = max(hit.bm25_score, float(sentence_score))
    mention_count = sum(
        p.item_id == lead.item_id and specific_terms <= p.matched_terms for p in passages
    )
    is_about_subject = lead.matched_terms.issuperset(terms) and (
        features.defines_subject == 1
        or features.subject_position == 1
        or contains_phrase(lead.sentence.text, specific_terms)
    )
    # "How do I make coffee?" shares only one real word with an item that mentions coffee.
    is_incidental = len(terms) > len(specific_terms) == 1 and specific_terms.isdisjoint(
        hit.metadata_terms
    )
    expects_cue = question.answer_type in (*FACT_TYPES, AnswerType.ADVICE)
    return (
        _RELATIVE_BM25_WEIGHT * match_score / total_idf
        + _ABSOLUTE_BM25_WEIGHT * match_score / reader.compute_idf(0)
        + _TITLE_COVERAGE_WEIGHT * hit.title_coverage
        + _REPETITION_WEIGHT * (mention_count >= _MIN_MENTION_COUNT)
        + _SUBJECT_WEIGHT * is_about_subject
        + _LEAD_SCORE_WEIGHT * lead.score
        + _EXACT_WORD_WEIGHT * features.exact_word_coverage
        + _VARIANT_WEIGHT * features.variant_coverage
        + _SUBJECT_POSITION_WEIGHT * features.subject_position
        + _EARLINESS_WEIGHT * features.earliness
        + _INCIDENTAL_WEIGHT * is_incidental
        + _MISSING_ANSWER_WEIGHT * (expects_cue and not features.has_expected_answer)
    ) / _MIN_CONFIDENCE


def filter_related_hits(hits: Sequence[Hit], terms: Sequence[str]) -> list[Hit]:
    """Return the best hit, and the others that match `terms` in the same sense."""
    specific_terms = select_specific_terms(terms)
    return [
        hit
        for hit in hits
        if hit is hits[0] or specific_terms <= hit.metadata_terms or _is_related(hit, hits[0])
    ]


def select_sources(hits: Sequence[Hit]) -> list[Hit]:
    """Return the best hits, including the best of each type, in their original order."""
    best_by_type = {hit.item_type: hit.item_id for hit in reversed(hits)}
    preferred_ids = [hit.item_id for hit in hits[:_LEADING_SOURCE_COUNT]]
    preferred_ids += [*best_by_type.values(), *(hit.item_id for hit in hits)]
    selected_ids = list(dict.fromkeys(preferred_ids))[:MAX_SOURCE_COUNT]
    return [hit for hit in hits if hit.item_id in selected_ids]


def _is_related(hit: Hit, best: Hit) -> bool:
    if hit.bm25_score < _MIN_RELATED_BM25_RATIO * best.bm25_score:
        return False
    # "Flow" has another sense in a history of aqueducts than in psychology.
    shares_metadata = not set(hit.metadata_term_ids).isdisjoint(best.metadata_term_ids)
    if not shares_metadata and hit.similarity_to_best < _MIN_CROSS_TOPIC_SIMILARITY:
        return False
    if (hit.sentence_coverage >= _FULL_COVERAGE).sum() >= _MIN_MENTION_COUNT:
        return True
    has_match = hit.sentence_coverage.max(initial=0) >= _MIN_RELATED_COVERAGE or hit.title_coverage
    return bool(has_match) and hit.similarity_to_best >= _MIN_RELATED_SIMILARITY
