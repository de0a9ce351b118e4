"""Cards: the summary of an item that every list shows."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import Row, select

from tangent.catalog.media import build_cover_url
from tangent.catalog.models import ContentItem
from tangent.catalog.schemas import Card
from tangent.catalog.types import ItemStatus
from tangent.http.context import PublicContext

# Lists select these columns instead of whole `ContentItem` objects, which is several times faster.
CARD_QUERY = select(
    ContentItem.number,
    ContentItem.id,
    ContentItem.type,
    ContentItem.status,
    ContentItem.title,
    ContentItem.teaser_text,
    ContentItem.topics,
    ContentItem.creator,
    ContentItem.duration_sec,
    ContentItem.read_minutes,
    ContentItem.cover_url,
)


def build_card(context: PublicContext, item: ContentItem | Row[*tuple[Any, ...]]) -> Card:
    """`item` is a model or a row of `CARD_QUERY`."""
    return Card(
        id=item.id,
        type=item.type,
        title=item.title,
        teaser_text=item.teaser_text,
        topics=item.topics,
        creator=item.creator,
        duration_sec=item.duration_sec,
        read_minutes=item.read_minutes,
        cover_url=build_cover_url(context, item.cover_url),
        available=item.status is ItemStatus.PUBLISHED,
    )


def load_cards(context: PublicContext, item_ids: Collection[str]) -> dict[str, Card]:
    """Return cards by id, withdrawn items included and never-published items left out."""
    rows = context.session.execute(
        CARD_QUERY.where(ContentItem.id.in_(item_ids), ContentItem.published_at.is_not(None))
    )
    return {row.id: build_card(context, row) for row in rows}
