from datetime import datetime

from pydantic import Field

from tangent.billing.access import has_premium_access
from tangent.billing.models import BillingPeriod, Entitlement, EntitlementSource, Tier
from tangent.http.schemas import Schema

MAX_RECEIPT_LENGTH = 100_000


class ReceiptSubmission(Schema):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class EntitlementStatus(Schema):
    """The defaults are the free tier."""

    tier: Tier = Tier.FREE
    expires_at: datetime | None = None
    source: EntitlementSource | None = None
    billing_period: BillingPeriod | None = None
    will_renew: bool = False


def build_entitlement_status(entitlement: Entitlement, now: datetime) -> EntitlementStatus:
    if has_premium_access(entitlement, now):
        return EntitlementStatus.model_validate(entitlement)
    return EntitlementStatus()
