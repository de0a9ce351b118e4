"""Computes `Relation` rows: each item's closest items of the other media types."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from sqlalchemy import delete, insert, or_, select, update
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Relation
from tangent.catalog.publishing import load_segments
from tangent.catalog.types import ItemType
from tangent.feed.index import (
    TYPE_CODES,
    FeedIndex,
    FeedIndexCache,
    decode_terms,
    normalize_weights,
)
from tangent.feed.models import ItemVector
from tangent.feed.similarity import MIN_TEXT_SIMILARITY, compute_item_similarities
from tangent.feed.vectors import build_topic_mask, encode_terms
from tangent.runtime import Runtime

RELATIONS_PER_TYPE = 3
MIN_SIMILARITY = 0.12
BATCH_SIZE = 100


def refresh_relations(runtime: Runtime) -> None:
    """Recompute the relations of items published or edited since the last run."""
    while _refresh_batch(runtime):
        pass


def find_related_item_ids(runtime: Runtime, session: Session, item: ContentItem) -> list[str]:
    """Return what `item` would be connected to, closest first. It need not be published."""
    index = runtime.get_instance(FeedIndexCache).get_index(session)
    encoded_terms = encode_terms(item, load_segments(session, item))
    weights = _find_closest_items(index, item.type, encoded_terms, build_topic_mask(item.topics))
    item_ids = _load_item_ids(session, set(weights))
    return [item_ids[number] for number in sorted(weights, key=lambda number: -weights[number])]


def _refresh_batch(runtime: Runtime) -> bool:
    with runtime.open_session() as session:
        rows = session.execute(
            select(
                ContentItem.number,
                ContentItem.id,
                ContentItem.type,
                ContentItem.revision,
                ItemVector.terms,
                ItemVector.topic_mask,
            )
            .join_from(ItemVector, ContentItem)
            .where(ItemVector.has_stale_relations.is_(True))
            .limit(BATCH_SIZE)
        ).all()
        if not rows:
            return False
        linked_numbers = _load_linked_numbers(session, [row.id for row in rows])
        index = runtime.get_instance(FeedIndexCache).get_index(session)
    latest_revision = max(row.revision for row in rows)
    if index.revision < latest_revision:
        return False

    pair_weights: dict[tuple[int, int], float] = {}
    for row in rows:
        closest_items = _find_closest_items(
            index, row.type, row.terms, row.topic_mask, linked_numbers[row.id]
        )
        for number, weight in closest_items.items():
            pair_weights[row.number, number] = pair_weights[number, row.number] = weight
    with runtime.open_transaction() as session:
        _store_relations(session, {row.number for row in rows}, pair_weights, latest_revision)
    return True


def _find_closest_items(
    index: FeedIndex,
    item_type: ItemType,
    encoded_terms: bytes,
    topic_mask: int,
    linked_numbers: Sequence[int] = (),
) -> dict[int, float]:
    """`linked_numbers` stay while they are similar enough: they may have chosen this item."""
    terms = decode_terms(encoded_terms)
    weights = normalize_weights(terms["bucket"], terms["weight"], index.inverse_frequencies)
    text_similarities, similarities = compute_item_similarities(
        index, terms["bucket"][0], weights[0], topic_mask
    )
    candidates = np.flatnonzero(
        (text_similarities >= MIN_TEXT_SIMILARITY) & (similarities >= MIN_SIMILARITY)
    )
    selected_numbers = np.intersect1d(candidates, np.array(linked_numbers, np.intp)).tolist()
    for other_type, code in TYPE_CODES.items():
        if other_type is not item_type:
            numbers = candidates[index.items.type_codes[candidates] == code]
            closest_numbers = numbers[np.argsort(-similarities[numbers])[:RELATIONS_PER_TYPE]]
            selected_numbers += closest_numbers.tolist()
    return {number: float(similarities[number]) for number in selected_numbers}


def _load_linked_numbers(session: Session, item_ids: list[str]) -> defaultdict[str, list[int]]:
    rows = session.execute(
        select(Relation.from_item_id, ContentItem.number)
        .join(ContentItem, ContentItem.id == Relation.to_item_id)
        .where(Relation.from_item_id.in_(item_ids))
    )
    linked_numbers = defaultdict(list)
    for item_id, number in rows:
        linked_numbers[item_id].append(number)
    return linked_numbers


def _store_relations(
    session: Session,
    numbers: set[int],
    pair_weights: dict[tuple[int, int], float],
    latest_revision: int,
) -> None:
    """Replace the relations of `numbers`. They are stored in both directions."""
    item_ids = _load_item_ids(session, numbers | {from_number for from_number, _ in pair_weights})
    changed_ids = [item_ids[number] for number in numbers]
    session.execute(
        delete(Relation).where(
            or_(Relation.from_item_id.in_(changed_ids), Relation.to_item_id.in_(changed_ids))
        )
    )
    if pair_weights:
        rows = [
            {"from_item_id": item_ids[source], "to_item_id": item_ids[target], "weight": weight}
            for (source, target), weight in pair_weights.items()
        ]
        session.execute(insert(Relation), rows)
    # An item edited since it was read stays stale.
    unchanged_numbers = select(ContentItem.number).where(
        ContentItem.number.in_(numbers), ContentItem.revision <= latest_revision
    )
    session.execute(
        update(ItemVector)
        .where(ItemVector.item_number.in_(unchanged_numbers))
        .values(has_stale_relations=False)
    )


def _load_item_ids(session: Session, numbers: set[int]) -> dict[int, str]:
    rows = session.execute(
        select(ContentItem.number, ContentItem.id).where(ContentItem.number.in_(numbers))
    )
    return {number: item_id for number, item_id in rows}  # noqa: C416
