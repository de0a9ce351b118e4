from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base


class HighlightLink(Base):
    """The random token that makes one highlight public. An item's token is its id."""

    __tablename__ = "highlight_links"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "highlight_id"], ["highlights.user_id", "highlights.id"], ondelete="CASCADE"
        ),
        UniqueConstraint("user_id", "highlight_id"),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str]
    highlight_id: Mapped[str]
