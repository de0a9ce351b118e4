"""Topic segmentation and summary quality of the extractive generator."""

import re
from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from statistics import fmean

import Stemmer

from evals.datasets import Record, read_records
from tangent.generation.analysis import Sentence, analyze_prose, analyze_transcript
from tangent.generation.segmentation import find_topic_boundaries
from tangent.generation.summary import summarize_sentences
from tangent.generation.types import TranscriptLine

BOUNDARY_TOLERANCE = 5
QMSUM_SUMMARY_WORDS = 100
SQUALITY_SUMMARY_WORDS = 400

_STEMMER = Stemmer.Stemmer("porter")


def evaluate_generation(data_directory: Path) -> dict[str, float]:
    episodes = read_records(data_directory / "podcasts/episodes.jsonl.gz")
    meetings = read_records(data_directory / "qmsum/meetings.jsonl.gz")
    stories = read_records(data_directory / "squality/stories.jsonl.gz")
    meeting_sentences = [_analyze_speech(meeting) for meeting in meetings]
    story_sentences = [analyze_prose(" ".join(story["sentences"])) for story in stories]
    return {
        **_score_segmentation("podcasts", episodes, [_analyze_speech(e) for e in episodes]),
        **_score_segmentation("qmsum", meetings, meeting_sentences),
        **_score_summaries("qmsum", meetings, meeting_sentences, QMSUM_SUMMARY_WORDS),
        **_score_summaries("squality", stories, story_sentences, SQUALITY_SUMMARY_WORDS),
    }


def _analyze_speech(record: Record) -> list[Sentence]:
    """Use each sentence's index as its start time, to map results back to the labels."""
    return analyze_transcript(
        [TranscriptLine(start_sec=i, text=text) for i, text in enumerate(record["sentences"])]
    )


def _score_segmentation(
    name: str, records: Sequence[Record], documents: Sequence[Sequence[Sentence]]
) -> dict[str, float]:
    f1_scores, pk_scores = [], []
    for record, sentences in zip(records, documents, strict=True):
        predicted = [int(sentences[i].start_sec or 0) for i in find_topic_boundaries(sentences)]
        f1_scores.append(compute_boundary_f1(predicted, record["boundaries"]))
        pk_scores.append(compute_pk(predicted, record["boundaries"], len(record["sentences"])))
    return {f"{name}.boundary_f1": fmean(f1_scores), f"{name}.pk": fmean(pk_scores)}


def compute_boundary_f1(predicted: Sequence[int], expected: Sequence[int]) -> float:
    """Match sorted boundaries one to one within `BOUNDARY_TOLERANCE` sentences."""
    unmatched = list(expected)
    for boundary in predicted:
        matches = [other for other in unmatched if abs(other - boundary) <= BOUNDARY_TOLERANCE]
        if matches:
            unmatched.remove(matches[0])
    match_count = len(expected) - len(unmatched)
    return 2 * match_count / (len(predicted) + len(expected)) if match_count else 0.0


def compute_pk(predicted: Sequence[int], expected: Sequence[int], sentence_count: int) -> float:
    """Return the share of sentence pairs, half a mean segment apart, that are misclassified."""
    distance = max(1, round(sentence_count / (len(expected) + 1) / 2))

    def has_boundary(boundaries: Sequence[int], start: int) -> bool:
        return any(start < boundary <= start + distance for boundary in boundaries)

    return fmean(
        has_boundary(predicted, start) != has_boundary(expected, start)
        for start in range(sentence_count - distance)
    )


def _score_summaries(
    name: str, records: Sequence[Record], documents: Sequence[Sequence[Sentence]], max_words: int
) -> dict[str, float]:
    summaries = [
        " ".join(s.text for passage in summarize_sentences(sentences, max_words) for s in passage)
        for sentences in documents
    ]
    return {
        f"{name}.rouge{size}": fmean(
            fmean(compute_rouge(summary, reference, size) for reference in record["summaries"])
            for record, summary in zip(records, summaries, strict=True)
        )
        for size in (1, 2)
    }


def compute_rouge(summary: str, reference: str, ngram_size: int) -> float:
    """Return the ROUGE-N F1 score, from 0 to 100."""
    summary_ngrams = _count_ngrams(summary, ngram_size)
    reference_ngrams = _count_ngrams(reference, ngram_size)
    overlap = (summary_ngrams & reference_ngrams).total()
    return 200 * overlap / (summary_ngrams.total() + reference_ngrams.total()) if overlap else 0.0


def _count_ngrams(text: str, size: int) -> Counter[tuple[str, ...]]:
    words = re.findall(r"[a-z0-9]+", text.lower())
    tokens = [_STEMMER.stemWord(word) if len(word) > 3 else word for word in words]
    return Counter(tuple(tokens[index : index + size]) for index in range(len(tokens) - size + 1))
