from datetime import timedelta

import numpy as np
import pytest
import time_machine

from tangent.catalog.types import ItemType
from tangent.clock import get_current_time
from tangent.feed.index import FeedIndexCache
from tangent.feed.ranking import Preferences, compute_scores
from tangent.feed.vectors import build_topic_mask
from tests.feed.support import get_feed, list_ids
from tests.support import post_interaction, withdraw_stored_item


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


def compute_item_scores(runtime, interests=(), favourite_numbers=()):
    """Return the scores in the order in which the items were added."""
    with runtime.open_session() as session:
        index = FeedIndexCache().get_index(session)
    empty = np.array([], int)
    favourites = np.array(favourite_numbers, int)
    preferences = Preferences(build_topic_mask(interests), favourites, empty, empty)
    return compute_scores(index, preferences, get_current_time())[1:].tolist()


def test_topic_match_is_the_share_of_item_topics_in_interests(runtime, add_item):
    for topics in (["art"], ["art", "health"], ["health"], []):
        add_item(topics=topics)

    assert compute_item_scores(runtime, ["art"]) == pytest.approx([0.7, 0.45, 0.2, 0.2])


@pytest.mark.parametrize(("age_days", "expected"), [(0, 0.2), (15, 0.1), (30, 0), (90, 0)])
def test_freshness_decays_linearly_over_30_days(runtime, add_item, clock, age_days, expected):
    add_item()
    clock.shift(timedelta(days=age_days))

    assert compute_item_scores(runtime) == pytest.approx([expected], abs=1e-6)


def test_similarity_counts_for_others_and_never_for_the_item_itself(runtime, add_item):
    add_item(title="Tidal energy")
    add_item(title="Tidal energy")

    scores = compute_item_scores(runtime, favourite_numbers=[1])

    assert scores == pytest.approx([0.2, 0.5], abs=1e-4)


def test_favourite_is_compared_with_the_other_favourites(runtime, add_item):
    add_item(title="Tidal energy")
    add_item(title="Tidal energy")

    scores = compute_item_scores(runtime, favourite_numbers=[1, 2])

    assert scores == pytest.approx([0.5, 0.5], abs=1e-4)


def test_like_raises_similar_items_of_other_types_at_once(learner, add_item):
    book_id = add_item(type=ItemType.BOOK, title="Meditations", summary="A Stoic emperor")
    podcast_id = add_item(type=ItemType.PODCAST, title="Stoicism for an emperor")
    add_item(type=ItemType.PODCAST, title="Trolley problems")
    assert list_ids(learner)[0] != podcast_id

    post_interaction(learner, book_id, "like")

    assert list_ids(learner)[0] == podcast_id


def test_undoing_a_like_restores_the_order(learner, add_item):
    item_ids = [add_item(title=title) for title in ("Stoic calm", "Stoic duty", "Logic")]
    expected = list_ids(learner)
    post_interaction(learner, item_ids[0], "like")

    post_interaction(learner, item_ids[0], "like", active=False)

    assert list_ids(learner) == expected


def test_reasons_are_true(learner, add_item):
    book_id = add_item(title="Meditations", summary="A Stoic emperor")
    add_item(title="Stoic habits")
    add_item(title="Trolley problems")
    add_item(title="Pigments", topics=["art"])
    post_interaction(learner, book_id, "save")

    assert {card["title"]: card["reason"] for card in get_feed(learner)["items"]} == {
        "Meditations": "Because you picked Philosophy",
        "Stoic habits": "Because you saved Meditations",
        "Trolley problems": "Because you picked Philosophy",
        "Pigments": "New in Art",
    }


def test_ties_alternate_types(learner, add_item):
    for item_type in [ItemType.BOOK] * 3 + [ItemType.WIKI] * 3:
        add_item(type=item_type)

    assert [card["type"] for card in get_feed(learner)["items"]] == ["book", "wiki"] * 3


def test_completed_items_go_last(learner, add_item):
    completed_id, other_id = add_item(), add_item(topics=["art"])

    post_interaction(learner, completed_id, "view", progress=0.9)

    assert list_ids(learner) == [other_id, completed_id]


def test_hidden_item_is_excluded_until_undone(learner, add_item):
    item_id = add_item()

    post_interaction(learner, item_id, "hide")
    assert list_ids(learner) == []

    post_interaction(learner, item_id, "hide", active=False)
    assert list_ids(learner) == [item_id]


def test_type_filter(learner, add_item):
    video_id = add_item(type=ItemType.VIDEO)
    add_item(type=ItemType.BOOK)

    assert list_ids(learner, type="video") == [video_id]


def test_only_published_items_appear(runtime, learner, add_item):
    add_item(is_published=False)
    withdrawn_id, published_id = add_item(), add_item()
    list_ids(learner)

    withdraw_stored_item(runtime, withdrawn_id)

    assert list_ids(learner) == [published_id]


def test_item_published_after_the_index_was_built_is_ranked_by_its_text(learner, add_item):
    liked_id = add_item(title="Stoic emperors")
    for index in range(45):
        add_item(title=f"Filler {index}")
    post_interaction(learner, liked_id, "like")
    list_ids(learner)

    similar_id = add_item(title="Stoic teachers")
    add_item(title="Logic")

    assert list_ids(learner)[0] == similar_id


def test_empty_catalog_gives_an_empty_page(learner):
    assert get_feed(learner, type="", cursor="") == {"items": [], "nextCursor": None}
