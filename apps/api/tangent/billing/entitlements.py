"""Every change to an entitlement. Each publishes an `entitlement` event."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tangent.billing.access import has_premium_access
from tangent.billing.models import Entitlement, EntitlementSource, StoreSubscription, Tier
from tangent.clock import get_current_time
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.runtime import Runtime


def refresh_entitlement(session: Session, entitlement: Entitlement, now: datetime) -> None:
    """Follow the user's last-ending store subscription, unless a grant outlasts it."""
    subscription = session.scalar(
        select(StoreSubscription)
        .where(StoreSubscription.user_id == entitlement.user_id)
        .order_by(StoreSubscription.expires_at.desc())
        .limit(1)
    )
    if subscription is not None and not _has_grant_after(entitlement, subscription.expires_at):
        entitlement.tier = subscription.tier
        entitlement.source = EntitlementSource.STORE
        entitlement.billing_period = subscription.billing_period
        entitlement.will_renew = subscription.will_renew
        entitlement.expires_at = subscription.expires_at
    _record_change(session, entitlement, now)


def grant_premium(
    session: Session, entitlement: Entitlement, expires_at: datetime, now: datetime
) -> None:
    """Replace any earlier grant. A store subscription that ends later stays in force."""
    entitlement.tier = Tier.PREMIUM
    entitlement.source = EntitlementSource.OPERATOR
    entitlement.billing_period = None
    entitlement.will_renew = False
    entitlement.expires_at = expires_at
    refresh_entitlement(session, entitlement, now)


def revoke_premium(session: Session, entitlement: Entitlement, now: datetime) -> None:
    """End the grant and the store subscriptions at `now`. Only a newer receipt resumes one."""
    if not has_premium_access(entitlement, now):
        return
    session.execute(
        update(StoreSubscription)
        .where(StoreSubscription.user_id == entitlement.user_id, StoreSubscription.expires_at > now)
        .values(expires_at=now)
    )
    entitlement.tier = Tier.FREE
    entitlement.expires_at = now
    _record_change(session, entitlement, now)


def expire_entitlements(runtime: Runtime) -> None:
    """Store the free tier for ended entitlements and notify open apps."""
    now = get_current_time()
    query = select(Entitlement).where(Entitlement.tier != Tier.FREE, Entitlement.expires_at <= now)
    with runtime.open_transaction() as session:
        for entitlement in session.scalars(query).all():
            entitlement.tier = Tier.FREE
            _record_change(session, entitlement, now)


def _has_grant_after(entitlement: Entitlement, time: datetime) -> bool:
    return (
        entitlement.source is EntitlementSource.OPERATOR
        and entitlement.expires_at is not None
        and entitlement.expires_at > time
    )


def _record_change(session: Session, entitlement: Entitlement, now: datetime) -> None:
    entitlement.updated_at = now
    publish_event(session, EventName.ENTITLEMENT, {}, user_id=entitlement.user_id)
