import json
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from tangent.events.models import Event, EventName

START_TIME = datetime(2030, 3, 1, 12, tzinfo=UTC)
TRIAL_END = START_TIME + timedelta(days=3)
MONTH_END = TRIAL_END + timedelta(days=31)
RENEWAL = {"isTrial": False, "expiresAt": MONTH_END, "issuedAt": TRIAL_END}


def submit_receipt(client, **fields):
    """Submit a fake store receipt. By default it is a trial that begins at `START_TIME`."""
    receipt = {
        "subscriptionId": "subscription-1",
        "storeAccountId": "store-account-1",
        "billingPeriod": "month",
        "isTrial": True,
        "willRenew": True,
        "startedAt": START_TIME,
        "expiresAt": TRIAL_END,
        "issuedAt": START_TIME,
        **fields,
    }
    return client.post(
        "/billing/receipts", json={"receipt": json.dumps(receipt, default=datetime.isoformat)}
    )


def get_entitlement(client):
    return client.get("/me").json["entitlement"]


def get_tier(client):
    return get_entitlement(client)["tier"]


def get_expiry_time(client):
    return datetime.fromisoformat(get_entitlement(client)["expiresAt"])


def count_entitlement_events(runtime, user_id):
    with runtime.open_session() as session:
        return session.scalar(
            select(func.count()).where(
                Event.name == EventName.ENTITLEMENT, Event.user_id == user_id
            )
        )
