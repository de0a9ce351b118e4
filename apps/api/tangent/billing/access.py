"""Whether an entitlement is in force. The result never depends on the expiry job."""

from datetime import datetime

from tangent.billing.models import Entitlement, Tier


def get_effective_tier(entitlement: Entitlement, now: datetime) -> Tier:
    if entitlement.expires_at is not None and entitlement.expires_at > now:
        return entitlement.tier
    return Tier.FREE


def has_premium_access(entitlement: Entitlement, now: datetime) -> bool:
    return get_effective_tier(entitlement, now) is not Tier.FREE


def had_premium_access(entitlement: Entitlement, action_time: datetime) -> bool:
    """Return whether an action, which may have been queued offline, preceded Premium's end."""
    return entitlement.expires_at is not None and action_time < entitlement.expires_at
