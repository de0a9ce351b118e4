"""Cosine similarity between items, over their terms and their topics."""

import numpy as np

from tangent.catalog.topics import TOPIC_NAMES
from tangent.feed.index import FeedIndex, Floats, Integers
from tangent.feed.vectors import TERM_BUCKET_COUNT

# An item's vector has length 1. These are the shares of its squared length.
TEXT_SHARE = 0.7
TOPIC_SHARE = 0.3
# Unrelated items reach text similarities below this through common words.
MIN_TEXT_SIMILARITY = 0.06
# Each favourite weighs this much of the next more recent one, so that a new like shows at once.
RECENCY_DECAY = 0.92
# Only the profile's strongest terms are looked up in the whole catalog.
PROFILE_TERM_COUNT = 128

# Row `mask` of each table describes the topic set with that bit mask.
TOPIC_MEMBERSHIPS = (
    (np.arange(2 ** len(TOPIC_NAMES))[:, None] >> np.arange(len(TOPIC_NAMES))) & 1
).astype(np.float32)
TOPIC_COUNTS = np.maximum(TOPIC_MEMBERSHIPS.sum(axis=1), 1)
TOPIC_VECTORS = TOPIC_MEMBERSHIPS / np.sqrt(TOPIC_COUNTS)[:, None]


def compute_profile_similarities(index: FeedIndex, favourite_numbers: Integers) -> Floats:
    """Return every item's similarity to the sum of the favourites, given most recent first.

    A favourite is compared with the sum of the other favourites.
    """
    if len(favourite_numbers) == 0:
        return np.zeros(index.size, np.float32)
    shares = RECENCY_DECAY ** np.arange(len(favourite_numbers), dtype=np.float32)
    buckets = index.items.buckets[favourite_numbers]
    weights = index.items.weights[favourite_numbers]
    topics = TOPIC_VECTORS[index.items.topic_masks[favourite_numbers]]

    profile_terms = np.zeros(TERM_BUCKET_COUNT, np.float32)
    np.add.at(profile_terms, buckets.ravel(), (weights * shares[:, None]).ravel())
    profile_topics = shares @ topics
    favourite_products = _combine_products(
        (weights * profile_terms[buckets]).sum(axis=1), topics @ profile_topics
    )
    squared_profile_length = float(shares @ favourite_products)

    profile_buckets = np.flatnonzero(profile_terms > 0)
    strongest = profile_buckets[np.argsort(profile_terms[profile_buckets])[-PROFILE_TERM_COUNT:]]
    similarities = _combine_products(
        index.multiply_terms(strongest, profile_terms[strongest]),
        (TOPIC_VECTORS @ profile_topics)[index.items.topic_masks],
    )
    similarities /= max(squared_profile_length, 1e-9) ** 0.5

    # With profile P and a favourite v of share s: cos(v, P - sv) = (v.P - s v.v) / |P - sv|.
    own_products = _combine_products((weights**2).sum(axis=1), (topics**2).sum(axis=1))
    squared_remainder_lengths = (
        squared_profile_length - 2 * shares * favourite_products + shares**2 * own_products
    )
    similarities[favourite_numbers] = (favourite_products - shares * own_products) / np.sqrt(
        np.maximum(squared_remainder_lengths, 0.01)
    )
    return similarities


def compute_pair_similarities(
    index: FeedIndex, row_numbers: Integers, column_numbers: Integers
) -> tuple[Floats, Floats]:
    """Return the text similarity and the combined similarity of each pair, as matrices."""
    items = index.items
    row_buckets = items.buckets[row_numbers]
    # Each bucket of the row items gets a row of the matrix. All others share its row 0, of zeros.
    matrix_rows = np.zeros(TERM_BUCKET_COUNT, np.int16)
    matrix_rows[row_buckets.ravel()] = np.arange(1, row_buckets.size + 1)
    matrix = np.zeros((row_buckets.size + 1, len(row_numbers)), np.float32)
    matrix[matrix_rows[row_buckets], np.arange(len(row_numbers))[:, None]] = items.weights[
        row_numbers
    ]
    matching_weights = matrix.take(matrix_rows[items.buckets[column_numbers]], axis=0)
    text_products = (items.weights[column_numbers][:, None, :] @ matching_weights)[:, 0].T
    topic_products = (
        TOPIC_VECTORS[items.topic_masks[row_numbers]]
        @ TOPIC_VECTORS[items.topic_masks[column_numbers]].T
    )
    return text_products, _combine_products(text_products, topic_products)


def compute_item_similarities(
    index: FeedIndex, buckets: Integers, weights: Floats, topic_mask: int
) -> tuple[Floats, Floats]:
    """Return every item's text similarity and combined similarity to one vector."""
    text_products = index.multiply_terms(buckets, weights)
    topic_products = (TOPIC_VECTORS @ TOPIC_VECTORS[topic_mask])[index.items.topic_masks]
    return text_products, _combine_products(text_products, topic_products)


def _combine_products(text_products: Floats, topic_products: Floats) -> Floats:
    return TEXT_SHARE * text_products + TOPIC_SHARE * topic_products
