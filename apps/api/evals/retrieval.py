"""Ranking quality of search, and answer selection and off-topic rejection of the assistant."""

import math
from collections.abc import Collection, Sequence
from pathlib import Path
from statistics import fmean

from evals.datasets import Record, open_index, read_records
from tangent.assistant.evidence import Evidence, find_evidence
from tangent.search.models import SENTENCE_ID_STRIDE
from tangent.search.postings import IndexReader
from tangent.search.ranking import rank_items
from tangent.search.service import build_query_terms

RANK_CUTOFF = 10
SEARCH_DATA_SETS = ("scifact", "cranfield")
ANSWER_DATA_SETS = ("wikiqa", "xquad")


def evaluate_retrieval(data_directory: Path, query_slice: slice) -> dict[str, float]:
    metrics: dict[str, float] = {}
    for name in (*SEARCH_DATA_SETS, *ANSWER_DATA_SETS):
        directory = data_directory / name
        queries = read_records(directory / "queries.jsonl")
        with open_index(directory) as reader:
            scores = {"ndcg10": fmean(_score_search(reader, q) for q in queries[query_slice])}
            if name in ANSWER_DATA_SETS:
                answerable = [query for query in queries if query["answer_sentence_indexes"]]
                scores |= _score_answers(reader, answerable[query_slice])
            if name == "wikiqa":
                off_topic = read_records(directory / "off_topic_queries.jsonl")[query_slice]
                scores["off_topic_rejection_rate"] = fmean(
                    not find_evidence(reader, query["text"]).has_answer for query in off_topic
                )
        metrics |= {f"{name}.{key}": value for key, value in scores.items()}
    return metrics


def compute_ndcg(ranked_ids: Sequence[str], relevant_ids: Collection[str]) -> float:
    """Return nDCG at `RANK_CUTOFF` with binary gains."""
    discounts = [1 / math.log2(rank + 1) for rank in range(1, RANK_CUTOFF + 1)]
    gain = sum(d for d, id_ in zip(discounts, ranked_ids, strict=False) if id_ in relevant_ids)
    return gain / sum(discounts[: len(relevant_ids)])


def _score_search(reader: IndexReader, query: Record) -> float:
    hits = rank_items(reader, build_query_terms(reader, query["text"]))
    return compute_ndcg([hit.item_id for hit in hits], query["relevance"])


def _score_answers(reader: IndexReader, queries: Sequence[Record]) -> dict[str, float]:
    results = [find_evidence(reader, query["text"]) for query in queries]
    pairs = list(zip(results, queries, strict=True))
    return {
        "answer_accuracy": fmean(_is_lead_correct(*pair) for pair in pairs),
        "answerable_acceptance_rate": fmean(evidence.has_answer for evidence in results),
        "accepted_and_correct_rate": fmean(
            e.has_answer and _is_lead_correct(e, q) for e, q in pairs
        ),
    }


def _is_lead_correct(evidence: Evidence, query: Record) -> bool:
    return any(
        lead.item_id in query["relevance"]
        and lead.id % SENTENCE_ID_STRIDE in query["answer_sentence_indexes"]
        for lead in evidence.passages[:1]
    )
