"""Reads of the inverted index, and BM25 scoring."""

import math
from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from tangent.search.models import (
    POSTING_DTYPE,
    SearchBlock,
    SearchPostingList,
    SearchTerm,
)
from tangent.text.terms import GENERIC_TERMS

_BM25_K1 = 1.4
_BM25_B = 0.75
# A term that all of a handful of items contain is their subject, not a stop word.
_MIN_CORPUS_SIZE = 50
# In a small catalog, document frequency alone makes everyday words look distinctive.
_GENERIC_TERM_WEIGHT = 0.25

_SELECT_STATISTICS = select(
    func.coalesce(func.sum(SearchBlock.item_count), 0),
    func.coalesce(func.sum(SearchBlock.free_length), 0),
    func.coalesce(func.sum(SearchBlock.full_length), 0),
)
_SELECT_TERM_IDS = select(SearchTerm.text, SearchTerm.id).where(
    SearchTerm.text.in_(bindparam("terms", expanding=True))
)
_SELECT_POSTINGS = select(SearchPostingList.term_id, SearchPostingList.postings).where(
    SearchPostingList.block.in_(select(SearchBlock.block)),
    SearchPostingList.term_id.in_(bindparam("term_ids", expanding=True)),
)


@dataclass(frozen=True, slots=True)
class TermPostings:
    """The items in which the reader can see a term. `term_id` is 0 for an unknown term."""

    term: str
    term_id: int
    idf: float
    postings: NDArray[np.void]


class IndexReader:
    """The index as one tier sees it, for the duration of one request."""

    def __init__(self, session: Session, *, include_locked: bool) -> None:
        self.connection = session.connection()
        self.include_locked = include_locked
        self._frequency_field = "full_frequency" if include_locked else "free_frequency"
        self._length_field = "full_length" if include_locked else "free_length"
        self._postings_by_term: dict[str, TermPostings] = {}
        statistics = self.connection.execute(_SELECT_STATISTICS).one()
        self.item_count: int = statistics[0]
        total_length = statistics[2] if include_locked else statistics[1]
        self._mean_length = max(total_length, 1) / max(self.item_count, 1)

    def compute_idf(self, document_frequency: int) -> float:
        other_count = (
            max(self.item_count, _MIN_CORPUS_SIZE, document_frequency) - document_frequency
        )
        return math.log1p((other_count + 0.5) / (document_frequency + 0.5))

    def find_term_ids(self, terms: Collection[str]) -> dict[str, int]:
        rows = self.connection.execute(_SELECT_TERM_IDS, {"terms": list(terms)})
        return {row.text: row.id for row in rows}

    def find_completions(self, prefix: str, limit: int) -> list[str]:
        """Return the shortest terms that start with `prefix`."""
        statement = (
            select(SearchTerm.text)
            .where(SearchTerm.text.between(prefix, prefix + "\U0010ffff"))
            .order_by(func.length(SearchTerm.text))
            .limit(limit)
        )
        return list(self.connection.scalars(statement))

    def load_postings(self, terms: Sequence[str]) -> list[TermPostings]:
        """Return one entry for each of `terms`, in order."""
        if missing_terms := set(terms) - self._postings_by_term.keys():
            term_ids = self.find_term_ids(missing_terms)
            rows = self.connection.execute(_SELECT_POSTINGS, {"term_ids": list(term_ids.values())})
            blocks_by_term_id = defaultdict(list)
            for term_id, data in rows.all():
                blocks_by_term_id[term_id].append(data)
            for term in missing_terms:
                term_id = term_ids.get(term, 0)
                postings = np.frombuffer(b"".join(blocks_by_term_id[term_id]), POSTING_DTYPE)
                visible = postings.compress(postings[self._frequency_field] > 0)
                idf = self.compute_idf(len(visible))
                if term in GENERIC_TERMS:
                    idf *= _GENERIC_TERM_WEIGHT
                self._postings_by_term[term] = TermPostings(term, term_id, idf, visible)
        return [self._postings_by_term[term] for term in terms]

    def compute_bm25_scores(
        self, terms: Sequence[TermPostings], type_code: int | None
    ) -> NDArray[np.float64]:
        """Return the scores indexed by item number; 0 means no match."""
        last_number = max((t.postings["item_number"].max(initial=0) for t in terms), default=0)
        scores = np.zeros(last_number + 1)
        for term in terms:
            postings = term.postings
            if type_code is not None:
                postings = postings.compress(postings["type_code"] == type_code)
            frequencies = postings[self._frequency_field].astype(float)
            relative_lengths = postings[self._length_field] / self._mean_length
            saturation = _BM25_K1 * (1 - _BM25_B + _BM25_B * relative_lengths)
            scores[postings["item_number"]] += (
                term.idf * frequencies * (_BM25_K1 + 1) / (frequencies + saturation)
            )
        return scores
