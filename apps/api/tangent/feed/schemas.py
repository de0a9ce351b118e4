from pydantic import Field

from tangent.catalog.schemas import Card
from tangent.catalog.types import ItemType
from tangent.http.schemas import Schema


class FeedQuery(Schema):
    type: ItemType | None = None
    cursor: str | None = Field(default=None, max_length=2000)
    seen: str | None = Field(
        default=None,
        max_length=3300,
        description="On refresh, the comma-separated ids of the last 50 cards on screen.",
    )


class FeedCard(Card):
    reason: str


class FeedPage(Schema):
    items: list[FeedCard]
    next_cursor: str | None


class FeaturedList(Schema):
    items: list[Card]
    locked_count: int = Field(description="The number of further items that Premium shows.")
