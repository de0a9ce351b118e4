"""Key-phrase titles for detected topic segments."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from itertools import groupby

from tangent.generation.analysis import Sentence, TermWeights, extract_subject_terms
from tangent.text.terms import split_words

_CLAUSE_BREAK = re.compile(r"[,;:!?()\"“”—–]|\.(?!\w)")
# With no part-of-speech tagger, a phrase counts as a noun phrase when it follows one of these.
_NOUN_MARKERS = frozenset(
    "a an the my your our their his her its of about with for in on from".split()  # noqa: SIM905
)
_NON_NOUN_ENDING = re.compile(r"(?:ly|[^e]ed|['’]\w+)$")
_VAGUE_NOUNS = frozenset(
    split_words(
        "people person folks show episode time today day year idea point part future latest"
    )
)
_MAX_PHRASE_WORDS = 3
_MIN_SINGLE_WORD_LENGTH = 3
# The second phrase of a title needs this share of the first one's score.
_MIN_SECOND_PHRASE_RATIO = 0.5
_MAX_TITLE_LENGTH = 48

_PhraseKey = tuple[str, ...]


def build_segment_titles(
    parts: Sequence[Sequence[Sentence]], part_weights: Sequence[TermWeights]
) -> list[str]:
    """Return a distinct title for each of `parts`, from its most distinctive noun phrases."""
    part_phrases = [list(_find_phrases(part)) for part in parts]
    noun_keys = {key for phrases in part_phrases for key, _, is_noun in phrases if is_noun}
    spellings: defaultdict[_PhraseKey, Counter[str]] = defaultdict(Counter)
    for phrases in part_phrases:
        for key, spelling, is_noun in phrases:
            spellings[key][spelling] += is_noun

    titles = []
    for index, (phrases, weights) in enumerate(zip(part_phrases, part_weights, strict=True)):
        counts = Counter(key for key, _, _ in phrases if key in noun_keys)
        keys = _choose_phrases(counts, weights)
        noun_keys.difference_update(keys)
        title = _join_phrases([spellings[key].most_common(1)[0][0] for key in keys])
        titles.append(title or f"Part {index + 1}")
    return titles


def _find_phrases(sentences: Sequence[Sentence]) -> Iterator[tuple[_PhraseKey, str, bool]]:
    """Yield the terms, the spelling and the noun evidence of each run of subject words."""
    for sentence in sentences:
        if sentence.is_boilerplate:
            continue
        for clause in _CLAUSE_BREAK.split(sentence.text):
            words = clause.split()
            start = 0
            for is_subject, group in groupby(words, lambda w: bool(extract_subject_terms(w))):
                run = list(group)
                is_marked = start > 0 and words[start - 1].lower() in _NOUN_MARKERS
                is_name = start > 0 and all(word[0].isupper() for word in run)
                start += len(run)
                spelling = " ".join(run)
                if is_subject and _is_phrase(run):
                    yield extract_subject_terms(spelling), spelling, is_marked or is_name


def _is_phrase(words: Sequence[str]) -> bool:
    return (
        len(words) <= _MAX_PHRASE_WORDS
        and len(words[-1]) >= _MIN_SINGLE_WORD_LENGTH
        and not _NON_NOUN_ENDING.search(words[-1])
        and not any(word[0].isdigit() for word in words)
        and not (len(words) == 1 and (words[0].endswith("ing") or words[0] in _VAGUE_NOUNS))
        and len({word.lower() for word in words}) == len(words)
    )


def _choose_phrases(counts: Counter[_PhraseKey], weights: TermWeights) -> list[_PhraseKey]:
    scores = {
        key: math.log(count + 0.5) * sum(weights.get(term, 0) for term in key)
        for key, count in counts.items()
    }
    ranked_keys = sorted(scores, key=lambda key: (counts[key] == 1, -scores[key]))
    if not ranked_keys:
        return []
    best_key = ranked_keys[0]
    second_keys = [
        key
        for key in ranked_keys
        if set(key).isdisjoint(best_key)
        and counts[key] > 1
        and scores[key] >= _MIN_SECOND_PHRASE_RATIO * scores[best_key]
    ]
    return [best_key, *second_keys[:1]]


def _join_phrases(phrases: Sequence[str]) -> str:
    title = " and ".join(phrases)
    if len(title) > _MAX_TITLE_LENGTH:
        title = phrases[0]
    return title[:1].upper() + title[1:]
