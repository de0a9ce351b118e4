import datetime as dt

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base
from tangent.users.models import UserId


class ActivitySpan(Base):
    """An interval spent listening, watching or reading. A user's spans never overlap."""

    __tablename__ = "activity_spans"
    # The index also covers the streak's query.
    __table_args__ = (Index(None, "user_id", "date", "duration_ms"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    started_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    ended_at: Mapped[dt.datetime]
    duration_ms: Mapped[int]
    # The calendar date on the recording device.
    date: Mapped[dt.date]
    item_id: Mapped[str] = mapped_column(ForeignKey("content_items.id"))


class DailyGoal(Base):
    """A user without a row has the app's default goal."""

    __tablename__ = "daily_goals"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # None turns the goal off.
    minutes: Mapped[int | None]
    updated_at: Mapped[dt.datetime]
