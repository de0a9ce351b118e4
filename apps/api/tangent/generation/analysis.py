"""Conversion of transcripts and prose to sentences with the features that selection reads."""

import math
import re
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from tangent.generation.boilerplate import find_boilerplate_indexes
from tangent.generation.types import TranscriptLine
from tangent.text.sentences import count_words, split_sentences
from tangent.text.terms import extract_terms

# Frequent words that say nothing about a subject, beyond the stop words of search.
GENERIC_TERMS = frozenset(
    extract_terms("""
        actually ah alright anyway anywhere awesome back basically become bit call certainly come
        course definitely especially everybody everyone everything exactly feel get give go gonna
        good gosh gotta great guess guy hey hmm huh interesting keep kind kinda know least less like
        literally little look lot make maybe mean mm need never next nice nobody none nothing now
        obviously one pretty probably put right say see seem sometimes somewhere sort still stuff
        super sure take talk tell thee thing think thou thy totally try two use wanna want way well
        wow yep cool
    """)
)

_TERMINAL_PUNCTUATION = re.compile(r"""[.!?]["'”’)\]]*$""")
_PARAGRAPH_NUMBER = re.compile(r"^\s*(?:\d{1,3}(?:, ?\d{1,3})*\.|\(\d{1,3}\))\s+")
_MAX_MERGED_WORDS = 35

TermWeights = dict[str, float]


@dataclass(frozen=True, slots=True, eq=False)
class Sentence:
    """Compared by identity, so that a repeated sentence is distinct from its first occurrence."""

    text: str
    terms: tuple[str, ...]
    word_count: int
    # Equal for the sentences of one paragraph or one speaker turn.
    paragraph_index: int
    is_boilerplate: bool
    start_sec: float | None = None


def extract_subject_terms(text: str) -> tuple[str, ...]:
    return tuple(term for term in extract_terms(text) if term not in GENERIC_TERMS)


def has_terminal_punctuation(text: str) -> bool:
    return _TERMINAL_PUNCTUATION.search(text) is not None


def analyze_prose(text: str) -> list[Sentence]:
    """Return the sentences of `text`, whose paragraphs are separated by blank lines."""
    return [
        Sentence(sentence, extract_subject_terms(sentence), count_words(sentence), index, False)
        for index, paragraph in enumerate(text.split("\n\n"))
        for sentence in split_sentences(_PARAGRAPH_NUMBER.sub("", paragraph))
    ]


def analyze_transcript(lines: Sequence[TranscriptLine]) -> list[Sentence]:
    """Return the sentences of `lines`. Each has the start time of the line that it begins in."""
    parts: list[tuple[str, int, float]] = []
    turn_index = 0
    previous_speaker = None
    for line in _merge_unfinished_lines(lines):
        turn_index += line.speaker != previous_speaker
        previous_speaker = line.speaker
        parts.extend((text, turn_index, line.start_sec) for text in split_sentences(line.text))
    boilerplate_indexes = find_boilerplate_indexes([text for text, _, _ in parts])
    return [
        Sentence(
            text,
            extract_subject_terms(text),
            count_words(text),
            paragraph_index,
            is_boilerplate=index in boilerplate_indexes,
            start_sec=start_sec,
        )
        for index, (text, paragraph_index, start_sec) in enumerate(parts)
    ]


def _merge_unfinished_lines(lines: Sequence[TranscriptLine]) -> Iterator[TranscriptLine]:
    if not lines:
        return
    current = lines[0]
    for line in lines[1:]:
        if (
            has_terminal_punctuation(current.text)
            or line.speaker != current.speaker
            or count_words(current.text) >= _MAX_MERGED_WORDS
        ):
            yield current
            current = line
        else:
            current = current.model_copy(update={"text": f"{current.text} {line.text}"})
    yield current


def count_terms(sentences: Iterable[Sentence]) -> Counter[str]:
    return Counter(term for s in sentences if not s.is_boilerplate for term in s.terms)


def compute_term_weights(sentences: Iterable[Sentence]) -> TermWeights:
    """Weigh each term by its frequency in `sentences`, from 0 to 1."""
    return _normalize_weights({t: math.log(c) for t, c in count_terms(sentences).items()})


def compute_part_weights(parts: Sequence[Sequence[Sentence]]) -> list[TermWeights]:
    """Weigh each part's terms by TF-IDF over `parts`, from 0 to 1."""
    part_counts = [count_terms(part) for part in parts]
    part_frequencies = Counter(term for counts in part_counts for term in counts)
    return [
        _normalize_weights(
            {
                term: math.log(count + 0.5) * math.log(1 + len(parts) / part_frequencies[term])
                for term, count in counts.items()
            }
        )
        for counts in part_counts
    ]


def _normalize_weights(weights: TermWeights) -> TermWeights:
    max_weight = max(weights.values(), default=0) or 1
    return {term: weight / max_weight for term, weight in weights.items()}
