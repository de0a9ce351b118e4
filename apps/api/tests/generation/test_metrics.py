import pytest

from evals.generation import compute_boundary_f1, compute_pk, compute_rouge


def test_boundary_f1_matches_each_expected_boundary_once():
    assert compute_boundary_f1([9, 11, 56], [10, 50]) == pytest.approx(2 * 1 / 5)


def test_pk_counts_the_pairs_across_a_missed_boundary():
    assert compute_pk([], [10], 20) == pytest.approx(5 / 15)


def test_rouge_stems_words_and_clips_repeats():
    assert compute_rouge("the the running dogs", "The dog runs", 1) == pytest.approx(600 / 7)
