from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base
from tangent.leases import LeasedJob

ItemKey = Annotated[
    str, mapped_column(ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True)
]


class GeneratedPart(StrEnum):
    """The units of regeneration: an item field, or all segments of the kind with that value."""

    TEASER_TEXT = "teaser_text"
    SUMMARY = "summary"
    TOPICS = "topics"
    KEY_MOMENT = "key_moment"
    BREAKDOWN = "breakdown"
    INSIGHT = "insight"
    TAKEAWAY = "takeaway"
    # Includes the chapter highlights.
    CHAPTER = "chapter"


class ItemTask(StrEnum):
    GENERATE = "generate"
    NARRATE = "narrate"


class ItemJobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    FAILED = "failed"


class ItemSource(Base):
    """The generator's input, without the text that the item already holds as segments."""

    __tablename__ = "item_sources"

    item_id: Mapped[ItemKey]
    # The importer's and the generator's remarks for the editor, such as a failed download.
    notes: Mapped[list[str]] = mapped_column(JSON)
    # A `SourceContent` as JSON.
    content: Mapped[str]


class ItemEdit(Base):
    """Marks a part that an editor changed since it was generated."""

    __tablename__ = "item_edits"

    item_id: Mapped[ItemKey]
    part: Mapped[GeneratedPart] = mapped_column(primary_key=True)


class ItemJob(LeasedJob):
    """Slow work on an item. The row is deleted when the work succeeds."""

    __tablename__ = "item_jobs"

    item_id: Mapped[ItemKey]
    task: Mapped[ItemTask] = mapped_column(primary_key=True)
    status: Mapped[ItemJobStatus]
    # The `GeneratedPart` values that a `generate` job replaces.
    parts: Mapped[list[str]] = mapped_column(JSON)
    # The progress step, or the reason for a failure.
    message: Mapped[str]
    progress: Mapped[float]
    queued_at: Mapped[datetime]


class UploadedNarration(Base):
    """Marks a chapter whose narration is a recording, which speech synthesis never replaces."""

    __tablename__ = "uploaded_narrations"

    segment_id: Mapped[str] = mapped_column(
        ForeignKey("segments.id", ondelete="CASCADE"), primary_key=True
    )
    # True once the chapter's text has changed.
    is_outdated: Mapped[bool]
