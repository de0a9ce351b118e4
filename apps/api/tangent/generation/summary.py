"""The summary of an item: the publisher's description, or sentences from the source.

A written summary tends to use each word at about the source's own rate. The count of a word in
such a summary is modelled as a Poisson variable, and passages are selected greedily, from a
shortlist of central statements, by the expected number of their words that it would contain.
"""

from bisect import bisect_right
from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from itertools import accumulate, chain, zip_longest
from statistics import fmean

import numpy as np
from numpy.typing import NDArray
from scipy.special import pdtrc

from tangent.generation.analysis import (
    Sentence,
    compute_term_weights,
    count_terms,
    has_terminal_punctuation,
)
from tangent.generation.boilerplate import is_non_content_title
from tangent.generation.quality import is_quotable, score_readability
from tangent.generation.selection import Passage, merge_adjacent_sentences, rank_claims
from tangent.text.sentences import count_words
from tangent.text.terms import convert_word_to_term, split_words

MAX_SUMMARY_WORDS = 80
_SUBJECT_TERM_BOOST = 1.3
# Even a short summary names the main subjects, so the most frequent terms get a minimum rate.
_KEY_TERM_COUNT = 10
_MIN_KEY_TERM_RATE = 0.5
_READABILITY_EXPONENT = 0.15
# The length of the shortlist, as a multiple of the summary's.
_SHORTLIST_RATIO = 30
_LENGTH_EXPONENT = 0.9
_MAX_LISTED_TITLES = 6
_MIN_OPENING_TERMS = 3
_MIN_CONTINUATION_WORDS = 8
# Frequent in speech and narration, and rare in a summary written in the present tense.
_CONVERSATIONAL_WORDS = frozenset(
    split_words("""
        i me my you your we our us i'm you're we're it's that's don't uh um mm yeah okay oh so just
        like well was were had s t m re ll ve d
    """)
)


def join_opening_sentences(candidates: Sequence[str]) -> str:
    """Return the start of a description or an introduction, without its headings and lists."""
    sentences: list[str] = []
    word_count = 0
    for sentence in filter(has_terminal_punctuation, candidates):
        word_count += count_words(sentence)
        if sentences and word_count > MAX_SUMMARY_WORDS:
            break
        sentences.append(sentence)
    return " ".join(sentences)


def describe_contents(part_titles: Sequence[str]) -> str:
    """Return a sentence that lists the first parts."""
    titles = [title for title in part_titles if not is_non_content_title(title)]
    ending = "; and more." if len(titles) > _MAX_LISTED_TITLES else "."
    return f"Covers: {'; '.join(titles[:_MAX_LISTED_TITLES])}{ending}" if titles else ""


def summarize_sentences(sentences: Sequence[Sentence], max_words: int) -> list[Passage]:
    """Return self-contained passages of at most `max_words` in total, in source order."""
    passages = list(_find_candidate_passages(sentences, _shortlist_openings(sentences, max_words)))
    if not passages:
        return []
    model = _OverlapModel(sentences, passages, max_words)
    lengths = np.array([sum(s.word_count for s in passage) for passage in passages])
    readabilities = np.array([fmean(map(score_readability, passage)) for passage in passages])
    qualities = readabilities**_READABILITY_EXPONENT / lengths**_LENGTH_EXPONENT
    openings = np.array([passage[0].text for passage in passages], dtype=object)
    selected: set[Sentence] = set()
    remaining_words = max_words
    while (scores := model.compute_gains() * qualities * (lengths <= remaining_words)).any():
        best_index = int(scores.argmax())
        model.add_passage(best_index)
        selected.update(passages[best_index])
        remaining_words -= lengths[best_index]
        qualities[openings == openings[best_index]] = 0
    return merge_adjacent_sentences(sentences, selected)


def _shortlist_openings(sentences: Sequence[Sentence], summary_words: int) -> set[Sentence]:
    """Return the most central and general statements."""
    statements = [
        s
        for s in sentences
        if len(s.terms) >= _MIN_OPENING_TERMS and "?" not in s.text and is_quotable(s)
    ]
    ranked = rank_claims(statements, compute_term_weights(sentences))
    word_totals = list(accumulate(sentence.word_count for sentence in ranked))
    return set(ranked[: bisect_right(word_totals, _SHORTLIST_RATIO * summary_words)])


def _find_candidate_passages(
    sentences: Sequence[Sentence], openings: Collection[Sentence]
) -> Iterator[Passage]:
    """Yield each of `openings`, alone and with a following sentence that depends on it."""
    for sentence, following in zip_longest(sentences, sentences[1:]):
        if sentence not in openings:
            continue
        yield [sentence]
        if (
            following
            and following.paragraph_index == sentence.paragraph_index
            and following.word_count >= _MIN_CONTINUATION_WORDS
            and not following.is_boilerplate
            and not is_quotable(following)
        ):
            yield [sentence, following]


class _OverlapModel:
    """The expected word overlap that each passage would add to the summary so far."""

    def __init__(
        self, sentences: Sequence[Sentence], passages: Sequence[Passage], summary_words: int
    ) -> None:
        tokens = {s: _tokenize(s.text) for s in sentences if not s.is_boilerplate}
        counts = Counter(chain.from_iterable(tokens.values()))
        subject_terms = count_terms(sentences)
        factors = [
            0 if token in _CONVERSATIONAL_WORDS else _SUBJECT_TERM_BOOST ** (token in subject_terms)
            for token in counts
        ]
        self._rates = np.array(list(counts.values())) * factors * summary_words / counts.total()
        self._summary_counts = np.zeros(len(counts), dtype=int)

        token_ids = {token: index for index, token in enumerate(counts)}
        key_ids = [token_ids[term] for term, _ in subject_terms.most_common(_KEY_TERM_COUNT)]
        self._rates[key_ids] = np.maximum(self._rates[key_ids], _MIN_KEY_TERM_RATE)
        # One row for each word of each passage; a rank counts its earlier uses in that passage.
        rows = [
            (passage_index, token_ids[token], rank)
            for passage_index, passage in enumerate(passages)
            for token, count in Counter(t for s in passage for t in tokens[s]).items()
            for rank in range(count)
        ]
        self._passage_indexes, self._token_ids, self._ranks = np.array(rows).T

    def compute_gains(self) -> NDArray[np.float64]:
        used_counts = self._summary_counts[self._token_ids] + self._ranks
        probabilities = pdtrc(used_counts, self._rates[self._token_ids])
        return np.bincount(self._passage_indexes, probabilities).astype(np.float64)

    def add_passage(self, passage_index: int) -> None:
        np.add.at(self._summary_counts, self._token_ids[self._passage_indexes == passage_index], 1)


def _tokenize(text: str) -> list[str]:
    return [convert_word_to_term(word) or word for word in split_words(text)]
