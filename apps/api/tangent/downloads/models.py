from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base
from tangent.users.models import UserId


class DownloadState(StrEnum):
    QUEUED = "queued"
    DOWNLOADING = "downloading"
    DONE = "done"
    FAILED = "failed"
    EXPIRED = "expired"


class Download(Base):
    """One item on one device. A device is an auth session, so signing out deletes its rows."""

    __tablename__ = "downloads"

    auth_session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[str] = mapped_column(ForeignKey("content_items.id"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Relative to the app's documents directory.
    local_path: Mapped[str]
    bytes: Mapped[int]
    state: Mapped[DownloadState]
    validated_at: Mapped[datetime]
