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


class BillingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


class Entitlement(Base):
    """Every user has exactly one: the grant or store subscription that ends last."""

    __tablename__ = "entitlements"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    # Kept after expiry: it tells whether an action made offline happened under Premium.
    expires_at: Mapped[datetime | None]
    source: Mapped[EntitlementSource] = mapped_column(default=EntitlementSource.STORE)
    billing_period: Mapped[BillingPeriod | None]
    will_renew: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class StoreSubscription(Base):
    """The newest accepted state of a store subscription, and the one account it unlocks."""

    __tablename__ = "store_subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tier: Mapped[Tier]
    billing_period: Mapped[BillingPeriod]
    will_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    issued_at: Mapped[datetime]


class UsedTrial(Base):
    """A store account's one trial. It outlives account deletion, so it holds hashes only."""

    __tablename__ = "used_trials"

    store_account_hash: Mapped[str] = mapped_column(primary_key=True)
    trial_hash: Mapped[str]
