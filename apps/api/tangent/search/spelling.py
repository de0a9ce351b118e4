"""Replacement of query words that no item contains."""

from collections.abc import Iterable, Sequence
from string import ascii_lowercase

from tangent.search.postings import IndexReader, TermPostings
from tangent.text.terms import convert_word_to_term

# Each correction costs about 500 stemmer calls and one query.
_MAX_CORRECTIONS = 3
_MAX_WORD_LENGTH = 24
_MIN_PREFIX_LENGTH = 3
_MAX_COMPLETIONS = 8


def correct_words(reader: IndexReader, words: Sequence[str], min_length: int) -> dict[str, str]:
    """Map each unknown word of at least `min_length` letters to an indexed term one edit away."""
    entries = reader.load_postings([convert_word_to_term(word) for word in words])
    unknown_words = [
        word
        for word, entry in zip(words, entries, strict=True)
        if not len(entry.postings)
        and word.isalpha()
        and min_length <= len(word) <= _MAX_WORD_LENGTH
    ]
    corrections = {}
    for word in unknown_words[:_MAX_CORRECTIONS]:
        # The uncached function keeps misspellings from evicting real words from the cache.
        variants = set(map(convert_word_to_term.__wrapped__, _generate_edits(word)))
        if candidates := _load_visible_entries(reader, reader.find_term_ids(variants)):
            # An edit that is not a word can still stem to a short term, so longer terms come first.
            corrections[word] = min(candidates, key=lambda e: (-len(e.term), e.idf)).term
    return corrections


def complete_word(reader: IndexReader, word: str) -> str | None:
    """Return the most frequent indexed term that starts with `word`, if `word` is unknown."""
    [entry] = reader.load_postings([convert_word_to_term(word)])
    if len(entry.postings) or len(word) < _MIN_PREFIX_LENGTH:
        return None
    candidates = _load_visible_entries(reader, reader.find_completions(word, _MAX_COMPLETIONS))
    return min(candidates, key=lambda entry: entry.idf).term if candidates else None


def _load_visible_entries(reader: IndexReader, terms: Iterable[str]) -> list[TermPostings]:
    return [entry for entry in reader.load_postings(sorted(terms)) if len(entry.postings)]


def _generate_edits(word: str) -> set[str]:
    """Return every deletion, transposition, substitution and insertion of one letter."""
    edits: set[str] = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.update((head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]))
        for letter in ascii_lowercase:
            edits.update((head + letter + tail[1:], head + letter + tail))
    return edits
