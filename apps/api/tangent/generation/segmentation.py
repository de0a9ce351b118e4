"""Topic segmentation of a transcript.

Each segment is scored by the likelihood of its terms under a Dirichlet-multinomial model
(Eisenstein and Barzilay 2008), each boundary by the discourse cues of the sentence after it.
Dynamic programming finds the best segmentation; the cap on segment length keeps it linear.
"""

import re
from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from tangent.generation.analysis import Sentence

MIN_SEGMENT_WORDS = 200
_MAX_SEGMENT_SENTENCES = 250
_PRIOR_CONCENTRATION = 300
_PRIOR_EXPONENT = 0.25
# In natural-log units of likelihood, as are the cue scores.
_BOUNDARY_PENALTY = 11.0
_TRANSITION_SCORE = 6.0
_DISCOURSE_MARKER_SCORE = 3.0
_QUESTION_SCORE = 3.0
_NEW_QUESTION_SCORE = 4.0
_CONTINUATION_SCORE = -3.0

_TRANSITION = re.compile(
    r"\b(?:let['’]?s (?:talk|move|go|start|get|turn|look|jump|switch|dive|say)|let me ask"
    r"|(?:want|wanted|like|love|going) to (?:talk|ask|know|hear|discuss)|mov(?:e|ing) on"
    r"|(?:next|last|first|second|third|final|another|other) (?:\w+ )?"
    r"(?:question|topic|thing|tip|step|item|point|story)|speaking of|tell (?:me|us)|you mentioned"
    r"|talk(?:ed|ing)? (?:a little (?:bit )?)?about|curious|brings (?:us|me) to"
    r"|(?:switch|shift)\w* gears|sponsor\w*|brought to you)\b",
    re.IGNORECASE,
)
_DISCOURSE_MARKER = re.compile(r"(?:so|now|okay|ok|all right|alright|anyway|well)\b", re.IGNORECASE)
_CONTINUATION = re.compile(
    r"(?:it|that|this|they|he|she|because|but|which|and then)\b", re.IGNORECASE
)
_MIN_QUESTION_WORDS = 5
_QUESTION_WINDOW = 4


def find_topic_boundaries(sentences: Sequence[Sentence]) -> list[int]:
    """Return the index of the first sentence of each segment after the first."""
    sentence_count = len(sentences)
    word_offsets = np.cumsum([0, *(sentence.word_count for sentence in sentences)])
    # A segment that ends before sentence i must start before sentence start_limits[i].
    start_limits = np.searchsorted(word_offsets, word_offsets - MIN_SEGMENT_WORDS, side="right")
    boundary_scores = [*_score_boundaries(sentences), 0.0]
    model = _SegmentModel(sentences)
    best_scores = np.zeros(sentence_count + 1)
    best_starts = [0] * (sentence_count + 1)
    for end in range(1, sentence_count + 1):
        first_start = max(0, end - _MAX_SEGMENT_SENTENCES)
        scores = best_scores[first_start:end] + model.extend_segments(first_start, end)
        if start_limits[end] == 0 and end < _MAX_SEGMENT_SENTENCES:
            best_scores[end] = -np.inf
            continue
        offset = int(scores[: max(1, start_limits[end] - first_start)].argmax())
        best_starts[end] = first_start + offset
        best_scores[end] = scores[offset] + boundary_scores[end]

    boundaries = []
    start = sentence_count
    while start := best_starts[start]:
        boundaries.append(start)
    return boundaries[::-1]


class _SegmentModel:
    """The running log-likelihood of every segment that ends at the latest sentence."""

    def __init__(self, sentences: Sequence[Sentence]) -> None:
        self._sentences = sentences
        counts = Counter(term for sentence in sentences for term in sentence.terms)
        total = sum(count**_PRIOR_EXPONENT for count in counts.values())
        self._pseudocounts = {
            term: _PRIOR_CONCENTRATION * count**_PRIOR_EXPONENT / total
            for term, count in counts.items()
        }
        self._occurrences: defaultdict[str, list[int]] = defaultdict(list)
        self._log_likelihoods = np.zeros(len(sentences))
        self._term_totals = np.zeros(len(sentences))

    def extend_segments(self, first_start: int, end: int) -> NDArray[np.float64]:
        """Add sentence `end - 1`; return the scores of the segments from `first_start` onward."""
        starts = np.arange(first_start, end)
        log_likelihoods = self._log_likelihoods[first_start:end]
        term_totals = self._term_totals[first_start:end]
        for term in self._sentences[end - 1].terms:
            occurrences = self._occurrences[term]
            del occurrences[: bisect_left(occurrences, first_start)]
            term_counts = len(occurrences) - np.searchsorted(occurrences, starts)
            log_likelihoods += np.log(
                (term_counts + self._pseudocounts[term]) / (term_totals + _PRIOR_CONCENTRATION)
            )
            term_totals += 1
            occurrences.append(end - 1)
        return log_likelihoods


def _score_boundaries(sentences: Sequence[Sentence]) -> list[float]:
    is_question = [s.text.endswith("?") and s.word_count >= _MIN_QUESTION_WORDS for s in sentences]
    scores = []
    for index, sentence in enumerate(sentences):
        is_question_ahead = any(is_question[index : index + _QUESTION_WINDOW])
        is_question_behind = any(is_question[max(0, index - _QUESTION_WINDOW) : index])
        scores.append(
            _TRANSITION_SCORE * bool(_TRANSITION.search(sentence.text))
            + _DISCOURSE_MARKER_SCORE * bool(_DISCOURSE_MARKER.match(sentence.text))
            + _CONTINUATION_SCORE * bool(_CONTINUATION.match(sentence.text))
            + _QUESTION_SCORE * is_question[index]
            + _NEW_QUESTION_SCORE * (is_question_ahead and not is_question_behind)
            - _BOUNDARY_PENALTY
        )
    return scores
