"""Linear model that scores how well a sentence answers a question."""

import math
from collections import Counter
from collections.abc import Collection, Hashable, Iterable, Iterator, Mapping, Set
from functools import cached_property
from itertools import chain
from operator import mul
from typing import NamedTuple

from tangent.assistant import cues
from tangent.assistant.questions import (
    FACT_TYPES,
    AnswerType,
    Question,
    build_word_pairs,
    select_specific_terms,
)
from tangent.assistant.quoting import is_dependent, is_statement
from tangent.catalog.types import ItemType
from tangent.search.documents import PROSE_KINDS, Sentence
from tangent.search.models import SENTENCE_ID_STRIDE
from tangent.search.ranking import Hit
from tangent.text.terms import GENERIC_TERMS, convert_words_to_terms, extract_terms, split_words

# Every sentence of an item is about its title, so a title term says little about one sentence.
_WEAK_TERM_WEIGHT = 0.3
# Only an article opens with its summary; a recording or a book may open with anything.
_NARRATIVE_OPENING_WEIGHT = 0.4
_MIN_CUE_COVERAGE = 0.35
_SUBJECT_TERM_COUNT = 4
_FULL_LENGTH_TERM_COUNT = 14
_CENTRAL_TERM_COUNT = 6
_SINGLE_TERM_RARITY_EXPONENT = 0.25


class Features(NamedTuple):
    """Properties of one sentence, each from 0 to about 1."""

    item_score: float
    title_coverage: float
    # Weighted shares of the question's terms, by where they are found.
    term_coverage: float
    non_title_term_coverage: float
    rare_term_coverage: float
    variant_coverage: float
    previous_sentence_coverage: float
    # `previous_sentence_coverage`, if the sentence depends on the previous one.
    antecedent_coverage: float
    heading_coverage: float
    word_pair_coverage: float
    exact_word_coverage: float
    function_word_coverage: float
    has_expected_answer: float
    has_attribution: float
    gives_advice_or_reason: float
    defines_subject: float
    subject_position: float
    earliness: float
    # `earliness` over the number of terms: the opening suits a short question.
    brief_question_earliness: float
    opens_matching_section: float
    # The share of the question in the item's metadata, times `earliness` or for a key sentence.
    subject_earliness: float
    subject_summary: float
    has_position: float
    is_small_talk: float
    length: float


WEIGHTS = Features(
    item_score=5.5,
    title_coverage=3.2,
    term_coverage=-0.5,
    non_title_term_coverage=1.5,
    rare_term_coverage=6.0,
    variant_coverage=3.0,
    previous_sentence_coverage=2.4,
    antecedent_coverage=2.0,
    heading_coverage=3.5,
    word_pair_coverage=1.9,
    exact_word_coverage=0.5,
    function_word_coverage=0.9,
    has_expected_answer=2.2,
    has_attribution=1.0,
    gives_advice_or_reason=2.0,
    defines_subject=2.0,
    subject_position=0.3,
    earliness=0.0,
    brief_question_earliness=2.7,
    opens_matching_section=2.5,
    subject_earliness=0.6,
    subject_summary=1.5,
    has_position=2.0,
    is_small_talk=-2.0,
    length=0.3,
)


class ScoredSentence(NamedTuple):
    id: int
    terms: frozenset[str]
    # The question's terms that the sentence or its heading contains.
    matched_terms: frozenset[str]
    features: Features

    @property
    def score(self) -> float:
        return math.fsum(map(mul, self.features, WEIGHTS))


class ItemScorer:
    """Scores `sentences`, which belong to `hit` and are in id order."""

    def __init__(
        self,
        question: Question,
        idf_by_term: Mapping[str, float],
        hit: Hit,
        item_score: float,
        sentences: Mapping[int, Sentence],
    ) -> None:
        self._question = question
        self._hit = hit
        self._item_score = item_score
        self._sentences = sentences
        self._word_lists = {id_: split_words(s.text) for id_, s in sentences.items()}
        self._term_lists = {id_: convert_words_to_terms(w) for id_, w in self._word_lists.items()}
        self._subject_share = compute_coverage(idf_by_term, hit.metadata_terms)
        # An opening says what something is, not why it happens or what to do about it.
        asks_why_or_how = question.answer_type in (AnswerType.REASON, AnswerType.ADVICE)
        self._opening_relevance = 0 if asks_why_or_how else 1 / max(len(idf_by_term), 1)
        weights = {
            term: idf * (_WEAK_TERM_WEIGHT if term in hit.metadata_terms | GENERIC_TERMS else 1)
            for term, idf in idf_by_term.items()
        }
        self._weights = {term: weight / sum(weights.values()) for term, weight in weights.items()}
        self._non_title_weights = {
            term: compute_coverage(idf_by_term, {term})
            for term in idf_by_term.keys() - hit.metadata_terms
        }
        self._specific_terms = select_specific_terms(weights)
        counts = Counter(
            term
            for terms in self._term_lists.values()
            for term in self._specific_terms.intersection(terms)
        )
        # A term that many sentences of the item contain does little to choose between them.
        # With one term there is no other to prefer, and repetition is a sign of relevance.
        exponent = 0.5 if len(self._specific_terms) > 1 else _SINGLE_TERM_RARITY_EXPONENT
        self._rare_weights = {
            t: self._weights[t] / math.pow(counts[t] or 1, exponent) for t in self._specific_terms
        }

    def score_statements(self, candidate_ids: Set[int]) -> Iterator[ScoredSentence]:
        is_article = self._hit.item_type is ItemType.WIKI
        opening_weight = 1 if is_article else _NARRATIVE_OPENING_WEIGHT
        skipped_count = 0
        for sentence_id, sentence in self._sentences.items():
            if not is_statement(sentence):
                skipped_count += 1
            elif sentence_id in candidate_ids:
                statement_index = sentence_id % SENTENCE_ID_STRIDE - skipped_count
                yield self._score_sentence(sentence_id, opening_weight / (1 + statement_index))

    def _score_sentence(self, sentence_id: int, earliness: float) -> ScoredSentence:
        sentence, previous = self._sentences[sentence_id], self._sentences.get(sentence_id - 1)
        answer_type, question_terms = self._question.answer_type, self._weights.keys()
        terms = frozenset(self._term_lists[sentence_id])
        found, missing = question_terms & terms, question_terms - terms
        in_heading = missing.intersection(extract_terms(sentence.section_title or ""))
        in_previous = (missing - in_heading).intersection(self._term_lists.get(sentence_id - 1, ()))
        term_coverage = sum(self._weights[term] for term in found)
        # A name or a number can answer on its own; "because" or "try" needs the subject beside it.
        has_answer = (answer_type in FACT_TYPES or term_coverage >= _MIN_CUE_COVERAGE) and (
            cues.contains_expected_answer(sentence.text, answer_type, question_terms)
        )
        may_define = bool(found) and (
            answer_type is AnswerType.DESCRIPTION or (has_answer and answer_type in FACT_TYPES)
        )
        words = self._word_lists[sentence_id] if found else []
        previous_coverage = self._sum_rare_weights(in_previous)
        features = Features(
            item_score=self._item_score,
            title_coverage=self._hit.title_coverage,
            term_coverage=term_coverage,
            non_title_term_coverage=sum(self._non_title_weights.get(term, 0) for term in found),
            rare_term_coverage=self._sum_rare_weights(found),
            variant_coverage=self._sum_rare_weights(cues.find_variants(missing, terms)),
            previous_sentence_coverage=previous_coverage,
            antecedent_coverage=previous_coverage and previous_coverage * is_dependent(sentence),
            heading_coverage=self._sum_rare_weights(in_heading),
            word_pair_coverage=_compute_share(self._question.word_pairs, build_word_pairs(words)),
            exact_word_coverage=_compute_share(self._question.search_words, words),
            function_word_coverage=_compute_share(self._question.function_words, words),
            has_expected_answer=has_answer,
            has_attribution=cues.contains_attribution(sentence.text, answer_type, question_terms),
            gives_advice_or_reason=has_answer and answer_type not in FACT_TYPES,
            defines_subject=may_define
            and cues.compute_definition_overlap(sentence.text, question_terms),
            subject_position=self._compute_subject_position(sentence_id),
            earliness=earliness,
            brief_question_earliness=earliness * self._opening_relevance,
            opens_matching_section=self._match_heading(previous),
            subject_earliness=self._subject_share * earliness,
            subject_summary=self._subject_share * self._rate_as_summary(sentence, terms),
            has_position=sentence.start_sec is not None or sentence.segment_kind in PROSE_KINDS,
            is_small_talk=sentence.segment_kind not in PROSE_KINDS
            and cues.is_small_talk(sentence.text),
            length=min(len(terms) / _FULL_LENGTH_TERM_COUNT, 1),
        )
        return ScoredSentence(sentence_id, terms, frozenset(found | in_heading), features)

    def _match_heading(self, previous: Sentence | None) -> float:
        """Return the Jaccard similarity of a preceding heading and the question."""
        if previous is None or not previous.is_heading:
            return 0
        heading_terms = set(extract_terms(previous.text)) - self._hit.metadata_terms
        terms = self._weights.keys() - self._hit.metadata_terms
        return len(heading_terms & terms) / max(len(heading_terms | terms), 1)

    def _rate_as_summary(self, sentence: Sentence, terms: Set[str]) -> float:
        if not sentence.is_key or self._question.answer_type is not AnswerType.DESCRIPTION:
            return 0
        if self._weights or self._hit.item_type is ItemType.WIKI:
            return 0.4
        # The overview of a recording or a book opens with its most representative key sentence.
        return 0.8 + 0.2 * len(terms & self._central_terms)

    @cached_property
    def _central_terms(self) -> set[str]:
        counts = Counter(chain(*self._term_lists.values()))
        frequent = [term for term, _ in counts.most_common() if term not in GENERIC_TERMS]
        return {*frequent[:_CENTRAL_TERM_COUNT], *self._hit.title_terms}

    def _sum_rare_weights(self, terms: Set[str]) -> float:
        return sum(self._rare_weights.get(term, 0) for term in terms)

    def _compute_subject_position(self, sentence_id: int) -> float:
        """Return 1 for a sentence that starts with a question term, and less the later it comes."""
        for index, term in enumerate(self._term_lists[sentence_id]):
            if term in self._specific_terms:
                return _SUBJECT_TERM_COUNT / (_SUBJECT_TERM_COUNT + index)
        return 0


def compute_coverage(idf_by_term: Mapping[str, float], terms: Collection[str]) -> float:
    """Return the IDF share of the question's terms that are among `terms`; 1 if it has none."""
    total = sum(idf_by_term.values())
    return sum(idf for term, idf in idf_by_term.items() if term in terms) / total if total else 1


def _compute_share(expected: Collection[Hashable], present: Iterable[Hashable]) -> float:
    return len(set(expected).intersection(present)) / len(expected) if expected else 0
