"""The feed score and the order of one page."""

from collections import deque
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from tangent.catalog.types import ItemType
from tangent.feed.index import TYPE_CODES, UNPUBLISHED, FeedIndex, Floats, Integers
from tangent.feed.similarity import TOPIC_COUNTS, TOPIC_MEMBERSHIPS, compute_profile_similarities

TOPIC_WEIGHT = 0.5
SIMILARITY_WEIGHT = 0.3
FRESHNESS_WEIGHT = 0.2
FRESHNESS_PERIOD = timedelta(days=30)

# Scores are ranked as integers in these steps; scores within one step are tied.
SCORE_STEP_COUNT = 10_000
# Each penalty exceeds the whole range of scores, so it moves an item behind all without it.
SEEN_PENALTY = 2 * SCORE_STEP_COUNT
COMPLETED_PENALTY = 4 * SCORE_STEP_COUNT


@dataclass(frozen=True)
class Preferences:
    """What the ranking knows of one user. The arrays hold item numbers."""

    interest_mask: int
    # Liked or saved items, most recent first.
    favourite_numbers: Integers
    hidden_numbers: Integers
    completed_numbers: Integers


def compute_scores(index: FeedIndex, preferences: Preferences, now: datetime) -> Floats:
    topic_matches = TOPIC_MEMBERSHIPS @ TOPIC_MEMBERSHIPS[preferences.interest_mask] / TOPIC_COUNTS
    ages_sec = (now.timestamp() - index.items.published_timestamps).astype(np.float32)
    freshness = np.clip(1 - ages_sec / FRESHNESS_PERIOD.total_seconds(), 0, 1)
    scores: Floats = (
        (TOPIC_WEIGHT * topic_matches)[index.items.topic_masks]
        + SIMILARITY_WEIGHT * compute_profile_similarities(index, preferences.favourite_numbers)
        + FRESHNESS_WEIGHT * freshness
    )
    return scores


def rank_items(
    index: FeedIndex,
    preferences: Preferences,
    now: datetime,
    *,
    item_type: ItemType | None,
    served_numbers: Integers,
    seen_numbers: Integers,
    count: int,
) -> list[int]:
    """Return the numbers of the best `count` items that this scroll has not received."""
    ranks = np.rint(compute_scores(index, preferences, now) * SCORE_STEP_COUNT).astype(np.int32)
    ranks[seen_numbers] -= SEEN_PENALTY
    ranks[preferences.completed_numbers] -= COMPLETED_PENALTY

    type_codes = index.items.type_codes
    is_eligible = type_codes == TYPE_CODES[item_type] if item_type else type_codes != UNPUBLISHED
    is_eligible[preferences.hidden_numbers] = False
    is_eligible[served_numbers] = False
    numbers = np.flatnonzero(is_eligible)
    if len(numbers) > count:
        eligible_ranks = ranks[numbers]
        numbers = numbers[eligible_ranks >= np.partition(eligible_ranks, -count)[-count]]

    previous_type_code = int(type_codes[served_numbers[-1]]) if len(served_numbers) else None
    return _interleave_types(numbers, ranks, type_codes, previous_type_code, count)


def _interleave_types(
    numbers: Integers,
    ranks: Integers,
    type_codes: Integers,
    previous_type_code: int | None,
    count: int,
) -> list[int]:
    """Order by rank. A tie goes to the type shown longest ago, then to the newer item."""
    numbers = numbers[np.argsort(ranks[numbers], kind="stable")[::-1]]
    queues = []
    for code in sorted(TYPE_CODES.values(), key=lambda code: code == previous_type_code):
        best_numbers = numbers[type_codes[numbers] == code][:count]
        if len(best_numbers):
            pairs = zip(ranks[best_numbers].tolist(), best_numbers.tolist(), strict=True)
            queues.append(deque(pairs))

    ordered_numbers: list[int] = []
    while queues and len(ordered_numbers) < count:
        # `max` returns the first of equal queues, and a used queue moves to the end.
        queue = max(queues, key=lambda queue: queue[0][0])
        queues.remove(queue)
        ordered_numbers.append(queue.popleft()[1])
        if queue:
            queues.append(queue)
    return ordered_numbers
