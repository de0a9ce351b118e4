from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints, model_validator

from tangent.catalog.schemas import Card
from tangent.clock import get_current_time
from tangent.http.schemas import ActionTime, Identifier, MediaSeconds, Schema
from tangent.library.models import InteractionKind

MAX_HIGHLIGHT_LENGTH = 1000
MAX_NOTE_LENGTH = 2000
MAX_COLLECTION_NAME_LENGTH = 60
MAX_COLLECTION_ITEM_COUNT = 200


class InteractionRequest(Schema):
    item_id: Identifier
    kind: InteractionKind
    active: bool = Field(default=True, description="False undoes the action.")
    at: ActionTime = Field(default_factory=get_current_time)
    progress: float | None = Field(default=None, ge=0, le=1)
    position_sec: MediaSeconds | None = None
    segment_id: Identifier | None = Field(default=None, description="The current chapter.")


class InteractionRecord(Schema):
    item_id: str
    kind: InteractionKind
    active: bool
    at: datetime
    progress: float | None
    position_sec: float | None
    segment_id: str | None
    progress_at: datetime | None = Field(
        description="The action time of `progress`, `positionSec` and `segmentId`."
    )


class HighlightRequest(Schema):
    id: UUID
    item_id: Identifier
    segment_id: Identifier | None = None
    start_sec: MediaSeconds | None = None
    text: str = Field(
        max_length=MAX_HIGHLIGHT_LENGTH, description="Empty when only a timestamp is saved."
    )
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    created_at: ActionTime | None = Field(default=None, description="Defaults to `updatedAt`.")
    updated_at: ActionTime

    @model_validator(mode="after")
    def validate_passage(self) -> Self:
        if not self.text.strip() and self.start_sec is None and self.segment_id is None:
            raise ValueError("a highlight without text needs startSec or segmentId")
        return self


class HighlightDeletionQuery(Schema):
    updated_at: ActionTime = Field(default_factory=get_current_time)


class SavedHighlight(Schema):
    id: str
    deleted: Literal[False] = False
    item_id: str
    segment_id: str | None
    start_sec: float | None
    chapter_order: int | None = Field(description="The zero-based chapter of a book's passage.")
    text: str
    note: str | None
    created_at: datetime
    updated_at: datetime


class DeletedHighlight(Schema):
    id: str
    deleted: Literal[True] = True
    updated_at: datetime


class HighlightRecord(RootModel[SavedHighlight | DeletedHighlight]):
    pass


class ListedHighlight(SavedHighlight):
    item_title: str


class HighlightQuery(Schema):
    cursor: str | None = Field(default=None, max_length=100)
    item_id: Identifier | None = None


class HighlightPage(Schema):
    items: list[ListedHighlight]
    next_cursor: str | None


class LibraryChangesQuery(Schema):
    cursor: str = Field(default="0.0", pattern=r"^[0-9]{1,15}\.[0-9]{1,15}$")


class LibraryChanges(Schema):
    interactions: list[InteractionRecord]
    highlights: list[HighlightRecord]
    items: list[Card]
    cursor: str
    has_more: bool


class CollectionRequest(Schema):
    id: UUID
    name: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=1, max_length=MAX_COLLECTION_NAME_LENGTH
        ),
    ]
    item_ids: list[Identifier] = Field(max_length=MAX_COLLECTION_ITEM_COUNT)


class CollectionOrderRequest(Schema):
    ids: list[UUID] = Field(max_length=5000)


class CollectionRecord(Schema):
    id: str
    name: str
    item_ids: list[str]
    read_only: bool
    updated_at: datetime


class CollectionList(Schema):
    items: list[CollectionRecord]
    cards: list[Card] = Field(description="The card of each item in any of the collections.")
