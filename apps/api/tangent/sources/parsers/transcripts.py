"""Merging of cues into sentence-length lines with speakers."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import replace
from itertools import groupby, pairwise
from typing import NamedTuple

from tangent.sources.errors import SourceError
from tangent.sources.parsers.documents import Cue, Line, Transcript
from tangent.text.sentences import count_words, split_sentences

_MIN_LINE_WORD_COUNT = 3
_MAX_LINE_WORD_COUNT = 50
# The range of lengths of the pieces that a longer sentence is split into.
_PIECE_WORD_COUNTS = range(12, 32)
_SENTENCE_PAUSE_SEC = 0.7
_LONG_PAUSE_SEC = 5
_SECONDS_PER_WORD = 0.4
_MAX_OVERLAP_WORD_COUNT = 60
_MIN_ROLLING_CUE_SHARE = 0.4

_NAME_WORD = r"[^\W\da-z][\w.'’-]*"
_SPEAKER_LABEL = re.compile(
    rf"\[?({_NAME_WORD}(?: (?:{_NAME_WORD}|\d+|van|von|de|der)){{0,3}})"
    r"(?: \([\w -]{1,20}\))?\]?:(?: |$)"
)
_TURN_MARKER = re.compile(r"^(?:>>+|[-–—] )\s*")
_FIRST_PERSON = re.compile(r"I\b")
_CLAUSE_OPENERS = {"and", "but", "so", "because", "which", "when", "if", "then", "now"}


class _Word(NamedTuple):
    text: str
    start_sec: float
    # The silence before the word; None unless the word is the first of its cue.
    pause_sec: float | None


def build_transcript(cues: list[Cue]) -> Transcript:
    cues = sorted((cue for cue in cues if cue.text), key=lambda cue: cue.start_sec)
    cues = _attach_punctuation(_remove_rolling_repeats(cues))
    cues = _join_simultaneous_cues(_assign_speakers(cues))
    lines = [
        Line(round(words[0].start_sec, 3), " ".join(word.text for word in words), speaker)
        for speaker, turn in groupby(_infer_end_times(cues), key=lambda cue: cue.speaker)
        for passage in _split_at_pauses(_list_words(list(turn)))
        for sentence in _split_into_sentences(passage)
        for words in _split_long_sentence(sentence)
    ]
    if not lines:
        raise SourceError("This transcript has no timed text.")
    return Transcript(lines, max(cue.end_sec for cue in cues))


def _remove_rolling_repeats(cues: list[Cue]) -> list[Cue]:
    """In rolling captions, where a cue repeats the end of the one before, keep the new words."""
    word_lists = [cue.text.split() for cue in cues]
    overlaps = [0, *(_measure_overlap(*pair) for pair in pairwise(word_lists))]
    if not cues or sum(overlap > 1 for overlap in overlaps) < _MIN_ROLLING_CUE_SHARE * len(cues):
        return cues
    return [
        replace(cue, text=" ".join(words[overlap:]))
        for cue, words, overlap in zip(cues, word_lists, overlaps, strict=True)
        if overlap < len(words)
    ]


def _measure_overlap(previous_words: list[str], words: list[str]) -> int:
    longest = min(len(previous_words), len(words), _MAX_OVERLAP_WORD_COUNT)
    sizes = range(longest, 0, -1)
    return next((size for size in sizes if previous_words[-size:] == words[:size]), 0)


def _attach_punctuation(cues: list[Cue]) -> list[Cue]:
    """Word-level transcripts can store a comma or a full stop as a cue of its own."""
    result: list[Cue] = []
    for cue in cues:
        if result and not cue.text.strip(",.;:!?…"):
            result[-1] = replace(result[-1], text=result[-1].text + cue.text)
        else:
            result.append(cue)
    return result


def _assign_speakers(cues: list[Cue]) -> list[Cue]:
    """Move `Name:` labels to `speaker`; a cue without a speaker continues the one before."""
    texts = [_TURN_MARKER.sub("", cue.text) for cue in cues]
    labels = [_SPEAKER_LABEL.match(text) for text in texts]
    label_counts = Counter(label[1] for label in labels if label)
    is_labelled = bool(labels and labels[0])
    speaker = None
    result = []
    for cue, text, label in zip(cues, texts, labels, strict=True):
        speaker = cue.speaker or speaker
        # A single "Remember:" in a transcript without labels is speech, not a name.
        is_name = label and (is_labelled or label_counts[label[1]] > 1)
        if label and is_name and cue.speaker in (None, label[1]):
            speaker, text = label[1], text[label.end() :]
        if text:
            result.append(Cue(cue.start_sec, cue.end_sec, text, speaker))
    return result


def _join_simultaneous_cues(cues: list[Cue]) -> list[Cue]:
    return [
        Cue(start_sec, end_sec, " ".join(cue.text for cue in group), speaker)
        for (start_sec, end_sec, speaker), group in groupby(
            cues, key=lambda cue: (cue.start_sec, cue.end_sec, cue.speaker)
        )
    ]


def _infer_end_times(cues: list[Cue]) -> Iterator[Cue]:
    """Estimate missing end times, and end each cue no later than the next one starts."""
    for index, cue in enumerate(cues, start=1):
        end_sec = cue.end_sec
        if end_sec == cue.start_sec:
            end_sec += count_words(cue.text) * _SECONDS_PER_WORD
        next_start_sec = cues[index].start_sec if index < len(cues) else end_sec
        yield Cue(cue.start_sec, min(end_sec, next_start_sec), cue.text, cue.speaker)


def _list_words(cues: list[Cue]) -> list[_Word]:
    words = []
    previous_end_sec = cues[0].start_sec
    for cue in cues:
        texts = cue.text.split()
        word_duration = (cue.end_sec - cue.start_sec) / len(texts)
        for index, text in enumerate(texts):
            pause_sec = None if index else cue.start_sec - previous_end_sec
            words.append(_Word(text, cue.start_sec + index * word_duration, pause_sec))
        previous_end_sec = cue.end_sec
    return words


def _split_at_pauses(words: list[_Word]) -> list[list[_Word]]:
    """Split at a long silence, and where a pause and a capital show an unpunctuated full stop."""
    passages = [[words[0]]]
    for previous, word in pairwise(words):
        pause_sec = word.pause_sec or 0
        is_capitalized = word.text[0].isupper() and not _FIRST_PERSON.match(word.text)
        is_new_sentence = is_capitalized and previous.text[-1].isalnum()
        if pause_sec >= (_SENTENCE_PAUSE_SEC if is_new_sentence else _LONG_PAUSE_SEC):
            passages.append([])
        passages[-1].append(word)
    return passages


def _split_into_sentences(words: list[_Word]) -> Iterator[list[_Word]]:
    """Yield sentences; one as short as "Yeah." joins the next."""
    start_index = end_index = 0
    for sentence in split_sentences(" ".join(word.text for word in words))[:-1]:
        end_index += count_words(sentence)
        if end_index - start_index >= _MIN_LINE_WORD_COUNT and end_index < len(words):
            yield words[start_index:end_index]
            start_index = end_index
    yield words[start_index:]


def _split_long_sentence(words: list[_Word]) -> Iterator[list[_Word]]:
    start_index = 0
    while len(words) - start_index > _MAX_LINE_WORD_COUNT:
        end_index = max(
            (start_index + word_count for word_count in _PIECE_WORD_COUNTS),
            key=lambda index: _score_line_break(words[index - 1], words[index]),
        )
        yield words[start_index:end_index]
        start_index = end_index
    yield words[start_index:]


def _score_line_break(previous: _Word, word: _Word) -> float:
    ends_clause = previous.text[-1] in ",;:—"
    opens_clause = word.text in _CLAUSE_OPENERS and previous.text not in _CLAUSE_OPENERS
    cue_boundary_score = 0 if word.pause_sec is None else 0.5 + min(word.pause_sec, 2)
    return 3 * ends_clause + opens_clause + cue_boundary_score
