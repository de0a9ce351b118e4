from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base
from tangent.users.models import UserId


class InteractionKind(StrEnum):
    VIEW = "view"
    LIKE = "like"
    HIDE = "hide"
    SAVE = "save"
    COMPLETE = "complete"
    SHARE = "share"


class Interaction(Base):
    """The latest action of one kind by a user on an item."""

    __tablename__ = "interactions"
    # The index also covers the feed's query.
    __table_args__ = (Index(None, "user_id", "revision", "kind", "active", "item_number"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ForeignKey("content_items.id"), primary_key=True)
    kind: Mapped[InteractionKind] = mapped_column(primary_key=True)
    # A copy of `ContentItem.number`, which saves the feed a join for each row.
    item_number: Mapped[int]
    active: Mapped[bool]
    at: Mapped[datetime]
    # The position has its own time, so that opening an item does not supersede listening to it.
    progress: Mapped[float | None]
    position_sec: Mapped[float | None]
    segment_id: Mapped[str | None]
    progress_at: Mapped[datetime | None]
    # The user's `library_revision` at the last change.
    revision: Mapped[int]


class Highlight(Base):
    """A saved passage. It keeps its own text and position, so editing an item cannot break it."""

    __tablename__ = "highlights"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "deleted", "created_at", "id"),
        Index(None, "user_id", "item_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # A deleted highlight stays as an empty row, so that an older write cannot bring it back.
    deleted: Mapped[bool] = mapped_column(default=False)
    item_id: Mapped[str | None] = mapped_column(ForeignKey("content_items.id"))
    # Not a foreign key: the segment may be removed later.
    segment_id: Mapped[str | None]
    start_sec: Mapped[float | None]
    chapter_order: Mapped[int | None]
    text: Mapped[str] = mapped_column(default="")
    note: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    revision: Mapped[int]


class Collection(Base):
    __tablename__ = "collections"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    item_ids: Mapped[list[str]] = mapped_column(JSON)
    # The user's order of collections, ascending.
    position: Mapped[int]
    # The order of creation, ascending. The free tier edits the first three.
    sequence_number: Mapped[int]
    updated_at: Mapped[datetime]
