"""Decides which search hits are about a question, as opposed to sharing words with it."""

from collections.abc import Sequence

from tangent.search.postings import IndexReader
from tangent.search.ranking import Hit

MAX_SOURCE_COUNT = 7

# A logistic regression on WikiQA and XQuAD, which docs/assistant.md describes.
_RELATIVE_BM25_WEIGHT = 1.7
_ABSOLUTE_BM25_WEIGHT = 1.7
_TITLE_COVERAGE_WEIGHT = 1.6
_MIN_CONFIDENCE = 4.5

_FULL_COVERAGE = 0.99
_MIN_RELATED_COVERAGE = 0.45
_MIN_RELATED_SIMILARITY = 0.06
_MIN_RELATED_BM25_RATIO = 0.3
_LEADING_SOURCE_COUNT = 4


def is_answerable(reader: IndexReader, terms: Sequence[str], hit: Hit) -> bool:
    """Return whether `hit` matches `terms` well enough to answer from it."""
    if len(terms) == 1:
        return True
    total_idf = sum(entry.idf for entry in reader.load_postings(terms))
    confidence = (
        _RELATIVE_BM25_WEIGHT * hit.bm25_score / total_idf
        + _ABSOLUTE_BM25_WEIGHT * hit.bm25_score / reader.compute_idf(0)
        + _TITLE_COVERAGE_WEIGHT * hit.title_coverage
    )
    return confidence >= _MIN_CONFIDENCE


def filter_related_hits(hits: Sequence[Hit], terms: Sequence[str]) -> list[Hit]:
    """Return the best hit, and the others that match the question in the same sense."""
    return [hit for hit in hits if hit is hits[0] or _is_related(hit, hits[0], terms)]


def select_sources(hits: Sequence[Hit]) -> list[Hit]:
    """Return the best hits, including the best of each type, in their original order."""
    best_by_type = {hit.item_type: hit.item_id for hit in reversed(hits)}
    preferred_ids = [hit.item_id for hit in hits[:_LEADING_SOURCE_COUNT]]
    preferred_ids += [*best_by_type.values(), *(hit.item_id for hit in hits)]
    selected_ids = list(dict.fromkeys(preferred_ids))[:MAX_SOURCE_COUNT]
    return [hit for hit in hits if hit.item_id in selected_ids]


def _is_related(hit: Hit, best: Hit, terms: Sequence[str]) -> bool:
    if hit.bm25_score < _MIN_RELATED_BM25_RATIO * best.bm25_score:
        return False
    if hit.metadata_terms >= set(terms):
        return True
    coverage = float(hit.sentence_coverage.max(initial=0))
    return coverage >= _FULL_COVERAGE or (
        (coverage >= _MIN_RELATED_COVERAGE or hit.title_coverage > 0)
        and hit.similarity_to_best >= _MIN_RELATED_SIMILARITY
    )
