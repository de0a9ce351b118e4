from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tangent.database import Base


class Tier(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PREMIUM = "premium"


class EntitlementSource(StrEnum):
    STORE = "store"
    OPERATOR = "operator"


class Entitlement(Base):
    """Every user has exactly one."""

    __tablename__ = "entitlements"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    # Kept after expiry: it tells whether an action made offline happened under Premium.
    expires_at: Mapped[datetime | None]
    source: Mapped[EntitlementSource] = mapped_column(default=EntitlementSource.STORE)
    updated_at: Mapped[datetime]
