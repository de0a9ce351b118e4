from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tangent.catalog.types import ItemStatus, ItemType, SegmentKind
from tangent.database import Base, generate_id


class ContentItem(Base):
    """`ItemDraft` documents the content fields. A published item is withdrawn, never deleted."""

    __tablename__ = "content_items"
    __table_args__ = (
        Index(None, "status", "featured", "published_at"),
        Index(None, "status", "number"),
        {"sqlite_autoincrement": True},
    )

    # The item's row in the feed and search indexes.
    number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(unique=True, default=generate_id)
    type: Mapped[ItemType]
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.DRAFT)
    featured: Mapped[bool] = mapped_column(default=False)
    # The catalog-wide sequence number of the last change that users can see; 0 before publication.
    revision: Mapped[int] = mapped_column(default=0, index=True)
    created_at: Mapped[datetime]
    published_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]
    title: Mapped[str]
    topics: Mapped[list[str]] = mapped_column(JSON)
    teaser_text: Mapped[str]
    creator: Mapped[str | None]
    duration_sec: Mapped[int | None]
    read_minutes: Mapped[int | None]
    cover_url: Mapped[str | None]
    media_url: Mapped[str | None]
    source_ref: Mapped[str] = mapped_column(unique=True)
    source_name: Mapped[str | None]
    source_url: Mapped[str | None]
    license_name: Mapped[str | None]
    license_url: Mapped[str | None]
    summary: Mapped[str]
    waveform_peaks: Mapped[list[float] | None] = mapped_column(JSON(none_as_null=True))


class Segment(Base):
    """`SegmentDraft` documents the content fields."""

    __tablename__ = "segments"
    __table_args__ = (Index(None, "item_id", "kind", "order"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    item_id: Mapped[str] = mapped_column(ForeignKey("content_items.id", ondelete="CASCADE"))
    kind: Mapped[SegmentKind]
    # The zero-based index among the item's segments of the same kind.
    order: Mapped[int]
    # The editor's choice to reserve the segment for Premium.
    premium: Mapped[bool] = mapped_column(default=False)
    # The result of `apply_free_tier_rules`: True when free users must not receive the content.
    locked: Mapped[bool] = mapped_column(default=True)
    start_sec: Mapped[float | None]
    speaker: Mapped[str | None]
    level: Mapped[int | None]
    chapter_order: Mapped[int | None]
    media_url: Mapped[str | None]
    duration_sec: Mapped[int | None]
    title: Mapped[str | None]
    body: Mapped[str]


class Relation(Base):
    __tablename__ = "relations"

    from_item_id: Mapped[str] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    to_item_id: Mapped[str] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    weight: Mapped[float]
