"""Passages: the quotable, scored sentences of a question's sources."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from tangent.assistant.questions import FACT_TYPES, Question
from tangent.assistant.quoting import MAX_CONTEXT_SENTENCES, build_quotation, has_loose_reference
from tangent.assistant.scoring import Features, ItemScorer, compute_coverage
from tangent.catalog.types import ItemType
from tangent.search.documents import Sentence
from tangent.search.postings import IndexReader
from tangent.search.ranking import Hit, load_sentences
from tangent.text.terms import extract_terms

# How many sentences of each group are read from the best sources. The others get half.
_FULLY_READ_SOURCE_COUNT = 2
_MATCH_COUNT = 10
_OPENING_COUNT = 6
_HEADING_COUNT = 6
_KEY_SENTENCE_COUNT = 6


@dataclass(frozen=True, slots=True)
class Passage:
    # The id of the matching sentence. `text` may start with the sentences that it depends on.
    id: int
    text: str
    sentence: Sentence
    item_id: str
    item_type: ItemType
    item_title: str
    terms: frozenset[str]
    has_loose_reference: bool
    features: Features
    score: float
    # The question's terms in the sentence or its heading.
    matched_terms: frozenset[str]
    # The IDF share of the question's terms in the sentence, its heading and the item's metadata.
    coverage: float

    @property
    def is_summary(self) -> bool:
        """Whether the passage speaks for its whole item, as an article's first sentence does."""
        return self.sentence.is_key or self.features.earliness == 1


def load_passages(
    reader: IndexReader,
    question: Question,
    terms: Sequence[str],
    sources: Sequence[tuple[Hit, float]],
) -> list[Passage]:
    """Return the passages of `sources`, best first. Each source has a score from 0 to 1."""
    idf_by_term = {entry.term: entry.idf for entry in reader.load_postings(terms)}
    sentence_ids = [
        _select_sentence_ids(reader, hit, divisor=1 if index < _FULLY_READ_SOURCE_COUNT else 2)
        for index, (hit, _) in enumerate(sources)
    ]
    sentences = load_sentences(reader, [id_ for ids in sentence_ids for id_ in ids])
    passages: list[Passage] = []
    for (hit, item_score), ids in zip(sources, sentence_ids, strict=True):
        item_sentences = {id_: sentences[id_] for id_ in ids if id_ in sentences}
        passages += _build_passages(question, idf_by_term, hit, item_score, item_sentences)
    return sorted(passages, key=lambda passage: -passage.score)


def _select_sentence_ids(reader: IndexReader, hit: Hit, divisor: int) -> list[int]:
    """Select the best matches with their neighbors, and the sentences that summarize the item."""
    is_visible = ~hit.layout["is_locked"] | reader.include_locked
    best = np.argsort(-hit.sentence_coverage, kind="stable")[: _MATCH_COUNT // divisor]
    matches = best[hit.sentence_coverage[best] > 0]
    headings = np.flatnonzero(hit.layout["is_heading"] & is_visible)[: _HEADING_COUNT // divisor]
    matching_headings = matches[hit.layout["is_heading"][matches]]
    indexes = np.concatenate(
        [
            np.add.outer(matches, np.arange(-MAX_CONTEXT_SENTENCES, 2)).ravel(),
            np.add.outer(matching_headings, np.arange(_OPENING_COUNT)).ravel(),
            np.arange(_OPENING_COUNT // divisor),
            headings + 1,
            np.flatnonzero(hit.layout["is_key"] & is_visible)[-_KEY_SENTENCE_COUNT // divisor :],
        ]
    )
    in_range = indexes[(indexes >= 0) & (indexes < len(hit.layout))]
    return [hit.get_sentence_id(index) for index in np.unique(in_range).tolist()]


def _build_passages(
    question: Question,
    idf_by_term: Mapping[str, float],
    hit: Hit,
    item_score: float,
    sentences: Mapping[int, Sentence],
) -> Iterator[Passage]:
    for scored in ItemScorer(question, idf_by_term, hit, item_score, sentences).score_statements():
        quotation = build_quotation(scored.id, sentences)
        if quotation is None:
            continue
        is_loose = has_loose_reference(quotation[0], hit.title_terms.union(idf_by_term))
        # The question itself explains "it" in "Zeno founded it", and the fact should come first.
        if is_loose and question.answer_type not in FACT_TYPES:
            quotation = build_quotation(scored.id, sentences, len(quotation)) or quotation
        text = " ".join(quotation)
        yield Passage(
            id=scored.id,
            text=text,
            sentence=sentences[scored.id],
            item_id=hit.item_id,
            item_type=hit.item_type,
            item_title=hit.title,
            terms=scored.terms if len(quotation) == 1 else frozenset(extract_terms(text)),
            has_loose_reference=is_loose,
            features=scored.features,
            score=scored.score,
            matched_terms=scored.matched_terms,
            coverage=compute_coverage(idf_by_term, scored.matched_terms | hit.metadata_terms),
        )
