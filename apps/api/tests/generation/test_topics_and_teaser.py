import pytest

from tangent.catalog.topics import TOPIC_NAMES
from tangent.generation.teaser import MAX_TEASER_LENGTH, build_teaser
from tangent.generation.topic_vocabulary import CATEGORY_TOPICS, TOPIC_KEYWORDS
from tangent.generation.topics import DEFAULT_TOPIC, classify_topics

ADVERTISEMENT = (
    "Sponsored by Ledgerly. Every startup founder needs revenue, customers and investors."
)


def test_vocabulary_covers_exactly_the_catalog_topics():
    assert {*TOPIC_KEYWORDS, *CATEGORY_TOPICS.values()} == set(TOPIC_NAMES)


@pytest.mark.parametrize(
    ("title", "text", "expected"),
    [
        ("Why vaccines work", "A doctor explains infections.", ["health"]),
        ("Galaxies", "", ["science"]),
        ("The art of marketing", "", ["business"]),
        ("The ethics of AI", "A philosopher on robots and virtue.", ["philosophy", "technology"]),
        ("An active person", "", [DEFAULT_TOPIC]),
    ],
)
def test_topics_follow_the_words_of_the_item(title, text, expected):
    assert classify_topics(title, text) == expected


def test_categories_decide_when_the_text_says_nothing():
    assert classify_topics("Episode 12", "", ["Self-Improvement"]) == ["self-improvement"]


def test_text_outweighs_the_many_categories_of_a_show():
    categories = ["Business", "Science", "Technology", "Design"]

    assert classify_topics("Living with grief", "", categories) == ["psychology"]


def test_sponsor_text_gives_no_topic():
    assert classify_topics("Fossils", f"A dinosaur dig.\n\n{ADVERTISEMENT}") == ["science"]


@pytest.mark.parametrize(
    "boilerplate",
    [
        ADVERTISEMENT,
        "Welcome back to the best baking podcast in the world.",
        "Read the full recipe at https://example.com/bread today.",
        "[Lesson by a baker, directed by a studio, with narration].",
        "(02:13) - What did the baker do before she baked?",
    ],
)
def test_teaser_skips_boilerplate(boilerplate):
    sentence = "Slow fermentation gives bread most of its flavour."

    assert build_teaser("Bread", f"{boilerplate}\n\n{sentence}") == sentence


def test_teaser_is_empty_without_content():
    assert build_teaser("Bread", ADVERTISEMENT) == ""


def test_shortened_quotation_is_closed():
    assert build_teaser("Bread", "“" + "Knead the dough " * 20 + "well.”").endswith("…”")


def test_long_teaser_is_cut_at_a_clause():
    opening = "Slow fermentation " + "really " * 10 + "gives bread its flavour"

    teaser = build_teaser("Bread", f"{opening}, which is why good bakers wait all night long.")

    assert teaser == f"{opening}…"
    assert len(teaser) <= MAX_TEASER_LENGTH


def test_subject_matter_is_not_taken_for_a_credit():
    sentence = "Insulin is produced by the pancreas, thanks to its beta cells."

    assert build_teaser("Sugar", sentence) == sentence


def test_how_to_title_counts_against_a_full_text():
    full_text = "Read poetry, visit a museum and hear an orchestra. " * 20

    assert "self-improvement" in classify_topics("How to spend an evening", "", (), full_text)
