"""Linear model that scores how well a sentence answers a question."""

import re
from collections import Counter
from collections.abc import Collection, Iterator, Mapping
from typing import NamedTuple

from tangent.assistant.questions import AnswerType, Question, extract_word_pairs
from tangent.assistant.quoting import is_statement
from tangent.search.documents import Sentence
from tangent.search.models import SENTENCE_ID_STRIDE
from tangent.search.ranking import Hit
from tangent.text.sentences import count_words
from tangent.text.terms import extract_terms

# Every sentence of an item is about its title, so a title term says little about one sentence.
_TITLE_TERM_WEIGHT = 0.3
_PREFIX_LENGTH = 4
_FULL_LENGTH_WORD_COUNT = 25

_YEAR = r"(?:1\d{3}|20\d\d)"
_ANSWER_PATTERNS = {
    AnswerType.DATE: re.compile(
        rf"\b{_YEAR}s?\b|\b\d+ (?:BCE?|AD|CE)\b|\b(?:in|AD) \d{{3}}\b|centur|years ago|\b(?:January"
        r"|February|March|April|May|June|July|August|September|October|November|December)\b"
    ),
    AnswerType.QUANTITY: re.compile(
        rf"\b(?!{_YEAR}\b)\d+|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
        r"|twenty|thirty|forty|fifty|hundred|thousand|million|billion|half|dozen|twice)",
        re.IGNORECASE,
    ),
    AnswerType.PERSON: re.compile(r"(?<=\s)[A-Z][a-z]+"),
    AnswerType.PLACE: re.compile(r"\b(?:in|at|near|from|of) (?:the )?[A-Z]\w+|located"),
    AnswerType.REASON: re.compile(
        r"\b(?:because|due to|since|caused?|results?|reasons?|so that|in order to|therefore)\b"
    ),
    AnswerType.ADVICE: re.compile(r"\b(?:[Yy]our?|should|helps?|[Tt]ry|[Ss]tart)\b"),
}
_DEFINITION_PATTERN = re.compile(
    r"\b(?:(?:is|are|was|were) (?:an?|the|one of|any)|refers? to|means|defined as)\b"
)


class Features(NamedTuple):
    """Properties of one sentence, each from 0 to 1."""

    item_score: float
    title_coverage: float
    # Weighted shares of the question's terms, by where they are found.
    term_coverage: float
    rare_term_coverage: float
    prefix_coverage: float
    context_coverage: float
    heading_coverage: float
    word_pair_coverage: float
    has_expected_answer: float
    defines_subject: float
    earliness: float
    title_earliness: float
    length: float


WEIGHTS = Features(
    item_score=6.0,
    title_coverage=2.8,
    term_coverage=1.2,
    rare_term_coverage=4.3,
    prefix_coverage=2.0,
    context_coverage=2.3,
    heading_coverage=3.0,
    word_pair_coverage=1.7,
    has_expected_answer=2.1,
    defines_subject=2.8,
    earliness=0.8,
    title_earliness=1.1,
    length=0.3,
)


class ScoredSentence(NamedTuple):
    id: int
    features: Features
    terms: frozenset[str]
    # The question's terms that the sentence or its heading contains.
    matched_terms: frozenset[str]

    @property
    def score(self) -> float:
        return sum(value * weight for value, weight in zip(self.features, WEIGHTS, strict=True))


def score_sentences(
    question: Question,
    idf_by_term: Mapping[str, float],
    hit: Hit,
    item_score: float,
    sentences: Mapping[int, Sentence],
) -> Iterator[ScoredSentence]:
    """Score the statements among `sentences`, which belong to `hit` and are in id order."""
    weights = _normalize_weights(
        {
            term: idf * (_TITLE_TERM_WEIGHT if term in hit.metadata_terms else 1)
            for term, idf in idf_by_term.items()
        }
    )
    title_share = compute_coverage(idf_by_term, hit.metadata_terms)
    terms_by_id = {id_: frozenset(extract_terms(s.text)) for id_, s in sentences.items()}
    counts = Counter(term for terms in terms_by_id.values() for term in weights.keys() & terms)
    expects_value = question.answer_type in (AnswerType.DATE, AnswerType.QUANTITY)
    skipped_count = 0
    for sentence_id, sentence in sentences.items():
        if not is_statement(sentence):
            skipped_count += 1
            continue
        terms = terms_by_id[sentence_id]
        found = weights.keys() & terms
        missing = weights.keys() - terms
        in_heading = missing.intersection(extract_terms(sentence.section_title or ""))
        in_context = (missing - in_heading) & terms_by_id.get(sentence_id - 1, frozenset())
        prefixes = {term[:_PREFIX_LENGTH] for term in terms}
        shared_pairs = question.word_pairs & extract_word_pairs(sentence.text)
        definition = None if expects_value else _DEFINITION_PATTERN.search(sentence.text)
        earliness = 1 / (1 + sentence_id % SENTENCE_ID_STRIDE - skipped_count)
        features = Features(
            item_score=item_score,
            title_coverage=hit.title_coverage,
            term_coverage=sum(weights[term] for term in found),
            rare_term_coverage=sum(weights[term] / counts[term] ** 0.5 for term in found),
            prefix_coverage=sum(weights[t] for t in missing if t[:_PREFIX_LENGTH] in prefixes),
            context_coverage=sum(weights[term] for term in in_context),
            heading_coverage=sum(weights[term] for term in in_heading),
            word_pair_coverage=len(shared_pairs) / max(len(question.word_pairs), 1),
            has_expected_answer=_contains_expected_answer(question, weights, sentence.text),
            defines_subject=_compute_subject_overlap(definition, weights),
            earliness=earliness,
            title_earliness=earliness * title_share,
            length=min(count_words(sentence.text) / _FULL_LENGTH_WORD_COUNT, 1),
        )
        yield ScoredSentence(sentence_id, features, terms, frozenset(found | in_heading))


def compute_coverage(idf_by_term: Mapping[str, float], terms: Collection[str]) -> float:
    """Return the IDF share of the question's terms that are among `terms`."""
    total = sum(idf_by_term.values())
    return sum(idf for term, idf in idf_by_term.items() if term in terms) / total if total else 1


def _normalize_weights(weights: Mapping[str, float]) -> dict[str, float]:
    total = sum(weights.values())
    return {term: weight / total for term, weight in weights.items()}


def _contains_expected_answer(question: Question, terms: Collection[str], text: str) -> bool:
    """Return whether `text` has a date, name or the like that is not from the question itself."""
    pattern = _ANSWER_PATTERNS.get(question.answer_type)
    if pattern is None:
        return False
    candidates = (extract_terms(match) for match in pattern.findall(text))
    return any(not found or found[-1] not in terms for found in candidates)


def _compute_subject_overlap(definition: re.Match[str] | None, terms: Collection[str]) -> float:
    """Return the Jaccard similarity of the defined phrase and the question's terms."""
    if definition is None or not terms:
        return 0
    subject = set(extract_terms(definition.string[: definition.start()]))
    return len(subject.intersection(terms)) / len(subject.union(terms))
