from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base
from tangent.users.models import UserId


class HighlightReview(Base):
    """A highlight's latest review. The app derives the due date, so that it works offline."""

    __tablename__ = "highlight_reviews"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # Not a foreign key: a review can arrive before a highlight whose request is being retried.
    highlight_id: Mapped[str] = mapped_column(primary_key=True)
    # Consecutive "Got it" answers. "Show again" resets it to 0.
    recall_count: Mapped[int]
    # The calendar date on the device.
    reviewed_on: Mapped[date]
    reviewed_at: Mapped[datetime]
