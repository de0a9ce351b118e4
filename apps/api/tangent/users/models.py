from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tangent.billing.models import Entitlement
from tangent.database import Base, generate_id

# The owner column of a user's row. The cascade is what removes the row when an account is purged.
UserId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Role(StrEnum):
    LEARNER = "learner"
    EDITOR = "editor"


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    # The normalized email address.
    auth_id: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    interests: Mapped[list[str]] = mapped_column(JSON, default=list)
    role: Mapped[Role] = mapped_column(default=Role.LEARNER)
    # Incremented by each change to the user's library; the position of `GET /library/changes`.
    library_revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    entitlement: Mapped[Entitlement] = relationship(
        lazy="joined", innerjoin=True, cascade="all, delete-orphan", passive_deletes=True
    )
