"""Retrieval of the items and passages that answer a question, alone or in a conversation."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from tangent.assistant.models import Focus
from tangent.assistant.passages import Passage, load_passages
from tangent.assistant.question_terms import build_question_terms
from tangent.assistant.questions import (
    FACT_TYPES,
    AnswerType,
    Question,
    parse_question,
    replace_everyday_words,
    select_specific_terms,
    split_attribution,
    split_comparison,
)
from tangent.assistant.relevance import compute_confidence, filter_related_hits, select_sources
from tangent.assistant.scoring import compute_coverage
from tangent.catalog.types import ItemType
from tangent.search.documents import is_topic_name
from tangent.search.postings import IndexReader
from tangent.search.ranking import MAX_QUERY_TERMS, Hit, rank_items
from tangent.text.sentences import count_words
from tangent.text.terms import WORD_PATTERN, convert_word_to_term, extract_terms

MAX_SUBJECT_WORD_COUNT = 3

_NUMERIC_TYPES = {AnswerType.DATE, AnswerType.QUANTITY}
_LEAD_SOURCE_COUNT = 3
_COMPARED_PASSAGE_COUNT = 6
_FOCUS_SCORE_STEP = 0.08
_UNFOCUSED_SCORE = 0.7
_MIN_REFERENCE_COVERAGE = 0.5
_MIN_IMPLICIT_COVERAGE = 0.8


@dataclass(frozen=True, slots=True)
class Evidence:
    question: Question
    # The terms that passages were scored against; none for an overview or a comparison.
    terms: list[str]
    # Every hit that is related to the question, best first.
    hits: list[Hit] = field(default_factory=list)
    # The first passage answers the question.
    passages: list[Passage] = field(default_factory=list)
    has_answer: bool = False
    # The focus that the passages were read with, if any.
    focus: Focus | None = None
    # How many of `passages` open the answer: one for each subject of a comparison.
    lead_count: int = 1


def find_evidence(reader: IndexReader, text: str) -> Evidence:
    """Search the whole catalog."""
    return _add_supporting_passages(reader, find_lead_evidence(reader, text))


def find_lead_evidence(reader: IndexReader, text: str) -> Evidence:
    """Like `find_evidence`, but read only as much as the lead and `has_answer` depend on."""
    evidence = (
        _compare_subjects(reader, text)
        or _search_named_source(reader, text)
        or _search_text(reader, text)
    )
    if not evidence.has_answer and (paraphrase := replace_everyday_words(text)):
        return _search_text(reader, paraphrase)
    return evidence


def find_focused_evidence(reader: IndexReader, text: str, focus: Focus) -> Evidence:
    """Answer from the items of `focus` when they can, and from the whole catalog otherwise."""
    question = parse_question(text)
    terms = build_question_terms(reader, question)
    focused = _search_focus(reader, question, terms, focus, _MIN_REFERENCE_COVERAGE)
    if focused.has_answer:
        return focused
    general = find_lead_evidence(reader, text)
    return _add_supporting_passages(reader, general) if _stands_alone(general) else focused


def find_follow_up_evidence(reader: IndexReader, text: str, focus: Focus) -> Evidence:
    """Like `find_focused_evidence`, for a question that may also change the subject."""
    question = parse_question(text)
    general = find_lead_evidence(reader, text)
    if _names_item(general) and not question.has_reference:
        return _add_supporting_passages(reader, general)
    is_implicit = general.has_answer and not question.has_reference
    min_coverage = _MIN_IMPLICIT_COVERAGE if is_implicit else _MIN_REFERENCE_COVERAGE
    focused = _search_focus(
        reader, question, build_question_terms(reader, question), focus, min_coverage
    )
    if focused.has_answer or not _stands_alone(general):
        return focused
    return _add_supporting_passages(reader, general)


def build_focus(evidence: Evidence, text: str, item_ids: Sequence[str]) -> Focus:
    """Return the focus for the questions that follow an answer to `text` from `item_ids`."""
    numbers_by_id = {hit.item_id: hit.item_number for hit in evidence.hits}
    subject = evidence.focus.subject if evidence.focus else name_subject(evidence, text)
    return Focus(subject=subject, item_numbers=[numbers_by_id[item_id] for item_id in item_ids])


def name_subject(evidence: Evidence, text: str) -> str:
    """Return the short phrase of `text` that names its subject, or else the best hit's title."""
    best = evidence.hits[0]
    terms = set(map(convert_word_to_term, evidence.question.search_words))
    is_description = evidence.question.answer_type is AnswerType.DESCRIPTION
    if is_description and terms <= best.metadata_terms and (phrase := _find_phrase(text, terms)):
        return phrase
    if best.title_coverage == 1 and best.item_type is ItemType.WIKI:
        return best.title
    # A misspelled word is not among the evidence's terms, so it never becomes the subject.
    return _find_phrase(text, select_specific_terms(evidence.terms)) or best.title


def _find_phrase(text: str, terms: set[str]) -> str:
    """Return the part of `text` that spans `terms`, or "" if that is too long for a name."""
    words = [m for m in WORD_PATTERN.finditer(text) if convert_word_to_term(m[0].lower()) in terms]
    phrase = text[words[0].start() : words[-1].end()] if words else ""
    return phrase if count_words(phrase) <= MAX_SUBJECT_WORD_COUNT else ""


def _names_item(evidence: Evidence) -> bool:
    return evidence.has_answer and (evidence.hits[0].title_coverage > 0 or evidence.lead_count > 1)


def _stands_alone(evidence: Evidence) -> bool:
    """Return whether the question needs no context, unlike "who founded it?"."""
    return not evidence.question.has_reference or _names_item(evidence)


def _compare_subjects(reader: IndexReader, text: str) -> Evidence | None:
    """If `text` compares two subjects that the catalog covers, return a few passages on each."""
    sides = [_search_text(reader, subject) for subject in split_comparison(text)]
    if not sides or not all(map(_introduces_subject, sides)):
        return None
    first, second = (side.passages[:_COMPARED_PASSAGE_COUNT] for side in sides)
    leads = {passage.id: passage for passage in (first[0], second[0])}
    passages = leads | {p.id: p for p in (*first, *second) if p.id not in leads}
    hits = {hit.item_id: hit for side in sides for hit in side.hits}
    return Evidence(
        parse_question(text),
        [],
        list(hits.values()),
        list(passages.values()),
        has_answer=True,
        lead_count=len(leads),
    )


def _introduces_subject(evidence: Evidence) -> bool:
    """Return whether the lead defines the subject, or is from an item that is named after it."""
    return evidence.has_answer and any(
        lead.features.defines_subject or lead.features.subject_earliness
        for lead in evidence.passages[:1]
    )


def _search_named_source(reader: IndexReader, text: str) -> Evidence | None:
    """For "What does X say about Y?", return the passages about Y in the items about X, if any."""
    if not (parts := split_attribution(text)):
        return None
    source, question = _search_text(reader, parts[0]), parse_question(parts[1])
    terms = build_question_terms(reader, question)
    if not (source.has_answer and source.terms and terms):
        return None
    hits = source.hits[:_LEAD_SOURCE_COUNT]
    focus = Focus(subject="", item_numbers=[hit.item_number for hit in hits])
    evidence = _search_focus(reader, question, terms, focus, _MIN_IMPLICIT_COVERAGE)
    if not evidence.has_answer:
        return None
    item_ids = {hit.item_id for hit in hits}
    return replace(
        evidence,
        hits=[hit for hit in evidence.hits if hit.item_id in item_ids],
        passages=[passage for passage in evidence.passages if passage.item_id in item_ids],
        focus=None,
    )


def _search_text(reader: IndexReader, text: str) -> Evidence:
    """Return evidence whose passages come from the first few hits, which hold the lead."""
    question = parse_question(text)
    terms = build_question_terms(reader, question)
    ranked = rank_items(reader, terms, item_type=question.item_type)
    if question.item_type and not ranked:
        ranked = rank_items(reader, terms)
    if topic_evidence := _browse_topic(reader, question, terms, ranked):
        return topic_evidence
    sources = [(hit, hit.score / ranked[0].score) for hit in ranked[:_LEAD_SOURCE_COUNT]]
    passages = load_passages(reader, question, terms, sources)
    if not passages:
        return Evidence(question, terms)
    # The lead can be in a close runner-up that resembles the best hit too little to be related.
    item_ids = {passages[0].item_id, *(hit.item_id for hit in filter_related_hits(ranked, terms))}
    return Evidence(
        question,
        terms,
        hits=[hit for hit in ranked if hit.item_id in item_ids],
        passages=[passage for passage in passages if passage.item_id in item_ids],
        has_answer=compute_confidence(reader, question, terms, ranked[0], passages) >= 1,
    )


def _add_supporting_passages(reader: IndexReader, evidence: Evidence) -> Evidence:
    if not evidence.has_answer or not evidence.terms:
        return evidence
    read_ids = {passage.item_id for passage in evidence.passages}
    sources = [
        (hit, hit.score / evidence.hits[0].score)
        for hit in select_sources(evidence.hits)
        if hit.item_id not in read_ids
    ]
    passages = load_passages(reader, evidence.question, evidence.terms, sources, is_brief=True)
    return replace(evidence, passages=[*evidence.passages, *passages])


def _browse_topic(
    reader: IndexReader, question: Question, terms: list[str], ranked: list[Hit]
) -> Evidence | None:
    """For the name of a topic, return what its items are about instead of uses of the word."""
    topic_terms = select_specific_terms(terms)
    if not is_topic_name(terms) or any(hit.title_coverage == 1 for hit in ranked):
        return None
    hits = [hit for hit in ranked if topic_terms <= hit.metadata_terms]
    sources = [(hit, hit.score / hits[0].score) for hit in select_sources(hits)]
    passages = [
        passage
        for passage in load_passages(reader, question, [], sources, is_brief=True)
        if passage.is_summary and not passage.has_loose_reference
    ]
    return Evidence(question, [], hits, passages, has_answer=bool(passages))


def _search_focus(
    reader: IndexReader, question: Question, terms: list[str], focus: Focus, min_coverage: float
) -> Evidence:
    subject_terms = list(dict.fromkeys(extract_terms(focus.subject)))[:MAX_QUERY_TERMS]
    own_terms = [term for term in terms if term not in subject_terms]
    all_terms = [*own_terms, *subject_terms]
    ranked = rank_items(reader, all_terms, required_numbers=focus.item_numbers)
    focused = [hit for n in focus.item_numbers for hit in ranked if hit.item_number == n]
    focused_ids = {hit.item_id for hit in focused}
    if not own_terms and len(focused) == 1 and question.answer_type not in FACT_TYPES:
        # "What is this about?" has nothing to match, and no other item can answer it.
        passages = load_passages(reader, question, [], [(focused[0], 1)])
        return Evidence(question, [], focused, passages, has_answer=bool(passages), focus=focus)
    others = [h for h in filter_related_hits(ranked, all_terms) if h.item_id not in focused_ids]
    hits = select_sources([*focused, *others])
    sources = [
        (hit, 1 - _FOCUS_SCORE_STEP * index if hit.item_id in focused_ids else _UNFOCUSED_SCORE)
        for index, hit in enumerate(hits)
    ]
    own_idfs = {entry.term: entry.idf for entry in reader.load_postings(own_terms)}
    passages = [
        passage
        for passage in load_passages(reader, question, all_terms, sources)
        if compute_coverage(own_idfs, passage.matched_terms) >= min_coverage
        and (passage.item_id in focused_ids or passage.coverage >= _MIN_IMPLICIT_COVERAGE)
    ]
    # A bare "when?" or "who?" has no terms, so only the kind of answer can identify it.
    needs_fact = question.answer_type in (_NUMERIC_TYPES if own_terms else FACT_TYPES)
    leads = (p for p in passages if p.features.has_expected_answer or not needs_fact)
    lead = next((passage for passage in leads if passage.item_id in focused_ids), None)
    if lead is None:
        return Evidence(question, all_terms)
    passages = [lead, *(passage for passage in passages if passage is not lead)]
    return Evidence(question, all_terms, hits, passages, has_answer=True, focus=focus)
