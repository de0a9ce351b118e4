"""Conversion of text to index terms, shared by search, the feed and the generators."""

import re
import unicodedata
from functools import lru_cache

import Stemmer

from tangent.text.word_lists import GENERIC_WORD_TEXT, IRREGULAR_FORMS, STOP_WORDS, TERMS_BY_WORD

# Letters and digits, with inner apostrophes so that "don't" and "Zeno's" are single words.
WORD_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")

_DOCTRINE_SUFFIX_PATTERN = re.compile(r"(?<=\w{4})is[mt]$")
_CONTRACTION_PATTERN = re.compile(r"'(?:s|re|ve|ll|d|m)$")
_MAX_WORD_LENGTH = 40


def split_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, stop words included."""
    return WORD_PATTERN.findall(text.lower())


def extract_terms(text: str) -> list[str]:
    """Return the stemmed terms of `text` in order, with repeats and without stop words."""
    return convert_words_to_terms(split_words(text))


def convert_words_to_terms(words: list[str]) -> list[str]:
    return list(filter(None, map(convert_word_to_term, words)))


@lru_cache(maxsize=100_000)
def convert_word_to_term(word: str) -> str:
    """Return the alphanumeric term of a lower-case `word`, or "" for a stop word."""
    word = _CONTRACTION_PATTERN.sub("", word.replace("’", "'"))
    if word in STOP_WORDS or word.endswith("n't") or len(word) > _MAX_WORD_LENGTH:
        return ""
    # Decomposition separates diacritics, which are not alphanumeric, from their letters.
    word = "".join(filter(str.isalnum, unicodedata.normalize("NFKD", word))).lower()
    if word in TERMS_BY_WORD:
        return TERMS_BY_WORD[word]
    # A Stemmer instance is not thread-safe, and constructing one costs about a microsecond.
    stem: str = Stemmer.Stemmer("english", 0).stemWord(IRREGULAR_FORMS.get(word, word))
    # Snowball keeps "-ism" and "-ist" on short stems, which separates "stoicism" from "stoic".
    return _DOCTRINE_SUFFIX_PATTERN.sub("", stem)


GENERIC_TERMS = frozenset(extract_terms(GENERIC_WORD_TEXT))
