"""Catalog search: ranked cards, each with its best matching passage."""

from collections.abc import Collection

from tangent.catalog.cards import load_cards
from tangent.http.context import UserContext
from tangent.search.documents import Sentence, extract_title_terms
from tangent.search.postings import IndexReader
from tangent.search.ranking import MAX_QUERY_TERMS, WINDOW_SIZE, Hit, load_sentences, rank_items
from tangent.search.schemas import (
    MAX_RESULT_OFFSET,
    SearchPassage,
    SearchQuery,
    SearchResult,
    SearchResultList,
    TextSpan,
)
from tangent.search.spelling import complete_word, correct_words
from tangent.text.terms import WORD_PATTERN, convert_word_to_term, split_words

PAGE_SIZE = WINDOW_SIZE // 2

_MIN_CORRECTED_WORD_LENGTH = 4
_MAX_PASSAGE_LENGTH = 240
_LEADING_CONTEXT_LENGTH = 60


def search_catalog(context: UserContext, query: SearchQuery) -> SearchResultList:
    reader = IndexReader(context.session, include_locked=context.has_premium)
    terms = build_query_terms(reader, query.q)
    offset = int(query.cursor)
    window_index, start = divmod(offset, WINDOW_SIZE)
    window = rank_items(reader, terms, item_type=query.type, window_index=window_index)
    hits = window[start : start + PAGE_SIZE]
    cards = load_cards(context, [hit.item_id for hit in hits])
    passages = _load_passages(reader, hits, terms)
    next_offset = offset + len(hits)
    has_more = start + len(hits) < len(window) or len(window) == WINDOW_SIZE
    return SearchResultList(
        items=[
            SearchResult(**dict(cards[hit.item_id]), passage=passages.get(hit.item_id))
            for hit in hits
            if cards[hit.item_id].available
        ],
        next_cursor=str(next_offset) if has_more and next_offset < MAX_RESULT_OFFSET else None,
    )


def build_query_terms(reader: IndexReader, text: str) -> list[str]:
    """Return the distinct terms of `text`, with typos corrected and the last word completed."""
    words = list(dict.fromkeys(filter(convert_word_to_term, split_words(text))))[:MAX_QUERY_TERMS]
    if not words:
        return extract_title_terms(text)
    replacements = correct_words(reader, words, _MIN_CORRECTED_WORD_LENGTH)
    if completion := complete_word(reader, words[-1]):
        replacements[words[-1]] = completion
    return list(dict.fromkeys(replacements.get(w) or convert_word_to_term(w) for w in words))


def _load_passages(
    reader: IndexReader, hits: list[Hit], terms: Collection[str]
) -> dict[str, SearchPassage]:
    sentence_ids = {hit.item_id: _select_sentence_id(hit) for hit in hits if len(hit.layout)}
    sentences = load_sentences(reader, sentence_ids.values())
    return {
        item_id: _build_passage(sentences[sentence_id], terms)
        for item_id, sentence_id in sentence_ids.items()
        if sentence_id in sentences
    }


def _select_sentence_id(hit: Hit) -> int:
    """Select the earliest best match, preferring a sentence to a heading and unlocked text."""
    is_body = ~hit.layout["is_heading"]
    preference = hit.sentence_coverage + 1e-3 * is_body + 2e-3 * ~hit.layout["is_locked"]
    return hit.get_sentence_id(int(preference.argmax()))


def _build_passage(sentence: Sentence, terms: Collection[str]) -> SearchPassage:
    text = _truncate_around_match(sentence.text, terms)
    spans = []
    offset = 0
    for start, end in _find_matches(text, terms):
        spans.append(TextSpan(text=text[offset:start], is_match=False))
        spans.append(TextSpan(text=text[start:end], is_match=True))
        offset = end
    spans.append(TextSpan(text=text[offset:], is_match=False))
    values = {**sentence._asdict(), "text": text, "spans": [span for span in spans if span.text]}
    return SearchPassage.model_validate(values)


def _find_matches(text: str, terms: Collection[str]) -> list[tuple[int, int]]:
    matches = WORD_PATTERN.finditer(text)
    return [match.span() for match in matches if convert_word_to_term(match[0].lower()) in terms]


def _truncate_around_match(text: str, terms: Collection[str]) -> str:
    if len(text) <= _MAX_PASSAGE_LENGTH:
        return text
    match_start = next((start for start, _ in _find_matches(text, terms)), 0)
    start = text.rfind(" ", 0, max(match_start - _LEADING_CONTEXT_LENGTH, 0)) + 1
    excerpt = text[start : start + _MAX_PASSAGE_LENGTH]
    if start + _MAX_PASSAGE_LENGTH < len(text):
        excerpt = excerpt.rsplit(" ", 1)[0] + "…"
    return "…" + excerpt if start else excerpt
