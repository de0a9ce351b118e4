"""Builds feed pages and the Featured rail."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta

import numpy as np
from sqlalchemy import String, bindparam, select, type_coerce

from tangent.catalog.cards import CARD_QUERY, build_card
from tangent.catalog.models import ContentItem
from tangent.catalog.types import ItemStatus
from tangent.feed import reasons
from tangent.feed.cursors import ScrollPosition, create_cursor, read_cursor
from tangent.feed.index import FeedIndex, FeedIndexCache, Integers
from tangent.feed.ranking import Preferences, rank_items
from tangent.feed.schemas import FeaturedList, FeedCard, FeedPage, FeedQuery
from tangent.feed.vectors import build_topic_mask
from tangent.http.context import UserContext
from tangent.library.models import Interaction, InteractionKind

PAGE_SIZE = 20
MAX_SEEN_COUNT = 50
# With `RECENCY_DECAY`, older favourites would weigh less than 1% of the latest.
MAX_FAVOURITE_COUNT = 60
FAVOURITE_KINDS = frozenset({InteractionKind.LIKE, InteractionKind.SAVE})
FREE_FEATURED_COUNT = 3
MAX_FEATURED_COUNT = 50

# Built once: constructing a statement costs as much as running it.
SIGNAL_QUERY = (
    select(Interaction.item_number, type_coerce(Interaction.kind, String))
    .where(
        Interaction.user_id == bindparam("user_id"),
        Interaction.active,
        Interaction.kind != InteractionKind.VIEW,
        Interaction.kind != InteractionKind.SHARE,
    )
    .order_by(Interaction.revision.desc())
)
PAGE_QUERY = CARD_QUERY.where(ContentItem.number.in_(bindparam("numbers", expanding=True)))


def build_feed_page(context: UserContext, query: FeedQuery) -> FeedPage:
    position = _get_position(context, query)
    signals = context.session.connection().execute(SIGNAL_QUERY, {"user_id": context.user.id}).all()
    index = context.runtime.get_instance(FeedIndexCache).get_index(context.session)

    # An item that is both liked and saved counts once, with its most recent kind.
    favourite_kinds: dict[int, str] = {}
    numbers_by_kind: defaultdict[str, list[int]] = defaultdict(list)
    for number, kind in signals:
        numbers_by_kind[kind].append(number)
        if kind in FAVOURITE_KINDS:
            favourite_kinds.setdefault(number, kind)
    preferences = Preferences(
        interest_mask=build_topic_mask(context.user.interests),
        favourite_numbers=_select_indexed(index, favourite_kinds)[:MAX_FAVOURITE_COUNT],
        hidden_numbers=_select_indexed(index, numbers_by_kind[InteractionKind.HIDE]),
        completed_numbers=_select_indexed(index, numbers_by_kind[InteractionKind.COMPLETE]),
    )

    numbers = rank_items(
        index,
        preferences,
        context.now,
        item_type=query.type,
        served_numbers=_select_indexed(index, position.served_numbers),
        seen_numbers=_select_indexed(index, position.seen_numbers),
        count=PAGE_SIZE + 1,
    )
    page_numbers = numbers[:PAGE_SIZE]
    has_more = len(numbers) > PAGE_SIZE
    return FeedPage(
        items=_build_feed_cards(context, index, page_numbers, preferences, favourite_kinds),
        next_cursor=create_cursor(context, position, page_numbers) if has_more else None,
    )


def _get_position(context: UserContext, query: FeedQuery) -> ScrollPosition:
    if query.cursor:
        return read_cursor(context, query.cursor)
    if not query.seen:
        return ScrollPosition(served_numbers=[], seen_numbers=[])
    seen_ids = query.seen.split(",")[-MAX_SEEN_COUNT:]
    numbers = context.session.scalars(
        select(ContentItem.number).where(ContentItem.id.in_(seen_ids))
    )
    return ScrollPosition(served_numbers=[], seen_numbers=list(numbers))


def _select_indexed(index: FeedIndex, numbers: Iterable[int]) -> Integers:
    """Drop the numbers of items published after `index` was built."""
    array = np.fromiter(numbers, np.intp)
    return array[array < index.size]


def _build_feed_cards(
    context: UserContext,
    index: FeedIndex,
    page_numbers: list[int],
    preferences: Preferences,
    favourite_kinds: dict[int, str],
) -> list[FeedCard]:
    closest_favourites = reasons.find_closest_favourites(
        index, page_numbers, preferences.favourite_numbers
    )
    numbers = list({*page_numbers, *closest_favourites.values()})
    result = context.session.connection().execute(PAGE_QUERY, {"numbers": numbers})
    rows = {row.number: row for row in result.all()}

    cards = []
    for number in page_numbers:
        card = build_card(context, rows[number])
        if favourite_number := closest_favourites.get(number):
            is_saved = favourite_kinds[favourite_number] == InteractionKind.SAVE
            reason = reasons.describe_favourite(rows[favourite_number].title, is_saved=is_saved)
        else:
            age_sec = context.now.timestamp() - index.items.published_timestamps[number]
            reason = reasons.describe_topics(
                card.topics, context.user.interests, timedelta(seconds=age_sec)
            )
        # The index can lag a withdrawal while another thread updates it.
        if card.available:
            cards.append(FeedCard(**vars(card), reason=reason))
    return cards


def list_featured_items(context: UserContext) -> FeaturedList:
    hidden_ids = select(Interaction.item_id).where(
        Interaction.user_id == context.user.id,
        Interaction.kind == InteractionKind.HIDE,
        Interaction.active,
    )
    rows = context.session.execute(
        CARD_QUERY.where(
            ContentItem.status == ItemStatus.PUBLISHED,
            ContentItem.featured,
            ContentItem.id.not_in(hidden_ids),
        )
        .order_by(ContentItem.published_at.desc(), ContentItem.number.desc())
        .limit(MAX_FEATURED_COUNT)
    ).all()
    visible_rows = rows if context.has_premium else rows[:FREE_FEATURED_COUNT]
    return FeaturedList(
        items=[build_card(context, row) for row in visible_rows],
        locked_count=len(rows) - len(visible_rows),
    )
