from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base


class EventName(StrEnum):
    ENTITLEMENT = "entitlement"
    LIBRARY = "library"
    ITEM = "item"
    # Sent to editors only.
    IMPORT = "import"


class Event(Base):
    """A notification for open apps. Processes exchange events through this table."""

    __tablename__ = "events"
    # Ids are stream positions, so they must not be reused after old rows are deleted.
    __table_args__ = {"sqlite_autoincrement": True}  # noqa: RUF012

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[EventName]
    # None addresses every user.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    data: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[datetime]
