"""Assignment of a second to the insights and the summary of a recording, which have none."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from tangent.search.documents import Sentence
from tangent.text.terms import GENERIC_TERMS

_MIN_SHARED_TERM_COUNT = 2


def assign_start_times(
    sentences: Sequence[Sentence], sentence_terms: Sequence[Sequence[str]]
) -> list[Sentence]:
    """Give each untimed sentence the `start_sec` of the timed one that shares most rare terms."""
    timed_indexes_by_term = defaultdict(list)
    for index, sentence in enumerate(sentences):
        if sentence.start_sec is not None:
            for term in set(sentence_terms[index]) - GENERIC_TERMS:
                timed_indexes_by_term[term].append(index)
    result = list(sentences)
    for index, sentence in enumerate(sentences):
        if sentence.start_sec is None and timed_indexes_by_term:
            terms = sorted(timed_indexes_by_term.keys() & sentence_terms[index])
            match_index = _find_best_match([timed_indexes_by_term[term] for term in terms])
            if match_index is not None:
                result[index] = sentence._replace(start_sec=sentences[match_index].start_sec)
    return result


def _find_best_match(index_lists: list[list[int]]) -> int | None:
    """Return the index in most of `index_lists`, where a shorter list has more weight."""
    counts: Counter[int] = Counter()
    scores: dict[int, float] = defaultdict(float)
    for indexes in index_lists:
        counts.update(indexes)
        for index in indexes:
            scores[index] += len(indexes) ** -0.5
    candidates = [index for index in sorted(counts) if counts[index] >= _MIN_SHARED_TERM_COUNT]
    return max(candidates, key=scores.__getitem__, default=None)
