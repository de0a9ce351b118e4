"""Why a card is in the feed, in the user's words."""

from collections.abc import Sequence
from datetime import timedelta

import numpy as np

from tangent.catalog.topics import TOPIC_NAMES
from tangent.feed.index import FeedIndex, Integers
from tangent.feed.similarity import MIN_TEXT_SIMILARITY, compute_pair_similarities

NEW_ITEM_AGE = timedelta(days=7)
# Shared topics alone do not make one item the reason for another.


def find_closest_favourites(
    index: FeedIndex, page_numbers: list[int], favourite_numbers: Integers
) -> dict[int, int]:
    """Map each item of the page that resembles another, favourite item to that item's number."""
    if not page_numbers or len(favourite_numbers) == 0:
        return {}
    numbers = np.array(page_numbers)
    text_similarities, similarities = compute_pair_similarities(index, numbers, favourite_numbers)
    is_candidate = (text_similarities >= MIN_TEXT_SIMILARITY) & (
        numbers[:, None] != favourite_numbers
    )
    closest_numbers = favourite_numbers[(similarities * is_candidate).argmax(axis=1)]
    has_candidate = is_candidate.any(axis=1)
    return dict(
        zip(numbers[has_candidate].tolist(), closest_numbers[has_candidate].tolist(), strict=True)
    )


def describe_favourite(title: str, *, is_saved: bool) -> str:
    return f"Because you {'saved' if is_saved else 'liked'} {title}"


def describe_topics(topics: Sequence[str], interests: Sequence[str], age: timedelta) -> str:
    matching_topics = [topic for topic in topics if topic in interests]
    if matching_topics:
        return f"Because you picked {TOPIC_NAMES[matching_topics[0]]}"
    if not topics:
        return "New on Tangent" if age < NEW_ITEM_AGE else "Something different"
    return f"{'New in' if age < NEW_ITEM_AGE else 'A tangent into'} {TOPIC_NAMES[topics[0]]}"
