"""Passages: the quotable, scored sentences of a question's sources."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import dropwhile

import numpy as np

from tangent.assistant.questions import FACT_TYPES, Question
from tangent.assistant.quoting import MAX_CONTEXT_SENTENCES, build_quotation, has_loose_reference
from tangent.assistant.scoring import Features, ItemScorer, ScoredSentence, compute_coverage
from tangent.catalog.types import ItemType
from tangent.generation.boilerplate import is_boilerplate
from tangent.search.documents import PROSE_KINDS, Sentence
from tangent.search.postings import IndexReader
from tangent.search.ranking import Hit, load_sentences
from tangent.text.terms import extract_terms

_LOOSE_REFERENCE_PENALTY = 1.0
_LONG_CONTEXT_PENALTY = 0.7
_MIN_FULL_READ_SCORE = 0.8
_MIN_SUBJECT_COVERAGE = 0.5
# How many sentences of each group are read from a leading source. A minor one gets half.
_MATCH_COUNT = 10
_OPENING_COUNT = 6
_HEADING_COUNT = 6
_KEY_SENTENCE_COUNT = 8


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
    has_context: bool
    has_loose_reference: bool
    features: Features
    score: float
    # The question's terms in the sentence or its heading.
    matched_terms: frozenset[str]
    # The IDF share of the question's terms in the sentence, its heading and the item's metadata.
    coverage: float

    @property
    def is_promotion(self) -> bool:
        """Whether the passage is an advertisement or a greeting. Slow, so it is tested last."""
        return self.sentence.segment_kind not in PROSE_KINDS and is_boilerplate(self.text)

    @property
    def is_summary(self) -> bool:
        """Whether the passage speaks for its whole item, as an article's first sentence does."""
        return self.sentence.is_key or self.features.earliness == 1


def load_passages(
    reader: IndexReader,
    question: Question,
    terms: Sequence[str],
    sources: Sequence[tuple[Hit, float]],
    *,
    is_brief: bool = False,
) -> list[Passage]:
    """Return the passages of `sources`, best first. Each source has a score from 0 to 1.

    `is_brief` reads fewer sentences of each source.
    """
    idf_by_term = {entry.term: entry.idf for entry in reader.load_postings(terms)}
    # The candidates of each source, and their ids together with those of their context.
    selections = []
    for hit, item_score in sources:
        is_minor = is_brief or item_score < _MIN_FULL_READ_SCORE
        is_subject = compute_coverage(idf_by_term, hit.metadata_terms) >= _MIN_SUBJECT_COVERAGE
        ids = _select_sentence_ids(reader, hit, 2 if is_minor else 1, is_subject=is_subject)
        context_ids = {id_ - n for id_ in ids for n in range(MAX_CONTEXT_SENTENCES + 1)}
        selections.append((ids, context_ids))
    sentences = load_sentences(reader, [id_ for _, group in selections for id_ in group])
    passages = []
    for (hit, item_score), (ids, context_ids) in zip(sources, selections, strict=True):
        item_sentences = {id_: sentences[id_] for id_ in sorted(context_ids) if id_ in sentences}
        scorer = ItemScorer(question, idf_by_term, hit, item_score, item_sentences)
        for scored in scorer.score_statements(ids):
            if passage := _build_passage(question, idf_by_term, hit, scored, item_sentences):
                passages.append(passage)
    passages.sort(key=lambda passage: -passage.score)
    return list(dropwhile(lambda passage: passage.is_promotion, passages))


def _select_sentence_ids(
    reader: IndexReader, hit: Hit, divisor: int, *, is_subject: bool
) -> set[int]:
    """Select the best matches and what follows them, and the outline of an item on the subject."""
    best = np.lexsort((~hit.layout["is_heading"], -hit.sentence_coverage))[
        : _MATCH_COUNT // divisor
    ]
    matches = best[hit.sentence_coverage[best] > 0]
    matching_headings = matches[hit.layout["is_heading"][matches]]
    groups = [
        matches,
        matches[: len(best) // 2] + 1,
        np.add.outer(matching_headings, np.arange(_OPENING_COUNT)).ravel(),
        np.arange(_OPENING_COUNT // divisor if hit.metadata_terms or is_subject else 0),
    ]
    if is_subject:
        is_visible = ~hit.layout["is_locked"] | reader.include_locked
        headings = np.flatnonzero(hit.layout["is_heading"] & is_visible)
        key_sentences = np.flatnonzero(hit.layout["is_key"] & is_visible)
        groups.append(headings[: _HEADING_COUNT // divisor] + 1)
        step = 1 + len(key_sentences) * divisor // (_KEY_SENTENCE_COUNT + 1)
        groups.append(key_sentences[::step])
    indexes = np.concatenate(groups).tolist()
    return {hit.get_sentence_id(index) for index in indexes if index < len(hit.layout)}


def _build_passage(
    question: Question,
    idf_by_term: Mapping[str, float],
    hit: Hit,
    scored: ScoredSentence,
    sentences: Mapping[int, Sentence],
) -> Passage | None:
    quotation = build_quotation(scored.id, sentences)
    if quotation is None:
        return None
    is_loose = has_loose_reference(quotation[0], hit.title_terms.union(idf_by_term))
    # The question itself explains "it" in "Zeno founded it", and the fact should come first.
    penalty = 0.0
    if is_loose and question.answer_type not in FACT_TYPES:
        quotation = build_quotation(scored.id, sentences, len(quotation)) or quotation
        penalty = _LOOSE_REFERENCE_PENALTY
    text = " ".join(quotation)
    return Passage(
        id=scored.id,
        text=text,
        sentence=sentences[scored.id],
        item_id=hit.item_id,
        item_type=hit.item_type,
        item_title=hit.title,
        terms=scored.terms if len(quotation) == 1 else frozenset(extract_terms(text)),
        has_context=len(quotation) > 1,
        has_loose_reference=is_loose,
        features=scored.features,
        score=scored.score
        - penalty
        - _LONG_CONTEXT_PENALTY * (len(quotation) > MAX_CONTEXT_SENTENCES),
        matched_terms=scored.matched_terms,
        coverage=compute_coverage(idf_by_term, scored.matched_terms | hit.metadata_terms),
    )
