from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base, generate_id
from tangent.users.models import UserId


class ItemVector(Base):
    """The precomputed features of an item that has been published."""

    __tablename__ = "item_vectors"

    item_number: Mapped[int] = mapped_column(
        ForeignKey("content_items.number", ondelete="CASCADE"), primary_key=True
    )
    # Bit `i` is set when the item has the topic at index `i` of `TOPIC_NAMES`.
    topic_mask: Mapped[int]
    # An array of `TERM_DTYPE`.
    terms: Mapped[bytes]
    has_stale_relations: Mapped[bool] = mapped_column(index=True)


class FeedScroll(Base):
    """The items that one scroll through the feed has received so far."""

    __tablename__ = "feed_scrolls"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # An array of little-endian 32-bit item numbers.
    served_numbers: Mapped[bytes]
    created_at: Mapped[datetime]
