"""The in-memory arrays that the feed ranks. Row `n` of each array is the item numbered `n`."""

from dataclasses import dataclass, replace
from threading import Lock
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csc_array, csr_array
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.catalog.service import get_catalog_revision
from tangent.catalog.types import ItemStatus, ItemType
from tangent.feed.models import ItemVector
from tangent.feed.vectors import TERM_BUCKET_COUNT, TERM_DTYPE, TERMS_PER_ITEM

Floats = NDArray[np.floating[Any]]
Integers = NDArray[np.integer[Any]]

TYPE_CODES = {item_type: code for code, item_type in enumerate(ItemType)}
# The type code of a number that has no published item.
UNPUBLISHED = -1
# Changes are applied on top of the index until they exceed this share of it.
REBUILD_SHARE = 0.05
LOAD_BATCH_SIZE = 5000


@dataclass(frozen=True)
class ItemArrays:
    type_codes: Integers
    topic_masks: Integers
    published_timestamps: Floats
    # Two arrays of shape (item count, `TERMS_PER_ITEM`). In an index, each row of weights is a
    # TF-IDF vector of length 1.
    buckets: Integers
    weights: Floats


@dataclass(frozen=True)
class FeedIndex:
    """An immutable snapshot of the published catalog."""

    revision: int
    items: ItemArrays
    inverse_frequencies: Floats
    # The term weights by bucket at the last rebuild, and those of the items changed since.
    postings: csc_array
    changed_numbers: Integers
    changed_postings: csc_array

    @property
    def size(self) -> int:
        return len(self.items.type_codes)

    def multiply_terms(self, buckets: Integers, weights: Floats) -> Floats:
        """Return the dot product of every item's term vector with one sparse vector."""
        products = np.zeros(self.size, np.float32)
        products[: self.postings.shape[0]] = self.postings[:, buckets] @ weights
        if len(self.changed_numbers):
            products[self.changed_numbers] = self.changed_postings[:, buckets] @ weights
        return products


class FeedIndexCache:
    """Holds one process's index and brings it up to the database's revision."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._index: FeedIndex | None = None

    def get_index(self, session: Session) -> FeedIndex:
        """`session` must have no uncommitted changes to the catalog."""
        revision = get_catalog_revision(session)
        index = self._index
        if index is not None and index.revision >= revision:
            return index
        # While one thread updates the index, the others keep ranking from the previous one.
        if not self._lock.acquire(blocking=index is None) and index is not None:
            return index
        try:
            self._index = _update_index(session, self._index, revision)
            return self._index
        finally:
            self._lock.release()


def _update_index(session: Session, index: FeedIndex | None, revision: int) -> FeedIndex:
    if index is None:
        return _build_index(session, revision)
    if index.revision >= revision:
        return index
    change_count = len(index.changed_numbers) + revision - index.revision
    if change_count > index.size * REBUILD_SHARE:
        return _build_index(session, revision)

    numbers, items = _load_changes(session, index.items, index.revision, revision)
    items.weights[numbers] = normalize_weights(
        items.buckets[numbers], items.weights[numbers], index.inverse_frequencies
    )
    changed_numbers = np.union1d(index.changed_numbers, numbers)
    return replace(
        index,
        revision=revision,
        items=items,
        changed_numbers=changed_numbers,
        changed_postings=_build_postings(
            items.buckets[changed_numbers], items.weights[changed_numbers]
        ),
    )


def _build_index(session: Session, revision: int) -> FeedIndex:
    numbers, items = _load_changes(session, _allocate_arrays(0), 0, revision)
    item_frequencies = np.bincount(items.buckets[items.weights > 0], minlength=TERM_BUCKET_COUNT)
    inverse_frequencies = np.log1p(len(numbers) / (1 + item_frequencies)).astype(np.float32)
    items = replace(
        items, weights=normalize_weights(items.buckets, items.weights, inverse_frequencies)
    )
    return FeedIndex(
        revision=revision,
        items=items,
        inverse_frequencies=inverse_frequencies,
        postings=_build_postings(items.buckets, items.weights),
        changed_numbers=numbers[:0],
        changed_postings=csc_array((0, TERM_BUCKET_COUNT)),
    )


def _load_changes(
    session: Session, previous: ItemArrays, after_revision: int, through_revision: int
) -> tuple[Integers, ItemArrays]:
    """Return the changed item numbers, and a copy of `previous` with their stored features."""
    is_changed = ContentItem.revision.between(after_revision + 1, through_revision)
    numbers = np.array(session.scalars(select(ContentItem.number).where(is_changed)).all(), np.intp)
    previous_size = len(previous.type_codes)
    items = _allocate_arrays(max(previous_size, numbers.max(initial=0) + 1))
    for name, array in vars(previous).items():
        getattr(items, name)[:previous_size] = array

    query = (
        select(
            ContentItem.number,
            ContentItem.status,
            ContentItem.type,
            ContentItem.published_at,
            ItemVector.topic_mask,
            ItemVector.terms,
        )
        .join(ItemVector)
        .where(ContentItem.number.in_(bindparam("numbers", expanding=True)))
    )
    for start in range(0, len(numbers), LOAD_BATCH_SIZE):
        batch = numbers[start : start + LOAD_BATCH_SIZE].tolist()
        rows = session.connection().execute(query, {"numbers": batch}).all()
        row_numbers, statuses, types, times, topic_masks, encoded = map(
            list, zip(*rows, strict=True)
        )
        terms = decode_terms(b"".join(encoded))
        items.type_codes[row_numbers] = [
            TYPE_CODES[item_type] if status is ItemStatus.PUBLISHED else UNPUBLISHED
            for status, item_type in zip(statuses, types, strict=True)
        ]
        items.topic_masks[row_numbers] = topic_masks
        items.published_timestamps[row_numbers] = [time.timestamp() for time in times]
        items.buckets[row_numbers] = terms["bucket"]
        items.weights[row_numbers] = terms["weight"]
    return numbers, items


def _allocate_arrays(size: int) -> ItemArrays:
    return ItemArrays(
        type_codes=np.full(size, UNPUBLISHED, np.int8),
        topic_masks=np.zeros(size, np.intp),
        published_timestamps=np.zeros(size, np.float64),
        buckets=np.zeros((size, TERMS_PER_ITEM), np.uint16),
        weights=np.zeros((size, TERMS_PER_ITEM), np.float32),
    )


def decode_terms(encoded_terms: bytes) -> NDArray[np.void]:
    return np.frombuffer(encoded_terms, TERM_DTYPE).reshape(-1, TERMS_PER_ITEM)


def normalize_weights(buckets: Integers, weights: Floats, inverse_frequencies: Floats) -> Floats:
    """Return each row as a TF-IDF vector of length 1."""
    weighted = inverse_frequencies[buckets]
    weighted *= weights
    lengths = np.sqrt(np.einsum("ij,ij->i", weighted, weighted))
    weighted /= np.maximum(lengths, 1e-9)[:, None]
    return weighted


def _build_postings(buckets: Integers, weights: Floats) -> csc_array:
    row_starts = np.arange(len(buckets) + 1, dtype=np.int32) * TERMS_PER_ITEM
    rows = csr_array(
        (weights.ravel(), buckets.ravel().astype(np.int32), row_starts),
        shape=(len(buckets), TERM_BUCKET_COUNT),
    )
    postings = rows.tocsc()
    postings.eliminate_zeros()
    return postings
