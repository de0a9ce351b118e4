from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, with_config

from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemType, SegmentKind
from tangent.http.schemas import Schema


def validate_topic_id(topic_id: str) -> str:
    if topic_id not in TOPIC_NAMES:
        raise ValueError("unknown topic id; GET /topics lists them")
    return topic_id


TopicId = Annotated[str, AfterValidator(validate_topic_id)]


class Topic(Schema):
    id: str
    name: str


class TopicList(Schema):
    items: list[Topic]


class Card(Schema):
    id: str
    type: ItemType
    title: str
    teaser_text: str
    topics: list[str]
    creator: str | None
    duration_sec: int | None
    read_minutes: int | None
    cover_url: str | None
    available: bool = Field(description="False once the item is withdrawn.")


class CardList(Schema):
    items: list[Card]


class Item(Card):
    summary: str
    featured: bool
    published_at: datetime | None
    has_media: bool = Field(description="Whether `GET /media/{id}` accepts the item's id.")
    waveform_peaks: list[float] | None
    source_name: str | None
    source_url: str | None
    license_name: str | None
    license_url: str | None


# A dataclass, because a transcript has thousands of these and a model takes three times as long.
@with_config(Schema.model_config)
@dataclass(slots=True)
class ItemSegment:
    id: str
    # A `SegmentKind` value. Converting to the enumeration and back costs a fifth of the request.
    kind: Annotated[str, Field(json_schema_extra={"enum": [kind.value for kind in SegmentKind]})]
    order: int
    title: str | None
    body: Annotated[str | None, Field(description="Null for a locked chapter.")]
    start_sec: float | None
    speaker: str | None
    level: int | None
    chapter_order: Annotated[int | None, Field(description="The chapter of a `chapter_highlight`.")]
    duration_sec: Annotated[int | None, Field(description="The length of a chapter's narration.")]
    locked: bool


class SegmentList(Schema):
    items: list[ItemSegment]
    locked_counts: dict[SegmentKind, int] = Field(
        description="The number of locked segments of each kind that has any."
    )
    lock_start_seconds: dict[SegmentKind, float] = Field(
        description="For each kind that ends in locked segments, the start of the first of them."
    )


class MediaLink(Schema):
    url: str
    expires_at: datetime
    size_bytes: int | None = Field(description="Null when the publisher hosts the file.")
