from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from tangent.catalog.schemas import Card, Item, ItemSegment, SegmentList, TopicId
from tangent.catalog.topics import TOPIC_NAMES
from tangent.catalog.types import ItemStatus, SegmentKind
from tangent.editor.models import GeneratedPart, ItemJobStatus, ItemTask
from tangent.http.schemas import Identifier, MediaSeconds, Schema

MAX_SEGMENTS_PER_KIND = 1000

Title = Annotated[str, StringConstraints(max_length=300)]
SegmentBody = Annotated[str, StringConstraints(max_length=50_000)]
TopicIds = Annotated[
    list[TopicId],
    Field(min_length=1, max_length=len(TOPIC_NAMES)),
    AfterValidator(lambda topic_ids: list(dict.fromkeys(topic_ids))),
]


class EditorRequest(Schema):
    """A misspelled field is refused, because ignoring it would lose the editor's text."""

    model_config = ConfigDict(str_strip_whitespace=True, extra="forbid")


class ItemChanges(EditorRequest):
    """An absent field keeps its value."""

    title: Annotated[Title, StringConstraints(min_length=1)] | None = None
    creator: Title | None = None
    teaser_text: Annotated[str, StringConstraints(max_length=200)] | None = None
    summary: Annotated[str, StringConstraints(max_length=2000)] | None = None
    topics: TopicIds | None = None
    featured: bool | None = None


class NewSegment(EditorRequest):
    kind: SegmentKind
    title: Title | None = None
    body: SegmentBody = ""
    start_sec: MediaSeconds | None = None
    chapter_order: int | None = Field(None, description="The chapter of a `chapter_highlight`.")
    premium: bool = False


class SegmentChanges(EditorRequest):
    """An absent field keeps its value; an empty `title` or `speaker` is removed."""

    title: Title | None = None
    body: SegmentBody | None = None
    speaker: Title | None = None
    start_sec: MediaSeconds | None = None
    premium: bool | None = None


class SegmentOrder(EditorRequest):
    kind: SegmentKind
    segment_ids: list[Identifier] = Field(
        max_length=MAX_SEGMENTS_PER_KIND, description="Every segment of that kind, in order."
    )


class EditPolicy(StrEnum):
    KEEP = "keep"
    DISCARD = "discard"


class GenerationRequest(EditorRequest):
    parts: list[GeneratedPart] | None = Field(
        None, min_length=1, max_length=len(GeneratedPart), description="By default, all of them."
    )
    edits: EditPolicy | None = Field(
        None, description="Required when one of the parts was edited; otherwise 409 `has_edits`."
    )


class AdminItemQuery(Schema):
    status: ItemStatus | Literal["queue"] | None = Field(
        None, description="`queue` is `draft` and `review` together."
    )
    q: str = Field("", max_length=200, description="Text that the title contains.")
    cursor: int | None = Field(None, ge=0, lt=2**63)


class PreviewQuery(Schema):
    tier: Literal["free", "premium"] = "free"


class ItemJobState(Schema):
    task: ItemTask
    status: ItemJobStatus
    message: str = Field(description="The current step, or the reason for a failure.")
    progress: float = Field(description="From 0 to 1.")


class AdminItemRow(Card):
    status: ItemStatus
    featured: bool
    created_at: datetime
    segment_count: int
    jobs: list[ItemJobState] = Field(description="Queued, running and failed jobs.")


class ItemStatusCounts(Schema):
    draft: int = 0
    review: int = 0
    published: int = 0
    withdrawn: int = 0


class AdminItemPage(Schema):
    items: list[AdminItemRow]
    counts: ItemStatusCounts = Field(description="Of the items that match `q`.")
    next_cursor: str | None


@dataclass(slots=True)
class AdminSegment(ItemSegment):
    """`premium` is the editor's choice. `locked` also covers the free tier's limits."""

    body: str
    premium: bool


class AdminSegmentList(Schema):
    items: list[AdminSegment]


class ItemNoteCode(StrEnum):
    IMPORT = "import"
    NO_TRANSCRIPT = "no_transcript"
    NO_INSIGHTS = "no_insights"
    NO_HOOK = "no_hook"
    NO_SUMMARY = "no_summary"
    NO_NARRATION = "no_narration"
    OUTDATED_NARRATION = "outdated_narration"


class ItemNote(Schema):
    code: ItemNoteCode
    message: str


class AdminItem(Item):
    status: ItemStatus
    segments: list[AdminSegment] = Field(description="All but the transcript lines.")
    transcript_line_count: int
    notes: list[ItemNote] = Field(description="What is missing, for the editor.")
    edited_parts: list[GeneratedPart]
    can_generate: bool
    can_narrate: bool = Field(description="Whether this is a book and speech synthesis works.")
    jobs: list[ItemJobState]


class ItemPreview(Schema):
    """What `GET /items/{id}` and `GET /items/{id}/segments` would return to that tier."""

    item: Item
    segments: SegmentList
