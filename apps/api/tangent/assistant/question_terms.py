"""Conversion of a question's search words to index terms, with typos corrected."""

from tangent.assistant.questions import Question
from tangent.search.postings import IndexReader
from tangent.search.ranking import MAX_QUERY_TERMS
from tangent.search.spelling import correct_words
from tangent.text.terms import GENERIC_TERMS, convert_word_to_term

_MIN_CORRECTED_WORD_LENGTH = 5
# A shorter unknown word is often a real word, so its correction must have the same letters
# ("beter") or be a subject of some item.
_UNAMBIGUOUS_WORD_LENGTH = 9
_MIN_SUBJECT_FREQUENCY = 4


def build_question_terms(reader: IndexReader, question: Question) -> list[str]:
    words = question.search_words
    if len(words) > MAX_QUERY_TERMS:
        # A long message states its subject at the start or asks its question at the end.
        words = words[: MAX_QUERY_TERMS // 2] + words[-MAX_QUERY_TERMS // 2 :]
    corrections = {
        word: term
        for word, term in correct_words(reader, words, _MIN_CORRECTED_WORD_LENGTH).items()
        if len(word) >= _UNAMBIGUOUS_WORD_LENGTH
        or set(word) == set(term)
        or _is_subject(reader, word, term)
    }
    return list(dict.fromkeys(corrections.get(w) or convert_word_to_term(w) for w in words))


def _is_subject(reader: IndexReader, word: str, term: str) -> bool:
    [entry] = reader.load_postings([term])
    is_frequent = bool(entry.postings["full_frequency"].max() >= _MIN_SUBJECT_FREQUENCY)
    return is_frequent and term[0] == word[0] and term not in GENERIC_TERMS
