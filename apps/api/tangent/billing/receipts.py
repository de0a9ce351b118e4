"""The rules for applying a verified receipt. The caller holds the write lock."""

import hashlib
from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from tangent.billing.entitlements import refresh_entitlement
from tangent.billing.models import Entitlement, StoreSubscription, Tier, UsedTrial
from tangent.billing.verifier import VerifiedReceipt
from tangent.errors import ConflictError

TRIAL_DURATION = timedelta(days=3)


def apply_receipt(
    session: Session, entitlement: Entitlement, receipt: VerifiedReceipt, now: datetime
) -> None:
    """Store `receipt` for the entitlement's user, unless one as new is already stored."""
    subscription = session.get(StoreSubscription, receipt.subscription_id)
    if subscription is None:
        subscription = StoreSubscription(id=receipt.subscription_id, user_id=entitlement.user_id)
    elif subscription.user_id != entitlement.user_id:
        raise ConflictError(
            "subscription_in_use",
            "This subscription belongs to another Tangent account. Sign in to that one to use it.",
        )
    elif receipt.issued_at <= subscription.issued_at:
        return

    if receipt.is_trial:
        _claim_trial(session, receipt)
    subscription.tier = Tier.TRIAL if receipt.is_trial else Tier.PREMIUM
    subscription.billing_period = receipt.billing_period
    subscription.will_renew = receipt.will_renew
    subscription.expires_at = _get_period_end(receipt)
    subscription.issued_at = receipt.issued_at
    session.add(subscription)
    refresh_entitlement(session, entitlement, now)


def _get_period_end(receipt: VerifiedReceipt) -> datetime:
    if receipt.is_trial and receipt.expires_at - receipt.started_at > TRIAL_DURATION:
        return receipt.started_at + TRIAL_DURATION
    return receipt.expires_at


def _claim_trial(session: Session, receipt: VerifiedReceipt) -> None:
    """Record the store account's trial, or raise if it has had a different one."""
    store_account_hash = _hash_value(receipt.store_account_id)
    trial_hash = _hash_value(f"{receipt.subscription_id}:{receipt.started_at.astimezone(UTC)}")
    used_trial = session.get(UsedTrial, store_account_hash)
    if used_trial is None:
        session.add(UsedTrial(store_account_hash=store_account_hash, trial_hash=trial_hash))
    elif used_trial.trial_hash != trial_hash:
        raise ConflictError("trial_used", "This store account has already had its free trial.")


def _hash_value(value: str) -> str:
    # Not keyed by `secret_key`: rotating the key must not give every store account a new trial.
    return hashlib.sha256(value.encode()).hexdigest()
