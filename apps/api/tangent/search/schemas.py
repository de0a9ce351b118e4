from pydantic import Field

from tangent.catalog.schemas import Card
from tangent.catalog.types import ItemType, SegmentKind
from tangent.http.schemas import Schema

MAX_QUERY_LENGTH = 500
MAX_RESULT_OFFSET = 1000


class SearchQuery(Schema):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    type: ItemType | None = None
    cursor: str = Field(default="0", pattern=r"^[0-9]{1,3}$")


class Position(Schema):
    """A position in an item. The item's summary has no segment."""

    segment_id: str | None
    segment_kind: SegmentKind | None
    start_sec: float | None
    chapter_number: int | None = Field(description="From 1. `segmentId` is then the chapter.")
    section_title: str | None = Field(description="The section, chapter or key moment.")


class TextSpan(Schema):
    text: str
    is_match: bool


class SearchPassage(Position):
    text: str
    spans: list[TextSpan] = Field(description="`text`, divided at the words that match.")


class SearchResult(Card):
    passage: SearchPassage | None = Field(description="Null for an item without any text.")


class SearchResultList(Schema):
    items: list[SearchResult]
    next_cursor: str | None
