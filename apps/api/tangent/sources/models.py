from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.catalog.types import ItemStatus, ItemType
from tangent.database import Base, generate_id
from tangent.leases import LeasedJob


class ImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    # The source is a feed, and the editor has yet to pick its episodes.
    AWAITING_SELECTION = "awaiting_selection"
    DONE = "done"
    FAILED = "failed"


class ImportJob(LeasedJob):
    """The import of one source: a URL, an uploaded file or a feed's episode."""

    __tablename__ = "import_jobs"

    number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(unique=True, default=generate_id)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.QUEUED, index=True)
    # The status that the imported item gets.
    item_status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.REVIEW)
    # The editor's choice until the source has been read, and then the detected type.
    type: Mapped[ItemType | None]
    # The URL or file name until the source has been read.
    title: Mapped[str]
    cover_url: Mapped[str | None]
    created_at: Mapped[datetime]

    url: Mapped[str | None]
    transcript_url: Mapped[str | None]
    file_name: Mapped[str | None]
    # The `IdentifiedEpisode` to import.
    episode: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # The `IdentifiedEpisode`s of a feed that awaits selection.
    feed_episodes: Mapped[list[Any] | None] = mapped_column(JSON(none_as_null=True), deferred=True)

    step_number: Mapped[int] = mapped_column(default=0)
    step_label: Mapped[str | None]
    progress: Mapped[float] = mapped_column(default=0)

    failure_reason: Mapped[str | None]
    notes: Mapped[list[str]] = mapped_column(JSON, default=list)
    item_id: Mapped[str | None] = mapped_column(ForeignKey("content_items.id", ondelete="CASCADE"))
    # True when an earlier import created `item_id` and this one added nothing to it.
    is_duplicate: Mapped[bool] = mapped_column(default=False)


class SourceKey(Base):
    """One of the values by which an imported source is recognized again."""

    __tablename__ = "source_keys"

    key: Mapped[str] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), index=True
    )


class FollowedFeed(Base):
    __tablename__ = "followed_feeds"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    url: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    cover_url: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    checked_at: Mapped[datetime]
    next_check_at: Mapped[datetime]
    failure_reason: Mapped[str | None]
    # The keys of every episode that the feed has listed, whether it was imported or not.
    seen_keys: Mapped[list[str]] = mapped_column(JSON, default=list, deferred=True)
