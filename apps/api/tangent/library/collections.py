"""Collections and the free tier's limit on them."""

from itertools import chain

from sqlalchemy import delete, select

from tangent.catalog.cards import load_cards
from tangent.catalog.service import ItemUnavailableError
from tangent.errors import PaymentRequiredError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.http.context import UserContext
from tangent.library.models import Collection
from tangent.library.schemas import CollectionList, CollectionRecord, CollectionRequest

FREE_COLLECTION_COUNT = 3
# Keeps the ids of one query under SQLite's limit on bound parameters.
CARD_BATCH_SIZE = 10_000


def list_collections(context: UserContext) -> CollectionList:
    collections = _load_collections(context)
    read_only_ids = _get_read_only_ids(context, collections)
    item_ids = list(set(chain.from_iterable(collection.item_ids for collection in collections)))
    return CollectionList(
        items=[
            _build_record(collection, is_read_only=collection.id in read_only_ids)
            for collection in sorted(collections, key=lambda collection: collection.position)
        ],
        cards=[
            card
            for start in range(0, len(item_ids), CARD_BATCH_SIZE)
            for card in load_cards(context, item_ids[start : start + CARD_BATCH_SIZE]).values()
        ],
    )


def save_collection(context: UserContext, request: CollectionRequest) -> CollectionRecord:
    collections = _load_collections(context)
    collection = next((entry for entry in collections if entry.id == str(request.id)), None)
    if collection is None:
        collection = _build_collection(context, str(request.id), collections)
    elif collection.id in _get_read_only_ids(context, collections):
        raise PaymentRequiredError("collection_read_only", "Go Premium to edit this collection.")

    item_ids = list(dict.fromkeys(request.item_ids))
    added_ids = set(item_ids) - set(collection.item_ids)
    if sum(card.available for card in load_cards(context, added_ids).values()) < len(added_ids):
        raise ItemUnavailableError
    collection.name = request.name
    collection.item_ids = item_ids
    collection.updated_at = context.now
    context.session.add(collection)
    _notify_devices(context)
    return _build_record(collection, is_read_only=False)


def reorder_collections(context: UserContext, ordered_ids: list[str]) -> None:
    """Collections missing from `ordered_ids`, such as new ones from another device, go last."""
    indexes = {collection_id: index for index, collection_id in enumerate(ordered_ids)}
    collections = sorted(
        _load_collections(context),
        key=lambda collection: (indexes.get(collection.id, len(ordered_ids)), collection.position),
    )
    for position, collection in enumerate(collections):
        collection.position = position
    _notify_devices(context)


def delete_collection(context: UserContext, collection_id: str) -> None:
    context.session.execute(
        delete(Collection).where(
            Collection.user_id == context.user.id, Collection.id == collection_id
        )
    )
    _notify_devices(context)


def _load_collections(context: UserContext) -> list[Collection]:
    """Return the user's collections, oldest first."""
    query = select(Collection).where(Collection.user_id == context.user.id)
    return list(context.session.scalars(query.order_by(Collection.sequence_number)))


def _get_read_only_ids(context: UserContext, collections: list[Collection]) -> set[str]:
    if context.has_premium:
        return set()
    return {collection.id for collection in collections[FREE_COLLECTION_COUNT:]}


def _build_collection(
    context: UserContext, collection_id: str, collections: list[Collection]
) -> Collection:
    if not context.has_premium and len(collections) >= FREE_COLLECTION_COUNT:
        raise PaymentRequiredError(
            "collection_limit", f"Free includes {FREE_COLLECTION_COUNT} collections."
        )
    return Collection(
        user_id=context.user.id,
        id=collection_id,
        item_ids=[],
        position=max((entry.position for entry in collections), default=0) + 1,
        sequence_number=max((entry.sequence_number for entry in collections), default=0) + 1,
    )


def _build_record(collection: Collection, *, is_read_only: bool) -> CollectionRecord:
    return CollectionRecord(
        id=collection.id,
        name=collection.name,
        item_ids=collection.item_ids,
        read_only=is_read_only,
        updated_at=collection.updated_at,
    )


def _notify_devices(context: UserContext) -> None:
    publish_event(
        context.session, EventName.LIBRARY, {"collections": True}, user_id=context.user.id
    )
