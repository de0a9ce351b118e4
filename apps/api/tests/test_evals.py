import json
import math

import pytest
from click.testing import CliRunner

from evals.__main__ import run_evaluations
from evals.retrieval import ANSWER_DATA_SETS, SEARCH_DATA_SETS, compute_ndcg

DOCUMENTS = [
    {"id": "a", "title": "Volcano", "sentences": ["A volcano is a vent for molten rock."]},
    {
        "id": "b",
        "title": "Sleep",
        "sentences": ["Sleep is rest for the brain.", "Cats sleep a lot."],
    },
]
QUERIES = [
    {"text": "What is a volcano?", "relevance": {"a": 1}, "answer_sentence_indexes": [0]},
    {"text": "What is sleep?", "relevance": {"b": 1}, "answer_sentence_indexes": [1]},
]


def test_ndcg_discounts_by_rank():
    assert compute_ndcg(["x", "a"], {"a"}) == pytest.approx(1 / math.log2(3))


def test_retrieval_metrics_follow_the_labels(tmp_path):
    files = {"documents": DOCUMENTS, "queries": QUERIES, "off_topic_queries": [{"text": "pasta"}]}
    for data_set in (*SEARCH_DATA_SETS, *ANSWER_DATA_SETS):
        (tmp_path / data_set).mkdir()
        for name, records in files.items():
            (tmp_path / data_set / f"{name}.jsonl").write_text("\n".join(map(json.dumps, records)))
    result = CliRunner().invoke(run_evaluations, [str(tmp_path), "--json", "--only", "retrieval"])
    metrics = json.loads(result.stdout)
    keys = ("scifact.ndcg10", "xquad.answer_accuracy", "wikiqa.off_topic_rejection_rate")
    assert [metrics[key] for key in keys] == [1, 0.5, 1]


def test_missing_data_set_is_reported(tmp_path):
    result = CliRunner().invoke(run_evaluations, [str(tmp_path)])
    assert (result.exit_code, "queries.jsonl" in result.output) == (1, True)
