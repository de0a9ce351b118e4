"""Builders shared by the tests."""

from datetime import timedelta

from tangent.auth.sessions import create_token
from tangent.billing.models import Tier
from tangent.catalog.drafts import ItemDraft, SegmentDraft
from tangent.catalog.publishing import create_item, publish_item, withdraw_item
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemType
from tangent.clock import get_current_time
from tangent.database import generate_id
from tangent.users.models import Role, User
from tangent.users.service import get_or_create_user

DEFAULT_INTERESTS = ("philosophy", "science", "history")


class RecordingMailer:
    def __init__(self):
        self.codes = {}

    def send_sign_in_code(self, email, code, lifetime_minutes):
        self.codes[email] = code


def store_user(runtime, email=None, tier=Tier.FREE, role=Role.LEARNER, interests=DEFAULT_INTERESTS):
    """Return the user's id and a new token. A paid tier lasts 30 days."""
    now = get_current_time()
    with runtime.open_transaction() as session:
        user = get_or_create_user(session, email or f"{generate_id()}@example.com", now)
        user.role = role
        user.interests = list(interests)
        if tier is not Tier.FREE:
            user.entitlement.tier = tier
            user.entitlement.expires_at = now + timedelta(days=30)
        return user.id, create_token(session, runtime.settings, user, now)


def store_item(runtime, is_published=True, **fields):
    """`fields` are those of `ItemDraft`."""
    defaults = {
        "type": ItemType.WIKI,
        "title": "Untitled",
        "topics": ["philosophy"],
        "source_ref": generate_id(),
    }
    with runtime.open_transaction() as session:
        item = create_item(session, ItemDraft(**{**defaults, **fields}))
        if is_published:
            publish_item(session, item)
        return item.id


def withdraw_stored_item(runtime, item_id):
    with runtime.open_transaction() as session:
        withdraw_item(session, get_item(session, item_id))


def expire_premium(runtime, user_id):
    with runtime.open_transaction() as session:
        session.get(User, user_id).entitlement.expires_at = get_current_time()


def build_segment_drafts(kind, count, **fields):
    """Return `count` drafts whose bodies read "<kind> body <index>"."""
    return [
        SegmentDraft(kind, f"{kind} body {index}", title=f"{kind} title {index}", **fields)
        for index in range(count)
    ]


def format_time(**offset):
    """Return the ISO time at a `timedelta` offset from now."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def post_interaction(client, item_id, kind, **fields):
    return client.post("/interactions", json={"itemId": item_id, "kind": kind, **fields})
