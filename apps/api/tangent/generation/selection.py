"""Greedy selection of the sentences and passages that cover a text's main terms."""

import math
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from itertools import groupby

from tangent.generation.analysis import Sentence, TermWeights, has_terminal_punctuation
from tangent.generation.quality import is_quotable, score_generality, score_readability

# Consecutive sentences of one paragraph.
Passage = list[Sentence]

# A term's weight is multiplied by this each time a selected passage contains it.
_COVERED_TERM_DECAY = 0.5
# Below 1, so that a longer passage wins over a shorter one of the same term density.
_LENGTH_EXPONENT = 0.7
# Gives terms that occur once some weight, which matters in short texts.
_BASE_TERM_WEIGHT = 0.05
_MAX_PASSAGE_WORDS = 75
_MIN_CLAIM_TERMS = 4
_MAX_CLAIM_WORDS = 34


@dataclass(frozen=True, slots=True)
class _Candidate:
    passage: Passage
    terms: tuple[str, ...]
    word_count: int
    quality: float


def select_passages(
    sentences: Sequence[Sentence],
    weights: TermWeights,
    *,
    min_words: int,
    max_words: int,
    passage_words: int,
    excluded: Collection[Sentence] = (),
    required: Collection[Sentence] = (),
) -> list[Passage]:
    """Return passages in source order, at least `min_words` if possible and at most `max_words`.

    A passage opens with a self-contained sentence and continues until it has `passage_words`.
    Other sentences are used only when those passages do not reach `min_words`.
    """
    usable = {s for s in sentences if not s.is_boilerplate and s not in excluded}
    continuations = usable.difference(required)
    passages = [
        _extend_passage(sentences, index, passage_words, continuations)
        for index, sentence in enumerate(sentences)
        if sentence in usable and is_quotable(sentence)
    ]
    tiers = (
        (passage for passage in passages if passage[0] in required),
        passages,
        ([sentence] for sentence in sentences if sentence in usable),
    )
    selector = _GreedySelector(weights)
    for tier in tiers:
        if selector.word_count >= min_words:
            break
        candidates = [_create_passage_candidate(passage, passage_words) for passage in tier]
        while selector.word_count < min_words and selector.select_best(candidates, max_words):
            pass
    return merge_adjacent_sentences(sentences, selector.sentences)


def select_claims(
    groups: Sequence[Sequence[Sentence]],
    weights: TermWeights,
    count: int,
    excluded: Collection[Sentence] = (),
) -> list[Sentence]:
    """Return up to `count` general statements, best first, spread over `groups`."""
    group_indexes = {s: index for index, group in enumerate(groups) for s in group}
    candidates = [
        _create_claim_candidate(sentence)
        for sentence in group_indexes
        if sentence not in excluded and _is_claim(sentence)
    ]
    selector = _create_claim_selector(weights)
    claims: list[Sentence] = []
    while len(claims) < count:
        used_groups = {group_indexes[claim] for claim in claims}
        fresh_candidates = [c for c in candidates if group_indexes[c.passage[0]] not in used_groups]
        passage = selector.select_best(fresh_candidates) or selector.select_best(candidates)
        if not passage:
            break
        claims.extend(passage)
    return claims


def rank_claims(sentences: Iterable[Sentence], weights: TermWeights) -> list[Sentence]:
    """Sort `sentences` by centrality and generality, best first, ignoring redundancy."""
    selector = _create_claim_selector(weights)
    return sorted(sentences, key=lambda s: -selector.score_candidate(_create_claim_candidate(s)))


def _is_claim(sentence: Sentence) -> bool:
    return (
        len(sentence.terms) >= _MIN_CLAIM_TERMS
        and sentence.word_count <= _MAX_CLAIM_WORDS
        and "?" not in sentence.text
        and is_quotable(sentence)
    )


class _GreedySelector:
    def __init__(self, weights: TermWeights) -> None:
        self._weights = {term: weight + _BASE_TERM_WEIGHT for term, weight in weights.items()}
        self._texts: set[str] = set()
        self.sentences: set[Sentence] = set()
        self.word_count = 0

    def select_best(self, candidates: Iterable[_Candidate], max_words: float = math.inf) -> Passage:
        """Select the best candidate that is new and fits `max_words` in total, if there is one."""
        eligible_candidates = (
            candidate
            for candidate in candidates
            if self.word_count + candidate.word_count <= max_words
            and not any(sentence.text in self._texts for sentence in candidate.passage)
        )
        best = max(eligible_candidates, key=self.score_candidate, default=None)
        if best is None:
            return []
        for term in best.terms:
            self._weights[term] = self._weights.get(term, 0) * _COVERED_TERM_DECAY
        self._texts.update(sentence.text for sentence in best.passage)
        self.sentences.update(best.passage)
        self.word_count += best.word_count
        return best.passage

    def score_candidate(self, candidate: _Candidate) -> float:
        return candidate.quality * sum(self._weights.get(term, 0) for term in candidate.terms)


def _create_claim_selector(weights: TermWeights) -> _GreedySelector:
    # Squaring favours the central terms over a long list of minor ones.
    return _GreedySelector({term: weight**2 for term, weight in weights.items()})


def _create_claim_candidate(sentence: Sentence) -> _Candidate:
    return _create_candidate([sentence], score_generality(sentence))


def _create_passage_candidate(passage: Passage, passage_words: int) -> _Candidate:
    """Prefer a passage of full length that opens with a general statement."""
    length_factor = min(1, sum(sentence.word_count for sentence in passage) / passage_words)
    return _create_candidate(passage, length_factor * math.sqrt(score_generality(passage[0])))


def _create_candidate(passage: Passage, score_factor: float) -> _Candidate:
    word_count = sum(sentence.word_count for sentence in passage)
    readability = sum(map(score_readability, passage)) / len(passage)
    terms = tuple(dict.fromkeys(term for sentence in passage for term in sentence.terms))
    quality = score_factor * readability / word_count**_LENGTH_EXPONENT
    return _Candidate(passage, terms, word_count, quality)


def _extend_passage(
    sentences: Sequence[Sentence], start: int, passage_words: int, usable: Collection[Sentence]
) -> Passage:
    passage = [sentences[start]]
    word_count = passage[0].word_count
    for index in range(start + 1, len(sentences)):
        sentence = sentences[index]
        if (
            word_count >= passage_words
            or word_count + sentence.word_count > _MAX_PASSAGE_WORDS
            or sentence.paragraph_index != passage[0].paragraph_index
            or sentence not in usable
            or not has_terminal_punctuation(sentence.text)
        ):
            break
        passage.append(sentence)
        word_count += sentence.word_count
    return passage


def merge_adjacent_sentences(
    sentences: Sequence[Sentence], selected: Collection[Sentence]
) -> list[Passage]:
    runs = groupby(sentences, key=lambda s: s.paragraph_index if s in selected else None)
    return [list(run) for paragraph_index, run in runs if paragraph_index is not None]
