"""Retrieval of the items and passages that answer a question, alone or in a conversation."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from tangent.assistant.models import Focus
from tangent.assistant.passages import Passage, load_passages
from tangent.assistant.questions import Question, parse_question
from tangent.assistant.relevance import filter_related_hits, is_answerable, select_sources
from tangent.assistant.scoring import compute_coverage
from tangent.catalog.types import ItemType
from tangent.search.postings import GENERIC_TERMS, IndexReader
from tangent.search.ranking import MAX_QUERY_TERMS, Hit, rank_items
from tangent.search.spelling import correct_words
from tangent.text.sentences import count_words
from tangent.text.terms import WORD_PATTERN, convert_word_to_term, extract_terms

MAX_SUBJECT_WORD_COUNT = 3

_MIN_CORRECTED_WORD_LENGTH = 5
# A shorter unknown word is often a real word, so its correction must be a subject of some item.
_UNAMBIGUOUS_WORD_LENGTH = 9
_MIN_SUBJECT_FREQUENCY = 4
_FOCUS_SCORE_STEP = 0.08
_UNFOCUSED_SCORE = 0.7
_MIN_REFERENCE_COVERAGE = 0.5
_MIN_IMPLICIT_COVERAGE = 0.8


@dataclass(frozen=True, slots=True)
class Evidence:
    question: Question
    terms: list[str]
    # Every hit that is related to the question, best first.
    hits: list[Hit] = field(default_factory=list)
    # The first passage answers the question.
    passages: list[Passage] = field(default_factory=list)
    is_confident: bool = False
    # The focus that the passages were read with, if any.
    focus: Focus | None = None

    @property
    def has_answer(self) -> bool:
        return self.is_confident and bool(self.passages)


def find_evidence(reader: IndexReader, text: str) -> Evidence:
    """Search the whole catalog."""
    question = parse_question(text)
    return _search_catalog(reader, question, _build_terms(reader, question))


def find_focused_evidence(reader: IndexReader, text: str, focus: Focus) -> Evidence:
    """Answer from the items of `focus` when they can, and from the whole catalog otherwise."""
    question = parse_question(text)
    terms = _build_terms(reader, question)
    focused = _search_focus(reader, question, terms, focus, _MIN_REFERENCE_COVERAGE)
    if focused.has_answer:
        return focused
    general = _search_catalog(reader, question, terms)
    return general if _stands_alone(general) else focused


def find_follow_up_evidence(reader: IndexReader, text: str, focus: Focus) -> Evidence:
    """Like `find_focused_evidence`, for a question that may also change the subject."""
    question = parse_question(text)
    terms = _build_terms(reader, question)
    general = _search_catalog(reader, question, terms)
    if _names_item(general) and not question.has_reference:
        return general
    is_implicit = general.has_answer and not question.has_reference
    min_coverage = _MIN_IMPLICIT_COVERAGE if is_implicit else _MIN_REFERENCE_COVERAGE
    focused = _search_focus(reader, question, terms, focus, min_coverage)
    return general if not focused.has_answer and _stands_alone(general) else focused


def build_focus(evidence: Evidence, text: str, item_ids: Sequence[str]) -> Focus:
    """Return the focus for the questions that follow an answer to `text` from `item_ids`."""
    numbers_by_id = {hit.item_id: hit.item_number for hit in evidence.hits}
    subject = evidence.focus.subject if evidence.focus else name_subject(evidence, text)
    return Focus(subject=subject, item_numbers=[numbers_by_id[item_id] for item_id in item_ids])


def name_subject(evidence: Evidence, text: str) -> str:
    """Return the short phrase of `text` that names its subject, or else the best hit's title."""
    best = evidence.hits[0]
    specific_terms = set(evidence.terms) - GENERIC_TERMS
    terms = specific_terms & best.metadata_terms or specific_terms
    matches = [
        m for m in WORD_PATTERN.finditer(text) if convert_word_to_term(m[0].lower()) in terms
    ]
    phrase = text[matches[0].start() : matches[-1].end()] if matches else ""
    if best.title_coverage == 1 and best.item_type is ItemType.WIKI:
        return best.title
    return phrase if 0 < count_words(phrase) <= MAX_SUBJECT_WORD_COUNT else best.title


def _names_item(evidence: Evidence) -> bool:
    return evidence.has_answer and evidence.hits[0].title_coverage > 0


def _stands_alone(evidence: Evidence) -> bool:
    """Return whether the question needs no context, unlike "who founded it?"."""
    return not evidence.question.has_reference or _names_item(evidence)


def _build_terms(reader: IndexReader, question: Question) -> list[str]:
    words = question.search_words
    if len(words) > MAX_QUERY_TERMS:
        # A long message states its subject at the start or asks its question at the end.
        words = words[: MAX_QUERY_TERMS // 2] + words[-MAX_QUERY_TERMS // 2 :]
    corrections = {
        word: term
        for word, term in correct_words(reader, words, _MIN_CORRECTED_WORD_LENGTH).items()
        if len(word) >= _UNAMBIGUOUS_WORD_LENGTH or _is_subject(reader, word, term)
    }
    return list(dict.fromkeys(corrections.get(w) or convert_word_to_term(w) for w in words))


def _is_subject(reader: IndexReader, word: str, term: str) -> bool:
    [entry] = reader.load_postings([term])
    is_frequent = bool(entry.postings["full_frequency"].max() >= _MIN_SUBJECT_FREQUENCY)
    return is_frequent and term[0] == word[0] and term not in GENERIC_TERMS


def _search_catalog(reader: IndexReader, question: Question, terms: list[str]) -> Evidence:
    hits = filter_related_hits(rank_items(reader, terms), terms)
    if not hits:
        return Evidence(question, terms)
    sources = [(hit, hit.score / hits[0].score) for hit in select_sources(hits)]
    passages = load_passages(reader, question, terms, sources)
    return Evidence(question, terms, hits, passages, is_answerable(reader, terms, hits[0]))


def _search_focus(
    reader: IndexReader, question: Question, terms: list[str], focus: Focus, min_coverage: float
) -> Evidence:
    subject_terms = list(dict.fromkeys(extract_terms(focus.subject)))[:MAX_QUERY_TERMS]
    own_terms = [term for term in terms if term not in subject_terms]
    all_terms = [*own_terms, *subject_terms]
    ranked = rank_items(reader, all_terms, required_numbers=focus.item_numbers)
    focused = [hit for n in focus.item_numbers for hit in ranked if hit.item_number == n]
    others = [
        h for h in filter_related_hits(ranked, all_terms) if h.item_number not in focus.item_numbers
    ]
    hits = select_sources([*focused, *others])
    sources = [
        (hit, 1 - _FOCUS_SCORE_STEP * index if index < len(focused) else _UNFOCUSED_SCORE)
        for index, hit in enumerate(hits)
    ]
    own_idfs = {entry.term: entry.idf for entry in reader.load_postings(own_terms)}
    focused_ids = {hit.item_id for hit in focused}
    passages = [
        passage
        for passage in load_passages(reader, question, all_terms, sources)
        if compute_coverage(own_idfs, passage.matched_terms) >= min_coverage
    ]
    lead = next((passage for passage in passages if passage.item_id in focused_ids), None)
    if lead is None:
        return Evidence(question, all_terms)
    passages = [lead, *(passage for passage in passages if passage is not lead)]
    return Evidence(question, all_terms, hits, passages, is_confident=True, focus=focus)
