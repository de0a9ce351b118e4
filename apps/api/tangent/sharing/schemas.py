from uuid import UUID

from pydantic import Field

from tangent.catalog.schemas import Card
from tangent.http.schemas import Identifier, Schema


class ShareLinkRequest(Schema):
    item_id: Identifier
    highlight_id: UUID | None = Field(default=None, description="One of the user's highlights.")


class ShareLink(Schema):
    token: str
    url: str


class SharedPassage(Schema):
    """The public fields of a highlight. Its note and its owner are not among them."""

    text: str
    segment_id: str | None
    start_sec: float | None
    chapter_order: int | None


class SharedContent(Schema):
    item: Card
    passage: SharedPassage | None
