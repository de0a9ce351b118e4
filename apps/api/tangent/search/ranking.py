"""Ranking of items: BM25 selects candidates, and their mutual similarity reorders them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from sqlalchemy import Row, bindparam, select

from tangent.catalog.types import ItemType
from tangent.search.documents import Sentence, extract_title_terms, is_topic_name
from tangent.search.models import (
    ITEM_TYPE_CODES,
    LAYOUT_DTYPE,
    SENTENCE_ID_STRIDE,
    SIGNATURE_DTYPE,
    TERM_ID_DTYPE,
    SearchDocument,
    SearchSentence,
)
from tangent.search.postings import IndexReader, TermPostings

# Candidates are reranked in consecutive windows of this size, so that pages never overlap.
WINDOW_SIZE = 40
MAX_QUERY_TERMS = 32

_MIN_RELATIVE_BM25 = 0.15
_FEEDBACK_WEIGHT = 2.0
_FEEDBACK_EXPONENT = 8
_NEIGHBOR_WEIGHT = 1.5
_NEIGHBOR_COUNT = 5
# Keeps the score of a candidate that resembles no other.
_SELF_AFFINITY = 1e-6
_SENTENCE_WEIGHT = 0.7
_TITLE_WEIGHT = 0.15
# For the name of a topic, its items come before those that only use the word.
_TOPIC_BONUS = 5.0
_EPSILON = 1e-9

_SELECT_DOCUMENTS = select(
    SearchDocument.item_number,
    SearchDocument.item_id,
    SearchDocument.item_type,
    SearchDocument.title,
    SearchDocument.metadata_term_ids,
    SearchDocument.signature,
    SearchDocument.layout,
    SearchDocument.sentence_term_ids,
).where(SearchDocument.item_number.in_(bindparam("item_numbers", expanding=True)))
_SELECT_SENTENCES = select(SearchSentence.__table__).where(
    SearchSentence.id.in_(bindparam("sentence_ids", expanding=True))
)


@dataclass(slots=True)
class Hit:
    item_number: int
    item_id: str
    item_type: ItemType
    title: str
    title_terms: frozenset[str]
    # The terms of the title, the creator and the topics, with repeats.
    metadata_term_ids: list[int]
    # The query terms among them.
    metadata_terms: frozenset[str]
    bm25_score: float
    # LAYOUT_DTYPE: one record per sentence.
    layout: NDArray[np.void]
    # The IDF share of the query terms in each sentence; 0 where the reader may not see it.
    sentence_coverage: NDArray[np.float64]
    # The share of the title's terms that the query contains.
    title_coverage: float
    score: float = 0.0
    similarity_to_best: float = 0.0

    def get_sentence_id(self, index: int) -> int:
        return self.item_number * SENTENCE_ID_STRIDE + index


def rank_items(
    reader: IndexReader,
    terms: Sequence[str],
    *,
    item_type: ItemType | None = None,
    window_index: int = 0,
    required_numbers: Collection[int] = (),
) -> list[Hit]:
    """Return one window of hits, best first, plus the indexed items among `required_numbers`."""
    entries = reader.load_postings(terms)
    type_code = None if item_type is None else ITEM_TYPE_CODES[item_type]
    bm25_scores = reader.compute_bm25_scores(entries, type_code)
    numbers = [*_select_window(bm25_scores, window_index), *required_numbers]
    rows = reader.connection.execute(_SELECT_DOCUMENTS, {"item_numbers": numbers}).all()
    if not rows:
        return []
    hits = _build_hits(reader, rows, entries, bm25_scores)
    similarities = _compute_similarities([row.signature for row in rows])
    scores = _compute_scores(hits, similarities)
    if is_topic_name(terms):
        scores += [_TOPIC_BONUS * _count_topic_tags(hit, entries) for hit in hits]
    for hit, score, similarity in zip(hits, scores, similarities[scores.argmax()], strict=True):
        hit.score, hit.similarity_to_best = float(score), float(similarity)
    return sorted(hits, key=lambda hit: (-hit.score, -hit.item_number))


def load_sentences(reader: IndexReader, sentence_ids: Collection[int]) -> dict[int, Sentence]:
    """Return the sentences among `sentence_ids` that exist and that the reader may see."""
    rows = reader.connection.execute(_SELECT_SENTENCES, {"sentence_ids": list(sentence_ids)})
    sentences = {row[0]: Sentence(*row[1:]) for row in rows.all()}
    return {
        sentence_id: sentence
        for sentence_id, sentence in sentences.items()
        if reader.include_locked or not sentence.is_locked
    }


def _select_window(scores: NDArray[np.float64], window_index: int) -> list[int]:
    numbers = np.flatnonzero(scores > _MIN_RELATIVE_BM25 * scores.max())
    end = (window_index + 1) * WINDOW_SIZE
    if len(numbers) > end:
        numbers = numbers[scores[numbers] >= np.partition(scores[numbers], -end)[-end]]
    ranked = numbers[np.lexsort((-numbers, -scores[numbers]))]
    window: list[int] = ranked[end - WINDOW_SIZE : end].tolist()
    return window


def _build_hits(
    reader: IndexReader,
    rows: Sequence[Row[*tuple[Any, ...]]],
    entries: Sequence[TermPostings],
    bm25_scores: NDArray[np.float64],
) -> list[Hit]:
    numbers, item_ids, item_types, titles, metadata, _, layouts, term_ids = zip(*rows, strict=True)
    layout = np.frombuffer(b"".join(layouts), LAYOUT_DTYPE)
    coverage = _compute_sentence_coverage(layout, b"".join(term_ids), entries)
    if not reader.include_locked:
        coverage[layout["is_locked"]] = 0
    terms_by_id = {entry.term_id: entry.term for entry in entries}
    hits = []
    end = 0
    for index, number in enumerate(numbers):
        start, end = end, end + len(layouts[index]) // LAYOUT_DTYPE.itemsize
        metadata_ids = np.frombuffer(metadata[index], TERM_ID_DTYPE).tolist()
        metadata_terms = frozenset(terms_by_id[id_] for id_ in terms_by_id.keys() & metadata_ids)
        title_terms = frozenset(extract_title_terms(titles[index]))
        hits.append(
            Hit(
                item_number=number,
                item_id=item_ids[index],
                item_type=item_types[index],
                title=titles[index],
                title_terms=title_terms,
                metadata_term_ids=metadata_ids,
                metadata_terms=metadata_terms,
                bm25_score=float(bm25_scores[number]) if number < len(bm25_scores) else 0,
                layout=layout[start:end],
                sentence_coverage=coverage[start:end],
                title_coverage=len(title_terms & metadata_terms) / max(len(title_terms), 1),
            )
        )
    return hits


def _count_topic_tags(hit: Hit, entries: Sequence[TermPostings]) -> int:
    """Return 2 if the query names the item's main topic or title, 1 for another topic, or 0."""
    return min(max(hit.metadata_term_ids.count(entry.term_id) for entry in entries), 2)


def _compute_sentence_coverage(
    layout: NDArray[np.void], term_id_data: bytes, entries: Sequence[TermPostings]
) -> NDArray[np.float64]:
    term_ids = np.frombuffer(term_id_data, TERM_ID_DTYPE)
    sentence_ends = layout["term_count"].cumsum(dtype=np.int64)
    coverage = np.zeros(len(layout))
    total_idf = sum(entry.idf for entry in entries)
    for entry in entries:
        positions = np.flatnonzero(term_ids == entry.term_id)
        # Buffered indexing adds once to a sentence, however often the term repeats in it.
        coverage[sentence_ends.searchsorted(positions, side="right")] += entry.idf / total_idf
    return coverage


def _compute_similarities(signature_blobs: list[bytes]) -> NDArray[np.float64]:
    """Return the pairwise TF-IDF cosines, with document frequencies taken among the candidates."""
    signatures = np.frombuffer(b"".join(signature_blobs), SIGNATURE_DTYPE)
    sizes = [len(blob) // SIGNATURE_DTYPE.itemsize for blob in signature_blobs]
    rows = np.repeat(np.arange(len(sizes)), sizes)
    _, columns, counts = np.unique(signatures["term_id"], return_inverse=True, return_counts=True)
    weights = np.log1p(signatures["frequency"]) * np.log1p(len(sizes) / counts[columns])
    weights /= np.sqrt(np.bincount(rows, weights**2))[rows]
    # A term of only one candidate contributes to the diagonal alone, so it needs no column.
    is_shared = (counts > 1)[columns]
    shared_columns = (counts > 1).cumsum()[columns[is_shared]]
    row_starts = rows[is_shared].searchsorted(np.arange(len(sizes) + 1))
    shape = (len(sizes), shared_columns.max(initial=0) + 1)
    vectors = csr_array((weights[is_shared], shared_columns, row_starts), shape=shape)
    # A dense product would start BLAS threads, which is far slower on a busy machine.
    similarities: NDArray[np.float64] = vectors @ vectors.toarray().T
    np.fill_diagonal(similarities, 1)
    return similarities


def _compute_scores(hits: list[Hit], similarities: NDArray[np.float64]) -> NDArray[np.float64]:
    bm25 = np.array([hit.bm25_score for hit in hits])
    bm25 /= bm25.max() + _EPSILON
    # Pseudo-relevance feedback: the similarity to the few best candidates.
    feedback_weights = bm25**_FEEDBACK_EXPONENT
    feedback = similarities @ feedback_weights / (feedback_weights.sum() + _EPSILON)
    # Score regularization: the weighted mean score of each candidate's nearest neighbors.
    affinities = similarities**2
    np.fill_diagonal(affinities, 0)
    cutoffs = np.sort(affinities)[:, [-min(_NEIGHBOR_COUNT, len(hits))]]
    affinities[affinities < cutoffs] = 0
    neighbors = (affinities @ bm25 + _SELF_AFFINITY * bm25) / (affinities.sum(1) + _SELF_AFFINITY)
    scores: NDArray[np.float64] = (
        bm25
        + _FEEDBACK_WEIGHT * feedback
        + _NEIGHBOR_WEIGHT * neighbors
        + _SENTENCE_WEIGHT * np.array([hit.sentence_coverage.max(initial=0) for hit in hits])
        + _TITLE_WEIGHT * np.array([hit.title_coverage for hit in hits])
    )
    return scores
