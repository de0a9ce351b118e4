import pytest
from hypothesis import given
from hypothesis import strategies as st

from tangent.text.sentences import is_self_contained, split_sentences


@pytest.mark.parametrize(
    "expected",
    [
        ["It rained.", "Did it stop?", "No!"],
        ["Dr. J. R. Smith joined the U.S. Army in 1917.", "He left in 1919."],
        ["“Why?” she asked.", "“Because.”", "Nobody spoke."],
        ["Pi is about 3.14, e.g. in No. 5 of the series.", "Tau is twice that."],
        ["The kernel is written in C.", "But the tools are not."],
        ["So do I.", "Most people do."],
        ["1. Know the ground.", "2. Know the weather."],
        ["Wait... what was that?", "Élise knew."],
    ],
)
def test_split_sentences_finds_the_boundaries(expected):
    assert split_sentences(" ".join(expected)) == expected


def test_blank_line_ends_a_sentence_and_a_line_break_does_not():
    assert split_sentences("A heading\r\n\r\nOne wrapped\nline.") == [
        "A heading",
        "One wrapped line.",
    ]


@given(st.text())
def test_split_sentences_keeps_every_word(text):
    assert " ".join(split_sentences(text)).split() == text.split()


@pytest.mark.parametrize(
    "sentence",
    [
        "Stoicism is a school of philosophy.",
        "It is hard to notice a habit from the inside.",
        "Sorting is the first step.",
        "“Books are the treasured wealth of the world.”",
    ],
)
def test_independent_sentence_is_self_contained(sentence):
    assert is_self_contained(sentence)


@pytest.mark.parametrize(
    "sentence",
    [
        "",
        "Not at all.",
        "But the opposite is also true.",
        "This explains the second result.",
        "It was founded in Athens.",
        "In 1845 he moved to the pond.",
        "Most readers prefer the latter.",
        "Sleep matters, as I said before.",
        "which nobody had expected at all.",
    ],
)
def test_sentence_that_needs_earlier_context_is_not_self_contained(sentence):
    assert not is_self_contained(sentence)
